import { act, render, screen } from '@testing-library/react-native';
import { Platform, Text, View } from 'react-native';

import { ModalLayer } from './ModalLayer';

jest.unmock('./useTurnToPresent');

const layer = (name: string) => (
  <View>
    <ModalLayer key={name} label={name} onClose={() => {}}>
      <Text>{name}</Text>
    </ModalLayer>
  </View>
);

test('on iOS a modal waits for the one that it replaces to be dismissed', () => {
  jest.useFakeTimers();
  render(layer('Currency'));
  expect(screen.getByText('Currency')).toBeOnTheScreen();

  screen.rerender(layer('Are you sure?'));
  expect(screen.queryAllByText('Are you sure?')).toHaveLength(Platform.OS === 'ios' ? 0 : 1);
  act(() => jest.advanceTimersByTime(100));
  expect(screen.getByText('Are you sure?')).toBeOnTheScreen();
});
