import type { ApiClient } from '@planner/core/contract/contract';
import { MAX_BUCKETS_PER_CALL } from '@planner/core/contract/sync';
import { type Bucket, UNDATED } from '@planner/core/sync/defineTable';
import { type Month, monthNumber } from '@planner/core/time/days';

import type { Cache } from './cache';

const ROWS_PER_CALL = 4000;

/** The next buckets to fetch, nearest first. The first call is small, so this week shows soon. */
export function nextBuckets(missing: Record<Bucket, number>, thisMonth: Month): Bucket[] {
  const distance = (bucket: Bucket) =>
    bucket === UNDATED ? -1 : Math.abs(monthNumber(bucket) - monthNumber(thisMonth));
  const nearestFirst = Object.keys(missing).sort((a, b) => distance(a) - distance(b));
  if (UNDATED in missing) return nearestFirst.filter((bucket) => distance(bucket) <= 1);
  let rows = 0;
  return nearestFirst
    .slice(0, MAX_BUCKETS_PER_CALL)
    .filter((bucket, at) => (rows += missing[bucket] ?? 0) <= ROWS_PER_CALL || at === 0);
}

/** Brings the cache one page nearer to the server, and tells whether there is more to do. */
export async function pullPage(
  api: ApiClient['sync'],
  cache: Cache,
  thisMonth: Month,
): Promise<boolean> {
  const { cursor, missing } = cache.index;
  const buckets = nextBuckets(missing, thisMonth);
  if (buckets.length > 0)
    await cache.replaceBuckets(buckets, (await api.buckets({ buckets })).rows);

  // After every fetch too: a row that moved between two of them would otherwise show twice.
  const page = cursor === null ? undefined : await api.changes({ cursor });
  if (!page || page.mustRestart) {
    const manifest = await api.manifest();
    await cache.restart(manifest.cursor, manifest.buckets);
    return true;
  }
  await cache.applyFeed(page);
  return page.hasMore || Object.keys(cache.index.missing).length > 0;
}
