import { FADE_MS } from '@Constants/Theme';
import { useTranslation } from '@Hooks/useTranslation';
import type * as MapLibre from 'maplibre-gl';
import { useEffect, useEffectEvent, useReducer, useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { Loading } from '../Loading';
import { FIT_PADDING, type MapProps, ZOOM_RANGE } from './mapProps';
import { useMapDrawing } from './useMapDrawing';

/** The web build copies MapLibre and its worker here, as they are published. */
const LIBRARY_FOLDER = '/maplibre';

async function loadLibrary() {
  const url = `${LIBRARY_FOLDER}/maplibre-gl.mjs`;
  const library = (await import(/* @metro-ignore */ url)) as typeof MapLibre;
  library.setWorkerUrl(`${LIBRARY_FOLDER}/maplibre-gl-worker.mjs`);
  return library;
}

export default function PinMap({
  label,
  camera,
  pins,
  onViewChange,
  onFail,
  ...content
}: MapProps) {
  const { t } = useTranslation();
  const { background, sources } = useMapDrawing(content);
  const container = useRef<HTMLDivElement>(null);
  const [map, setMap] = useState<MapLibre.Map>();
  const [, placePins] = useReducer((count: number) => count + 1, 0);

  const report = useEffectEvent((moved: MapLibre.Map) => {
    const { lat, lng } = moved.getCenter().wrap();
    onViewChange({ lat, lng, zoom: moved.getZoom() });
    placePins();
  });

  const create = useEffectEvent(({ Map }: typeof MapLibre, element: HTMLElement) => {
    const created = new Map({
      container: element,
      ...camera,
      ...ZOOM_RANGE,
      fitBoundsOptions: { padding: FIT_PADDING },
      attributionControl: false,
      dragRotate: false,
      touchPitch: false,
      renderWorldCopies: false,
      locale: { 'Map.Title': label },
    });
    created.touchZoomRotate.disableRotation();
    created.keyboard.disableRotation();
    created.getCanvas().style.position = 'absolute';
    return created;
  });
  const fail = useEffectEvent(onFail);

  useEffect(() => {
    let created: MapLibre.Map | undefined;
    loadLibrary()
      .then((library) => {
        if (!container.current) return;
        const opened = (created = create(library, container.current));
        opened.on('move', () => report(opened));
        report(opened);
        setMap(opened);
      })
      .catch(() => fail());
    return () => created?.remove();
  }, []);

  useEffect(() => {
    map?.setStyle(
      {
        version: 8,
        sources: Object.fromEntries(sources.map(({ id, data }) => [id, { type: 'geojson', data }])),
        layers: [background, ...sources.flatMap(({ layers }) => layers)],
      },
      { diff: false, validate: false },
    );
  }, [map, background, sources]);

  useEffect(() => {
    if ('zoom' in camera) map?.easeTo({ ...camera, duration: FADE_MS });
    else map?.fitBounds(camera.bounds, { padding: FIT_PADDING, duration: FADE_MS });
  }, [map, camera]);

  return (
    <View style={styles.frame}>
      <div ref={container} style={{ position: 'absolute', inset: 0, touchAction: 'none' }} />
      {!map && <Loading message={t('route.loadingMap')} />}
      {map &&
        pins.map(({ key, at, view }) => {
          const { x, y } = map.project(at);
          return (
            <View key={key} style={[styles.pin, { left: x, top: y }]}>
              {view}
            </View>
          );
        })}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { flex: 1, overflow: 'hidden' },
  pin: {
    position: 'absolute',
    width: 0,
    height: 0,
    alignItems: 'center',
    justifyContent: 'center',
    pointerEvents: 'none',
  },
});
