import { expect, test } from 'vitest';

import { MemoryAccount } from '../sync/testing/memoryAccount';
import { indexCategories } from './category';
import { categoryPath } from './categoryNames';
import { transactionMatcher } from './monthList';
import { billFields, defaultCategories, entryFields, spent } from './testing/samples';
import { restoreEditOf } from './transactionEdits';

async function accountWithEntry(fields = {}) {
  const account = new MemoryAccount();
  await account.edit({ action: 'transaction.create', id: 'e', fields: entryFields(fields) });
  return account;
}

test.each([
  [{ amountCents: 0 }, 'amountNotPositive'],
  [{ amountCents: 10_000_000_000 }, 'amountTooLarge'],
  [{ categoryId: '' }, 'categoryRequired'],
  [{ categoryId: 'salary' }, 'categoryNotForExpenses'],
  [{ categoryId: 'missing' }, 'notFound'],
  [{ date: '2027-02-30' }, 'dateInvalid'],
])('an entry with %j is refused', async (fields, code) => {
  await expect(accountWithEntry(fields)).rejects.toMatchObject({ code });
});

test('edits to different fields both apply, and a stale one is refused', async () => {
  const account = await accountWithEntry();
  const update = (changes: object) =>
    account.edit({ action: 'transaction.update', id: 'e', month: '2027-01', changes });
  await update({ date: { from: '2027-01-01', to: '2026-12-31' } });
  await update({ amountCents: { from: 2000, to: 2500 } });
  expect(account.rows('transactions')).toMatchObject([{ date: '2026-12-31', amountCents: 2500 }]);
  await expect(update({ amountCents: { from: 2000, to: 1 } })).rejects.toMatchObject({
    code: 'changedElsewhere',
  });
});

test('undoing a delete brings the same entry back', async () => {
  const account = await accountWithEntry({ note: 'Lunch' });
  const before = account.rows('transactions');
  await account.edit({ action: 'transaction.delete', id: 'e', month: '2027-01' });
  expect(account.rows('transactions')).toEqual([]);
  await account.edit(restoreEditOf(before[0]!));
  expect(account.rows('transactions')).toEqual(before);
});

test('a category in use is deleted only by moving its entries and bills', async () => {
  const account = await accountWithEntry({ categoryId: 'dining' });
  await account.edit({
    action: 'bill.create',
    id: 'b',
    fields: billFields({ categoryId: 'food' }),
  });
  const remove = (replacementId: string | null) =>
    account.edit({ action: 'category.delete', id: 'food', replacementId });
  await expect(remove(null)).rejects.toMatchObject({ code: 'categoryInUse' });
  for (const id of ['groceries', 'salary']) {
    await expect(remove(id)).rejects.toMatchObject({ code: 'categoryReplacementInvalid' });
  }
  await remove('other');
  expect(account.rows('transactions')).toMatchObject([{ categoryId: 'other' }]);
  expect(account.rows('bills')).toMatchObject([{ categoryId: 'other' }]);
  expect(account.rows('categories')).toHaveLength(defaultCategories.length - 3);
});

test('a default name follows the language until it is renamed', async () => {
  const account = new MemoryAccount();
  const path = () => categoryPath('dining', indexCategories(account.rows('categories')), 'es');
  expect(path()).toBe('Comida › Restaurantes');
  await account.edit({
    action: 'category.update',
    id: 'food',
    changes: { name: { from: 'Food', to: 'Meals' } },
  });
  expect(path()).toBe('Meals › Restaurantes');
});

test.each([
  [{ name: ' fóod ', parentId: null }, 'categoryNameTaken'],
  [{ name: 'Snacks', parentId: 'dining' }, 'categoryParentInvalid'],
  [{ name: 'Snacks', parentId: 'salary' }, 'categoryParentInvalid'],
])('the new category %j is refused', async (fields, code) => {
  await expect(
    new MemoryAccount().edit({ action: 'category.create', id: 'c', kind: 'expense', fields }),
  ).rejects.toMatchObject({ code });
});

test('a category cannot go under itself', async () => {
  await expect(
    new MemoryAccount().edit({
      action: 'category.update',
      id: 'home',
      changes: { parentId: { to: 'home' } },
    }),
  ).rejects.toMatchObject({ code: 'categoryParentInvalid' });
});

test('a new home currency relabels entries and bills', async () => {
  const account = await accountWithEntry();
  await account.edit({ action: 'bill.create', id: 'b', fields: billFields() });
  await account.edit({ action: 'bill.markPaid', billId: 'b', month: '2027-01', expense: null });
  await account.edit({ action: 'profile.update', changes: { currency: { to: 'EUR' } } });
  for (const table of ['transactions', 'bills', 'billInstances'] as const) {
    expect(account.rows(table)).toMatchObject([{ currency: 'EUR' }]);
  }
});

test.each([
  ['CAFE lunch', true],
  ['comida', true],
  ['12,4', true],
  ['12', true],
  ['13', false],
  ['dinner', false],
])('searching for %j finds the entry: %s', (query, isFound) => {
  const categories = indexCategories(defaultCategories);
  const matches = transactionMatcher(query, { categories, language: 'es', localeTag: 'es-ES' });
  expect(matches(spent('2027-01-01', 1240, 'dining', { note: 'Lunch at the café' }))).toBe(isFound);
});
