import type { Coordinates } from '@planner/core/route/coordinates';
import { directionsUrl, type MapsApp } from '@planner/core/route/directions';
import { Linking, Platform } from 'react-native';

const MAPS_APP = Platform.select<MapsApp>({ ios: 'apple', android: 'geo', default: 'google' });

/** Rejects when no app can take it. */
export const openDirections = (destination: Coordinates | string): Promise<unknown> =>
  Linking.openURL(directionsUrl(MAPS_APP, destination));
