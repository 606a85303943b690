import { AppText } from '@Components/AppText';
import { Banner } from '@Components/Banner';
import { Loaded, visibleData } from '@Components/Companies/Loaded';
import { StatusBadge } from '@Components/Companies/StatusBadge';
import { shownStatusOf, STATUS_LOOKS } from '@Components/Companies/statusLooks';
import { IconTile } from '@Components/IconTile';
import { Row } from '@Components/Row';
import { KIND_ICONS } from '@Components/Schedule/kindIcons';
import { Screen } from '@Components/Screen';
import { Stack } from '@Components/Stack';
import { useParams } from '@Hooks/useAppNavigation';
import { useScheduleText } from '@Hooks/useScheduleText';
import { useTeamAssignment } from '@Hooks/useTeam';
import { useTheme } from '@Hooks/useTheme';
import { useTranslation } from '@Hooks/useTranslation';
import type { TeamAssignment } from '@planner/core/companies/assignment';
import { windowOfSlot } from '@planner/core/schedule/timing';
import { StyleSheet } from 'react-native';

import { AdminActions } from './Components/AdminActions';
import { Proposal } from './Components/Proposal';

/** An assignment as its company sees it. */
export default function TeamAssignmentScreen() {
  const { t } = useTranslation();
  const query = useTeamAssignment(useParams<'TeamAssignment'>().id);
  const found = visibleData(query);
  return (
    <Screen
      title={t('companies.assignment.title')}
      footer={found && <AdminActions assignment={found.assignment} />}
    >
      <Loaded query={query}>{(data) => <Details {...data} />}</Loaded>
    </Screen>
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
      <Stack style={styles.head}>
        <IconTile large icon={KIND_ICONS[kind]} tint={tint} />
        <AppText variant="title" role="heading" centered style={styles.name}>
          {memberName}
        </AppText>
        <StatusBadge status={status} />
      </Stack>
      {proposed && <Proposal assignment={assignment} proposed={proposed} />}
      {!!reason && <Banner icon="chatbubble" message={t('companies.reason', { reason })} />}
      <Stack>
        <Row
          icon="time-outline"
          title={text.when(windowOfSlot(slot))}
          subtitle={`${t(`companies.kinds.${kind}`)} · ${text.length(slot.durationMin)}`}
        />
        {!!address && <Row icon="location-outline" title={address} />}
        {!!notes && <Row icon="document-text-outline" title={notes} />}
      </Stack>
    </>
  );
}

const styles = StyleSheet.create({
  head: { alignItems: 'center' },
  name: { alignSelf: 'stretch' },
});
