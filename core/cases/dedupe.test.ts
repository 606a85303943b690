import { describe, expect, test } from 'vitest';

import { bankRow, LinkedAccount } from '../src/bank/testing/linkedAccount';
import { loadCases } from './loadCases';

interface CaseRow {
  id: string;
  type: string;
  amountCents: number;
  date: string;
  description?: string;
}

const cases: { name: string; manual: CaseRow[]; bank: CaseRow[]; expected: object }[] =
  loadCases('dedupe.json');
const signed = ({ type, amountCents }: CaseRow) =>
  type === 'expense' ? -amountCents : amountCents;

function outcome(account: LinkedAccount) {
  const sum = (kind: string) =>
    Object.entries(account.totals()).reduce(
      (total, [key, cents]) => total + (key.includes(` ${kind} `) ? cents : 0),
      0,
    );
  const pairs = account.rows('transactions').filter((row) => row.bank && row.mergedWith).length;
  return { pairs, expenseCents: sum('expense'), incomeCents: sum('income') };
}

describe.skipIf(cases.length === 0).each(['manual', 'bank'])('%s rows first', (first) => {
  test.each(cases)('$name', async ({ manual, bank, expected }) => {
    const account = await LinkedAccount.open();
    // A case's money in is income. Without the hint, its merchant could make it a refund.
    const rows = bank.map((row) =>
      bankRow(row.id, row.date, signed(row), {
        description: row.description ?? '',
        hint: row.type === 'income' ? 'otherIncome' : null,
      }),
    );
    if (first === 'bank') await account.sync(rows);
    for (const row of manual) await account.enter(row.id, row.date, signed(row));
    if (first === 'manual') await account.sync(rows);
    expect(outcome(account)).toEqual(expected);
  });
});
