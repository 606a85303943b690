import { expect, test } from 'vitest';

import { indexCategories } from '../money/category';
import { overviewOf } from './overview';
import { mergeChoices, reviewLists } from './review';
import { bankRow, LinkedAccount } from './testing/linkedAccount';

async function usedAccount() {
  const account = await LinkedAccount.open();
  await account.enter('lunch', '2026-03-10', -2000);
  await account.enter('cash', '2026-03-01', -7100);
  await account.enter('bus', '2026-03-12', -300);
  await account.sync([
    bankRow('merged', '2026-03-10', -2000, { description: 'QUILLON' }),
    bankRow('unfiled', '2026-03-12', -7000, { description: 'HALVERN' }),
    bankRow('refund', '2026-03-13', 500, { hint: 'refund' }),
    bankRow('pay', '2026-03-15', 90000, { hint: 'salary' }),
    bankRow('out', '2026-03-20', -5000, { description: 'TRANSFER' }),
    bankRow('in', '2026-03-20', 5000, { description: 'TRANSFER', accountId: 'card' }),
    bankRow('abroad', '2026-03-21', -900, { currency: 'EUR' }),
  ]);
  return account;
}

test('the overview counts what moved through the accounts, and never mixes currencies', async () => {
  const account = await usedAccount();
  const accounts = account.rows('bankAccounts').map((one, index) => ({
    ...one,
    balanceCents: [1000, 70, -300][index]!,
    linkId: index === 1 ? null : one.linkId,
  }));
  const categories = indexCategories(account.rows('categories'));
  expect(overviewOf(accounts, account.rows('transactions'), categories, 'USD')).toEqual([
    { currency: 'USD', assetCents: 1000, debtCents: 300, incomeCents: 90000, spendingCents: 8500 },
    { currency: 'EUR', assetCents: 0, debtCents: 0, incomeCents: 0, spendingCents: 900 },
  ]);
});

test('review lists what is unfiled or newly merged, and offers the likeliest entry first', async () => {
  const account = await usedAccount();
  const rows = account.rows('transactions');
  expect(reviewLists(rows)).toEqual({
    unfiled: [account.imported('unfiled')],
    merged: [account.imported('merged')],
    hidden: [],
  });
  expect(mergeChoices(account.imported('unfiled'), rows).map(({ id }) => id)).toEqual([
    'cash',
    'bus',
  ]);
});
