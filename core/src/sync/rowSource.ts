import type { Month } from '../time/days';
import { type Bucket, UNDATED } from './defineTable';
import type { Row, TableName } from './tables';

/** Months from `from` to `to`, both included and either open. Undated rows are always inside. */
export interface MonthSpan {
  from?: Month;
  to?: Month;
}

export interface RowQuery<T extends TableName> extends MonthSpan {
  /** Top-level fields that must equal these plain values. */
  where?: Partial<Row<T>>;
}

/** Where one user's stored rows come from: the device cache, or the database. */
export interface RowSource {
  list<T extends TableName>(table: T, query: RowQuery<T>): Promise<readonly Row<T>[]>;
  /** `month` is the only one that the row could be in, which saves a device a search. */
  get<T extends TableName>(table: T, id: string, month?: Month): Promise<Row<T> | undefined>;
}

export const spanHolds = ({ from, to }: MonthSpan, bucket: Bucket): boolean =>
  bucket === UNDATED || ((!from || bucket >= from) && (!to || bucket <= to));

export function whereFilter<R extends object>(where: Partial<R> = {}): (row: R) => boolean {
  const fields = Object.keys(where) as (keyof R)[];
  return (row) => fields.every((field) => row[field] === where[field]);
}
