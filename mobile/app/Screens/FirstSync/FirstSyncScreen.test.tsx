import { act, screen } from '@testing-library/react-native';

import { renderScreen } from '../../testing/renderScreen';
import FirstSyncScreen from './FirstSyncScreen';

test('a first sync that fails says why, and offers to retry or sign out', async () => {
  const { replica } = await renderScreen(FirstSyncScreen);
  expect(screen.getByText('Getting your calendar and money…')).toBeOnTheScreen();

  await act(() => replica.sync());
  expect(screen.getByText('Needs a connection')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Try again' })).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Sign out' })).toBeOnTheScreen();
});
