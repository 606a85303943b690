import { isPremium } from '@planner/core/account/profile';
import { reviewLists } from '@planner/core/bank/review';
import { addMonths, type Month, monthOf } from '@planner/core/time/days';
import { useMemo } from 'react';

import { useNow, useToday } from './useNow';
import { useProfile } from './useProfile';
import { useRows } from './useRows';

const MONTHS_TO_REVIEW = 3;

export const useIsPremium = () => isPremium(useProfile(), useNow());

/** One transaction as it stands now. `loading` tells a missing row from one that is not read yet. */
export function useTransaction(id: string, month: Month) {
  const { rows, loading } = useRows('transactions', { from: month, to: month });
  return { row: useMemo(() => rows.find((row) => row.id === id), [rows, id]), loading };
}

/** The review lists of the last months, and of so many years before them. */
export function useReviewLists(olderYears = 0) {
  const thisMonth = monthOf(useToday());
  const from = addMonths(thisMonth, 1 - MONTHS_TO_REVIEW - 12 * olderYears);
  const { rows, loading } = useRows('transactions', { from, to: thisMonth });
  return { lists: useMemo(() => reviewLists(rows), [rows]), from, loading };
}
