import fc from 'fast-check';
import { expect, test } from 'vitest';

import { bestMatching } from './matching';

type Edge = [left: number, right: number, cost: number];

function bruteForce([edge, ...rest]: Edge[]): [count: number, cost: number] {
  if (!edge) return [0, 0];
  const without = bruteForce(rest);
  const [count, cost] = bruteForce(
    rest.filter(([left, right]) => left !== edge[0] && right !== edge[1]),
  );
  const isBetter =
    count + 1 > without[0] || (count + 1 === without[0] && cost + edge[2] < without[1]);
  return isBetter ? [count + 1, cost + edge[2]] : without;
}

test('makes the most matches at the lowest cost, as trying every choice does', () => {
  const edges = fc.uniqueArray(fc.tuple(fc.nat(5), fc.nat(5), fc.nat(6)), {
    selector: ([left, right]) => `${left} ${right}`,
    maxLength: 18,
    size: 'max',
  });
  fc.assert(
    fc.property(edges, (all) => {
      const costOf = (left: number, right: number) =>
        all.find((edge) => edge[0] === left && edge[1] === right)![2];
      const matches = bestMatching(
        all.map(([left, right]) => [left, right] as const),
        costOf,
      );
      expect(new Set(matches.map(([, right]) => right)).size).toBe(matches.length);
      expect([matches.length, matches.reduce((sum, match) => sum + costOf(...match), 0)]).toEqual(
        bruteForce(all),
      );
    }),
    { seed: 1, numRuns: 2000 },
  );
});
