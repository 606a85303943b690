import { eq, sql } from 'drizzle-orm';
import { expect, test } from 'vitest';

import { users } from '../auth/tables';
import { queryRows } from '../db/database';
import type { ApiUser } from '../testing/apiUser';
import { leaveAllCompanies } from './leaving';
import { answer, keyed, slotAt, visitAt } from './testing/sampleCompany';
import { activityOf, notificationsOf, outcomeOf, teamServer } from './testing/teamServer';

const { server, newTeam } = teamServer();
const ownMemberId = async (user: ApiUser) => (await user.rows('memberships'))[0]!.id;

const requestDeletion = ({ userId }: ApiUser) =>
  server.services.db.statement((tx) =>
    tx.update(users).set({ deletionRequestedAt: 1 }).where(eq(users.id, userId)),
  );

test.each([
  ['leave', 'admin', 'memberLeft'],
  ['removeMember', 'worker', 'removed'],
  ['close', 'worker', 'closed'],
] as const)('%s keeps the past read-only and cancels the future', async (action, told, event) => {
  const team = await newTeam();
  const { admin, worker, companyId, memberId } = team;
  const assignOn = (day: string) => team.assign(memberId, visitAt(`2027-01-${day}T10:00`));
  const past = await assignOn('02');
  const future = [await assignOn('10'), await assignOn('11'), await assignOn('12')] as const;
  await answer(worker, past, { type: 'accept' });
  await answer(worker, future[0], { type: 'accept' });
  await answer(worker, future[1], { type: 'propose', slot: slotAt('2027-01-13T10:00') });
  server.clock.now = Date.parse('2027-01-05T12:00:00Z');
  await (action === 'leave' ? worker : admin).api.companies[action](keyed({ companyId, memberId }));

  expect(await worker.rows('memberships')).toEqual([]);
  expect(await activityOf(worker, past)).toMatchObject({
    status: 'accepted',
    address: '12 Sample Street',
    assignment: { readOnly: true },
  });
  for (const id of future) {
    expect(await activityOf(worker, id)).toMatchObject({
      status: 'cancelled',
      address: null,
      notes: '',
    });
  }
  expect((await notificationsOf(team[told]))[0]).toMatchObject({ event, cancelledCount: 3 });
  expect(await outcomeOf(admin.api.companies.assignment({ id: past }))).toBe('notFound');
  const window = { from: server.clock.now, to: server.clock.now + 1 };
  const viewing = admin.api.companies.teamSchedule({ companyId, memberId, ...window });
  expect(await outcomeOf(viewing)).toBe('notFound');
});

test('the last admin must promote someone before stepping down, and their codes then lapse', async () => {
  const { admin, worker, companyId, memberId, invite } = await newTeam();
  const { leave, setRole, removeMember } = admin.api.companies;
  const self = { companyId, memberId: await ownMemberId(admin) };
  const code = await invite('admin');
  expect(await outcomeOf(leave(keyed({ companyId })))).toBe('lastAdmin');
  expect(await outcomeOf(removeMember(keyed(self)))).toBe('lastAdmin');
  expect(await outcomeOf(setRole(keyed({ ...self, role: 'employee' })))).toBe('lastAdmin');

  await setRole(keyed({ companyId, memberId, role: 'admin' }));
  await leave(keyed({ companyId }));
  expect((await worker.api.companies.members({ companyId })).members).toHaveLength(1);
  expect(await outcomeOf(admin.api.companies.join(keyed({ code })))).toBe('inviteCodeInvalid');
});

test('two admins who leave at once leave one behind', async () => {
  const { admin, companyId, hire } = await newTeam();
  const second = await server.signUp();
  await hire(second, 'admin');
  const outcomes = await Promise.all(
    [admin, second].map((user) => outcomeOf(user.api.companies.leave(keyed({ companyId })))),
  );
  expect(outcomes.sort()).toEqual(['done', 'lastAdmin']);
});

test('deleting the last admin closes the company and tells its members', async () => {
  const { admin, worker, memberId, assign } = await newTeam();
  const id = await assign(memberId, visitAt('2027-01-04T10:00'));
  await requestDeletion(admin);
  await leaveAllCompanies(server.services, admin.userId);
  await leaveAllCompanies(server.services, admin.userId);

  expect(await worker.rows('memberships')).toEqual([]);
  expect(await activityOf(worker, id)).toMatchObject({ status: 'cancelled' });
  expect((await notificationsOf(worker)).map(({ event }) => event)).toEqual(['closed', 'assigned']);
});

test('an account being deleted is hidden at once, and then leaves no name or id', async () => {
  const { admin, companyId, hire, assign } = await newTeam();
  const leaver = await server.signUp({ displayName: 'Vanishing' });
  const id = await assign(await hire(leaver), visitAt('2027-01-04T10:00'));
  await answer(leaver, id, { type: 'decline', reason: 'Vanishing reason' });
  await requestDeletion(leaver);
  expect((await admin.api.companies.members({ companyId })).members).toHaveLength(2);
  expect((await admin.api.companies.assignments({ companyId })).assignments).toEqual([]);

  await leaveAllCompanies(server.services, leaver.userId);
  const everything = await server.services.db.transaction(async (tx) => {
    await tx.delete(users).where(eq(users.id, leaver.userId));
    const query = sql`select tablename from pg_tables where schemaname = 'public'`;
    const rows = [];
    for (const { tablename } of await queryRows<{ tablename: string }>(tx, query)) {
      rows.push(await queryRows(tx, sql`select row::text from ${sql.identifier(tablename)} row`));
    }
    return JSON.stringify(rows);
  });
  expect(everything).toContain(admin.userId);
  expect(everything).not.toMatch(new RegExp(`Vanishing|${leaver.userId}`));
  expect((await notificationsOf(admin))[0]).toMatchObject({
    event: 'memberLeft',
    memberName: null,
  });
});
