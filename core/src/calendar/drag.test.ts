import { expect, test } from 'vitest';

import { draggedSpan, freeSlotAt, gripAt } from './drag';
import { placeInLanes } from './lanes';
import { segmentsByDay } from './segments';
import { NEW_YORK, SANTIAGO, spanAt } from './testing/spans';

const MEETING = spanAt('2027-03-13T09:05', 50);
const drag = (grip: 'body' | 'end', days: number, minutes: number) =>
  draggedSpan(MEETING, { grip, days, minutes }, NEW_YORK);

test('a move snaps to the quarter hour and keeps the length', () => {
  expect(drag('body', 0, 62)).toEqual(spanAt('2027-03-13T10:00', 50));
  expect(drag('body', -2, -18)).toEqual(spanAt('2027-03-11T08:45', 50));
});

test('a wobble changes nothing', () => {
  expect(drag('body', 0, 6)).toEqual(MEETING);
  expect(drag('end', 0, -6)).toEqual(MEETING);
});

test('a move across a clock change keeps the time of day', () => {
  expect(drag('body', 1, 0)).toEqual(spanAt('2027-03-14T09:05', 50));
});

test('a move to a skipped midnight lands on the first hour of that day', () => {
  const span = spanAt('2027-09-04T00:00', 60, SANTIAGO);
  expect(draggedSpan(span, { grip: 'body', days: 1, minutes: 0 }, SANTIAGO)).toEqual(
    spanAt('2027-09-05T01:00', 60, SANTIAGO),
  );
});

test('a resize moves only the end, and never before the start', () => {
  expect(drag('end', 1, 33)).toEqual(spanAt('2027-03-13T09:05', 85));
  expect(drag('end', 0, -300)).toEqual(spanAt('2027-03-13T09:05', 15));
});

test('a tap starts at its half hour, or where the block above it ends', () => {
  expect(freeSlotAt(625, [{ endMin: 540 }, { endMin: 700 }])).toBe(600);
  expect(freeSlotAt(625, [{ endMin: 615 }])).toBe(615);
  expect([freeSlotAt(-4, []), freeSlotAt(1450, [])]).toEqual([0, 1410]);
});

test('a hold takes the block in its lane, by the end only at its lower edge', () => {
  const night = spanAt('2027-01-04T22:00', 480);
  const late = spanAt('2027-01-04T22:30', 60);
  const placed = placeInLanes(segmentsByDay([night, late], ['2027-01-04'], NEW_YORK).flat(), 26);
  expect(gripAt(placed, { across: 0.7, minute: 1360 })).toEqual({ item: late, grip: 'body' });
  expect(gripAt(placed, { across: 0.7, minute: 1400 })).toEqual({ item: late, grip: 'end' });
  expect(gripAt(placed, { across: 0.2, minute: 1435 })).toEqual({ item: night, grip: 'body' });
  expect(gripAt(placed, { across: 0.7, minute: 1435 })).toBeNull();
});
