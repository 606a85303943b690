import { activityFields, timingAt } from '@planner/core/schedule/testing/rows';
import { afterAll, beforeAll, expect, test } from 'vitest';

import { startTestServer, type TestServer } from '../testing/testServer';

let server: TestServer;
beforeAll(async () => {
  server = await startTestServer();
});
afterAll(() => server.stop());

const MONDAYS = { freq: 'weekly', weekdays: [1] } as const;

const create = (id: string, timing, fields = {}) =>
  ({
    action: 'activity.create',
    id,
    fields: activityFields(timing, { title: id, ...fields }),
  }) as const;

test('the server refuses a clash and names it', async () => {
  const user = await server.signUp();
  await user.edit(create('Dentist', timingAt('2027-02-01T10:00')));
  await expect(user.edit(create('Call', timingAt('2027-02-01T10:30')))).rejects.toMatchObject({
    status: 409,
    code: 'overlap',
    message: 'This overlaps “Dentist” on Mon, Feb 1.',
  });
  expect(await user.rows('activities')).toHaveLength(1);
});

test('thirty simultaneous saves for one slot store exactly one', async () => {
  const user = await server.signUp();
  const saves = Array.from({ length: 30 }, (_, index) =>
    user.edit(create(`a${index}`, timingAt('2027-02-01T10:00', 60, index % 2 ? MONDAYS : {}))),
  );
  const outcomes = await Promise.all(
    saves.map((save) =>
      save.then(
        () => 'saved',
        ({ status }) => status,
      ),
    ),
  );
  expect(outcomes.sort()).toEqual([...Array(29).fill(409), 'saved']);
  expect(await user.rows('activities')).toHaveLength(1);
});

test('a split takes its marks along, and a refused one stores nothing', async () => {
  const user = await server.signUp();
  const place = { id: 'Gym', day: '2027-02-15' };
  const slot = { start: '2027-09-07T18:00', timeZone: 'Europe/Madrid', durationMin: 30 };
  await user.edit(create('Gym', timingAt('2027-02-01T10:00', 60, MONDAYS)));
  await user.edit(create('Exam', timingAt('2027-11-22T12:00')));
  await user.edit({ action: 'activity.markDone', ...place, done: true });
  await user.edit({
    action: 'activity.updateOccurrence',
    ...place,
    changes: { slot: { to: slot } },
  });
  await expect(user.edit(create('Call', timingAt('2027-09-07T12:00')))).rejects.toMatchObject({
    code: 'overlap',
  });

  const split = {
    action: 'activity.update',
    id: 'Gym',
    day: '2027-02-08',
    newId: 'later',
  } as const;
  const timing = { to: timingAt('2027-02-08T12:00', 60, MONDAYS) };
  await expect(user.edit({ ...split, changes: { timing } })).rejects.toMatchObject({
    code: 'overlap',
  });
  expect(await user.rows('activities')).toHaveLength(2);

  await user.edit({ ...split, changes: { title: { from: 'Gym', to: 'Run' } } });
  expect(await user.rows('activities')).toHaveLength(3);
  expect(await user.rows('occurrenceMarks')).toMatchObject([
    { activityId: 'later', day: place.day, done: true, moved: slot },
  ]);
});

test('a deleted activity can be restored under its id', async () => {
  const user = await server.signUp();
  await user.edit(create('a', timingAt('2027-02-01T10:00')));
  const activities = await user.rows('activities');
  await user.edit({ action: 'activity.delete', id: 'a', day: '2027-02-01', scope: 'this' });
  await user.edit({ action: 'activity.restore', activities, marks: [], extend: false });
  expect(await user.rows('activities')).toEqual(activities);
});

test("another user's activities and types neither clash nor exist", async () => {
  const [owner, other] = await Promise.all([server.signUp(), server.signUp()]);
  await owner.edit({
    action: 'activityType.create',
    id: 'own',
    fields: { name: 'Own', color: '#123456', kind: 'general' },
  });
  await owner.edit(create('a', timingAt('2027-02-01T10:00')));
  await other.edit(create('b', timingAt('2027-02-01T10:00')));
  for (const edit of [
    create('c', timingAt('2027-02-02T10:00'), { typeId: 'own' }),
    { action: 'activity.delete', id: 'a', day: '2027-02-01', scope: 'this' } as const,
  ]) {
    await expect(other.edit(edit)).rejects.toMatchObject({ status: 404 });
  }
});
