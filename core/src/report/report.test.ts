import { expect, test } from 'vitest';

import { readMonthStatement } from '../money/monthStatement';
import { billFields, entryFields, spent } from '../money/testing/samples';
import { Book } from '../sync/book';
import { editContextOf } from '../sync/edits';
import { MemoryAccount } from '../sync/testing/memoryAccount';
import { buildReport } from './buildReport';
import { reportHtml } from './reportHtml';
import { longMonthEdits, MARKUP } from './testing/longMonth';

const NOW = Date.parse('2027-03-10T17:00:00Z');

async function accountWith(entries, profile?) {
  const account = new MemoryAccount(NOW, profile);
  for (const [index, [date, amountCents, categoryId, type = 'expense']] of entries.entries()) {
    const fields = entryFields({ date, amountCents, categoryId, type });
    await account.edit({ action: 'transaction.create', id: `entry${index}`, fields });
  }
  return account;
}

async function reportOf(account, month) {
  const book = new Book(account);
  const context = await editContextOf(book, NOW);
  const statement = await readMonthStatement(book, month, context);
  return buildReport(statement, context, account.rows('transactions'));
}

const rowsOf = (report, title) =>
  report.tables
    .find((table) => table.title === title)
    .rows.map(({ cells }) => cells.map(({ text }) => text).filter(Boolean));

const FEBRUARY = [
  ['2027-01-10', 10_000, 'groceries'],
  ['2027-01-11', 4000, 'travel'],
  ['2027-02-01', 12_000, 'groceries'],
  ['2027-02-02', 3000, 'food'],
  ['2027-02-03', 5000, 'health'],
  ['2027-02-04', 1000, 'shopping', 'income'],
  ['2027-02-28', 123_456, 'salary', 'income'],
];

test('a finished month has its totals, shares and comparison', async () => {
  const report = await reportOf(await accountWith(FEBRUARY), '2027-02');

  expect(report).toMatchObject({ period: 'February 2027', notice: null, paper: { width: 612 } });
  expect(report.totals.map(({ amount, change, tone }) => [amount, change, tone])).toEqual([
    ['$1,234.56', '+$1,234.56 (new)', 'good'],
    ['$190.00', '+$50.00 (+36%)', 'bad'],
    ['$1,044.56', '+$1,184.56 (+846%)', 'good'],
  ]);
  expect(rowsOf(report, 'Spending by category')).toEqual([
    ['Food', '75%', '$150.00'],
    ['Health', '25%', '$50.00'],
    ['Shopping', '−$10.00'],
    ['Total', '$190.00'],
  ]);
  expect(rowsOf(report, 'Expenses compared with January')).toEqual([
    ['Food', '$100.00', '$150.00', '+$50.00', '+50%'],
    ['No subcategory', '$0.00', '$30.00', '+$30.00', 'new'],
    ['Groceries', '$100.00', '$120.00', '+$20.00', '+20%'],
    ['Health', '$0.00', '$50.00', '+$50.00', 'new'],
    ['Travel', '$40.00', '$0.00', '−$40.00', '−100%'],
    ['Shopping', '$0.00', '−$10.00', '−$10.00', 'new'],
    ['Total', '$140.00', '$190.00', '+$50.00', '+36%'],
  ]);
  expect(rowsOf(report, 'Entries')).toHaveLength(5);
});

test("it is written in the user's language, for their region's paper", async () => {
  const profile = { locale: 'es', region: 'ES', currency: 'EUR' };
  const report = await reportOf(await accountWith(FEBRUARY, profile), '2027-02');

  expect(report).toMatchObject({
    period: 'Febrero de 2027',
    fileName: 'informe-2027-02.pdf',
    paper: { width: 595 },
  });
  expect(rowsOf(report, 'Gastos comparados con enero').at(-1)?.[2]).toBe('190,00\u00a0€');
});

test('an unfinished month says so, and compares the same days', async () => {
  const account = await accountWith([
    ['2027-02-10', 1000, 'food'],
    ['2027-02-11', 9000, 'food'],
    ['2027-03-02', 2500, 'food'],
  ]);
  const report = await reportOf(account, '2027-03');

  expect(report.period).toBe('March 2027 (so far)');
  expect(report.notice).toContain('you spent $25.00, against $10.00 in the same days of February');
});

test('bills say whether they are paid, due or overdue', async () => {
  const account = await accountWith([]);
  for (const [name, firstDueDate] of [
    ['Gym', '2027-03-01'],
    ['Rent', '2027-03-09'],
    ['Water', '2027-03-10'],
  ]) {
    const fields = billFields({ name, firstDueDate });
    await account.edit({ action: 'bill.create', id: name, fields });
  }
  await account.edit({ action: 'bill.markPaid', billId: 'Gym', month: '2027-03', expense: null });

  expect(rowsOf(await reportOf(account, '2027-03'), 'Bills')).toEqual([
    ['Gym', 'Mar 1, 2027', 'Paid', '$950.00'],
    ['Rent', 'Mar 9, 2027', 'Overdue', '$950.00'],
    ['Water', 'Mar 10, 2027', 'Due', '$950.00'],
  ]);
});

test('another currency is totalled apart', async () => {
  const account = await accountWith([['2027-02-01', 1000, 'food']]);
  const abroad = spent('2027-02-02', 7000, 'travel', { currency: 'EUR' });
  await account.write((book) => book.insert('transactions', abroad));
  const report = await reportOf(account, '2027-02');

  expect(report.totals[1].amount).toBe('$10.00');
  expect(rowsOf(report, 'Other currencies')).toEqual([['EUR', '€0.00', '€70.00', '−€70.00']]);
});

test('an empty month says that it is empty', async () => {
  const report = await reportOf(await accountWith([]), '2027-02');

  expect(report.tables.map(({ caption, rows }) => [caption, rows])).toEqual([
    ['No expenses this month.', []],
    ['No bills are due this month.', []],
  ]);
});

test('nothing that a user typed becomes markup', async () => {
  const account = await accountWith([], { displayName: MARKUP });
  for (const edit of longMonthEdits('2027-02', 10)) await account.edit(edit);
  const html = reportHtml(await reportOf(account, '2027-02'));

  expect(html).not.toMatch(/<(b|i|img|script)[ >]/);
  expect(html).toContain('&#60;b&#62;x&#60;/b&#62; &#38; &#60;img');
});
