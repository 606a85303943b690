import type { ProviderAccount } from '@planner/core/bank/aggregator';
import type { SampleAccountId, SampleBankId } from '@planner/core/bank/sampleScript';

import { marketOf } from './sampleMarkets';

type Opening = [account: SampleAccountId, mask: string, dollars: number];

const OPENINGS: Record<SampleBankId, Opening[]> = {
  everyday: [
    ['checking', '4821', 3200],
    ['savings', '7730', 8500],
    ['card', '1094', -1100],
  ],
  travel: [
    ['foreign', '2207', 2400],
    ['savings', '5518', 0],
  ],
  empty: [
    ['checking', '0001', 0],
    ['savings', '0002', 0],
    ['card', '0003', 0],
    ['foreign', '0004', 0],
  ],
};

interface Bank {
  id: SampleBankId;
  currency: string;
  closedAccounts: readonly SampleAccountId[];
}

/** A sample bank's accounts, with the balances that they opened with. */
export function sampleAccounts({ id: bankId, currency, closedAccounts }: Bank): ProviderAccount[] {
  const market = marketOf(currency);
  return OPENINGS[bankId].map(([id, mask, dollars]) => ({
    id,
    name: market.accounts[id],
    mask,
    type: id === 'foreign' ? 'checking' : id,
    balanceCents: Math.round(dollars * 100 * (id === 'foreign' ? 1 : market.scale)),
    currency: id !== 'foreign' ? currency : currency === 'EUR' ? 'USD' : 'EUR',
    isClosed: closedAccounts.includes(id) || (bankId === 'travel' && id === 'savings'),
  }));
}
