import type { Language } from '@planner/core/account/language';
import { date, pgTable, text } from 'drizzle-orm/pg-core';

import { int64 } from '../db/columns';
import { syncedColumns, syncedKeys } from '../sync/syncedTable';

export const profiles = pgTable(
  'profiles',
  {
    ...syncedColumns(),
    displayName: text().notNull(),
    birthDate: date().notNull(),
    locale: text().$type<Language>().notNull(),
    timeZone: text().notNull(),
    region: text().notNull(),
    currency: text().notNull(),
    premiumUntil: int64(),
  },
  syncedKeys,
);
