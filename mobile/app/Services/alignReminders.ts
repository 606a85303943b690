import { i18n } from '@Locales/i18n';
import type { Reminder } from '@planner/core/reminders/wantedReminders';
import { monthOf } from '@planner/core/time/days';
import { formatClock, formatDay } from '@planner/core/time/format';
import { dayAt, minuteOfDayAt } from '@planner/core/time/zones';

import type { DeviceReminder, ReminderDevice } from './reminderDevice';

interface Viewer {
  localeTag: string;
  timeZone: string;
}

/** A bill's amount is left out, as a reminder shows on the lock screen. */
function contentOf(
  reminder: Reminder,
  { localeTag, timeZone }: Viewer,
): Omit<DeviceReminder, 'id' | 'at'> {
  if (reminder.kind === 'refill') {
    const [title, body] = [i18n.t('reminders.refillTitle'), i18n.t('reminders.refillBody')];
    return { title, body, target: { kind: 'refill' } };
  }
  if (reminder.kind === 'bill') {
    const date = formatDay(reminder.dueDate, localeTag, 'weekdayAndDate');
    return {
      title: reminder.name,
      body: i18n.t('reminders.billDue', { date }),
      target: { kind: 'bill', month: monthOf(reminder.dueDate) },
    };
  }
  const { activityId, day, title, start, address } = reminder;
  const when = [
    formatDay(dayAt(start, timeZone), localeTag, 'weekdayAndDate'),
    formatClock(minuteOfDayAt(start, timeZone), localeTag),
  ].join(', ');
  return {
    title,
    body: address ? `${when} · ${address}` : when,
    target: { kind: 'activity', activityId, day },
  };
}

/** Stopping an Android app by force cancels its alarms, yet they are still listed as scheduled. */
const setSinceLaunch = new Set<string>();

/** Leaves the device holding the wanted reminders and no others, touching only what differs. */
export async function alignReminders(
  device: ReminderDevice,
  wanted: readonly Reminder[],
  viewer: Viewer & { now: () => number; lacksExactAlarms: boolean },
): Promise<void> {
  const reminders = wanted.map((reminder): DeviceReminder => {
    const content = { at: reminder.at, ...contentOf(reminder, viewer) };
    // Allowing or refusing exact alarms changes every id, so that each is set again.
    return { id: JSON.stringify([content, viewer.lacksExactAlarms]), ...content };
  });
  const scheduledIds = await device.scheduledIds();
  const outdated = scheduledIds.filter((id) => !reminders.some((reminder) => reminder.id === id));
  if (outdated.length > 0) await device.cancel(outdated);
  for (const reminder of reminders) {
    const isAhead = reminder.at > viewer.now() + 1000;
    const isSet = scheduledIds.includes(reminder.id) && setSinceLaunch.has(reminder.id);
    if (!isAhead || isSet) continue;
    await device.schedule(reminder);
    setSinceLaunch.add(reminder.id);
  }
}
