import { billEdits } from './billEdits';
import { categoryEdits } from './categoryEdits';
import { transactionEdits } from './transactionEdits';

export const moneyEdits = [...transactionEdits, ...categoryEdits, ...billEdits] as const;
