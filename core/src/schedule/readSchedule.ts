import type { MonthSpan, RowSource } from '../sync/rowSource';
import { DAY_MS, dayFromNumber, MINUTE_MS, monthOf } from '../time/days';
import type { TimeWindow } from '../time/zones';
import { NEAR_MOVE_DAYS } from './occurrenceMark';
import { type Occurrence, occurrencesIn, type ScheduleRows } from './occurrences';
import { MAX_DURATION_MIN } from './timing';

/** Covers near moves, and the day by which a row's own zone can differ from UTC. */
const MARGIN_MS = (NEAR_MOVE_DAYS + 1) * DAY_MS;

const monthAt = (instant: number) => monthOf(dayFromNumber(Math.floor(instant / DAY_MS)));

/** The months of activities and marks that can put an occurrence in the window. */
export const monthsToRead = ({ from, to }: TimeWindow): Required<MonthSpan> => ({
  from: monthAt(from - MAX_DURATION_MIN * MINUTE_MS - MARGIN_MS),
  to: monthAt(to + MARGIN_MS),
});

export async function readSchedule(source: RowSource, window: TimeWindow): Promise<ScheduleRows> {
  const months = monthsToRead(window);
  const [near, marks] = await Promise.all([
    source.list('activities', { ...months, near: window }),
    source.list('occurrenceMarks', months),
  ]);
  // An occurrence may have been moved here from a series that is not near.
  const missingIds = new Set(marks.flatMap(({ activityId, moved }) => (moved ? activityId : [])));
  if (missingIds.size > 0) for (const { id } of near) missingIds.delete(id);
  const far = await Promise.all(
    [...missingIds].map((id) => source.list('activities', { ...months, where: { id } })),
  );
  return { activities: near.concat(...far), marks };
}

export const readOccurrences = async (
  source: RowSource,
  window: TimeWindow,
): Promise<Occurrence[]> => occurrencesIn(await readSchedule(source, window), window);
