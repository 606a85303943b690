import { dayOfMonth } from '../time/days';
import { compare, type Comparison } from './comparison';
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

interface PayeeTally extends Record<keyof EntriesByMonth, { cents: number; count: number }> {
  key: string;
  sample: Transaction;
}

function payeeChanges(entries: EntriesByMonth): PayeeChange[] {
  const payees = new Map<string, PayeeTally>();
  for (const period of ['current', 'previous'] as const) {
    for (const { payee: sample, cents } of entries[period]) {
      const key = payeeKey(sample);
      if (key === '') continue;
      let payee = payees.get(key);
      if (!payee) {
        payee = {
          key,
          sample,
          current: { cents: 0, count: 0 },
          previous: { cents: 0, count: 0 },
        };
        payees.set(key, payee);
      }
      payee[period].cents += cents;
      payee[period].count++;
    }
  }
  const sizeOf = ({ current, previous }: PayeeTally) => Math.abs(current.cents - previous.cents);
  return [...payees.values()]
    .filter((payee) => sizeOf(payee) > 0)
    .sort((a, b) => sizeOf(b) - sizeOf(a) || (a.key < b.key ? -1 : 1))
    .slice(0, MAX_PAYEES)
    .map(({ sample, current, previous }) => ({
      name: payeeName(sample),
      currentCount: current.count,
      previousCount: previous.count,
      ...compare(previous.cents, current.cents),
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
    current,
    previous,
    frequencyCents,
    sizeCents: paidChange - frequencyCents,
    refundsCents: previous.refundCents - current.refundCents,
    payees,
    elsewhereCents: payees.reduce((rest, payee) => rest - payee.changeCents, change.changeCents),
    laterCents: totalOf(entries.previous.filter(isLater)),
    ...change,
  };
}
