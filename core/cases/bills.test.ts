import { describe, expect, test } from 'vitest';

import { bankRow, LinkedAccount } from '../src/bank/testing/linkedAccount';
import { addMonths, dayInMonth, monthOf } from '../src/time/days';
import { loadCases } from './loadCases';

const cases: {
  name: string;
  bills: { id: string; amountCents: number; dueDay: number }[];
  debits: { id: string; amountCents: number; date: string }[];
  expected: object[];
}[] = loadCases('bills.json');

describe.skipIf(cases.length === 0).each(['bills', 'debits'])('%s first', (first) => {
  test.each(cases)('$name', async ({ bills, debits, expected }) => {
    const dates = debits.map(({ date }) => date).sort();
    const today = dates.at(-1) ?? '2026-01-01';
    const firstMonth = addMonths(monthOf(dates[0] ?? today), -1);
    const account = await LinkedAccount.open(`${today}T18:00:00Z`);
    const rows = debits.map(({ id, date, amountCents }) => bankRow(id, date, -amountCents));
    if (first === 'debits') await account.sync(rows);
    for (const { id, amountCents, dueDay } of bills) {
      await account.addBill(id, dayInMonth(firstMonth, dueDay), amountCents, dueDay);
    }
    if (first === 'bills') await account.sync(rows);
    const matches = account.matches();
    expect(matches).toHaveLength(expected.length);
    expect(matches).toEqual(expect.arrayContaining(expected));
  });
});
