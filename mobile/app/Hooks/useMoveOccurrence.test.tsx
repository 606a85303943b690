import { Button } from '@Components/Button';
import { Planner } from '@planner/core/schedule/testing/planner';
import { timingAt } from '@planner/core/schedule/testing/rows';
import { HOUR_MS } from '@planner/core/time/days';
import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { renderScreen } from '../testing/renderScreen';
import { useMoveOccurrence } from './useMoveOccurrence';

test('moving a series onto a clash asks its scope, then offers the ways out', async () => {
  const account = new Planner();
  await account.add(
    'Gym',
    timingAt('2020-02-03T10:00', 60, { freq: 'daily', until: '2020-02-09' }),
  );
  await account.add('Exam', timingAt('2020-02-06T11:00'));
  const [gym] = await account.between('2020-02-04', '2020-02-04');
  function Mover() {
    const move = useMoveOccurrence();
    return (
      <Button label="Later" onPress={() => move(gym, { start: gym.end, end: gym.end + HOUR_MS })} />
    );
  }
  const { replica } = await renderScreen(Mover, { account });
  async function press(name: string) {
    fireEvent.press(await screen.findByRole('button', { name }));
  }
  const queued = () => replica.state.getState().outbox.map(({ edit }) => edit);

  await press('Later');
  await press('All future');
  expect(await screen.findByText('Overlaps “Exam”')).toBeOnTheScreen();
  expect(screen.getAllByRole('button', { name: /^Move to/ })).toHaveLength(3);
  expect(queued()).toEqual([]);

  await press('Skip that date and save');
  const changes = { timing: { to: { start: '2020-02-04T11:00' } } };
  await waitFor(() => expect(queued()).toMatchObject([{ changes, skip: ['2020-02-06'] }]));
});
