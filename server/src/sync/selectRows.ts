import { UNDATED } from '@planner/core/sync/defineTable';
import type { MonthSpan, RowQuery } from '@planner/core/sync/rowSource';
import type { Row, TableName } from '@planner/core/sync/tables';
import { FIRST_DAY, LAST_DAY, monthOf } from '@planner/core/time/days';

import type { Tx } from '../db/database';
import { type Bind, parameters } from '../db/parameters';
import { isNear } from '../schedule/nearWindow';
import { rowsAsJson } from './storedTables';

/** Each mix of reads is a statement to prepare, so only a few go together. */
const MOST_READS_AT_ONCE = 2;

export const closedSpan = ({ from = monthOf(FIRST_DAY), to = monthOf(LAST_DAY) }: MonthSpan) => ({
  from,
  to,
});

function equalities(field: string, wanted: unknown, bind: Bind): string[] {
  if (wanted === null) return [`"${field}" is null`];
  if (typeof wanted !== 'object') return [`"${field}" = ${bind(wanted)}`];
  const inner = Object.entries(wanted).map(([name, text]) => `->>'${name}' = ${bind(text)}`);
  return [' is not null', ...inner].map((test) => `"${field}"${test}`);
}

function conditionOf<T extends TableName>(query: RowQuery<T>, bind: Bind) {
  const conditions = Object.entries(query.where ?? {}).flatMap(([field, wanted]) =>
    equalities(field, wanted, bind),
  );
  if (query.near) conditions.push(isNear(query.near, bind));
  else if (query.from || query.to) {
    const { from, to } = closedSpan(query);
    conditions.push(`(bucket between ${bind(from)} and ${bind(to)} or bucket = '${UNDATED}')`);
  }
  return conditions.join(' and ') || 'true';
}

/** Reads one user's rows. Reads that are asked for together share a statement. */
export function rowSelector(tx: Tx, userId: string) {
  function openStatement() {
    const { values, bind } = parameters(userId);
    const columns: string[] = [];
    const result = Promise.resolve().then(() => {
      open = undefined;
      return tx.rows<Record<number, Row[]>>(`select ${columns.join(', ')}`, values);
    });
    return { bind, columns, result };
  }
  let open: ReturnType<typeof openStatement> | undefined;

  return async <T extends TableName>(table: T, query: RowQuery<T>): Promise<Row<T>[]> => {
    if (!open || open.columns.length === MOST_READS_AT_ONCE) open = openStatement();
    const { bind, columns, result } = open;
    const column = columns.length;
    columns.push(`${rowsAsJson(table, conditionOf(query, bind))} as "${column}"`);
    return (await result)[0]?.[column] as Row<T>[];
  };
}
