import type { DeviceReminder, ReminderDevice, ReminderTarget } from './reminderDevice';

/** A timer of its own for each reminder would run late after the computer sleeps. */
const CHECK_EVERY_MS = 10_000;
const PERMISSIONS = { granted: 'granted', denied: 'denied', default: 'notAsked' } as const;

const scheduled = new Map<string, DeviceReminder>();

// Phone browsers show notifications only through a service worker, which needs a secure page.
const isSupported = () => 'Notification' in window && 'serviceWorker' in navigator;

async function show({ id, title, body, target }: DeviceReminder): Promise<void> {
  const worker = await navigator.serviceWorker.ready;
  // The tag makes two tabs show one notification.
  await worker.showNotification(title, { body, tag: id, data: target });
}

/** A browser reminds only while a tab of the app is open. */
export const reminderDevice: ReminderDevice = {
  access: async () => ({
    permission: isSupported() ? PERMISSIONS[Notification.permission] : 'unsupported',
    lacksExactAlarms: false,
    isBatteryRestricted: false,
  }),

  askPermission: async () => void (await Notification.requestPermission()),

  scheduledIds: async () => [...scheduled.keys()],

  schedule: async (reminder) => void scheduled.set(reminder.id, reminder),

  cancel: async (ids) => ids.forEach((id) => scheduled.delete(id)),

  async dismissAll() {
    const worker = isSupported() ? await navigator.serviceWorker.getRegistration() : undefined;
    for (const notification of (await worker?.getNotifications()) ?? []) notification.close();
  },

  listen({ onTap, onDelivered }) {
    if (!isSupported()) return;
    navigator.serviceWorker.onmessage = ({ data }: MessageEvent<ReminderTarget>) => onTap(data);
    setInterval(() => {
      for (const reminder of scheduled.values()) {
        if (reminder.at > Date.now()) continue;
        scheduled.delete(reminder.id);
        void show(reminder).then(onDelivered);
      }
    }, CHECK_EVERY_MS);
  },
};
