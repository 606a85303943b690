import { defineTable, UNDATED } from '../sync/defineTable';
import { monthOf } from '../time/days';
import { billInstanceSchema, billSchema } from './bill';
import { categorySchema } from './category';
import { transactionSchema } from './transaction';

export const moneyTables = {
  categories: defineTable(categorySchema),
  transactions: defineTable(transactionSchema, (transaction) => monthOf(transaction.date)),
  bills: defineTable(billSchema),
  // Unpaid instances carry forward, so they stay at hand whichever month is open.
  billInstances: defineTable(billInstanceSchema, ({ status, month }) =>
    status === 'paid' ? month : UNDATED,
  ),
};
