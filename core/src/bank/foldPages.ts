import { providerKey, type ProviderPage, type ProviderRef, type ProviderRow } from './aggregator';

/** The last word on each row, so that a repeated page or a row changed twice counts once. */
export function foldPages(pages: readonly Pick<ProviderPage, 'rows' | 'removed'>[]) {
  const rows = new Map<string, ProviderRow>();
  const removed = new Map<string, ProviderRef>();
  for (const page of pages) {
    for (const ref of page.removed) {
      const key = providerKey(ref.accountId, ref.id);
      rows.delete(key);
      removed.set(key, ref);
    }
    for (const row of page.rows) {
      const key = providerKey(row.accountId, row.id);
      removed.delete(key);
      rows.set(key, row);
    }
  }
  return { rows: [...rows.values()], removed: [...removed.values()] };
}
