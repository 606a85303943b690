import { Refusal } from '@planner/core/refusals/refusal';
import { bucketOf, TABLE_NAMES } from '@planner/core/sync/tables';
import type { MemoryAccount } from '@planner/core/sync/testing/memoryAccount';
import { localLock } from '@Services/localLock';

import { Cache } from '../cache';
import { Replica } from '../replica';
import { memoryStore } from './memoryStore';

/** A real replica that has cached the account's rows and is now offline. */
export async function replicaOver(account: MemoryAccount): Promise<Replica> {
  const cacheStore = memoryStore();
  const cache = new Cache(cacheStore);
  const rows = Object.fromEntries(TABLE_NAMES.map((table) => [table, account.rows(table)]));
  const buckets = TABLE_NAMES.flatMap((table) => rows[table].map((row) => bucketOf(table, row)));
  await cache.restart(0, []);
  await cache.replaceBuckets(buckets, rows);

  const offline = () => Promise.reject(new Refusal('needsConnection'));
  let ids = 0;
  return Replica.open({
    api: { edit: offline, manifest: offline, buckets: offline, changes: offline },
    cacheStore,
    outboxStore: memoryStore(),
    syncLock: localLock(),
    outboxLock: localLock(),
    now: () => account.now,
    newId: () => `key-${++ids}`,
  });
}
