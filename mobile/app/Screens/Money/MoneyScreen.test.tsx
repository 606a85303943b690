import { fireEvent, screen } from '@testing-library/react-native';

import { moneyAccount } from '../../testing/moneyAccount';
import { renderScreen } from '../../testing/renderScreen';
import MoneyScreen from './MoneyScreen';

test('invites the first entry', async () => {
  await renderScreen(MoneyScreen, { params: { month: '2020-06' } });
  expect(await screen.findByText('Nothing in June yet')).toBeTruthy();
});

test('names the biggest movers, and opens a category', async () => {
  const { navigations } = await renderScreen(MoneyScreen, {
    account: await moneyAccount(),
    params: { month: '2020-06' },
  });
  await screen.findByText(
    'You spent $20.00 more than in May, led by Food (+\u2060$50.00), while Travel fell $30.00.',
  );
  expect(screen.getByText('−100%')).toBeTruthy();
  fireEvent.press(screen.getByText('+50%'));
  expect(navigations).toMatchObject([{ name: 'Comparison', params: { category: 'food' } }]);
});

test('a first month is not judged against an empty one', async () => {
  await renderScreen(MoneyScreen, { account: await moneyAccount(), params: { month: '2020-05' } });
  expect(await screen.findByText('Nothing in April to compare with')).toBeTruthy();
  expect(screen.queryByText(/worse/)).toBeNull();
});

test('speaks Spanish, with the region’s decimal mark', async () => {
  const account = await moneyAccount({ locale: 'es', region: 'ES', currency: 'EUR' });
  await renderScreen(MoneyScreen, { account, params: { month: '2020-06' } });
  expect(
    await screen.findByText(/^Gastaste 20,00\s€ más que en mayo, sobre todo por Comida/),
  ).toBeTruthy();
});
