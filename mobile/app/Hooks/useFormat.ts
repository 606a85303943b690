import { i18n } from '@Locales/i18n';
import { localeTagOf } from '@planner/core/account/profile';
import { remembered } from '@planner/core/text/remembered';
import { type Day, dayNumber, type Month } from '@planner/core/time/days';
import {
  type ClockStyle,
  type DayStyle,
  formatClock,
  formatDay,
  formatMonth,
  type MonthStyle,
} from '@planner/core/time/format';
import { usePreferences } from '@Stores/preferences';

const NEAR_DAYS = ['common.yesterday', 'common.today', 'common.tomorrow'] as const;

/** Spanish writes days and months in lower case, except at the start of a line. */
export const capitalize = (text: string) => text.charAt(0).toUpperCase() + text.slice(1);

/** Dates, times and lengths in the user's language and region. */
export function useFormat() {
  return formatFor(usePreferences(localeTagOf));
}

const formatFor = remembered((localeTag: string) => ({
  localeTag,
  day: remembered((day: Day, style?: DayStyle) => formatDay(day, localeTag, style)),
  month: (month: Month, style?: MonthStyle) => formatMonth(month, localeTag, style),
  clock: remembered((minuteOfDay: number, style?: ClockStyle) =>
    formatClock(minuteOfDay, localeTag, style),
  ),
  /** "Yesterday", "Today" or "Tomorrow", and otherwise the date. */
  relativeDay(day: Day, today: Day, style: DayStyle = 'weekdayAndDate') {
    const near = NEAR_DAYS[dayNumber(day) - dayNumber(today) + 1];
    return near ? i18n.t(near) : capitalize(formatDay(day, localeTag, style));
  },
  duration(totalMinutes: number) {
    const hours = Math.floor(Math.round(totalMinutes) / 60);
    const minutes = Math.round(totalMinutes) % 60;
    if (hours === 0) return i18n.t('common.minutes', { minutes });
    return i18n.t(minutes === 0 ? 'common.hours' : 'common.hoursAndMinutes', {
      hours,
      minutes,
    });
  },
}));
