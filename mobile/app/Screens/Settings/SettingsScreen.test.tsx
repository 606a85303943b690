import { act, screen } from '@testing-library/react-native';

import { press, type } from '../../testing/press';
import { renderScreen } from '../../testing/renderScreen';
import SettingsScreen from './SettingsScreen';

test('a new currency is saved only after its confirmation', async () => {
  const { replica } = await renderScreen(SettingsScreen);
  const pickEuro = async () => {
    press(/^Currency/);
    type('Search', 'euro');
    press(/^EUR/, 'radio');
    await screen.findByText('Change your currency to EUR?');
  };

  await pickEuro();
  press('Cancel');
  await screen.findByText(/^USD/);
  expect(replica.state.getState().outbox).toEqual([]);

  await pickEuro();
  press('Change currency');
  await screen.findByText(/^EUR/);
  expect(replica.rows.profile()?.currency).toBe('EUR');
});

test('signing out says how many edits would be lost', async () => {
  await renderScreen(SettingsScreen);
  press(/^Your name/);
  type('Your name', 'Sample name');
  press('Save');
  await screen.findByText('Sample name');

  press('Sign out');
  expect(await screen.findByText(/1 change has not reached the server/)).toBeOnTheScreen();
  await act(async () => press('Cancel'));
});

test('a row opens its screen', async () => {
  const { navigations } = await renderScreen(SettingsScreen);
  press(/^Categories/);
  expect(navigations).toMatchObject([{ name: 'Categories' }]);
});
