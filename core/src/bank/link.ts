import { z } from 'zod';

import { idSchema } from '../sync/defineTable';

export const MAX_LINKS = 10;

export const bankLinkSchema = z.object({
  id: idSchema,
  institutionId: z.string(),
  institutionName: z.string(),
  /** `importing` lasts until the first sync. `error` keeps the last data and is retried. */
  status: z.enum(['importing', 'ok', 'login_required', 'error']),
  /** Epoch milliseconds of the last sync that finished. */
  lastSync: z.number().nullable(),
  /** How far the first import has come. */
  fetchedRows: z.int(),
  isSample: z.boolean(),
});
export type BankLink = z.infer<typeof bankLinkSchema>;

export const accountTypeSchema = z.enum(['checking', 'savings', 'card', 'loan', 'other']);

export const bankAccountSchema = z.object({
  id: idSchema,
  /** Null once unlinked. The account stays with its rows, so that a re-link can recognise both. */
  linkId: idSchema.nullable(),
  providerId: z.string(),
  institutionId: z.string(),
  institutionName: z.string(),
  name: z.string(),
  /** The last digits of its number. */
  mask: z.string(),
  type: accountTypeSchema,
  /** A debt is negative. */
  balanceCents: z.int(),
  currency: z.string(),
  isClosed: z.boolean(),
});
export type BankAccount = z.infer<typeof bankAccountSchema>;
