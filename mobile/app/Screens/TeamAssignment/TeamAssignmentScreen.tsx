import { Banner } from '@Components/Banner';
import { Loaded, visibleData } from '@Components/Companies/Loaded';
import { StatusBadge } from '@Components/Companies/StatusBadge';
import { shownStatusOf, STATUS_LOOKS } from '@Components/Companies/statusLooks';
import { DetailHead, DetailScreen } from '@Components/Schedule/DetailScreen';
import { FactList } from '@Components/Schedule/FactList';
import { KIND_ICONS } from '@Components/Schedule/kindIcons';
import { useParams } from '@Hooks/useAppNavigation';
import { useScheduleText } from '@Hooks/useScheduleText';
import { useTeamAssignment } from '@Hooks/useTeam';
import { useTheme } from '@Hooks/useTheme';
import { useTranslation } from '@Hooks/useTranslation';
import type { TeamAssignment } from '@planner/core/companies/assignment';
import { windowOfSlot } from '@planner/core/schedule/timing';

import { Proposal } from './Components/Proposal';
import { useAdminActions } from './hooks/useAdminActions';

/** An assignment as its company sees it. */
export default function TeamAssignmentScreen() {
  const { t } = useTranslation();
  const query = useTeamAssignment(useParams<'TeamAssignment'>().id);
  const actions = useAdminActions(visibleData(query)?.assignment);
  return (
    <DetailScreen title={t('companies.assignment.title')} actions={actions}>
      <Loaded query={query}>{(data) => <Details {...data} />}</Loaded>
    </DetailScreen>
  );
}

function Details({ assignment, memberName }: { assignment: TeamAssignment; memberName: string }) {
  const { t } = useTranslation();
  const text = useScheduleText();
  const { kind, slot, address, notes, proposed, declineReason: reason } = assignment;
  const status = shownStatusOf(assignment);
  const tint = useTheme().colors[STATUS_LOOKS[status].color];

  return (
    <>
      <DetailHead icon={KIND_ICONS[kind]} tint={tint} title={memberName}>
        <StatusBadge status={status} />
      </DetailHead>
      {proposed && <Proposal assignment={assignment} proposed={proposed} />}
      {!!reason && <Banner icon="chatbubble" message={t('companies.reason', { reason })} />}
      <FactList
        tint={tint}
        facts={[
          {
            icon: 'time-outline',
            label: t('schedule.detail.when'),
            value: text.when(windowOfSlot(slot)),
            aside: `${t(`companies.kinds.${kind}`)} · ${text.length(slot.durationMin)}`,
          },
          { icon: 'location-outline', label: t('schedule.detail.address'), value: address },
          { icon: 'document-text-outline', label: t('schedule.editor.notes'), value: notes },
        ]}
      />
    </>
  );
}
