import type { PlanId } from '@planner/core/billing/plans';
import { index, pgTable, text } from 'drizzle-orm/pg-core';

import { ownerColumn } from '../auth/tables';
import { int64 } from '../db/columns';

export const purchases = pgTable(
  'purchases',
  {
    /** The store's id. As the key, it holds each purchase to one account. */
    id: text().primaryKey(),
    userId: ownerColumn().notNull(),
    /** Kept so that the store can be asked about renewals. */
    receipt: text().notNull(),
    planId: text().$type<PlanId>().notNull(),
    paidUntil: int64().notNull(),
    /** Set on a test purchase that was ended early, whatever its receipt says. */
    endedAt: int64(),
  },
  (table) => [index().on(table.userId)],
);
