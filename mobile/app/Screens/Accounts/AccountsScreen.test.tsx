import { bankRow, LinkedAccount } from '@planner/core/bank/testing/linkedAccount';
import { dayAt } from '@planner/core/time/zones';
import { fireEvent, screen } from '@testing-library/react-native';

import { renderScreen } from '../../testing/renderScreen';
import BankAccountScreen from '../BankAccount/BankAccountScreen';
import AccountsScreen from './AccountsScreen';

async function linkedAccount() {
  const account = await LinkedAccount.open(new Date().toISOString());
  await account.sync([bankRow('a', dayAt(Date.now(), 'America/New_York'), -1250)]);
  const link = {
    id: 'link1',
    institutionId: 'bank',
    institutionName: 'Sample bank',
    fetchedRows: 0,
    isSample: true,
  };
  await account.write((book) =>
    book.insert('bankLinks', { ...link, status: 'login_required', lastSync: Date.now() }),
  );
  return account;
}

test('without Premium it leads to the plans', async () => {
  const { navigations } = await renderScreen(AccountsScreen);
  fireEvent.press(screen.getByRole('button', { name: 'See Premium' }));
  expect(navigations).toMatchObject([{ name: 'Premium' }]);
});

test('a link that needs a sign-in keeps its data on show', async () => {
  await renderScreen(AccountsScreen, { account: await linkedAccount() });
  for (const text of ['Reconnect needed', 'Sample data', '$12.50', /^Last synced/]) {
    expect(screen.getByText(text)).toBeOnTheScreen();
  }
});

test('after a lapse only Unlink is left', async () => {
  const account = await linkedAccount();
  await account.setPremiumUntil(1);
  await renderScreen(AccountsScreen, { account });
  expect(screen.getByRole('button', { name: /^Unlink/ })).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: /^(Link bank|Sync now|Reconnect)$/ })).toBeNull();
});

test('an account lists its hidden rows too', async () => {
  const account = await linkedAccount();
  await account.correct(account.imported('a'), { isHidden: true });
  await renderScreen(BankAccountScreen, {
    account,
    params: { id: account.imported('a').accountId },
  });
  expect(screen.getByText('Marlow Grocer')).toBeOnTheScreen();
  expect(screen.getByText('Hidden')).toBeOnTheScreen();
});
