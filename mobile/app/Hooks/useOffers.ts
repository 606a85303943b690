import { offersIn } from '@planner/core/companies/offers';
import { monthsToRead } from '@planner/core/schedule/readSchedule';
import { useMemo } from 'react';

import { useNow } from './useNow';
import { useScheduleRows } from './useOccurrences';

export function useOffers() {
  const now = useNow();

  const { rows, loading } = useScheduleRows({ from: monthsToRead({ from: now, to: now }).from });
  const offers = useMemo(() => offersIn(rows, now), [rows, now]);
  return { offers, loading };
}
