import { timingAt } from '@planner/core/schedule/testing/rows';
import { addDays } from '@planner/core/time/days';
import { expect, test } from 'vitest';

import { answer, createCompany, keyed, slotAt, visitAt } from './testing/sampleCompany';
import {
  activityOf,
  addActivity,
  notificationsOf,
  outcomeOf,
  teamServer,
} from './testing/teamServer';

const { server, newTeam } = teamServer();
const TEN = '2027-01-04T10:00';
const TWO = '2027-01-04T14:00';
const ACCEPT = { type: 'accept' } as const;
const PROPOSE = { type: 'propose', slot: slotAt(TWO) } as const;

async function assigned() {
  const team = await newTeam();
  const id = await team.assign(team.memberId, visitAt(TEN));
  const { companies } = team.admin.api;
  return {
    ...team,
    id,
    seenByAdmin: async () => (await companies.assignment({ id })).assignment,
    decide: (decision: 'accept' | 'reject', version = 1) =>
      companies.decideProposal(keyed({ id, version, decision })),
  };
}

test('an assignment arrives pending, once, with defaults in the worker’s language', async () => {
  const { admin, companyId, hire } = await newTeam();
  const worker = await server.signUp({ locale: 'es' });
  const fields = visitAt(TEN, { kind: 'service' });
  const request = keyed({ companyId, memberId: await hire(worker), fields });
  const { id } = await admin.api.companies.assign(request);
  await admin.api.companies.assign(request);

  expect(await worker.rows('activities')).toMatchObject([
    { id, title: 'Servicio · Sample Care', typeId: 'visit', reminderMin: 15, status: 'pending' },
  ]);
  expect(await notificationsOf(worker)).toMatchObject([
    { kind: 'assignment', refId: id, event: 'assigned', shown: false },
  ]);
});

test('several people get the work on several dates, all of it or none', async () => {
  const { admin, worker, companyId, memberId, hire } = await newTeam();
  const colleague = await server.signUp();
  const colleagueId = await hire(colleague);
  const assign = (otherMemberIds: string[], otherDays: string[]) =>
    outcomeOf(
      admin.api.companies.assign(
        keyed({ companyId, memberId, fields: visitAt(TEN), otherMemberIds, otherDays }),
      ),
    );
  const twoMonths = Array.from({ length: 60 }, (_, count) => addDays('2027-01-04', count));

  expect(await assign([(await newTeam()).memberId], [])).toBe('notFound');
  expect(await assign([colleagueId], twoMonths)).toBe('tooManyAssignments');
  expect(await assign([colleagueId, memberId], ['2027-04-05', '2027-01-04'])).toBe('done');

  for (const person of [worker, colleague]) {
    const starts = (await person.rows('activities')).map(({ timing }) => timing.start);
    expect(starts.sort()).toEqual([TEN, '2027-04-05T10:00']);
    expect(await notificationsOf(person)).toHaveLength(2);
  }
});

test('declining tells the admin why, frees the slot and is final for the worker', async () => {
  const { admin, worker, id, seenByAdmin } = await assigned();
  await answer(worker, id, { type: 'decline', reason: ' Sick ' });

  expect(await seenByAdmin()).toMatchObject({ status: 'declined', declineReason: 'Sick' });
  expect((await notificationsOf(admin))[0]).toMatchObject({ kind: 'answer', refId: id });
  expect(await outcomeOf(addActivity(worker, timingAt(TEN)))).toBe('done');
  expect(await outcomeOf(answer(worker, id, ACCEPT))).toBe('stepNotAllowed');
});

test('a rejected proposal returns to pending, and an accepted one takes the new time', async () => {
  const { worker, id, seenByAdmin, decide } = await assigned();
  expect(await outcomeOf(decide('accept'))).toBe('stepNotAllowed');
  await answer(worker, id, PROPOSE);
  await decide('reject');
  expect(await seenByAdmin()).toMatchObject({
    status: 'pending',
    slot: slotAt(TEN),
    proposed: null,
  });

  await answer(worker, id, PROPOSE, 2);
  expect(await outcomeOf(decide('accept', 1))).toBe('assignmentOutdated');
  await decide('accept', 2);
  expect(await activityOf(worker, id)).toMatchObject({ status: 'accepted', timing: slotAt(TWO) });
  expect((await notificationsOf(worker)).map(({ event }) => event)).toEqual([
    'proposalAccepted',
    'proposalRejected',
    'assigned',
  ]);
});

test('a proposed time must be new and free, reserves nothing, and is checked again', async () => {
  const { worker, id, decide } = await assigned();
  const propose = (start: string, zone?: string) =>
    outcomeOf(answer(worker, id, { type: 'propose', slot: slotAt(start, 60, zone) }));
  await addActivity(worker, timingAt('2027-01-04T12:00'));
  expect(await propose('2027-01-04T15:00', 'UTC')).toBe('proposalUnchanged');
  expect(await propose('2027-01-04T12:30')).toBe('overlap');
  expect(await propose(TWO)).toBe('done');

  expect(await outcomeOf(addActivity(worker, timingAt(TEN)))).toBe('overlap');
  await addActivity(worker, timingAt(TWO));
  expect(await outcomeOf(decide('accept'))).toBe('proposedTimeTaken');
});

test('a clashing assignment is delivered and cannot be accepted', async () => {
  const { worker, memberId, assign } = await newTeam();
  await addActivity(worker, timingAt('2027-01-01T10:30', 60, { freq: 'daily' }));
  const id = await assign(memberId, visitAt(TEN));
  expect(await outcomeOf(answer(worker, id, ACCEPT))).toBe('overlap');
  expect(await activityOf(worker, id)).toMatchObject({ status: 'pending' });
});

test('of two pending assignments the later waits, until the earlier is proposed elsewhere', async () => {
  const { worker, memberId, assign, id } = await assigned();
  const later = await assign(memberId, visitAt(TEN));
  expect(await outcomeOf(answer(worker, later, ACCEPT))).toBe('overlap');
  await answer(worker, id, PROPOSE);
  expect(await outcomeOf(answer(worker, later, ACCEPT))).toBe('done');
});

test('two simultaneous accepts for one slot confirm one', async () => {
  const { worker, memberId, assign } = await newTeam();
  const rival = await createCompany(await server.signUp());
  const rivalMemberId = await rival.hire(worker);
  for (let day = 10; day < 15; day++) {
    const visit = visitAt(`2027-01-${day}T10:00`);
    const ids = [await assign(memberId, visit), await rival.assign(rivalMemberId, visit)];
    const outcomes = await Promise.all(ids.map((id) => outcomeOf(answer(worker, id, ACCEPT))));
    expect(outcomes).toEqual(['done', 'overlap']);
  }
});

test('two companies that accept proposals for one slot at once confirm one', async () => {
  const [ours, theirs] = [await assigned(), await newTeam()];
  const { worker } = ours;
  const id = await theirs.assign(await theirs.hire(worker), visitAt('2027-01-04T08:00'));
  await answer(worker, ours.id, PROPOSE);
  await answer(worker, id, PROPOSE);
  const outcomes = await Promise.all([
    outcomeOf(ours.decide('accept')),
    outcomeOf(
      theirs.admin.api.companies.decideProposal(keyed({ id, version: 1, decision: 'accept' })),
    ),
  ]);
  expect(outcomes.sort()).toEqual(['done', 'proposedTimeTaken']);
});

test('only a changed time must be answered again, and never in its old version', async () => {
  const { admin, worker, id, seenByAdmin } = await assigned();
  const { editAssignment, cancelAssignment } = admin.api.companies;
  await answer(worker, id, ACCEPT);
  await editAssignment(keyed({ id, version: 1, fields: visitAt(TEN, { notes: 'Side door' }) }));
  expect(await seenByAdmin()).toMatchObject({ status: 'accepted', notes: 'Side door' });

  await editAssignment(keyed({ id, version: 2, fields: visitAt(TWO) }));
  await expect(answer(worker, id, ACCEPT, 2)).rejects.toMatchObject({
    code: 'assignmentOutdated',
    data: { version: 3, status: 'pending', start: TWO },
  });
  await cancelAssignment(keyed({ id, version: 3 }));
  expect(await outcomeOf(answer(worker, id, ACCEPT, 4))).toBe('assignmentCancelled');
});

test('each side can take only its own steps', async () => {
  const { admin, worker, id } = await assigned();
  const cancelling = worker.api.companies.cancelAssignment(keyed({ id, version: 1 }));
  expect(await outcomeOf(cancelling)).toBe('notFound');
  expect(await outcomeOf(answer(admin, id, ACCEPT))).toBe('notFound');
  const deleting = worker.edit({
    action: 'activity.delete',
    id,
    day: '2027-01-04',
    scope: 'future',
  });
  expect(await outcomeOf(deleting)).toBe('assignmentLocked');
});

test('the list has proposals first, then unanswered ones, and leaves out what is long over', async () => {
  const { admin, worker, companyId, memberId, assign } = await newTeam();
  await assign(memberId, visitAt('2026-12-20T10:00'));
  const ids = [];
  for (const day of [5, 6, 7, 8])
    ids.push(await assign(memberId, visitAt(`2027-01-0${day}T10:00`)));
  await answer(worker, ids[0]!, ACCEPT);
  await answer(worker, ids[3]!, PROPOSE);

  const { assignments } = await admin.api.companies.assignments({ companyId });
  expect(assignments.map(({ id }) => id)).toEqual([ids[3], ids[1], ids[2], ids[0]]);
});
