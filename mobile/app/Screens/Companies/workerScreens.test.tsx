import { useAnnounceNotifications } from '@Hooks/useNotifications';
import { deliverAssignment } from '@planner/core/companies/dispatch';
import { Refusal } from '@planner/core/refusals/refusal';
import { activityRow, timingAt } from '@planner/core/schedule/testing/rows';
import { MemoryAccount } from '@planner/core/sync/testing/memoryAccount';
import ActivityDetailScreen from '@Screens/ActivityDetail/ActivityDetailScreen';
import UpdatesScreen from '@Screens/Updates/UpdatesScreen';
import { api } from '@Stores/api';
import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import {
  COMPANY,
  companyAccount,
  slotTomorrow,
  TOMORROW,
  VISIT,
} from '../../testing/companyAccount';
import { press } from '../../testing/press';
import { renderScreen } from '../../testing/renderScreen';
import UnansweredScreen from '../Unanswered/UnansweredScreen';
import CompaniesScreen from './CompaniesScreen';

jest.mock('@Stores/api', () => ({
  ...jest.requireActual('@Stores/api'),
  api: { companies: { join: jest.fn(), answer: jest.fn() }, push: { register: jest.fn() } },
}));

const DETAIL = { activityId: VISIT.id, date: TOMORROW };

async function notifiedAccount() {
  const account = await companyAccount('employee');
  await account.write((book) =>
    book.insert('notifications', {
      id: 'news',
      kind: 'assignment',
      event: 'assigned',
      refId: VISIT.id,
      companyName: 'Sample Care',
      memberName: null,
      slot: VISIT.slot,
      cancelledCount: 0,
      sentAt: 1,
      shown: false,
    }),
  );
  return account;
}

test('at 17 there is an age message and no code entry', async () => {
  const birthDate = `${new Date().getUTCFullYear() - 17}-06-15`;
  await renderScreen(CompaniesScreen, { account: new MemoryAccount(Date.now(), { birthDate }) });

  expect(screen.getByText('Companies are for ages 18 and over')).toBeTruthy();
  expect(screen.queryByLabelText('Enter code')).toBeNull();
});

test('a worker sees what waits for an answer, and no way to manage the team', async () => {
  await renderScreen(CompaniesScreen, { account: await companyAccount('employee') });

  expect(await screen.findByText('Visit · Sample Care')).toBeTruthy();
  expect(screen.queryByText('Manage team')).toBeNull();
});

test('an action keeps its key through every retry, until it succeeds', async () => {
  await renderScreen(CompaniesScreen);
  async function link(outcome, message) {
    api.companies.join.mockImplementationOnce(outcome);
    fireEvent.changeText(screen.getByLabelText('Enter code'), 'abcd-2345');
    press('Link');
    expect(await screen.findByText(message)).toBeTruthy();
  }
  const refusing = (code) => () => Promise.reject(new Refusal(code));
  await link(refusing('timedOut'), /took too long/);
  await link(refusing('tooManyRequests'), /Too many requests/);
  await link(async () => ({ companyName: 'Sample Care' }), 'You are now linked to Sample Care');
  await link(refusing('needsConnection'), 'Needs a connection');

  const [first, second, third, next] = api.companies.join.mock.calls.map(([input]) => input);
  expect([second, third]).toEqual(Array(2).fill({ code: 'ABCD2345', key: first.key }));
  expect(next.key).not.toBe(first.key);
});

test('a clashing assignment cannot be accepted, but can be declined', async () => {
  const account = await companyAccount('employee');
  const dentist = activityRow('Dentist', timingAt(`${TOMORROW}T10:30`));
  await account.write((book) => book.insert('activities', dentist));
  api.companies.answer.mockResolvedValue({ cursor: 1 });
  await renderScreen(ActivityDetailScreen, { account, params: DETAIL });

  expect(await screen.findByText(/Overlaps “Dentist”/)).toBeTruthy();
  expect(screen.getByRole('button', { name: 'Accept' })).toBeDisabled();
  press('Propose time');
  expect(screen.getByRole('button', { name: 'Send proposal' })).toBeDisabled();
  press('Cancel');
  press('Decline');
  fireEvent.changeText(screen.getByLabelText('Reason (optional)'), 'Sick');
  fireEvent.press(screen.getAllByRole('button', { name: 'Decline' })[0]);

  expect(await screen.findByText('Answer sent to Sample Care')).toBeTruthy();
  expect(api.companies.answer).toHaveBeenCalledWith(
    expect.objectContaining({ version: 1, answer: { type: 'decline', reason: 'Sick' } }),
  );
});

test('the free offers are accepted together, and one that clashes goes on waiting', async () => {
  const account = await companyAccount('employee');
  await account.write(async (book) => {
    book.insert('activities', activityRow('Dentist', timingAt(`${TOMORROW}T12:30`)));
    for (const id of ['12:00', '15:00'])
      await deliverAssignment(book, COMPANY, { ...VISIT, id, slot: slotTomorrow(id) }, account.now);
  });
  api.companies.answer.mockReset().mockResolvedValue({ cursor: 1 });
  await renderScreen(UnansweredScreen, { account });
  expect(await screen.findByText(/Overlaps “Dentist”/)).toBeTruthy();
  press('Accept the 2 free ones');
  fireEvent.press(await screen.findByLabelText('Accept'));

  expect(await screen.findByText('2 assignments accepted')).toBeTruthy();
  expect(api.companies.answer.mock.calls.map(([{ id }]) => id)).toEqual(['visit', '15:00']);
});

test('an update opens its subject', async () => {
  const { navigations } = await renderScreen(UpdatesScreen, { account: await notifiedAccount() });
  press(/New assignment from Sample Care/);

  expect(navigations).toMatchObject([{ name: 'ActivityDetail', params: DETAIL }]);
});

test('a notification that came while the app was closed is announced, and marked as shown', async () => {
  function Announcer() {
    useAnnounceNotifications();
    return null;
  }
  const { replica } = await renderScreen(Announcer, { account: await notifiedAccount() });

  expect(await screen.findByText(/New assignment from Sample Care/)).toBeTruthy();
  await waitFor(async () =>
    expect(await replica.rows.list('notifications', {})).toMatchObject([{ shown: true }]),
  );
});
