import { DAY_MINUTES } from '@planner/core/calendar/segments';
import type { Rule } from '@planner/core/schedule/timing';
import { addDays, type Day, MINUTE_MS } from '@planner/core/time/days';
import { dayAt, minuteOfDayAt, type TimeWindow } from '@planner/core/time/zones';
import { useMemo } from 'react';

import { capitalize, useFormat } from './useFormat';
import { useProfile } from './useProfile';
import { useTranslation } from './useTranslation';

const A_MONDAY = '2024-01-01';

const unbroken = (text: string) => text.replaceAll(' ', '\u00a0');

/** Any date on that ISO weekday, for its name. */
export const dayOnWeekday = (weekday: number): Day => addDays(A_MONDAY, weekday - 1);

/** "New York" for `America/New_York`. */
export const zoneCity = (timeZone: string) =>
  timeZone.slice(timeZone.lastIndexOf('/') + 1).replaceAll('_', ' ');

/** Times, repeat rules and reminders in plain words, in the user's zone unless another is given. */
export function useScheduleText() {
  const { t } = useTranslation();
  const format = useFormat();
  const { timeZone } = useProfile();

  return useMemo(() => {
    const clock = (instant: number, zone = timeZone) =>
      unbroken(format.clock(minuteOfDayAt(instant, zone)));

    /** With its year, unless that is this one. */
    function date(day: Day) {
      const isThisYear = day.slice(0, 4) === dayAt(Date.now(), timeZone).slice(0, 4);
      return unbroken(format.day(day, isThisYear ? 'weekdayAndDate' : 'medium'));
    }

    const dateAndClock = (instant: number, zone = timeZone) =>
      t('schedule.when.onDay', { day: date(dayAt(instant, zone)), time: clock(instant, zone) });

    /** "10:00 – 11:00". An end on another day carries its date. */
    function hours({ from, to }: TimeWindow, zone = timeZone) {
      const end =
        dayAt(from, zone) === dayAt(to - 1, zone) ? clock(to, zone) : dateAndClock(to, zone);
      return t('schedule.when.range', { start: clock(from, zone), end });
    }

    const when = (window: TimeWindow, zone = timeZone) =>
      capitalize(
        t('schedule.when.onDay', {
          day: date(dayAt(window.from, zone)),
          time: hours(window, zone),
        }),
      );

    function length(minutes: number) {
      if (minutes < DAY_MINUTES) return format.duration(minutes);
      const days = t('schedule.when.days', { count: Math.floor(minutes / DAY_MINUTES) });
      return minutes % DAY_MINUTES === 0
        ? days
        : `${days} ${format.duration(minutes % DAY_MINUTES)}`;
    }

    function roughly(ms: number) {
      const minutes = Math.ceil(ms / MINUTE_MS);
      const unit = minutes < DAY_MINUTES ? 1 : minutes < 3 * DAY_MINUTES ? 60 : DAY_MINUTES;
      return length(Math.round(minutes / unit) * unit);
    }

    function weekdayList(weekdays: readonly number[]) {
      const names = weekdays.map((weekday) =>
        t('schedule.rule.weekday', { day: format.day(dayOnWeekday(weekday), 'weekday') }),
      );
      const last = names.pop() ?? '';
      return names.length > 0 ? t('schedule.rule.and', { first: names.join(', '), last }) : last;
    }

    function rhythm({ freq, interval: count, weekdays }: Rule) {
      if (freq === 'daily' || (count === 1 && weekdays.length === 7))
        return t('schedule.rule.daily', { count });
      if (count === 1 && weekdays.join('') === '12345') return t('schedule.rule.workdays');
      return t('schedule.rule.weekly', { count, days: weekdayList(weekdays) });
    }

    return {
      clock,
      date,
      dateAndClock,
      hours,
      when,
      length,
      /** The hours in an activity's own zone, or null when they read the same as the user's. */
      inOwnZone: (window: TimeWindow, zone: string) =>
        when(window, zone) === when(window)
          ? null
          : t('schedule.when.inZone', {
              time:
                dayAt(window.from, zone) === dayAt(window.from, timeZone)
                  ? hours(window, zone)
                  : when(window, zone),
              zone: zoneCity(zone),
            }),
      countdown({ from, to }: TimeWindow, now: number) {
        if (now < from) return t('schedule.when.startsIn', { time: roughly(from - now) });
        return now < to
          ? t('schedule.when.endsIn', { time: roughly(to - now) })
          : t('schedule.when.ended');
      },
      rule: (rule: Rule) =>
        rule.until
          ? t('schedule.rule.until', { rule: rhythm(rule), day: format.day(rule.until, 'long') })
          : rhythm(rule),
      reminder(minutes: number | null) {
        if (minutes === null) return t('schedule.reminder.none');
        return minutes === 0
          ? t('schedule.reminder.atStart')
          : t('schedule.reminder.before', { time: length(minutes) });
      },
    };
  }, [t, format, timeZone]);
}
