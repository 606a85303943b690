import { expect, test } from 'vitest';

import { activityRow, timingAt } from '../schedule/testing/rows';
import { offersIn } from './offers';

const assigned = (id, start, assignedAt, status = 'pending') =>
  activityRow(id, timingAt(`2027-01-04T${start}`), { status, assignment: { assignedAt } });

test('an offer is held up by own plans and earlier offers, and goes once it is over', () => {
  const activities = [
    assigned('later', '10:30', 2),
    assigned('earlier', '10:00', 1),
    assigned('over', '06:00', 1),
    assigned('evening', '18:30', 1),
    assigned('declined', '10:00', 0, 'declined'),
    activityRow('class', timingAt('2027-01-01T18:00', 60, { freq: 'daily' })),
  ];
  const offers = offersIn({ activities, marks: [] }, Date.parse('2027-01-04T13:00Z'));

  expect(offers.map(({ activity, obstacle }) => [activity.id, obstacle?.activity.id])).toEqual([
    ['earlier', undefined],
    ['later', 'earlier'],
    ['evening', 'class'],
  ]);
});
