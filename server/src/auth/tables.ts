import { index, integer, pgTable, text } from 'drizzle-orm/pg-core';

import { int64 } from '../db/columns';

export const users = pgTable('users', {
  id: text().primaryKey(),
  email: text().notNull().unique(),
  passwordHash: text().notNull(),
  createdAt: int64().notNull(),
  /** From then on the account is locked and hidden from teams. */
  deletionRequestedAt: int64(),
  /** The position of the user's latest change in their feed. */
  changeSeq: int64().notNull().default(0),
  /** A device with an earlier cursor must sync from the start, as after a restore. */
  oldestCursor: int64().notNull().default(0),
  rowCount: integer().notNull().default(0),
});

/** A `userId` column whose rows go when the user does. */
export const ownerColumn = () => text().references(() => users.id, { onDelete: 'cascade' });

export const sessions = pgTable(
  'sessions',
  {
    tokenHash: text().primaryKey(),
    userId: ownerColumn().notNull(),
    expiresAt: int64().notNull(),
  },
  (table) => [index().on(table.userId)],
);

export const resetCodes = pgTable('reset_codes', {
  userId: ownerColumn().primaryKey(),
  codeHash: text().notNull(),
  expiresAt: int64().notNull(),
});

export const attempts = pgTable('attempts', {
  subjectHash: text().primaryKey(),
  count: integer().notNull(),
  expiresAt: int64().notNull(),
});
