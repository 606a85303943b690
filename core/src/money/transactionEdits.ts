import { z } from 'zod';

import { currencySchema } from '../account/profile';
import { followRef } from '../bank/bankRow';
import { canMerge, writePair } from '../bank/pairs';
import { reconcile } from '../bank/reconcile';
import { rowRefSchema } from '../bank/transactionDetails';
import { Refusal } from '../refusals/refusal';
import type { Book } from '../sync/book';
import { defineEdit } from '../sync/defineEdit';
import { idSchema } from '../sync/defineTable';
import type { EditOf } from '../sync/edits';
import { fieldChangesSchema, mergeFields } from '../sync/fieldChanges';
import { type Month, monthSchema } from '../time/days';
import { checkCategoryFor } from './categoryEdits';
import { requireTransaction } from './findTransaction';
import type { Transaction } from './transaction';
import {
  manualEntry,
  type TransactionFields,
  transactionFieldsOf,
  transactionFieldsSchema,
} from './transactionFields';

async function requireManualEntry(book: Book, id: string, month: Month): Promise<Transaction> {
  const entry = await requireTransaction(book, { id, month });
  if (entry.bank) throw new Refusal('notManualEntry');
  return entry;
}

async function checkFields(book: Book, fields: TransactionFields): Promise<void> {
  await checkCategoryFor(book, fields.type, fields.categoryId);
  if (fields.accountId !== null) await book.require('bankAccounts', fields.accountId);
}

const createTransaction = defineEdit(
  'transaction.create',
  { id: idSchema, fields: transactionFieldsSchema },
  async ({ id, fields }, book, context) => {
    await checkFields(book, fields);
    const entry = book.insert('transactions', manualEntry(id, context.profile.currency, fields));
    await reconcile(book, [entry]);
  },
);

const updateTransaction = defineEdit(
  'transaction.update',
  { id: idSchema, month: monthSchema, changes: fieldChangesSchema(transactionFieldsSchema) },
  async ({ id, month, changes }, book) => {
    const before = await requireManualEntry(book, id, month);
    const patch = mergeFields(transactionFieldsOf(before), changes);
    const after = book.update('transactions', before, patch);
    await checkFields(book, transactionFieldsOf(after));
    await reconcile(book, [before, after]);
  },
);

const deleteTransaction = defineEdit(
  'transaction.delete',
  { id: idSchema, month: monthSchema },
  async ({ id, month }, book) => {
    const entry = await requireManualEntry(book, id, month);
    book.remove('transactions', entry);
    await reconcile(book, [entry]);
  },
);

const restoreTransaction = defineEdit(
  'transaction.restore',
  {
    id: idSchema,
    fields: transactionFieldsSchema,
    currency: currencySchema,
    billInstanceId: idSchema.nullable(),
    keptApart: z.boolean(),
    /** The bank row that the user had merged it with. The rules find any other pair again. */
    mergedByHand: rowRefSchema.nullable(),
  },
  async ({ id, fields, currency, billInstanceId, keptApart, mergedByHand }, book) => {
    await checkFields(book, fields);
    const entry = { ...manualEntry(id, currency, fields), billInstanceId, keptApart };
    book.insert('transactions', entry);
    const row = mergedByHand && (await followRef(book, mergedByHand));
    const isFree = row && row.mergedWith?.state !== 'fixed' && canMerge(entry, row);
    await reconcile(book, isFree ? [entry, row, ...writePair(book, entry, row, 'fixed')] : [entry]);
  },
);

/** The edit that undoes the deletion of this entry. */
export function restoreEditOf(entry: Transaction): EditOf<'transaction.restore'> {
  const { id, currency, billInstanceId, keptApart, mergedWith } = entry;
  const mergedByHand = mergedWith?.state === 'fixed' ? mergedWith : null;
  const fields = transactionFieldsOf(entry);
  return {
    action: 'transaction.restore',
    id,
    fields,
    currency,
    billInstanceId,
    keptApart,
    mergedByHand,
  };
}

export const transactionEdits = [
  createTransaction,
  updateTransaction,
  deleteTransaction,
  restoreTransaction,
] as const;
