import { useToday } from '@Hooks/useNow';
import { useScheduleRows } from '@Hooks/useOccurrences';
import { useScheduleText } from '@Hooks/useScheduleText';
import { useTranslation } from '@Hooks/useTranslation';
import { type Candidate, clashesIn } from '@planner/core/schedule/clashes';
import { monthsToRead } from '@planner/core/schedule/readSchedule';
import { windowOfSlot } from '@planner/core/schedule/timing';

/** Names the first activity in the way of a single time, or gives null when it is free. */
export function useObstacle(candidate: Candidate): string | null {
  const { t } = useTranslation();
  const text = useScheduleText();
  const { rows } = useScheduleRows(monthsToRead(windowOfSlot(candidate.timing)));
  const other = clashesIn(rows, candidate, useToday())[0]?.other;
  if (!other) return null;
  const hours = text.hours({ from: other.start, to: other.end });
  return `${t('schedule.conflict.with', { title: other.activity.title })} · ${hours}`;
}
