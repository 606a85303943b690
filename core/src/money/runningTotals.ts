import { addMonths, dayOfMonth, lastDayOf } from '../time/days';
import { entriesOf, type Entry, type Scope } from './entries';
import { type MonthLedger, throughDayOf } from './summarizeMonth';

/** The total at the end of each day, from the 1st. An unfinished month stops at today. */
export interface RunningTotals {
  current: number[];
  previous: number[];
}

function accumulate(entries: readonly Entry[], days: number): number[] {
  const daily = new Array<number>(32).fill(0);
  for (const { transaction, cents } of entries) {
    const day = dayOfMonth(transaction.date);
    daily[day] = (daily[day] ?? 0) + cents;
  }
  let total = 0;
  return daily.slice(1, days + 1).map((cents) => (total += cents));
}

export function runningTotalsOf(ledger: MonthLedger, scope: Scope): RunningTotals {
  const { current, previous } = entriesOf(ledger, scope);
  return {
    current: accumulate(current, throughDayOf(ledger) ?? dayOfMonth(lastDayOf(ledger.month))),
    previous: accumulate(previous, dayOfMonth(lastDayOf(addMonths(ledger.month, -1)))),
  };
}
