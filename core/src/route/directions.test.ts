import { expect, test } from 'vitest';

import { directionsUrl } from './directions';

test('a point is handed over as latitude and longitude', () => {
  expect(directionsUrl('geo', { lat: 40.4175, lng: -3.705 })).toBe('geo:0,0?q=40.4175,-3.705');
});

test.each([
  ['apple', 'daddr'],
  ['geo', 'q'],
  ['google', 'destination'],
] as const)('an address stays text in the %s link', (app, parameter) => {
  const address = 'Peña & Co #4 (2º+B), 100% ?q=1&saddr=x';
  const url = directionsUrl(app, address);
  expect(new URL(url).searchParams.get(parameter)).toBe(address);
  expect(url).not.toMatch(/[()# ]/);
});
