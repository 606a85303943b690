import { randomUUID } from 'node:crypto';
import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import { onTestFinished } from 'vitest';

import { spawnPlanner } from '../../server/src/testing/serverProcess';
import { createPostgresDatabase, POSTGRES_URL } from '../../server/src/testing/testDatabase';

// Whatever these make is cleared away when the test ends.

export function newFolder(): string {
  const folder = mkdtempSync(join(tmpdir(), 'planner-trial-'));
  onTestFinished(() => rmSync(folder, { recursive: true, force: true }));
  return folder;
}

export async function newPostgresDatabase(): Promise<string> {
  const { url, drop } = await createPostgresDatabase(POSTGRES_URL as string);
  onTestFinished(drop);
  return url;
}

export const launch: typeof spawnPlanner = (options) => {
  const planner = spawnPlanner(options);
  onTestFinished(async () => void (await planner.stop('SIGKILL')));
  return planner;
};

export const THROUGH_WATCHED_DISK = ['--import', new URL('./disk.js', import.meta.url).href];

/** A request for `api.sync.edit`. Its key is its own, so it can be sent again. */
export const expenseRequest = (id: string) => ({
  key: randomUUID(),
  edit: {
    action: 'transaction.create' as const,
    id,
    fields: {
      type: 'expense' as const,
      amountCents: 1250,
      date: '2027-01-05',
      categoryId: 'food',
      note: '',
      accountId: null,
    },
  },
});

export const sortedIds = (rows: { id: string }[]) => rows.map(({ id }) => id).sort();

/** For `expect.poll`, on a busy machine. */
export const PATIENTLY = { timeout: 60_000, interval: 200 };
