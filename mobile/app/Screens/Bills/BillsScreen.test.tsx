import { fireEvent, screen } from '@testing-library/react-native';

import { moneyAccount } from '../../testing/moneyAccount';
import { renderScreen } from '../../testing/renderScreen';
import BillsScreen from './BillsScreen';

test('marks a bill paid', async () => {
  await renderScreen(BillsScreen, { account: await moneyAccount() });
  expect(await screen.findByText('Due today')).toBeTruthy();
  fireEvent.press(screen.getByRole('button', { name: 'Mark paid: Rent' }));
  fireEvent.press(screen.getByLabelText('Mark paid'));
  expect(await screen.findByText('1 of 1 paid ')).toBeTruthy();
});
