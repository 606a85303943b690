import { expect, test } from 'vitest';

import { percentChange } from '../src/money/comparison';
import { loadCases } from './loadCases';

for (const { name, previousCents, currentCents, expected } of loadCases('comparison.json')) {
  test(`comparison: ${name}`, () => {
    expect(percentChange(previousCents, currentCents)).toBe(expected);
  });
}
