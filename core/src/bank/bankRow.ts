import type { Transaction } from '../money/transaction';
import type { Book } from '../sync/book';
import { monthOf } from '../time/days';
import type { BankDetails, RowRef } from './transactionDetails';

export type BankRow = Transaction & { bank: BankDetails };

export const isBankRow = (row: Transaction): row is BankRow => row.bank !== null;

/** Neither hidden nor a transfer: money that really came in or went out. */
export const isRealMoney = ({ bank }: BankRow): boolean => !bank.isHidden && !bank.isTransfer;

export const carriesUsersWord = ({ bank, note, mergedWith }: BankRow): boolean =>
  bank.categorySource === 'user' ||
  bank.transferMark !== null ||
  bank.isHidden ||
  bank.rejectedBillInstanceIds.length > 0 ||
  note !== '' ||
  mergedWith?.state === 'fixed';

export const refTo = ({ id, date }: RowRef): RowRef => ({ id, date });

export const followRef = (book: Book, { id, date }: RowRef) =>
  book.get('transactions', id, monthOf(date));

/** `row` must be the book's latest version, since its details are written back whole. */
export function updateBankRow(
  book: Book,
  row: BankRow,
  details: Partial<BankDetails>,
  fields: Partial<Omit<Transaction, 'bank'>> = {},
): BankRow {
  const bank = { ...row.bank, ...details };
  return { ...book.update('transactions', row, { ...fields, bank }), bank };
}

export const compareText = (a: string, b: string): number => (a < b ? -1 : a > b ? 1 : 0);

/** Orders rows by what they say, so that no result depends on the provider's ids or order. */
export function byContent(a: Transaction, b: Transaction): number {
  return (
    compareText(a.date, b.date) ||
    a.amountCents - b.amountCents ||
    compareText(a.bank?.description ?? a.note, b.bank?.description ?? b.note) ||
    compareText(a.accountId ?? '', b.accountId ?? '') ||
    compareText(a.id, b.id)
  );
}
