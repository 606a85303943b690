import { type Day, DAY_MS, MINUTE_MS } from '../time/days';
import { dayOfWall, minuteOfWall, wallTimeOn } from '../time/wallClock';
import { firstAbove } from '../time/zoneClock';
import { wallTimeAt } from '../time/zones';
import { type Candidate, checkedOccurrences, clashesIn, isNoObstacle } from './clashes';
import { forEachOccurrence, type ScheduleRows } from './occurrences';
import { repeats, type Timing } from './timing';

const OFFERED = 3;
const GRID_MIN = 5;
const DAY_MIN = 24 * 60;

const isDaytime = ({ start }: Timing) =>
  minuteOfWall(start) >= 6 * 60 && minuteOfWall(start) <= 22 * 60;

/** How far either way a free time is sought. A series keeps its dates, so it stays in its day. */
export const reachMs = (timing: Timing): number =>
  repeats(timing) ? DAY_MS : 7 * DAY_MS + timing.durationMin * MINUTE_MS;

/** For each shift from `-reach` to `reach` minutes, how many clashes it would leave. */
function clashesByShift(rows: ScheduleRows, candidate: Candidate, starts: number[], reach: number) {
  const length = candidate.timing.durationMin * MINUTE_MS;
  const margin = reach * MINUTE_MS;
  const counts = new Int32Array(2 * reach + 2);
  const step = (shift: number, by: number) => {
    (counts[Math.min(Math.max(shift + reach, 0), 2 * reach + 1)] as number) += by;
  };
  const window = {
    from: (starts[0] as number) - margin,
    to: (starts[starts.length - 1] as number) + length + margin,
  };
  forEachOccurrence(rows, window, (activity, date, start, end, mark) => {
    if (isNoObstacle(candidate, activity, date, Boolean(mark?.moved))) return;
    let index = firstAbove(starts, start - length - margin);
    for (; index < starts.length && (starts[index] as number) < end + margin; index++) {
      const own = starts[index] as number;
      step(Math.floor((start - length - own) / MINUTE_MS) + 1, 1);
      step(Math.ceil((end - own) / MINUTE_MS), -1);
    }
  });
  for (let at = 1; at < counts.length; at++) (counts[at] as number) += counts[at - 1] as number;
  return counts;
}

/**
 * The three nearest free times of the same length, in time order; for a series, free on every
 * checked date. They are spaced apart, are not in the past, and avoid the night for a daytime plan.
 */
export function freeTimesIn(
  rows: ScheduleRows,
  wanted: Candidate,
  today: Day,
  now: number,
): Timing[] {
  const { timing } = wanted;
  const candidate = { ...wanted, fromDay: undefined };
  const { starts } = checkedOccurrences(candidate, rows, today);
  const [first] = starts;
  const overlapsItself = clashesIn({ ...rows, activities: [] }, candidate, today).length > 0;
  if (first === undefined || overlapsItself) return [];

  const minute = minuteOfWall(timing.start);
  const reach = reachMs(timing) / MINUTE_MS;
  const counts = clashesByShift(rows, candidate, starts, reach);
  const shifts: number[] = [];
  for (let distance = 1; distance <= reach; distance++) {
    for (const shift of [distance, -distance]) {
      if ((minute + shift) % GRID_MIN !== 0 || counts[shift + reach] !== 0) continue;
      const leavesDay = repeats(timing) && (minute + shift < 0 || minute + shift >= DAY_MIN);
      const isPast = first >= now && first + shift * MINUTE_MS < now;
      if (!leavesDay && !isPast) shifts.push(shift);
    }
  }

  const shifted = (shift: number): Timing => ({
    ...timing,
    start: repeats(timing)
      ? wallTimeOn(dayOfWall(timing.start), minute + shift)
      : wallTimeAt(first + shift * MINUTE_MS, timing.timeZone),
  });
  const spacing = Math.min(Math.max(timing.durationMin, 15), 60);
  const chosen: number[] = [];
  for (const allowsNight of [!isDaytime(timing), true]) {
    for (const shift of shifts) {
      if (chosen.length === OFFERED) break;
      if (chosen.some((other) => Math.abs(other - shift) < spacing)) continue;
      const option = shifted(shift);
      if (!allowsNight && !isDaytime(option)) continue;
      // A shift on the wall is not the same shift in elapsed time on a day when clocks change.
      if (clashesIn(rows, { ...candidate, timing: option }, today).length === 0) chosen.push(shift);
    }
  }
  return chosen.sort((a, b) => a - b).map(shifted);
}
