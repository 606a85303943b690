import type { SubcategoryLine } from './monthSummary';

/** A pie cannot draw a line that refunds took below zero, so those are listed apart. */
export function spendingShares<Line extends SubcategoryLine>(lines: readonly Line[]) {
  const bySize = [...lines].sort((a, b) => b.currentCents - a.currentCents);
  return {
    slices: bySize.filter(({ currentCents }) => currentCents > 0),
    belowZero: bySize.filter(({ currentCents }) => currentCents < 0),
  };
}
