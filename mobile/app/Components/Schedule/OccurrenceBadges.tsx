import { Badge } from '@Components/Badge';
import { useTranslation } from '@Hooks/useTranslation';
import type { Occurrence } from '@planner/core/schedule/occurrences';

/** The company that assigned an occurrence, and where it stands. */
export function OccurrenceBadges({ occurrence: { activity, done } }: { occurrence: Occurrence }) {
  const { t } = useTranslation();
  const { assignment, status } = activity;
  return (
    <>
      {assignment && <Badge icon="business" label={assignment.companyName} />}
      {status !== 'active' && status !== 'accepted' && (
        <Badge tone="warning" label={t(`schedule.status.${status}`)} />
      )}
      {done && <Badge tone="success" icon="checkmark" label={t('schedule.status.done')} />}
    </>
  );
}
