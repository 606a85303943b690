import { fireEvent, screen } from '@testing-library/react-native';

import { renderScreen } from '../../testing/renderScreen';
import TypesScreen from './TypesScreen';

test('a new type joins the default ones', async () => {
  await renderScreen(TypesScreen);
  expect(screen.getByText('Study')).toBeOnTheScreen();
  fireEvent.press(screen.getByRole('button', { name: 'New type' }));
  fireEvent.changeText(screen.getByLabelText('Name'), 'Sport');
  fireEvent.press(screen.getByRole('button', { name: 'Save' }));
  expect(await screen.findByText('Sport')).toBeOnTheScreen();
});
