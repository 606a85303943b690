import { Refusal } from '../refusals/refusal';
import type { RowSource } from '../sync/rowSource';
import {
  addMonthsToDay,
  type Day,
  DAY_MS,
  dayFromNumber,
  dayNumber,
  MINUTE_MS,
} from '../time/days';
import { dayOfWall, minuteOfWall, wallTimeOn } from '../time/wallClock';
import { firstAbove } from '../time/zoneClock';
import { instantOf, type TimeWindow } from '../time/zones';
import type { Activity } from './activity';
import { forEachOccurrence, type Occurrence, occurrenceOn, type ScheduleRows } from './occurrences';
import { readSchedule } from './readSchedule';
import { forEachStart, nextDates } from './recurrence';
import { repeats, type Timing } from './timing';

/** A timing to be checked against a schedule. */
export interface Candidate {
  timing: Timing;
  /** The stored activity that takes this timing. Its old times are no obstacle. */
  activityId?: string;
  /** When the timing is for one occurrence of that series: its original date. */
  occurrenceDay?: Day;
  /** The first date that changes, when earlier ones stay as they were. */
  fromDay?: Day;
  /** Activities that it may overlap. */
  ignores?: (activity: Activity) => boolean;
}

export interface Clash {
  /** The candidate's date and start. */
  day: Day;
  start: number;
  /** The earliest thing in its way, or null when that is the series' own next occurrence. */
  other: Occurrence | null;
  otherStart: number;
}

/** The window in which the candidate's starts are checked: `[first, max(first, today) + 1 year)`. */
function checkedStarts({ timing, fromDay }: Candidate, today: Day): TimeWindow | null {
  const [firstDay] = nextDates(timing, fromDay ?? dayOfWall(timing.start), 1);
  if (!firstDay) return null;
  const minute = minuteOfWall(timing.start);
  const from = instantOf(wallTimeOn(firstDay, minute), timing.timeZone);
  if (!repeats(timing)) return { from, to: from + 1 };
  const lastDay = addMonthsToDay(firstDay > today ? firstDay : today, 12);
  return { from, to: instantOf(wallTimeOn(lastDay, minute), timing.timeZone) };
}

/** The candidate's checked occurrences, without the dates that its series skips or has moved. */
export function checkedOccurrences(candidate: Candidate, { marks }: ScheduleRows, today: Day) {
  const starts: number[] = [];
  const dates: number[] = [];
  const window = checkedStarts(candidate, today);
  if (!window) return { starts, dates };
  const vacated = new Set(
    (repeats(candidate.timing) ? marks : [])
      .filter((mark) => mark.activityId === candidate.activityId && (mark.skipped || mark.moved))
      .map((mark) => dayNumber(mark.day)),
  );
  forEachStart(candidate.timing, window, (start, date) => {
    if (start < window.from || vacated.has(date)) return;
    starts.push(start);
    dates.push(date);
  });
  return { starts, dates };
}

/** Whether a stored occurrence is one that the candidate replaces or may overlap. */
export function isNoObstacle(
  candidate: Candidate,
  activity: Activity,
  date: number,
  moved: boolean,
) {
  const { activityId, occurrenceDay, fromDay, ignores } = candidate;
  if (activity.id !== activityId) return ignores?.(activity) ?? false;
  if (occurrenceDay) return date === dayNumber(occurrenceDay);
  return !moved && (!fromDay || date >= dayNumber(fromDay));
}

/** One clash for each of the candidate's dates that has any, in order. */
export function clashesIn(rows: ScheduleRows, candidate: Candidate, today: Day): Clash[] {
  const { starts, dates } = checkedOccurrences(candidate, rows, today);
  if (starts.length === 0) return [];
  const length = candidate.timing.durationMin * MINUTE_MS;
  const clashes = new Map<number, Clash>();
  const note = (index: number, other: Occurrence | null, otherStart: number) => {
    const day = dayFromNumber(dates[index] as number);
    clashes.set(index, { day, start: starts[index] as number, other, otherStart });
  };

  starts.forEach((start, index) => {
    const next = starts[index + 1] ?? Infinity;
    if (next < start + length) note(index, null, next);
  });

  const window = { from: starts[0] as number, to: (starts[starts.length - 1] as number) + length };
  // Each day's first candidate that has not ended, which saves a search for every occurrence.
  const firstOfDay = Int32Array.from({ length: (window.to - window.from) / DAY_MS + 1 }, (_, day) =>
    firstAbove(starts, window.from + day * DAY_MS - length),
  );
  forEachOccurrence(rows, window, (activity, date, start, end, mark) => {
    let index = firstOfDay[Math.max(0, Math.floor((start - window.from) / DAY_MS))] as number;
    while (index < starts.length && (starts[index] as number) + length <= start) index++;
    for (; index < starts.length && (starts[index] as number) < end; index++) {
      if (isNoObstacle(candidate, activity, date, Boolean(mark?.moved))) return;
      if (start < (clashes.get(index)?.otherStart ?? Infinity)) {
        note(index, occurrenceOn(activity, dayFromNumber(date), mark), start);
      }
    }
  });
  return [...clashes.values()].sort((a, b) => a.start - b.start);
}

/** The rows that a candidate could clash with, also if it were moved by up to `marginMs`. */
export async function readAround(
  source: RowSource,
  candidate: Candidate,
  today: Day,
  marginMs = 0,
) {
  const window = checkedStarts(candidate, today);
  if (!window) return { activities: [], marks: [] };
  const length = candidate.timing.durationMin * MINUTE_MS;
  return readSchedule(source, { from: window.from - marginMs, to: window.to + length + marginMs });
}

export const findClashes = async (source: RowSource, candidate: Candidate, today: Day) =>
  clashesIn(await readAround(source, candidate, today), candidate, today);

/** Refuses a candidate that clashes. The refusal names the other activity, so it is for its owner. */
export async function requireFree(source: RowSource, candidate: Candidate, today: Day) {
  const clashes = await findClashes(source, candidate, today);
  const [first] = clashes;
  if (!first) return;
  const { day, other } = first;
  if (!other) throw new Refusal('overlapsItself', { day });
  const params = { day, title: other.activity.title, count: clashes.length };
  throw new Refusal(clashes.length > 1 ? 'overlapOnDates' : 'overlap', params);
}
