import { FIRST_DAY, LAST_DAY } from '@planner/core/time/days';
import { formatClock, formatDay } from '@planner/core/time/format';
import { dayAt } from '@planner/core/time/zones';
import { deviceLocale } from '@Services/deviceLocale';

import type { InputProps } from './FieldFrame';

/** A date is `YYYY-MM-DD` and a time `HH:mm`. Either is empty until it is chosen. */
export interface DateTimeBoxProps extends InputProps<string> {
  mode: 'date' | 'time';
  min?: string;
  max?: string;
}

// The pickers run in UTC, where every wall-clock time exists exactly once.
const toDate = (day: string, time = '12:00') => new Date(`${day}T${time}:00Z`);

/** What the phones' pickers need in order to show a field, and to read a choice back. */
export function pickerSetup({ mode, value, min, max }: DateTimeBoxProps, localeTag: string) {
  if (mode === 'date') {
    const first = min || FIRST_DAY;
    // iOS's picker throws when its limits cross, as they can while a form is half filled.
    const last = max && max < first ? first : max || LAST_DAY;
    // Its wheels also snap to the limits without reporting it, so the day starts inside them.
    const wanted = value || dayAt(Date.now(), deviceLocale().timeZone);
    const opening = wanted < first ? first : wanted > last ? last : wanted;
    return {
      options: {
        mode,
        timeZoneName: 'UTC',
        minimumDate: toDate(first, '00:00'),
        maximumDate: toDate(last, '23:59'),
      },
      date: toDate(opening),
      text: value ? formatDay(value, localeTag) : undefined,
      read: (date: Date) => date.toISOString().slice(0, 10),
    };
  }
  const date = toDate('2000-01-01', value || '09:00');
  return {
    options: {
      mode,
      timeZoneName: 'UTC',
      is24Hour: formatClock(13 * 60, localeTag).includes('13'),
    },
    date,
    text: value
      ? formatClock(date.getUTCHours() * 60 + date.getUTCMinutes(), localeTag)
      : undefined,
    read: (picked: Date) => picked.toISOString().slice(11, 16),
  };
}
