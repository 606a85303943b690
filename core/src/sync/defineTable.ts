import { z } from 'zod';

import type { Month } from '../time/days';

/** Rows are stored, fetched and cached in buckets: one per month, and one for undated rows. */
export type Bucket = Month;
export const UNDATED: Bucket = 'undated';

/** Made by whoever creates the row, and unique within one user's table. */
export const idSchema = z.string().regex(/^[\w.:-]{1,100}$/);

/** A table that syncs to devices. Its rows are plain JSON, the same on both sides. */
export const defineTable = <Row extends { id: string }>(
  schema: z.ZodType<Row>,
  bucketOf: (row: Row) => Bucket = () => UNDATED,
) => ({ schema, bucketOf });
