import { expect, test } from 'vitest';

import { searchSchedule } from './search';
import { activityRow, markRow, timingAt } from './testing/rows';

const rows = {
  activities: [
    activityRow('a', timingAt('2026-05-01T10:00'), { title: 'Reunión de equipo' }),
    activityRow('b', timingAt('2027-03-01T10:00'), { address: 'Calle Ibáñez 3', notes: 'REUNION' }),
    activityRow('yoga', timingAt('2026-01-01T18:00', 60, { freq: 'daily' })),
    activityRow('choir', timingAt('2026-01-01T20:00', 60, { freq: 'daily', until: '2026-02-01' })),
  ],
  marks: [
    markRow('yoga', '2027-01-01', { skipped: true }),
    markRow('yoga', '2027-01-09', { details: { notes: 'Bring a mat' } }),
  ],
};

test.for([
  ['  reunion ', ['b 2027-03-01'], ['a 2026-05-01']],
  ['IBANEZ reunión', ['b 2027-03-01'], []],
  ['yoga', ['yoga 2027-01-02'], []],
  ['mat', ['yoga 2027-01-09'], []],
  ['choir', [], ['choir 2026-02-01']],
  ['.*', [], []],
])('searching for "%s"', ([query, upcoming, past]) => {
  const found = searchSchedule(rows, query, '2027-01-01', Date.parse('2027-01-01T12:00Z'));
  const names = (list) => list.map(({ activity, day }) => `${activity.id} ${day}`);
  expect([names(found.upcoming), names(found.past)]).toEqual([upcoming, past]);
});
