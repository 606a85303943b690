import { merchantDisplayName } from '../bank/merchantName';
import type { Transaction } from './transaction';

/** Accents, spaces and punctuation. */
const NOT_PART_OF_A_NAME = /[\u0300-\u036f\s'’.,&-]+/g;

/** What a row is called: the user's note, or else the merchant. Empty when it has neither. */
export const transactionTitle = ({ note, bank }: Transaction): string =>
  note || (bank ? merchantDisplayName(bank.description) : '');

/** Rows with one key were paid to the same place, however the user or the bank wrote its name. */
export const payeeKey = ({ note, bank }: Transaction): string =>
  bank?.merchant || note.normalize('NFD').replace(NOT_PART_OF_A_NAME, '').toLowerCase();

export const payeeName = (transaction: Transaction): string =>
  transaction.bank?.merchant ? merchantDisplayName(transaction.bank.description) : transaction.note;

/** The bank's side of each merged pair among these rows, by the id of its manual entry. */
export function bankSidesOf(transactions: readonly Transaction[]): Map<string, Transaction> {
  const sides = new Map<string, Transaction>();
  for (const row of transactions) if (row.bank && row.mergedWith) sides.set(row.mergedWith.id, row);
  return sides;
}

/** For showing rows: a merged entry that has no note goes by its merchant's name. */
export function namedByBank(
  transaction: Transaction,
  bankSide: Transaction | undefined,
): Transaction {
  return bankSide && !transaction.note
    ? { ...transaction, note: transactionTitle(bankSide) }
    : transaction;
}
