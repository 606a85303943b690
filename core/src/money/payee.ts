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
