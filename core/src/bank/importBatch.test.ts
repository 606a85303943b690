import { beforeEach, describe, expect, test } from 'vitest';

import { locatorOf } from './rowEdits';
import { bankRow, LinkedAccount } from './testing/linkedAccount';

let account: LinkedAccount;
beforeEach(async () => {
  account = await LinkedAccount.open();
});

describe('a pending row with an entry and a note', () => {
  const posted = (id: string, fields = {}) => bankRow(id, '2026-04-03', -2400, fields);
  beforeEach(async () => {
    await account.enter('lunch', '2026-03-30', -2000);
    await account.sync([bankRow('p', '2026-03-30', -2000, { isPending: true })]);
    await account.correct(account.imported('p'), { note: 'with Sam' });
  });

  test.each([
    ['under the same id', [[[posted('p')], []]]],
    ['with a back-link', [[[posted('n', { pendingId: 'p' })], ['p']]]],
    [
      'with a back-link, before it is removed',
      [
        [[posted('n', { pendingId: 'p' })], []],
        [[], ['p']],
      ],
    ],
    ['with no link', [[[posted('n')], ['p']]]],
    [
      'with no link, a sync after it went',
      [
        [[], ['p']],
        [[posted('n')], []],
      ],
    ],
    [
      'with no link, a sync before it goes',
      [
        [[posted('n')], []],
        [[], ['p']],
      ],
    ],
    [
      'with a back-link that comes late',
      [
        [[posted('n')], []],
        [[posted('n', { pendingId: 'p' })], []],
      ],
    ],
  ] as const)('posts next month with a tip, %s', async (_, syncs) => {
    for (const [rows, removed] of syncs) await account.sync([...rows], [...removed]);
    expect(account.totals()).toEqual({ '2026-03 expense dining': 2400 });
    const imported = account.rows('transactions').filter(({ bank }) => bank);
    expect(imported).toMatchObject([
      { note: 'with Sam', date: '2026-04-03', bank: { isPending: false } },
    ]);
  });

  test('keeps its pair after a hold of weeks', async () => {
    await account.sync([bankRow('n', '2026-04-25', -3100, { pendingId: 'p' })], ['p']);
    expect(account.totals()).toEqual({ '2026-03 expense dining': 3100 });
  });

  test('is ignored when it is served again after posting', async () => {
    await account.sync([posted('n', { pendingId: 'p' })]);
    expect(await account.sync([bankRow('p', '2026-03-30', -2000, { isPending: true })])).toEqual(
      [],
    );
  });

  test('frees the entry when it is dropped', async () => {
    await account.sync([], ['p']);
    expect(account.rows('transactions')).toMatchObject([{ id: 'lunch', mergedWith: null }]);
  });

  test.each([
    ['over 30% more', bankRow('n', '2026-04-01', -2601)],
    ['8 days later', bankRow('n', '2026-04-07', -2400)],
    ['another merchant', posted('n', { description: 'FERNHILL TRANSIT' })],
    ['another account', posted('n', { accountId: 'card' })],
  ])('is not replaced by a row of %s', async (_, row) => {
    await account.sync([row], ['p']);
    expect(account.imported('n')).toMatchObject({ note: '', mergedWith: null });
  });
});

test('an entry made after a tip posted still finds the row by its pending amount', async () => {
  await account.sync([bankRow('p', '2026-03-10', -2000, { isPending: true })]);
  await account.sync([bankRow('p', '2026-03-12', -2400)]);
  await account.enter('lunch', '2026-03-10', -2000);
  expect(account.totals()).toEqual({ '2026-03 expense dining': 2400 });
});

test('twins, and one id in two accounts, are all real; serving them again changes nothing', async () => {
  const rows = [
    bankRow('a', '2026-03-10', -450),
    bankRow('b', '2026-03-10', -450),
    bankRow('a', '2026-03-10', -450, { accountId: 'card' }),
  ];
  await account.sync(rows);
  expect(await account.sync(rows)).toEqual([]);
  expect(account.totals()).toEqual({ '2026-03 expense groceries': 1350 });
});

test('a posted row that changes its amount leaves its pair', async () => {
  await account.enter('lunch', '2026-03-10', -2000);
  await account.sync([bankRow('a', '2026-03-10', -2000)]);
  await account.sync([bankRow('a', '2026-03-10', -900)]);
  expect(account.totals()).toEqual({
    '2026-03 expense dining': 2000,
    '2026-03 expense groceries': 900,
  });
});

describe('a re-link', () => {
  const history = (prefix: string) => [
    bankRow(`${prefix}1`, '2026-01-05', -1000),
    bankRow(`${prefix}2`, '2026-02-10', -450),
    bankRow(`${prefix}3`, '2026-02-10', -450),
    bankRow(`${prefix}4`, '2026-03-01', -7000),
  ];

  test("recognises accounts and rows, and keeps the user's word", async () => {
    await account.sync(history('old'));
    await account.enter('gift', '2026-05-20', -6900);
    await account.correct(account.imported('old3'), { isHidden: true });
    await account.correct(account.imported('old1'), { categoryId: 'health' });
    await account.edit({
      action: 'pair.merge',
      entry: locatorOf(account.entry('gift')),
      row: locatorOf(account.imported('old4')),
    });
    await account.relink(history('new'));
    expect(account.rows('bankAccounts')).toHaveLength(3);
    expect(account.totals()).toEqual({
      '2026-01 expense health': 1000,
      '2026-02 expense groceries': 450,
      '2026-05 expense dining': 7000,
    });
  });

  test('keeps rows older than the new history, and knows them when they come later', async () => {
    await account.sync(history('old'));
    const totals = account.totals();
    await account.relink(history('new').slice(1));
    expect(account.totals()).toEqual(totals);
    await account.sync(history('new').slice(0, 1));
    expect(account.totals()).toEqual(totals);
  });

  test('follows what the bank changed and removed meanwhile', async () => {
    await account.sync(history('old'));
    await account.correct(account.imported('old4'), { note: 'boots' });
    await account.relink([...history('new').slice(0, 2), bankRow('new4', '2026-03-01', -7100)]);
    expect(account.rows('transactions')).toHaveLength(3);
    expect(account.imported('new4')).toMatchObject({ note: 'boots', amountCents: 7100 });
  });
});

describe('categories', () => {
  test('come from corrections, then the hint, then the merchant, else none', async () => {
    await account.sync([
      bankRow('a', '2026-03-01', -100),
      bankRow('b', '2026-03-02', -100, { hint: 'shopping' }),
      bankRow('c', '2026-03-03', -100, { description: 'HALVERN' }),
    ]);
    expect(['a', 'b', 'c'].map((id) => account.imported(id).categoryId)).toEqual([
      'groceries',
      'shopping',
      null,
    ]);
    await account.correct(account.imported('a'), { categoryId: 'health' });
    await account.sync([
      bankRow('d', '2026-03-04', -100, {
        hint: 'shopping',
        description: 'POS MARLOW GROCER #0412',
      }),
    ]);
    expect(['b', 'd'].map((id) => account.imported(id).categoryId)).toEqual(['shopping', 'health']);
  });

  test('reach past rows only when asked, and never one that the user filed', async () => {
    await account.sync(['a', 'b', 'c'].map((id, day) => bankRow(id, `2026-03-0${day + 1}`, -100)));
    await account.correct(account.imported('b'), { categoryId: 'travel' });
    await account.correct(account.imported('a'), { categoryId: 'health' });
    await account.edit({ action: 'bankRow.refileMerchant', ...locatorOf(account.imported('a')) });
    expect(['a', 'b', 'c'].map((id) => account.imported(id).categoryId)).toEqual([
      'health',
      'travel',
      'health',
    ]);
  });

  test('follow a deleted category to its replacement', async () => {
    await account.sync([bankRow('a', '2026-03-01', -100)]);
    await account.correct(account.imported('a'), { categoryId: 'health' });
    await account.edit({ action: 'category.delete', id: 'health', replacementId: 'other' });
    await account.edit({ action: 'category.delete', id: 'travel', replacementId: null });
    await account.sync([
      bankRow('b', '2026-03-02', -100),
      bankRow('c', '2026-03-02', -1, { description: 'HALVERN', hint: 'travel' }),
    ]);
    expect(['b', 'c'].map((id) => account.imported(id).categoryId)).toEqual(['other', null]);
  });
});
