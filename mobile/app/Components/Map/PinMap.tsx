import { FADE_MS } from '@Constants/Theme';
import {
  Camera,
  type CameraRef,
  GeoJSONSource,
  Layer,
  Map,
  Marker,
  type ViewStateChangeEvent,
} from '@maplibre/maplibre-react-native';
import { useEffect, useMemo, useRef, useState } from 'react';
import type { NativeSyntheticEvent } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';

import { FIT_PADDING, type MapProps, ZOOM_RANGE } from './mapProps';
import { useMapDrawing } from './useMapDrawing';

export default function PinMap({
  label,
  camera,
  pins,
  onViewChange,
  onFail,
  ...content
}: MapProps) {
  const { background, sources } = useMapDrawing(content);
  const cameraRef = useRef<CameraRef>(null);
  const [isLoaded, setIsLoaded] = useState(false);
  const [opening] = useState({ ...camera, padding: FIT_PADDING });
  const duration = useReducedMotion() ? 0 : FADE_MS;

  useEffect(() => {
    if (!isLoaded) return;
    void cameraRef.current?.setStop({ ...camera, padding: FIT_PADDING, duration, easing: 'ease' });
  }, [camera, duration, isLoaded]);

  // A source turns its data into text on every render, and the countries are large.
  const drawn = useMemo(
    () =>
      sources.map(({ id, data, layers }) => (
        <GeoJSONSource key={id} id={id} data={data}>
          {layers.map((layer) => (
            <Layer key={layer.id} {...layer} />
          ))}
        </GeoJSONSource>
      )),
    [sources],
  );

  function report({ nativeEvent: { center, zoom } }: NativeSyntheticEvent<ViewStateChangeEvent>) {
    onViewChange({ lng: center[0], lat: center[1], zoom });
  }

  return (
    <Map
      aria-label={label}
      mapStyle={{ version: 8, sources: {}, layers: [background] }}
      androidView="texture"
      attribution={false}
      logo={false}
      compass={false}
      touchRotate={false}
      touchPitch={false}
      onDidFinishLoadingMap={() => setIsLoaded(true)}
      onDidFailLoadingMap={onFail}
      onRegionIsChanging={report}
      onRegionDidChange={report}
    >
      <Camera ref={cameraRef} initialViewState={opening} {...ZOOM_RANGE} />
      {drawn}
      {pins.map(({ key, at, view }) => (
        <Marker key={key} lngLat={[at.lng, at.lat]}>
          {view}
        </Marker>
      ))}
    </Map>
  );
}
