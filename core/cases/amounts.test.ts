import { expect, test } from 'vitest';

import { parseAmount } from '../src/money/amount';
import { loadCases } from './loadCases';

function outcomeOf(input: string, localeTag: string) {
  const parsed = parseAmount(input, localeTag);
  if ('cents' in parsed) return parsed.cents;
  return parsed.problem === 'amountAmbiguous' ? 'ambiguous' : 'invalid';
}

for (const { name, input, expected } of loadCases('amounts.json')) {
  test(`amounts: ${name}`, () => {
    const outcomes = Object.keys(expected).map((tag) => [tag, outcomeOf(input, tag)]);
    expect(Object.fromEntries(outcomes)).toEqual(expected);
  });
}
