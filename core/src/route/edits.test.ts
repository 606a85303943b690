import { expect, test } from 'vitest';

import { MemoryAccount } from '../sync/testing/memoryAccount';

const remember = (id: string, address: string, lat = 40) =>
  ({ action: 'place.remember', id, address, lat, lng: -3 }) as const;

test('an address has one place, however it is spelled', async () => {
  const account = new MemoryAccount();
  await account.edit(remember('a', 'Calle de Alcalá, 12'));
  await account.edit(remember('b', 'calle de  alcala 12.', 41));
  await account.edit(remember('c', 'Calle de Alcalá, 1 2'));
  expect(account.rows('places')).toMatchObject([{ id: 'a', lat: 41 }, { id: 'c' }]);

  await account.edit({ action: 'place.forget', address: 'CALLE DE ALCALA 12' });
  await account.edit({ action: 'place.forget', address: 'Never placed' });
  expect(account.rows('places')).toMatchObject([{ id: 'c' }]);
});

test('a place needs an address and a point on the globe', async () => {
  const account = new MemoryAccount();
  await expect(account.edit(remember('a', ' , '))).rejects.toThrow('placeAddressRequired');
  await expect(account.edit(remember('a', 'Sol', 91))).rejects.toThrow('coordinatesOutOfRange');
});
