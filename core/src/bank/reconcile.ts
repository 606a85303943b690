import type { Book } from '../sync/book';
import { matchBills } from './billMatches';
import { pairDuplicates, tendFixedPairs } from './pairs';
import { fileRefunds } from './refunds';
import { type Changed, Scope } from './scope';
import { markTransfers } from './transfers';

/**
 * Brings transfers, pairs, refunds and bill matches up to date around what changed. Pass a changed
 * row as it stood both before and after. The result is that of running on the whole history.
 */
export async function reconcile(book: Book, changed: readonly Changed[] | 'all'): Promise<void> {
  if (changed.length === 0 || (await book.list('bankAccounts')).length === 0) return;
  const scope = new Scope(changed);
  if (changed === 'all' || changed.some((change) => typeof change !== 'string')) {
    await tendFixedPairs(book, scope);
    await markTransfers(book, scope);
    await pairDuplicates(book, scope);
    await fileRefunds(book, scope);
  }
  await matchBills(book, scope);
}
