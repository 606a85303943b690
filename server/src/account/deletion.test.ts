import { randomUUID } from 'node:crypto';

import { activityFields, timingAt } from '@planner/core/schedule/testing/rows';
import { HOUR_MS } from '@planner/core/time/days';
import { sql } from 'drizzle-orm';
import { afterAll, afterEach, beforeAll, expect, test, vi } from 'vitest';

import { makePremium } from '../billing/testing/makePremium';
import { answer, createCompany, visitAt } from '../companies/testing/sampleCompany';
import { queryRows } from '../db/database';
import { type ApiUser, PASSWORD } from '../testing/apiUser';
import { startTestServer, type TestServer } from '../testing/testServer';

const CONFIRMED = { confirmation: 'DELETE' };

let server: TestServer;
beforeAll(async () => void (server = await startTestServer()));
afterAll(() => server.stop());
afterEach(() => void vi.restoreAllMocks());

/** Every table in the database's own list that holds any of the words. */
async function tablesHolding(...words: string[]) {
  return server.services.db.transaction(async (tx) => {
    const tables = await queryRows<{ name: string }>(
      tx,
      sql`select tablename as name from pg_tables where schemaname = 'public'`,
    );
    const holding = [];
    for (const { name } of tables) {
      const found = await queryRows(
        tx,
        sql`select 1 from ${sql.identifier(name)} whole where whole::text ~ ${words.join('|')} limit 1`,
      );
      if (found.length > 0) holding.push(name);
    }
    return holding;
  });
}

const linkBank = (user: ApiUser, grant = 'everyday') =>
  user.api.bank.link({ id: randomUUID(), grant });

/** A user of every feature. All that they type holds `mark`. */
async function busyUser() {
  const mark = randomUUID().slice(0, 8);
  const user = await server.signUp({ displayName: mark });
  const admin = await server.signUp();
  const colleague = await server.signUp();
  await user.api.push.register({ token: mark });
  await user.edit({
    action: 'activity.create',
    id: 'private',
    fields: activityFields(timingAt('2027-01-04T09:00'), { title: mark }),
    skip: [],
  });
  await user.edit({
    action: 'bill.create',
    id: 'bill',
    fields: {
      name: mark,
      amountCents: 100,
      firstDueDate: '2027-01-05',
      dueDay: 5,
      repeat: 'monthly',
      reminderDays: 1,
      categoryId: 'home',
    },
  });
  await user.edit({
    action: 'place.set',
    id: 'place',
    address: mark,
    coordinates: { lat: 1, lng: 1 },
  });
  await makePremium(user);
  await linkBank(user);
  await user.api.bank.sync();

  const employer = await createCompany(admin);
  const assignmentId = await employer.assign(
    await employer.hire(user),
    visitAt('2027-01-06T10:00'),
  );
  await answer(user, assignmentId, { type: 'decline', reason: mark });
  const own = await createCompany(user, 'Own company');
  await own.assign(await own.hire(colleague), visitAt('2027-01-07T10:00'));
  await own.invite();
  await server.anonymous.auth.requestReset({ email: user.email });
  await server.runJobs();

  return { user, admin, colleague, employer, traces: [user.userId, user.email, mark] };
}

test('no table holds anything of the user afterwards, and other people keep their data', async () => {
  const { user, admin, colleague, traces } = await busyUser();
  expect(await tablesHolding(...traces)).toEqual(
    expect.arrayContaining(['users', 'sessions', 'activities', 'transactions', 'bank_connections']),
  );

  expect(await user.api.account.delete(CONFIRMED)).toEqual({ isFinished: true });

  expect(await tablesHolding(...traces)).toEqual([]);
  await expect(user.api.auth.whoAmI()).rejects.toMatchObject({ status: 401 });
  expect(await admin.rows('memberships')).toHaveLength(1);
  expect(await colleague.rows('memberships')).toEqual([]);
  expect(await colleague.rows('activities')).toMatchObject([{ status: 'cancelled' }]);
  await expect(server.signUp({ email: user.email })).resolves.toBeDefined();
});

test('every link is removed at the aggregator while the records are still there', async () => {
  const user = await server.signUp();
  await makePremium(user);
  await linkBank(user);
  await linkBank(user, 'travel');
  const seen: string[][] = [];
  vi.spyOn(server.services.aggregator!, 'removeLink').mockImplementation(async () => {
    seen.push(await tablesHolding(user.userId));
  });

  await user.api.account.delete(CONFIRMED);

  expect(seen).toEqual(Array(2).fill(expect.arrayContaining(['users', 'profiles', 'categories'])));
});

test('with the aggregator down the account is locked and hidden, and a job finishes later', async () => {
  const { user, admin, employer, traces } = await busyUser();
  const outage = vi
    .spyOn(server.services.aggregator!, 'removeLink')
    .mockRejectedValue(new Error('down'));
  const anHourLater = () => ((server.clock.now += HOUR_MS), server.runJobs());

  expect(await user.api.account.delete(CONFIRMED)).toEqual({ isFinished: false });
  await anHourLater();

  const locked = { code: 'deletionInProgress' };
  await expect(user.api.sync.manifest()).rejects.toMatchObject(locked);
  await expect(
    server.anonymous.auth.signIn({ email: user.email, password: PASSWORD }),
  ).rejects.toMatchObject(locked);
  const window = { from: server.clock.now, to: server.clock.now + 7 * 24 * HOUR_MS };
  const team = await admin.api.companies.teamSchedule({ companyId: employer.companyId, ...window });
  expect(JSON.stringify(team)).not.toMatch(new RegExp(traces.join('|')));
  expect(await tablesHolding(user.userId)).toContain('bank_connections');

  outage.mockRestore();
  await anHourLater();
  expect(await tablesHolding(...traces)).toEqual([]);
});

test('nothing is deleted without the word', async () => {
  const user = await server.signUp();
  await expect(user.api.account.delete({ confirmation: 'yes' })).rejects.toMatchObject({
    code: 'deletionNotConfirmed',
  });
  await expect(user.api.auth.whoAmI()).resolves.toMatchObject({ email: user.email });
  expect(await user.api.account.delete({ confirmation: ' delete ' })).toEqual({ isFinished: true });
});
