import notifee, {
  AlarmType,
  AndroidNotificationSetting,
  AuthorizationStatus,
  EventType,
} from '@notifee/react-native';
import { billFields } from '@planner/core/money/testing/samples';
import { activityFields, timingAt } from '@planner/core/schedule/testing/rows';
import { MemoryAccount } from '@planner/core/sync/testing/memoryAccount';
import { reminderDevice } from '@Services/notifications';
import { preferenceStorage } from '@Services/preferenceStorage';
import { Platform } from 'react-native';

import { commitEdit } from './edits';
import { usePreferences } from './preferences';
import { startReminders, useReminders } from './reminders';
import { replicaOver } from './replica/testing/replicaOver';
import { useSession } from './session';

const NOW = Date.parse('2027-01-01T12:00:00Z');
const triggers = new Map();
let alarm = AndroidNotificationSetting.ENABLED;
let isChannelBlocked = false;
let authorizationStatus = Platform.select({
  android: AuthorizationStatus.DENIED,
  default: AuthorizationStatus.NOT_DETERMINED,
});

const scheduled = async () => {
  await jest.advanceTimersByTimeAsync(1000);
  return [...triggers.values()].map(({ title, timestamp }) => [
    title,
    new Date(timestamp).toJSON(),
  ]);
};

const emit = (type: EventType, notification?: object) =>
  jest.mocked(notifee.onBackgroundEvent).mock.calls[0][0]({ type, detail: { notification } });

const addActivity = (id: string, start: string, rule?: object) =>
  commitEdit({
    action: 'activity.create',
    id,
    fields: activityFields(timingAt(start, 60, rule), { title: id }),
  });

const signIn = async (account = new MemoryAccount(NOW)) =>
  useSession.setState({ status: 'signedIn', replica: await replicaOver(account) });

beforeAll(() => {
  jest.useFakeTimers({ now: NOW });
  Object.assign(notifee, {
    getNotificationSettings: async () => ({ authorizationStatus, android: { alarm } }),
    isChannelBlocked: async () => isChannelBlocked,
    requestPermission: jest.fn(async () => (authorizationStatus = AuthorizationStatus.AUTHORIZED)),
    getTriggerNotificationIds: async () => [...triggers.keys()],
    createTriggerNotification: jest.fn(async (notification, trigger) =>
      triggers.set(notification.id, { ...notification, ...trigger }),
    ),
    cancelTriggerNotifications: async (ids) => ids.forEach((id) => triggers.delete(id)),
  });
  startReminders();
});

test('reminders follow the data from the first one to signing out', async () => {
  await signIn();
  expect(await scheduled()).toEqual([]);
  expect(notifee.requestPermission).not.toHaveBeenCalled();

  await addActivity('Dentist', '2027-01-05T10:00');
  expect(await scheduled()).toEqual([['Dentist', '2027-01-05T14:45:00.000Z']]);

  await addActivity('Gym', '2027-01-06T10:00');
  await commitEdit({ action: 'activity.markDone', id: 'Dentist', day: '2027-01-05', done: true });
  expect(await scheduled()).toEqual([['Gym', '2027-01-06T14:45:00.000Z']]);
  expect(notifee.requestPermission).toHaveBeenCalledTimes(1);
  expect(notifee.createTriggerNotification).toHaveBeenCalledTimes(2);

  await emit(EventType.PRESS, [...triggers.values()][0]);
  expect(useReminders.getState().tapped).toEqual({
    kind: 'activity',
    activityId: 'Gym',
    day: '2027-01-06',
  });

  useSession.setState({ status: 'signedOut' });
  expect(await scheduled()).toEqual([]);
});

describe('once allowed', () => {
  beforeEach(async () => {
    jest.setSystemTime(NOW);
    authorizationStatus = AuthorizationStatus.AUTHORIZED;
    alarm = AndroidNotificationSetting.ENABLED;
    isChannelBlocked = false;
    usePreferences.setState({ locale: 'en' });
    await signIn();
    await scheduled();
  });

  test('a bill is worded in the chosen language with no screen, and without its amount', async () => {
    usePreferences.setState({ locale: 'es' });
    const fields = billFields({ firstDueDate: '2027-01-20', repeat: 'once' });
    await commitEdit({ action: 'bill.create', id: 'rent', fields });
    await scheduled();
    const [bill] = triggers.values();
    expect(bill.body).toMatch(/^Vence .*20 de ene\.?$/);
    await emit(EventType.PRESS, bill);
    expect(useReminders.getState().tapped).toEqual({ kind: 'bill', month: '2027-01' });
  });

  test('a delivery sets the next reminders of a daily activity', async () => {
    await addActivity('Walk', '2027-01-02T09:00', { freq: 'daily' });
    const [, lastBefore] = (await scheduled()).at(-1);
    jest.setSystemTime(Date.parse('2027-01-10T20:00:00Z'));
    await emit(EventType.DELIVERED);
    const times = [...triggers.values()].map(({ timestamp }) => timestamp);
    expect(times).toHaveLength(50);
    expect(Math.max(...times)).toBe(Date.parse(lastBefore) + 9 * 24 * 60 * 60 * 1000);
  });

  test('without exact alarms a reminder is still set, and is made exact once they are allowed', async () => {
    const alarmTypes = () => [...triggers.values()].map(({ alarmManager }) => alarmManager.type);
    alarm = AndroidNotificationSetting.DISABLED;
    await addActivity('Dentist', '2027-01-05T10:00');
    await scheduled();
    expect(alarmTypes()).toEqual([AlarmType.SET_AND_ALLOW_WHILE_IDLE]);
    alarm = AndroidNotificationSetting.ENABLED;
    await emit(EventType.DELIVERED);
    expect(alarmTypes()).toEqual([AlarmType.SET_EXACT_AND_ALLOW_WHILE_IDLE]);
  });

  test('a silenced channel counts as denied', async () => {
    isChannelBlocked = true;
    expect(await reminderDevice.access()).toMatchObject({ permission: 'denied' });
  });

  test('the first reminder asks for permission wherever it was made, and only once', async () => {
    authorizationStatus = AuthorizationStatus.NOT_DETERMINED;
    await preferenceStorage.removeItem('asked-for-notifications');
    usePreferences.setState({ hasOfferedReminders: false });
    jest.mocked(notifee.requestPermission).mockClear().mockImplementationOnce(jest.fn());
    const account = new MemoryAccount(NOW);
    const fields = activityFields(timingAt('2027-01-05T10:00'));
    await account.edit({ action: 'activity.create', id: 'elsewhere', fields });
    await signIn(account);
    await scheduled();
    await emit(EventType.DELIVERED);
    expect(notifee.requestPermission).toHaveBeenCalledTimes(1);
  });

  test('the tap that started the app is reported', async () => {
    const target = { kind: 'activity', activityId: 'Gym', day: '2027-01-06' };
    const notification = { data: { target: JSON.stringify(target) } };
    const onTap = jest.fn();
    notifee.getInitialNotification = async () => ({ notification });
    reminderDevice.listen({ onTap, onDelivered: jest.fn() });
    if (Platform.OS === 'ios') {
      jest
        .mocked(notifee.onForegroundEvent)
        .mock.lastCall[0]({ type: EventType.PRESS, detail: { notification } });
    }
    await scheduled();
    expect(onTap.mock.calls).toEqual([[target]]);
  });
});
