import { billsDueIn } from '@planner/core/money/billSchedule';
import type { Month } from '@planner/core/time/days';
import { useMemo } from 'react';

import { useToday } from './useNow';
import { useRows } from './useRows';

/** The month's bill instances, with overdue ones carried into the current month. */
export function useDueBills(month: Month) {
  const today = useToday();
  const bills = useRows('bills').rows;
  const { rows: instances, loading } = useRows('billInstances', { from: month, to: month });
  const due = useMemo(
    () => billsDueIn({ bills, instances }, month, today),
    [bills, instances, month, today],
  );
  return { bills, due, today, loading };
}
