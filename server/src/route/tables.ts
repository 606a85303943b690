import { doublePrecision, pgTable, text } from 'drizzle-orm/pg-core';

import { syncedColumns, syncedKeys } from '../sync/syncedTable';

export const places = pgTable(
  'places',
  {
    ...syncedColumns(),
    address: text().notNull(),
    lat: doublePrecision(),
    lng: doublePrecision(),
  },
  syncedKeys,
);
