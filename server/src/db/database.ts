import type { SQL } from 'drizzle-orm';
import { type PgDatabase, PgDialect, type PgQueryResultHKT } from 'drizzle-orm/pg-core';

export type Statement = [text: string, values: unknown[]];

export type Tx = Omit<PgDatabase<PgQueryResultHKT>, 'transaction'> & {
  /**
   * The rows of plain SQL, which PostgreSQL plans once per connection. Calls made together run in
   * order and share a round trip. The drivers disagree on `bigint`, so cast it or wrap it in JSON.
   */
  rows<Row>(text: string, values?: unknown[]): Promise<Row[]>;
  /**
   * A transaction's last statements, and the rows of the very last. On PostgreSQL the commit shares
   * their round trip, so nothing after this can use the transaction or undo it.
   */
  finish<Row>(statements: Statement[]): Promise<Row[]>;
};

/** `finish`, where there is no round trip to save. */
export const inOrder =
  (rows: Tx['rows']): Tx['finish'] =>
  async <Row>(statements: Statement[]) =>
    (await Promise.all(statements.map((statement) => rows<Row>(...statement)))).at(-1) ?? [];

/** Inside `work`, use only its `tx`: the embedded database has one connection and would deadlock. */
export interface Database {
  transaction<T>(work: (tx: Tx) => Promise<T>): Promise<T>;
  /** For one statement, which needs no transaction around it. */
  statement<T>(work: (tx: Tx) => PromiseLike<T>): Promise<T>;
  close(): Promise<void>;
}

const dialect = new PgDialect();

/** `tx.rows`, for SQL written with Drizzle's template. */
export function queryRows<Row>(tx: Tx, query: SQL): Promise<Row[]> {
  const { sql: text, params } = dialect.sqlToQuery(query);
  return tx.rows(text, params);
}

/** The embedded database has crashed and is not open again yet. */
export class DatabaseDown extends Error {
  readonly code = 'EDATABASEDOWN';
}
