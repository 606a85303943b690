import { beforeEach, describe, expect, test, vi } from 'vitest';

import { addDays } from '../time/days';
import { locatorOf } from './rowEdits';
import { bankRow, LinkedAccount } from './testing/linkedAccount';

let account: LinkedAccount;
beforeEach(async () => {
  account = await LinkedAccount.open();
});

const deleteEntry = (id: string) =>
  account.edit({ action: 'transaction.delete', ...locatorOf(account.entry(id)) });

describe('transfers', () => {
  const paid = bankRow('out', '2026-03-30', -50000, { description: 'CARD AUTOPAY' });
  const received = (date: string, fields = {}) =>
    bankRow('in', date, 50000, { accountId: 'card', description: 'THANK YOU', ...fields });

  test('count as neither, even with an entry of the same amount', async () => {
    await account.enter('sofa', '2026-03-30', -50000);
    await account.sync([paid]);
    await account.sync([received('2026-04-03')]);
    expect(account.totals()).toEqual({ '2026-03 expense dining': 50000 });
    expect(account.entry('sofa').mergedWith).toBeNull();
  });

  test.each([
    ['5 days apart', [paid, received('2026-04-04')]],
    ['in one account', [paid, received('2026-04-01', { accountId: 'checking' })]],
    ['in two currencies', [paid, received('2026-04-01', { currency: 'EUR' })]],
    ['when neither says so', [{ ...paid, description: 'HALVERN' }, received('2026-04-01')]],
  ])('are not found %s', async (_, rows) => {
    await account.sync(rows);
    expect(Object.values(account.totals())).toEqual([50000, 50000]);
  });

  test('follow the mark either way', async () => {
    await account.sync([{ ...paid, description: 'HALVERN' }, received('2026-04-01')]);
    await account.correct(account.imported('out'), { transferMark: true });
    expect(account.totals()).toEqual({});
    await account.correct(account.imported('out'), { transferMark: false });
    await account.sync([paid]);
    expect(Object.values(account.totals())).toEqual([50000, 50000]);
  });
});

describe('refunds', () => {
  const shop = { description: 'HALVERN' };

  test('follow their purchase: unfiled, filed, then merged', async () => {
    await account.sync([
      bankRow('buy', '2026-01-10', -8000, shop),
      bankRow('back', '2026-05-02', 3000, shop),
    ]);
    expect(account.totals()).toEqual({
      '2026-01 expense null': 8000,
      '2026-05 expense null': -3000,
    });
    await account.correct(account.imported('buy'), { categoryId: 'shopping' });
    expect(account.imported('back').categoryId).toBe('shopping');
    await account.enter('boots', '2026-01-09', -8000, { categoryId: 'health' });
    expect(account.totals()).toEqual({
      '2026-01 expense health': 8000,
      '2026-05 expense health': -3000,
    });
  });

  test('need a hint or a purchase; wages from a shop stay income', async () => {
    await account.sync([
      bankRow('unsure', '2026-03-01', 100),
      bankRow('hinted', '2026-03-02', 200, { hint: 'refund' }),
      bankRow('buy', '2026-03-03', -5000),
      bankRow('wages', '2026-03-04', 90000, { hint: 'salary' }),
    ]);
    expect(account.totals()).toEqual({
      '2026-03 income null': 100,
      '2026-03 expense groceries': 4800,
      '2026-03 income salary': 90000,
    });
  });
});

describe("the user's word on a pair", () => {
  beforeEach(async () => {
    await account.enter('lunch', '2026-03-10', -2000);
    await account.sync([bankRow('a', '2026-03-11', -2000)]);
  });

  test('"Not the same" holds for later rows too', async () => {
    await account.edit({ action: 'pair.keepApart', ...locatorOf(account.entry('lunch')) });
    await account.sync([bankRow('b', '2026-03-10', -2000)]);
    expect(account.totals()).toEqual({
      '2026-03 expense dining': 2000,
      '2026-03 expense groceries': 4000,
    });
  });

  test('a merge by hand displaces the pair, follows the bank, and ends with the entry', async () => {
    await account.sync([bankRow('far', '2026-06-20', -2500)]);
    await account.edit({
      action: 'pair.merge',
      entry: locatorOf(account.entry('lunch')),
      row: locatorOf(account.imported('far')),
    });
    await account.sync([bankRow('far', '2026-06-21', -2600)]);
    expect(account.totals()).toEqual({
      '2026-03 expense dining': 2600,
      '2026-03 expense groceries': 2000,
    });
    await deleteEntry('lunch');
    expect(account.totals()).toEqual({
      '2026-03 expense groceries': 2000,
      '2026-06 expense groceries': 2600,
    });
  });

  test('money in cannot be merged with money out', async () => {
    await account.sync([bankRow('in', '2026-03-11', 2000)]);
    const merge = account.edit({
      action: 'pair.merge',
      entry: locatorOf(account.entry('lunch')),
      row: locatorOf(account.imported('in')),
    });
    await expect(merge).rejects.toThrow('cannotMerge');
  });

  test('an accepted merge stays off the review list', async () => {
    await account.edit({ action: 'pair.accept', entries: [locatorOf(account.entry('lunch'))] });
    await account.relink([bankRow('b', '2026-03-11', -2000)]);
    expect(account.rows('transactions').map(({ mergedWith }) => mergedWith?.state)).toEqual([
      'reviewed',
      'reviewed',
    ]);
  });

  test('after a lapse, rows are read-only but still count once', async () => {
    await account.setPremiumUntil(account.now);
    await expect(account.correct(account.imported('a'), { isHidden: true })).rejects.toThrow(
      'bankRowsReadOnly',
    );
    await deleteEntry('lunch');
    await account.enter('again', '2026-03-12', -2000);
    expect(account.totals()).toEqual({ '2026-03 expense dining': 2000 });
  });
});

describe('bills', () => {
  const rent = (id: string, date: string, fields = {}) =>
    bankRow(id, date, -120500, { description: 'HALVERN', ...fields });
  const answer = (action: 'bill.confirmPayment' | 'bill.rejectPayment', id: string) =>
    account.edit({
      action,
      billId: 'rent',
      month: '2026-06',
      debit: locatorOf(account.imported(id)),
    });
  beforeEach(() => account.addBill('rent', '2026-06-01', 120000));

  test('match a posted debit only, and confirming records nothing new', async () => {
    await account.sync([rent('a', '2026-05-30', { isPending: true })]);
    expect(account.matches()).toEqual([]);
    await account.sync([rent('a', '2026-05-31')]);
    await answer('bill.confirmPayment', 'a');
    await account.addBill('like', '2026-06-02', 120000);
    expect(account.rows('billInstances')).toMatchObject([{ billId: 'rent', status: 'paid' }]);
    expect(account.totals()).toEqual({ '2026-05 expense home': 120500 });
  });

  test('"Not this payment" offers the next debit, and sticks through a re-link', async () => {
    await account.sync([rent('a', '2026-06-01'), rent('b', '2026-06-04')]);
    await answer('bill.rejectPayment', 'a');
    await expect(answer('bill.confirmPayment', 'a')).rejects.toThrow('billMatchChanged');
    await account.relink([rent('c', '2026-06-01'), rent('d', '2026-06-04')]);
    expect(account.matches()).toEqual([{ billId: 'rent', month: '2026-06', debitId: 'd' }]);
  });

  test('a "Mark paid" expense pairs under the bill tolerance, and its debit pays no other bill', async () => {
    const expense = { id: 'paid', amountCents: 120000, date: '2026-06-01' };
    await account.edit({ action: 'bill.markPaid', billId: 'rent', month: '2026-06', expense });
    await account.addBill('like', '2026-06-02', 120000);
    await account.sync([rent('a', '2026-06-06')]);
    expect(account.totals()).toEqual({ '2026-06 expense home': 120500 });
    expect(account.matches()).toEqual([]);
  });
});

describe('reading', () => {
  const monthsRead = async (work: () => Promise<unknown>) => {
    const list = vi.spyOn(account, 'list');
    await work();
    return list.mock.calls.filter(([table]) => table === 'transactions').map(([, query]) => query);
  };

  test('takes no transactions for a user without a bank', async () => {
    expect(await monthsRead(() => account.enter('a', '2026-03-15', -100))).toEqual([]);
  });

  test('stays near the edit, and widens only along a chain of its amount', async () => {
    const days = Array.from({ length: 200 }, (_, index) => addDays('2025-12-01', index));
    for (const day of days.slice(1)) await account.enter(day, day, -290);
    await account.sync(days.map((day) => bankRow(day, addDays(day, 3), -290)));
    for (const { from, to } of await monthsRead(() =>
      account.enter('other', '2026-03-15', -1234),
    )) {
      expect(from! >= '2026-02' && to! <= '2026-04').toBe(true);
    }
    await account.enter('first', '2025-12-01', -290);
    expect(account.rows('transactions').filter(({ mergedWith }) => !mergedWith)).toMatchObject([
      { id: 'other' },
    ]);
  });
});
