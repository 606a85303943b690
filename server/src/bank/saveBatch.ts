import { type Batch, importBatch } from '@planner/core/bank/importBatch';
import type { Day } from '@planner/core/time/days';
import { sql } from 'drizzle-orm';

import { queryRows, type Tx } from '../db/database';
import type { Changing } from '../sync/changeRows';
import { type Connection, scheduleLinkJob } from './connections';
import { categoryOfMerchant } from './merchants/categoryOfMerchant';
import { readWithdrawn, saveWithdrawn } from './withdrawnRows';

async function oldestNamed(tx: Tx, userId: string, { rows, removed }: Batch): Promise<Day | null> {
  const ids = [
    ...removed.map(({ id }) => id),
    ...rows.flatMap(({ id, pendingId }) => [id, pendingId ?? []].flat()),
  ];
  if (ids.length === 0) return null;
  const [found] = await queryRows<{ date: Day | null }>(
    tx,
    sql`select min(date)::text as date from transactions where "userId" = ${userId}
      and "providerId" = any(array(select json_array_elements_text(${JSON.stringify(ids)}::json)))`,
  );
  return found?.date ?? null;
}

/** Ids that sort in the order in which they were made. */
function idMaker(now: number, salt: string) {
  let count = 0;
  const prefix = now.toString(36).padStart(9, '0') + salt;
  return () => prefix + (count++).toString(36).padStart(4, '0');
}

/** Linking the same bank again moves its accounts over. The link that is left empty then goes. */
async function dropReplacedLinks(
  { tx, book, now }: Changing,
  { userId, id }: Connection,
  institutionId: string,
) {
  const accounts = await book.list('bankAccounts');
  for (const link of await book.list('bankLinks', { where: { institutionId } })) {
    const isInUse =
      link.id === id || !link.lastSync || accounts.some(({ linkId }) => linkId === link.id);
    if (isInUse) continue;
    book.remove('bankLinks', link);
    await scheduleLinkJob(tx, 'removeBankLink', { userId, id: link.id }, now);
  }
}

/** Runs the import rules on a batch, inside the transaction that also saves its cursor. */
export async function saveBatch(
  changing: Changing,
  connection: Connection,
  batch: Batch,
  randomId: string,
): Promise<void> {
  const { tx, book, now } = changing;
  const { userId } = connection;
  const before = await readWithdrawn(tx, userId);
  const after = await importBatch(book, batch, {
    now,
    newId: idMaker(now, randomId.slice(-8)),
    categoryOfMerchant,
    withdrawn: before,
    oldestNamed: connection.cursor === null ? null : await oldestNamed(tx, userId, batch),
  });
  if (before.length + after.length > 0) await saveWithdrawn(tx, userId, after);
  if (batch.isWholeHistory)
    await dropReplacedLinks(changing, connection, batch.link.institution.id);
}
