import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { moneyAccount } from '../../testing/moneyAccount';
import { renderScreen } from '../../testing/renderScreen';
import TransactionEditorScreen from './TransactionEditorScreen';

test('asks for an amount and a category', async () => {
  await renderScreen(TransactionEditorScreen);
  fireEvent.press(screen.getByRole('button', { name: 'Save' }));
  expect(await screen.findByText('Enter an amount.')).toBeTruthy();
  expect(screen.getByText('Choose a category.')).toBeTruthy();
});

test('queues only the field that changed', async () => {
  const params = { transactionId: 'e3', month: '2020-06' };
  const { replica } = await renderScreen(TransactionEditorScreen, {
    account: await moneyAccount(),
    params,
  });
  fireEvent.changeText(await screen.findByLabelText('Amount'), '42,5');
  fireEvent.press(screen.getByRole('button', { name: 'Save' }));
  await waitFor(() =>
    expect(replica.state.getState().outbox[0]?.edit).toEqual({
      action: 'transaction.update',
      id: 'e3',
      month: '2020-06',
      changes: { amountCents: { from: 4000, to: 4250 } },
    }),
  );
});
