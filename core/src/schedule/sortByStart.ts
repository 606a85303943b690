import { MINUTE_MS } from '../time/days';

const DIGIT_BITS = 9;
const DIGITS = 1 << DIGIT_BITS;

/**
 * A stable radix sort on the minute of each start. With a comparator, sorting a month costs
 * several times more than expanding it.
 */
export function sortByStart<Item extends { start: number }>(items: readonly Item[]): Item[] {
  const count = items.length;
  let earliest = Infinity;
  let latest = -Infinity;
  for (const { start } of items) {
    if (start < earliest) earliest = start;
    if (start > latest) latest = start;
  }

  const minutes = new Int32Array(count);
  let order = new Int32Array(count);
  let next = new Int32Array(count);
  for (let index = 0; index < count; index++) {
    minutes[index] = ((items[index] as Item).start - earliest) / MINUTE_MS;
    order[index] = index;
  }

  for (let shift = 0; 2 ** shift <= (latest - earliest) / MINUTE_MS; shift += DIGIT_BITS) {
    const places = new Int32Array(DIGITS + 1);
    for (let index = 0; index < count; index++) {
      (places[(((minutes[index] as number) >> shift) & (DIGITS - 1)) + 1] as number)++;
    }
    for (let digit = 1; digit < DIGITS; digit++) {
      (places[digit] as number) += places[digit - 1] as number;
    }
    for (let place = 0; place < count; place++) {
      const index = order[place] as number;
      next[(places[((minutes[index] as number) >> shift) & (DIGITS - 1)] as number)++] = index;
    }
    [order, next] = [next, order];
  }
  return items.map((_, place) => items[order[place] as number] as Item);
}
