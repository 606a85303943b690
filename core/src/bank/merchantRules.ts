import { z } from 'zod';

import type { Transaction } from '../money/transaction';
import type { Book } from '../sync/book';
import { idSchema } from '../sync/defineTable';
import { type BankRow, isBankRow, updateBankRow } from './bankRow';

/** The category that the user last chose for a merchant, for money in or for money out. */
export const merchantRuleSchema = z.object({ id: idSchema, categoryId: idSchema });

/** Derived from the merchant, so that two devices that learn the same one write the same row. */
export const merchantRuleId = (type: Transaction['type'], merchant: string): string =>
  `${type}:${merchant.replace(/\W/g, (char) => `.${char.charCodeAt(0).toString(36)}`)}`.slice(
    0,
    100,
  );

export async function learnCategory(book: Book, row: BankRow, categoryId: string): Promise<void> {
  if (!row.bank.merchant) return;
  const id = merchantRuleId(row.type, row.bank.merchant);
  const rule = await book.get('merchantRules', id);
  if (rule) book.update('merchantRules', rule, { categoryId });
  else book.insert('merchantRules', { id, categoryId });
}

/** The merchant's other rows that a correction could apply to. One that the user filed stays. */
export const rowsToRefile = (
  rows: readonly Transaction[],
  corrected: BankRow,
  categoryId: string,
) =>
  rows
    .filter(isBankRow)
    .filter(
      (row) =>
        row.id !== corrected.id &&
        row.type === corrected.type &&
        row.bank.merchant !== '' &&
        row.bank.merchant === corrected.bank.merchant &&
        row.bank.categorySource !== 'user' &&
        row.categoryId !== categoryId,
    );

/** Points what was learned and suggested at the category that takes a deleted one's place. */
export async function reassignBankCategory(book: Book, from: string, to: string | null) {
  for (const rule of await book.list('merchantRules', { where: { categoryId: from } })) {
    if (to) book.update('merchantRules', rule, { categoryId: to });
    else book.remove('merchantRules', rule);
  }
  const rows = await book.list('transactions', { where: { bank: { suggestedCategoryId: from } } });
  for (const row of rows.filter(isBankRow)) updateBankRow(book, row, { suggestedCategoryId: to });
}
