import { Refusal } from '@planner/core/refusals/refusal';
import type { RowChange } from '@planner/core/sync/rowChange';

import type { Statement } from '../db/database';
import { type Bind, parameters } from '../db/parameters';
import { type Column, tableSql } from './storedTables';

const MAX_ROWS_PER_USER = 500_000;
const REMOVAL_COLUMNS = ['table', 'id'].map((name) => ({ name, type: 'text' }));

export interface LockedUser {
  id: string;
  changeSeq: number;
  rowCount: number;
}

/** Rows go in a column at a time, which PostgreSQL reads much faster than one JSON array of them. */
function columnOf(type: string, values: unknown[], bind: Bind): string {
  if (!type.startsWith('json')) return `${bind(values)}::${type}[]`;
  const lines = values.map((value) => JSON.stringify(value)).join('\n');
  return `string_to_array(${bind(lines)}, E'\\n', 'null')::${type}[]`;
}

/** What stores one locked user's changes, each at its own feed position. */
export function statementOfChanges(user: LockedUser, changes: readonly RowChange[]): Statement {
  const { values, bind } = parameters(user.id);
  const steps: string[] = [];
  let { changeSeq, rowCount } = user;

  function insert(table: string, columns: readonly Column[], group: RowChange[]) {
    const records = group.map((change) => (change.row ?? change) as Record<string, unknown>);
    const arrays = [
      `${bind(group.map(({ bucket }) => bucket))}::text[]`,
      ...columns.map(({ name, type }) =>
        columnOf(
          type,
          records.map((record) => record[name]),
          bind,
        ),
      ),
    ];
    const names = columns.map(({ name }) => `"${name}"`).join(', ');
    const before = bind(changeSeq);
    changeSeq += group.length;
    return `insert into ${table} ("userId", seq, bucket, ${names})
      select $1, ${before}::bigint + place, bucket, ${names}
      from unnest(${arrays.join(', ')}) with ordinality as given(bucket, ${names}, place)`;
  }

  for (const table of new Set(changes.map((change) => change.table))) {
    const { name, columns, overwrite } = tableSql[table];
    const own = changes.filter((change) => change.table === table);
    const removed = own.filter(({ row }) => !row);
    const inserted = own.filter(({ isNew }) => isNew);
    const updated = own.filter(({ row, isNew }) => row && !isNew);

    if (removed.length > 0) {
      const movedIds = new Set(updated.map(({ id }) => id));
      const deletedIds = removed.map(({ id }) => id).filter((id) => !movedIds.has(id));
      rowCount -= deletedIds.length;
      steps.push(
        `${insert('removals', REMOVAL_COLUMNS, removed)}
          on conflict ("userId", "table", bucket, id) do update set seq = excluded.seq`,
        `delete from ${name} where "userId" = $1 and id = any(${bind(deletedIds)}::text[])`,
      );
    }
    if (inserted.length > 0) steps.push(insert(name, columns, inserted));
    if (updated.length > 0) {
      steps.push(
        `${insert(name, columns, updated)} on conflict ("userId", id) do update set ${overwrite}`,
      );
    }
    rowCount += inserted.length;
  }

  if (rowCount > user.rowCount && rowCount > MAX_ROWS_PER_USER) {
    throw new Refusal('accountFull', { limit: MAX_ROWS_PER_USER });
  }
  const text = `with ${steps.map((step, index) => `step${index} as (${step})`).join(', ')}
    update users set "changeSeq" = ${bind(changeSeq)}, "rowCount" = ${bind(rowCount)} where id = $1`;
  return [text, values];
}
