import { expect, test } from 'vitest';

import { clashesIn } from '../src/schedule/clashes';
import { loadCases } from './loadCases';
import { rowsOfSeries, utc } from './series';

const TODAY = '2027-01-01';

test.for(loadCases('overlap.json'))('overlap: $name', ({ existing, candidate, expected }) => {
  const rows = rowsOfSeries([...existing, candidate]);
  const { id, timing } = rows.activities[existing.length];
  const [clash] = clashesIn(rows, { activityId: id, timing }, TODAY);
  const found = clash && {
    candidateStart: utc(clash.start),
    existingIndex: clash.other ? Number(clash.other.activity.id) : -1,
    existingStart: utc(clash.otherStart),
  };
  expect(found ?? null).toEqual(expected);
});
