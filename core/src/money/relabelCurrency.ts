import { reconcile } from '../bank/reconcile';
import type { Book } from '../sync/book';

/** Gives manual entries and bills in the old home currency the new one. Bank rows keep theirs. */
export async function relabelCurrency(book: Book, from: string, to: string): Promise<void> {
  for (const table of ['transactions', 'bills', 'billInstances'] as const) {
    for (const row of await book.list(table, { where: { currency: from } })) {
      if (!('bank' in row && row.bank)) book.update(table, row, { currency: to });
    }
  }
  await reconcile(book, 'all');
}
