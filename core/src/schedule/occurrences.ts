import { type Day, DAY_MS, dayFromNumber, dayNumber, MINUTE_MS } from '../time/days';
import { dayOfWall } from '../time/wallClock';
import type { TimeWindow } from '../time/zones';
import { type Activity, holdsItsSlot } from './activity';
import { markId, type OccurrenceMark } from './occurrenceMark';
import { fallsOn, forEachStart } from './recurrence';
import { sortByStart } from './sortByStart';
import { MAX_DURATION_MIN, repeats, type Slot, windowOfSlot } from './timing';

export interface ScheduleRows {
  activities: readonly Activity[];
  marks: readonly OccurrenceMark[];
}

export interface Occurrence {
  /** With any fields that were edited for this occurrence alone. Its timing is the series'. */
  activity: Activity;
  /** The local date on which the rule generates it. With `activity.id` it names the occurrence. */
  day: Day;
  /** Epoch milliseconds. */
  start: number;
  end: number;
  done: boolean;
  /** Where one occurrence of a series was moved to. */
  moved: Slot | null;
}

export const occurrenceKey = ({ activity, day }: Occurrence): string => markId(activity.id, day);

/** The series' own time on one of its dates. */
export const slotOn = ({ timing }: Activity, day: Day): Slot => ({
  start: day + timing.start.slice(10),
  timeZone: timing.timeZone,
  durationMin: timing.durationMin,
});

export function occurrenceOn(activity: Activity, day: Day, mark?: OccurrenceMark): Occurrence {
  const moved = mark?.moved ?? null;
  const { from, to } = windowOfSlot(moved ?? slotOn(activity, day));
  return {
    activity: mark?.details ? { ...activity, ...mark.details } : activity,
    day,
    start: from,
    end: to,
    done: mark?.done ?? activity.done,
    moved,
  };
}

/** The row and mark behind an occurrence that is still there, also after its series was split. */
export function findOccurrence({ activities, marks }: ScheduleRows, id: string, day: Day) {
  const named = activities.find((activity) => activity.id === id);
  if (!named) return null;
  if (!repeats(named.timing)) return { activity: named, day: dayOfWall(named.timing.start) };
  const parts = activities.filter(({ seriesId }) => seriesId === named.seriesId);
  const activity = [named, ...parts].find(({ timing }) => fallsOn(timing, day));
  const mark = activity && marks.find((other) => other.id === markId(activity.id, day));
  return activity && !mark?.skipped ? { activity, day, mark } : null;
}

function marksByActivity(marks: readonly OccurrenceMark[]) {
  const byActivity = new Map<string, Map<number, OccurrenceMark>>();
  for (const mark of marks) {
    const byDate = byActivity.get(mark.activityId) ?? new Map<number, OccurrenceMark>();
    byActivity.set(mark.activityId, byDate.set(dayNumber(mark.day), mark));
  }
  return byActivity;
}

type Visit = (
  activity: Activity,
  date: number,
  start: number,
  end: number,
  mark?: OccurrenceMark,
) => void;

/** Visits each occurrence that holds time in the window, in no order and without building it. */
export function forEachOccurrence(rows: ScheduleRows, window: TimeWindow, visit: Visit): void {
  const allMarks = marksByActivity(rows.marks);
  for (const activity of rows.activities) {
    if (!holdsItsSlot(activity)) continue;
    const marks = allMarks.get(activity.id);
    const length = activity.timing.durationMin * MINUTE_MS;
    forEachStart(activity.timing, window, (start, date) => {
      const mark = marks?.get(date);
      if (!mark?.skipped && !mark?.moved) visit(activity, date, start, start + length, mark);
    });
    marks?.forEach((mark, date) => {
      if (!mark.moved || mark.skipped) return;
      const { from, to } = windowOfSlot(mark.moved);
      if (from < window.to && window.from < to) visit(activity, date, from, to, mark);
    });
  }
}

/** The occurrences that touch a window, by start. Declined and cancelled ones are left out. */
export function occurrencesIn(rows: ScheduleRows, window: TimeWindow): Occurrence[] {
  const found: Occurrence[] = [];
  // A window has few dates and many occurrences, so each date is written out once.
  const firstDate = Math.floor((window.from - MAX_DURATION_MIN * MINUTE_MS) / DAY_MS) - 1;
  const days: Day[] = [];
  forEachOccurrence(rows, window, (activity, date, start, end, mark) => {
    if (mark) {
      found.push(occurrenceOn(activity, mark.day, mark));
    } else {
      const day = (days[date - firstDate] ??= dayFromNumber(date));
      found.push({ activity, day, start, end, done: activity.done, moved: null });
    }
  });
  return sortByStart(found);
}
