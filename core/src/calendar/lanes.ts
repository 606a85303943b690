import { DAY_MINUTES, type Segment, type Span } from './segments';

/** A segment as it is drawn: in lane `lane` of `lanes` equal ones across its column. */
export interface PlacedSegment<T> extends Segment<T> {
  lane: number;
  lanes: number;
}

/**
 * Puts one day's segments side by side wherever they would cover each other.
 * Short ones are first stretched to `shortestMin`, so that they can be read and tapped.
 */
export function placeInLanes<T>(
  segments: readonly Segment<T>[],
  shortestMin: number,
): PlacedSegment<T>[] {
  const placed = segments
    .map((segment) => {
      const startMin = Math.min(segment.startMin, DAY_MINUTES - shortestMin);
      const endMin = Math.max(segment.endMin, startMin + shortestMin);
      return { ...segment, startMin, endMin, lane: 0, lanes: 1 };
    })
    .sort((a, b) => a.startMin - b.startMin);

  let group: PlacedSegment<T>[] = [];
  let laneEnds: number[] = [];
  for (const segment of placed) {
    if (laneEnds.every((end) => end <= segment.startMin)) [group, laneEnds] = [[], []];
    const free = laneEnds.findIndex((end) => end <= segment.startMin);
    segment.lane = free < 0 ? laneEnds.length : free;
    laneEnds[segment.lane] = segment.endMin;
    group.push(segment);
    for (const member of group) member.lanes = laneEnds.length;
  }
  return placed;
}

/** The items, given in order of start, that share time with another. */
export function clashingItems<T extends Span>(items: readonly T[]): Set<T> {
  const clashing = new Set<T>();
  let lastToEnd: T | undefined;
  for (const item of items) {
    if (lastToEnd && item.start < lastToEnd.end) clashing.add(lastToEnd).add(item);
    if (!lastToEnd || item.end > lastToEnd.end) lastToEnd = item;
  }
  return clashing;
}
