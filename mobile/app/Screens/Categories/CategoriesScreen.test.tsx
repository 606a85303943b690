import { fireEvent, screen } from '@testing-library/react-native';

import { moneyAccount } from '../../testing/moneyAccount';
import { renderScreen } from '../../testing/renderScreen';
import CategoriesScreen from './CategoriesScreen';

test('refuses a name that its siblings already have', async () => {
  await renderScreen(CategoriesScreen, { account: await moneyAccount() });
  fireEvent.press(screen.getByRole('button', { name: 'Add a subcategory to Food' }));
  fireEvent.changeText(screen.getByLabelText('Name'), 'dining');
  fireEvent.press(screen.getByRole('button', { name: 'Save' }));
  expect(await screen.findByText(/already a category with that name/)).toBeTruthy();
});
