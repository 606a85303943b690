import { type Day, DAY_MS, dayNumber, firstDayOf, MINUTE_MS, type Month } from './days';

const STYLES = {
  full: { weekday: 'long', day: 'numeric', month: 'long', year: 'numeric' },
  long: { day: 'numeric', month: 'long', year: 'numeric' },
  medium: { day: 'numeric', month: 'short', year: 'numeric' },
  weekdayAndDate: { weekday: 'short', day: 'numeric', month: 'short' },
  dayAndMonth: { day: 'numeric', month: 'short' },
  weekday: { weekday: 'long' },
  shortWeekday: { weekday: 'short' },
  monthAndYear: { month: 'long', year: 'numeric' },
  month: { month: 'long' },
  shortMonth: { month: 'short' },
  clock: { hour: 'numeric', minute: '2-digit' },
  hour: { hour: 'numeric' },
} satisfies Record<string, Intl.DateTimeFormatOptions>;

type Style = keyof typeof STYLES;
export type ClockStyle = 'clock' | 'hour';
export type MonthStyle = 'monthAndYear' | 'month' | 'shortMonth';
export type DayStyle = Exclude<Style, ClockStyle | MonthStyle>;

const formatters = new Map<string, Intl.DateTimeFormat>();

// Values arrive as wall-clock time, so Intl gets UTC and its own zone data is never used.
function formatWallClock(wallMs: number, localeTag: string, style: Style): string {
  const key = `${localeTag} ${style}`;
  let formatter = formatters.get(key);
  if (!formatter) {
    formatter = new Intl.DateTimeFormat(localeTag, { ...STYLES[style], timeZone: 'UTC' });
    formatters.set(key, formatter);
  }
  return formatter.format(wallMs);
}

export const formatDay = (day: Day, localeTag: string, style: DayStyle = 'medium'): string =>
  formatWallClock(dayNumber(day) * DAY_MS, localeTag, style);

export const formatMonth = (month: Month, localeTag: string, style: MonthStyle = 'monthAndYear') =>
  formatWallClock(dayNumber(firstDayOf(month)) * DAY_MS, localeTag, style);

export const formatClock = (minuteOfDay: number, localeTag: string, style: ClockStyle = 'clock') =>
  formatWallClock(minuteOfDay * MINUTE_MS, localeTag, style);
