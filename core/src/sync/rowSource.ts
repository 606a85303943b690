import type { Month } from '../time/days';
import type { TimeWindow } from '../time/zones';
import { type Bucket, UNDATED } from './defineTable';
import type { Row, TableName } from './tables';

/** Months from `from` to `to`, both included and either open. Undated rows are always inside. */
export interface MonthSpan {
  from?: Month;
  to?: Month;
}

/** Fields that must equal these plain values. An object must be there, and have this text. */
type Where<R> = {
  [K in keyof R]?: NonNullable<R[K]> extends object
    ? { [Inner in keyof NonNullable<R[K]>]?: string }
    : R[K];
};

export interface RowQuery<T extends TableName> extends MonthSpan {
  where?: Where<Row<T>>;
  /** Lets a source leave out activities whose own timing has nothing in this window. */
  near?: T extends 'activities' ? TimeWindow : never;
}

/** Where one user's stored rows come from: the device cache, or the database. */
export interface RowSource {
  list<T extends TableName>(table: T, query: RowQuery<T>): Promise<readonly Row<T>[]>;
  /** `month` is the only one that the row could be in, which saves a device a search. */
  get<T extends TableName>(table: T, id: string, month?: Month): Promise<Row<T> | undefined>;
}

export const spanHolds = ({ from, to }: MonthSpan, bucket: Bucket): boolean =>
  bucket === UNDATED || ((!from || bucket >= from) && (!to || bucket <= to));

export function whereFilter(where: object = {}): (row: object | null) => boolean {
  const tests = Object.entries(where).map(([field, wanted]: [string, unknown]) => {
    const matches =
      typeof wanted === 'object' && wanted !== null
        ? whereFilter(wanted)
        : (value: unknown) => value === wanted;
    return (row: object) => matches((row as Record<string, object | null>)[field] ?? null);
  });
  return (row) => row !== null && tests.every((test) => test(row));
}
