import { activityFields, timingAt } from '@planner/core/schedule/testing/rows';
import { commitEdit } from '@Stores/edits';
import { act, screen } from '@testing-library/react-native';

import { press } from '../../testing/press';
import { renderScreen } from '../../testing/renderScreen';
import NeedsAttentionScreen from './NeedsAttentionScreen';

const addDentist = () =>
  commitEdit({
    action: 'activity.create',
    id: 'dentist',
    fields: activityFields(timingAt('2027-03-01T10:00'), { title: 'Dentist' }),
    skip: [],
  });

test('an unsent edit is listed by name, and a refused one opens its editor', async () => {
  const { replica, navigations } = await renderScreen(NeedsAttentionScreen);
  expect(screen.getByText('Nothing needs attention')).toBeOnTheScreen();

  await act(addDentist);
  await screen.findByText('Offline');
  expect(screen.getByText('Dentist')).toBeOnTheScreen();
  expect(screen.getByText('Not sent yet')).toBeOnTheScreen();

  const [entry] = replica.state.getState().outbox;
  const state = { status: 'refused', refusal: { code: 'notFound', params: {} } } as const;
  act(() => replica.state.setState({ outbox: [{ ...entry, state }] }));
  expect(screen.getByText('This no longer exists.')).toBeOnTheScreen();
  press('Fix');
  expect(navigations).toMatchObject([{ name: 'ActivityEditor', params: { fixKey: entry.key } }]);
});

test.each([
  ['full', 'Storage is full'],
  ['damaged', 'Saved data was damaged'],
] as const)('a %s cache is reported', async (storageProblem, title) => {
  const { replica } = await renderScreen(NeedsAttentionScreen);
  act(() => replica.state.setState({ storageProblem }));
  expect(screen.getByText(title)).toBeOnTheScreen();
});
