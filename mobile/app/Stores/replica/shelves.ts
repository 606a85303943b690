import type { Bucket } from '@planner/core/sync/defineTable';
import type { RowChange } from '@planner/core/sync/rowChange';
import { type MonthSpan, spanHolds } from '@planner/core/sync/rowSource';
import type { Row, TableName } from '@planner/core/sync/tables';

/** One table's rows in one bucket, `table/bucket`: the unit that a device reads and writes. */
export type Shelf = string;

export const NO_ROWS: readonly Row[] = [];

export const shelfOf = (table: TableName, bucket: Bucket): Shelf => `${table}/${bucket}`;
export const bucketOfShelf = (shelf: Shelf): Bucket => shelf.slice(shelf.indexOf('/') + 1);

export const isShelfIn = (shelf: Shelf, table: TableName, span: MonthSpan): boolean =>
  shelf.startsWith(`${table}/`) && spanHolds(span, bucketOfShelf(shelf));

export function groupByShelf(changes: readonly RowChange[]): Map<Shelf, RowChange[]> {
  const groups = new Map<Shelf, RowChange[]>();
  for (const change of changes) {
    const shelf = shelfOf(change.table, change.bucket);
    const group = groups.get(shelf);
    if (group) group.push(change);
    else groups.set(shelf, [change]);
  }
  return groups;
}
