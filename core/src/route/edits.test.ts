import { expect, test } from 'vitest';

import { MemoryAccount } from '../sync/testing/memoryAccount';
import { coordinatesOf, suggestedPlaces } from './place';

const remember = (id: string, address: string, lat = 40) =>
  ({ action: 'place.set', id, address, coordinates: { lat, lng: -3 } }) as const;

test('an address has one place, however it is spelled', async () => {
  const account = new MemoryAccount();
  await account.edit(remember('a', 'Calle de Alcalá, 12'));
  await account.edit(remember('b', 'calle de  alcala 12.', 41));
  await account.edit(remember('c', 'Calle de Alcalá, 1 2'));
  expect(account.rows('places')).toMatchObject([{ id: 'a', lat: 41 }, { id: 'c' }]);
  expect(suggestedPlaces(account.rows('places'), 'ALCALÁ, 12')).toMatchObject([{ id: 'a' }]);
});

test('taking an address off the map overrides the point that an activity carries', async () => {
  const account = new MemoryAccount();
  const visit = { address: 'Sol', lat: 1, lng: 2 };
  expect(coordinatesOf(visit, account.rows('places'))).toEqual({ lat: 1, lng: 2 });
  await account.edit({ ...remember('a', 'sol'), coordinates: null });
  expect(coordinatesOf(visit, account.rows('places'))).toBeNull();
  expect(suggestedPlaces(account.rows('places'), 'Sol')).toEqual([]);
});

test('a place needs an address and a point on the globe', async () => {
  const account = new MemoryAccount();
  await expect(account.edit(remember('a', ' , '))).rejects.toThrow('placeAddressRequired');
  await expect(account.edit(remember('a', 'Sol', 91))).rejects.toThrow('coordinatesOutOfRange');
});
