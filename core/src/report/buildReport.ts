import { indexCategories } from '../money/category';
import type { MonthStatement } from '../money/monthStatement';
import type { MonthSummary } from '../money/monthSummary';
import type { Transaction } from '../money/transaction';
import type { EditContext } from '../sync/defineEdit';
import { monthOf } from '../time/days';
import { comparisonTable, otherCurrenciesTable, spendingTable } from './categoryTables';
import { billsTable, entriesTable } from './listTables';
import { paperOf } from './paper';
import type { Report, ReportTotal } from './report';
import { ReportWriter, toneOf } from './reportWriter';

function totalsOf(summary: MonthSummary, writer: ReportWriter): ReportTotal[] {
  return (['income', 'expenses', 'net'] as const).map((name) => {
    const figure = summary[name];
    return {
      label: writer.words[name],
      amount: writer.money(figure.currentCents),
      change: `${writer.change(figure.changeCents)} (${writer.percent(figure)})`,
      previous: `${writer.monthHeading(summary.previousMonth)}: ${writer.money(figure.previousCents)}`,
      tone: toneOf(figure, name !== 'expenses'),
    };
  });
}

function noticeOf({ throughDay, expenses, previousMonth }: MonthSummary, writer: ReportWriter) {
  // A null percent means that nothing was spent in those days of either month.
  if (throughDay === null || !expenses.sameDays || expenses.sameDays.percent === null) return null;
  return writer.words.sameDays(
    throughDay,
    writer.money(expenses.sameDays.currentCents),
    writer.money(expenses.sameDays.previousCents),
    writer.month(previousMonth),
  );
}

/** Those of `entries` that fall in the statement's month are listed one by one at the end. */
export function buildReport(
  { summary, categories, bills }: MonthStatement,
  { profile, today }: Pick<EditContext, 'profile' | 'today'>,
  entries: readonly Transaction[] = [],
): Report {
  const writer = new ReportWriter(profile);
  const { words } = writer;
  const index = indexCategories(categories);
  const period = writer.monthHeading(summary.month, 'monthAndYear');
  const monthEntries = entries.filter(({ date }) => monthOf(date) === summary.month);

  return {
    language: profile.locale,
    fileName: `${words.fileName}-${summary.month}.pdf`,
    paper: paperOf(profile.region),
    title: words.title,
    period: summary.throughDay === null ? period : words.soFar(period),
    byline: words.byline(profile.displayName, summary.currency, writer.day(today, 'long')),
    totals: totalsOf(summary, writer),
    notice: noticeOf(summary, writer),
    tables: [
      spendingTable(summary, index, writer),
      comparisonTable(summary, 'expenses', index, writer),
      comparisonTable(summary, 'income', index, writer),
      billsTable(bills, today, writer),
      otherCurrenciesTable(summary, writer),
      entriesTable(monthEntries, index, writer),
    ].filter((table) => table !== null),
  };
}
