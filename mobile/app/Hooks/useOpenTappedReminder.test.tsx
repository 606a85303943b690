import { useReminders } from '@Stores/reminders';
import { act } from '@testing-library/react-native';

import { renderScreen } from '../testing/renderScreen';
import { useOpenTappedReminder } from './useOpenTappedReminder';

function Tabs() {
  useOpenTappedReminder();
  return null;
}

test('a tap opens its item, also one that came before the first screen', async () => {
  useReminders.setState({ tapped: { kind: 'activity', activityId: 'gym', day: '2027-01-06' } });
  const { navigations } = await renderScreen(Tabs);
  act(() => useReminders.setState({ tapped: { kind: 'bill', month: '2027-01' } }));
  expect(navigations).toMatchObject([
    { name: 'ActivityDetail', params: { activityId: 'gym', date: '2027-01-06' } },
    { name: 'Bills', params: { month: '2027-01' } },
  ]);
});
