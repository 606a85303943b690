import { expect, test } from 'vitest';

import { occurrencesIn } from '../schedule/occurrences';
import { activityRow, timingAt } from '../schedule/testing/rows';
import { instantOf, windowOfDays } from '../time/zones';
import { nextStop, routeMetres, stopsOf } from './stops';

const ZONE = 'America/New_York';
const at = (hour: string) => timingAt(`2027-01-05T${hour}:00`);
const activities = [
  activityRow('last', at('15'), { kind: 'service', address: 'North St', lat: 5, lng: 5 }),
  activityRow('desk', at('08')),
  activityRow('first', at('09'), { kind: 'visit', address: 'A', lat: 0, lng: 0, done: true }),
  activityRow('unplaced', at('11'), { kind: 'visit', address: 'B' }),
  activityRow('declined', at('13'), { kind: 'visit', address: 'C', status: 'declined' }),
];
const stops = stopsOf(
  occurrencesIn({ activities, marks: [] }, windowOfDays('2027-01-05', '2027-01-05', ZONE)),
  [{ id: 'p', address: 'north st.', lat: 1, lng: 0 }],
);

test('stops are visits and services in time order, placed where the user last said', () => {
  expect(stops.map((stop) => [stop.number, stop.occurrence.activity.id, stop.coordinates])).toEqual(
    [
      [1, 'first', { lat: 0, lng: 0 }],
      [2, 'unplaced', null],
      [3, 'last', { lat: 1, lng: 0 }],
    ],
  );
});

test('a leg passes over a stop that is not on the map', () => {
  expect(stops.map(({ leg }) => leg?.fromNumber)).toEqual([undefined, undefined, 1]);
  expect(routeMetres(stops) / 1000).toBeCloseTo(111.2, 0);
});

test('the next stop is the first that is neither done nor over', () => {
  const next = (time: string) => nextStop(stops, instantOf(`2027-01-05T${time}`, ZONE))?.number;
  expect(['07:00', '12:30', '23:00'].map(next)).toEqual([2, 3, 2]);
});
