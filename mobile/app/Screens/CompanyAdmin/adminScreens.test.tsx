import { Refusal } from '@planner/core/refusals/refusal';
import { windowOfSlot } from '@planner/core/schedule/timing';
import { addDays, addMonths, monthOf } from '@planner/core/time/days';
import AssignmentEditorScreen from '@Screens/AssignmentEditor/AssignmentEditorScreen';
import TeamAssignmentScreen from '@Screens/TeamAssignment/TeamAssignmentScreen';
import { api } from '@Stores/api';
import { useSession } from '@Stores/session';
import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import {
  companyAccount,
  slotTomorrow,
  teamAssignment,
  TOMORROW,
} from '../../testing/companyAccount';
import { press } from '../../testing/press';
import { renderScreen } from '../../testing/renderScreen';
import CompanyAdminScreen from './CompanyAdminScreen';

jest.mock('@Stores/api', () => ({ ...jest.requireActual('@Stores/api'), api: { companies: {} } }));

const WEN = { id: 'wen', name: 'Wen Worker', role: 'employee' };
const PROPOSAL = teamAssignment({ status: 'proposed', proposed: slotTomorrow('14:00') });

beforeEach(() => {
  const { from, to } = windowOfSlot(slotTomorrow('12:00'));
  const column = {
    ...WEN,
    busy: [{ start: from, end: to, title: 'Busy' }],
    assignments: [PROPOSAL],
  };
  // Signing out empties what the last test read.
  useSession.setState({ session: null });
  Object.assign(api.companies, {
    members: async () => ({ members: [WEN] }),
    assignments: async () => ({ assignments: [PROPOSAL], hasMore: false }),
    assignment: async () => ({ companyId: 'care', memberName: WEN.name, assignment: PROPOSAL }),
    teamSchedule: async () => ({ members: [column] }),
    invite: async () => ({ code: 'ABCD2345', expiresAt: Date.now() }),
    decideProposal: jest.fn(async () => ({})),
    editAssignment: jest.fn(async () => ({})),
  });
});

const open = async (Screen, params, role = 'admin') =>
  renderScreen(Screen, { account: await companyAccount(role), params });

test('the list says what a member proposes', async () => {
  await open(CompanyAdminScreen, { companyId: 'care' });
  expect(await screen.findByText(/^Proposes .*2:00\sPM – 3:00\sPM/)).toBeTruthy();
});

test('without a connection the list says so', async () => {
  api.companies.assignments = () => Promise.reject(new Refusal('needsConnection'));
  await open(CompanyAdminScreen, { companyId: 'care' });
  expect(await screen.findByText('Needs a connection')).toBeTruthy();
});

test('a worker who follows a link to the admin screen is told why it is closed', async () => {
  await open(CompanyAdminScreen, { companyId: 'care' }, 'employee');
  expect(screen.getByText('You are not an admin of this company')).toBeTruthy();
});

test.each(['day', 'week'])('the team’s %s has Busy blocks and statuses', async (unit) => {
  await open(CompanyAdminScreen, { companyId: 'care', view: 'schedule', unit, date: TOMORROW });

  expect(await screen.findByLabelText(/^Busy, 12–1\sPM, Wen Worker$/)).toBeTruthy();
  expect(screen.getByRole('button', { name: /^Proposed, 10–11\sAM/ })).toBeTruthy();
});

test('a code is shown once', async () => {
  await open(CompanyAdminScreen, { companyId: 'care', view: 'members' });
  press('Generate code');
  fireEvent.press(await screen.findByText('Subcontractor'));
  expect(await screen.findByText('ABCD-2345')).toBeTruthy();
  press('Done');
  expect(screen.queryByText('ABCD-2345')).toBeNull();
});

test('a proposal is accepted in the version that was shown', async () => {
  await open(TeamAssignmentScreen, { id: 'visit' });
  fireEvent.press(await screen.findByText('Accept new time'));
  await waitFor(() =>
    expect(api.companies.decideProposal).toHaveBeenCalledWith(
      expect.objectContaining({ id: 'visit', version: 1, decision: 'accept' }),
    ),
  );
});

test('a new assignment needs a person', async () => {
  await open(AssignmentEditorScreen, {});
  press('Assign');
  expect(await screen.findByText('Choose a person.')).toBeTruthy();
});

test('a copy goes to several people and dates', async () => {
  api.companies.members = async () => ({ members: [WEN, { ...WEN, id: 'bo', name: 'Bo' }] });
  api.companies.assign = jest.fn(async () => ({}));
  await open(AssignmentEditorScreen, { copyOf: 'visit' });
  fireEvent.press(await screen.findByLabelText('People, Wen Worker'));
  fireEvent.press(screen.getByRole('checkbox', { name: 'Bo' }));
  press('Done');
  press(/^Also on/);
  press('Next month');
  fireEvent.press(screen.getByRole('checkbox', { name: / 15, / }));
  press('Done');
  press('Send 4 assignments');

  expect(await screen.findByText('4 assignments sent')).toBeTruthy();
  expect(api.companies.assign.mock.calls).toMatchObject([
    [
      {
        memberId: 'wen',
        otherMemberIds: ['bo'],
        otherDays: [`${addMonths(monthOf(addDays(TOMORROW, 1)), 1)}-15`],
      },
    ],
  ]);
});

test('saving over another admin’s change takes a second press, and keeps what was typed', async () => {
  const { editAssignment } = api.companies;
  editAssignment.mockRejectedValueOnce(new Refusal('assignmentOutdated', { version: 2 }));
  await open(AssignmentEditorScreen, { id: 'visit' });
  fireEvent.changeText(await screen.findByLabelText('Notes'), 'Side door');
  press('Save');
  expect(await screen.findByText(/has just changed/)).toBeTruthy();
  press('Save');

  expect(await screen.findByText('Assignment saved')).toBeTruthy();
  expect(editAssignment.mock.calls.map(([input]) => [input.version, input.fields.notes])).toEqual([
    [1, 'Side door'],
    [2, 'Side door'],
  ]);
});
