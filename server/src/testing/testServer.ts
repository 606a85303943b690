import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import type { SignUp } from '@planner/core/account/credentials';

import { createApp } from '../app';
import { runDueJobs } from '../jobs/runner';
import { createServices, type Services } from '../services';
import { readSettings } from '../settings';
import { apiClient, signUpAt } from './apiUser';
import { openTestDatabase } from './testDatabase';

interface Options {
  now?: string;
  env?: Record<string, string>;
  services?: Partial<Services>;
}

/** The real server on a loopback port. Its clock stands still, and jobs run only when asked. */
export async function startTestServer({ now = '2027-01-01T12:00:00Z', ...options }: Options = {}) {
  const dataDir = mkdtempSync(join(tmpdir(), 'planner-test-'));
  const settings = readSettings({ DATA_DIR: dataDir, LOG_LEVEL: 'error', ...options.env });
  const clock = { now: Date.parse(now) };
  const db = options.services?.db ?? (await openTestDatabase());
  const services = { ...createServices(settings, db, () => clock.now), ...options.services };
  const app = await createApp(services);
  const url = await app.listen({ host: '127.0.0.1', port: 0 });
  return {
    url,
    clock,
    services,
    anonymous: apiClient(url),
    signUp: (fields?: Partial<SignUp>) => signUpAt(url, fields),
    runJobs: () => runDueJobs(services),
    async stop() {
      await app.close();
      if (!options.services?.db) await db.close();
      rmSync(dataDir, { recursive: true });
    },
  };
}

export type TestServer = Awaited<ReturnType<typeof startTestServer>>;
