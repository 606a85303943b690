import type { NamedType } from '@Hooks/useActivityTypes';
import { useAppNavigation } from '@Hooks/useAppNavigation';
import { useLargeText } from '@Hooks/useLargeText';
import { useNow } from '@Hooks/useNow';
import { useScheduleText } from '@Hooks/useScheduleText';
import { useToggleDone } from '@Hooks/useToggleDone';
import { useTranslation } from '@Hooks/useTranslation';
import { isConfirmed } from '@planner/core/schedule/activity';
import type { Occurrence } from '@planner/core/schedule/occurrences';
import { repeats } from '@planner/core/schedule/timing';
import { memo } from 'react';
import { StyleSheet } from 'react-native';

import { AppText } from './AppText';
import { Icon } from './Icon';
import { IconButton } from './IconButton';
import { ListCard } from './ListCard';
import { iconOf } from './Schedule/kindIcons';
import { OccurrenceBadges } from './Schedule/OccurrenceBadges';
import { Inline, Stack } from './Stack';

interface Props {
  occurrence: Occurrence;
  type: NamedType;
  isQueued?: boolean;
  /** For a list that is not already under the day's heading. */
  showsDate?: boolean;
}

/** An occurrence in a list. It opens its detail, and can be marked done where it stands. */
export const OccurrenceCard = memo(function OccurrenceCard({
  occurrence,
  type,
  isQueued,
  showsDate,
}: Props) {
  const { t } = useTranslation();
  const text = useScheduleText();
  const navigation = useAppNavigation();
  const now = useNow();
  const isLargeText = useLargeText();
  const toggleDone = useToggleDone(occurrence);

  const { activity, day, start, end, done, moved } = occurrence;
  const { title, timing } = activity;
  const window = { from: start, to: end };
  const time = showsDate ? text.when(window) : text.hours(window);
  const asides = [
    text.inOwnZone(window, (moved ?? timing).timeZone),
    !done && end > now && text.countdown(window, now),
  ].filter(Boolean);

  return (
    <ListCard
      icon={iconOf(activity.kind, activity.typeId)}
      tint={type.color}
      title={title}
      subtitle={activity.address ?? activity.notes}
      topRight={!isLargeText && type.name}
      isDashed={!isConfirmed(activity)}
      isQueued={isQueued}
      onPress={() => navigation.navigate('ActivityDetail', { activityId: activity.id, date: day })}
      footer={
        <>
          <Stack gap="xs" fill>
            <Inline gap="xs" wrap>
              <Inline gap="xs" style={styles.shrinking}>
                <Icon
                  name={repeats(timing) ? 'repeat' : 'time-outline'}
                  size="small"
                  tone="muted"
                />
                <AppText variant="small" tabular style={styles.shrinking}>
                  {time}
                </AppText>
              </Inline>
              <OccurrenceBadges occurrence={occurrence} />
            </Inline>
            {asides.length > 0 && (
              <AppText variant="caption" tone="muted">
                {asides.join(' · ')}
              </AppText>
            )}
          </Stack>
          {toggleDone && (
            <IconButton
              icon={done ? 'checkmark-circle' : 'checkmark-circle-outline'}
              tone={done ? 'success' : 'muted'}
              label={t(done ? 'schedule.markTitleNotDone' : 'schedule.markTitleDone', { title })}
              onPress={toggleDone}
            />
          )}
        </>
      }
    />
  );
});

const styles = StyleSheet.create({ shrinking: { flexShrink: 1 } });
