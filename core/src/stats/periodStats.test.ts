import { expect, test } from 'vitest';

import { activityRow, markRow, timingAt } from '../schedule/testing/rows';
import { windowOfDays } from '../time/zones';
import { periodStats } from './periodStats';

const week = (first: string, last: string) => windowOfDays(first, last, 'America/New_York');
const WEEK = week('2027-01-04', '2027-01-10');

test('a series counts once for each occurrence, with its own marks', () => {
  const series = activityRow('gym', timingAt('2027-01-01T09:00', 60, { freq: 'daily' }));
  const marks = [
    markRow('gym', '2027-01-04', { done: true }),
    markRow('gym', '2027-01-05', { skipped: true }),
    markRow('gym', '2027-01-06', { moved: timingAt('2027-01-12T12:00') }),
    markRow('gym', '2027-01-07', { done: true, details: { typeId: 'study' } }),
  ];
  expect(periodStats({ activities: [series], marks }, WEEK)).toEqual({
    planned: 5,
    completed: 2,
    minutes: 300,
    byType: [
      { typeId: 'work', planned: 4, completed: 1, minutes: 240 },
      { typeId: 'study', planned: 1, completed: 1, minutes: 60 },
    ],
  });
});

test('only private and accepted activities count', () => {
  const statuses = ['active', 'accepted', 'pending', 'proposed', 'declined', 'cancelled'] as const;
  const activities = statuses.map((status, at) =>
    activityRow(status, timingAt(`2027-01-05T1${at}:00`), { status }),
  );
  expect(periodStats({ activities, marks: [] }, WEEK)).toMatchObject({ planned: 2, minutes: 120 });
});

test('an activity is cut at the edge of the period', () => {
  const rows = { activities: [activityRow('night', timingAt('2027-01-10T22:00', 480))], marks: [] };
  expect(periodStats(rows, WEEK).minutes).toBe(120);
  expect(periodStats(rows, week('2027-01-11', '2027-01-17')).minutes).toBe(360);
});

test('hours are elapsed hours on a day when clocks change', () => {
  const rows = { activities: [activityRow('trip', timingAt('2027-03-13T00:00', 4320))], marks: [] };
  expect(periodStats(rows, week('2027-03-14', '2027-03-14')).minutes).toBe(23 * 60);
});
