import { boolean, index, integer, jsonb, pgTable, primaryKey, text } from 'drizzle-orm/pg-core';

import { ownerColumn, sessions } from '../auth/tables';
import { int64 } from '../db/columns';
import { syncedColumns, syncedKeys } from '../sync/syncedTable';

export const notifications = pgTable(
  'notifications',
  {
    ...syncedColumns(),
    kind: text().notNull(),
    refId: text().notNull(),
    event: text().notNull(),
    companyName: text().notNull(),
    memberName: text(),
    slot: jsonb(),
    cancelledCount: integer().notNull(),
    sentAt: int64().notNull(),
    shown: boolean().notNull(),
  },
  syncedKeys,
);

/** Which notifications name a user, so that deleting the account can take the name out. */
export const mentions = pgTable(
  'mentions',
  {
    userId: ownerColumn().notNull(),
    recipientId: ownerColumn().notNull(),
    notificationId: text().notNull(),
  },
  (table) => [
    primaryKey({ columns: [table.recipientId, table.notificationId] }),
    index().on(table.userId),
  ],
);

/** A token goes when its session does. */
export const pushTokens = pgTable('push_tokens', {
  sessionHash: text()
    .primaryKey()
    .references(() => sessions.tokenHash, { onDelete: 'cascade' }),
  token: text().notNull(),
});
