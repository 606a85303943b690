import { z } from 'zod';

import { foldText, textMatcher } from '../text/userText';
import type { Coordinates } from './coordinates';

/** Where the user said that an address is. Null means that they took it off the map. */
export const placeSchema = z.object({
  id: z.string(),
  address: z.string(),
  lat: z.number().nullable(),
  lng: z.number().nullable(),
});

export type Place = z.infer<typeof placeSchema>;

export interface Addressed {
  address: string | null;
  lat: number | null;
  lng: number | null;
}

/** Spellings that differ only in case, accents, spacing, commas or full stops are one address. */
const addressKey = (address: string) => foldText(address.replace(/[.,]/g, ' '));

export function findPlace(places: readonly Place[], address: string | null): Place | undefined {
  const key = addressKey(address ?? '');
  return places.find((place) => addressKey(place.address) === key);
}

/** What the user last said about the address, or else what the activity came with. */
export function coordinatesOf(activity: Addressed, places: readonly Place[]): Coordinates | null {
  const { lat, lng } = findPlace(places, activity.address) ?? activity;
  return lat === null || lng === null ? null : { lat, lng };
}

const SUGGEST_FROM_LENGTH = 2;
const MOST_SUGGESTIONS = 3;

/** Placed addresses that hold every word typed so far. */
export function suggestedPlaces(places: readonly Place[], typed: string): Place[] {
  const key = addressKey(typed);
  if (key.length < SUGGEST_FROM_LENGTH) return [];
  const matches = textMatcher(key);
  return places
    .filter(({ address, lat }) => lat !== null && matches(address))
    .slice(0, MOST_SUGGESTIONS);
}
