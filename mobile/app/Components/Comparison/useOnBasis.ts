import { onSameDays } from '@planner/core/money/entries';
import { type MonthLedger, summarizeMonth, throughDayOf } from '@planner/core/money/summarizeMonth';
import { useMemo } from 'react';

import type { Basis } from './BasisSwitch';

/** The ledger and its summary over the days being compared. */
export function useOnBasis(whole: MonthLedger, basis: Basis) {
  return useMemo(() => {
    const isOnSameDays = basis === 'sameDays' && throughDayOf(whole) !== null;
    const ledger = isOnSameDays ? onSameDays(whole) : whole;
    return { ledger, summary: summarizeMonth(ledger), isOnSameDays };
  }, [whole, basis]);
}
