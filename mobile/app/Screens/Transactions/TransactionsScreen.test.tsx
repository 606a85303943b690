import { fireEvent, screen } from '@testing-library/react-native';

import { moneyAccount } from '../../testing/moneyAccount';
import { renderScreen } from '../../testing/renderScreen';
import TransactionsScreen from './TransactionsScreen';

test('finds an entry by its amount', async () => {
  await renderScreen(TransactionsScreen, {
    account: await moneyAccount(),
    params: { month: '2020-06' },
  });
  await screen.findByText('Market');
  fireEvent.changeText(screen.getByLabelText(/^Search/), '40');
  expect(await screen.findByText('Pizza')).toBeTruthy();
  expect(screen.queryByText('Market')).toBeNull();
});

test('lists only the scope that it was opened with', async () => {
  const params = { month: '2020-06', kind: 'expense', category: 'food', subcategory: 'dining' };
  await renderScreen(TransactionsScreen, { account: await moneyAccount(), params });
  expect(await screen.findByText('Pizza')).toBeTruthy();
  expect(screen.queryByText('Market')).toBeNull();
});
