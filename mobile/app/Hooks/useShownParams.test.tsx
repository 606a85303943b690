import { navigationRef } from '@Services/navigationRef';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { Text } from 'react-native';

import { renderScreen } from '../testing/renderScreen';
import { useShownParams } from './useShownParams';

function Counter() {
  const [{ count = 0 }, change] = useShownParams<{ count: number }>();
  return <Text onPress={() => change({ count: count + 1 })}>{`Count ${count}`}</Text>;
}

test('quick changes add up, reach the route, and give way to a later navigation', async () => {
  await renderScreen(Counter);
  const atFirst = navigationRef.getRootState();
  fireEvent.press(screen.getByText('Count 0'));
  fireEvent.press(screen.getByText('Count 1'));
  expect(screen.getByText('Count 2')).toBeTruthy();
  await waitFor(() => expect(navigationRef.getCurrentRoute()?.params).toEqual({ count: 2 }));

  act(() => navigationRef.resetRoot(atFirst));
  expect(screen.getByText('Count 0')).toBeTruthy();
});
