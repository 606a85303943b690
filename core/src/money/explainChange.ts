import { dayOfMonth } from '../time/days';
import { bySizeOfChange, compare, type Comparison } from './comparison';
import { type EntriesByMonth, type Entry, totalOf } from './entries';
import { payeeKey, payeeName } from './payee';
import type { Transaction } from './transaction';

const MAX_PAYEES = 5;

/** One month's payments, refunds apart. */
export interface Habit {
  count: number;
  averageCents: number;
  refundCents: number;
}

export interface PayeeChange extends Comparison {
  name: string;
  currentCount: number;
  previousCount: number;
}

/** Why a line moved, told two ways. Each adds up to `changeCents` exactly. */
export interface Explanation extends Comparison {
  current: Habit;
  previous: Habit;
  /** From paying more or less often, at the previous month's average. */
  frequencyCents: number;
  /** From the average payment growing or shrinking. */
  sizeCents: number;
  refundsCents: number;
  /** The named payees that moved most. */
  payees: PayeeChange[];
  /** The change at all other payees, and in entries that name none. */
  elsewhereCents: number;
  /** In an unfinished month: what the previous month added after today's day. */
  laterCents: number;
}

function habitOf(entries: readonly Entry[]): Habit & { paidCents: number } {
  const payments = entries.filter(({ cents }) => cents > 0);
  const paidCents = totalOf(payments);
  return {
    count: payments.length,
    paidCents,
    averageCents: payments.length > 0 ? Math.round(paidCents / payments.length) : 0,
    refundCents: paidCents - totalOf(entries),
  };
}

function payeeChanges(entries: EntriesByMonth): PayeeChange[] {
  const payees = new Map<string, EntriesByMonth & { sample: Transaction }>();
  for (const period of ['current', 'previous'] as const) {
    for (const entry of entries[period]) {
      const key = payeeKey(entry.transaction);
      if (key === '') continue;
      const payee = payees.get(key) ?? { current: [], previous: [], sample: entry.transaction };
      payee[period].push(entry);
      payees.set(key, payee);
    }
  }
  return [...payees]
    .map(([key, payee]) => ({
      key,
      payee,
      change: compare(totalOf(payee.previous), totalOf(payee.current)),
    }))
    .filter(({ change }) => change.changeCents !== 0)
    .sort((a, b) => bySizeOfChange(a.change, b.change) || (a.key < b.key ? -1 : 1))
    .slice(0, MAX_PAYEES)
    .map(({ payee, change }) => ({
      ...change,
      name: payeeName(payee.sample),
      currentCount: payee.current.length,
      previousCount: payee.previous.length,
    }));
}

export function explainChange(entries: EntriesByMonth, throughDay: number | null): Explanation {
  const change = compare(totalOf(entries.previous), totalOf(entries.current));
  const current = habitOf(entries.current);
  const previous = habitOf(entries.previous);
  const paidChange = current.paidCents - previous.paidCents;
  const frequencyCents =
    previous.count === 0
      ? paidChange
      : Math.round((current.count * previous.paidCents) / previous.count) - previous.paidCents;
  const payees = payeeChanges(entries);
  const isLater = ({ transaction }: Entry) => dayOfMonth(transaction.date) > (throughDay ?? 31);
  return {
    ...change,
    current,
    previous,
    frequencyCents,
    sizeCents: paidChange - frequencyCents,
    refundsCents: previous.refundCents - current.refundCents,
    payees,
    elsewhereCents: payees.reduce((rest, payee) => rest - payee.changeCents, change.changeCents),
    laterCents: totalOf(entries.previous.filter(isLater)),
  };
}
