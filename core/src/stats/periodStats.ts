import { isConfirmed } from '../schedule/activity';
import { forEachOccurrence, type ScheduleRows } from '../schedule/occurrences';
import { MINUTE_MS } from '../time/days';
import type { TimeWindow } from '../time/zones';

export interface Tally {
  /** Every occurrence, the completed ones included. */
  planned: number;
  completed: number;
  minutes: number;
}

export interface TypeTally extends Tally {
  typeId: string;
}

export interface PeriodStats extends Tally {
  /** The types in use, most time first. */
  byType: TypeTally[];
}

/** Counts the confirmed occurrences that touch a window, with only their time inside it. */
export function periodStats(rows: ScheduleRows, window: TimeWindow): PeriodStats {
  const total: Tally = { planned: 0, completed: 0, minutes: 0 };
  const byType = new Map<string, TypeTally>();
  forEachOccurrence(rows, window, (activity, _date, start, end, mark) => {
    if (!isConfirmed(activity)) return;
    const typeId = mark?.details?.typeId ?? activity.typeId;
    const ofType = byType.get(typeId) ?? { typeId, planned: 0, completed: 0, minutes: 0 };
    byType.set(typeId, ofType);
    for (const tally of [total, ofType]) {
      tally.planned += 1;
      tally.completed += Number(mark?.done ?? activity.done);
      tally.minutes += (Math.min(end, window.to) - Math.max(start, window.from)) / MINUTE_MS;
    }
  });
  return {
    ...total,
    byType: [...byType.values()].sort(
      (a, b) => b.minutes - a.minutes || (a.typeId < b.typeId ? -1 : 1),
    ),
  };
}
