import type { Bucket } from './defineTable';
import { bucketOf, type Row, type RowsByTable, TABLE_NAMES, type TableName } from './tables';

/** A row put into a bucket, or with `row: null` taken out of it. A move is one of each. */
export interface RowChange {
  table: TableName;
  bucket: Bucket;
  id: string;
  row: Row | null;
  /** The id must not be stored yet. */
  isNew?: boolean;
}

export const putChange = <T extends TableName>(table: T, row: Row<T>): RowChange => ({
  table,
  bucket: bucketOf(table, row),
  id: row.id,
  row,
});

export const putChanges = (rows: RowsByTable): RowChange[] =>
  TABLE_NAMES.flatMap((table) => (rows[table] ?? []).map((row) => putChange(table, row)));

/** One bucket's rows after that bucket's changes. */
export function withChanges(rows: readonly Row[], changes: readonly RowChange[]): readonly Row[] {
  if (changes.length === 0) return rows;
  const byId = new Map<string, Row>(rows.map((row) => [row.id, row]));
  for (const { id, row } of changes) {
    if (row) byId.set(id, row);
    else byId.delete(id);
  }
  return [...byId.values()];
}
