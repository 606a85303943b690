import type { FeatureCollection, MultiPolygon, Polygon, Position } from 'geojson';
import { feature } from 'topojson-client';
import atlas from 'world-atlas/countries-50m.json';

/** It rings the pole, which a flat map cannot close. */
const ANTARCTICA = '010';

/** The atlas is drawn on a sphere. On a flat map, a ring must run past 180° rather than jump. */
function unwrapped(ring: Position[]): Position[] {
  let previous = ring[0]?.[0] ?? 0;
  return ring.map(([lng = 0, lat = 0]) => {
    previous = lng + 360 * Math.round((previous - lng) / 360);
    return [previous, lat];
  });
}

const { features } = feature(atlas, atlas.objects.countries) as FeatureCollection<
  Polygon | MultiPolygon
>;

/** Natural Earth's countries at 1:50 million. */
export const COUNTRIES: FeatureCollection<MultiPolygon> = {
  type: 'FeatureCollection',
  features: features
    .filter(({ id }) => id !== ANTARCTICA)
    .map(({ geometry }) => {
      const polygons = geometry.type === 'Polygon' ? [geometry.coordinates] : geometry.coordinates;
      const coordinates = polygons.map((rings) => rings.map(unwrapped));
      return { type: 'Feature', properties: {}, geometry: { type: 'MultiPolygon', coordinates } };
    }),
};
