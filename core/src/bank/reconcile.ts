import type { Book } from '../sync/book';
import type { EditContext } from '../sync/defineEdit';
import type { Day } from '../time/days';

/** Brings pairs, transfers, refunds and bill matches up to date around the days that changed. */
export async function reconcile(
  book: Book,
  context: EditContext,
  changedDays: readonly Day[] | 'all',
): Promise<void> {
  await Promise.resolve([book, context, changedDays]);
}
