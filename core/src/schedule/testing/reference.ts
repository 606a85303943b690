import fc from 'fast-check';
import moment from 'moment-timezone';

import { addDays } from '../../time/days';
import { wallTimeOn } from '../../time/wallClock';
import type { TimeWindow } from '../../time/zones';
import type { Timing } from '../timing';

export const ZONES = [
  'America/New_York',
  'Europe/Madrid',
  'America/Santiago',
  'Australia/Lord_Howe',
  'Pacific/Kiritimati',
  'Pacific/Pago_Pago',
  'Asia/Kathmandu',
  'Africa/Casablanca',
  'UTC',
];

/** The rules in their plainest form: a moment object for every day since the start. */
export function referenceStarts(
  { start, timeZone, durationMin, rule }: Timing,
  window: TimeWindow,
) {
  const first = moment.utc(start);
  const starts: number[] = [];
  for (const date = first.clone(); +date < window.to + 2 * 86_400_000; date.add(1, 'day')) {
    if (rule.until !== null && date.format('YYYY-MM-DD') > rule.until) break;
    const days = date.diff(first, 'days');
    const weeks = date.clone().startOf('isoWeek').diff(first.clone().startOf('isoWeek'), 'weeks');
    const occurs = {
      none: days === 0,
      daily: days % rule.interval === 0,
      weekly: weeks % rule.interval === 0 && rule.weekdays.includes(date.isoWeekday()),
    }[rule.freq];
    if (occurs) starts.push(+moment.tz(date.toArray(), timeZone));
    if (rule.freq === 'none') break;
  }
  return starts.filter((at) => at < window.to && window.from < at + durationMin * 60_000);
}

export const dayFrom = (first: string, days: number) =>
  fc.integer({ min: 0, max: days }).map((count) => addDays(first, count));

/** Starts lean towards the small hours, where clocks change. */
export const timingsFrom = (first: string, days: number, maxDurationMin: number) =>
  fc
    .record({
      day: dayFrom(first, days),
      quarter: fc.oneof(fc.integer({ min: 0, max: 14 }), fc.integer({ min: 0, max: 95 })),
      timeZone: fc.constantFrom(...ZONES),
      durationMin: fc.oneof(
        fc.constantFrom(15, 30, 60),
        fc.integer({ min: 5, max: maxDurationMin }),
      ),
      freq: fc.constantFrom('none', 'daily', 'weekly'),
      interval: fc.constantFrom(1, 1, 2, 3, 11),
      weekdays: fc.subarray([1, 2, 3, 4, 5, 6, 7], { minLength: 1 }),
      lasts: fc.option(fc.integer({ min: 0, max: 200 }), { freq: 2 }),
    })
    .map(({ day, quarter, timeZone, durationMin, lasts, ...rule }): Timing => ({
      start: wallTimeOn(day, quarter * 15),
      timeZone,
      durationMin,
      rule: { ...rule, until: lasts === null ? null : addDays(day, lasts) },
    }));
