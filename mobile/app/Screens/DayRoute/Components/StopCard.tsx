import { AppText } from '@Components/AppText';
import { Button } from '@Components/Button';
import { Icon } from '@Components/Icon';
import { IconButton } from '@Components/IconButton';
import { ListCard } from '@Components/ListCard';
import { OccurrenceBadges } from '@Components/Schedule/OccurrenceBadges';
import { Inline, Stack } from '@Components/Stack';
import { SPACE } from '@Constants/Theme';
import { useAppNavigation } from '@Hooks/useAppNavigation';
import { useFormat } from '@Hooks/useFormat';
import { useScheduleText } from '@Hooks/useScheduleText';
import { useTranslation } from '@Hooks/useTranslation';
import { formatDistance } from '@planner/core/route/distance';
import type { Stop } from '@planner/core/route/stops';
import { isConfirmed } from '@planner/core/schedule/activity';
import { StyleSheet } from 'react-native';

import { useDirections } from '../hooks/useDirections';
import { StopNumber } from './StopNumber';

interface Props {
  stop: Stop;
  color: string;
  onPlace: () => void;
}

export function StopCard({ stop, color, onPlace }: Props) {
  const { t } = useTranslation();
  const { localeTag } = useFormat();
  const text = useScheduleText();
  const navigation = useAppNavigation();
  const directions = useDirections(stop);
  const { number, occurrence, coordinates, leg } = stop;
  const { activity, day, start, end } = occurrence;

  return (
    <Stack>
      {leg && (
        <Inline gap="xs" style={styles.leg}>
          <Icon name="arrow-down" size="small" tone="muted" />
          <AppText variant="caption" tone="muted">
            {t('route.leg', {
              distance: formatDistance(leg.metres, localeTag),
              number: leg.fromNumber,
            })}
          </AppText>
        </Inline>
      )}
      <ListCard
        icon={<StopNumber numbers={[number]} color={color} />}
        tint={color}
        title={activity.title}
        subtitle={activity.address || t('route.noAddress')}
        isDashed={!isConfirmed(activity)}
        onPress={() =>
          navigation.navigate('ActivityDetail', { activityId: activity.id, date: day })
        }
        footer={
          <>
            <Inline gap="xs" wrap style={styles.facts}>
              <AppText variant="small" tabular>
                {text.hours({ from: start, to: end })}
              </AppText>
              <OccurrenceBadges occurrence={occurrence} />
            </Inline>
            <Inline gap="xs">
              {!!activity.address &&
                (coordinates ? (
                  <IconButton
                    icon="pin-outline"
                    label={t('route.changePosition', { number })}
                    onPress={onPlace}
                  />
                ) : (
                  <Button
                    compact
                    variant="outlined"
                    tint={color}
                    label={t('route.addCoordinates')}
                    onPress={onPlace}
                  />
                ))}
              {directions && <IconButton icon="navigate" fill={color} {...directions} />}
            </Inline>
          </>
        }
      />
    </Stack>
  );
}

const styles = StyleSheet.create({
  leg: { paddingLeft: SPACE.lg },
  facts: { flexGrow: 1, flexBasis: '40%' },
});
