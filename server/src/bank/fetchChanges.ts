import {
  AggregatorError,
  providerAccountSchema,
  type ProviderPage,
  providerPageSchema,
} from '@planner/core/bank/aggregator';

import type { Services } from '../services';
import { askAggregator } from './askAggregator';

const MAX_RESTARTS = 3;
/** Stops an aggregator that never says that it is done. */
const MAX_PAGES = 2000;

type OnPage = (rowsSoFar: number) => Promise<void>;

async function readToEnd(services: Services, token: string, since: string | null, onPage: OnPage) {
  const pages: ProviderPage[] = [];
  let [cursor, rowCount] = [since, 0];
  while (pages.length < MAX_PAGES) {
    const reply = await askAggregator(services, (bank) => bank.listTransactions(token, cursor));
    const page = providerPageSchema.parse(reply);
    pages.push(page);
    cursor = page.cursor;
    if (!page.hasMore) return { pages, cursor };
    await onPage((rowCount += page.rows.length));
  }
  throw new AggregatorError('unavailable');
}

/** Every page after `since`. Nothing is saved until they have all come. */
export async function fetchPages(
  services: Services,
  token: string,
  since: string | null,
  onPage: OnPage,
): Promise<{ pages: ProviderPage[]; cursor: string }> {
  for (let restarts = 0; ; restarts++) {
    try {
      return await readToEnd(services, token, since, onPage);
    } catch (fault) {
      const mustRestart = fault instanceof AggregatorError && fault.failure === 'restart';
      if (!mustRestart || restarts === MAX_RESTARTS) throw fault;
    }
  }
}

export const fetchAccounts = async (services: Services, token: string) =>
  providerAccountSchema
    .array()
    .parse(await askAggregator(services, (bank) => bank.listAccounts(token)));
