import { merchantDisplayName } from '../bank/merchantName';
import { foldText } from '../text/userText';
import type { Transaction } from './transaction';

/** What a row is called: the user's note, or else the merchant. Empty when it has neither. */
export const transactionTitle = ({ note, bank }: Transaction): string =>
  note || (bank ? merchantDisplayName(bank.description) : '');

/** Rows with one key were paid to the same place, however the user or the bank wrote its name. */
export const payeeKey = ({ note, bank }: Transaction): string =>
  bank?.merchant || foldText(note).replace(/[\s'’.,&-]/g, '');

export const payeeName = (transaction: Transaction): string =>
  transaction.bank?.merchant ? merchantDisplayName(transaction.bank.description) : transaction.note;
