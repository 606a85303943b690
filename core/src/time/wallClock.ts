import { z } from 'zod';

import { type Day, DAY_MS, daySchema, MINUTE_MS } from './days';

/** What a wall clock and calendar show, `YYYY-MM-DDTHH:mm`. It has no zone, and sorts as text. */
export type WallTime = string;

export const wallTimeSchema = z
  .string()
  .regex(/^\d{4}-\d\d-\d\dT([01]\d|2[0-3]):[0-5]\d$/, { error: 'timeInvalid', abort: true })
  .superRefine((wallTime, context) => {
    const issue = daySchema.safeParse(dayOfWall(wallTime)).error?.issues[0];
    if (issue) context.addIssue({ code: 'custom', message: issue.message, continue: false });
  });

const twoDigits = (text: string, at: number) =>
  (text.charCodeAt(at) - 48) * 10 + text.charCodeAt(at + 1) - 48;

export const dayOfWall = (wallTime: WallTime): Day => wallTime.slice(0, 10);
export const minuteOfWall = (wallTime: WallTime): number =>
  twoDigits(wallTime, 11) * 60 + twoDigits(wallTime, 14);

/** The reading as milliseconds, as if its zone were UTC. Several times faster than `Date.parse`. */
export const wallMsOf = (wallTime: WallTime): number =>
  Date.UTC(
    twoDigits(wallTime, 0) * 100 + twoDigits(wallTime, 2),
    twoDigits(wallTime, 5) - 1,
    twoDigits(wallTime, 8),
  ) +
  minuteOfWall(wallTime) * MINUTE_MS;

export const wallTimeFromMs = (wallMs: number): WallTime =>
  new Date(wallMs).toISOString().slice(0, 16);

/** `minuteOfDay` may run past either midnight. */
export const wallTimeOn = (day: Day, minuteOfDay: number): WallTime =>
  wallTimeFromMs(Date.parse(day) + minuteOfDay * MINUTE_MS);

export const dayNumberOfWall = (wallTime: WallTime): number =>
  Math.floor(wallMsOf(wallTime) / DAY_MS);
