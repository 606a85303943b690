import { MemoryAccount } from '@planner/core/sync/testing/memoryAccount';
import { replicaOver } from '@Stores/replica/testing/replicaOver';
import { useSession } from '@Stores/session';
import { act, render, screen } from '@testing-library/react-native';
import { addListener, setItems } from 'expo-quick-actions';

import { App } from '../../App';
import { press } from '../testing/press';
import { renderScreen } from '../testing/renderScreen';
import { screenLayout } from './Components/ScreenBoundary';

jest.mock('expo-quick-actions', () => ({
  setItems: jest.fn(),
  addListener: jest.fn(() => ({ remove() {} })),
}));

test('the app goes from the introduction to the tabs, and the shortcut opens "+"', async () => {
  render(<App />);
  await screen.findByText('Skip');
  press('Skip');
  await screen.findByLabelText('Your name');

  const replica = await replicaOver(new MemoryAccount(Date.now(), { locale: 'es' }));
  const session = { token: 'token', userId: 'user', email: 'sample@example.com', serverUrl: '' };
  await act(async () => useSession.setState({ status: 'signedIn', session, replica }));
  expect(await screen.findByRole('tab', { name: 'Calendario', selected: true })).toBeOnTheScreen();

  expect(setItems).toHaveBeenLastCalledWith([{ id: 'add', title: 'Añadir', icon: 'add' }]);
  act(() => jest.mocked(addListener).mock.lastCall![0]({ id: 'add', title: 'Añadir' }));
  press(/^Gasto,/);
  expect(await screen.findByRole('button', { name: 'Guardar' })).toBeOnTheScreen();
});

test('a crashed screen offers to try again', async () => {
  const silenced = jest.spyOn(console, 'error').mockImplementation();
  let isBroken = true;
  function Fragile() {
    if (isBroken) throw new Error('broken');
    return null;
  }
  await renderScreen(() => screenLayout({ route: {}, children: <Fragile /> }));
  expect(screen.getByRole('button', { name: 'Back to the calendar' })).toBeOnTheScreen();

  isBroken = false;
  press('Try again');
  expect(screen.queryByText('This screen stopped working')).toBeNull();
  silenced.mockRestore();
});
