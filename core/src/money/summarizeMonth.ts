import { addMonths, type Day, dayOfMonth, type Month, monthOf } from '../time/days';
import { type Category, type CategoryKind, indexCategories } from './category';
import { bySizeOfChange, compare } from './comparison';
import type { MonthFigure, MonthSide, MonthSummary, SubcategoryLine } from './monthSummary';
import { postingOf } from './posting';
import type { Transaction } from './transaction';

export interface MonthLedger {
  month: Month;
  today: Day;
  /** The home currency. */
  currency: string;
  categories: readonly Category[];
  /** At least those of the month and the one before. Others are ignored. */
  transactions: readonly Transaction[];
}

/** Sums for both months, in full and up to today's day, with the same again for each part. */
class Tally {
  readonly whole = { previous: 0, current: 0 };
  readonly sameDays = { previous: 0, current: 0 };
  readonly parts = new Map<string | null, Tally>();

  part(key: string | null): Tally {
    let part = this.parts.get(key);
    if (!part) this.parts.set(key, (part = new Tally()));
    return part;
  }

  add(cents: number, period: 'previous' | 'current', isInSameDays: boolean): this {
    this.whole[period] += cents;
    if (isInSameDays) this.sameDays[period] += cents;
    return this;
  }
}

const isShown = (line: MonthFigure) => line.currentCents !== 0 || line.previousCents !== 0;

const inLineOrder = (a: SubcategoryLine, b: SubcategoryLine) =>
  bySizeOfChange(a, b) || (String(a.categoryId) < String(b.categoryId) ? -1 : 1);

export const throughDayOf = ({ month, today }: Pick<MonthLedger, 'month' | 'today'>) =>
  monthOf(today) === month ? dayOfMonth(today) : null;

/** A month's totals beside the previous month's. Every screen, the report and the API use this. */
export function summarizeMonth(ledger: MonthLedger): MonthSummary {
  const { month, currency } = ledger;
  const previousMonth = addMonths(month, -1);
  const throughDay = throughDayOf(ledger);
  const categories = indexCategories(ledger.categories);
  const byCurrency = new Tally();
  const net = new Tally();

  for (const transaction of ledger.transactions) {
    const itsMonth = monthOf(transaction.date);
    if (itsMonth !== month && itsMonth !== previousMonth) continue;
    const { kind, categoryId, subcategoryId, cents } = postingOf(transaction, categories);
    if (cents === 0) continue;
    const period = itsMonth === month ? 'current' : 'previous';
    const isInSameDays = dayOfMonth(transaction.date) <= (throughDay ?? 0);
    let tally = byCurrency.part(transaction.currency);
    for (const key of [kind, categoryId, subcategoryId]) {
      tally = tally.part(key).add(cents, period, isInSameDays);
    }
    if (transaction.currency === currency) {
      net.add(kind === 'income' ? cents : -cents, period, isInSameDays);
    }
  }

  const figureOf = ({ whole, sameDays }: Tally): MonthFigure => ({
    ...compare(whole.previous, whole.current),
    sameDays: throughDay === null ? null : compare(sameDays.previous, sameDays.current),
  });

  const linesOf = (tally: Tally): SubcategoryLine[] =>
    [...tally.parts]
      .map(([categoryId, part]) => ({ categoryId, ...figureOf(part) }))
      .filter(isShown)
      .sort(inLineOrder);

  function sideOf(kind: CategoryKind): MonthSide {
    const side = byCurrency.part(currency).part(kind);
    const lines = linesOf(side).map((line) => ({
      ...line,
      subcategories: linesOf(side.part(line.categoryId)),
    }));
    return { ...figureOf(side), categories: lines };
  }

  const otherCurrencies = [...byCurrency.parts]
    .filter(([code]) => code !== currency)
    .map(([code, tally]) => ({
      currency: String(code),
      income: figureOf(tally.part('income')),
      expenses: figureOf(tally.part('expense')),
    }))
    .sort((a, b) => (a.currency < b.currency ? -1 : 1));

  return {
    month,
    previousMonth,
    currency,
    throughDay,
    income: sideOf('income'),
    expenses: sideOf('expense'),
    net: figureOf(net),
    otherCurrencies,
  };
}
