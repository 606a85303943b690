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
import type { ReactNode } from 'react';
import { FlatList, StyleSheet } from 'react-native';

import { useDirections } from '../hooks/useDirections';
import { StopCard } from './StopCard';

interface Props {
  stops: readonly Stop[];
  onPlace: (stop: Stop) => void;
  /** Scrolls away with the stops. */
  header?: ReactNode;
}

export function StopList({ stops, onPlace, header }: Props) {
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
        initialNumToRender={3}
        maxToRenderPerBatch={3}
        windowSize={5}
        ListHeaderComponent={
          <Stack>
            {header}
            <AppText variant="small" tone="muted" centered>
              {summary.filter(Boolean).join(' · ')}
            </AppText>
          </Stack>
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
