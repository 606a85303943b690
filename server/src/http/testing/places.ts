import type { z } from 'zod';

import { randomInts } from '../../testing/randomInts';
import { type Path, placesIn, sampleInput, type Sampling } from './sampleInput';

const TRIES = 200;

/** One place that a call's input can have, and a whole input that has it. */
export interface Place {
  path: Path;
  value: unknown;
  input: unknown;
  succeeds: boolean;
}

/** Every place of a schema: first the example's, then those of random inputs, preferring successes. */
export async function findPlaces(
  schema: z.ZodType,
  example: unknown,
  { texts, idsFor }: Omit<Sampling, 'pick'>,
  isAccepted: (input: unknown) => Promise<boolean>,
): Promise<Place[]> {
  const between = randomInts(Number(process.env.SEED ?? 1));
  const pick = <T>(choices: readonly T[]) => choices[between(0, Math.max(choices.length - 1, 0))];
  const places = new Map<string, Place>();
  for (let attempt = 0; attempt < TRIES; attempt++) {
    const input = attempt === 0 ? example : sampleInput(schema, { pick, texts, idsFor });
    const open = placesIn(input)
      .map((place) => [`${place.path} ${place.value === null}`, place] as const)
      .filter(([label]) => !places.get(label)?.succeeds);
    if (open.length === 0) continue;
    const succeeds = await isAccepted(input);
    for (const [label, place] of open) places.set(label, { ...place, input, succeeds });
  }
  return [...places.values()];
}
