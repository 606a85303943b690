import { Refusal } from '@planner/core/refusals/refusal';
import { readOccurrences } from '@planner/core/schedule/readSchedule';
import { MemoryAccount } from '@planner/core/sync/testing/memoryAccount';
import { DAY_MS } from '@planner/core/time/days';
import fc from 'fast-check';
import { afterAll, beforeAll, expect, test } from 'vitest';

import { startSession } from '../../server/src/auth/sessions';
import { readRows } from '../../server/src/sync/storedRows';
import { apiClient } from '../../server/src/testing/apiUser';
import { startTestServer, type TestServer } from '../../server/src/testing/testServer';
import { Device, everyRow } from './testing/device';
import { type Chance, PLANNED_WINDOW, randomEdit } from './testing/randomEdit';

const RUNS = Number(process.env.SYNC_RUNS ?? 12);
const STEPS = 50;

let server: TestServer;
beforeAll(async () => {
  server = await startTestServer({ env: { REQUESTS_PER_MINUTE: '1000000' } });
});
afterAll(() => server.stop());

const unlessRefused = (fault: unknown) => {
  if (!(fault instanceof Refusal)) throw fault;
};

async function liveThrough(chance: Chance) {
  const user = await server.signUp({ displayName: 'Tester' });
  const signIn = async () => {
    const account = { id: user.userId, email: user.email };
    const { db, now } = server.services;
    return (await db.statement((tx) => startSession(tx, account, now()))).token;
  };
  /** Keys of the edits that a user saved and did not discard. */
  const saved = new Set<string>();
  /** The edits that the server applied, in its order. */
  const applied = new Map();
  let isCalm = true;
  let ids = 0;

  async function saveAnEdit(device: Device) {
    if (!device.replica.rows.profile()) return;
    const edit = await randomEdit(device, chance, `id${++ids}`);
    if (edit) await device.replica.commit(edit).catch(unlessRefused);
    for (const { key } of device.state.outbox) saved.add(key);
  }

  const poorNetwork = (device: Device) => async (request: Request) => {
    const fate = isCalm ? -1 : chance.below(16);
    if (fate === 0) throw new TypeError('The request was dropped');
    if (fate === 1) return new Response('Bad gateway', { status: 502 });
    const sent = request.url.endsWith('/edits') && (await request.clone().json());
    const response = await fetch(request);
    if (sent && response.ok && !applied.has(sent.key)) applied.set(sent.key, sent.edit);
    if (fate === 2 || fate === 3) throw new TypeError('The reply was lost');
    if (fate === 4) await saveAnEdit(device);
    return response;
  };

  async function comeBack(device: Device) {
    if (device.isSignedOut) {
      await device.disk.cacheStore.clear();
      [device.token, device.isSignedOut] = [await signIn(), false];
    }
    device.disk.cacheStore.writesLeft = device.disk.outboxStore.writesLeft = Infinity;
    await device.start();
  }

  const devices: Device[] = [];
  for (const clockErrorDays of [0, -400, 400]) {
    const device = new Device(server, await signIn());
    device.network = poorNetwork(device);
    device.clockErrorMs = clockErrorDays * DAY_MS;
    devices.push(await (await device.start()).synced());
  }

  isCalm = false;
  for (let step = 0; step < STEPS; step++) {
    const device = chance.pick(devices);
    const event = chance.below(24);
    const refused = chance.pick(device.state.outbox.filter((it) => it.state.status === 'refused'));
    if (event < 13) await saveAnEdit(device);
    else if (event < 19) await device.synced();
    else if (event === 19) await comeBack(device);
    else if (event === 20)
      await apiClient(server.url, device.token)
        .auth.signOut()
        .catch(() => {});
    else if (event === 21) {
      // The app is killed partway through a sync's writes.
      chance.pick([device.disk.cacheStore, device.disk.outboxStore]).writesLeft = chance.below(3);
      await comeBack(await device.synced());
    } else if (refused && event === 22) {
      await device.replica.commit(refused.edit, refused.key).catch(unlessRefused);
    } else if (refused) {
      const before = device.state.outbox;
      await device.replica.discard(refused.key);
      for (const entry of before) if (!device.state.outbox.includes(entry)) saved.delete(entry.key);
    }
    if (device.isSignedOut) await comeBack(device);
  }

  isCalm = true;
  for (const device of [...devices, ...devices]) {
    if ((await device.synced()).isSignedOut) await comeBack(device).then(() => device.synced());
  }
  return { user, devices, saved, applied };
}

async function expectNoOverlap(account: MemoryAccount) {
  const occurrences = await readOccurrences(account, PLANNED_WINDOW);
  expect(occurrences.filter(({ start }, at) => start < occurrences[at - 1]?.end)).toEqual([]);
}

test(
  `three devices on a poor network converge, over ${RUNS} runs`,
  async () => {
    const seen = { applied: 0, needingAttention: 0 };
    const property = fc.asyncProperty(fc.noBias(fc.infiniteStream(fc.nat())), async (numbers) => {
      const below = (limit: number) => numbers.next().value % limit;
      const chance: Chance = { below, pick: (items) => items[below(items.length)] };
      const { user, devices, saved, applied } = await liveThrough(chance);

      // The server holds what applying each accepted edit once gives, and none left an overlap.
      const reference = new MemoryAccount(server.clock.now);
      for (const edit of applied.values()) {
        await reference.edit(edit);
        await expectNoOverlap(reference);
      }
      const onServer = await readRows(server.services.db, user.userId, everyRow);
      expect(onServer).toEqual(await everyRow(reference));

      for (const device of devices) {
        expect(await everyRow(device.replica.rows)).toEqual(onServer);
        expect(await everyRow((await device.start()).replica.rows)).toEqual(onServer);
      }
      const left = devices.flatMap((device) => device.state.outbox);
      expect(left.filter(({ state }) => ['queued', 'sent'].includes(state.status))).toEqual([]);
      expect([...applied.keys(), ...left.map(({ key }) => key)].sort()).toEqual([...saved].sort());
      seen.applied += applied.size;
      seen.needingAttention += left.length;
    });
    const seed = Number(process.env.SEED ?? 1);
    await fc.assert(property, { seed, numRuns: RUNS, endOnFailure: true });

    console.log(`${seen.applied} edits applied, ${seen.needingAttention} in Needs attention`);
    expect(Math.min(seen.applied, seen.needingAttention)).toBeGreaterThan(0);
  },
  RUNS * 20_000,
);
