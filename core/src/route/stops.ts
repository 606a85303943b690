import { getDistance } from 'geolib';

import { hasAddress } from '../schedule/activityType';
import type { Occurrence } from '../schedule/occurrences';
import { type Coordinates, formatCoordinates } from './coordinates';
import { coordinatesOf, type Place } from './place';

export interface Stop {
  /** From 1, in time order. */
  number: number;
  occurrence: Occurrence;
  coordinates: Coordinates | null;
  /** The straight line from the last earlier stop that is on the map. */
  leg: { fromNumber: number; metres: number } | null;
}

/** The visits and services among a day's occurrences, which come in time order. */
export function stopsOf(occurrences: readonly Occurrence[], places: readonly Place[]): Stop[] {
  let previous: { number: number; coordinates: Coordinates } | undefined;
  return occurrences
    .filter(({ activity }) => hasAddress(activity.kind))
    .map((occurrence, at) => {
      const number = at + 1;
      const coordinates = coordinatesOf(occurrence.activity, places);
      if (!coordinates) return { number, occurrence, coordinates, leg: null };
      const leg = previous && {
        fromNumber: previous.number,
        metres: getDistance(previous.coordinates, coordinates),
      };
      previous = { number, coordinates };
      return { number, occurrence, coordinates, leg: leg ?? null };
    });
}

/** The stops that are on the map, gathered by point, so that no pin hides another. */
export function stopsByPoint(stops: readonly Stop[]) {
  const groups = new Map<string, { key: string; at: Coordinates; stops: [Stop, ...Stop[]] }>();
  for (const stop of stops) {
    if (!stop.coordinates) continue;
    const key = formatCoordinates(stop.coordinates);
    const group = groups.get(key);
    if (group) group.stops.push(stop);
    else groups.set(key, { key, at: stop.coordinates, stops: [stop] });
  }
  return [...groups.values()];
}

export const routeMetres = (stops: readonly Stop[]): number =>
  stops.reduce((sum, { leg }) => sum + (leg?.metres ?? 0), 0);

/** A stop that is not on the map is handed to a maps app by its address. */
export const destinationOf = ({ coordinates, occurrence }: Stop): Coordinates | string | null =>
  coordinates ?? occurrence.activity.address;

/** The first stop still to make that has somewhere to go; on a day that is over, the first undone. */
export function nextStop(stops: readonly Stop[], now: number): Stop | undefined {
  const open = stops.filter((stop) => !stop.occurrence.done && destinationOf(stop));
  return open.find(({ occurrence }) => occurrence.end > now) ?? open[0];
}
