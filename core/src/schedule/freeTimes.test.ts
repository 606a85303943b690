import { beforeEach, expect, test } from 'vitest';

import { conflictOf, editOfDraft } from './draft';
import { Planner } from './testing/planner';
import { activityFields, timingAt } from './testing/rows';

let planner: Planner;
beforeEach(async () => {
  planner = new Planner();
  await planner.add('Meeting', timingAt('2027-02-01T10:00'));
});

const conflictFor = (timing, now = planner.now) =>
  conflictOf(planner, editOfDraft(null, activityFields(timing), 'new'), {
    today: '2027-01-01',
    now,
  });
const freeStarts = async (timing, now?) =>
  (await conflictFor(timing, now)).freeTimes.map(({ start }) => start.slice(5));

test('a free time has no conflict', async () => {
  expect(await conflictFor(timingAt('2027-02-01T11:00'))).toBeNull();
});

test('the three nearest free times are offered, spaced apart', async () => {
  expect(await freeStarts(timingAt('2027-02-01T10:30'))).toEqual([
    '02-01T09:00',
    '02-01T11:00',
    '02-01T12:00',
  ]);
});

test('a time that has passed is not offered', async () => {
  const now = Date.parse('2027-02-01T09:30-05:00');
  expect(await freeStarts(timingAt('2027-02-01T10:30'), now)).toEqual([
    '02-01T11:00',
    '02-01T12:00',
    '02-01T13:00',
  ]);
});

test('a daytime plan is not sent into the night', async () => {
  await planner.add('Shift', timingAt('2027-02-02T06:00', 17 * 60));
  expect(await freeStarts(timingAt('2027-02-02T07:00'))).toEqual([
    '02-01T20:00',
    '02-01T21:00',
    '02-01T22:00',
  ]);
});

test('a series is offered times that are free on every date, or to skip', async () => {
  await planner.add('Exam', timingAt('2027-11-22T11:00'));
  const weekly = timingAt('2027-02-01T10:30', 60, { freq: 'weekly', weekdays: [1] });
  expect(await conflictFor(weekly)).toMatchObject({
    canSkip: true,
    clashes: [{ day: '2027-02-01' }, { day: '2027-11-22' }],
  });
  expect(await freeStarts(weekly)).toEqual(['02-01T09:00', '02-01T12:00', '02-01T13:00']);
});

test('a series that always runs into itself is offered nothing', async () => {
  const conflict = await conflictFor(timingAt('2027-03-01T10:00', 1600, { freq: 'daily' }));
  expect(conflict).toMatchObject({ canSkip: false, freeTimes: [] });
});
