import { formatInviteCode, INVITE_LIFETIME_MS } from '@planner/core/companies/inviteCode';
import { MAX_COMPANIES_PER_USER } from '@planner/core/companies/membership';
import { sql } from 'drizzle-orm';
import { expect, test } from 'vitest';

import { queryRows } from '../db/database';
import type { ApiUser } from '../testing/apiUser';
import { createCompany, keyed } from './testing/sampleCompany';
import { notificationsOf, outcomeOf, teamServer } from './testing/teamServer';

const { server, newTeam } = teamServer();
const join = (user: ApiUser, code: string) => user.api.companies.join(keyed({ code }));

test('a code admits one person, with its role, however it is typed', async () => {
  const { admin, companyId, invite } = await newTeam();
  const code = await invite('subcontractor');
  const newcomer = await server.signUp({ displayName: 'Álex' });
  await join(newcomer, ` ${formatInviteCode(code).toLowerCase()} `);

  expect((await admin.api.companies.members({ companyId })).members).toStrictEqual([
    { id: expect.any(String), name: 'Admin', role: 'admin' },
    { id: expect.any(String), name: 'Álex', role: 'subcontractor' },
    { id: expect.any(String), name: 'Worker', role: 'employee' },
  ]);
  expect((await notificationsOf(admin))[0]).toMatchObject({
    event: 'memberJoined',
    memberName: 'Álex',
  });
});

test('unknown, used and expired codes share one message', async () => {
  const { invite } = await newTeam();
  const [used, lastMinute, expired] = [await invite(), await invite(), await invite()];
  await join(await server.signUp(), used);
  server.clock.now += INVITE_LIFETIME_MS - 1;
  await join(await server.signUp(), lastMinute);
  server.clock.now += 1;

  const user = await server.signUp();
  for (const code of ['ZZZZZZZZ', 'short', used, expired]) {
    await expect(join(user, code)).rejects.toMatchObject({
      status: 403,
      message: 'Code invalid or expired.',
    });
  }
});

test('companies open on the 18th birthday, and a refused user does not use the code up', async () => {
  const { worker, invite } = await newTeam();
  const code = await invite();
  const minor = await server.signUp({ birthDate: '2009-01-02' });
  expect(await outcomeOf(join(minor, code))).toBe('tooYoungForCompanies');
  expect(await outcomeOf(join(minor, 'ZZZZZZZZ'))).toBe('tooYoungForCompanies');
  expect(await outcomeOf(createCompany(minor))).toBe('tooYoungForCompanies');
  expect(await outcomeOf(join(worker, code))).toBe('alreadyMember');

  server.clock.now = Date.parse('2027-01-02T00:00:00-05:00');
  expect(await outcomeOf(join(minor, code))).toBe('done');
});

test('guessing is limited per account', async () => {
  const code = await (await newTeam()).invite();
  const guesser = await server.signUp();
  for (let guess = 0; guess < 10; guess++) await outcomeOf(join(guesser, 'ZZZZZZZZ'));
  expect(await outcomeOf(join(guesser, code))).toBe('tooManyAttempts');
});

test('twenty simultaneous redemptions of one code admit one member', async () => {
  const { admin, companyId, invite } = await newTeam();
  const code = await invite();
  const users = await Promise.all(Array.from({ length: 20 }, () => server.signUp()));
  const outcomes = await Promise.all(users.map((user) => outcomeOf(join(user, code))));

  expect(outcomes.sort()).toEqual(['done', ...Array(19).fill('inviteCodeInvalid')]);
  expect((await admin.api.companies.members({ companyId })).members).toHaveLength(3);
});

test('a retry gets the first reply, and the code itself is never stored', async () => {
  const [admin, worker] = [await server.signUp(), await server.signUp()];
  async function twice<Input, Reply>(call: (input: Input) => Promise<Reply>, input: Input) {
    const reply = await call(input);
    expect(await call(input)).toEqual(reply);
    return reply;
  }
  const { companyId } = await twice(admin.api.companies.create, keyed({ name: 'Sample' }));
  const role = 'employee' as const;
  const { code } = await twice(admin.api.companies.invite, keyed({ companyId, role }));
  const stored = await server.services.db.statement((tx) =>
    queryRows(
      tx,
      sql`select (select json_agg(r) from replies r) a, json_agg(c) from invite_codes c`,
    ),
  );
  expect(JSON.stringify(stored)).not.toContain(code);

  await twice(worker.api.companies.join, keyed({ code }));
  expect(await admin.rows('memberships')).toHaveLength(1);
  await twice(admin.api.companies.close, keyed({ companyId }));
  expect(await notificationsOf(worker)).toHaveLength(1);
});

test('a user has a limit of companies', async () => {
  const user = await server.signUp();
  for (let count = 0; count < MAX_COMPANIES_PER_USER; count++) await createCompany(user);
  expect(await outcomeOf(createCompany(user))).toBe('tooManyCompanies');
});
