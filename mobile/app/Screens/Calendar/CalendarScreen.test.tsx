import { activityRow, timingAt } from '@planner/core/schedule/testing/rows';
import { MemoryAccount } from '@planner/core/sync/testing/memoryAccount';
import { fireEvent, screen } from '@testing-library/react-native';

import { renderScreen } from '../../testing/renderScreen';
import CalendarScreen from './CalendarScreen';

test('an empty day says how to add an activity', async () => {
  await renderScreen(CalendarScreen, { params: { view: 'day' } });
  expect(await screen.findByText('No activities yet — tap + to add.')).toBeTruthy();
});

test.each(['day', 'week', 'month'])('the %s view opens an activity', async (view) => {
  const account = new MemoryAccount(Date.now());
  await account.write((book) =>
    book.insert('activities', activityRow('Class', timingAt('2031-05-06T09:00'))),
  );
  const { navigations } = await renderScreen(CalendarScreen, {
    account,
    params: { view, date: '2031-05-06' },
  });
  fireEvent.press(await screen.findByText('Class'));
  expect(navigations).toMatchObject([
    { name: 'ActivityDetail', params: { activityId: 'Class', date: '2031-05-06' } },
  ]);
});
