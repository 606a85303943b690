import moment from 'moment-timezone';
import { z } from 'zod';

import { addDays, type Day, DAY_MS, dayFromNumber, dayNumber, MINUTE_MS } from './days';
import { wallMsOf, type WallTime, wallTimeFromMs } from './wallClock';
import { zoneClock } from './zoneClock';

/** Instants (epoch milliseconds) from `from` up to, but not including, `to`. */
export interface TimeWindow {
  from: number;
  to: number;
}

export const timeZoneSchema = z
  .string()
  .max(64)
  .refine((name) => moment.tz.zone(name) !== null, 'timeZoneUnknown');

export const timeZoneNames = (): string[] => moment.tz.names();

/** A time in a clock-change gap takes the offset before the gap; a repeated one its first pass. */
export const instantOf = (wallTime: WallTime, timeZone: string): number =>
  zoneClock(timeZone).instantOf(wallMsOf(wallTime));

export const wallTimeAt = (instant: number, timeZone: string): WallTime =>
  wallTimeFromMs(zoneClock(timeZone).wallMsAt(instant));

const dayNumberAt = (instant: number, timeZone: string): number =>
  Math.floor(zoneClock(timeZone).wallMsAt(instant) / DAY_MS);

/** The date that a wall calendar in `timeZone` shows at `instant` (epoch milliseconds). */
export const dayAt = (instant: number, timeZone: string): Day =>
  dayFromNumber(dayNumberAt(instant, timeZone));

/** Minutes past midnight on the wall clock, from 0 to 1439. */
export function minuteOfDayAt(instant: number, timeZone: string): number {
  const wallMs = zoneClock(timeZone).wallMsAt(instant);
  return Math.floor((wallMs - Math.floor(wallMs / DAY_MS) * DAY_MS) / MINUTE_MS);
}

/** The day's first instant, also where its midnight is skipped. */
export const startOfDay = (day: Day, timeZone: string): number =>
  zoneClock(timeZone).instantOf(dayNumber(day) * DAY_MS);

/** The days from `first` to `last`, both included. */
export const windowOfDays = (first: Day, last: Day, timeZone: string): TimeWindow => ({
  from: startOfDay(first, timeZone),
  to: startOfDay(addDays(last, 1), timeZone),
});
