import { type Day, dayNumber } from '../time/days';

export const daysApart = (a: Day, b: Day): number => Math.abs(dayNumber(a) - dayNumber(b));

export function groupBy<T>(items: Iterable<T>, keyOf: (item: T) => string): Map<string, T[]> {
  const groups = new Map<string, T[]>();
  for (const item of items) {
    const key = keyOf(item);
    const group = groups.get(key);
    if (group) group.push(item);
    else groups.set(key, [item]);
  }
  return groups;
}

/** The first index at which `isPast` holds, in a list where it holds from some point on. */
function firstIndex(sorted: readonly number[], isPast: (value: number) => boolean): number {
  let [low, high] = [0, sorted.length];
  while (low < high) {
    const middle = (low + high) >>> 1;
    if (isPast(sorted[middle] ?? Infinity)) high = middle;
    else low = middle + 1;
  }
  return low;
}

/** Finds the items with a key within `reach` days of a date. `order` sorts by date first. */
export function nearbyFinder<T extends { date: Day }>(
  items: Iterable<T>,
  keyOf: (item: T) => string,
  order: (a: T, b: T) => number,
): (key: string, date: Day, reach: number) => T[] {
  const groups = groupBy(items, keyOf);
  const daysByKey = new Map<string, number[]>();
  return (key, date, reach) => {
    const group = groups.get(key);
    if (!group) return [];
    const days = daysByKey.get(key) ?? group.sort(order).map((item) => dayNumber(item.date));
    daysByKey.set(key, days);
    const day = dayNumber(date);
    return group.slice(
      firstIndex(days, (other) => other >= day - reach),
      firstIndex(days, (other) => other > day + reach),
    );
  };
}
