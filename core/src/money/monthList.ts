import type { Language } from '../account/language';
import { textMatcher } from '../text/userText';
import type { Day } from '../time/days';
import { parseAmount } from './amount';
import type { CategoryIndex } from './category';
import { categoryPath } from './categoryNames';
import { bankSidesOf, namedByBank } from './payee';
import { countedCents, type Transaction } from './transaction';

/** Latest day first, and the larger amount first within a day. */
export const newestFirst = (a: Transaction, b: Transaction): number =>
  a.date === b.date
    ? b.amountCents - a.amountCents || (a.id < b.id ? -1 : 1)
    : a.date < b.date
      ? 1
      : -1;

/** A month's list: a merged pair once, as its manual entry, and no hidden row. */
export function listedEntries(
  transactions: readonly Transaction[],
  matches: (transaction: Transaction) => boolean = () => true,
): Transaction[] {
  const bankSides = bankSidesOf(transactions);
  return transactions.flatMap((row) => {
    if (row.bank && (row.mergedWith || row.bank.isHidden)) return [];
    const bankSide = bankSides.get(row.id);
    return matches(row) || (bankSide && matches(bankSide)) ? namedByBank(row, bankSide) : [];
  });
}

interface ListedDay {
  day: Day;
  /** Money in less money out, in the home currency. */
  netCents: number;
  transactions: Transaction[];
}

export function listByDay(transactions: readonly Transaction[], currency: string): ListedDay[] {
  const days = new Map<Day, ListedDay>();
  for (const transaction of [...transactions].sort(newestFirst)) {
    const { date, type } = transaction;
    const listed = days.get(date) ?? { day: date, netCents: 0, transactions: [] };
    const cents = transaction.currency === currency ? countedCents(transaction) : 0;
    listed.netCents += type === 'income' ? cents : -cents;
    listed.transactions.push(transaction);
    days.set(date, listed);
  }
  return [...days.values()];
}

interface SearchContext {
  categories: CategoryIndex;
  language: Language;
  localeTag: string;
}

/** Finds words of the note, bank description or category, or an amount as it would be typed. */
export function transactionMatcher(
  query: string,
  { categories, language, localeTag }: SearchContext,
) {
  const matchesText = textMatcher(query);
  const amount = parseAmount(query, localeTag);
  const matchesAmount = (cents: number) =>
    'cents' in amount &&
    // "12" also finds 12.40.
    (cents === amount.cents ||
      (amount.cents % 100 === 0 && cents - (cents % 100) === amount.cents));
  return (transaction: Transaction): boolean => {
    const { note, bank, categoryId, amountCents } = transaction;
    return (
      matchesAmount(countedCents(transaction) || amountCents) ||
      matchesText(
        `${note} ${bank?.description ?? ''} ${categoryPath(categoryId, categories, language)}`,
      )
    );
  };
}
