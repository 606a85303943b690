import { uniformInt } from 'pure-rand/distribution/uniformInt';
import { xoroshiro128plus } from 'pure-rand/generator/xoroshiro128plus';

/** A seeded source of whole numbers from `min` to `max`, both included. */
export function randomInts(seed: number) {
  const generator = xoroshiro128plus(seed);
  return (min: number, max: number) => uniformInt(generator, min, max);
}
