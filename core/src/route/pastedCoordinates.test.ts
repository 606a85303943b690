import fc from 'fast-check';
import { expect, test } from 'vitest';

import { formatCoordinates, roundCoordinates } from './coordinates';
import { pastedCoordinatesSchema } from './pastedCoordinates';

function read(text: string) {
  const { data, error } = pastedCoordinatesSchema.safeParse(text);
  return data ?? error.issues[0]?.message;
}

test.each([
  '40.4175, -3.705',
  ' 40.4175,-3.705\n',
  '40.4175 -3.705',
  '40.4175\t−3.705',
  '(+40.4175, -3.705)',
  '40,4175, -3,705',
  '40,4175,-3,705',
  '40,4175; -3,705',
  '40,4175 -3,705',
  '40.4175° N, 3.705° W',
  '40.4175°, -3.705°',
  '40,4175° n, 3,705° o',
  '3.705W 40.4175N',
  `40°25'03.0"N 3°42'18.0"W`,
  '40º 25′ 3″ N, 3º 42′ 18″ O',
  `40°25'3'' -3°42'18''`,
  'N 40° 25.050 W 003° 42.300',
  'Lat: 40.4175, Lng: -3.705',
  'Longitud -3,705 Latitud 40,4175',
  'https://www.google.com/maps/place/Sol/@40.5,-3.8,17z/data=!3m1!4b1!4m6!3m5!8m2!3d40.4175!4d-3.705!16s',
  'https://www.google.com/maps/@40.4175,-3.705,15z',
  'google.es/maps/@40.4175,-3.705,15z',
  'https://www.google.com/maps/search/?api=1&query=40.4175%2C-3.705',
  'https://www.google.com/maps/search/40.4175,+-3.705?entry=tts',
  "https://www.google.com/maps/place/40%C2%B025'03.0%22N+3%C2%B042'18.0%22W/@40.5,-3.8,17z",
  'https://www.google.com/maps/dir/41.1,-3.1/40.4175,-3.705/@40.9,-3.4,9z',
  'https://www.google.com/maps/dir/A/B/@40.9,-3.4,9z/data=!2m2!1d-3.1!2d41.1!1m5!2m2!1d-3.705!2d40.4175!3e0?entry=ttu',
  'My place\nhttps://maps.google.com/?q=40.4175,-3.705',
  'https://maps.google.com/maps?q=loc:40.4175,-3.705',
  'https://maps.apple.com/?q=Sol%20100%&ll=40.4175,-3.705',
  'https://maps.apple.com/place?coordinate=40.4175,-3.705&name=Sol',
  'https://www.openstreetmap.org/?mlat=40.4175&mlon=-3.705#map=12/40.5/-3.8',
  'https://www.openstreetmap.org/#map=17/40.4175/-3.705',
  'https://waze.com/ul?ll=40.4175%2C-3.705&navigate=yes',
  'https://www.waze.com/live-map/directions?to=ll.40.4175%2C-3.705',
  'https://www.bing.com/maps?cp=40.4175%7E-3.705&lvl=16',
  'geo:40.4175,-3.705;u=35',
  'geo:0,0?q=40.4175,-3.705(Sol)',
])('reads %j', (text) => {
  expect(read(text)).toEqual({ lat: 40.4175, lng: -3.705 });
});

test.each([
  ['', 'coordinatesUnreadable'],
  ['40,4175', 'coordinatesUnreadable'],
  ['40.4175', 'coordinatesUnreadable'],
  ['40,41,3', 'coordinatesUnreadable'],
  ['12 Main Street, 4', 'coordinatesUnreadable'],
  ['40.4N 3.7S', 'coordinatesUnreadable'],
  [`40°75'N 3°42'W`, 'coordinatesUnreadable'],
  ['-122.4, 37.7', 'coordinatesOutOfRange'],
  ['https://maps.app.goo.gl/Ab12Cd34', 'linkHasNoCoordinates'],
  ['https://www.google.com/maps/dir/Toledo/Madrid/@40.1,-3.9,9z', 'linkHasNoCoordinates'],
  ['geo:0,0?q=Puerta+del+Sol', 'linkHasNoCoordinates'],
  ['1'.repeat(2001), 'textTooLong'],
])('refuses case %#', (text, code) => {
  expect(read(text)).toBe(code);
});

test('what the app writes reads back the same, with either decimal mark', () => {
  const degrees = (most: number) =>
    fc.integer({ min: -most * 1e6, max: most * 1e6 }).map((millionths) => millionths / 1e6);
  fc.assert(
    fc.property(fc.record({ lat: degrees(90), lng: degrees(180) }), (point) => {
      const text = formatCoordinates(point);
      expect(read(text)).toEqual(roundCoordinates(point));
      expect(read(text.replaceAll('.', ','))).toEqual(roundCoordinates(point));
    }),
    { seed: 1 },
  );
});
