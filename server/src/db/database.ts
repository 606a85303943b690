import type { SQL } from 'drizzle-orm';
import type { PgDatabase, PgQueryResultHKT } from 'drizzle-orm/pg-core';

export type Tx = Omit<PgDatabase<PgQueryResultHKT>, 'transaction'>;

/** Inside `work`, use only its `tx`: the embedded database has one connection and would deadlock. */
export interface Database {
  transaction<T>(work: (tx: Tx) => Promise<T>): Promise<T>;
  /** For one statement, which needs no transaction around it. */
  statement<T>(work: (tx: Tx) => PromiseLike<T>): Promise<T>;
  close(): Promise<void>;
}

export function databaseOver(
  orm: PgDatabase<PgQueryResultHKT>,
  close: () => Promise<void>,
): Database {
  return {
    transaction: (work) => orm.transaction(work),
    statement: async (work) => work(orm),
    close,
  };
}

/** The rows of a raw query. The two drivers disagree on `bigint`, so cast it or wrap it in JSON. */
export async function queryRows<Row>(tx: Tx, query: SQL): Promise<Row[]> {
  const result = (await tx.execute(query)) as { rows: Row[] };
  return result.rows;
}
