import { addMonths, type Month, monthsBetween } from '../time/days';
import { entriesByMonth, type Scope, totalOf } from './entries';
import type { MonthLedger } from './summarizeMonth';

export const TREND_MONTHS = 12;
const MIN_MONTHS_FOR_USUAL = 3;

interface Trend {
  /** Oldest first, ending with the ledger's month. */
  months: { month: Month; cents: number }[];
  /** The median of the earlier months, from the first with an entry. Null with too few of them. */
  usualCents: number | null;
}

export const trendStart = (month: Month): Month => addMonths(month, 1 - TREND_MONTHS);

function median(values: readonly number[]): number {
  const sorted = [...values].sort((a, b) => a - b);
  const middle = sorted.slice((sorted.length - 1) >> 1, (sorted.length >> 1) + 1);
  return Math.round(middle.reduce((sum, value) => sum + value, 0) / middle.length);
}

/** The ledger must hold the transactions from `trendStart` on. */
export function trendOf(ledger: MonthLedger, scope: Scope): Trend {
  const months = monthsBetween(trendStart(ledger.month), ledger.month);
  const totals = entriesByMonth(ledger, scope, months).map(totalOf);
  const first = totals.findIndex((cents) => cents !== 0);
  const history = first < 0 ? [] : totals.slice(first, -1);
  return {
    months: months.map((month, index) => ({ month, cents: totals[index] ?? 0 })),
    usualCents: history.length >= MIN_MONTHS_FOR_USUAL ? median(history) : null,
  };
}
