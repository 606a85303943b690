import { indexCategories } from '@planner/core/money/category';
import type { MonthLedger } from '@planner/core/money/summarizeMonth';
import { addMonths, type Month } from '@planner/core/time/days';
import { useMemo } from 'react';

import { useToday } from './useNow';
import { useProfile } from './useProfile';
import { useRows } from './useRows';

/** What core's month functions read, from the cache and with unsent edits. */
export function useLedger(month: Month, from: Month = addMonths(month, -1)) {
  const today = useToday();
  const { currency } = useProfile();
  const categories = useRows('categories').rows;
  const { rows: transactions, loading } = useRows('transactions', { from, to: month });
  const ledger = useMemo(
    (): MonthLedger => ({ month, today, currency, categories, transactions }),
    [month, today, currency, categories, transactions],
  );
  return { ledger, loading };
}

export function useCategoryIndex() {
  const { rows } = useRows('categories');
  return useMemo(() => indexCategories(rows), [rows]);
}
