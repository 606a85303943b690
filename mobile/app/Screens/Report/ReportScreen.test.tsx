import { entryFields } from '@planner/core/money/testing/samples';
import { MemoryAccount } from '@planner/core/sync/testing/memoryAccount';
import { shareReport } from '@Services/reportFile';
import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { renderScreen } from '../../testing/renderScreen';
import ReportScreen from './ReportScreen';

jest.mock('@Services/reportFile', () => ({ shareReport: jest.fn(async () => 'handedOver') }));

test('previews a month, and shares it without its entries when they are switched off', async () => {
  const account = new MemoryAccount();
  const fields = entryFields({ date: '2020-05-04', amountCents: 12_345, note: 'Private' });
  await account.edit({ action: 'transaction.create', id: 'lunch', fields });
  await renderScreen(ReportScreen, { account, params: { month: '2020-05' } });

  expect(await screen.findByText('−$123.45')).toBeTruthy();
  fireEvent.press(screen.getByRole('checkbox'));
  fireEvent.press(screen.getByRole('button', { name: 'Share' }));

  await waitFor(() => expect(shareReport).toHaveBeenCalled());
  const [report] = shareReport.mock.calls[0];
  expect(report.fileName).toBe('report-2020-05.pdf');
  expect(JSON.stringify(report)).not.toContain('Private');
});
