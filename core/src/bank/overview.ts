import type { CategoryIndex } from '../money/category';
import { postingOf } from '../money/posting';
import type { Transaction } from '../money/transaction';
import { compareText, isBankRow } from './bankRow';
import { accountTypeSchema, type BankAccount } from './link';
import { groupBy } from './nearby';

export interface CurrencyOverview {
  currency: string;
  assetCents: number;
  /** Positive. */
  debtCents: number;
  incomeCents: number;
  spendingCents: number;
}

/**
 * Linked accounts' balances and what `rows` moved through them, by currency with the home one
 * first. A merged row counts here on its bank side; transfers and hidden rows do not count.
 */
export function overviewOf(
  accounts: readonly BankAccount[],
  rows: readonly Transaction[],
  categories: CategoryIndex,
  homeCurrency: string,
): CurrencyOverview[] {
  const overviews = new Map<string, CurrencyOverview>();
  const overviewIn = (currency: string) => {
    const blank = { currency, assetCents: 0, debtCents: 0, incomeCents: 0, spendingCents: 0 };
    const overview = overviews.get(currency) ?? blank;
    overviews.set(currency, overview);
    return overview;
  };
  const linked = accounts.filter(({ linkId }) => linkId !== null);
  for (const { currency, balanceCents, isClosed } of linked) {
    if (isClosed && balanceCents === 0) continue;
    overviewIn(currency)[balanceCents < 0 ? 'debtCents' : 'assetCents'] += Math.abs(balanceCents);
  }
  const linkedIds = new Set(linked.map(({ id }) => id));
  for (const row of rows.filter(isBankRow)) {
    if (!linkedIds.has(row.accountId ?? '')) continue;
    const { kind, cents } = postingOf({ ...row, mergedWith: null }, categories);
    overviewIn(row.currency)[kind === 'income' ? 'incomeCents' : 'spendingCents'] += cents;
  }
  const rank = ({ currency }: CurrencyOverview) => (currency === homeCurrency ? '' : currency);
  const isUsed = ({ currency, ...figures }: CurrencyOverview) =>
    currency === homeCurrency || Object.values(figures).some((cents) => cents !== 0);
  return [...overviews.values()].filter(isUsed).sort((a, b) => compareText(rank(a), rank(b)));
}

const placeOf = ({ isClosed, type, name, mask }: BankAccount) =>
  `${Number(isClosed)} ${accountTypeSchema.options.indexOf(type)} ${name} ${mask}`;

/** Accounts by link id, open ones first. Unlinked accounts are under the empty key. */
export const accountsByLink = (accounts: readonly BankAccount[]) =>
  groupBy(
    [...accounts].sort((a, b) => compareText(placeOf(a), placeOf(b))),
    ({ linkId }) => linkId ?? '',
  );
