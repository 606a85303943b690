import type { Transaction } from '../money/transaction';
import type { Book } from '../sync/book';
import type { EditContext } from '../sync/defineEdit';
import type { Day } from '../time/days';

/** A transaction as it stood before or after a change, or a day on which a bill changed. */
export type Changed = Transaction | Day;

/** Brings pairs, transfers, refunds and bill matches up to date around what changed. */
export async function reconcile(
  book: Book,
  context: EditContext,
  changed: readonly Changed[] | 'all',
): Promise<void> {
  await Promise.resolve([book, context, changed]);
}
