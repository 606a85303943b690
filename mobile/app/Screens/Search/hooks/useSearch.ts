import { useNow, useToday } from '@Hooks/useNow';
import { useScheduleRows } from '@Hooks/useOccurrences';
import { searchSchedule } from '@planner/core/schedule/search';
import { addMonths, type Day, monthOf } from '@planner/core/time/days';
import { currentReplica } from '@Stores/edits';
import { useEffect, useMemo, useState } from 'react';

const STEP_MONTHS = 4;
/** Whatever is older than this many steps is read in one go. */
const LAST_STEP = 36;
const PAUSE_MS = 20;

/** Every month's rows. They are read from today backwards, a few at a time, so typing never waits. */
function useAllMonths(today: Day) {
  const [step, setStep] = useState(1);
  const isLast = step > LAST_STEP;
  const { rows, loading } = useScheduleRows({
    from: isLast ? undefined : addMonths(monthOf(today), -step * STEP_MONTHS),
  });

  useEffect(() => {
    if (isLast || loading) return;
    const timer = setTimeout(() => {
      const isAllRead = !currentReplica().rows.peek('activities', {}).includes(undefined);
      setStep(isAllRead ? LAST_STEP + 1 : step + 1);
    }, PAUSE_MS);
    return () => clearTimeout(timer);
  }, [step, isLast, loading]);

  return { rows, loading: loading || !isLast };
}

/** It also runs while the query is empty, which prepares each month's text for the first letter. */
export function useSearch(query: string) {
  const today = useToday();
  const now = useNow();
  const { rows, loading } = useAllMonths(today);
  const found = useMemo(() => searchSchedule(rows, query, today, now), [rows, query, today, now]);
  return { found, loading };
}
