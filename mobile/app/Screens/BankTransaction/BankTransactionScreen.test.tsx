import { locatorOf } from '@planner/core/bank/rowEdits';
import { bankRow, LinkedAccount } from '@planner/core/bank/testing/linkedAccount';
import { fireEvent, screen } from '@testing-library/react-native';

import { renderScreen } from '../../testing/renderScreen';
import BankTransactionScreen from './BankTransactionScreen';

const press = async (name: RegExp) => fireEvent.press(await screen.findByRole('button', { name }));

test('a merged row shows both sides, can be kept apart, and then marked a transfer', async () => {
  const account = await LinkedAccount.open();
  await account.enter('lunch', '2026-03-31', -2000, { note: 'Lunch' });
  await account.sync([bankRow('a', '2026-04-01', -2000)]);
  await renderScreen(BankTransactionScreen, { account, params: locatorOf(account.imported('a')) });
  expect(await screen.findByText('Lunch')).toBeOnTheScreen();

  await press(/^Not the same/);
  await screen.findByText('Merge with an entry');
  await press(/^Mark as a transfer/);
  expect(await screen.findByText('Not a transfer')).toBeOnTheScreen();
});

test('a row that the bank dropped says so', async () => {
  await renderScreen(BankTransactionScreen, { params: { id: 'gone', month: '2026-04' } });
  expect(await screen.findByText('This transaction is no longer here')).toBeOnTheScreen();
});

test('a refund shows the purchase that it was taken for', async () => {
  const account = await LinkedAccount.open();
  await account.sync([bankRow('buy', '2026-03-20', -2000), bankRow('back', '2026-04-01', 2000)]);
  await renderScreen(BankTransactionScreen, {
    account,
    params: locatorOf(account.imported('back')),
  });
  expect(await screen.findByText('Earlier purchase · Mar 20')).toBeOnTheScreen();
});
