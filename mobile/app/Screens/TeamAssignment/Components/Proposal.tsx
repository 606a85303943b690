import { Banner } from '@Components/Banner';
import { Button } from '@Components/Button';
import { useAction } from '@Hooks/useAction';
import { useScheduleText } from '@Hooks/useScheduleText';
import { useCompanyAction } from '@Hooks/useTeam';
import { useTranslation } from '@Hooks/useTranslation';
import type { TeamAssignment } from '@planner/core/companies/assignment';
import { type Slot, windowOfSlot } from '@planner/core/schedule/timing';

export function Proposal({ assignment, proposed }: { assignment: TeamAssignment; proposed: Slot }) {
  const { t } = useTranslation();
  const text = useScheduleText();
  const act = useCompanyAction();
  const { id, version } = assignment;
  const accept = useAction(() => act('decideProposal', { id, version, decision: 'accept' }));
  const reject = useAction(() => act('decideProposal', { id, version, decision: 'reject' }));

  return (
    <Banner
      icon="swap-horizontal"
      title={t('companies.assignment.proposes', { when: text.when(windowOfSlot(proposed)) })}
      message={t('companies.assignment.proposalHint')}
    >
      <Button
        label={t('companies.assignment.acceptProposal')}
        isBusy={accept.isBusy}
        onPress={accept.run}
      />
      <Button
        variant="outlined"
        label={t('companies.assignment.rejectProposal')}
        isBusy={reject.isBusy}
        onPress={reject.run}
      />
    </Banner>
  );
}
