import { type Occurrence, occurrencesIn, type ScheduleRows } from '../schedule/occurrences';
import { sortByStart } from '../schedule/sortByStart';
import { windowOfSlot } from '../schedule/timing';
import { acceptanceOf, awaitsAnswer } from './answer';
import { type Assignment, isAssignment } from './assignment';

export interface Offer {
  activity: Assignment;
  /** The first activity that keeps it from being accepted. */
  obstacle: Occurrence | null;
}

/** Assignments that wait for the worker's answer and are not over, soonest first. */
export function offersIn(rows: ScheduleRows, now: number): Offer[] {
  const waiting = sortByStart(
    rows.activities
      .filter(isAssignment)
      .filter(awaitsAnswer)
      .map((activity) => {
        const { from, to } = windowOfSlot(activity.timing);
        return { activity, start: from, end: to };
      }),
  ).filter(({ end }) => end > now);
  const [first] = waiting;
  if (!first) return [];

  const others = occurrencesIn(rows, {
    from: first.start,
    to: Math.max(...waiting.map(({ end }) => end)),
  });
  return waiting.map(({ activity, start, end }) => {
    const { ignores } = acceptanceOf(activity);
    const isInTheWay = (other: Occurrence) =>
      other.start < end &&
      start < other.end &&
      other.activity.id !== activity.id &&
      !ignores?.(other.activity);
    return { activity, obstacle: others.find(isInTheWay) ?? null };
  });
}
