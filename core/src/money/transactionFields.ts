import { z } from 'zod';

import { idSchema } from '../sync/defineTable';
import { userText } from '../text/userText';
import { daySchema } from '../time/days';
import { amountCentsSchema } from './amount';
import { categoryKindSchema, chosenCategorySchema } from './category';
import type { Transaction } from './transaction';

/** What a user enters for a manual expense or income. */
export const transactionFieldsSchema = z.object({
  type: categoryKindSchema,
  amountCents: amountCentsSchema,
  date: daySchema,
  categoryId: chosenCategorySchema,
  note: userText(200, 'moneyNoteTooLong'),
  accountId: idSchema.nullable(),
});

export type TransactionFields = z.infer<typeof transactionFieldsSchema>;

export function transactionFieldsOf(transaction: Transaction): TransactionFields {
  const { type, amountCents, date, categoryId, note, accountId } = transaction;
  return { type, amountCents, date, categoryId: categoryId ?? '', note, accountId };
}

export const manualEntry = (
  id: string,
  currency: string,
  fields: TransactionFields,
): Transaction => ({
  id,
  ...fields,
  currency,
  billInstanceId: null,
  bank: null,
  mergedWith: null,
  keptApart: false,
});
