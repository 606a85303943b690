import type { CategoryIndex, CategoryKind } from './category';
import { countedCents, type Transaction } from './transaction';

/** Where a transaction lands in a month's totals. */
export interface Posting {
  kind: CategoryKind;
  /** The top-level category, or null when there is none. */
  categoryId: string | null;
  /** The subcategory, or the category itself when there is none. */
  subcategoryId: string | null;
  /** Negative for a refund, and zero for a row that does not count. */
  cents: number;
}

export function postingOf(transaction: Transaction, categories: CategoryIndex): Posting {
  const category = categories.get(transaction.categoryId ?? '');
  const kind = category?.kind ?? (transaction.bank?.isRefund ? 'expense' : transaction.type);
  const cents = countedCents(transaction);
  return {
    kind,
    categoryId: category ? (category.parentId ?? category.id) : null,
    subcategoryId: category?.id ?? null,
    cents: kind === transaction.type ? cents : 0 - cents,
  };
}
