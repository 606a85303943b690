import { AppText } from '@Components/AppText';
import { Loaded } from '@Components/Companies/Loaded';
import { StatusBadge } from '@Components/Companies/StatusBadge';
import { isWaiting, shownStatusOf, STATUS_LOOKS } from '@Components/Companies/statusLooks';
import { EmptyState } from '@Components/EmptyState';
import { ListCard } from '@Components/ListCard';
import { KIND_ICONS } from '@Components/Schedule/kindIcons';
import { listStyles } from '@Components/Screen';
import { Stack } from '@Components/Stack';
import { useAppNavigation } from '@Hooks/useAppNavigation';
import { useScheduleText } from '@Hooks/useScheduleText';
import { useMembers, useTeamAssignments } from '@Hooks/useTeam';
import { useTheme } from '@Hooks/useTheme';
import { useTranslation } from '@Hooks/useTranslation';
import type { TeamAssignment } from '@planner/core/companies/assignment';
import { windowOfSlot } from '@planner/core/schedule/timing';
import { FlatList } from 'react-native';

/** The server sends proposals and unanswered assignments first. */
export function AssignmentList({ companyId }: { companyId: string }) {
  const { t } = useTranslation();
  const query = useTeamAssignments(companyId);
  const names = new Map(useMembers(companyId).data?.members.map(({ id, name }) => [id, name]));
  return (
    <Loaded query={query}>
      {({ assignments, hasMore }) => (
        <FlatList
          data={assignments}
          contentContainerStyle={listStyles.content}
          renderItem={({ item }) => (
            <AssignmentCard assignment={item} name={names.get(item.memberId)} />
          )}
          ListEmptyComponent={
            <EmptyState
              drawing="people"
              title={t('companies.admin.noAssignments')}
              hint={t('companies.admin.noAssignmentsHint')}
            />
          }
          ListFooterComponent={
            hasMore ? (
              <AppText variant="small" tone="muted" centered>
                {t('companies.admin.moreInSchedule')}
              </AppText>
            ) : null
          }
        />
      )}
    </Loaded>
  );
}

function AssignmentCard({ assignment, name }: { assignment: TeamAssignment; name?: string }) {
  const { t } = useTranslation();
  const text = useScheduleText();
  const { navigate } = useAppNavigation();
  const { id, kind, slot, address, proposed, declineReason: reason } = assignment;
  const status = shownStatusOf(assignment);
  const answer = proposed
    ? t('companies.assignment.proposes', { when: text.when(windowOfSlot(proposed)) })
    : reason && t('companies.reason', { reason });

  return (
    <ListCard
      icon={KIND_ICONS[kind]}
      tint={useTheme().colors[STATUS_LOOKS[status].color]}
      title={name ?? t('companies.assignment.title')}
      subtitle={address ?? t(`companies.kinds.${kind}`)}
      topRight={<StatusBadge status={status} />}
      isDashed={isWaiting(status)}
      onPress={() => navigate('TeamAssignment', { id })}
      footer={
        <Stack gap="xxs" fill>
          <AppText variant="small" tabular>
            {text.when(windowOfSlot(slot))}
          </AppText>
          {!!answer && (
            <AppText variant="small" tone="muted">
              {answer}
            </AppText>
          )}
        </Stack>
      }
    />
  );
}
