import { type Coordinates, roundCoordinates } from '@planner/core/route/coordinates';
import * as Location from 'expo-location';

/** Null without permission. Only `ask` may show the system's question. */
export async function currentPosition(ask: boolean): Promise<Coordinates | null> {
  const { granted } = await (ask
    ? Location.requestForegroundPermissionsAsync()
    : Location.getForegroundPermissionsAsync());
  if (!granted) return null;
  const { coords } = await Location.getCurrentPositionAsync({
    accuracy: Location.Accuracy.High,
    mayShowUserSettingsDialog: ask,
  });
  return roundCoordinates({ lat: coords.latitude, lng: coords.longitude });
}
