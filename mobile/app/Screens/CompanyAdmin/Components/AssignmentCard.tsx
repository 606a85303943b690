import { AppText } from '@Components/AppText';
import { StatusBadge } from '@Components/Companies/StatusBadge';
import { isWaiting, shownStatusOf, STATUS_LOOKS } from '@Components/Companies/statusLooks';
import { ListCard } from '@Components/ListCard';
import { KIND_ICONS } from '@Components/Schedule/kindIcons';
import { Inline, Stack } from '@Components/Stack';
import { useAppNavigation } from '@Hooks/useAppNavigation';
import { useScheduleText } from '@Hooks/useScheduleText';
import { useTheme } from '@Hooks/useTheme';
import { useTranslation } from '@Hooks/useTranslation';
import type { TeamAssignment } from '@planner/core/companies/assignment';
import { windowOfSlot } from '@planner/core/schedule/timing';
import { StyleSheet } from 'react-native';

export function AssignmentCard({
  assignment,
  name,
}: {
  assignment: TeamAssignment;
  name?: string;
}) {
  const { t } = useTranslation();
  const text = useScheduleText();
  const { navigate } = useAppNavigation();
  const { id, kind, slot, address, proposed, declineReason: reason } = assignment;
  const status = shownStatusOf(assignment);
  const title = name ?? t('companies.assignment.title');
  const subtitle = address ?? t(`companies.kinds.${kind}`);
  const when = text.when(windowOfSlot(slot));
  const answer = proposed
    ? t('companies.assignment.proposes', { when: text.when(windowOfSlot(proposed)) })
    : reason && t('companies.reason', { reason });

  return (
    <ListCard
      icon={KIND_ICONS[kind]}
      tint={useTheme().colors[STATUS_LOOKS[status].color]}
      title={title}
      subtitle={subtitle}
      label={[title, subtitle, t(`companies.status.${status}`), when].join(', ')}

      isDashed={isWaiting(status)}
      onPress={() => navigate('TeamAssignment', { id })}
      footer={
        <Stack gap="xxs" fill>
          <Inline wrap spread gap="xs">
            <AppText variant="small" tabular style={styles.when}>
              {when}
            </AppText>
            <StatusBadge status={status} />
          </Inline>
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

const styles = StyleSheet.create({ when: { flexShrink: 1 } });
