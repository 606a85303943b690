import { expect, test } from 'vitest';

import { occurrencesIn } from '../src/schedule/occurrences';
import { loadCases } from './loadCases';
import { rowsOfSeries, utc } from './series';

test.for(loadCases('expansion.json'))('expansion: $name', ({ series, from, to, expected }) => {
  const window = { from: Date.parse(from), to: Date.parse(to) };
  const occurrences = occurrencesIn(rowsOfSeries([series]), window);
  expect(occurrences.map(({ start }) => utc(start))).toEqual(expected);
});
