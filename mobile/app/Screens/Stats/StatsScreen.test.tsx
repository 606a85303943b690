import { activityRow, timingAt } from '@planner/core/schedule/testing/rows';
import { MemoryAccount } from '@planner/core/sync/testing/memoryAccount';
import { fireEvent, screen } from '@testing-library/react-native';

import { renderScreen } from '../../testing/renderScreen';
import StatsScreen from './StatsScreen';

test('counts the chosen period', async () => {
  const account = new MemoryAccount(Date.now());
  await account.write((book) => {
    book.insert('activities', activityRow('a', timingAt('2031-05-06T09:00'), { done: true }));
    book.insert('activities', activityRow('b', timingAt('2031-05-20T09:00')));
  });
  await renderScreen(StatsScreen, { account, params: { date: '2031-05-06' } });
  expect(await screen.findByLabelText('Work: 1 of 1')).toBeTruthy();
  fireEvent.press(screen.getByRole('tab', { name: 'Month' }));
  expect(await screen.findByLabelText('Work: 1 of 2')).toBeTruthy();
});
