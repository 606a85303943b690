import { defineTable } from '../sync/defineTable';
import { bankAccountSchema, bankLinkSchema } from './link';
import { merchantRuleSchema } from './merchantRules';

export const bankTables = {
  bankLinks: defineTable(bankLinkSchema),
  bankAccounts: defineTable(bankAccountSchema),
  merchantRules: defineTable(merchantRuleSchema),
};
