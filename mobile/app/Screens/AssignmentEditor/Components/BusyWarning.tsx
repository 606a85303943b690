import { Banner } from '@Components/Banner';
import { useTeamSchedule } from '@Hooks/useTeam';
import { useTranslation } from '@Hooks/useTranslation';
import { type Slot, windowOfSlot } from '@planner/core/schedule/timing';

interface Props {
  companyId: string;
  memberId: string;
  slot: Slot;
  /** The assignment being edited. */
  exceptId?: string;
}

/** Only a warning: an assignment that clashes is still delivered. */
export function BusyWarning({ companyId, memberId, slot, exceptId }: Props) {
  const { t } = useTranslation();
  const member = useTeamSchedule({ companyId, memberId, ...windowOfSlot(slot) }).data?.members[0];
  const isAssigned = member?.assignments.some(
    ({ id, status }) => id !== exceptId && status !== 'declined',
  );
  if (!member || (member.busy.length === 0 && !isAssigned)) return null;
  return (
    <Banner
      tone="warning"
      title={t('companies.editor.busy', { name: member.name })}
      message={t('companies.editor.busyHint')}
    />
  );
}
