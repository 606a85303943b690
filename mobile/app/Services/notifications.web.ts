import type { DeviceReminder, ReminderDevice } from './reminderDevice';

/** A timer of its own for each reminder would run late after the computer sleeps. */
const CHECK_EVERY_MS = 10_000;
const PERMISSIONS = { granted: 'granted', denied: 'denied', default: 'notAsked' } as const;

const scheduled = new Map<string, DeviceReminder>();
const shown = new Set<Notification>();

/** A browser reminds only while a tab of the app is open. */
export const reminderDevice: ReminderDevice = {
  access: async () => ({
    permission: 'Notification' in window ? PERMISSIONS[Notification.permission] : 'unsupported',
    lacksExactAlarms: false,
    isBatteryRestricted: false,
  }),

  askPermission: async () => void (await Notification.requestPermission()),

  scheduledIds: async () => [...scheduled.keys()],

  schedule: async (reminder) => void scheduled.set(reminder.id, reminder),

  cancel: async (ids) => ids.forEach((id) => scheduled.delete(id)),

  dismissAll: async () => shown.forEach((notification) => notification.close()),

  listen({ onTap, onDelivered }) {
    setInterval(() => {
      for (const { id, at, title, body, target } of scheduled.values()) {
        if (at > Date.now()) continue;
        scheduled.delete(id);
        // The tag makes two tabs show one notification.
        const notification = new Notification(title, { body, tag: id });
        shown.add(notification);
        notification.onclose = () => shown.delete(notification);
        notification.onclick = () => {
          focus();
          notification.close();
          onTap(target);
        };
        void onDelivered();
      }
    }, CHECK_EVERY_MS);
  },
};
