import { deepEqual } from 'fast-equals';

import type { Book } from '../sync/book';
import { addDays, type Day, monthOf } from '../time/days';
import { type BankRow, byContent, followRef, isBankRow, refTo, updateBankRow } from './bankRow';
import { daysApart, groupBy } from './nearby';
import type { Scope } from './scope';
import type { RowRef } from './transactionDetails';

/** How long after a purchase money from its merchant is taken for a refund. */
const REFUND_DAYS = 366;

const merchantKeyOf = (row: BankRow) => row.currency + row.bank.merchant;

/** Each credit's latest earlier purchase from its merchant, one of the same amount if any. */
function findPurchases(merchantRows: BankRow[], purchaseOf: Map<BankRow, BankRow>) {
  const latestOfAmount = new Map<number, BankRow>();
  let latest: BankRow | undefined;
  const debitsFirst = (a: BankRow, b: BankRow) =>
    (a.date === b.date && Number(a.type === 'income') - Number(b.type === 'income')) ||
    byContent(a, b);
  for (const row of merchantRows.sort(debitsFirst)) {
    if (row.type === 'expense') {
      latestOfAmount.set(row.amountCents, (latest = row));
    } else if (row.bank.looksLike !== 'income') {
      const purchase = [latestOfAmount.get(row.amountCents), latest].find(
        (earlier) => earlier && daysApart(earlier.date, row.date) <= REFUND_DAYS,
      );
      if (purchase) purchaseOf.set(row, purchase);
    }
  }
}

/**
 * Links credits dated `since` or later to their purchases, and returns the credits that changed.
 * Only an import can change these links, so no other edit has to read a year of rows.
 */
export async function linkRefunds(book: Book, since: Day): Promise<BankRow[]> {
  const from = monthOf(addDays(since, -REFUND_DAYS));
  const rows = (await book.list('transactions', { from, where: { bank: {} } })).filter(isBankRow);
  const purchaseOf = new Map<BankRow, BankRow>();
  const named = rows.filter(({ bank }) => bank.merchant);
  for (const merchantRows of groupBy(named, merchantKeyOf).values()) {
    if (merchantRows.some(({ type }) => type === 'income')) findPurchases(merchantRows, purchaseOf);
  }
  const creditsOf = new Map<BankRow, RowRef[]>();
  for (const [credit, purchase] of purchaseOf) {
    if (credit.date < since) continue;
    creditsOf.set(purchase, [...(creditsOf.get(purchase) ?? []), refTo(credit)]);
  }

  const changed: BankRow[] = [];
  for (const row of rows) {
    const found = purchaseOf.get(row);
    const purchase = row.date < since ? row.bank.purchase : found ? refTo(found) : null;
    const refunds = row.bank.refunds
      .filter(({ date }) => date < since)
      .concat(creditsOf.get(row) ?? []);
    if (deepEqual(purchase, row.bank.purchase) && deepEqual(refunds, row.bank.refunds)) continue;
    const updated = updateBankRow(book, row, { purchase, refunds });
    if (row.type === 'income') changed.push(updated);
  }
  return changed;
}

type Follow = (ref: RowRef | null) => ReturnType<typeof followRef>;

async function fileCredit(book: Book, credit: BankRow, follow: Follow) {
  const { bank } = credit;
  if (bank.categorySource !== 'automatic') return;
  const linked = await follow(bank.purchase);
  const purchase = linked?.bank?.isTransfer ? undefined : linked;
  const isRefund = purchase !== undefined || bank.looksLike === 'refund';
  const countedAs = (await follow(purchase?.mergedWith ?? null)) ?? purchase;
  const categoryId =
    countedAs?.categoryId ??
    (isRefund || bank.looksLike === 'income' ? bank.suggestedCategoryId : null);
  if (isRefund !== bank.isRefund || categoryId !== credit.categoryId) {
    updateBankRow(book, credit, { isRefund }, { categoryId });
  }
}

/** Files each refund where its purchase counts, so that the two cancel out. */
export async function fileRefunds(book: Book, scope: Scope): Promise<void> {
  const rows = await book.list('transactions', scope.months(0));
  const byId = new Map(rows.map((row) => [row.id, row]));
  const follow: Follow = async (ref) =>
    ref ? (byId.get(ref.id) ?? followRef(book, ref)) : undefined;

  const credits = new Map<string, RowRef>();
  for (const row of rows.filter(isBankRow).filter(scope.touches(0))) {
    for (const ref of row.type === 'income' ? [row] : row.bank.refunds) credits.set(ref.id, ref);
  }
  for (const ref of credits.values()) {
    const credit = await follow(ref);
    if (credit && isBankRow(credit)) await fileCredit(book, credit, follow);
  }
}
