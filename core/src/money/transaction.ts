import { z } from 'zod';

import { bankDetailsSchema, bankPairSchema } from '../bank/transactionDetails';
import { idSchema } from '../sync/defineTable';
import { daySchema } from '../time/days';

export const transactionSchema = z.object({
  id: idSchema,
  /** `income` is any money in; filed under an expense category, it is a refund. */
  type: z.enum(['expense', 'income']),
  amountCents: z.int(),
  currency: z.string(),
  date: daySchema,
  /** A category or a subcategory. Null on a bank row that is still to review. */
  categoryId: idSchema.nullable(),
  note: z.string(),
  accountId: idSchema.nullable(),
  /** Set on the expense that "Mark paid" recorded. */
  billInstanceId: idSchema.nullable(),
  /** Null on a manual entry. */
  bank: bankDetailsSchema.nullable(),
  /** Set on both sides of a merged pair. */
  mergedWith: bankPairSchema.nullable(),
  /** "Not the same": this manual entry stays out of automatic pairing. */
  keptApart: z.boolean(),
});

export type Transaction = z.infer<typeof transactionSchema>;

/** What a row adds to totals. A pair counts once: on its manual row, at the bank's amount. */
export function countedCents({ bank, mergedWith, amountCents }: Transaction): number {
  if (!bank) return mergedWith ? mergedWith.amountCents : amountCents;
  return mergedWith || bank.isTransfer || bank.isHidden ? 0 : amountCents;
}
