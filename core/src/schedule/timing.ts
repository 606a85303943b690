import { z } from 'zod';

import { daySchema, MINUTE_MS } from '../time/days';
import { dayOfWall, wallTimeSchema } from '../time/wallClock';
import { instantOf, type TimeWindow, timeZoneSchema, wallTimeAt } from '../time/zones';
import { firstDateOf } from './recurrence';

const MIN_DURATION_MIN = 5;
export const MAX_DURATION_MIN = 14 * 24 * 60;
const MAX_INTERVAL = { daily: 365, weekly: 52 };

/** One stretch of time: a wall-clock start in a zone, and the minutes that elapse after it. */
export const slotSchema = z.object({
  start: wallTimeSchema,
  timeZone: timeZoneSchema,
  durationMin: z
    .number()
    .int()
    .min(1, { error: 'endBeforeStart', abort: true })
    .min(MIN_DURATION_MIN, 'durationTooShort')
    .max(MAX_DURATION_MIN, 'durationTooLong'),
});

const ruleShape = z.object({
  freq: z.enum(['none', 'daily', 'weekly']),
  interval: z
    .number('intervalInvalid')
    .int('intervalInvalid')
    .min(1, { error: 'intervalInvalid', abort: true }),
  /** ISO weekdays: Monday is 1. */
  weekdays: z.array(z.number().int().min(1).max(7)).max(7),
  /** The last date, included, in the series' own zone. */
  until: daySchema.nullable(),
});

export type Slot = z.infer<typeof slotSchema>;
export type Rule = z.infer<typeof ruleShape>;
export type Timing = Slot & { rule: Rule };

export const NO_REPEAT: Rule = { freq: 'none', interval: 1, weekdays: [], until: null };

/** One spelling for each rule, so that equal rules compare equal. */
export function canonicalRule(rule: Rule): Rule {
  if (rule.freq === 'none') return NO_REPEAT;
  const weekdays = rule.freq === 'weekly' ? [...new Set(rule.weekdays)].sort() : [];
  return { ...rule, weekdays };
}

function ruleFault(timing: Timing): [keyof Rule, string] | null {
  const { freq, interval, weekdays, until } = timing.rule;
  if (freq === 'none') return null;
  if (interval > MAX_INTERVAL[freq]) {
    return ['interval', freq === 'daily' ? 'intervalTooManyDays' : 'intervalTooManyWeeks'];
  }
  if (freq === 'weekly' && weekdays.length === 0) return ['weekdays', 'weekdaysRequired'];
  if (until !== null && until < dayOfWall(timing.start)) return ['until', 'untilBeforeStart'];
  return firstDateOf(timing) === null ? ['until', 'repeatHasNoDates'] : null;
}

export const timingSchema = slotSchema
  .extend({ rule: ruleShape.overwrite(canonicalRule) })
  .superRefine((timing, context) => {
    const [field, message] = ruleFault(timing) ?? [];
    if (field) context.addIssue({ code: 'custom', path: ['rule', field], message });
  });

/** A stored timing, which was checked when it was saved. */
export const storedSlotSchema = z.object({
  start: z.string(),
  timeZone: z.string(),
  durationMin: z.number(),
});
export const storedTimingSchema = storedSlotSchema.extend({ rule: ruleShape });

export const repeats = ({ rule }: Timing): boolean => rule.freq !== 'none';

export const slotOf = ({ start, timeZone, durationMin }: Slot): Slot => ({
  start,
  timeZone,
  durationMin,
});

export const onceAt = (slot: Slot): Timing => ({ ...slotOf(slot), rule: NO_REPEAT });

export function windowOfSlot({ start, timeZone, durationMin }: Slot): TimeWindow {
  const from = instantOf(start, timeZone);
  return { from, to: from + durationMin * MINUTE_MS };
}

export const slotOfWindow = ({ from, to }: TimeWindow, timeZone: string): Slot => ({
  start: wallTimeAt(from, timeZone),
  timeZone,
  durationMin: Math.round((to - from) / MINUTE_MS),
});
