import { activityRow, timingAt } from '@planner/core/schedule/testing/rows';
import { screen } from '@testing-library/react-native';

import { COMPANY } from '../testing/companyAccount';
import { moneyAccount } from '../testing/moneyAccount';
import { renderScreen } from '../testing/renderScreen';
import { signedOutRoutes } from './account';
import { stackRoutes } from './stack';
import { tabRoutes } from './tabs';

jest.mock('expo-location', () => ({
  getForegroundPermissionsAsync: async () => ({ granted: false }),
}));

const ROUTES = Object.entries({ ...signedOutRoutes, ...tabRoutes, ...stackRoutes });

/** For the screens that cannot open without them. */
const PARAMS = {
  ActivityDetail: { activityId: 'Dentist', date: '2020-06-10' },
  BankAccount: { id: 'gone' },
  BankTransaction: { id: 'gone', month: '2020-06' },
  CompanyAdmin: { companyId: COMPANY.companyId },
  Comparison: { month: '2020-06' },
  TeamAssignment: { id: 'gone' },
};

async function sampleAccount() {
  const account = await moneyAccount({ locale: 'es' });
  await account.write((book) => {
    book.insert('memberships', { id: 'own', ...COMPANY, role: 'admin', joinedAt: 0 });
    book.insert('activities', activityRow('Dentist', timingAt('2020-06-10T09:00')));
  });
  return account;
}

beforeAll(() => {
  global.fetch = () => Promise.reject(new TypeError('Network request failed'));
});

test.each(ROUTES)('%s draws without a connection', async (name, { Component, preload }) => {
  await preload();
  const account = name in signedOutRoutes ? null : await sampleAccount();
  await renderScreen(Component, { account, params: PARAMS[name] });
  expect(await screen.findAllByRole('heading')).not.toHaveLength(0);
});
