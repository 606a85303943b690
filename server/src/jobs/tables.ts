import { index, integer, pgTable, primaryKey, text } from 'drizzle-orm/pg-core';

import { ownerColumn } from '../auth/tables';
import { int64 } from '../db/columns';

export const jobs = pgTable(
  'jobs',
  {
    kind: text().notNull(),
    key: text().notNull(),
    userId: ownerColumn(),
    dueAt: int64().notNull(),
    failures: integer().notNull().default(0),
    /** Marks the run under way. Scheduling the job again clears it, so that run cannot end it. */
    claim: text(),
  },
  (table) => [
    primaryKey({ columns: [table.kind, table.key] }),
    index().on(table.dueAt),
    index().on(table.userId),
  ],
);
