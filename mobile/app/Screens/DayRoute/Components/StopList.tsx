import { AppText } from '@Components/AppText';
import { Button } from '@Components/Button';
import { Stack } from '@Components/Stack';
import { SPACE } from '@Constants/Theme';
import { useActivityTypes } from '@Hooks/useActivityTypes';
import { useFormat } from '@Hooks/useFormat';
import { useNow } from '@Hooks/useNow';
import { useTranslation } from '@Hooks/useTranslation';
import { formatDistance } from '@planner/core/route/distance';
import { nextStop, routeMetres, type Stop } from '@planner/core/route/stops';
import { occurrenceKey } from '@planner/core/schedule/occurrences';
import { FlatList, StyleSheet } from 'react-native';

import { useDirections } from '../hooks/useDirections';
import { StopCard } from './StopCard';

export function StopList({
  stops,
  onPlace,
}: {
  stops: readonly Stop[];
  onPlace: (stop: Stop) => void;
}) {
  const { t } = useTranslation();
  const { localeTag } = useFormat();
  const { typeOf } = useActivityTypes();
  const toNextStop = useDirections(nextStop(stops, useNow()));
  const metres = routeMetres(stops);
  const summary = [
    t('route.stops', { count: stops.length }),
    metres > 0 && t('route.inStraightLines', { distance: formatDistance(metres, localeTag) }),
  ];

  return (
    <Stack fill>
      <FlatList
        data={stops}
        keyExtractor={({ occurrence }) => occurrenceKey(occurrence)}
        contentContainerStyle={styles.stops}
        ListHeaderComponent={
          <AppText variant="small" tone="muted" centered>
            {summary.filter(Boolean).join(' · ')}
          </AppText>
        }
        renderItem={({ item }) => (
          <StopCard
            stop={item}
            color={typeOf(item.occurrence.activity).color}
            onPlace={() => onPlace(item)}
          />
        )}
      />
      {toNextStop && <Button icon="navigate" {...toNextStop} />}
    </Stack>
  );
}

const styles = StyleSheet.create({ stops: { gap: SPACE.sm } });
