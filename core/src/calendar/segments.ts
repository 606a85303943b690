import { addDays, type Day, MINUTE_MS } from '../time/days';
import { firstAbove } from '../time/zoneClock';
import { minuteOfDayAt, startOfDay } from '../time/zones';

export const DAY_MINUTES = 24 * 60;

/** Anything that takes time, in epoch milliseconds. */
export interface Span {
  start: number;
  end: number;
}

/** The part of an item that falls on one day, in minutes down a 24-hour wall clock. */
export interface Segment<T> {
  item: T;
  startMin: number;
  endMin: number;
  beganEarlier: boolean;
  endsLater: boolean;
}

/** Each day's first instant, and then the instant after the last day. */
const dayEdges = (days: readonly Day[], timeZone: string): number[] =>
  [...days, ...days.slice(-1).map((last) => addDays(last, 1))].map((day) =>
    startOfDay(day, timeZone),
  );

/** For each of some consecutive days, the items that touch it, in the order given. */
export function itemsByDay<T extends Span>(
  items: readonly T[],
  days: readonly Day[],
  timeZone: string,
): T[][] {
  const edges = dayEdges(days, timeZone);
  const byDay = days.map((): T[] => []);
  for (const item of items) {
    const last = firstAbove(edges, item.end - 1) - 1;
    for (let at = firstAbove(edges, item.start) - 1; at <= last; at++) byDay[at]?.push(item);
  }
  return byDay;
}

/** Cuts items at each midnight. One that ends at midnight has no part on the next day. */
export function segmentsByDay<T extends Span>(
  items: readonly T[],
  days: readonly Day[],
  timeZone: string,
): Segment<T>[][] {
  const edges = dayEdges(days, timeZone);
  return itemsByDay(items, days, timeZone).map((dayItems, at) => {
    const [from, to] = edges.slice(at, at + 2) as [number, number];
    return dayItems.map((item) => {
      const beganEarlier = item.start < from;
      const startMin = beganEarlier ? 0 : minuteOfDayAt(item.start, timeZone);
      const wallEnd = item.end >= to ? DAY_MINUTES : minuteOfDayAt(item.end - 1, timeZone) + 1;
      // When clocks go back, the end can read no later than the start.
      const elapsedEnd = Math.min(startMin + (item.end - item.start) / MINUTE_MS, DAY_MINUTES);
      const endMin = wallEnd > startMin ? wallEnd : elapsedEnd;
      return { item, startMin, endMin, beganEarlier, endsLater: item.end > to };
    });
  });
}
