import { AppText } from '@Components/AppText';
import { Button } from '@Components/Button';
import { CoordinatesDialog } from '@Components/CoordinatesDialog';
import { showToast } from '@Components/toast';
import { RADIUS, SIZE, SPACE } from '@Constants/Theme';
import { useAction } from '@Hooks/useAction';
import { useLargeText } from '@Hooks/useLargeText';
import { themedStyles } from '@Hooks/useTheme';
import { useTranslation } from '@Hooks/useTranslation';
import { type Coordinates, roundCoordinates } from '@planner/core/route/coordinates';
import { coordinatesOf, type Place } from '@planner/core/route/place';
import type { Stop } from '@planner/core/route/stops';
import { placeAddress } from '@Stores/places';
import { useRef, useState } from 'react';
import { View } from 'react-native';

import { useMyPosition } from '../hooks/useMyPosition';
import { RouteMap } from './RouteMap';
import { StopList } from './StopList';

interface Placing {
  address: string;
  coordinates: Coordinates | null;
  step: 'dialog' | 'pin';
}

/** The map under a sheet of stops, and the three ways to say where a stop is. */
export function RouteView({ stops, places }: { stops: readonly Stop[]; places: readonly Place[] }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const me = useMyPosition();
  const center = useRef<Coordinates | null>(null);
  const [placing, setPlacing] = useState<Placing | null>(null);
  const isPinning = placing?.step === 'pin';
  const stopPlacing = () => setPlacing(null);

  const place = useAction(async (find: () => Promise<Coordinates | null>) => {
    const found = await find();
    if (!placing || !found) return;
    await placeAddress(placing.address, roundCoordinates(found));
    stopPlacing();
    showToast(t('route.placed'));
  });

  const map = (
    <RouteMap
      stops={stops}
      familiar={places.flatMap((known) => coordinatesOf(known, []) ?? [])}
      me={me}
      isPlacing={isPinning}
      onCenterChange={(point) => (center.current = point)}
    />
  );
  // Large text needs the whole height for the stops, so the map then heads their list.
  const isMapInList = useLargeText() && !isPinning;

  return (
    <>
      {!isMapInList && map}
      <View style={[styles.sheet, !isPinning && styles.tall, isMapInList && styles.alone]}>
        {isPinning ? (
          <>
            <AppText centered numberOfLines={3}>
              {t('route.placing', { address: placing.address })}
            </AppText>
            <Button
              label={t('route.putPinHere')}
              onPress={() => place.run(async () => center.current)}
            />
            <Button variant="text" label={t('common.cancel')} onPress={stopPlacing} />
          </>
        ) : (
          <StopList
            header={isMapInList && map}
            stops={stops}
            onPlace={({ occurrence, coordinates }) =>
              setPlacing({
                address: occurrence.activity.address ?? '',
                coordinates,
                step: 'dialog',
              })
            }
          />
        )}
      </View>
      {placing?.step === 'dialog' && (
        <CoordinatesDialog
          address={placing.address}
          coordinates={placing.coordinates}
          onClose={stopPlacing}
        >
          <Button
            variant="outlined"
            icon="pin"
            label={t('route.placePin')}
            onPress={() => setPlacing({ ...placing, step: 'pin' })}
          />
          <Button
            variant="outlined"
            icon="locate"
            label={t('route.iAmHere')}
            onPress={() => {
              // The dialog would cover the toast that explains a refusal.
              stopPlacing();
              place.run(me.locate);
            }}
          />
        </CoordinatesDialog>
      )}
    </>
  );
}

const useStyles = themedStyles(({ colors }) => ({
  sheet: {
    width: '100%',
    maxWidth: SIZE.readableWidth,
    alignSelf: 'center',
    gap: SPACE.sm,
    marginTop: -RADIUS.sheet,
    padding: SPACE.sm,
    borderTopLeftRadius: RADIUS.sheet,
    borderTopRightRadius: RADIUS.sheet,
    backgroundColor: colors.background,
  },
  alone: { marginTop: 0 },
  tall: { flex: 1.15 },
}));
