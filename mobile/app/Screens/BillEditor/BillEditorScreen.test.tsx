import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { moneyAccount } from '../../testing/moneyAccount';
import { renderScreen } from '../../testing/renderScreen';
import BillEditorScreen from './BillEditorScreen';

test('a new amount leaves the schedule alone', async () => {
  const { replica } = await renderScreen(BillEditorScreen, {
    account: await moneyAccount(),
    params: { billId: 'rent' },
  });
  fireEvent.changeText(screen.getByLabelText('Amount'), '1,000');
  fireEvent.press(screen.getByRole('button', { name: 'Save' }));
  await waitFor(() =>
    expect(replica.state.getState().outbox[0]?.edit).toEqual({
      action: 'bill.update',
      id: 'rent',
      changes: { amountCents: { from: 95_000, to: 100_000 } },
    }),
  );
});
