import { Book } from '@planner/core/sync/book';
import { UNDATED } from '@planner/core/sync/defineTable';
import type { RowQuery, RowSource } from '@planner/core/sync/rowSource';
import type { Row, TableName } from '@planner/core/sync/tables';
import { FIRST_DAY, LAST_DAY, monthOf } from '@planner/core/time/days';

import type { Database, Tx } from '../db/database';
import { type Bind, parameters } from '../db/parameters';
import { transactionAs } from '../db/rowSecurity';
import { rowsAsJson } from './storedTables';

function conditionOf<T extends TableName>({ from, to, where = {} }: RowQuery<T>, bind: Bind) {
  const conditions = Object.entries(where).map(([field, value]) =>
    value === null ? `"${field}" is null` : `"${field}" = ${bind(value)}`,
  );
  if (from || to) {
    const [first, last] = [bind(from ?? monthOf(FIRST_DAY)), bind(to ?? monthOf(LAST_DAY))];
    conditions.push(`(bucket between ${first} and ${last} or bucket = '${UNDATED}')`);
  }
  return conditions.join(' and ') || 'true';
}

/** One user's rows in the database. */
export function storedRows(tx: Tx, userId: string): RowSource {
  async function list<T extends TableName>(table: T, query: RowQuery<T>): Promise<Row<T>[]> {
    const { values, bind } = parameters(userId);
    const text = `select ${rowsAsJson(table, conditionOf(query, bind))} as rows`;
    const [result] = await tx.rows<{ rows: Row<T>[] }>(text, values);
    return result?.rows ?? [];
  }
  return {
    list,
    get: async <T extends TableName>(table: T, id: string) =>
      (await list(table, { where: { id } as Partial<Row<T>> }))[0],
  };
}

/** Reads a user's own rows, under row-level security. Nothing written to the book is kept. */
export const readRows = <T>(
  db: Database,
  userId: string,
  work: (book: Book, tx: Tx) => Promise<T>,
): Promise<T> => transactionAs(db, userId, (tx) => work(new Book(storedRows(tx, userId)), tx));
