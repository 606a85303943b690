import { addMonths, dayOfMonth, type Month, monthOf } from '../time/days';
import { type CategoryKind, indexCategories } from './category';
import { bankSidesOf } from './payee';
import { type Posting, postingOf } from './posting';
import { type MonthLedger, throughDayOf } from './summarizeMonth';
import type { Transaction } from './transaction';

/** Spending or income: all of it, one category's, or one subcategory's. */
export interface Scope {
  kind: CategoryKind;
  /** Null is "Uncategorized". */
  categoryId?: string | null;
  /** The category's own id is "No subcategory". */
  subcategoryId?: string | null;
}

/** A transaction that counts towards the home currency's totals. */
export interface Entry extends Posting {
  transaction: Transaction;
  /** The row that says who was paid: a merged entry's bank row, and otherwise itself. */
  payee: Transaction;
}

export interface EntriesByMonth {
  current: Entry[];
  previous: Entry[];
}

const isInScope = (posting: Posting, { kind, categoryId, subcategoryId }: Scope): boolean =>
  posting.kind === kind &&
  (categoryId === undefined || posting.categoryId === categoryId) &&
  (subcategoryId === undefined || posting.subcategoryId === subcategoryId);

export const totalOf = (entries: readonly Entry[]): number =>
  entries.reduce((sum, { cents }) => sum + cents, 0);

/** The scope's entries of each of these months, in the months' order. */
export function entriesByMonth(ledger: MonthLedger, scope: Scope, months: Month[]): Entry[][] {
  const categories = indexCategories(ledger.categories);
  const byMonth = new Map(months.map((month) => [month, [] as Entry[]]));
  const bankSides = bankSidesOf(ledger.transactions);
  for (const transaction of ledger.transactions) {
    if (transaction.currency !== ledger.currency) continue;
    const posting = postingOf(transaction, categories);
    if (posting.cents === 0 || !isInScope(posting, scope)) continue;
    const { kind, categoryId, subcategoryId, cents } = posting;
    const payee = bankSides.get(transaction.id) ?? transaction;
    byMonth
      .get(monthOf(transaction.date))
      ?.push({ kind, categoryId, subcategoryId, cents, transaction, payee });
  }
  return [...byMonth.values()];
}

/** What a line of the comparison is made of. */
export function entriesOf(ledger: MonthLedger, scope: Scope): EntriesByMonth {
  const months = [addMonths(ledger.month, -1), ledger.month];
  const [previous = [], current = []] = entriesByMonth(ledger, scope, months);
  return { current, previous };
}

/** An unfinished month's ledger with every month cut at today's day, to compare like with like. */
export function onSameDays(ledger: MonthLedger): MonthLedger {
  const throughDay = throughDayOf(ledger) ?? 31;
  const transactions = ledger.transactions.filter(({ date }) => dayOfMonth(date) <= throughDay);
  return { ...ledger, transactions };
}
