import { bankRow, LinkedAccount } from '@planner/core/bank/testing/linkedAccount';
import { dayAt } from '@planner/core/time/zones';
import { fireEvent, screen } from '@testing-library/react-native';

import { renderScreen } from '../../testing/renderScreen';
import BankReviewScreen from './BankReviewScreen';

test('opens on new merges when nothing is unfiled, and accepts them all offline', async () => {
  const account = await LinkedAccount.open(new Date().toISOString());
  const today = dayAt(Date.now(), 'America/New_York');
  await account.enter('lunch', today, -2000);
  await account.enter('bus', today, -300);
  await account.sync([bankRow('a', today, -2000), bankRow('b', today, -300)]);
  await renderScreen(BankReviewScreen, { account });

  expect(screen.getByText('Counted once: $20.00')).toBeOnTheScreen();
  fireEvent.press(screen.getByRole('button', { name: 'All look right' }));
  expect(await screen.findByText('No new merges')).toBeOnTheScreen();
});
