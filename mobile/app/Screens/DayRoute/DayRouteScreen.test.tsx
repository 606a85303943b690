import { activityRow, timingAt } from '@planner/core/schedule/testing/rows';
import { MemoryAccount } from '@planner/core/sync/testing/memoryAccount';
import { fireEvent, screen } from '@testing-library/react-native';
import { Linking } from 'react-native';

import { renderScreen } from '../../testing/renderScreen';
import DayRouteScreen from './DayRouteScreen';

jest.mock('expo-location', () => ({
  getForegroundPermissionsAsync: async () => ({ granted: false }),
}));
jest.mock('@maplibre/maplibre-react-native', () => {
  const { View } = require('react-native');
  return { Map: View, Camera: View, GeoJSONSource: () => null, Layer: View, Marker: View };
});

test('without location it shows the pins, and hands a stop to the maps app', async () => {
  const openURL = jest.spyOn(Linking, 'openURL').mockResolvedValue(true);
  const account = new MemoryAccount(Date.now());
  const place = { kind: 'visit', address: '1 Sample Street', lat: 40.75, lng: -73.99 } as const;
  await account.write((book) => {
    book.insert('activities', activityRow('Call', timingAt('2031-05-06T09:00'), place));
    book.insert('activities', activityRow('Again', timingAt('2031-05-06T17:00'), place));
  });
  await renderScreen(DayRouteScreen, { account, params: { date: '2031-05-06' } });

  expect(await screen.findByLabelText('Stop 1: Call, Stop 2: Again')).toBeTruthy();
  expect(screen.queryByLabelText('You are here')).toBeNull();
  fireEvent.press(screen.getByText('Directions to stop 1'));
  expect(openURL).toHaveBeenCalledWith(expect.stringMatching(/=40\.75,-73\.99$/));
});
