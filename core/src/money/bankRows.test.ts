import { expect, test } from 'vitest';

import { locatorOf } from '../bank/rowEdits';
import { bankRow, LinkedAccount } from '../bank/testing/linkedAccount';
import { indexCategories } from './category';
import { entriesOf } from './entries';
import { explainChange } from './explainChange';
import { listByDay, listedEntries, transactionMatcher } from './monthList';
import { restoreEditOf } from './transactionEdits';

async function mergedByHand() {
  const account = await LinkedAccount.open();
  await account.enter('e', '2026-05-30', -2000);
  await account.sync([bankRow('b', '2026-06-08', -2300)]);
  const row = locatorOf(account.imported('b'));
  await account.edit({ action: 'pair.merge', entry: { id: 'e', month: '2026-05' }, row });
  return { account, row };
}

test('undoing a delete brings back a merge made by hand', async () => {
  const { account } = await mergedByHand();
  const entry = (await account.get('transactions', 'e'))!;
  await account.edit({ action: 'transaction.delete', ...locatorOf(entry) });
  expect(account.imported('b').mergedWith).toBeNull();
  await account.edit(restoreEditOf(entry));
  expect(listByDay(listedEntries(account.rows('transactions')), 'USD')).toEqual([
    { day: '2026-05-30', netCents: -2300, transactions: [{ ...entry, note: 'Marlow Grocer' }] },
  ]);
});

test('a merged entry stays with its merchant, in a search and in the comparison', async () => {
  const account = await LinkedAccount.open();
  await account.enter('e', '2026-06-07', -2000, { note: 'Weekly shop' });
  await account.sync([bankRow('may', '2026-05-08', -1500), bankRow('june', '2026-06-08', -2000)]);
  const [transactions, categories] = [account.rows('transactions'), account.rows('categories')];

  const context = {
    categories: indexCategories(categories),
    language: 'en',
    localeTag: 'en-US',
  } as const;
  const found = listedEntries(transactions, transactionMatcher('marlow', context));
  expect(found.map(({ date }) => date).sort()).toEqual(['2026-05-08', '2026-06-07']);

  const ledger = {
    month: '2026-06',
    today: '2026-07-01',
    currency: 'USD',
    categories,
    transactions,
  };
  const { payees } = explainChange(entriesOf(ledger, { kind: 'expense' }), null);
  expect(payees).toMatchObject([{ name: 'Marlow Grocer', changeCents: 500 }]);
});

test('the edits for manual entries refuse a bank row', async () => {
  const { account, row } = await mergedByHand();
  const refusal = { code: 'notManualEntry' };
  await expect(account.edit({ action: 'transaction.delete', ...row })).rejects.toMatchObject(
    refusal,
  );
  await expect(
    account.edit({ action: 'transaction.update', ...row, changes: { amountCents: { to: 1 } } }),
  ).rejects.toMatchObject(refusal);
});
