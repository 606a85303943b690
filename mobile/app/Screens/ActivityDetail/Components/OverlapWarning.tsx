import { Banner } from '@Components/Banner';
import { useOccurrences } from '@Hooks/useOccurrences';
import { useScheduleText } from '@Hooks/useScheduleText';
import { useTranslation } from '@Hooks/useTranslation';
import { type Occurrence, occurrenceKey } from '@planner/core/schedule/occurrences';

/** For a time that an assignment was delivered onto, or that two series first share years on. */
export function OverlapWarning({ occurrence }: { occurrence: Occurrence }) {
  const { t } = useTranslation();
  const text = useScheduleText();
  const { occurrences } = useOccurrences({ from: occurrence.start, to: occurrence.end });
  const lines = occurrences
    .filter((other) => occurrenceKey(other) !== occurrenceKey(occurrence))
    .map(
      ({ activity, start, end }) => `${activity.title} · ${text.hours({ from: start, to: end })}`,
    );
  if (lines.length === 0) return null;
  return <Banner tone="warning" title={t('schedule.detail.overlaps')} message={lines.join('\n')} />;
}
