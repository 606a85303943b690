import { expect, test } from 'vitest';

import { daysOf } from './periods';
import { segmentsByDay } from './segments';
import { NEW_YORK, SANTIAGO, spanAt } from './testing/spans';

function minutes(start: string, durationMin: number, days: string[], zone = NEW_YORK) {
  return segmentsByDay([spanAt(start, durationMin, zone)], days, zone).map((segments) =>
    segments.flatMap(({ startMin, endMin }) => [startMin, endMin]),
  );
}

const DAYS = daysOf({ first: '2027-01-04', last: '2027-01-06' });

test('an overnight or multi-day item shows on each day that it touches', () => {
  expect(minutes('2027-01-04T22:00', 8 * 60, DAYS)).toEqual([[1320, 1440], [0, 360], []]);
  const [first, middle, last] = segmentsByDay([spanAt('2027-01-04T22:00', 1800)], DAYS, NEW_YORK);
  expect(first).toMatchObject([{ beganEarlier: false, endsLater: true }]);
  expect(middle).toMatchObject([{ startMin: 0, endMin: 1440, beganEarlier: true }]);
  expect(last).toMatchObject([{ endMin: 240, beganEarlier: true, endsLater: false }]);
});

test('one that ends at midnight does not show on the next day', () => {
  expect(minutes('2027-01-04T23:00', 60, DAYS)).toEqual([[1380, 1440], [], []]);
  expect(minutes('2027-01-03T23:00', 60, DAYS)).toEqual([[], [], []]);
});

test('parts outside the days asked for are left out', () => {
  expect(minutes('2027-01-01T12:00', 10 * 1440, DAYS).flat()).toEqual([0, 1440, 0, 1440, 0, 1440]);
  expect(minutes('2027-01-07T00:00', 60, DAYS)).toEqual([[], [], []]);
});

test('blocks follow the wall clock on days when it changes', () => {
  expect(minutes('2027-03-14T09:00', 60, ['2027-03-14'])).toEqual([[540, 600]]);
  expect(minutes('2027-03-14T01:00', 60, ['2027-03-14'])).toEqual([[60, 120]]);
  expect(minutes('2027-03-14T01:30', 60, ['2027-03-14'])).toEqual([[90, 210]]);
  expect(minutes('2027-11-07T09:00', 60, ['2027-11-07'])).toEqual([[540, 600]]);
});

test('a block inside a repeated hour keeps a height', () => {
  expect(minutes('2027-11-07T01:45', 30, ['2027-11-07'])).toEqual([[105, 135]]);
});

test('Santiago, where midnight itself is skipped or repeated', () => {
  const spring = ['2027-09-04', '2027-09-05'];
  expect(minutes('2027-09-04T23:00', 60, spring, SANTIAGO)).toEqual([[1380, 1440], []]);
  expect(minutes('2027-09-04T23:00', 120, spring, SANTIAGO)).toEqual([
    [1380, 1440],
    [0, 120],
  ]);
  const autumn = ['2027-04-03', '2027-04-04'];
  expect(minutes('2027-04-03T23:00', 120, autumn, SANTIAGO)).toEqual([[1380, 1440], []]);
});
