import { i18n } from '@Locales/i18n';
import notifee, {
  AlarmType,
  AndroidImportance,
  AndroidNotificationSetting,
  AuthorizationStatus,
  type Event,
  EventType,
  type Notification,
  TriggerType,
} from '@notifee/react-native';
import { Linking, Platform } from 'react-native';

import { preferenceStorage } from './preferenceStorage';
import type { ReminderDevice, ReminderTarget } from './reminderDevice';

const CHANNEL_ID = 'reminders';
/** Copied by plugins/withNotificationIcon.js. Android would draw the launcher's as a white disc. */
const SMALL_ICON = 'notification';
/** Android reports "denied" before the first question too, so the app remembers having asked. */
const ASKED_KEY = 'asked-for-notifications';

const lacksExactAlarms = async () =>
  (await notifee.getNotificationSettings()).android.alarm === AndroidNotificationSetting.DISABLED;

const targetOf = (notification: Notification | undefined): ReminderTarget | undefined => {
  const target = notification?.data?.target;
  return typeof target === 'string' ? (JSON.parse(target) as ReminderTarget) : undefined;
};

/** Android reads a notification's text as HTML. */
const asText = (text: string) =>
  Platform.OS === 'android' ? text.replace(/&/g, '&amp;').replace(/</g, '&lt;') : text;

/** The only file that imports Notifee. Its repeating triggers drift at clock changes: none is used. */
export const reminderDevice: ReminderDevice = {
  async access() {
    const { authorizationStatus } = await notifee.getNotificationSettings();
    const isGranted = authorizationStatus >= AuthorizationStatus.AUTHORIZED;
    // Android's "Turn off" on a notification silences its channel and leaves the permission.
    const isSilenced = isGranted && (await notifee.isChannelBlocked(CHANNEL_ID));
    const whileGranted = isSilenced ? 'denied' : 'granted';
    const wasAsked =
      Platform.OS === 'android'
        ? await preferenceStorage.getItem(ASKED_KEY)
        : authorizationStatus !== AuthorizationStatus.NOT_DETERMINED;
    return {
      permission: isGranted ? whileGranted : wasAsked ? 'denied' : 'notAsked',
      lacksExactAlarms: await lacksExactAlarms(),
      isBatteryRestricted: await notifee.isBatteryOptimizationEnabled(),
    };
  },

  async askPermission() {
    await preferenceStorage.setItem(ASKED_KEY, 'yes');
    await notifee.requestPermission();
  },

  openSetting(setting) {
    if (setting === 'exactAlarms') return notifee.openAlarmPermissionSettings();
    if (setting === 'battery') return notifee.openBatteryOptimizationSettings();
    return Platform.OS === 'android' ? notifee.openNotificationSettings() : Linking.openSettings();
  },

  scheduledIds: () => notifee.getTriggerNotificationIds(),

  async schedule({ id, at, title, body, target }) {
    await notifee.createChannel({
      id: CHANNEL_ID,
      name: i18n.t('reminders.title'),
      importance: AndroidImportance.HIGH,
      sound: 'default',
    });
    const type = (await lacksExactAlarms())
      ? AlarmType.SET_AND_ALLOW_WHILE_IDLE
      : AlarmType.SET_EXACT_AND_ALLOW_WHILE_IDLE;
    await notifee.createTriggerNotification(
      {
        id,
        title: asText(title),
        body: asText(body),
        data: { target: JSON.stringify(target) },
        android: { channelId: CHANNEL_ID, smallIcon: SMALL_ICON, pressAction: { id: 'default' } },
        ios: { sound: 'default' },
      },
      { type: TriggerType.TIMESTAMP, timestamp: at, alarmManager: { type } },
    );
  },

  cancel: (ids) => notifee.cancelTriggerNotifications(ids),

  dismissAll: () => notifee.cancelDisplayedNotifications(),

  listen({ onTap, onDelivered }) {
    const tap = (notification: Notification | undefined) => {
      const target = targetOf(notification);
      if (target) onTap(target);
    };
    const onEvent = async ({ type, detail }: Event) => {
      if (type === EventType.PRESS) tap(detail.notification);
      if (type === EventType.DELIVERED) await onDelivered();
    };
    notifee.onBackgroundEvent(onEvent);
    notifee.onForegroundEvent((event) => void onEvent(event));
    // iOS reports the tap that started the app as an event.
    if (Platform.OS === 'android') {
      void notifee.getInitialNotification().then((initial) => tap(initial?.notification));
    }
  },
};
