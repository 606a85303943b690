import { sql } from 'drizzle-orm';
import { pgPolicy } from 'drizzle-orm/pg-core';

import type { Database, Tx } from './database';

const isOwner = sql`"userId" = current_setting('planner.user_id', true)`;

/** Put on a finance table: under `transactionAs`, other users' rows cannot be read or written. */
export const ownerOnly = () => pgPolicy('owner_only', { using: isOwner, withCheck: isOwner });

/** Select-list items that hold the rest of the transaction to one user's row policies. */
export const ACTING_AS_FIRST_VALUE = `set_config('role', 'planner_app', true), set_config('planner.user_id', $1, true)`;

const ACT_AS = `select ${ACTING_AS_FIRST_VALUE}`;

export function transactionAs<T>(
  db: Database,
  userId: string,
  work: (tx: Tx) => Promise<T>,
): Promise<T> {
  return db.transaction(async (tx) => {
    const acting = tx.rows(ACT_AS, [userId]);
    return (await Promise.all([acting, work(tx)]))[1];
  });
}

/** One query in one round trip, with the user's id as `$1`. */
export const queryAs = <Row>(db: Database, userId: string, text: string, ...values: unknown[]) =>
  db.transaction((tx) =>
    tx.finish<Row>([
      [ACT_AS, [userId]],
      [text, [userId, ...values]],
    ]),
  );
