import type { WithdrawnRow } from '@planner/core/bank/importBatch';
import { boolean, integer, json, pgTable, primaryKey, text } from 'drizzle-orm/pg-core';

import { ownerColumn } from '../auth/tables';
import { int64 } from '../db/columns';
import { ownerOnly } from '../db/rowSecurity';
import { financeKeys, syncedColumns } from '../sync/syncedTable';

export const bankLinks = pgTable(
  'bank_links',
  {
    ...syncedColumns(),
    institutionId: text().notNull(),
    institutionName: text().notNull(),
    status: text().notNull(),
    lastSync: int64(),
    fetchedRows: integer().notNull(),
    isSample: boolean().notNull(),
  },
  financeKeys,
);

export const bankAccounts = pgTable(
  'bank_accounts',
  {
    ...syncedColumns(),
    linkId: text(),
    providerId: text().notNull(),
    institutionId: text().notNull(),
    institutionName: text().notNull(),
    name: text().notNull(),
    mask: text().notNull(),
    type: text().notNull(),
    balanceCents: int64().notNull(),
    currency: text().notNull(),
    isClosed: boolean().notNull(),
  },
  financeKeys,
);

export const merchantRules = pgTable(
  'merchant_rules',
  { ...syncedColumns(), categoryId: text().notNull() },
  financeKeys,
);

/** The server's side of a link. It outlives an unlinked one until the aggregator lets go. */
export const bankConnections = pgTable(
  'bank_connections',
  {
    userId: ownerColumn().notNull(),
    id: text().notNull(),
    sealedToken: text().notNull(),
    cursor: text(),
    /** Raised by each sync and repair. A sync that began at an older one saves nothing. */
    version: integer().notNull().default(0),
    /** In a row, for the backoff. */
    failures: integer().notNull().default(0),
    /** After a rate limit, not even the user's refresh calls the aggregator before this. */
    notBefore: int64().notNull().default(0),
  },
  (table) => [primaryKey({ columns: [table.userId, table.id] }), ownerOnly()],
);

export const withdrawnBankRows = pgTable(
  'withdrawn_bank_rows',
  { userId: ownerColumn().primaryKey(), rows: json().$type<WithdrawnRow[]>().notNull() },
  () => [ownerOnly()],
);
