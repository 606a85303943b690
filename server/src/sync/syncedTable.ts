import { type AnyPgColumn, index, primaryKey, text } from 'drizzle-orm/pg-core';

import { ownerColumn } from '../auth/tables';
import { int64 } from '../db/columns';
import { ownerOnly } from '../db/rowSecurity';

/** What a synced table has besides its row's fields, which are columns of the same name. */
export const syncedColumns = () => ({
  userId: ownerColumn().notNull(),
  id: text().notNull(),
  bucket: text().notNull(),
  seq: int64().notNull(),
});

export const syncedKeys = (table: Record<keyof ReturnType<typeof syncedColumns>, AnyPgColumn>) => [
  primaryKey({ columns: [table.userId, table.id] }),
  index().on(table.userId, table.bucket),
  index().on(table.userId, table.seq),
];

/** `syncedKeys`, and row-level security. */
export const financeKeys = (table: Parameters<typeof syncedKeys>[0]) => [
  ...syncedKeys(table),
  ownerOnly(),
];
