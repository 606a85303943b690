import { findOccurrence } from '@planner/core/schedule/occurrences';
import { addMonths, type Day, monthOf } from '@planner/core/time/days';
import { useMemo } from 'react';

import { useScheduleRows } from './useOccurrences';

/** The row and mark behind an occurrence: null when it is gone, undefined while that is not known. */
export function useStoredOccurrence(activityId: string, date: Day) {
  const month = monthOf(date);
  const near = useScheduleRows({ from: month, to: month });
  // A single activity may have been moved since its link was made.
  const isElsewhere =
    !!activityId && !near.loading && !near.rows.activities.some(({ id }) => id === activityId);
  const reach = isElsewhere ? 3 : 0;
  const { rows, loading } = useScheduleRows({
    from: addMonths(month, -reach),
    to: addMonths(month, reach),
  });
  const found = useMemo(() => findOccurrence(rows, activityId, date), [rows, activityId, date]);
  return loading ? undefined : found;
}
