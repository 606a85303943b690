import { DAY_MS } from '@planner/core/time/days';
import { afterAll, beforeAll, beforeEach, describe, expect, test } from 'vitest';

import { startTestServer } from '../testing/testServer';
import { makePremium } from './testing/makePremium';

const START = Date.parse('2027-01-31T12:00:00Z');
const A_MONTH_ON = Date.parse('2027-02-28T12:00:00Z');

const premiumUntilOf = async (user) => (await user.rows('profiles'))[0].premiumUntil;

let server;
beforeAll(async () => {
  server = await startTestServer();
});
beforeEach(() => {
  server.clock.now = START;
});
afterAll(() => server.stop());

describe('the test store', () => {
  test.each([
    ['monthly', A_MONTH_ON],
    ['yearly', Date.parse('2028-01-31T12:00:00Z')],
  ])('a %s purchase lasts one period by the server clock', async (planId, premiumUntil) => {
    const user = await server.signUp();
    expect(await user.api.billing.status()).toEqual({
      provider: 'test',
      planId: null,
      premiumUntil: null,
    });

    await makePremium(user, planId);

    expect(await user.api.billing.status()).toEqual({ provider: 'test', planId, premiumUntil });
    expect(await premiumUntilOf(user)).toBe(premiumUntil);
  });

  test('sending a receipt again adds no time', async () => {
    const user = await server.signUp();
    const bought = await user.api.billing.buyTestPlan({ planId: 'monthly' });
    await user.api.billing.redeem(bought);
    server.clock.now += 5 * DAY_MS;

    expect(await user.api.billing.redeem(bought)).toMatchObject({ premiumUntil: A_MONTH_ON });
  });

  test('a shorter plan does not cut a longer one', async () => {
    const user = await server.signUp();
    const { premiumUntil } = await makePremium(user, 'yearly');

    expect(await makePremium(user, 'monthly')).toMatchObject({ premiumUntil, planId: 'yearly' });
  });

  test('of several accounts sending one receipt at once, one gets it', async () => {
    const users = await Promise.all([1, 2, 3].map(() => server.signUp()));
    const bought = await users[0].api.billing.buyTestPlan({ planId: 'monthly' });

    const replies = await Promise.allSettled(users.map((user) => user.api.billing.redeem(bought)));

    expect(replies.map(({ reason }) => reason?.code).sort()).toEqual([
      'receiptTaken',
      'receiptTaken',
      undefined,
    ]);
    expect((await Promise.all(users.map(premiumUntilOf))).filter(Boolean)).toHaveLength(1);
  });

  test('an altered or made-up receipt is refused', async () => {
    const user = await server.signUp();
    const { receipt } = await user.api.billing.buyTestPlan({ planId: 'monthly' });
    const longer = JSON.stringify({ id: 'x', planId: 'yearly', paidUntil: 9e12 });
    const altered = `${Buffer.from(longer).toString('base64url')}.${receipt.split('.')[1]}`;

    for (const bad of [altered, `${receipt}.`, 'ñ', '', 'x'.repeat(20_001)]) {
      await expect(user.api.billing.redeem({ receipt: bad })).rejects.toMatchObject({
        code: 'receiptInvalid',
      });
    }
    expect(await premiumUntilOf(user)).toBeNull();
  });

  test('a profile edit cannot set premiumUntil', async () => {
    const user = await server.signUp();
    const changes = { premiumUntil: { from: null, to: 9e12 } };

    await Promise.allSettled([user.edit({ action: 'profile.update', changes })]);

    expect(await premiumUntilOf(user)).toBeNull();
  });

  test('an ended purchase stays ended through Restore, and a new one renews', async () => {
    const user = await server.signUp();
    const bought = await user.api.billing.buyTestPlan({ planId: 'yearly' });
    await user.api.billing.redeem(bought);
    await user.api.billing.endTestPlan();

    expect((await user.api.billing.restore(bought)).premiumUntil).toBeLessThan(START);
    expect(await makePremium(user, 'monthly')).toMatchObject({ premiumUntil: A_MONTH_ON });
  });
});

describe('Restore', () => {
  test('finds the purchase from a device that has no receipt', async () => {
    const user = await server.signUp();
    await makePremium(user, 'monthly');

    expect(await user.api.billing.restore({ receipt: null })).toMatchObject({
      premiumUntil: A_MONTH_ON,
    });
  });

  test('finishes a purchase whose receipt never reached the server', async () => {
    const user = await server.signUp();
    await user.api.billing.restore(await user.api.billing.buyTestPlan({ planId: 'monthly' }));

    expect(await premiumUntilOf(user)).toBe(A_MONTH_ON);
  });

  test("another account's receipt is refused, unless this account has its own", async () => {
    const [owner, other] = [await server.signUp(), await server.signUp()];
    const bought = await owner.api.billing.buyTestPlan({ planId: 'yearly' });
    await owner.api.billing.redeem(bought);

    await expect(other.api.billing.restore(bought)).rejects.toMatchObject({ code: 'receiptTaken' });
    await makePremium(other, 'monthly');
    expect(await other.api.billing.restore(bought)).toMatchObject({ premiumUntil: A_MONTH_ON });
  });
});

test('in production there is no provider, and no test receipt works', async () => {
  const { db, secretKey } = server.services;
  const production = await startTestServer({
    env: { NODE_ENV: 'production', SECRET_KEY: secretKey.toString('hex') },
    services: { db },
  });
  const bought = await (await server.signUp()).api.billing.buyTestPlan({ planId: 'yearly' });
  const { billing } = (await production.signUp()).api;

  expect(await billing.status()).toMatchObject({ provider: 'none' });
  for (const call of [
    () => billing.buyTestPlan({ planId: 'yearly' }),
    () => billing.redeem(bought),
    () => billing.restore(bought),
    () => billing.endTestPlan(),
  ]) {
    await expect(call()).rejects.toMatchObject({ code: 'noBillingProvider' });
  }
  await production.stop();
});

test("a store's renewals arrive by themselves, late ones too", async () => {
  const subscription = { id: 'sub-1', planId: 'monthly', paidUntil: START + 10 * DAY_MS };
  const receiptVerifier = { provider: 'store', verify: async () => ({ ...subscription }) };
  const store = await startTestServer({ services: { db: server.services.db, receiptVerifier } });
  store.clock.now = START;
  const user = await store.signUp();
  await user.api.billing.redeem({ receipt: 'from the store' });
  const runJobsOnDay = (day) => {
    store.clock.now = START + day * DAY_MS;
    return store.runJobs();
  };

  subscription.paidUntil = START + 20 * DAY_MS;
  await runJobsOnDay(10);
  expect(await premiumUntilOf(user)).toBe(START + 20 * DAY_MS);

  await runJobsOnDay(20);
  subscription.paidUntil = START + 30 * DAY_MS;
  await runJobsOnDay(21);
  expect(await premiumUntilOf(user)).toBe(START + 30 * DAY_MS);
  await store.stop();
});
