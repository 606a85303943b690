import type { SubcategoryLine } from './monthSummary';

/** The lines that one sentence about a side should name. */
interface Movers {
  /** The one or two that moved most in the total's direction. */
  leading: SubcategoryLine[];
  /** The largest move the other way, when it is too big to leave out. */
  against: SubcategoryLine | null;
}

export function moversOf({
  changeCents,
  categories,
}: {
  changeCents: number;
  categories: readonly SubcategoryLine[];
}): Movers {
  const moved = categories.filter((line) => line.changeCents !== 0);
  const isUp = (changeCents || (moved[0]?.changeCents ?? 0)) > 0;
  const along = moved.filter((line) => line.changeCents > 0 === isUp);
  const largest = Math.abs(along[0]?.changeCents ?? 0);
  const isNotable = (line: SubcategoryLine) => Math.abs(line.changeCents) * 4 >= largest;
  return {
    leading: along.slice(0, 2).filter(isNotable),
    against: moved.find((line) => line.changeCents > 0 !== isUp && isNotable(line)) ?? null,
  };
}
