import type { BankRow } from './bankRow';
import { daysApart } from './nearby';
import { POSTING_DAYS } from './pairCandidates';

function keepsCategory(known: BankRow, arrived: BankRow): boolean {
  if (known.type !== arrived.type) return false;
  if (known.bank.categorySource === 'user') return true;
  return !known.bank.isPending && known.bank.merchant === arrived.bank.merchant;
}

/** A correction that the user did not apply to past rows must not reach them through a sync. */
function categoryOf(known: BankRow, arrived: BankRow) {
  if (!keepsCategory(known, arrived)) return arrived;
  const isAutomatic = (row: BankRow) => row.bank.categorySource === 'automatic';
  return isAutomatic(known) && isAutomatic(arrived) && arrived.categoryId ? arrived : known;
}

/** `known` with the bank's new facts. Its id, its pair and the user's word stay. */
export function succeed(known: BankRow, arrived: BankRow): BankRow {
  const { providerId, description, merchant, isPending, looksLike, suggestedCategoryId } =
    arrived.bank;
  const filed = categoryOf(known, arrived);
  const hasPosted = known.bank.isPending && !isPending;
  const asPending = {
    providerId: known.bank.providerId,
    date: known.date,
    amountCents: known.amountCents,
  };
  // After a long hold the rules no longer reach back to the pending date, so the pair is fixed.
  const isLongHold = hasPosted && daysApart(known.date, arrived.date) > POSTING_DAYS;
  return {
    ...known,
    type: arrived.type,
    amountCents: arrived.amountCents,
    currency: arrived.currency,
    date: arrived.date,
    categoryId: filed.categoryId,
    mergedWith:
      isLongHold && known.mergedWith ? { ...known.mergedWith, state: 'fixed' } : known.mergedWith,
    bank: {
      ...known.bank,
      providerId,
      description,
      merchant,
      isPending,
      looksLike,
      suggestedCategoryId,
      categorySource: filed.bank.categorySource,
      isRefund: known.bank.isRefund && arrived.type === 'income',
      whilePending: hasPosted ? asPending : known.bank.whilePending,
    },
  };
}

/** A posted row that was stored before its pending one went. What the user said of either stays. */
export function absorb(pending: BankRow, posted: BankRow): BankRow {
  const replaced = succeed(pending, posted);
  const filed = posted.bank.categorySource === 'user' ? posted : replaced;
  const keepsOwnPair = posted.mergedWith?.state === 'fixed' || !pending.mergedWith;
  return {
    ...posted,
    categoryId: filed.categoryId,
    note: posted.note || pending.note,
    mergedWith: keepsOwnPair ? posted.mergedWith : replaced.mergedWith,
    bank: {
      ...posted.bank,
      whilePending: replaced.bank.whilePending,
      categorySource: filed.bank.categorySource,
      transferMark: posted.bank.transferMark ?? pending.bank.transferMark,
      isHidden: posted.bank.isHidden || pending.bank.isHidden,
    },
  };
}
