import type { CategoryIndex } from '../money/category';
import type { ProviderRow } from './aggregator';
import type { BankRow } from './bankRow';
import { merchantKey } from './merchantName';
import { merchantRuleId } from './merchantRules';
import type { BankDetails } from './transactionDetails';
import { readsAsTransfer } from './transfers';

export interface Filing {
  categories: CategoryIndex;
  /** Category ids by merchant rule id. */
  learned: ReadonlyMap<string, string>;
  /** A default category's id from the merchant's name alone, or null when unsure. */
  categoryOfMerchant: (description: string) => string | null;
}

/** Turns provider rows into new transactions: the user's corrections, then hint, then merchant. */
export function rowReader({ categories, learned, categoryOfMerchant }: Filing) {
  const readings = new Map<string, ReturnType<typeof read>>();
  const read = (description: string) => ({
    merchant: merchantKey(description),
    brand: categories.get(categoryOfMerchant(description) ?? ''),
    saysTransfer: readsAsTransfer(description),
  });

  return (row: ProviderRow, id: string, accountId: string): BankRow => {
    const reading = readings.get(row.description) ?? read(row.description);
    readings.set(row.description, reading);
    const { merchant, brand, saysTransfer } = reading;
    const type = row.amountCents < 0 ? 'expense' : 'income';
    const hinted = categories.get(row.hint ?? '');
    const suggested = [hinted, brand].find(
      (category) => category && (type === 'income' || category.kind === 'expense'),
    );

    let looksLike: BankDetails['looksLike'] = saysTransfer && !hinted ? 'transfer' : null;
    if (row.hint === 'transfer') looksLike = 'transfer';
    else if (type === 'income') {
      if (row.hint === 'refund' || hinted?.kind === 'expense') looksLike = 'refund';
      else if (suggested?.kind === 'income') looksLike = 'income';
    }
    // A shop's name on money in proves no refund: it may be wages. The refund rule decides.
    const isUsable = suggested?.kind === 'expense' || looksLike === 'income';
    const suggestedCategoryId = (isUsable && suggested?.id) || null;
    const automatic = type === 'expense' || looksLike === 'income' ? suggestedCategoryId : null;
    const learnedId = learned.size > 0 ? learned.get(merchantRuleId(type, merchant)) : undefined;

    return {
      id,
      type,
      amountCents: Math.abs(row.amountCents),
      currency: row.currency,
      date: row.date,
      categoryId: learnedId ?? automatic,
      note: '',
      accountId,
      billInstanceId: null,
      mergedWith: null,
      keptApart: false,
      bank: {
        providerId: row.id,
        description: row.description,
        merchant,
        isPending: row.isPending,
        whilePending: null,
        looksLike,
        suggestedCategoryId,
        categorySource: learnedId ? 'learned' : 'automatic',
        transferMark: null,
        isHidden: false,
        rejectedBillInstanceIds: [],
        isTransfer: false,
        isRefund: false,
        purchase: null,
        refunds: [],
      },
    };
  };
}
