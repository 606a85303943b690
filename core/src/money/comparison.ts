import { z } from 'zod';

export const comparisonSchema = z.object({
  currentCents: z.int(),
  previousCents: z.int(),
  changeCents: z.int(),
  /** A whole percent; `new` when the previous total is zero, and null when both are. */
  percent: z.union([z.number(), z.literal('new')]).nullable(),
});

export type Comparison = z.infer<typeof comparisonSchema>;

/** The change over the size of the previous total, with halves rounded away from zero. */
export function percentChange(previousCents: number, currentCents: number): Comparison['percent'] {
  if (previousCents === 0) return currentCents === 0 ? null : 'new';
  // In floating point an exact half, such as 14.5, can land just under it.
  const change = BigInt(Math.abs(currentCents - previousCents));
  const base = BigInt(Math.abs(previousCents));
  const size = Number((change * 200n + base) / (base * 2n));
  return size > 0 && currentCents < previousCents ? -size : size;
}

export const compare = (previousCents: number, currentCents: number): Comparison => ({
  currentCents,
  previousCents,
  changeCents: currentCents - previousCents,
  percent: percentChange(previousCents, currentCents),
});

/** Largest change first, whichever its direction; then the larger amount. */
export const bySizeOfChange = (a: Comparison, b: Comparison): number =>
  Math.abs(b.changeCents) - Math.abs(a.changeCents) || b.currentCents - a.currentCents;
