import { Planner } from '@planner/core/schedule/testing/planner';
import { timingAt } from '@planner/core/schedule/testing/rows';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import { renderScreen } from '../../testing/renderScreen';
import ActivityEditorScreen from './ActivityEditorScreen';

const press = (name: string | RegExp) => fireEvent.press(screen.getByRole('button', { name }));
const queued = (replica) => replica.state.getState().outbox.map(({ edit }) => edit);

test('a clash stops the save, and a free time saves what was typed', async () => {
  const account = new Planner();
  await account.add('Dentist', timingAt('2020-02-03T10:00'));
  const params = { start: '2020-02-03T10:30' };
  const { replica } = await renderScreen(ActivityEditorScreen, { account, params });

  fireEvent.changeText(screen.getByLabelText('Title'), ' Call ');
  press('Save');
  expect(await screen.findByText('Not saved. Overlaps “Dentist”')).toBeOnTheScreen();
  expect(queued(replica)).toEqual([]);

  press(/^Save at 11:00/);
  const fields = { title: 'Call', timing: timingAt('2020-02-03T11:00') };
  await waitFor(() => expect(queued(replica)).toMatchObject([{ fields }]));
});

test('renaming sends only the title, even in a repeated hour', async () => {
  const account = new Planner(undefined, { locale: 'es' });
  await account.add('Turno', timingAt('2027-11-07T01:00', 60, { freq: 'daily', interval: 3 }));
  const params = { activityId: 'Turno', date: '2027-11-07', scope: 'future' };
  const { replica } = await renderScreen(ActivityEditorScreen, { account, params });

  expect(await screen.findByText('Cada 3 días')).toBeOnTheScreen();
  fireEvent.changeText(screen.getByLabelText('Título'), 'Guardia');
  press('Guardar');
  await waitFor(() =>
    expect(queued(replica).map(({ changes }) => changes)).toEqual([
      { title: { from: 'Turno', to: 'Guardia' } },
    ]),
  );
});

test('a field that changed while the editor was open is overwritten only on request', async () => {
  const account = new Planner();
  await account.add('Gym', timingAt('2020-02-03T10:00'));
  const params = { activityId: 'Gym', date: '2020-02-03' };
  const { replica } = await renderScreen(ActivityEditorScreen, { account, params });

  fireEvent.changeText(await screen.findByLabelText('Title'), 'Swim');
  await act(async () =>
    replica.commit(await account.changeOf('Gym', '2020-02-03', 'this', { title: 'Run' })),
  );
  press('Save');
  fireEvent.press(await screen.findByRole('button', { name: 'Keep mine' }));
  await waitFor(() => expect(queued(replica).at(-1).changes).toEqual({ title: { to: 'Swim' } }));
});
