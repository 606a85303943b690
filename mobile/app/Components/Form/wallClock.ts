import { FIRST_DAY, LAST_DAY } from '@planner/core/time/days';
import { formatClock, formatDay } from '@planner/core/time/format';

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
    return {
      options: {
        mode,
        timeZoneName: 'UTC',
        minimumDate: toDate(min ?? FIRST_DAY, '00:00'),
        maximumDate: toDate(max ?? LAST_DAY, '23:59'),
      },
      date: value ? toDate(value) : new Date(),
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
