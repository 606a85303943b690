import { useSession } from '@Stores/session';
import { screen } from '@testing-library/react-native';

import { press, type } from '../../testing/press';
import { renderScreen } from '../../testing/renderScreen';
import DeleteAccountScreen from './DeleteAccountScreen';

test('deletion needs the word and a connection', async () => {
  jest.spyOn(globalThis, 'fetch').mockRejectedValue(new TypeError('Network request failed'));
  await renderScreen(DeleteAccountScreen);
  expect(screen.getByText(/Cancel it in the store/)).toBeOnTheScreen();
  press('Delete my account');
  await screen.findByText('Type DELETE to confirm.');

  type('Type DELETE to confirm', 'DELETE');
  press('Delete my account');
  await screen.findByText('Needs a connection');
  expect(useSession.getState().status).toBe('signedIn');
});
