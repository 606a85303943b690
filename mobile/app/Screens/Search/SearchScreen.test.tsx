import { Planner } from '@planner/core/schedule/testing/planner';
import { timingAt } from '@planner/core/schedule/testing/rows';
import { fireEvent, screen } from '@testing-library/react-native';

import { renderScreen } from '../../testing/renderScreen';
import SearchScreen from './SearchScreen';

test('a match opens its detail, and a miss says what to try', async () => {
  const account = new Planner();
  await account.add('a', timingAt('2020-02-03T10:00'), { title: 'Café with Sam' });
  const { navigations } = await renderScreen(SearchScreen, { account });

  fireEvent.changeText(screen.getByLabelText('Search activities'), 'CAFE');
  fireEvent.press(await screen.findByText('Café with Sam'));
  expect(navigations).toMatchObject([
    { name: 'ActivityDetail', params: { activityId: 'a', date: '2020-02-03' } },
  ]);

  fireEvent.changeText(screen.getByLabelText('Search activities'), 'tea');
  expect(await screen.findByText('No activity matches')).toBeOnTheScreen();
});
