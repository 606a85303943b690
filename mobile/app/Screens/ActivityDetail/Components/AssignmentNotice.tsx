import { Banner } from '@Components/Banner';
import { useScheduleText } from '@Hooks/useScheduleText';
import { useTranslation } from '@Hooks/useTranslation';
import type { Assignment } from '@planner/core/companies/assignment';
import { windowOfSlot } from '@planner/core/schedule/timing';

/** Where an answered assignment stands, when its badge does not say it all. */
export function AssignmentNotice({ activity: { status, assignment } }: { activity: Assignment }) {
  const { t } = useTranslation();
  const text = useScheduleText();
  const { companyName: company, proposed, declineReason: reason, readOnly } = assignment;

  if (readOnly)
    return <Banner icon="lock-closed" message={t('companies.answer.copy', { company })} />;
  if (proposed) {
    const title = t('companies.answer.youProposed', { when: text.when(windowOfSlot(proposed)) });
    return <Banner title={title} message={t('companies.answer.waiting', { company })} />;
  }
  return (
    status === 'declined' && !!reason && <Banner message={t('companies.reason', { reason })} />
  );
}
