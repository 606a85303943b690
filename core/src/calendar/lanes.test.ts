import fc from 'fast-check';
import { expect, test } from 'vitest';

import { clashingItems, placeInLanes } from './lanes';

const place = (ranges: number[][]) =>
  placeInLanes(
    ranges.map(([startMin = 0, endMin = 0]) => ({
      item: null,
      startMin,
      endMin,
      beganEarlier: false,
      endsLater: false,
    })),
    24,
  );
const lanesOf = (ranges: number[][]) => place(ranges).map(({ lane, lanes }) => `${lane}/${lanes}`);

const ranges = fc.array(
  fc
    .tuple(fc.integer({ min: 0, max: 1435 }), fc.integer({ min: 5, max: 240 }))
    .map(([start, length]) => [start, Math.min(start + length, 1440)] as [number, number]),
  { maxLength: 12 },
);

test('touching blocks keep the full width, and clashing ones share it', () => {
  expect(
    lanesOf([
      [540, 600],
      [600, 660],
    ]),
  ).toEqual(['0/1', '0/1']);
  expect(
    lanesOf([
      [540, 720],
      [560, 600],
      [620, 660],
      [720, 780],
    ]),
  ).toEqual(['0/2', '1/2', '1/2', '0/1']);
});

test('no block covers another or leaves the day', () => {
  fc.assert(
    fc.property(ranges, (given) => {
      const placed = place(given);
      for (const a of placed) {
        expect(a.endMin).toBeLessThanOrEqual(1440);
        expect(a.endMin - a.startMin).toBeGreaterThanOrEqual(24);
        for (const b of placed) {
          if (a === b || a.endMin <= b.startMin || b.endMin <= a.startMin) continue;
          expect(a.lanes).toBe(b.lanes);
          expect(a.lane).not.toBe(b.lane);
        }
      }
    }),
    { seed: 1 },
  );
});

test('the clashing items are those that overlap any other', () => {
  fc.assert(
    fc.property(ranges, (given) => {
      const items = given.map(([start, end]) => ({ start, end })).sort((a, b) => a.start - b.start);
      const clashing = clashingItems(items);
      expect(items.map((item) => clashing.has(item))).toEqual(
        items.map((a) => items.some((b) => a !== b && a.start < b.end && b.start < a.end)),
      );
    }),
    { seed: 1 },
  );
});
