import { screen } from '@testing-library/react-native';

import { moneyAccount } from '../../testing/moneyAccount';
import { renderScreen } from '../../testing/renderScreen';
import SpendingChartScreen from './SpendingChartScreen';

test('lists a category’s subcategories with their shares', async () => {
  const params = { month: '2020-06', category: 'food' };
  await renderScreen(SpendingChartScreen, { account: await moneyAccount(), params });
  expect(await screen.findByRole('button', { name: 'Groceries, $110.00, 73%' })).toBeTruthy();
  expect(await screen.findByLabelText('Spending by category')).toBeTruthy();
});
