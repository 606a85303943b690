import { existsSync, utimesSync } from 'node:fs';
import { join } from 'node:path';
import { setTimeout as sleep } from 'node:timers/promises';

import { expect, test } from 'vitest';

import { apiUser, signUpAt } from '../../server/src/testing/apiUser';
import { randomInts } from '../../server/src/testing/randomInts';
import { expenseRequest, launch, newFolder, PATIENTLY, sortedIds } from '../testing/trial';

const KILLS = Number(process.env.KILLS ?? 5);
const BOOT_KILLS = Math.ceil(KILLS / 5);
const WRITERS = 4;

/** Saves the ten seconds that a dead process's lock takes to go stale. */
function ageLock(dataDir: string) {
  const lock = join(dataDir, 'database.lock');
  if (existsSync(lock)) utimesSync(lock, 0, 0);
}

test(
  `${KILLS} kills, first boot included, lose no acknowledged write`,
  { timeout: KILLS * 60_000 },
  async () => {
    const between = randomInts(1);
    let env = { DATA_DIR: '' };

    for (let kill = 0; kill < BOOT_KILLS; kill++) {
      env = { DATA_DIR: newFolder() };
      const booting = launch({ env });
      // By turns while the folder is being built, and while it is being migrated.
      const stage = join(env.DATA_DIR, kill % 2 === 0 ? 'database.new/PG_VERSION' : 'database');
      const hasReached = () => existsSync(stage) || existsSync(join(env.DATA_DIR, 'database'));
      await expect.poll(hasReached, { ...PATIENTLY, interval: 2 }).toBe(true);
      await sleep(between(0, 400));
      await booting.stop('SIGKILL');
      ageLock(env.DATA_DIR);
      const next = launch({ env });
      await signUpAt(await next.url);
      await next.stop();
    }

    let server = launch({ env });
    let user = await signUpAt(await server.url);
    const sent: string[] = [];

    for (let kill = BOOT_KILLS; kill < KILLS; kill++) {
      const acknowledged: string[] = [];
      const writeUntilCutOff = async () => {
        for (;;) {
          const request = expenseRequest(`expense-${sent.length}`);
          sent.push(request.edit.id);
          try {
            await user.api.sync.edit(request);
            acknowledged.push(request.edit.id);
          } catch (fault) {
            expect(fault).not.toHaveProperty('status');
            return request;
          }
        }
      };
      const writers = Promise.all(Array.from({ length: WRITERS }, writeUntilCutOff));
      await expect.poll(() => acknowledged.length, PATIENTLY).toBeGreaterThan(0);
      await sleep(between(0, 300));
      await server.stop('SIGKILL');
      const cutOff = await writers;

      // The first restart waits for the lock, as a real one does.
      if (kill > BOOT_KILLS) ageLock(env.DATA_DIR);
      server = launch({ env });
      user = apiUser(await server.url, user);
      expect(sortedIds(await user.rows('transactions'))).toEqual(
        expect.arrayContaining(acknowledged),
      );

      // A write that was cut off is stored once when it is sent again, whether or not it had landed.
      for (const request of cutOff) await user.api.sync.edit(request);
      expect(sortedIds(await user.rows('transactions'))).toEqual([...sent].sort());
    }
  },
);
