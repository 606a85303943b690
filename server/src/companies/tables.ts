import type { Role } from '@planner/core/companies/membership';
import { index, pgTable, text, uniqueIndex } from 'drizzle-orm/pg-core';

import { ownerColumn } from '../auth/tables';
import { int64 } from '../db/columns';
import { syncedColumns, syncedKeys } from '../sync/syncedTable';

export const companies = pgTable('companies', {
  id: text().primaryKey(),
  name: text().notNull(),
});

export const memberships = pgTable(
  'memberships',
  {
    ...syncedColumns(),
    companyId: text().notNull(),
    companyName: text().notNull(),
    role: text().$type<Role>().notNull(),
    joinedAt: int64().notNull(),
  },
  (table) => [...syncedKeys(table), uniqueIndex().on(table.companyId, table.userId)],
);

/** Only unused codes are stored: redeeming one deletes it. */
export const inviteCodes = pgTable(
  'invite_codes',
  {
    codeHash: text().primaryKey(),
    companyId: text()
      .notNull()
      .references(() => companies.id, { onDelete: 'cascade' }),
    role: text().$type<Role>().notNull(),
    createdBy: ownerColumn().notNull(),
    expiresAt: int64().notNull(),
  },
  (table) => [index().on(table.companyId), index().on(table.createdBy)],
);
