import { index, json, pgTable, primaryKey, text } from 'drizzle-orm/pg-core';

import { ownerColumn } from '../auth/tables';
import { int64 } from '../db/columns';
import { syncedColumns } from './syncedTable';

/** Rows that were deleted or left a bucket, kept so that devices learn of it. */
export const removals = pgTable(
  'removals',
  { ...syncedColumns(), table: text().notNull() },
  (table) => [
    primaryKey({ columns: [table.userId, table.table, table.bucket, table.id] }),
    index().on(table.userId, table.seq),
  ],
);

/** The first reply to each idempotency key. */
export const replies = pgTable(
  'replies',
  {
    userId: ownerColumn().notNull(),
    key: text().notNull(),
    requestHash: text().notNull(),
    reply: json().notNull(),
    createdAt: int64().notNull(),
  },
  (table) => [primaryKey({ columns: [table.userId, table.key] })],
);
