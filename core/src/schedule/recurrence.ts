import {
  type Day,
  DAY_MS,
  dayFromNumber,
  dayNumber,
  LAST_DAY,
  MINUTE_MS,
  weekdayOfNumber,
} from '../time/days';
import { dayNumberOfWall, minuteOfWall } from '../time/wallClock';
import { zoneClock } from '../time/zoneClock';
import type { TimeWindow } from '../time/zones';
import type { Timing } from './timing';

const LAST_DAY_NUMBER = dayNumber(LAST_DAY);

const roundUp = (value: number, step: number) => Math.ceil(value / step) * step;

/** The local dates that a timing generates from `from` to `to`, all as day numbers and in order. */
export function datesBetween({ start, rule }: Timing, from: number, to: number): number[] {
  const startDay = dayNumberOfWall(start);
  if (rule.freq === 'none') return startDay >= from && startDay <= to ? [startDay] : [];

  const first = Math.max(from, startDay);
  const last = Math.min(to, rule.until === null ? LAST_DAY_NUMBER : dayNumber(rule.until));
  const dates: number[] = [];
  if (rule.freq === 'daily') {
    const step = rule.interval;
    for (let day = startDay + roundUp(first - startDay, step); day <= last; day += step) {
      dates.push(day);
    }
    return dates;
  }

  const step = rule.interval * 7;
  const firstMonday = startDay - weekdayOfNumber(startDay) + 1;
  const weekdayBits = rule.weekdays.reduce((bits, weekday) => bits | (1 << (weekday - 1)), 0);
  let monday = firstMonday + Math.floor((first - firstMonday) / step) * step;
  for (; monday <= last; monday += step) {
    const weekEnd = Math.min(monday + 6, last);
    for (let day = Math.max(monday, first); day <= weekEnd; day++) {
      if (weekdayBits & (1 << (day - monday))) dates.push(day);
    }
  }
  return dates;
}

/** Up to `count` of a timing's dates, on or after `from`. */
export function nextDates(timing: Timing, from: Day, count: number): Day[] {
  const first = Math.max(dayNumber(from), dayNumberOfWall(timing.start));
  return datesBetween(timing, first, first + (count + 1) * timing.rule.interval * 7)
    .slice(0, count)
    .map(dayFromNumber);
}

/** A start date off the chosen weekdays is not an occurrence, so this can be later, or null. */
export const firstDateOf = (timing: Timing): Day | null =>
  nextDates(timing, timing.start.slice(0, 10), 1)[0] ?? null;

export const fallsOn = (timing: Timing, day: Day): boolean =>
  datesBetween(timing, dayNumber(day), dayNumber(day)).length > 0;

/** Visits, in order, each of a timing's occurrences that touches the window. */
export function forEachStart(
  timing: Timing,
  { from, to }: TimeWindow,
  visit: (start: number, date: number) => void,
): void {
  const earliest = from - timing.durationMin * MINUTE_MS;
  // No zone is a whole day from UTC, so one more date on each side covers them all.
  const dates = datesBetween(
    timing,
    Math.floor(earliest / DAY_MS) - 1,
    Math.floor(to / DAY_MS) + 1,
  );
  if (dates.length === 0) return;
  const clock = zoneClock(timing.timeZone);
  const timeOfDay = minuteOfWall(timing.start) * MINUTE_MS;
  for (const date of dates) {
    const start = clock.instantOf(date * DAY_MS + timeOfDay);
    if (start > earliest && start < to) visit(start, date);
  }
}
