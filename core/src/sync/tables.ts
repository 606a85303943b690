import type { z } from 'zod';

import { profileSchema } from '../account/profile';
import { bankTables } from '../bank/tables';
import { companyTables } from '../companies/tables';
import { moneyTables } from '../money/tables';
import { routeTables } from '../route/tables';
import { scheduleTables } from '../schedule/tables';
import { type Bucket, defineTable } from './defineTable';

const definitions = {
  profiles: defineTable(profileSchema),
  ...scheduleTables,
  ...routeTables,
  ...moneyTables,
  ...bankTables,
  ...companyTables,
};

export type TableName = keyof typeof definitions;
export type Row<T extends TableName = TableName> = z.output<(typeof definitions)[T]['schema']>;
export type RowsByTable = { [T in TableName]?: Row<T>[] };

export const TABLE_NAMES = Object.keys(definitions) as [TableName, ...TableName[]];

export const rowSchemaOf = (table: TableName): z.ZodType => definitions[table].schema;

export const bucketOf = <T extends TableName>(table: T, row: Row<T>): Bucket =>
  (definitions[table].bucketOf as (row: Row<T>) => Bucket)(row);
