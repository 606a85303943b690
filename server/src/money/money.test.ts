import { MAX_AMOUNT_CENTS } from '@planner/core/money/amount';
import { billFields, entryFields } from '@planner/core/money/testing/samples';
import { restoreEditOf } from '@planner/core/money/transactionEdits';
import { afterAll, beforeAll, expect, test } from 'vitest';

import { transactionAs } from '../db/rowSecurity';
import { startTestServer, type TestServer } from '../testing/testServer';
import { billInstances, bills, categories, transactions } from './tables';

let server: TestServer;
beforeAll(async () => {
  server = await startTestServer({ now: '2027-01-31T22:00:00Z' });
});
afterAll(() => server.stop());

async function userWithPaidBill(timeZone = 'UTC') {
  const user = await server.signUp({ timeZone });
  await user.edit({ action: 'bill.create', id: 'b', fields: billFields() });
  const expense = { id: 'e', amountCents: MAX_AMOUNT_CENTS, date: '2027-01-01' };
  await user.edit({ action: 'bill.markPaid', billId: 'b', month: '2027-01', expense });
  return user;
}

test.each([
  ['Pacific/Pago_Pago', 31],
  ['Pacific/Kiritimati', null],
])('in %s an entry on the 1st stays in its month', async (timeZone, throughDay) => {
  const user = await userWithPaidBill(timeZone);
  const fields = entryFields({ date: '2026-12-31', amountCents: 700 });
  await user.edit({ action: 'transaction.create', id: 'eve', fields });
  expect(await user.api.money.report({ month: '2027-01' })).toMatchObject({
    summary: { throughDay, expenses: { currentCents: MAX_AMOUNT_CENTS, previousCents: 700 } },
    bills: [{ dueDate: '2027-01-05', status: 'paid' }],
  });
});

test('a deleted entry can be restored, and a payment undone', async () => {
  const user = await userWithPaidBill();
  const before = await user.rows('transactions');
  await user.edit({ action: 'transaction.delete', id: 'e', month: '2027-01' });
  await user.edit(restoreEditOf(before[0]!));
  expect(await user.rows('transactions')).toEqual(before);
  await user.edit({ action: 'bill.markUnpaid', billId: 'b', month: '2027-01' });
  expect(await user.rows('transactions')).toEqual([]);
  expect(await user.rows('billInstances')).toMatchObject([{ status: 'due' }]);
});

test.each(Object.entries({ categories, transactions, bills, billInstances }))(
  'a query on %s with no filter reaches only its own user’s rows',
  async (_, table) => {
    const [owner, other] = [await userWithPaidBill(), await userWithPaidBill()];
    const { db } = server.services;
    const touched = await transactionAs(db, other.userId, async (tx) => [
      ...(await tx.select({ userId: table.userId }).from(table)),
      ...(await tx.update(table).set({ seq: 1 }).returning({ userId: table.userId })),
    ]);
    expect(new Set(touched.map(({ userId }) => userId))).toEqual(new Set([other.userId]));
    await expect(
      transactionAs(db, other.userId, (tx) => tx.update(table).set({ userId: owner.userId })),
    ).rejects.toMatchObject({ cause: { code: '42501' } });
  },
);
