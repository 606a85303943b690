import { FEED_PAGE_ROWS, type FeedPage } from '@planner/core/contract/sync';
import type { Bucket } from '@planner/core/sync/defineTable';
import { type Row, type RowsByTable, TABLE_NAMES, type TableName } from '@planner/core/sync/tables';

import type { SignedInUser } from '../auth/sessions';
import type { Database } from '../db/database';
import { queryAs } from '../db/rowSecurity';
import { rowsAsJson, tableSql } from './storedTables';

type FeedEntry =
  | { table: TableName; seq: number; row: Row }
  | { table: null; seq: number; row: FeedPage['removals'][number] };

const unionAll = (parts: string[]) => parts.join(' union all ');

const MANIFEST = `select bucket, count(*)::int as "rowCount" from (${unionAll(
  TABLE_NAMES.map((table) => `select bucket from ${tableSql[table].name} where "userId" = $1`),
)}) rows group by 1`;

const BUCKETS = `select ${TABLE_NAMES.map(
  (table) => `${rowsAsJson(table, 'bucket = any($2::text[])')} as "${table}"`,
).join(', ')}`;

const FIRST_PAGE = `order by seq limit ${FEED_PAGE_ROWS}`;
const changedIn = (label: string, { name, fields }: { name: string; fields: string }) => `(
  select ${label}::text as "table", seq, (select to_json(own) from (select ${fields}) own) as row
  from ${name} where "userId" = $1 and seq > $2 ${FIRST_PAGE})`;

// One statement sees one moment, so no change can fall between two tables.
const CHANGES = `select "table", seq::float8, row from (${unionAll([
  changedIn('null', { name: 'removals', fields: '"table", bucket, id' }),
  ...TABLE_NAMES.map((table) => changedIn(`'${table}'`, tableSql[table])),
])} ${FIRST_PAGE}) page order by seq`;

export async function readManifest(db: Database, user: SignedInUser) {
  const buckets = await queryAs<{ bucket: Bucket; rowCount: number }>(db, user.id, MANIFEST);
  // The cursor was read first, so the feed after it covers whatever this list missed.
  return { cursor: user.changeSeq, buckets };
}

export async function readBuckets(db: Database, user: SignedInUser, buckets: Bucket[]) {
  const [rows = {}] = await queryAs<RowsByTable>(db, user.id, BUCKETS, buckets);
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

  const entries = await queryAs<FeedEntry>(db, user.id, CHANGES, cursor);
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
