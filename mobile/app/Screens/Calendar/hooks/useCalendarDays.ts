import { useOccurrences } from '@Hooks/useOccurrences';
import { useProfile } from '@Hooks/useProfile';
import { type CalendarFilter, passesFilter } from '@planner/core/calendar/filter';
import { clashingItems } from '@planner/core/calendar/lanes';
import { daysOf, type Period } from '@planner/core/calendar/periods';
import { itemsByDay } from '@planner/core/calendar/segments';
import type { Occurrence } from '@planner/core/schedule/occurrences';
import type { Day } from '@planner/core/time/days';
import { windowOfDays } from '@planner/core/time/zones';
import { useMemo } from 'react';

export interface CalendarDay {
  day: Day;
  occurrences: readonly Occurrence[];
}

/** The days that are drawn, each with the occurrences that pass the filter. */
export function useCalendarDays({ first, last }: Period, filter: CalendarFilter) {
  const { timeZone } = useProfile();
  const {
    occurrences: unfiltered,
    loading,
    typeOf,
    isQueued,
  } = useOccurrences(windowOfDays(first, last, timeZone));

  return useMemo(() => {
    const occurrences = unfiltered.filter(({ activity }) => passesFilter(activity, filter));
    const dates = daysOf({ first, last });
    const byDay = itemsByDay(occurrences, dates, timeZone);
    const days = dates.map((day, at): CalendarDay => ({ day, occurrences: byDay[at] ?? [] }));
    // A block clashes whether or not the filter hides the other one.
    const clashing = clashingItems(unfiltered);
    return { days, occurrences, unfiltered, clashing, loading, typeOf, isQueued };
  }, [unfiltered, filter, first, last, timeZone, loading, typeOf, isQueued]);
}

export type CalendarDays = ReturnType<typeof useCalendarDays>;
