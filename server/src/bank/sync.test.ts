import { randomBytes } from 'node:crypto';

import type { AggregatorService } from '@planner/core/bank/aggregator';
import { MINUTE_MS } from '@planner/core/time/days';
import { eq, sql } from 'drizzle-orm';
import { afterAll, afterEach, beforeAll, beforeEach, expect, test, vi } from 'vitest';

import { makePremium } from '../billing/testing/makePremium';
import { queryRows } from '../db/database';
import { startTestServer, type TestServer } from '../testing/testServer';
import { readConnections } from './connections';
import { removeAllBankLinks } from './removeLinks';
import { sampleLinks } from './sample/tables';
import { SYNC_EVERY_MS } from './syncLink';
import { type BankUser, bankUser, put } from './testing/bankUser';

let server: TestServer;
let aggregator: AggregatorService;
let user: BankUser;
beforeAll(async () => {
  server = await startTestServer({ env: { LOG_LEVEL: 'silent' } });
  aggregator = server.services.aggregator!;
});
beforeEach(async () => {
  user = await bankUser(await server.signUp());
  await user.script([
    put('a', '2026-12-01', -100),
    put('b', '2026-12-02', -200),
    put('c', '2026-12-03', -300),
  ]);
});
afterEach(() => vi.restoreAllMocks());
afterAll(() => server.stop());

const amounts = async () => (await user.rows('transactions')).map((row) => row.amountCents).sort();
const link = async () => (await user.rows('bankLinks'))[0];
const linksAtAggregator = () =>
  server.services.db.statement((tx) => tx.$count(sampleLinks, eq(sampleLinks.userId, user.userId)));
function wait(ms: number) {
  server.clock.now += ms;
  return server.runJobs();
}
async function linkAndImport() {
  const id = await user.link();
  await server.runJobs();
  return id;
}

test('imports on linking once the bank is ready, then by itself', async () => {
  await user.script([{ do: 'answer', calls: ['not_ready'] }]);
  await linkAndImport();
  expect(await link()).toMatchObject({ status: 'importing', lastSync: null });
  await wait(MINUTE_MS);
  expect(await link()).toMatchObject({ status: 'ok', lastSync: server.clock.now, isSample: true });
  await user.script([
    put('old', '2020-01-01', -400),
    { do: 'remove', account: 'checking', id: 'a' },
  ]);
  await wait(SYNC_EVERY_MS);
  expect(await amounts()).toEqual([200, 300, 400]);
  await user.script([put('old', '2026-12-30', -500), { do: 'closeAccount', account: 'checking' }]);
  await user.api.bank.sync();
  expect(await amounts()).toEqual([200, 300, 500]);
  expect(await user.rows('bankAccounts')).toContainEqual(
    expect.objectContaining({ mask: '0001', balanceCents: -1000, isClosed: true }),
  );
});

test('repeated pages, restarts and syncs at once import each row once', async () => {
  await user.script([
    { do: 'setPageSize', rows: 1 },
    { do: 'answer', calls: ['page', 'repeat', 'page', 'restart'] },
  ]);
  await user.link();
  await Promise.all([user.api.bank.sync(), user.api.bank.sync(), server.runJobs()]);
  expect(await amounts()).toEqual([100, 200, 300]);
});

test('a failure between pages saves nothing, and keeps the last data and its time', async () => {
  await linkAndImport();
  const { lastSync } = (await link())!;
  await user.script([
    put('d', '2026-12-04', -400),
    put('e', '2026-12-05', -500),
    { do: 'setPageSize', rows: 1 },
    { do: 'answer', calls: ['page', 'unavailable'] },
  ]);
  await wait(SYNC_EVERY_MS);
  expect(await link()).toMatchObject({ status: 'error', lastSync });
  expect(await amounts()).toHaveLength(3);
  await wait(MINUTE_MS);
  expect(await link()).toMatchObject({ status: 'ok' });
  expect(await amounts()).toHaveLength(5);
});

test('a commit that fails does not move the cursor', async () => {
  const run = (statement: string) =>
    server.services.db.statement((tx) => tx.execute(sql.raw(statement)));
  await run('alter table transactions add constraint broken check (false) not valid');
  await linkAndImport();
  await run('alter table transactions drop constraint broken');
  expect(await user.rows('bankAccounts')).toEqual([]);
  await wait(MINUTE_MS);
  expect(await amounts()).toEqual([100, 200, 300]);
});

test('after a rate limit even a refresh waits, and longer each time', async () => {
  await user.script([{ do: 'answer', calls: ['rate_limited', 'rate_limited'] }]);
  await linkAndImport();
  await user.api.bank.sync();
  await wait(MINUTE_MS);
  await wait(MINUTE_MS);
  expect(await amounts()).toEqual([]);
  await wait(MINUTE_MS);
  expect(await amounts()).toHaveLength(3);
});

test('an expired login needs a repair, which catches up', async () => {
  const id = await linkAndImport();
  await user.script([{ do: 'expireLogin' }, put('d', '2026-12-04', -400)]);
  await user.api.bank.sync();
  expect(await link()).toMatchObject({ status: 'login_required' });
  await expect(user.api.bank.repair({ id, grant: 'travel' })).rejects.toMatchObject({
    code: 'bankLoginFailed',
  });
  await user.api.bank.repair({ id, grant: 'empty' });
  await server.runJobs();
  expect(await amounts()).toHaveLength(4);
});

test('a repeated request links once, and linking the bank again replaces its link', async () => {
  await Promise.all([1, 2].map(() => user.api.bank.link({ id: 'same', grant: 'empty' })));
  await server.runJobs();
  expect(await linksAtAggregator()).toBe(1);
  const id = await linkAndImport();
  expect(await user.rows('bankLinks')).toMatchObject([{ id }]);
  expect(await linksAtAggregator()).toBe(1);
  expect(await amounts()).toEqual([100, 200, 300]);
});

test('ids that change within a link are recognised against the whole history', async () => {
  await linkAndImport();
  const { linkId } = await aggregator.createLink({
    userRef: user.userId,
    grant: 'empty',
    currency: 'USD',
  });
  const { listAccounts, listTransactions } = aggregator;
  vi.spyOn(aggregator, 'listAccounts').mockImplementation(() => listAccounts(linkId));
  vi.spyOn(aggregator, 'listTransactions').mockImplementation((_, since) =>
    listTransactions(linkId, since),
  );
  await user.script([put('early', '2026-11-01', -400)]);
  await user.api.bank.sync();
  expect(await amounts()).toEqual([100, 200, 300, 400]);
});

test.each([
  ['keep', 3],
  ['remove', 0],
] as const)('unlinking can %s the rows, and outlasts a failed removal', async (rows, count) => {
  const id = await linkAndImport();
  await user.script([{ do: 'failNextRemoval' }]);
  await user.api.bank.unlink({ id, rows });
  await server.runJobs();
  expect([await link(), await linksAtAggregator()]).toEqual([undefined, 1]);
  await wait(MINUTE_MS);
  expect(await linksAtAggregator()).toBe(0);
  expect(await amounts()).toHaveLength(count);
  await linkAndImport();
  expect(await amounts()).toHaveLength(3);
});

test('only an unlinked account can be removed, and that frees its pairs', async () => {
  const id = await linkAndImport();
  const account = (await user.rows('bankAccounts')).find(({ mask }) => mask === '0001')!;
  const fields = {
    type: 'expense',
    amountCents: 100,
    date: '2026-12-01',
    categoryId: 'food',
    note: '',
    accountId: account.id,
  } as const;
  await user.edit({ action: 'transaction.create', id: 'entry', fields });
  await expect(user.api.bank.removeAccount(account)).rejects.toMatchObject({
    code: 'bankAccountStillLinked',
  });
  await user.api.bank.unlink({ id, rows: 'keep' });
  await user.api.bank.removeAccount(account);
  expect(await user.rows('transactions')).toMatchObject([
    { id: 'entry', accountId: null, mergedWith: null },
  ]);
});

test('a lapse stops syncing and linking, and renewal catches up', async () => {
  await linkAndImport();
  await user.script([put('d', '2026-12-04', -400)]);
  await user.api.billing.endTestPlan();
  await wait(SYNC_EVERY_MS);
  await expect(user.api.bank.sync()).rejects.toMatchObject({
    code: 'bankNeedsPremium',
    status: 403,
  });
  await expect(user.link()).rejects.toMatchObject({ code: 'bankNeedsPremium' });
  expect(await amounts()).toHaveLength(3);
  await makePremium(user);
  await server.runJobs();
  expect(await amounts()).toHaveLength(4);
});

test('removing all links throws while the aggregator is down, and can be repeated', async () => {
  await linkAndImport();
  await user.script([{ do: 'failNextRemoval' }]);
  await expect(removeAllBankLinks(server.services, user.userId)).rejects.toThrow('unavailable');
  await removeAllBankLinks(server.services, user.userId);
  await removeAllBankLinks(server.services, user.userId);
  expect(await linksAtAggregator()).toBe(0);
});

test('the token is in no table as plain text', async () => {
  const created = vi.spyOn(aggregator, 'createLink');
  await linkAndImport();
  const { linkId } = await created.mock.results[0]!.value;
  await server.services.db.transaction(async (tx) => {
    expect(await readConnections(tx, user.userId)).toHaveLength(1);
    const tables = await queryRows<{ name: string }>(
      tx,
      sql`select tablename as name from pg_tables where schemaname = 'public'`,
    );
    for (const { name } of tables) {
      expect(
        JSON.stringify(await queryRows(tx, sql`select * from ${sql.identifier(name)}`)),
      ).not.toContain(linkId);
    }
  });
});

test('a production server has no provider', async () => {
  const production = await startTestServer({ env: { NODE_ENV: 'production' } });
  const { api } = await production.signUp();
  expect(production.services.aggregator).toBeNull();
  expect(await api.bank.provider()).toEqual({ provider: 'none' });
  await expect(api.bank.scriptSample({ bank: 'empty', steps: [] })).rejects.toMatchObject({
    code: 'noBankProvider',
  });
  await production.stop();
});

test('after the secret key is lost, reconnecting keeps the rows, and deletion still finishes', async () => {
  const loseKey = () => randomBytes(32).copy(server.services.secretKey);
  const id = await linkAndImport();
  const rowIds = async () => (await user.rows('transactions')).map((row) => row.id).sort();
  const before = await rowIds();

  loseKey();
  await user.api.bank.sync();
  expect(await link()).toMatchObject({ status: 'login_required' });
  await expect(user.api.bank.repair({ id, grant: 'travel' })).rejects.toMatchObject({
    code: 'bankLoginFailed',
  });
  await user.api.bank.repair({ id, grant: 'empty' });
  await user.script([put('d', '2026-12-04', -400)]);
  await user.api.bank.sync();
  expect(await amounts()).toEqual([100, 200, 300, 400]);
  expect(await rowIds()).toEqual(expect.arrayContaining(before));

  loseKey();
  const logged = vi.spyOn(server.services.log, 'error');
  expect(await user.api.account.delete({ confirmation: 'DELETE' })).toEqual({ isFinished: true });
  expect(logged).toHaveBeenCalledExactlyOnceWith({ userRef: user.userId }, expect.any(String));
});
