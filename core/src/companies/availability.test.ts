import { expect, test } from 'vitest';

import { windowOfSlot } from '../schedule/timing';
import { takenSlots, windowsCovering } from './availability';
import { slotsOnDays } from './copies';

const at = (start: string) => ({ start, timeZone: 'America/New_York', durationMin: 60 });
const SLOTS = slotsOnDays(at('2027-03-13T09:00'), ['2027-03-21', '2027-03-13', '2027-03-15']);

test('copies keep their hour through a clock change, and each date comes once', () => {
  expect(SLOTS).toEqual(['13', '15', '21'].map((date) => at(`2027-03-${date}T09:00`)));
});

test('dates share a request while they fit its eight days', () => {
  const later = at('2027-03-22T09:00');
  expect(windowsCovering([...SLOTS, later])).toEqual([
    { from: Date.parse('2027-03-13T14:00Z'), to: Date.parse('2027-03-21T14:00Z') },
    windowOfSlot(later),
  ]);
});

test('a slot is taken by Busy time or another live assignment, in any of the replies', () => {
  const { from, to } = windowOfSlot(SLOTS[0]);
  const job = (id, status) => ({ id, status, slot: SLOTS[1] });
  const columns = [
    { id: 'ann', busy: [{ start: to - 1, end: to }], assignments: [] },
    { id: 'ann', busy: [], assignments: [job('other', 'pending')] },
    {
      id: 'bo',
      busy: [{ start: from - 1, end: from }],
      assignments: [job('edited', 'accepted'), job('refused', 'declined')],
    },
  ];
  expect(Object.fromEntries(takenSlots(columns, SLOTS, 'edited'))).toEqual({
    ann: SLOTS.slice(0, 2),
    bo: [],
  });
});
