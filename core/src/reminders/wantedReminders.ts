import { billInstancesIn } from '../money/billSchedule';
import { readBillRows } from '../money/billStore';
import { isConfirmed, MAX_REMINDER_MIN } from '../schedule/activity';
import { readOccurrences } from '../schedule/readSchedule';
import type { Book } from '../sync/book';
import { addDays, addMonths, type Day, DAY_MS, HOUR_MS, MINUTE_MS, monthOf } from '../time/days';
import { dayAt, instantOf, type TimeWindow } from '../time/zones';

/** Android keeps at most 50 triggers for an app, and iOS 64. */
export const MAX_REMINDERS = 50;
const ROOM_FOR_BILLS = 10;
const BILL_REMINDER_TIME = '09:00';
/** The system can deliver late. Until then a reminder stays wanted, so that it is not cancelled. */
const LATE_DELIVERY_MS = HOUR_MS;
/** A busy calendar fills the list from the first of these, and never reads the later months. */
const LOOK_AHEAD_DAYS = [21, 400];

interface ActivityReminder {
  kind: 'activity';
  at: number;
  activityId: string;
  day: Day;
  title: string;
  start: number;
  address: string | null;
}

interface BillReminder {
  kind: 'bill';
  at: number;
  billId: string;
  name: string;
  dueDate: Day;
}

/** `at` is in epoch milliseconds. A `refill` asks the user to open the app, as more remain. */
export type Reminder = ActivityReminder | BillReminder | { kind: 'refill'; at: number };

const inTimeOrder = <R extends Reminder>(reminders: R[], { from, to }: TimeWindow) =>
  reminders.filter(({ at }) => at >= from && at < to).sort((a, b) => a.at - b.at);

async function activityReminders(book: Book, window: TimeWindow): Promise<ActivityReminder[]> {
  const starts = { from: window.from, to: window.to + MAX_REMINDER_MIN * MINUTE_MS };
  const reminders: ActivityReminder[] = [];
  for (const { activity, day, start, done } of await readOccurrences(book, starts)) {
    const { id: activityId, title, address, reminderMin } = activity;
    if (done || reminderMin === null || !isConfirmed(activity)) continue;
    const at = start - reminderMin * MINUTE_MS;
    reminders.push({ kind: 'activity', at, activityId, day, title, start, address });
  }
  return inTimeOrder(reminders, window);
}

async function billReminders(book: Book, window: TimeWindow, timeZone: string) {
  const from = monthOf(dayAt(window.from, timeZone));
  const to = addMonths(monthOf(dayAt(window.to, timeZone)), 1);
  const rows = await readBillRows(book, from, to);
  const daysBefore = new Map(rows.bills.map(({ id, reminderDays }) => [id, reminderDays]));
  const reminders: BillReminder[] = [];
  for (const { billId, name, dueDate, status } of billInstancesIn(rows, from, to)) {
    const days = daysBefore.get(billId);
    if (status === 'paid' || days === undefined) continue;
    const at = instantOf(`${addDays(dueDate, -days)}T${BILL_REMINDER_TIME}`, timeZone);
    reminders.push({ kind: 'bill', at, billId, name, dueDate });
  }
  return inTimeOrder(reminders, window);
}

/** The reminders that the device should hold now, by time. Any other is to be cancelled. */
export async function wantedReminders(
  book: Book,
  now: number,
  timeZone: string,
): Promise<Reminder[]> {
  const ahead = (days: number) => ({ from: now - LATE_DELIVERY_MS, to: now + days * DAY_MS });
  const everything = ahead(Math.max(...LOOK_AHEAD_DAYS));
  const bills = await billReminders(book, everything, timeZone);
  let activities: ActivityReminder[] = [];
  for (const days of LOOK_AHEAD_DAYS) {
    activities = await activityReminders(book, ahead(days));
    if (activities.length > MAX_REMINDERS) break;
  }
  if (activities.length + bills.length <= MAX_REMINDERS) {
    return inTimeOrder([...activities, ...bills], everything);
  }

  const keptForBills = bills.slice(0, ROOM_FOR_BILLS);
  const others = inTimeOrder([...activities, ...bills.slice(ROOM_FOR_BILLS)], everything);
  const room = MAX_REMINDERS - keptForBills.length - 1;
  // It takes the place, and the time, of the first reminder that did not fit.
  const refill = others.slice(room, room + 1).map(({ at }): Reminder => ({ kind: 'refill', at }));
  return inTimeOrder([...keptForBills, ...others.slice(0, room), ...refill], everything);
}
