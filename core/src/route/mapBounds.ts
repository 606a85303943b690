import type { Coordinates } from './coordinates';

/** West, south, east and north, as MapLibre takes them. */
export type MapBounds = [number, number, number, number];

const INHABITED_WORLD: MapBounds = [-130, -45, 150, 65];
/** About 500 m, so that a lone point is not shown at the closest zoom. */
const MARGIN_DEGREES = 0.005;
/** A Mercator map ends here. */
const HIGHEST_LAT = 85;

export function boundsAround(points: readonly Coordinates[]): MapBounds {
  if (points.length === 0) return INHABITED_WORLD;
  const lats = points.map(({ lat }) => Math.max(-HIGHEST_LAT, Math.min(lat, HIGHEST_LAT)));
  const lngs = points.map(({ lng }) => lng);
  return [
    Math.min(...lngs) - MARGIN_DEGREES,
    Math.min(...lats) - MARGIN_DEGREES,
    Math.max(...lngs) + MARGIN_DEGREES,
    Math.max(...lats) + MARGIN_DEGREES,
  ];
}
