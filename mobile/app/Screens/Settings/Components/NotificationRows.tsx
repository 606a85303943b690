import { Banner } from '@Components/Banner';
import { Row } from '@Components/Row';
import { useTranslation } from '@Hooks/useTranslation';
import { reminderDevice } from '@Services/notifications';
import type { SystemSetting } from '@Services/reminderDevice';
import { allowReminders, useReminders } from '@Stores/reminders';

function opener(setting: SystemSetting) {
  const { openSetting } = reminderDevice;
  return openSetting && (() => openSetting(setting));
}

export function NotificationRows() {
  const { t } = useTranslation();
  const access = useReminders((state) => state.access);
  if (!access) return null;
  const { permission, lacksExactAlarms, isBatteryRestricted } = access;
  const openNotificationSettings = opener('notifications');

  if (permission === 'denied') {
    return (
      <Banner
        tone="warning"
        icon="notifications-off"
        title={t('reminders.deniedTitle')}
        message={t(openNotificationSettings ? 'reminders.denied' : 'reminders.deniedInBrowser')}
        action={
          openNotificationSettings && {
            label: t('reminders.openSettings'),
            onPress: openNotificationSettings,
          }
        }
      />
    );
  }
  const isOn = permission === 'granted';
  return (
    <>
      <Row
        icon="notifications-outline"
        title={t('reminders.notifications')}
        subtitle={t(`reminders.status.${permission}`)}
        hasAlert={permission === 'notAsked'}
        onPress={permission === 'notAsked' ? allowReminders : openNotificationSettings}
      />
      {isOn && lacksExactAlarms && (
        <Row
          icon="alarm-outline"
          title={t('reminders.exactAlarms')}
          subtitle={t('reminders.exactAlarmsHint')}
          hasAlert
          onPress={opener('exactAlarms')}
        />
      )}
      {isOn && isBatteryRestricted && (
        <Row
          icon="battery-half-outline"
          title={t('reminders.battery')}
          subtitle={t('reminders.batteryHint')}
          hasAlert
          onPress={opener('battery')}
        />
      )}
    </>
  );
}
