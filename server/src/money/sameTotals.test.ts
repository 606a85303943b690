import { spendingShares } from '@planner/core/money/spendingShares';
import { summarizeMonth } from '@planner/core/money/summarizeMonth';
import { anyLedger } from '@planner/core/money/testing/samples';
import { buildReport } from '@planner/core/report/buildReport';
import fc from 'fast-check';
import { afterAll, beforeAll, expect, test } from 'vitest';

import { changeRows } from '../sync/changeRows';
import { startTestServer } from '../testing/testServer';

let server;
beforeAll(async () => {
  server = await startTestServer({ now: '2027-04-10T12:00:00Z' });
});
afterAll(() => server.stop());

const sum = (amounts) => amounts.reduce((total, cents) => total + cents, 0);
const centsIn = (text) => Number(text.replace(/\D/g, '')) * (text.startsWith('−') ? -1 : 1);

/** The rule once more, sharing no code: money that goes against its category's kind lowers it. */
function plainTotals({ month, currency, categories, transactions }) {
  const totals = { income: 0, expense: 0 };
  for (const row of transactions) {
    if (!row.date.startsWith(month) || row.currency !== currency) continue;
    const kind = categories.find(({ id }) => id === row.categoryId)?.kind ?? row.type;
    totals[kind] += kind === row.type ? row.amountCents : -row.amountCents;
  }
  return [totals.income, totals.expense, totals.income - totals.expense];
}

const totalsOf = ({ income, expenses, net }) => [income, expenses, net].map((f) => f.currentCents);

test('Money home, the chart, the report and the API show the same totals', async () => {
  const user = await server.signUp();
  const [profile] = await user.rows('profiles');

  const property = fc.asyncProperty(anyLedger, async (ledger) => {
    server.clock.now = Date.parse(`${ledger.today}T17:00:00Z`);
    await changeRows(server.services, { actorId: user.userId }, async ({ book }) => {
      for (const row of await book.list('transactions')) book.remove('transactions', row);
      for (const row of ledger.transactions) book.insert('transactions', row);
    });
    const expected = plainTotals(ledger);

    const transactions = await user.rows('transactions');
    const home = summarizeMonth({ ...ledger, transactions });
    expect(totalsOf(home)).toEqual(expected);

    const { slices, belowZero } = spendingShares(home.expenses.categories);
    const drilledDown = [...slices, ...belowZero].flatMap((line) => line.subcategories);
    expect(sum([...slices, ...belowZero].map((line) => line.currentCents))).toBe(expected[1]);
    expect(sum(drilledDown.map((line) => line.currentCents))).toBe(expected[1]);

    const statement = await user.api.money.report({ month: ledger.month });
    expect(statement.summary).toEqual(home);

    const report = buildReport(statement, { profile, today: ledger.today }, transactions);
    const amountsIn = (title) =>
      (report.tables.find((table) => table.title === title)?.rows ?? [])
        .filter(({ level, cells }) => level === 'line' && cells.at(-1).text.includes('$'))
        .map(({ cells }) => centsIn(cells.at(-1).text));
    expect(report.totals.map(({ amount }) => centsIn(amount))).toEqual(expected);
    expect(sum(amountsIn('Spending by category'))).toBe(expected[1]);
    expect(sum(amountsIn('Entries'))).toBe(expected[2]);
  });
  await fc.assert(property, { seed: 10, numRuns: 40 });
});
