import { type Candidate, clashesIn } from '@planner/core/schedule/clashes';
import type { Occurrence } from '@planner/core/schedule/occurrences';
import { monthsToRead } from '@planner/core/schedule/readSchedule';
import { windowOfSlot } from '@planner/core/schedule/timing';

import { useToday } from './useNow';
import { useScheduleRows } from './useOccurrences';
import { useScheduleText } from './useScheduleText';
import { useTranslation } from './useTranslation';

/** Names an activity that is in the way. */
export function useObstacleText() {
  const { t } = useTranslation();
  const text = useScheduleText();
  return ({ activity, start, end }: Occurrence) =>
    `${t('schedule.conflict.with', { title: activity.title })} · ${text.hours({ from: start, to: end })}`;
}

/** Names the first activity in the way of a single time, or gives null when it is free. */
export function useObstacle(candidate: Candidate): string | null {
  const textOf = useObstacleText();
  const { rows } = useScheduleRows(monthsToRead(windowOfSlot(candidate.timing)));
  const other = clashesIn(rows, candidate, useToday())[0]?.other;
  return other ? textOf(other) : null;
}
