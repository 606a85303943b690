import { type ActivityFields, activityFieldsSchema } from '@planner/core/schedule/activity';
import {
  type Rule,
  type Slot,
  type Timing,
  timingSchema,
  windowOfSlot,
} from '@planner/core/schedule/timing';
import { daySchema, MINUTE_MS } from '@planner/core/time/days';
import { dayOfWall, wallTimeSchema } from '@planner/core/time/wallClock';
import { instantOf, wallTimeAt } from '@planner/core/time/zones';
import type { UseFormReturn } from 'react-hook-form';
import { z } from 'zod';

/** A timing as its fields hold it. Any of the text may be half typed. */
export interface TimingValues {
  startDay: string;
  startTime: string;
  endDay: string;
  endTime: string;
  timeZone: string;
  /** Kept beside the end, which cannot tell the two passes of a repeated hour apart. */
  durationMin: number;
  freq: Rule['freq'];
  interval: string;
  weekdays: number[];
  hasUntil: boolean;
  until: string;
}

export type ActivityValues = Omit<ActivityFields, 'timing'> & TimingValues;
export type ActivityForm = UseFormReturn<ActivityValues, unknown, ActivityFields>;

export const TIMING_FIELDS = [
  'startDay',
  'startTime',
  'endDay',
  'endTime',
  'timeZone',
  'durationMin',
  'freq',
  'interval',
  'weekdays',
  'hasUntil',
  'until',
] as const;

export function slotValues(slot: Slot) {
  const end = wallTimeAt(windowOfSlot(slot).to, slot.timeZone);
  return {
    startDay: dayOfWall(slot.start),
    startTime: slot.start.slice(11),
    endDay: dayOfWall(end),
    endTime: end.slice(11),
    timeZone: slot.timeZone,
    durationMin: slot.durationMin,
  };
}

export function valuesOf({ timing, ...details }: ActivityFields): ActivityValues {
  const { freq, interval, weekdays, until } = timing.rule;
  return {
    ...details,
    ...slotValues(timing),
    freq,
    interval: String(interval),
    weekdays,
    hasUntil: until !== null,
    until: until ?? '',
  };
}

export const startOf = ({ startDay, startTime }: TimingValues) =>
  wallTimeSchema.safeParse(`${startDay}T${startTime}`).data;

/** The minutes from the typed start to the typed end, once both are whole. */
export function typedDuration(values: TimingValues): number | undefined {
  const start = startOf(values);
  const end = wallTimeSchema.safeParse(`${values.endDay}T${values.endTime}`).data;
  if (!start || !end) return undefined;
  return Math.round(
    (instantOf(end, values.timeZone) - instantOf(start, values.timeZone)) / MINUTE_MS,
  );
}

function typedTiming(values: TimingValues): Timing {
  const { startDay, startTime, timeZone, durationMin, freq, weekdays, hasUntil, until } = values;
  const isSeries = freq !== 'none';
  const interval = isSeries ? Number(values.interval) : 1;
  const rule = { freq, interval, weekdays, until: isSeries && hasUntil ? until : null };
  return { start: `${startDay}T${startTime}`, timeZone, durationMin, rule };
}

export const timingOf = (values: TimingValues): Timing | undefined =>
  typedDuration(values) === undefined
    ? undefined
    : timingSchema.safeParse(typedTiming(values)).data;

/** Core's schema, with each issue moved to the field that shows it. */
export const activityFormSchema = z.custom<ActivityValues>().transform((values, context) => {
  const flag = (field: PropertyKey | undefined, message: string) =>
    context.addIssue({ code: 'custom', path: [String(field)], message });

  for (const edge of ['start', 'end'] as const) {
    const [issue] = daySchema.safeParse(values[`${edge}Day`]).error?.issues ?? [];
    if (issue) flag(`${edge}Day`, issue.message);
    if (!values[`${edge}Time`]) flag(`${edge}Time`, 'timeInvalid');
  }
  const parsed = activityFieldsSchema.safeParse({ ...values, timing: typedTiming(values) });
  for (const { path, message } of parsed.error?.issues ?? []) {
    const field = path.at(-1);
    if (field === 'durationMin') flag('endTime', message);
    else if (field !== 'start') flag(field, message);
  }
  return parsed.data ?? z.NEVER;
});
