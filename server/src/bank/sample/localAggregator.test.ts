import { DAY_MS } from '@planner/core/time/days';
import { afterAll, beforeAll, expect, test } from 'vitest';

import { startTestServer, type TestServer } from '../../testing/testServer';
import { describeAggregator } from '../testing/aggregatorContract';
import { bankUser, put } from '../testing/bankUser';
import { localAggregator } from './localAggregator';

let server: TestServer;
beforeAll(async () => {
  server = await startTestServer();
});
afterAll(() => server.stop());

async function openSandbox() {
  const user = await bankUser(await server.signUp(), 'everyday');
  await user.script([{ do: 'setPageSize', rows: 100 }]);
  return {
    user,
    aggregator: localAggregator(server.services),
    request: { userRef: user.userId, grant: 'everyday', currency: 'USD' },
    spend: (cents: number) => user.script([put(`spent${cents}`, '2026-12-31', -cents)]),
    expireLogin: () => user.script([{ do: 'expireLogin' }]),
  };
}

describeAggregator('the local version', openSandbox);

test('another process goes on with the same link, and sees a change made while paging', async () => {
  const { aggregator, request, spend } = await openSandbox();
  const { linkId } = await aggregator.createLink(request);
  const { cursor } = await aggregator.listTransactions(linkId, null);
  const other = localAggregator(server.services);
  expect((await other.listTransactions(linkId, cursor)).rows).not.toHaveLength(0);
  await spend(1);
  await expect(other.listTransactions(linkId, cursor)).rejects.toMatchObject({
    failure: 'restart',
  });
});

test.each(['USD', 'EUR', 'MXN'])(
  'Demo Bank tells a believable story in %s, day after day',
  async (currency) => {
    const user = await bankUser(await server.signUp({ currency }), 'everyday');
    await user.link();
    await server.runJobs();
    server.clock.now += 3 * DAY_MS;
    await server.runJobs();
    const rows = await user.rows('transactions');
    const count = (test: (row: (typeof rows)[number]) => unknown) => rows.filter(test).length;
    expect(new Set(rows.map((row) => row.currency))).toEqual(new Set([currency]));
    expect(count(({ date }) => date > '2027-01-01')).toBeGreaterThan(0);
    expect(count(({ bank }) => bank?.isTransfer)).toBeGreaterThanOrEqual(20);
    expect(count(({ bank }) => bank?.isRefund)).toBeGreaterThan(0);
    expect(count(({ categoryId, bank }) => !categoryId && !bank?.isTransfer)).toBeLessThan(
      rows.length / 10,
    );
  },
);
