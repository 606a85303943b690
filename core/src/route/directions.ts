import { type Coordinates, formatCoordinates } from './coordinates';

const DIRECTIONS_PREFIX = {
  apple: 'https://maps.apple.com/?daddr=',
  /** Android offers this to whichever maps app the user has. */
  geo: 'geo:0,0?q=',
  google: 'https://www.google.com/maps/dir/?api=1&destination=',
};

export type MapsApp = keyof typeof DIRECTIONS_PREFIX;

// In a geo: link, brackets would turn part of the address into a label.
const asText = (address: string) =>
  encodeURIComponent(address).replace(/\(/g, '%28').replace(/\)/g, '%29');

/** The link that hands a destination, as a point or as an address, to a maps app. */
export const directionsUrl = (app: MapsApp, destination: Coordinates | string): string =>
  DIRECTIONS_PREFIX[app] +
  (typeof destination === 'string' ? asText(destination) : formatCoordinates(destination, ','));
