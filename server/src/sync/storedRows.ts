import { Book } from '@planner/core/sync/book';
import {
  type MonthSpan,
  type RowQuery,
  type RowSource,
  spanHolds,
  whereFilter,
} from '@planner/core/sync/rowSource';
import { bucketOf, type Row, type TableName } from '@planner/core/sync/tables';
import type { Month } from '@planner/core/time/days';

import type { Database, Tx } from '../db/database';
import { transactionAs } from '../db/rowSecurity';
import { closedSpan, rowSelector } from './selectRows';

/** Every row of a table in some months. */
interface SpanRead {
  table: TableName;
  span: Required<MonthSpan>;
  rows: Promise<Row[]>;
  byId?: Promise<Map<string, Row>>;
}

/** One user's rows in the database. Rules go back to the same rows, so what was read is kept. */
export function storedRows(tx: Tx, userId: string): RowSource {
  const select = rowSelector(tx, userId);
  const spanReads: SpanRead[] = [];
  const idReads = new Map<string, Promise<Row[]>>();

  function readCovering(table: TableName, months: MonthSpan) {
    const { from, to } = closedSpan(months);
    return spanReads.find(
      (read) => read.table === table && read.span.from <= from && to <= read.span.to,
    );
  }

  return {
    async list<T extends TableName>(table: T, query: RowQuery<T>) {
      const read = readCovering(table, query);
      if (read) {
        const matches = whereFilter(query.where);
        const rows = (await read.rows) as Row<T>[];
        return rows.filter((row) => spanHolds(query, bucketOf(table, row)) && matches(row));
      }
      const rows = select(table, query);
      if (!query.where && !query.near) spanReads.push({ table, span: closedSpan(query), rows });
      return rows;
    },

    async get<T extends TableName>(table: T, id: string, month?: Month) {
      const read = readCovering(table, { from: month, to: month });
      if (read) {
        read.byId ??= read.rows.then((rows) => new Map(rows.map((row) => [row.id, row])));
        const row = (await read.byId).get(id);
        if (row) return row as Row<T>;
      }
      const key = `${table} ${id}`;
      const found = idReads.get(key) ?? select<TableName>(table, { where: { id } });
      idReads.set(key, found);
      return (await found)[0] as Row<T> | undefined;
    },
  };
}

/** Reads a user's own rows, under row-level security. Nothing written to the book is kept. */
export const readRows = <T>(
  db: Database,
  userId: string,
  work: (book: Book, tx: Tx) => Promise<T>,
): Promise<T> => transactionAs(db, userId, (tx) => work(new Book(storedRows(tx, userId)), tx));
