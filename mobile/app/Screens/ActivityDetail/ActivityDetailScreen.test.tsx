import { Planner } from '@planner/core/schedule/testing/planner';
import { timingAt } from '@planner/core/schedule/testing/rows';
import { fireEvent, screen } from '@testing-library/react-native';

import { renderScreen } from '../../testing/renderScreen';
import ActivityDetailScreen from './ActivityDetailScreen';

async function open(date: string) {
  const account = new Planner();
  const rule = { freq: 'weekly', weekdays: [1, 3] } as const;
  await account.add('Gym', timingAt('2027-02-01T15:00', 90, rule, 'Europe/Madrid'));
  await account.change('Gym', '2027-02-08', 'future', { notes: 'New room' });
  await account.remove('Gym', '2027-02-03', 'this');
  await renderScreen(ActivityDetailScreen, { account, params: { activityId: 'Gym', date } });
}

test('an occurrence shows its rule and its own zone, and is marked done', async () => {
  await open('2027-02-10');
  expect(await screen.findByText('New room')).toBeOnTheScreen();
  expect(screen.getByText('Every week on Monday and Wednesday')).toBeOnTheScreen();
  expect(screen.getByText(/^3:00.PM – 4:30.PM in Madrid$/)).toBeOnTheScreen();
  fireEvent.press(screen.getByRole('button', { name: 'Mark done' }));
  expect(await screen.findByRole('button', { name: 'Mark not done' })).toBeOnTheScreen();
});

test('a deleted occurrence says so', async () => {
  await open('2027-02-03');
  expect(await screen.findByText('This activity no longer exists')).toBeOnTheScreen();
});
