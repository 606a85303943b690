import type { SampleAccountId, SampleAnswer, SampleBankId } from '@planner/core/bank/sampleScript';
import {
  boolean,
  date,
  index,
  integer,
  json,
  pgTable,
  primaryKey,
  text,
} from 'drizzle-orm/pg-core';

import { ownerColumn } from '../../auth/tables';
import { int64 } from '../../db/columns';
import { ownerOnly } from '../../db/rowSecurity';

// What a real aggregator would hold. It is here so that every server process sees the same bank.

export const sampleBanks = pgTable(
  'sample_banks',
  {
    userId: ownerColumn().notNull(),
    id: text().$type<SampleBankId>().notNull(),
    currency: text().notNull(),
    /** Counts changes to rows. Cursors are made of it. */
    seq: integer().notNull().default(0),
    historyThrough: date(),
    pageSize: integer().notNull().default(1000),
    closedAccounts: json().$type<SampleAccountId[]>().notNull().default([]),
    answers: json().$type<SampleAnswer[]>().notNull().default([]),
    failsNextRemoval: boolean().notNull().default(false),
  },
  (table) => [primaryKey({ columns: [table.userId, table.id] }), ownerOnly()],
);

export const sampleRows = pgTable(
  'sample_rows',
  {
    userId: ownerColumn().notNull(),
    bankId: text().notNull(),
    account: text().notNull(),
    id: text().notNull(),
    seq: integer().notNull(),
    amountCents: int64().notNull(),
    /** Null once removed. */
    step: json(),
  },
  (table) => [
    primaryKey({ columns: [table.userId, table.bankId, table.account, table.id] }),
    index().on(table.userId, table.bankId, table.seq),
    ownerOnly(),
  ],
);

export const sampleLinks = pgTable(
  'sample_links',
  {
    tokenHash: text().primaryKey(),
    userId: ownerColumn().notNull(),
    bankId: text().$type<SampleBankId>().notNull(),
    needsLogin: boolean().notNull().default(false),
  },
  () => [ownerOnly()],
);
