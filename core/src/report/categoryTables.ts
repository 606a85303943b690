import type { CategoryIndex } from '../money/category';
import { categoryName, subcategoryName } from '../money/categoryNames';
import type { Comparison } from '../money/comparison';
import { formatShare } from '../money/format';
import type { MonthSummary } from '../money/monthSummary';
import { subcategoryLines } from '../money/scopeLines';
import { spendingShares } from '../money/spendingShares';
import type { ReportRow, ReportTable } from './report';
import { figureColumn, type ReportWriter, rowOf, textColumn, toneOf } from './reportWriter';

/** Largest first. A category that refunds took below zero is listed, with no bar or share. */
export function spendingTable(
  { expenses }: MonthSummary,
  categories: CategoryIndex,
  writer: ReportWriter,
): ReportTable {
  const { words, language } = writer;
  const { slices, belowZero } = spendingShares(expenses.categories);
  const spent = slices.reduce((sum, { currentCents }) => sum + currentCents, 0);
  const largest = slices[0]?.currentCents ?? 0;

  const rows = [...slices, ...belowZero].map(({ categoryId, currentCents }) =>
    rowOf('line', [
      categoryName(categories.get(categoryId ?? ''), language),
      currentCents > 0 ? { text: '', bar: currentCents / largest } : '',
      currentCents > 0 ? formatShare(currentCents / spent) : '',
      writer.money(currentCents),
    ]),
  );
  const total = rowOf('total', [words.total, '', '', writer.money(expenses.currentCents)]);
  return {
    title: words.spending,
    caption: rows.length ? null : words.noSpending,
    columns: [
      textColumn(words.category, 30),
      textColumn('', 41),
      figureColumn(words.share, 9),
      figureColumn(words.amount, 20),
    ],
    rows: rows.length ? [...rows, total] : [],
  };
}

/** In Money home's order, by the size of the change. Null when both months are empty. */
export function comparisonTable(
  summary: MonthSummary,
  side: 'expenses' | 'income',
  categories: CategoryIndex,
  writer: ReportWriter,
): ReportTable | null {
  if (summary[side].categories.length === 0) return null;
  const { words, language } = writer;

  const compared = (level: ReportRow['level'], name: string, figure: Comparison) => {
    const tone = toneOf(figure, side === 'income');
    return rowOf(level, [
      name,
      writer.money(figure.previousCents),
      writer.money(figure.currentCents),
      { text: writer.change(figure.changeCents), tone },
      { text: writer.percent(figure), tone },
    ]);
  };

  const rows = summary[side].categories.flatMap((line) => {
    const parts = subcategoryLines(line).map((part) =>
      compared('part', subcategoryName(categories.get(part.categoryId ?? ''), language), part),
    );
    const name = categoryName(categories.get(line.categoryId ?? ''), language);
    return [compared('line', name, line), ...parts];
  });

  const titleOf = side === 'income' ? words.incomeCompared : words.expensesCompared;
  return {
    title: titleOf(writer.month(summary.previousMonth)),
    caption: null,
    columns: [
      textColumn(words.category, 30),
      figureColumn(writer.monthHeading(summary.previousMonth), 19),
      figureColumn(writer.monthHeading(summary.month), 19),
      figureColumn(words.change, 20),
      figureColumn('%', 12),
    ],
    rows: [...rows, compared('total', words.total, summary[side])],
  };
}

export function otherCurrenciesTable(
  { otherCurrencies }: MonthSummary,
  writer: ReportWriter,
): ReportTable | null {
  const { words } = writer;
  const rows = otherCurrencies
    .filter(({ income, expenses }) => income.currentCents !== 0 || expenses.currentCents !== 0)
    .map(({ currency, income, expenses }) =>
      rowOf('line', [
        currency,
        writer.money(income.currentCents, currency),
        writer.money(expenses.currentCents, currency),
        writer.money(income.currentCents - expenses.currentCents, currency),
      ]),
    );
  if (rows.length === 0) return null;
  return {
    title: words.otherCurrencies,
    caption: words.notConverted,
    columns: [
      textColumn(words.currency, 25),
      figureColumn(words.income, 25),
      figureColumn(words.expenses, 25),
      figureColumn(words.net, 25),
    ],
    rows,
  };
}
