import { isNotNull, sql } from 'drizzle-orm';
import { boolean, date, index, integer, json, pgTable, text } from 'drizzle-orm/pg-core';

import { int64 } from '../db/columns';
import { financeKeys, syncedColumns } from '../sync/syncedTable';

export const categories = pgTable(
  'categories',
  { ...syncedColumns(), name: text(), parentId: text(), kind: text().notNull() },
  financeKeys,
);

export const transactions = pgTable(
  'transactions',
  {
    ...syncedColumns(),
    type: text().notNull(),
    amountCents: int64().notNull(),
    currency: text().notNull(),
    date: date().notNull(),
    categoryId: text(),
    note: text().notNull(),
    accountId: text(),
    billInstanceId: text(),
    bank: json(),
    mergedWith: json(),
    keptApart: boolean().notNull(),
    // A column, since row-level security keeps a query from using an index on a JSON field.
    providerId: text().generatedAlwaysAs(sql`bank ->> 'providerId'`),
  },
  (table) => [
    ...financeKeys(table),
    index().on(table.userId, table.providerId).where(isNotNull(table.providerId)),
  ],
);

export const bills = pgTable(
  'bills',
  {
    ...syncedColumns(),
    name: text().notNull(),
    amountCents: int64().notNull(),
    currency: text().notNull(),
    firstDueDate: date().notNull(),
    dueDay: integer().notNull(),
    repeat: text().notNull(),
    reminderDays: integer().notNull(),
    categoryId: text().notNull(),
    openFrom: text().notNull(),
  },
  financeKeys,
);

export const billInstances = pgTable(
  'bill_instances',
  {
    ...syncedColumns(),
    billId: text().notNull(),
    month: text().notNull(),
    dueDate: date().notNull(),
    name: text().notNull(),
    amountCents: int64().notNull(),
    currency: text().notNull(),
    status: text().notNull(),
    transactionId: text(),
    transactionDate: date(),
  },
  financeKeys,
);
