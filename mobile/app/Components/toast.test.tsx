import { act, screen } from '@testing-library/react-native';
import { hideMessage } from 'react-native-flash-message';

import { renderScreen } from '../testing/renderScreen';
import { showToast } from './toast';

test('a toast that comes while the last one is leaving stays', async () => {
  await renderScreen(() => null);
  jest.useFakeTimers();
  act(() => showToast('Saved'));
  act(() => jest.advanceTimersByTime(1000));

  act(() => hideMessage());
  act(() => showToast('No connection', { tone: 'danger' }));
  act(() => jest.advanceTimersByTime(1000));

  expect(screen.getByText('No connection')).toBeOnTheScreen();
});
