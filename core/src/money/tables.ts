import { defineTable } from '../sync/defineTable';
import { monthOf } from '../time/days';
import { transactionSchema } from './transaction';

export const moneyTables = {
  transactions: defineTable(transactionSchema, (transaction) => monthOf(transaction.date)),
};
