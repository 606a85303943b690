import { Book } from '@planner/core/sync/book';
import { UNDATED } from '@planner/core/sync/defineTable';
import type { RowQuery, RowSource } from '@planner/core/sync/rowSource';
import type { Row, TableName } from '@planner/core/sync/tables';
import { FIRST_DAY, LAST_DAY, monthOf } from '@planner/core/time/days';
import { type SQL, sql } from 'drizzle-orm';

import { type Database, queryRows, type Tx } from '../db/database';
import { transactionAs } from '../db/rowSecurity';
import { rowsAsJson } from './storedTables';

export function queryCondition<T extends TableName>({ from, to, where = {} }: RowQuery<T>): SQL {
  const conditions = Object.entries(where).map(([field, value]) =>
    value === null
      ? sql`${sql.identifier(field)} is null`
      : sql`${sql.identifier(field)} = ${value}`,
  );
  if (from || to) {
    const [first, last] = [from ?? monthOf(FIRST_DAY), to ?? monthOf(LAST_DAY)];
    conditions.push(sql`(bucket between ${first} and ${last} or bucket = ${UNDATED})`);
  }
  return sql.join([sql`true`, ...conditions], sql` and `);
}

/** One user's rows in the database. */
export function storedRows(tx: Tx, userId: string): RowSource {
  async function select<T extends TableName>(table: T, condition: SQL): Promise<Row<T>[]> {
    const query = sql`select ${rowsAsJson(table, userId, condition)} as rows`;
    const [result] = await queryRows<{ rows: Row<T>[] }>(tx, query);
    return result?.rows ?? [];
  }
  return {
    list: (table, query) => select(table, queryCondition(query)),
    get: async (table, id) => (await select(table, sql`id = ${id}`))[0],
  };
}

/** Reads a user's own rows, under row-level security. Nothing written to the book is kept. */
export const readRows = <T>(
  db: Database,
  userId: string,
  work: (book: Book, tx: Tx) => Promise<T>,
): Promise<T> => transactionAs(db, userId, (tx) => work(new Book(storedRows(tx, userId)), tx));
