import { AppText } from '@Components/AppText';
import { Badge } from '@Components/Badge';
import { Button } from '@Components/Button';
import { IconTile } from '@Components/IconTile';
import { QueuedMark } from '@Components/QueuedMark';
import { iconOf } from '@Components/Schedule/kindIcons';
import { MissingActivity } from '@Components/Schedule/MissingActivity';
import { OccurrenceBadges } from '@Components/Schedule/OccurrenceBadges';
import { Screen } from '@Components/Screen';
import { Inline, Stack } from '@Components/Stack';
import { useActivityTypes } from '@Hooks/useActivityTypes';
import { useAppNavigation, useParams } from '@Hooks/useAppNavigation';
import { useAskScope } from '@Hooks/useAskScope';
import { useNow } from '@Hooks/useNow';
import { useIsQueued } from '@Hooks/useOccurrences';
import { useScheduleText } from '@Hooks/useScheduleText';
import { useStoredOccurrence } from '@Hooks/useStoredOccurrence';
import { useToggleDone } from '@Hooks/useToggleDone';
import { useTranslation } from '@Hooks/useTranslation';
import { isAssignment } from '@planner/core/companies/assignment';
import { holdsItsSlot } from '@planner/core/schedule/activity';
import { type Occurrence, occurrenceOn } from '@planner/core/schedule/occurrences';
import { useMemo, useState } from 'react';
import { StyleSheet } from 'react-native';

import { AssignmentPanel } from './Components/AssignmentPanel';
import { DuplicateDialog } from './Components/DuplicateDialog';
import { Facts } from './Components/Facts';
import { OverlapWarning } from './Components/OverlapWarning';
import { useDeleteOccurrence } from './hooks/useDeleteOccurrence';

export default function ActivityDetailScreen() {
  const { activityId, date } = useParams<'ActivityDetail'>();
  const stored = useStoredOccurrence(activityId, date);
  const occurrence = useMemo(
    () => stored && occurrenceOn(stored.activity, stored.day, stored.mark),
    [stored],
  );
  return occurrence ? (
    <Detail occurrence={occurrence} />
  ) : (
    <MissingActivity isLoading={occurrence === undefined} />
  );
}

function Detail({ occurrence }: { occurrence: Occurrence }) {
  const { t } = useTranslation();
  const text = useScheduleText();
  const navigation = useAppNavigation();
  const now = useNow();
  const askScope = useAskScope();
  const toggleDone = useToggleDone(occurrence);
  const remove = useDeleteOccurrence(occurrence);
  const isQueued = useIsQueued()(occurrence);
  const [isDuplicating, setIsDuplicating] = useState(false);

  const { activity, day, start, end, done } = occurrence;
  const { assignment } = activity;
  const { name, color: tint } = useActivityTypes().typeOf(activity);
  const secondary = { compact: true, variant: 'outlined', style: styles.action } as const;

  async function edit() {
    const scope = await askScope(occurrence, 'edit');
    if (scope) navigation.navigate('ActivityEditor', { activityId: activity.id, date: day, scope });
  }

  return (
    <Screen
      title={t('schedule.detail.title')}
      tint={tint}
      footer={
        holdsItsSlot(activity) &&
        !assignment?.readOnly && (
          <>
            <Inline wrap>
              <Button
                {...secondary}
                tint={tint}
                icon="create-outline"
                label={t('common.edit')}
                onPress={edit}
              />
              {!assignment && (
                <>
                  <Button
                    {...secondary}
                    tint={tint}
                    icon="copy-outline"
                    label={t('schedule.detail.duplicate')}
                    onPress={() => setIsDuplicating(true)}
                  />
                  <Button
                    {...secondary}
                    isDestructive
                    icon="trash-outline"
                    label={t('common.delete')}
                    onPress={remove}
                  />
                </>
              )}
            </Inline>
            {toggleDone && (
              <Button
                variant={done ? 'outlined' : 'filled'}
                tint={tint}
                icon={done ? 'arrow-undo' : 'checkmark'}
                label={t(done ? 'schedule.markNotDone' : 'schedule.markDone')}
                onPress={toggleDone}
              />
            )}
          </>
        )
      }
    >
      <Stack style={styles.head}>
        <IconTile
          large
          icon={done ? 'checkmark' : iconOf(activity.kind, activity.typeId)}
          tint={tint}
        />
        <AppText variant="title" role="heading" centered selectable style={styles.title}>
          {activity.title}
        </AppText>
        {!done && holdsItsSlot(activity) && (
          <AppText variant="section" tone="muted" tabular centered>
            {text.countdown({ from: start, to: end }, now)}
          </AppText>
        )}
        <Inline wrap gap="xs" style={styles.badges}>
          <Badge tint={tint} label={name} />
          <OccurrenceBadges occurrence={occurrence} />
        </Inline>
        {isQueued && <QueuedMark />}
      </Stack>
      {isAssignment(activity) ? (
        <AssignmentPanel activity={activity} />
      ) : (
        <OverlapWarning occurrence={occurrence} />
      )}
      <Facts occurrence={occurrence} tint={tint} />
      {isDuplicating && (
        <DuplicateDialog
          occurrence={occurrence}
          tint={tint}
          onClose={() => setIsDuplicating(false)}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  head: { alignItems: 'center' },
  title: { alignSelf: 'stretch' },
  badges: { alignSelf: 'stretch', justifyContent: 'center' },
  action: { flexGrow: 1 },
});
