import { timingAt } from '@planner/core/schedule/testing/rows';
import { eq } from 'drizzle-orm';
import { afterAll, beforeAll, expect, test } from 'vitest';

import { users } from '../../server/src/auth/tables';
import { transactions } from '../../server/src/money/tables';
import { startTestServer, type TestServer } from '../../server/src/testing/testServer';
import { Device } from './testing/device';
import { addActivity, addExpense, changeExpense } from './testing/edits';

let server: TestServer;
beforeAll(async () => {
  server = await startTestServer({ now: '2027-01-01T12:00:00Z' });
});
afterAll(() => server.stop());

async function signedUp() {
  const user = await server.signUp();
  return { user, device: await (await new Device(server, user.token).start()).synced() };
}

const ids = (rows) => rows.map(({ id }) => id).sort();
const statuses = (device: Device) => device.state.outbox.map(({ state }) => state.status);

test('an offline edit shows at once, outlives a restart, and is sent on reconnecting', async () => {
  const { user, device } = await signedUp();
  device.goOffline();
  await device.replica.commit(addExpense('a'));
  await (await device.start()).synced();
  expect(ids(await device.rows('transactions'))).toEqual(['a']);
  expect(device.state.syncFault.code).toBe('needsConnection');

  device.goOnline();
  await device.synced();
  expect(ids(await user.rows('transactions'))).toEqual(['a']);
  expect(device.state).toMatchObject({ outbox: [], syncFault: null });
});

test.each([
  ['a Wi-Fi portal', () => new Response('<p>Log in', { headers: { 'content-type': 'text/html' } })],
  ["a proxy's 404", () => new Response('Not found', { status: 404 })],
  ["a proxy's 401", () => Response.json({ error: 'Who are you?' }, { status: 401 })],
])('%s neither accepts an edit, refuses it nor signs out', async (_, reply) => {
  const { device } = await signedUp();
  device.network = async () => reply();
  await device.replica.commit(addExpense('a'));
  await device.synced();
  expect([statuses(device), device.isSignedOut]).toEqual([['queued'], false]);
});

test('a refused edit takes its dependants to Needs attention, and a fix brings them back', async () => {
  const { user, device } = await signedUp();
  await user.edit(addActivity('elsewhere', '2027-01-05T10:00'));
  await device.replica.commit(addActivity('mine', '2027-01-05T10:30'));
  await device.replica.commit({
    action: 'activity.markDone',
    id: 'mine',
    day: '2027-01-05',
    done: true,
  });
  await device.replica.commit(addExpense('unrelated'));
  await device.synced();
  expect(statuses(device)).toEqual(['refused', 'waiting']);
  expect(ids(await device.rows('activities'))).toEqual(['elsewhere']);
  expect(ids(await user.rows('transactions'))).toEqual(['unrelated']);

  await device.replica.commit(addActivity('mine', '2027-01-05T14:00'), device.state.outbox[0].key);
  await device.synced();
  expect(device.state.outbox).toEqual([]);
  expect((await user.rows('activities')).find(({ id }) => id === 'mine')).toMatchObject({
    timing: timingAt('2027-01-05T14:00'),
    done: true,
  });
});

test('a conflict on one field holds back only the edits to that field', async () => {
  const { user, device } = await signedUp();
  await user.edit(addExpense('a'));
  await device.synced();
  await user.edit(changeExpense('a', { note: { from: '', to: 'theirs' } }));
  await device.replica.commit(changeExpense('a', { note: { from: '', to: 'mine' } }));
  await device.replica.commit(changeExpense('a', { amountCents: { from: 1250, to: 99 } }));
  await device.replica.commit(changeExpense('a', { note: { from: 'mine', to: 'mine again' } }));
  await device.synced();
  expect(statuses(device)).toEqual(['refused', 'waiting']);
  expect(await device.rows('transactions')).toMatchObject([{ note: 'theirs', amountCents: 99 }]);

  await device.replica.discard(device.state.outbox[0].key);
  expect(device.state.outbox).toEqual([]);
});

test('two tabs share one outbox, and check against each other’s unsent edits', async () => {
  const { user, device: first } = await signedUp();
  const second = await new Device(server, user.token, first.disk).start();
  const tabs = [first, second];
  await Promise.all(
    ['a', 'b', 'c', 'd'].map((id, at) => tabs[at % 2].replica.commit(addExpense(id))),
  );
  await first.replica.commit(addActivity('first', '2027-01-05T10:00'));
  await expect(second.replica.commit(addActivity('second', '2027-01-05T10:30'))).rejects.toThrow();

  await Promise.all(tabs.map((tab) => tab.synced()));
  for (const tab of tabs) {
    expect(ids(await tab.rows('transactions'))).toEqual(['a', 'b', 'c', 'd']);
    expect(tab.state.outbox).toEqual([]);
  }
});

test('a first sync brings the nearest months first, and the others show as loading', async () => {
  const user = await server.signUp();
  await user.edit(addExpense('old', { date: '2019-05-01' }));
  await user.edit(addExpense('new'));
  const device = await new Device(server, user.token).start();
  const arrivals = new Set();
  device.replica.state.subscribe(() => {
    const arrived = (month) => device.replica.rows.hasArrived({ from: month, to: month });
    arrivals.add(`${arrived('2027-01')} ${arrived('2019-05')}`);
  });
  await device.synced();
  expect([...arrivals]).toEqual(['false false', 'true false', 'true true']);
});

test('start-up reads no month, and an edit writes only its own', async () => {
  const { user, device } = await signedUp();
  await user.edit(addExpense('old', { date: '2019-05-01' }));
  await device.synced();
  const { cacheStore } = device.disk;
  const { read, write } = cacheStore;
  const [readKeys, writtenKeys] = [[], []];
  cacheStore.read = (keys) => (readKeys.push(...keys), read(keys));
  cacheStore.write = (entries) => (
    writtenKeys.push(...entries.map(([key]) => key)),
    write(entries)
  );

  await (await device.start()).replica.commit(addExpense('new'));
  await device.synced();
  expect(readKeys.filter((key) => /\d{4}-\d\d/.test(key))).toEqual([]);
  expect(writtenKeys).toEqual(['transactions/2027-01', 'index']);
});

test.each(['index', 'transactions/2027-01', 'categories/undated'])(
  'a damaged %s is reported and fetched again, and the outbox is kept',
  async (key) => {
    const { user, device } = await signedUp();
    await user.edit(addExpense('cached'));
    await (await device.synced()).replica.commit(addExpense('unsent'));
    device.disk.cacheStore.contents.set(key, '[{"cut sho');

    await (await device.start()).rows('transactions');
    expect(device.state.storageProblem).toBe('damaged');
    await device.synced();
    expect(ids(await device.rows('transactions'))).toEqual(['cached', 'unsent']);
    expect(ids(await device.rows('categories'))).toEqual(ids(await user.rows('categories')));
  },
);

test('a full cache is reported, the app goes on, and it is saved once there is room', async () => {
  const { user, device } = await signedUp();
  device.disk.cacheStore.writesLeft = 0;
  await user.edit(addExpense('a'));
  await device.synced();
  expect(device.state.storageProblem).toBe('full');
  expect(ids(await device.rows('transactions'))).toEqual(['a']);

  device.disk.cacheStore.writesLeft = Infinity;
  expect((await device.synced()).state.storageProblem).toBeNull();
  expect(ids(await (await device.start()).rows('transactions'))).toEqual(['a']);
});

test('an edit that cannot be written to disk is refused, not shown', async () => {
  const { device } = await signedUp();
  device.disk.outboxStore.writesLeft = 0;
  await expect(device.replica.commit(addExpense('a'))).rejects.toMatchObject({
    code: 'deviceStorageFailed',
  });
  expect(await device.rows('transactions')).toEqual([]);
});

test('after the server is restored from a backup, the device drops what the backup lacks', async () => {
  const { user, device } = await signedUp();
  await user.edit(addExpense('lost', { date: '2026-03-01' }));
  await device.synced();
  await server.services.db.transaction(async (tx) => {
    await tx.delete(transactions).where(eq(transactions.userId, user.userId));
    await tx
      .update(users)
      .set({ changeSeq: 1e9, oldestCursor: 1e9 })
      .where(eq(users.id, user.userId));
  });
  await device.replica.commit(addExpense('unsent'));
  expect(ids(await (await device.synced()).rows('transactions'))).toEqual(['unsent']);
});
