import { expect, test } from 'vitest';

import { formatDistance, scaleBarAt } from './distance';

test.each([
  [432, 'es-ES', '430 m'],
  [998, 'es-ES', '1 km'],
  [12_340, 'es-ES', '12,3 km'],
  [505_400, 'en-ES', '505 km'],
  [100, 'en-US', '330 ft'],
  [4023, 'es-US', '2.5 mi'],
])('%d metres in %s', (metres, localeTag, text) => {
  expect(formatDistance(metres, localeTag)).toBe(text.replace(' ', '\u00a0'));
});

test('the scale bar is a round distance, and longer away from the equator', () => {
  const atEquator = scaleBarAt({ zoom: 10, lat: 0 }, 100, 'es-ES');
  expect(atEquator).toEqual({ label: '5\u00a0km', width: expect.closeTo(65.4, 1) });
  const north = scaleBarAt({ zoom: 10, lat: 60 }, 100, 'es-ES');
  expect(north).toEqual({ label: '2\u00a0km', width: expect.closeTo(52.3, 1) });
  expect(scaleBarAt({ zoom: 15, lat: 0 }, 100, 'en-US').label).toBe('500\u00a0ft');
});
