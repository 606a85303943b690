import fc from 'fast-check';
import { expect, test } from 'vitest';

import { percentChange } from './comparison';
import { entriesOf, onSameDays, totalOf } from './entries';
import { moversOf } from './movers';
import { runningTotalsOf } from './runningTotals';
import { spendingShares } from './spendingShares';
import { summarizeMonth } from './summarizeMonth';
import { anyLedger, ledgerOf, spent } from './testing/samples';
import { trendOf } from './trend';

const sum = (values: number[]) => values.reduce((total, value) => total + value, 0);

test('lines are ordered by the size of their change, and January follows December', () => {
  const { expenses } = summarizeMonth(
    ledgerOf('2027-01', [
      spent('2026-12-31', 10_000, 'groceries'),
      spent('2027-01-01', 15_000, 'dining'),
      spent('2026-12-01', 9_000, 'travel'),
      spent('2027-01-31', 500, 'health'),
      spent('2026-11-30', 70_000, 'home'),
    ]),
  );
  expect(expenses.categories.map((line) => [line.categoryId, line.percent])).toEqual([
    ['travel', -100],
    ['food', 50],
    ['health', 'new'],
  ]);
  expect(moversOf(expenses)).toMatchObject({
    leading: [{ categoryId: 'travel' }],
    against: { categoryId: 'food' },
  });
});

test('a refund lowers its category, is not income, and below zero stays out of the pie', () => {
  const { expenses, income } = summarizeMonth(
    ledgerOf('2027-03', [
      spent('2027-03-02', 4_000, 'shopping', { type: 'income' }),
      spent('2027-03-03', 9_000, 'food'),
    ]),
  );
  expect([expenses.currentCents, income.currentCents]).toEqual([5_000, 0]);
  expect(spendingShares(expenses.categories)).toMatchObject({
    slices: [{ categoryId: 'food' }],
    belowZero: [{ categoryId: 'shopping', currentCents: -4_000 }],
  });
});

test('a change from a negative total is measured against its size', () => {
  expect([percentChange(-1000, 500), percentChange(-1000, -1500)]).toEqual([150, -50]);
});

test.each([
  ['2027-03-15', 100],
  ['2027-03-28', 300],
  ['2027-03-31', 300],
])('on %s the same days of February hold %i', (today, previousCents) => {
  const rows = [spent('2027-02-15', 100, 'food'), spent('2027-02-28', 200, 'food')];
  const { expenses } = summarizeMonth(ledgerOf('2027-03', rows, today));
  expect(expenses).toMatchObject({ previousCents: 300, sameDays: { previousCents } });
});

test('the usual month is the median since the first entry, without the month itself', () => {
  const rows = ['2026-11', '2026-12', '2027-02', '2027-03'].map((month, index) =>
    spent(`${month}-10`, 1000 * (index + 1), 'food'),
  );
  expect(trendOf(ledgerOf('2027-03', rows), { kind: 'expense' }).usualCents).toBe(1500);
  expect(trendOf(ledgerOf('2027-01', rows), { kind: 'expense' }).usualCents).toBeNull();
});

test('every level adds up to the one above, and to its own transactions', () => {
  fc.assert(
    fc.property(anyLedger, (ledger) => {
      const summary = summarizeMonth(ledger);
      const cashFlow = ledger.transactions
        .filter(({ date, currency }) => date.startsWith('2027-03') && currency === 'USD')
        .map(({ type, amountCents }) => (type === 'income' ? amountCents : -amountCents));
      expect(summary.net.currentCents).toBe(sum(cashFlow));
      expect(summary.income.changeCents - summary.expenses.changeCents).toBe(
        summary.net.changeCents,
      );

      for (const [kind, side] of [
        ['income', summary.income],
        ['expense', summary.expenses],
      ] as const) {
        expect(sum(side.categories.map((line) => line.changeCents))).toBe(side.changeCents);
        expect(trendOf(ledger, { kind }).months.at(-1)?.cents).toBe(side.currentCents);
        const running = runningTotalsOf(ledger, { kind });
        expect(running.current.at(-1)).toBe((side.sameDays ?? side).currentCents);
        expect(running.previous.at(-1)).toBe(side.previousCents);

        for (const { categoryId, subcategories, changeCents } of side.categories) {
          expect(sum(subcategories.map((line) => line.changeCents))).toBe(changeCents);
          for (const line of subcategories) {
            const entries = entriesOf(ledger, { kind, categoryId, subcategoryId: line.categoryId });
            expect(totalOf(entries.current)).toBe(line.currentCents);
            expect(totalOf(entries.previous)).toBe(line.previousCents);
          }
        }
      }
      expect(summarizeMonth(onSameDays(ledger)).net).toMatchObject(
        summary.net.sameDays ?? summary.net,
      );
    }),
    { seed: 4, numRuns: 200 },
  );
});
