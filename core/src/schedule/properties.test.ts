import fc from 'fast-check';
import { expect, test } from 'vitest';

import { Refusal } from '../refusals/refusal';
import { addMonthsToDay, DAY_MS } from '../time/days';
import { instantOf } from '../time/zones';
import { clashesIn } from './clashes';
import { conflictOf } from './draft';
import { occurrencesIn } from './occurrences';
import { firstDateOf } from './recurrence';
import { sortByStart } from './sortByStart';
import { Planner } from './testing/planner';
import { dayFrom, referenceStarts, timingsFrom } from './testing/reference';
import { activityFields, activityRow } from './testing/rows';
import { onceAt, timingSchema } from './timing';

const TODAY = '2027-01-01';
const seeded = (numRuns: number) => ({ seed: 3, numRuns });
const rowsOf = (timings) => ({
  activities: timings.map((timing, index) => activityRow(`a${index}`, timing)),
  marks: [],
});
const validTimings = (days: number, maxDurationMin: number) =>
  timingsFrom(TODAY, days, maxDurationMin)
    .map((timing) => timingSchema.safeParse(timing).data)
    .filter(Boolean);

test('expansion equals the moment reference', () => {
  const windows = fc.tuple(dayFrom(TODAY, 400), fc.integer({ min: 1, max: 2000 }));
  fc.assert(
    fc.property(timingsFrom(TODAY, 330, 4000), windows, (timing, [day, hours]) => {
      const window = { from: Date.parse(day), to: Date.parse(day) + hours * 3_600_000 };
      const starts = occurrencesIn(rowsOf([timing]), window).map(({ start }) => start);
      expect(starts).toEqual(referenceStarts(timing, window));
    }),
    seeded(250),
  );
});

test('the overlap check finds the dates that comparing every pair finds', () => {
  const timings = validTimings(60, 1600);
  fc.assert(
    fc.property(timings, fc.array(timings, { maxLength: 3 }), (timing, existing) => {
      const length = timing.durationMin * 60_000;
      const yearOn = addMonthsToDay(firstDateOf(timing), 12) + timing.start.slice(10);
      const window = { from: 0, to: instantOf(yearOn, timing.timeZone) };
      const own = referenceStarts(timing, window);
      const others = existing.flatMap((other) =>
        referenceStarts(other, { from: 0, to: window.to + length }).map((start) => ({
          start,
          end: start + other.durationMin * 60_000,
        })),
      );
      const expected = own.filter(
        (start, index) =>
          own[index + 1] < start + length ||
          others.some((other) => start < other.end && other.start < start + length),
      );
      const clashes = clashesIn(rowsOf(existing), { timing }, TODAY);
      expect(clashes.map(({ start }) => start)).toEqual(expected);
    }),
    seeded(50),
  );
});

test('sorting by start equals a stable sort', () => {
  fc.assert(
    fc.property(fc.array(fc.oneof(fc.nat(20), fc.nat(150_000_000))), (minutes) => {
      const items = minutes.map((minute, index) => ({ start: minute * 60_000, index }));
      expect(sortByStart(items)).toEqual([...items].sort((a, b) => a.start - b.start));
    }),
    seeded(200),
  );
});

const ACTIONS = ['add', 'add', 'move', 'retime', 'rename', 'done', 'drop', 'cut', 'undo'];
const steps = fc.array(
  fc.record({
    action: fc.constantFrom(...ACTIONS),
    pick: fc.nat(40),
    timing: validTimings(90, 900),
  }),
  { minLength: 12, maxLength: 25 },
);

test('no accepted edit leaves an overlap in its window, and no refused one leaves a trace', async () => {
  const outcomes = { saved: 0, refused: 0 };
  await fc.assert(
    fc.asyncProperty(steps, async (script) => {
      const planner = new Planner();
      const undos = [];
      for (const [index, { action, pick, timing }] of script.entries()) {
        const visible = await planner.between(TODAY, '2027-12-25');
        const { activity, day } = visible[pick % visible.length] ?? {};
        const before = planner.snapshot();
        const run = {
          add: () => planner.add(`a${index}`, timing),
          move: () => planner.change(activity.id, day, 'this', { timing: onceAt(timing) }),
          retime: () => planner.change(activity.id, day, 'future', { timing }),
          rename: () => planner.change(activity.id, day, 'future', { title: `t${index}` }),
          done: () => planner.markDone(activity.id, day),
          drop: async () => undos.push(await planner.remove(activity.id, day, 'this')),
          cut: async () => undos.push(await planner.remove(activity.id, day, 'future')),
          undo: () => undos.pop()?.(),
        }[activity ? action : 'add'];
        try {
          await run();
          outcomes.saved++;
        } catch (error) {
          expect(error).toBeInstanceOf(Refusal);
          expect(action).not.toMatch(activity ? /rename|done|drop|cut/ : /^$/);
          expect(planner.snapshot()).toEqual(before);
          outcomes.refused++;
        }
        // Every checked window covers the rest of this year.
        const after = await planner.between(TODAY, '2027-12-25');
        expect(after.filter(({ start }, at) => start < after[at - 1]?.end)).toEqual([]);
        const ids = planner.rows('activities').map(({ id }) => id);
        expect(
          planner.rows('occurrenceMarks').filter((mark) => !ids.includes(mark.activityId)),
        ).toEqual([]);
      }
    }),
    seeded(80),
  );
  expect(Math.min(outcomes.saved, outcomes.refused)).toBeGreaterThan(100);
});

test('every way out of a clash saves', async () => {
  const timings = validTimings(20, 600);
  let offered = 0;
  await fc.assert(
    fc.asyncProperty(
      fc.array(timings, { minLength: 3, maxLength: 6 }),
      timings,
      async (existing, timing) => {
        const planner = new Planner();
        await planner.write((book) =>
          rowsOf(existing).activities.map((row) => book.insert('activities', row)),
        );
        const edit = {
          action: 'activity.create',
          id: 'new',
          fields: activityFields(timing),
        } as const;
        const conflict = await conflictOf(planner, edit, {
          today: TODAY,
          now: planner.now - DAY_MS,
        });
        const ways = (conflict?.freeTimes ?? []).map((free) => () => planner.add('new', free));
        const days = conflict?.clashes.map(({ day }) => day);
        if (conflict?.canSkip) ways.push(() => planner.add('new', timing, {}, days));
        for (const save of ways) {
          await save();
          offered++;
          await planner.remove(
            'new',
            (await planner.between('2026-12-01', '2028-12-31')).find((o) => o.activity.id === 'new')
              .day,
            'future',
          );
        }
      },
    ),
    seeded(80),
  );
  expect(offered).toBeGreaterThan(50);
});
