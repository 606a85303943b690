import fc from 'fast-check';
import { expect, test } from 'vitest';

import { activityRow, timingAt } from '../schedule/testing/rows';
import { MINUTE_MS } from '../time/days';
import { wallTimeOn } from '../time/wallClock';
import { busyBlocks } from './busy';

const DAY = '2027-01-04';
const STEP_MIN = 30;
const instantAt = (step: number) => Date.parse(DAY) + step * STEP_MIN * MINUTE_MS;

const span = fc.record({
  first: fc.integer({ min: 0, max: 40 }),
  length: fc.integer({ min: 1, max: 6 }),
  status: fc.constantFrom('active', 'pending', 'accepted', 'proposed', 'declined', 'cancelled'),
});

test('blocks depend only on which time is covered inside the window', () => {
  fc.assert(
    fc.property(fc.array(span, { maxLength: 12 }), fc.nat(20), fc.nat(45), (spans, from, to) => {
      const expected: { start: number; end: number; title: string }[] = [];
      const holding = spans.filter(({ status }) => status !== 'declined' && status !== 'cancelled');
      for (let step = from; step < to; step++) {
        if (!holding.some(({ first, length }) => first <= step && step < first + length)) continue;
        const last = expected.at(-1);
        if (last?.end === instantAt(step)) last.end = instantAt(step + 1);
        else expected.push({ start: instantAt(step), end: instantAt(step + 1), title: 'Busy' });
      }

      const activities = spans.map(({ first, length, status }, index) => {
        const timing = timingAt(wallTimeOn(DAY, first * STEP_MIN), length * STEP_MIN, {}, 'UTC');
        return activityRow(`activity-${index}`, timing, { status });
      });
      const window = { from: instantAt(from), to: instantAt(to) };
      expect(busyBlocks({ activities, marks: [] }, window)).toStrictEqual(expected);
    }),
    { seed: 6, numRuns: 500 },
  );
});
