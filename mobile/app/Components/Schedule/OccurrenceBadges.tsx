import { Badge } from '@Components/Badge';
import { useTranslation } from '@Hooks/useTranslation';
import type { Occurrence } from '@planner/core/schedule/occurrences';

/** Whether a company assigned an occurrence, and where it stands. Its title names the company. */
export function OccurrenceBadges({ occurrence: { activity, done } }: { occurrence: Occurrence }) {
  const { t } = useTranslation();
  const { assignment, status } = activity;
  return (
    <>
      {assignment && <Badge icon="business" label={t('companies.badge')} />}
      {status !== 'active' && status !== 'accepted' && (
        <Badge tone="warning" label={t(`schedule.status.${status}`)} />
      )}
      {done && <Badge tone="success" icon="checkmark" label={t('schedule.status.done')} />}
    </>
  );
}
