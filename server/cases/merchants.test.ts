import { expect, test } from 'vitest';

import { loadCases } from '../../core/cases/loadCases';
import { categoryOfMerchant } from '../src/bank/merchants/categoryOfMerchant';

const cases = loadCases('merchants.json');

test.skipIf(cases.length === 0)('at least 55% of merchants are right, at most 10% wrong', () => {
  const score = { right: 0, wrong: 0, unknown: 0 };
  for (const { descriptor, expected } of cases) {
    const category = categoryOfMerchant(descriptor);
    score[category === null ? 'unknown' : category === expected ? 'right' : 'wrong']++;
  }

  // Straight to stdout, since some reporters hide a passing test's console.
  process.stdout.write(
    `merchants: right ${score.right}, wrong ${score.wrong}, unknown ${score.unknown}\n`,
  );
  expect(score.right / cases.length).toBeGreaterThanOrEqual(0.55);
  expect(score.wrong / cases.length).toBeLessThanOrEqual(0.1);
});
