import { type Occurrence, occurrenceKey, occurrencesIn } from '@planner/core/schedule/occurrences';
import { monthsToRead } from '@planner/core/schedule/readSchedule';
import type { MonthSpan } from '@planner/core/sync/rowSource';
import type { TimeWindow } from '@planner/core/time/zones';
import { useCallback, useMemo } from 'react';

import { useActivityTypes } from './useActivityTypes';
import { useQueuedIds } from './useReplica';
import { useRows } from './useRows';

/** The series, and the single activities and marks of those months. */
export function useScheduleRows(months: MonthSpan) {
  const activities = useRows('activities', months);
  const marks = useRows('occurrenceMarks', months);
  const rows = useMemo(
    () => ({ activities: activities.rows, marks: marks.rows }),
    [activities.rows, marks.rows],
  );
  return { rows, loading: activities.loading || marks.loading };
}

export function useIsOccurrenceQueued() {
  const queuedIds = useQueuedIds();
  return useCallback(
    (occurrence: Occurrence) =>
      queuedIds.has(occurrence.activity.id) || queuedIds.has(occurrenceKey(occurrence)),
    [queuedIds],
  );
}

/** The occurrences that touch a window, by start, unsent edits included. */
export function useOccurrences({ from, to }: TimeWindow) {
  const { rows, loading } = useScheduleRows(monthsToRead({ from, to }));
  const occurrences = useMemo(() => occurrencesIn(rows, { from, to }), [rows, from, to]);
  return { occurrences, loading, isQueued: useIsOccurrenceQueued(), ...useActivityTypes() };
}
