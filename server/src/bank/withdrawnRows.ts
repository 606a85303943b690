import type { WithdrawnRow } from '@planner/core/bank/importBatch';
import { eq } from 'drizzle-orm';

import type { Tx } from '../db/database';
import type { Changing } from '../sync/changeRows';
import { withdrawnBankRows } from './tables';

export async function readWithdrawn(tx: Tx, userId: string): Promise<WithdrawnRow[]> {
  const [found] = await tx
    .select()
    .from(withdrawnBankRows)
    .where(eq(withdrawnBankRows.userId, userId));
  return found?.rows ?? [];
}

export async function saveWithdrawn(tx: Tx, userId: string, rows: WithdrawnRow[]): Promise<void> {
  await tx
    .insert(withdrawnBankRows)
    .values({ userId, rows })
    .onConflictDoUpdate({ target: withdrawnBankRows.userId, set: { rows } });
}

/** Removing an account leaves none of its rows behind. */
export async function forgetWithdrawnOfRemovedAccounts({ tx, book }: Changing, userId: string) {
  const accountIds = new Set((await book.list('bankAccounts')).map(({ id }) => id));
  const rows = await readWithdrawn(tx, userId);
  await saveWithdrawn(
    tx,
    userId,
    rows.filter(({ row }) => accountIds.has(row.accountId ?? '')),
  );
}
