import { type Row, TABLE_NAMES, type TableName } from '@planner/core/sync/tables';
import { getTableColumns, getTableName } from 'drizzle-orm';
import type { PgTable } from 'drizzle-orm/pg-core';

import { profiles } from '../account/tables';
import * as bank from '../bank/tables';
import { memberships } from '../companies/tables';
import * as money from '../money/tables';
import { notifications } from '../push/tables';
import { places } from '../route/tables';
import * as schedule from '../schedule/tables';

type Twin<T extends TableName> = PgTable & { $inferSelect: Record<keyof Row<T>, unknown> };

/** Each of core's synced tables needs a twin of the same name, with a column for every field. */
const storedTables: { [T in TableName]: Twin<T> } = {
  profiles,
  memberships,
  notifications,
  ...schedule,
  places,
  ...money,
  ...bank,
};

const BOOKKEEPING = ['userId', 'bucket', 'seq'];

const columnList = (names: string[], prefix = '') =>
  names.map((name) => `${prefix}"${name}"`).join(', ');

export interface Column {
  name: string;
  type: string;
}

function sqlPartsOf(table: PgTable) {
  const columns = Object.entries(getTableColumns(table))
    .filter(([name, { generated }]) => !generated && !BOOKKEEPING.includes(name))
    .map(([name, column]): Column => ({ name, type: column.getSQLType() }));
  const names = columns.map(({ name }) => name);
  const changing = ['bucket', 'seq', ...names.filter((name) => name !== 'id')];
  return {
    name: getTableName(table),
    /** The row's own fields. */
    columns,
    fields: columnList(names),
    overwrite: `(${columnList(changing)}) = (${columnList(changing, 'excluded.')})`,
  };
}

export const tableSql = Object.fromEntries(
  TABLE_NAMES.map((name) => [name, sqlPartsOf(storedTables[name])]),
) as Record<TableName, ReturnType<typeof sqlPartsOf>>;

/** Rows travel as JSON, which is fast in bulk and gives the same types from both drivers. */
export function rowsAsJson(table: TableName, condition: string): string {
  const { name, fields } = tableSql[table];
  return `(select coalesce(json_agg(found), '[]') from
    (select ${fields} from ${name} where "userId" = $1 and ${condition}) found)`;
}
