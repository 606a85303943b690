import type { Transaction } from '../money/transaction';
import type { Book } from '../sync/book';
import { reconcile } from './reconcile';
import { linkRefunds } from './refunds';

/** Removes accounts with their imported rows. Manual entries stay, without the account. */
export async function removeAccounts(book: Book, accountIds: readonly string[]): Promise<void> {
  const changed: Transaction[] = [];
  for (const accountId of accountIds) {
    for (const row of await book.list('transactions', { where: { accountId } })) {
      changed.push(row);
      if (row.bank) book.remove('transactions', row);
      else book.update('transactions', row, { accountId: null });
    }
  }
  const [earliest] = changed.map(({ date }) => date).sort();
  const refunds = earliest ? await linkRefunds(book, earliest) : [];
  // While the accounts are still there, since the rules skip a user who has none.
  await reconcile(book, [...changed, ...refunds]);
  for (const id of accountIds) book.remove('bankAccounts', await book.require('bankAccounts', id));
}

export async function unlink(book: Book, linkId: string, rows: 'keep' | 'remove'): Promise<void> {
  book.remove('bankLinks', await book.require('bankLinks', linkId));
  const accounts = await book.list('bankAccounts', { where: { linkId } });
  if (rows === 'remove')
    await removeAccounts(
      book,
      accounts.map(({ id }) => id),
    );
  else for (const account of accounts) book.update('bankAccounts', account, { linkId: null });
}
