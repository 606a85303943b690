import { SIZE } from '@Constants/Theme';
import { useTheme } from '@Hooks/useTheme';
import type { GeoJSON } from 'geojson';
import { useEffect, useMemo, useState } from 'react';

import type { MapProps } from './mapProps';

/** The coast is only good to a few kilometres, so close up it fades out, and a grid fades in. */
const COAST_ZOOM = { shown: 7, gone: 9.5 };
const GRID = { stepDegrees: 0.01, linesEachWay: 60, fromZoom: 9.5 };

const NO_COUNTRIES: GeoJSON = { type: 'FeatureCollection', features: [] };

// The phone's and the browser's MapLibre disagree on their style types. These are what both accept.
interface Background {
  id: string;
  type: 'background';
  paint: {
    'background-color': ['interpolate', ['linear'], ['zoom'], number, string, number, string];
  };
}

type Layer = { id: string; source: string; minzoom?: number; maxzoom?: number } & (
  | { type: 'fill'; paint: { 'fill-color': string } }
  | {
      type: 'line';
      layout?: { 'line-cap': 'round'; 'line-join': 'round' };
      paint: { 'line-color': string; 'line-width': number };
    }
);

interface Source {
  id: string;
  data: GeoJSON;
  layers: Layer[];
}

function gridAround(lat: number, lng: number): GeoJSON {
  const reach = GRID.stepDegrees * GRID.linesEachWay;
  const coordinates = Array.from({ length: 2 * GRID.linesEachWay + 1 }, (_, line) => {
    const offset = line * GRID.stepDegrees - reach;
    return [
      [
        [lng + offset, lat - reach],
        [lng + offset, lat + reach],
      ],
      [
        [lng - reach, lat + offset],
        [lng + reach, lat + offset],
      ],
    ];
  });
  return { type: 'MultiLineString', coordinates: coordinates.flat() };
}

/** The countries are large and cannot be seen from close up, so they load on the first zoom out. */
function useCountries(zoom: number | undefined): GeoJSON {
  const [countries, setCountries] = useState(NO_COUNTRIES);
  const areInSight = zoom !== undefined && zoom < COAST_ZOOM.gone;
  useEffect(() => {
    // Without them the pins still show, and the next zoom out tries again.
    if (areInSight)
      import('./basemap').then(({ COUNTRIES }) => setCountries(COUNTRIES)).catch(() => undefined);
  }, [areInSight]);
  return countries;
}

/** All that MapLibre draws. It has no text, so it needs no glyphs, and it names no address. */
export function useMapDrawing({ path, zoom }: Pick<MapProps, 'path' | 'zoom'>) {
  const { colors } = useTheme();
  const countries = useCountries(zoom);

  const background = useMemo(
    (): Background => ({
      id: 'water',
      type: 'background',
      paint: {
        'background-color': [
          'interpolate',
          ['linear'],
          ['zoom'],
          COAST_ZOOM.shown,
          colors.water,
          COAST_ZOOM.gone,
          colors.surface,
        ],
      },
    }),
    [colors],
  );

  const sources = useMemo((): Source[] => {
    const { lat, lng } = path[0] ?? { lat: 0, lng: 0 };
    const thinLine = { 'line-color': colors.border, 'line-width': SIZE.line };
    const points = path.map((point) => [point.lng, point.lat]);
    return [
      {
        id: 'countries',
        data: countries,
        layers: [
          {
            id: 'land',
            source: 'countries',
            type: 'fill',
            paint: { 'fill-color': colors.surface },
          },
          {
            id: 'borders',
            source: 'countries',
            type: 'line',
            maxzoom: COAST_ZOOM.gone,
            paint: thinLine,
          },
        ],
      },
      {
        id: 'grid',
        data: gridAround(lat, lng),
        layers: [
          { id: 'grid', source: 'grid', type: 'line', minzoom: GRID.fromZoom, paint: thinLine },
        ],
      },
      {
        id: 'path',
        data: { type: 'MultiLineString', coordinates: points.length > 1 ? [points] : [] },
        layers: [
          {
            id: 'path',
            source: 'path',
            type: 'line',
            layout: { 'line-cap': 'round', 'line-join': 'round' },
            paint: { 'line-color': colors.accentText, 'line-width': 2 * SIZE.thickLine },
          },
        ],
      },
    ];
  }, [colors, path, countries]);

  return { background, sources };
}
