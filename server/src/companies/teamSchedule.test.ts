import { timingAt } from '@planner/core/schedule/testing/rows';
import { DAY_MS } from '@planner/core/time/days';
import { instantOf, windowOfDays } from '@planner/core/time/zones';
import { expect, test } from 'vitest';

import { answer, createCompany, keyed, slotAt, visitAt } from './testing/sampleCompany';
import { addActivity, outcomeOf, teamServer } from './testing/teamServer';

const { server, newTeam } = teamServer();
const ZONE = 'America/New_York';
const WEEK = windowOfDays('2027-02-01', '2027-02-07', ZONE);
const busy = (start: string, end: string) => ({
  start: instantOf(start, ZONE),
  end: instantOf(end, ZONE),
  title: 'Busy',
});

async function columnOf(
  { admin, companyId, memberId }: Awaited<ReturnType<typeof newTeam>>,
  window = WEEK,
) {
  return (await admin.api.companies.teamSchedule({ companyId, memberId, ...window })).members[0]!;
}

test('different calendars that cover the same time give identical Busy blocks', async () => {
  const team = await newTeam();
  for (const day of [1, 2, 4])
    await addActivity(team.worker, timingAt(`2027-02-0${day}T09:00`, 120));

  const other = await server.signUp({ timeZone: 'Europe/Madrid' });
  const otherMemberId = await team.hire(other);
  const rule = { freq: 'daily', until: '2027-02-04' } as const;
  const id = await addActivity(other, timingAt('2027-01-20T15:00', 45, rule, 'Europe/Madrid'));
  await other.edit({ action: 'activity.delete', id, day: '2027-02-03', scope: 'this' });
  const rival = await createCompany(await server.signUp(), 'Rival');
  const rivalMemberId = await rival.hire(other);
  for (const day of [1, 2, 4]) {
    await rival.assign(rivalMemberId, visitAt(`2027-02-0${day}T09:30`));
    await addActivity(other, timingAt(`2027-02-0${day}T10:30`, 30));
  }
  const declined = await rival.assign(rivalMemberId, visitAt('2027-02-05T09:00'));
  await answer(other, declined, { type: 'decline' });

  const expected = [1, 2, 4].map((day) => busy(`2027-02-0${day}T09:00`, `2027-02-0${day}T11:00`));
  expect((await columnOf(team)).busy).toStrictEqual(expected);
  expect(await columnOf({ ...team, memberId: otherMemberId })).toStrictEqual({
    id: otherMemberId,
    name: 'Sample user',
    role: 'employee',
    busy: expected,
    assignments: [],
  });
});

test('Busy is clipped to the window and to the moment of joining', async () => {
  const team = await newTeam();
  await addActivity(team.worker, timingAt('2027-01-18T09:00', 14 * 24 * 60));
  await addActivity(team.worker, timingAt('2027-02-08T13:30', 60, {}, 'Asia/Tokyo'));
  expect((await columnOf(team)).busy).toEqual([
    busy('2027-02-01T00:00', '2027-02-01T09:00'),
    busy('2027-02-07T23:30', '2027-02-08T00:00'),
  ]);

  await addActivity(
    team.worker,
    timingAt('2026-12-28T06:00', 120, { freq: 'daily', until: '2027-01-01' }),
  );
  expect((await columnOf(team, windowOfDays('2026-12-27', '2027-01-02', ZONE))).busy).toEqual([
    busy('2027-01-01T07:00', '2027-01-01T08:00'),
  ]);
  expect((await columnOf(team, windowOfDays('2026-12-27', '2026-12-31', ZONE))).busy).toEqual([]);
});

test('an occurrence moved out of a series that has ended is Busy, and still clashes', async () => {
  const team = await newTeam();
  const id = await addActivity(
    team.worker,
    timingAt('2026-10-05T09:00', 60, { freq: 'daily', until: '2026-10-09' }),
  );
  const changes = { slot: { to: slotAt('2027-02-03T09:00') } };
  await team.worker.edit({ action: 'activity.updateOccurrence', id, day: '2026-10-06', changes });

  expect((await columnOf(team)).busy).toEqual([busy('2027-02-03T09:00', '2027-02-03T10:00')]);
  expect(await outcomeOf(addActivity(team.worker, timingAt('2027-02-03T09:30')))).toBe('overlap');
});

test('the last occurrence of a series is Busy, and clashes, for as long as it lasts', async () => {
  const team = await newTeam();
  const rule = { freq: 'daily', interval: 30, until: '2027-01-18' } as const;
  await addActivity(team.worker, timingAt('2026-12-19T09:00', 14 * 24 * 60, rule));

  expect((await columnOf(team)).busy).toEqual([busy('2027-02-01T00:00', '2027-02-01T09:00')]);
  expect(await outcomeOf(addActivity(team.worker, timingAt('2027-02-01T08:55')))).toBe('overlap');
});

test('the company’s own assignments show in full, without the worker’s additions', async () => {
  const team = await newTeam();
  const id = await team.assign(team.memberId, visitAt('2027-02-02T10:00'));
  await team.assign(team.memberId, visitAt('2027-02-08T00:00'));
  const cancelled = await team.assign(team.memberId, visitAt('2027-02-03T10:00'));
  await team.admin.api.companies.cancelAssignment(keyed({ id: cancelled, version: 1 }));

  const column = await columnOf(team);
  expect(column.busy).toEqual([]);
  expect(column.assignments).toStrictEqual([
    {
      ...visitAt('2027-02-02T10:00'),
      id,
      memberId: team.memberId,
      version: 1,
      status: 'pending',
      done: false,
      slot: slotAt('2027-02-02T10:00'),
      declineReason: null,
      proposed: null,
    },
  ]);
});

test.each([0, 9 * DAY_MS])('a window of %d ms is refused', async (length) => {
  const reading = columnOf(await newTeam(), { from: WEEK.from, to: WEEK.from + length });
  expect(await outcomeOf(reading)).toBe('teamWindowInvalid');
});
