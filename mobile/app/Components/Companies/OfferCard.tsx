import { useAction } from '@Hooks/useAction';
import { useActivityTypes } from '@Hooks/useActivityTypes';
import { useAnswer } from '@Hooks/useAnswer';
import { useAppNavigation } from '@Hooks/useAppNavigation';
import { useObstacleText } from '@Hooks/useObstacle';
import { useScheduleText } from '@Hooks/useScheduleText';
import { useTranslation } from '@Hooks/useTranslation';
import type { Offer } from '@planner/core/companies/offers';
import { windowOfSlot } from '@planner/core/schedule/timing';
import { dayOfWall } from '@planner/core/time/wallClock';
import { StyleSheet } from 'react-native';

import { AppText } from '../AppText';
import { Button } from '../Button';
import { Icon } from '../Icon';
import { ListCard } from '../ListCard';
import { KIND_ICONS } from '../Schedule/kindIcons';
import { Inline } from '../Stack';

/** An unanswered assignment. It can be accepted where it stands, or says what is in its way. */
export function OfferCard({ activity, obstacle }: Offer) {
  const { t } = useTranslation();
  const { navigate } = useAppNavigation();
  const obstacleText = useObstacleText();
  const send = useAnswer(activity);
  const accept = useAction(() => send({ type: 'accept' }));
  const { id, title, kind, address, timing } = activity;
  const when = useScheduleText().when(windowOfSlot(timing));

  return (
    <ListCard
      isDashed
      icon={KIND_ICONS[kind]}
      tint={useActivityTypes().typeOf(activity).color}
      title={title}
      subtitle={address ?? activity.notes}
      onPress={() => navigate('ActivityDetail', { activityId: id, date: dayOfWall(timing.start) })}
      footer={
        <>
          <AppText variant="small" tabular style={styles.text}>
            {when}
          </AppText>
          {obstacle ? (
            <Inline gap="xs" style={styles.obstacle}>
              <Icon name="warning" size="small" tone="warning" />
              <AppText variant="small" tone="warning" style={styles.text}>
                {obstacleText(obstacle)}
              </AppText>
            </Inline>
          ) : (
            <Button
              compact
              icon="checkmark"
              label={t('companies.answer.accept')}
              aria-label={t('companies.answer.acceptAt', { title, when })}
              isBusy={accept.isBusy}
              onPress={accept.run}
            />
          )}
        </>
      }
    />
  );
}

const styles = StyleSheet.create({ text: { flexShrink: 1 }, obstacle: { width: '100%' } });
