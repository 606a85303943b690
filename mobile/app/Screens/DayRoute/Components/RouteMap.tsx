import { AppText } from '@Components/AppText';
import { Icon } from '@Components/Icon';
import { IconButton } from '@Components/IconButton';
import { Loading } from '@Components/Loading';
import type { MapPin, MapProps, MapViewState } from '@Components/Map/mapProps';
import { ICON_SIZE, RADIUS, SIZE, SPACE } from '@Constants/Theme';
import { useAction } from '@Hooks/useAction';
import { useActivityTypes } from '@Hooks/useActivityTypes';
import { themedStyles, useTheme } from '@Hooks/useTheme';
import { useTranslation } from '@Hooks/useTranslation';
import type { Coordinates } from '@planner/core/route/coordinates';
import { boundsAround } from '@planner/core/route/mapBounds';
import { type Stop, stopsByPoint } from '@planner/core/route/stops';
import { lazy, Suspense, useMemo, useState } from 'react';
import { View } from 'react-native';

import type { MyPosition } from '../hooks/useMyPosition';
import { ScaleBar } from './ScaleBar';
import { StopNumber } from './StopNumber';

const PinMap = lazy(() => import('@Components/Map/PinMap'));

/** Room for the four buttons. */
const MIN_HEIGHT = 240;

interface Props {
  stops: readonly Stop[];
  /** Where to look while no stop is on the map. */
  familiar: readonly Coordinates[];
  me: MyPosition;
  /** Shows a pin fixed over the map's centre. */
  isPlacing: boolean;
  onCenterChange: (center: Coordinates) => void;
}

export function RouteMap({ stops, familiar, me, isPlacing, onCenterChange }: Props) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const styles = useStyles();
  const { typeOf } = useActivityTypes();
  const [view, setView] = useState<MapViewState>();
  const [hasFailed, setHasFailed] = useState(false);

  // By content, so that a sync which moves no stop leaves the map where the user put it.
  const pathText = JSON.stringify(stops.flatMap(({ coordinates }) => coordinates ?? []));
  const path = useMemo(() => JSON.parse(pathText) as Coordinates[], [pathText]);
  const overview = () => ({ bounds: boundsAround(path.length > 0 ? path : familiar) });
  const [aim, setAim] = useState<{ path: unknown; camera: MapProps['camera'] }>({
    path,
    camera: overview(),
  });
  const look = (camera: MapProps['camera']) => setAim({ path, camera });
  if (aim.path !== path) look(overview());

  const showMe = useAction(async () => {
    const position = await me.locate();
    if (position) look({ bounds: boundsAround(isPlacing ? [position] : [position, ...path]) });
  });

  const pins = stopsByPoint(stops).map(({ key, at, stops: here }): MapPin => {
    const labels = here.map(({ number, occurrence }) =>
      t('route.stop', { number, title: occurrence.activity.title }),
    );
    const pin = (
      <StopNumber
        accessible
        role="img"
        aria-label={labels.join(', ')}
        numbers={here.map(({ number }) => number)}
        color={typeOf(here[0].occurrence.activity).color}
      />
    );
    return { key, at, view: pin };
  });
  if (me.position) {
    const dot = <View accessible role="img" aria-label={t('route.youAreHere')} style={styles.me} />;
    pins.push({ key: 'me', at: me.position, view: dot });
  }

  if (hasFailed) {
    return (
      <View style={[styles.map, styles.failed]}>
        <AppText tone="muted" centered>
          {t('route.mapUnavailable')}
        </AppText>
      </View>
    );
  }

  const control = { fill: colors.background };
  const zoomBy = (step: number) => () => view && look({ zoom: view.zoom + step });
  return (
    <View style={styles.map}>
      <Suspense fallback={<Loading message={t('route.loadingMap')} />}>
        <PinMap
          label={t('route.map')}
          camera={aim.camera}
          pins={pins}
          path={path}
          zoom={view?.zoom}
          onViewChange={(changed) => {
            setView(changed);
            onCenterChange(changed);
          }}
          onFail={() => setHasFailed(true)}
        />
      </Suspense>
      {isPlacing && (
        <View style={styles.loosePin}>
          <Icon name="pin" size="huge" tone="danger" />
        </View>
      )}
      <View style={styles.controls}>
        <IconButton {...control} icon="add" label={t('route.zoomIn')} onPress={zoomBy(1)} />
        <IconButton {...control} icon="remove" label={t('route.zoomOut')} onPress={zoomBy(-1)} />
        <IconButton
          {...control}
          icon="scan"
          label={t('route.showAll')}
          onPress={() => look(overview())}
        />
        <IconButton
          {...control}
          icon="locate"
          label={t('route.showMe')}
          isBusy={showMe.isBusy}
          onPress={showMe.run}
        />
      </View>
      <View style={styles.legend}>
        {view && <ScaleBar view={view} />}
        <AppText variant="caption" tone="muted" allowFontScaling={false}>
          {t('route.credit')}
        </AppText>
      </View>
    </View>
  );
}

const useStyles = themedStyles(({ colors }) => ({
  map: { flex: 1, minHeight: MIN_HEIGHT, backgroundColor: colors.surface },
  failed: { justifyContent: 'center', padding: SPACE.xl },
  controls: {
    position: 'absolute',
    right: SPACE.sm,
    bottom: RADIUS.sheet + SPACE.sm,
    gap: SPACE.xs,
  },
  legend: {
    position: 'absolute',
    left: SPACE.sm,
    bottom: RADIUS.sheet + SPACE.xs,
    gap: SPACE.xxs,
    pointerEvents: 'none',
  },
  // Its tip is on the centre.
  loosePin: {
    position: 'absolute',
    bottom: '50%',
    left: '50%',
    marginLeft: -ICON_SIZE.huge / 2,
    pointerEvents: 'none',
  },
  me: {
    width: SPACE.lg,
    height: SPACE.lg,
    borderWidth: SIZE.thickLine,
    borderRadius: RADIUS.round,
    borderColor: colors.onFill,
    backgroundColor: colors.selected,
    boxShadow: `0 0 10px ${colors.glow}`,
  },
}));
