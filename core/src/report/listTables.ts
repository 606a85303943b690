import type { BillInstance } from '../money/bill';
import { isOverdue } from '../money/billSchedule';
import type { CategoryIndex } from '../money/category';
import { categoryPath } from '../money/categoryNames';
import { listedEntries } from '../money/monthList';
import { transactionTitle } from '../money/payee';
import { countedCents, type Transaction } from '../money/transaction';
import type { Day } from '../time/days';
import type { ReportTable } from './report';
import { figureColumn, type ReportWriter, rowOf, textColumn } from './reportWriter';

const STATUS_TONES = {
  due: 'plain',
  match_pending: 'plain',
  overdue: 'bad',
  paid: 'good',
} as const;

export function billsTable(bills: BillInstance[], today: Day, writer: ReportWriter): ReportTable {
  const { words } = writer;
  const paid = bills.filter(({ status }) => status === 'paid').length;
  return {
    title: words.bills,
    caption: bills.length ? words.billsPaid(paid, bills.length) : words.noBills,
    columns: [
      textColumn(words.bill, 44),
      textColumn(words.dueDate, 20),
      textColumn(words.status, 16),
      figureColumn(words.amount, 20),
    ],
    rows: bills.map((bill) => {
      const status = isOverdue(bill, today) ? 'overdue' : bill.status;
      return rowOf('line', [
        bill.name,
        writer.day(bill.dueDate, 'medium'),
        { text: words.billStatus[status], tone: STATUS_TONES[status] },
        writer.money(bill.amountCents, bill.currency),
      ]);
    }),
  };
}

const inDateOrder = (a: Transaction, b: Transaction) =>
  `${a.date} ${a.id}` < `${b.date} ${b.id}` ? -1 : 1;

/** The rows that count, so that they add up to the net: a merged pair once, and no transfer. */
export function entriesTable(
  entries: readonly Transaction[],
  categories: CategoryIndex,
  writer: ReportWriter,
): ReportTable | null {
  const { words, language } = writer;
  const counted = listedEntries(entries)
    .filter((entry) => countedCents(entry) !== 0)
    .sort(inDateOrder);
  if (counted.length === 0) return null;
  return {
    title: words.entries,
    caption: null,
    columns: [
      textColumn(words.date, 11),
      textColumn(words.category, 28),
      textColumn(words.note, 41),
      figureColumn(words.amount, 20),
    ],
    rows: counted.map((entry) => {
      const { bank, currency } = entry;
      const isIn = entry.type === 'income';
      const note = transactionTitle(entry);
      return rowOf('line', [
        writer.day(entry.date, 'dayAndMonth'),
        categoryPath(entry.categoryId, categories, language),
        bank?.isPending ? words.pending(note) : note,
        {
          text: writer.change(countedCents(entry) * (isIn ? 1 : -1), currency),
          tone: isIn ? 'good' : 'plain',
        },
      ]);
    }),
  };
}
