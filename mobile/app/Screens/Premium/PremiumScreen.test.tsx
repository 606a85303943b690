import { Refusal } from '@planner/core/refusals/refusal';
import { api } from '@Stores/api';
import { fireEvent, screen } from '@testing-library/react-native';
import { Linking, Platform } from 'react-native';

import { renderScreen } from '../../testing/renderScreen';
import PremiumScreen from './PremiumScreen';

jest.mock('@Stores/api', () => ({
  ...jest.requireActual('@Stores/api'),
  api: { billing: { status: jest.fn(), buyTestPlan: jest.fn(), redeem: jest.fn() } },
}));

async function open(status) {
  api.billing.status.mockResolvedValue({ planId: null, premiumUntil: null, ...status });
  await renderScreen(PremiumScreen);
}

const press = async (name) => fireEvent.press(await screen.findByRole('button', { name }));

test('shows both plans with their price and period', async () => {
  await open({ provider: 'test' });

  expect(await screen.findByRole('radio', { name: 'Monthly, $4.99 a month' })).toBeTruthy();
  expect(screen.getByRole('radio', { name: /^Yearly, Save 33%, \$39.99 a year/ })).toBeChecked();
});

test('a server with no provider sells nothing, and says so', async () => {
  await open({ provider: 'none' });

  expect(await screen.findByText(/no billing provider/)).toBeTruthy();
  expect(screen.queryByRole('button', { name: 'Subscribe' })).toBeNull();
});

test('a purchase that the server did not hear of points to Restore', async () => {
  api.billing.buyTestPlan.mockResolvedValue({ receipt: 'receipt' });
  api.billing.redeem.mockRejectedValue(new Refusal('timedOut'));
  await open({ provider: 'test' });

  await press('Subscribe');
  await press('Complete the purchase');

  expect(await screen.findByText(/not confirmed yet/)).toBeTruthy();
});

test("Manage subscription opens the platform's store", async () => {
  await open({ provider: 'store', planId: 'yearly', premiumUntil: Date.now() + 1e9 });
  const openURL = jest.spyOn(Linking, 'openURL').mockResolvedValue(true);

  await press(/^Manage subscription/);

  expect(await screen.findByText('Premium is active')).toBeTruthy();
  const store = Platform.OS === 'ios' ? 'apps.apple.com' : 'play.google.com';
  expect(openURL).toHaveBeenCalledWith(expect.stringContaining(store));
});
