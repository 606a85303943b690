import { FEED_PAGE_ROWS, type FeedPage } from '@planner/core/contract/sync';
import type { Bucket } from '@planner/core/sync/defineTable';
import { type Row, type RowsByTable, TABLE_NAMES, type TableName } from '@planner/core/sync/tables';
import { type SQL, sql } from 'drizzle-orm';

import type { SignedInUser } from '../auth/sessions';
import { type Database, queryRows } from '../db/database';
import { transactionAs } from '../db/rowSecurity';
import { rowsAsJson, tableSql } from './storedTables';

type FeedEntry =
  | { table: TableName; seq: number; row: Row }
  | { table: null; seq: number; row: FeedPage['removals'][number] };

const unionAll = (parts: SQL[]) => sql.join(parts, sql` union all `);

const queryAs = <Result>(db: Database, user: SignedInUser, query: SQL) =>
  transactionAs(db, user.id, (tx) => queryRows<Result>(tx, query));

export async function readManifest(db: Database, user: SignedInUser) {
  const everyRow = TABLE_NAMES.map(
    (table) => sql`select bucket from ${tableSql[table].name} where "userId" = ${user.id}`,
  );
  const buckets = await queryAs<{ bucket: Bucket; rowCount: number }>(
    db,
    user,
    sql`select bucket, count(*)::int as "rowCount" from (${unionAll(everyRow)}) rows group by 1`,
  );
  // The cursor was read first, so the feed after it covers whatever this list missed.
  return { cursor: user.changeSeq, buckets };
}

export async function readBuckets(db: Database, user: SignedInUser, buckets: Bucket[]) {
  const isWanted = sql`bucket = any(${sql.param(buckets)}::text[])`;
  const columns = TABLE_NAMES.map(
    (table) => sql`${rowsAsJson(table, user.id, isWanted)} as ${sql.identifier(table)}`,
  );
  const [rows = {}] = await queryAs<RowsByTable>(
    db,
    user,
    sql`select ${sql.join(columns, sql`, `)}`,
  );
  return { rows };
}

export async function readChanges(
  db: Database,
  user: SignedInUser,
  cursor: number,
): Promise<FeedPage> {
  const mustRestart = cursor < user.oldestCursor || cursor > user.changeSeq;
  const page: FeedPage = { cursor, hasMore: false, mustRestart, removals: [], rows: {} };
  if (mustRestart || cursor === user.changeSeq) return page;

  const limit = sql.raw(`order by seq limit ${FEED_PAGE_ROWS}`);
  const changedIn = (label: TableName | null, name: SQL, fields: SQL) => sql`(
    select ${label}::text as "table", seq, (select to_json(own) from (select ${fields}) own) as row
    from ${name} where "userId" = ${user.id} and seq > ${cursor} ${limit})`;
  const parts = [
    changedIn(null, sql`removals`, sql`"table", bucket, id`),
    ...TABLE_NAMES.map((table) => changedIn(table, tableSql[table].name, tableSql[table].fields)),
  ];
  // One statement sees one moment, so no change can fall between two tables.
  const entries = await queryAs<FeedEntry>(
    db,
    user,
    sql`select "table", seq::float8, row from (${unionAll(parts)} ${limit}) page order by seq`,
  );

  const rows: Partial<Record<TableName, Row[]>> = page.rows;
  for (const entry of entries) {
    if (entry.table === null) page.removals.push(entry.row);
    else (rows[entry.table] ??= []).push(entry.row);
  }
  const lastSeq = entries.at(-1)?.seq ?? cursor;
  page.hasMore = entries.length === FEED_PAGE_ROWS;
  page.cursor = page.hasMore ? lastSeq : Math.max(lastSeq, user.changeSeq);
  return page;
}
