import { Refusal } from '@planner/core/refusals/refusal';
import type { RowChange } from '@planner/core/sync/rowChange';

import type { Statement } from '../db/database';
import { parameters } from '../db/parameters';
import { tableSql } from './storedTables';

const MAX_ROWS_PER_USER = 500_000;

export interface LockedUser {
  id: string;
  changeSeq: number;
  rowCount: number;
}

/** What stores one locked user's changes, each at its own feed position. */
export function statementOfChanges(user: LockedUser, changes: readonly RowChange[]): Statement {
  let seq = user.changeSeq;
  const stamp = ({ bucket, id }: RowChange) => ({ userId: user.id, id, bucket, seq: ++seq });
  const stamped = (puts: RowChange[]) => puts.map((put) => ({ ...put.row, ...stamp(put) }));
  const { values, bind } = parameters(user.id);
  const recordset = (table: string, records: object[]) =>
    `json_populate_recordset(null::${table}, ${bind(JSON.stringify(records))}::json)`;
  const steps: string[] = [];
  let newRows = 0;
  let deletedRows = 0;

  for (const table of new Set(changes.map((change) => change.table))) {
    const { name, overwrite } = tableSql[table];
    const own = changes.filter((change) => change.table === table);
    const removed = own.filter(({ row }) => !row);
    const inserted = own.filter(({ isNew }) => isNew);
    const updated = own.filter(({ row, isNew }) => row && !isNew);
    const movedIds = new Set(updated.map(({ id }) => id));
    const deletedIds = removed.map(({ id }) => id).filter((id) => !movedIds.has(id));
    const step = (label: string, statement: string) =>
      steps.push(`"${table} ${label}" as (${statement})`);

    if (removed.length > 0) {
      const records = removed.map((change) => ({ table, ...stamp(change) }));
      step(
        'removals',
        `insert into removals select * from ${recordset('removals', records)}
          on conflict ("userId", "table", bucket, id) do update set seq = excluded.seq`,
      );
      step(
        'deleted',
        `delete from ${name}
          where "userId" = $1 and id = any(${bind(deletedIds)}::text[])`,
      );
    }
    if (inserted.length > 0) {
      step('inserted', `insert into ${name} select * from ${recordset(name, stamped(inserted))}`);
    }
    if (updated.length > 0) {
      step(
        'updated',
        `insert into ${name} select * from ${recordset(name, stamped(updated))}
          on conflict ("userId", id) do update set ${overwrite}`,
      );
    }
    newRows += inserted.length;
    deletedRows += deletedIds.length;
  }

  const rowCount = user.rowCount + newRows - deletedRows;
  if (rowCount > user.rowCount && rowCount > MAX_ROWS_PER_USER) {
    throw new Refusal('accountFull', { limit: MAX_ROWS_PER_USER });
  }
  const counts = `"changeSeq" = ${bind(seq)}, "rowCount" = ${bind(rowCount)}`;
  return [`with ${steps.join(', ')} update users set ${counts} where id = $1`, values];
}
