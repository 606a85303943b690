import fc from 'fast-check';
import { expect, test } from 'vitest';

import { MemoryAccount } from '../sync/testing/memoryAccount';
import { addDays, addMonths, dayInMonth, monthOf, monthsBetween } from '../time/days';
import { billInstancesIn, billsDueIn } from './billSchedule';
import { billFields } from './testing/samples';

async function accountWithBill(fields = {}, today = '2027-01-01') {
  const account = new MemoryAccount(Date.parse(`${today}T17:00Z`));
  await account.edit({ action: 'bill.create', id: 'b', fields: billFields(fields) });
  const rowsOf = async (from: string, to: string) => ({
    bills: account.rows('bills'),
    instances: await account.list('billInstances', { from, to }),
  });
  return Object.assign(account, {
    between: async (from: string, to: string) => billInstancesIn(await rowsOf(from, to), from, to),
    dueOn: async (day: string) =>
      billsDueIn(await rowsOf(monthOf(day), monthOf(day)), monthOf(day), day),
    pay: (
      month: string,
      expense: { id: string; amountCents: number; date: string } | null = null,
    ) => account.edit({ action: 'bill.markPaid', billId: 'b', month, expense }),
    unpay: (month: string) => account.edit({ action: 'bill.markUnpaid', billId: 'b', month }),
    revise: (changes: object) => account.edit({ action: 'bill.update', id: 'b', changes }),
  });
}

test.each([
  [
    { firstDueDate: '2027-01-31' },
    '2027-04',
    ['2027-01-31', '2027-02-28', '2027-03-31', '2027-04-30'],
  ],
  [{ firstDueDate: '2027-02-28', dueDay: 31 }, '2027-03', ['2027-02-28', '2027-03-31']],
  [{ firstDueDate: '2028-02-29', repeat: 'yearly' }, '2029-12', ['2028-02-29', '2029-02-28']],
  [{ firstDueDate: '2027-03-10', repeat: 'once' }, '2029-12', ['2027-03-10']],
])('the bill %j falls due on the right days', async (fields, to, dueDates) => {
  const instances = await (await accountWithBill(fields)).between('2026-01', to);
  expect(instances.map(({ dueDate }) => dueDate)).toEqual(dueDates);
});

test('an unpaid month carries forward past paid ones', async () => {
  const account = await accountWithBill({ firstDueDate: '2026-10-05' });
  await account.pay('2026-10');
  await account.pay('2026-12');
  expect((await account.dueOn('2027-01-01')).map(({ month }) => month)).toEqual([
    '2026-11',
    '2027-01',
  ]);
});

test('Mark paid records one expense, and its undo takes it back even after it was moved', async () => {
  const account = await accountWithBill();
  await account.pay('2027-01', { id: 'e1', amountCents: 96_000, date: '2027-01-01' });
  await account.pay('2027-01', { id: 'e2', amountCents: 96_000, date: '2027-01-01' });
  expect(account.rows('transactions')).toMatchObject([
    { amountCents: 96_000, categoryId: 'home', note: 'Rent' },
  ]);
  await account.edit({
    action: 'transaction.update',
    id: 'e1',
    month: '2027-01',
    changes: { date: { to: '2026-12-30' } },
  });
  await account.unpay('2027-01');
  expect(account.rows('transactions')).toEqual([]);
  expect(await account.dueOn('2027-01-01')).toMatchObject([{ status: 'due' }]);
});

test('correcting an overdue one-off bill moves it', async () => {
  const account = await accountWithBill({ firstDueDate: '2026-12-05', repeat: 'once' });
  await account.revise({ amountCents: { to: 100 } });
  await account.revise({ firstDueDate: { to: '2027-02-05' } });
  expect(await account.between('2026-01', '2028-01')).toMatchObject([
    { dueDate: '2027-02-05', amountCents: 100 },
  ]);
});

test('deleting a bill keeps only what was paid', async () => {
  const account = await accountWithBill({ firstDueDate: '2026-11-05' });
  await account.pay('2026-12');
  await account.edit({ action: 'bill.delete', id: 'b' });
  expect(await account.between('2026-01', '2028-01')).toMatchObject([
    { month: '2026-12', name: 'Rent' },
  ]);
});

test('any history of payments, edits and waiting agrees with a plain table of months', async () => {
  const months = monthsBetween('2026-10', '2028-12');
  const step = fc.record({
    kind: fc.constantFrom('pay', 'unpay', 'revise', 'wait'),
    offset: fc.integer({ min: 0, max: 8 }),
    number: fc.integer({ min: 1, max: 31 }),
  });
  const property = fc.asyncProperty(
    fc.array(step, { maxLength: 20, size: 'max' }),
    async (steps) => {
      let today = '2027-01-01';
      const account = await accountWithBill({ firstDueDate: '2026-10-05' }, today);
      const table = months.map((month) => ({
        month,
        dueDate: `${month}-05`,
        amountCents: 95_000,
        status: 'due',
      }));
      for (const { kind, offset, number } of steps) {
        const month = addMonths('2026-10', offset);
        if (kind === 'wait') {
          today = addDays(today, number);
          account.now = Date.parse(`${today}T17:00Z`);
        } else if (kind === 'revise') {
          await account.revise({
            amountCents: { to: number },
            dueDay: { to: number },
            firstDueDate: { to: dayInMonth('2026-10', number) },
          });
          for (const row of table.filter(
            ({ status, dueDate }) => status === 'due' && dueDate >= today,
          )) {
            Object.assign(row, { amountCents: number, dueDate: dayInMonth(row.month, number) });
          }
        } else {
          await account[kind](month);
          table[offset]!.status = kind === 'pay' ? 'paid' : 'due';
        }
      }
      expect(await account.between('2026-10', '2028-12')).toMatchObject(table);
      const thisMonth = monthOf(today);
      expect(await account.dueOn(today)).toMatchObject(
        table.filter(
          ({ month, status }) => month === thisMonth || (month < thisMonth && status === 'due'),
        ),
      );
    },
  );
  await fc.assert(property, { seed: 4, numRuns: 300 });
});
