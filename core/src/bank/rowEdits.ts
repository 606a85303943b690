import { z } from 'zod';

import { isPremium } from '../account/profile';
import { checkCategoryFor } from '../money/categoryEdits';
import { requireTransaction } from '../money/findTransaction';
import type { Transaction } from '../money/transaction';
import { transactionFieldsSchema } from '../money/transactionFields';
import { Refusal } from '../refusals/refusal';
import type { Book } from '../sync/book';
import { defineEdit, type EditContext } from '../sync/defineEdit';
import { idSchema } from '../sync/defineTable';
import { fieldChangesSchema, mergeFields } from '../sync/fieldChanges';
import { type Month, monthOf, monthSchema } from '../time/days';
import { type BankRow, followRef, isBankRow, updateBankRow } from './bankRow';
import { learnCategory, rowsToRefile } from './merchantRules';
import { canMerge, writePair } from './pairs';
import { reconcile } from './reconcile';

/** `month` is where the device last saw the row. The bank may have moved it since. */
export const locatorSchema = z.object({ id: idSchema, month: monthSchema });
const locatorShape = locatorSchema.shape;

export const locatorOf = ({ id, date }: Pick<Transaction, 'id' | 'date'>) => ({
  id,
  month: monthOf(date),
});

export async function requireBankRow(book: Book, locator: { id: string; month: Month }) {
  const row = await requireTransaction(book, locator);
  if (!isBankRow(row)) throw new Refusal('notBankRow');
  return row;
}

function requireEditable({ profile, now }: EditContext): void {
  if (!isPremium(profile, now)) throw new Refusal('bankRowsReadOnly');
}

/** The user's word on a row. The category is null until they choose one. */
const rowWordSchema = z.object({
  categoryId: idSchema.nullable(),
  note: transactionFieldsSchema.shape.note,
  transferMark: z.boolean().nullable(),
  isHidden: z.boolean(),
});
export type RowWord = z.infer<typeof rowWordSchema>;

export const rowWordOf = ({ categoryId, note, bank }: BankRow): RowWord => ({
  categoryId: bank.categorySource === 'user' ? categoryId : null,
  note,
  transferMark: bank.transferMark,
  isHidden: bank.isHidden,
});

const updateRow = defineEdit(
  'bankRow.update',
  { ...locatorShape, changes: fieldChangesSchema(rowWordSchema) },
  async (edit, book, context) => {
    requireEditable(context);
    const before = await requireBankRow(book, edit);
    const {
      categoryId,
      note = before.note,
      ...marks
    } = mergeFields(rowWordOf(before), edit.changes);
    if (categoryId === null) throw new Refusal('categoryRequired', { field: 'categoryId' });
    // The later word wins: a row that is a transfer is no longer merged.
    const mergedWith = marks.transferMark ? null : before.mergedWith;
    let after = updateBankRow(book, before, marks, { note, mergedWith });
    if (categoryId) {
      await checkCategoryFor(book, before.type, categoryId);
      await learnCategory(book, before, categoryId);
      after = updateBankRow(
        book,
        after,
        { categorySource: 'user', isRefund: false },
        { categoryId },
      );
    }
    await reconcile(book, [before, after]);
  },
);

/** Gives the merchant's past rows the category that this row has. */
const refileMerchant = defineEdit(
  'bankRow.refileMerchant',
  locatorShape,
  async (edit, book, context) => {
    requireEditable(context);
    const corrected = await requireBankRow(book, edit);
    const { categoryId } = corrected;
    if (!categoryId) throw new Refusal('categoryRequired', { field: 'categoryId' });
    const { merchant } = corrected.bank;
    const rows = await book.list('transactions', { where: { bank: { merchant } } });
    const refiled = rowsToRefile(rows, corrected, categoryId).map((row) =>
      updateBankRow(book, row, { categorySource: 'learned', isRefund: false }, { categoryId }),
    );
    // A category changes nothing but where a purchase's refunds are filed.
    await reconcile(
      book,
      refiled.filter(({ bank }) => bank.refunds.length > 0),
    );
  },
);

const mergeByHand = defineEdit(
  'pair.merge',
  { entry: locatorSchema, row: locatorSchema },
  async (edit, book, context) => {
    requireEditable(context);
    const [entry, row] = [
      await requireTransaction(book, edit.entry),
      await requireBankRow(book, edit.row),
    ];
    if (!canMerge(entry, row)) throw new Refusal('cannotMerge');
    book.update('transactions', entry, { keptApart: false });
    const transferMark = row.bank.transferMark ? null : row.bank.transferMark;
    updateBankRow(book, row, { transferMark, isTransfer: false });
    await reconcile(book, [entry, row, ...writePair(book, entry, row, 'fixed')]);
  },
);

/** "Not the same". It names the manual entry, and holds even if the pair has ended meanwhile. */
const keepApart = defineEdit('pair.keepApart', locatorShape, async (edit, book, context) => {
  requireEditable(context);
  const entry = await requireTransaction(book, edit);
  if (entry.bank) throw new Refusal('notManualEntry');
  book.update('transactions', entry, { keptApart: true, mergedWith: null });
  await reconcile(book, [entry]);
});

export const MAX_PAIRS_PER_REVIEW = 500;

/** Takes new merges off the review list. It names their manual entries. */
const acceptPairs = defineEdit(
  'pair.accept',
  { entries: z.array(locatorSchema).min(1).max(MAX_PAIRS_PER_REVIEW) },
  async ({ entries }, book, context) => {
    requireEditable(context);
    for (const locator of entries) {
      const entry = await requireTransaction(book, locator);
      const other = entry.mergedWith?.state === 'new' && (await followRef(book, entry.mergedWith));
      if (other) writePair(book, entry, other, 'reviewed');
    }
  },
);

export const rowEdits = [updateRow, refileMerchant, mergeByHand, keepApart, acceptPairs] as const;
