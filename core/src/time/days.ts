import { z } from 'zod';

/** A calendar date, `YYYY-MM-DD`. It has no zone, and sorts as text. */
export type Day = string;
/** A calendar month, `YYYY-MM`. */
export type Month = string;

export const MINUTE_MS = 60_000;
export const HOUR_MS = 60 * MINUTE_MS;
export const DAY_MS = 24 * HOUR_MS;
export const FIRST_DAY: Day = '1900-01-01';
export const LAST_DAY: Day = '2199-12-31';

export const daySchema = z.iso
  .date({ error: 'dateInvalid', abort: true })
  .refine((day) => day >= FIRST_DAY && day <= LAST_DAY, 'dateOutOfRange');
export const monthSchema = z.string().regex(/^(19|20|21)\d\d-(0[1-9]|1[0-2])$/, 'dateInvalid');

/** Days since 1970-01-01. Grids and steps use these, as local midnight can be missing. */
export const dayNumber = (day: Day): number => Date.parse(day) / DAY_MS;
export const dayFromNumber = (days: number): Day =>
  new Date(days * DAY_MS).toISOString().slice(0, 10);
export const addDays = (day: Day, count: number): Day => dayFromNumber(dayNumber(day) + count);

/** ISO weekday of a day number: Monday is 1. */
export const weekdayOfNumber = (days: number): number => ((((days + 3) % 7) + 7) % 7) + 1;
export const weekdayOf = (day: Day): number => weekdayOfNumber(dayNumber(day));

export const monthOf = (day: Day): Month => day.slice(0, 7);
export const dayOfMonth = (day: Day): number => Number(day.slice(8, 10));
export const firstDayOf = (month: Month): Day => `${month}-01`;

/** Months since January of year 0. */
export const monthNumber = (month: Month): number =>
  Number(month.slice(0, 4)) * 12 + Number(month.slice(5, 7)) - 1;

export function addMonths(month: Month, count: number): Month {
  const months = monthNumber(month) + count;
  return `${Math.floor(months / 12)}-${String((months % 12) + 1).padStart(2, '0')}`;
}

export const lastDayOf = (month: Month): Day => addDays(firstDayOf(addMonths(month, 1)), -1);

/** That day of the month, or the month's last day when it is shorter. */
export function dayInMonth(month: Month, wantedDay: number): Day {
  return `${month}-${String(Math.min(wantedDay, dayOfMonth(lastDayOf(month)))).padStart(2, '0')}`;
}

export const addMonthsToDay = (day: Day, count: number): Day =>
  dayInMonth(addMonths(monthOf(day), count), dayOfMonth(day));

/** Every month from `from` to `to`, both included. */
export function monthsBetween(from: Month, to: Month): Month[] {
  const length = monthNumber(to) - monthNumber(from) + 1;
  return Array.from({ length }, (_, index) => addMonths(from, index));
}
