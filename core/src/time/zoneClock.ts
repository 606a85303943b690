import moment from 'moment-timezone';

import { MINUTE_MS } from './days';

/** The index of the first value above `target` in a sorted list, or the list's length. */
export function firstAbove(sorted: ArrayLike<number>, target: number): number {
  let low = 0;
  let high = sorted.length;
  while (low < high) {
    const middle = (low + high) >> 1;
    if ((sorted[middle] as number) > target) high = middle;
    else low = middle + 1;
  }
  return low;
}

/** Converts between instants and one zone's wall clock, both as milliseconds. */
class ZoneClock {
  /** Each period's lead over UTC, and when it ends as an instant and on the wall. */
  private readonly offsets: Float64Array;
  private readonly ends: Float64Array;
  private readonly wallEnds: Float64Array;
  /** The period last used. Dates are mostly converted in order, so it is usually the next one too. */
  private offset = 0;
  private wallFrom = 0;
  private wallTo = 0;

  constructor({ offsets, untils }: moment.MomentZone) {
    this.offsets = Float64Array.from(offsets, (minutes) => Math.round(-minutes * MINUTE_MS));
    this.ends = Float64Array.from(untils);
    // The earlier period keeps both a skipped hour and a repeated one.
    this.wallEnds = this.ends.map(
      (end, period) => end + Math.max(...this.offsets.subarray(period, period + 2)),
    );
  }

  /** A time in a gap takes the offset before the gap, and a repeated time its first pass. */
  instantOf(wallMs: number): number {
    if (wallMs < this.wallFrom || wallMs >= this.wallTo) {
      const period = firstAbove(this.wallEnds, wallMs);
      this.offset = this.offsets[period] as number;
      this.wallFrom = this.wallEnds[period - 1] ?? -Infinity;
      this.wallTo = this.wallEnds[period] as number;
    }
    return wallMs - this.offset;
  }

  wallMsAt(instant: number): number {
    return instant + (this.offsets[firstAbove(this.ends, instant)] as number);
  }
}

const clocks = new Map<string, ZoneClock>();

export function zoneClock(timeZone: string): ZoneClock {
  let clock = clocks.get(timeZone);
  if (!clock) {
    const zone = moment.tz.zone(timeZone);
    if (!zone) throw new RangeError(`Unknown time zone: ${timeZone}`);
    clock = new ZoneClock(zone);
    clocks.set(timeZone, clock);
  }
  return clock;
}
