import { Refusal } from '../refusals/refusal';
import type { Book } from '../sync/book';
import type { Month } from '../time/days';
import type { Transaction } from './transaction';

/** `month` is where the row was last seen. Another device or the bank may have moved it since. */
interface Locator {
  id: string;
  month: Month;
}

export const findTransaction = async (book: Book, { id, month }: Locator) =>
  (await book.get('transactions', id, month)) ?? book.get('transactions', id);

export async function requireTransaction(book: Book, locator: Locator): Promise<Transaction> {
  const transaction = await findTransaction(book, locator);
  if (!transaction) throw new Refusal('notFound');
  return transaction;
}
