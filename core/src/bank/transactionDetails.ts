import { z } from 'zod';

import { idSchema } from '../sync/defineTable';
import { daySchema } from '../time/days';

/** Another transaction. Its date says which month to read it from. */
export const rowRefSchema = z.object({ id: idSchema, date: daySchema });
export type RowRef = z.infer<typeof rowRefSchema>;

export const bankDetailsSchema = z.object({
  /** The aggregator's id, unique within the account. Null when a re-link did not bring it back. */
  providerId: z.string().nullable(),
  description: z.string(),
  /** The comparable merchant name. */
  merchant: z.string(),
  isPending: z.boolean(),
  /** The pending row that this posted one replaced. It still pairs as that one did. */
  whilePending: z
    .object({ providerId: z.string().nullable(), date: daySchema, amountCents: z.int() })
    .nullable(),
  /** What the provider's hint or the description says that the row is. */
  looksLike: z.enum(['transfer', 'refund', 'income']).nullable(),
  /** From the provider's hint, or else the merchant's name. */
  suggestedCategoryId: idSchema.nullable(),

  // The user's word.
  /** `user` chose this row's category; `learned` follows their choice for the same merchant. */
  categorySource: z.enum(['user', 'learned', 'automatic']),
  transferMark: z.boolean().nullable(),
  isHidden: z.boolean(),
  /** "Not this payment". */
  rejectedBillInstanceIds: z.array(idSchema),

  // What the rules worked out.
  isTransfer: z.boolean(),
  /** Recognised as money back. It lowers spending, even while it has no category. */
  isRefund: z.boolean(),
  /** On money in: the latest earlier purchase from the same merchant. */
  purchase: rowRefSchema.nullable(),
  /** On a purchase: the rows whose `purchase` it is. */
  refunds: z.array(rowRefSchema),
});
export type BankDetails = z.infer<typeof bankDetailsSchema>;

/** The other side of a merged pair, repeated here so that a month's totals need only that month. */
export const bankPairSchema = rowRefSchema.extend({
  amountCents: z.int(),
  /** `new` waits in the review list, and the rules leave a `fixed` pair alone. */
  state: z.enum(['new', 'reviewed', 'fixed']),
});
export type BankPair = z.infer<typeof bankPairSchema>;
