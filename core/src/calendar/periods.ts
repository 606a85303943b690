import { getWeekStartByRegion } from 'weekstart';

import {
  addDays,
  addMonthsToDay,
  type Day,
  dayFromNumber,
  dayNumber,
  FIRST_DAY,
  firstDayOf,
  LAST_DAY,
  lastDayOf,
  type Month,
  monthOf,
  weekdayOf,
} from '../time/days';

export const CALENDAR_VIEWS = ['day', 'week', 'month'] as const;
export const PERIOD_UNITS = [...CALENDAR_VIEWS, 'year'] as const;

export type CalendarView = (typeof CALENDAR_VIEWS)[number];
export type PeriodUnit = (typeof PERIOD_UNITS)[number];

/** The days from `first` to `last`, both included. */
export interface Period {
  first: Day;
  last: Day;
}

/** The ISO weekday on which a region's weeks begin: Monday is 1, Sunday 7. */
export const firstWeekdayOf = (region: string): number => getWeekStartByRegion(region) || 7;

export function periodOf(unit: PeriodUnit, day: Day, firstWeekday: number): Period {
  switch (unit) {
    case 'day':
      return { first: day, last: day };
    case 'week': {
      const first = addDays(day, -((weekdayOf(day) - firstWeekday + 7) % 7));
      return { first, last: addDays(first, 6) };
    }
    case 'month':
      return { first: firstDayOf(monthOf(day)), last: lastDayOf(monthOf(day)) };
    case 'year':
      return { first: `${day.slice(0, 4)}-01-01`, last: `${day.slice(0, 4)}-12-31` };
  }
}

/** The whole weeks that cover a month. */
export const monthGridOf = (month: Month, firstWeekday: number): Period => ({
  first: periodOf('week', firstDayOf(month), firstWeekday).first,
  last: periodOf('week', lastDayOf(month), firstWeekday).last,
});

export function daysOf({ first, last }: Period): Day[] {
  const start = dayNumber(first);
  return Array.from({ length: dayNumber(last) - start + 1 }, (_, at) => dayFromNumber(start + at));
}

/** The same place `count` periods on. A shorter month gives its last day. */
export function stepDay(unit: PeriodUnit, day: Day, count: number): Day {
  const stepped =
    unit === 'day' || unit === 'week'
      ? addDays(day, unit === 'week' ? count * 7 : count)
      : addMonthsToDay(day, unit === 'year' ? count * 12 : count);
  return stepped < FIRST_DAY || stepped > LAST_DAY ? day : stepped;
}
