import { z } from 'zod';

import { UNDATED } from '../sync/defineTable';
import { editSchema } from '../sync/edits';
import { type RowsByTable, rowSchemaOf, TABLE_NAMES } from '../sync/tables';
import { monthSchema } from '../time/days';
import { idempotencyKeySchema, route, writtenSchema } from './route';

export const FEED_PAGE_ROWS = 2000;
export const MAX_BUCKETS_PER_CALL = 24;

const bucketSchema = z.union([monthSchema, z.literal(UNDATED)]);

const rowsSchema = z.object(
  Object.fromEntries(TABLE_NAMES.map((table) => [table, z.array(rowSchemaOf(table)).optional()])),
) as z.ZodType as z.ZodType<RowsByTable, RowsByTable>;

const feedPageSchema = z.object({
  cursor: z.int(),
  hasMore: z.boolean(),
  /** The given cursor is not from this database's history: start again from the manifest. */
  mustRestart: z.boolean(),
  /** Apply these before `rows`. A row that moved to another month is in both. */
  removals: z.array(z.object({ table: z.enum(TABLE_NAMES), bucket: z.string(), id: z.string() })),
  rows: rowsSchema,
});
export type FeedPage = z.infer<typeof feedPageSchema>;

export const syncContract = {
  edit: route
    .route({ method: 'POST', path: '/edits', summary: 'Apply one calendar, money or profile edit' })
    .input(z.object({ key: idempotencyKeySchema, edit: editSchema }))
    .output(writtenSchema),
  manifest: route
    .route({ method: 'GET', path: '/sync/manifest', summary: 'List the buckets that hold rows' })
    .output(
      z.object({
        cursor: z.int(),
        buckets: z.array(z.object({ bucket: z.string(), rowCount: z.int() })),
      }),
    ),
  buckets: route
    .route({ method: 'POST', path: '/sync/buckets', summary: 'Read every row of some buckets' })
    .input(z.object({ buckets: z.array(bucketSchema).min(1).max(MAX_BUCKETS_PER_CALL) }))
    .output(z.object({ rows: rowsSchema })),
  changes: route
    .route({ method: 'GET', path: '/sync/changes', summary: 'Read the changes after a cursor' })
    .input(z.object({ cursor: z.coerce.number<number>().int().min(0) }))
    .output(feedPageSchema),
};
