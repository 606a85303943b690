import { type EntriesByMonth, entriesOf, type Scope } from './entries';
import { explainChange, type Explanation, type PayeeChange } from './explainChange';
import { type MonthLedger, throughDayOf } from './summarizeMonth';

/** The one thing most worth saying about a change. */
export type Reason =
  | { cause: 'timing'; laterCents: number; throughDay: number }
  | { cause: 'refunds'; currentCents: number; previousCents: number }
  | { cause: 'payee'; payee: PayeeChange }
  | { cause: 'frequency'; currentCount: number; previousCount: number }
  | { cause: 'size'; currentCents: number; previousCents: number };

/** A cause is named when it accounts for at least half of the change. */
function mainReason(explanation: Explanation, throughDay: number | null): Reason | null {
  const { changeCents, current, previous, laterCents } = explanation;
  if (changeCents === 0) return null;
  const shareOf = (cents: number) => cents / changeCents;

  // Early in a month most lines are down only because their payments have not come round yet.
  if (throughDay !== null && changeCents < 0 && shareOf(-laterCents) >= 0.5) {
    return { cause: 'timing', laterCents, throughDay };
  }
  if (shareOf(explanation.refundsCents) >= 0.5) {
    return {
      cause: 'refunds',
      currentCents: current.refundCents,
      previousCents: previous.refundCents,
    };
  }
  const [payee] = explanation.payees;
  if (payee && shareOf(payee.changeCents) >= 0.5) return { cause: 'payee', payee };
  return shareOf(explanation.frequencyCents) >= shareOf(explanation.sizeCents)
    ? { cause: 'frequency', currentCount: current.count, previousCount: previous.count }
    : { cause: 'size', currentCents: current.averageCents, previousCents: previous.averageCents };
}

/** The main reason for each line one level below the scope, by that line's category id. */
export function reasonsWithin(
  ledger: MonthLedger,
  scope: Scope,
): Map<string | null, Reason | null> {
  const level = scope.categoryId === undefined ? 'categoryId' : 'subcategoryId';
  const entries = entriesOf(ledger, scope);
  const lines = new Map<string | null, EntriesByMonth>();
  for (const period of ['current', 'previous'] as const) {
    for (const entry of entries[period]) {
      const line = lines.get(entry[level]) ?? { current: [], previous: [] };
      line[period].push(entry);
      lines.set(entry[level], line);
    }
  }
  const throughDay = throughDayOf(ledger);
  return new Map(
    [...lines].map(([id, line]) => [id, mainReason(explainChange(line, throughDay), throughDay)]),
  );
}
