import { fireEvent, screen } from '@testing-library/react-native';

import { moneyAccount } from '../../testing/moneyAccount';
import { renderScreen } from '../../testing/renderScreen';
import ComparisonScreen from './ComparisonScreen';

test('explains a category, and reads its trend out month by month', async () => {
  const params = { month: '2020-06', kind: 'expense', category: 'food' };
  await renderScreen(ComparisonScreen, { account: await moneyAccount(), params });
  expect(await screen.findByText('New: Pizza, $40.00')).toBeTruthy();
  expect(screen.getByText('Entries: 1 → 2')).toBeTruthy();

  const trend = await screen.findByRole('adjustable', { name: '12-month trend' });
  fireEvent(trend, 'accessibilityAction', { nativeEvent: { actionName: 'decrement' } });
  expect(trend).toHaveAccessibilityValue({ text: 'May 2020, $100.00' });
});
