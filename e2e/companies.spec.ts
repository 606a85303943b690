import { activityFields, timingAt } from '@planner/core/schedule/testing/rows';
import { addDays, addMonthsToDay } from '@planner/core/time/days';

import { answer, createCompany, visitAt } from '../server/src/companies/testing/sampleCompany';
import { blocks } from './testing/calendar';
import { button, tab } from './testing/controls';
import { expect, goOffline, goOnline } from './testing/fixtures';
import { expectAccessible, screenshot } from './testing/inspect';
import { openToast, shown, test, toast } from './testing/team';

test('check 3: a code admits one member', async ({ app, signUp, openDevice }) => {
  await tab(app, 'Companies').click();
  await screenshot(app, 'companies-empty');
  await button(app, 'Create company').click();
  await app.getByLabel('Company name').fill('Sample Care');
  await button(app, 'Create').click();
  await button(app, 'Generate code').click();
  await button(app, 'Subcontractor').click();
  const code = await app.getByText(/^\w{4}-\w{4}$/).innerText();
  await app.context().grantPermissions(['clipboard-read', 'clipboard-write']);
  await button(app, 'Copy code').click();
  await expect(button(app, 'Copied')).toBeVisible();
  expect(await app.evaluate(() => navigator.clipboard.readText())).toBe(code);
  await screenshot(app, 'companies-code');
  await button(app, 'Done').click();

  const worker = await openDevice(await signUp({ displayName: 'Wen Worker' }), '/companies');
  await worker.getByLabel('Enter code').fill(code.toLowerCase().replace('-', ' '));
  await button(worker, 'Link').click();
  await expect(button(worker, 'Unlink: Sample Care')).toBeVisible();
  await expect(app.getByRole('button', { name: /Wen Worker.*Subcontractor/ })).toBeVisible();

  const latecomer = await openDevice(await signUp(), '/companies');
  await latecomer.getByLabel('Enter code').fill(code);
  await button(latecomer, 'Link').click();
  await expect(shown(latecomer, 'Code invalid or expired.')).toBeVisible();
  await expectAccessible(latecomer);
});

test('check 4: at 17 the code entry is hidden', async ({ signUp, openDevice, today }) => {
  const minor = await signUp({ birthDate: addMonthsToDay(today, -17 * 12) });
  const page = await openDevice(minor, '/companies');
  await expect(shown(page, 'Companies are for ages 18 and over')).toBeVisible();
  await expect(page.getByLabel('Enter code')).toHaveCount(0);
  await expect(button(page, 'Create company')).toHaveCount(0);
});

test('check 5: the admin is told of a decline and its reason', async ({
  team,
  day,
  openDevice,
}) => {
  const admin = await openDevice(team.admin, `/companies/${team.companyId}`);
  const worker = await openDevice(team.worker);
  await button(admin, 'Assign').click();
  await button(admin, /^People,/).click();
  await admin.getByRole('checkbox', { name: 'Wen Worker' }).click();
  await button(admin, 'Done').click();
  await admin.getByLabel('Date', { exact: true }).fill(day);
  await admin.getByLabel('Address').fill('12 Sample Street');
  await expectAccessible(admin);
  await Promise.all([
    openToast(worker, 'New assignment from Sample Care'),
    button(admin, 'Assign').click(),
  ]);

  await expect(shown(worker, '12 Sample Street')).toBeVisible();
  await screenshot(worker, 'companies-answer');
  await button(worker, 'Decline').click();
  await worker.getByLabel('Reason (optional)').fill('Sick');
  await screenshot(worker, 'companies-decline');
  await Promise.all([
    openToast(admin, 'Wen Worker declined an assignment'),
    button(worker.getByRole('dialog'), 'Decline').click(),
  ]);

  await expect(admin).toHaveURL(/assignments\//);
  await expect(shown(admin, 'Declined')).toBeVisible();
  await expect(shown(admin, 'Reason: Sick')).toBeVisible();
  await expectAccessible(admin);
});

test('check 6: an accepted proposal takes the new time', async ({ team, day, openDevice }) => {
  const fields = activityFields(timingAt(`${day}T10:30`, 120), { title: 'Dentist' });
  await team.worker.edit({ action: 'activity.create', id: 'dentist', fields });
  await team.assign(team.memberId, visitAt(`${day}T10:00`));
  const admin = await openDevice(team.admin, `/companies/${team.companyId}`);
  const worker = await openDevice(team.worker, '/companies');

  await worker.getByRole('button', { name: /^Visit · Sample Care/ }).click();
  await expect(shown(worker, /^Overlaps “Dentist”/)).toBeVisible();
  await expect(button(worker, 'Accept')).toBeDisabled();
  await button(worker, 'Propose time').click();
  await worker.getByLabel('Start time').fill('12:00');
  await expect(button(worker, 'Send proposal')).toBeDisabled();
  await screenshot(worker, 'companies-propose');
  await button(worker, /^Choose 12:30/).click();
  await expect(button(worker, 'Send proposal')).toBeEnabled();
  await worker.getByLabel('Start time').fill('14:00');
  await worker.getByLabel('End time').fill('13:00');
  await button(worker, 'Send proposal').click();
  await expect(worker.getByRole('dialog').getByRole('alert')).toContainText(/after/);
  await worker.getByLabel('End time').fill('15:00');
  await expectAccessible(worker);
  await button(worker, 'Send proposal').click();

  await admin.getByRole('button', { name: /Wen Worker.*Proposed/ }).click();
  await screenshot(admin, 'companies-proposal');
  await button(admin, 'Accept new time').click();
  for (const page of [worker, admin]) {
    await expect(shown(page, 'Accepted')).toBeVisible();
    await expect(shown(page, /2:00\sPM – 3:00\sPM$/).first()).toBeVisible();
  }
});

test('check 7: a private activity shows only as Busy', async ({ team, day, openDevice }) => {
  const worker = await openDevice(team.worker, `/?view=day&date=${day}`);
  const fields = activityFields(timingAt(`${day}T10:00`), { title: 'Dentist' });
  await team.worker.edit({ action: 'activity.create', id: 'dentist', fields });
  await expect(shown(worker, 'Dentist').first()).toBeVisible();

  const admin = await openDevice(team.admin);
  const reply = admin.waitForResponse(/\/api\/companies\/.*\/schedule/);
  await admin.goto(`/companies/${team.companyId}?view=schedule&date=${day}`);
  const busy = admin.getByRole('img', { name: /^Busy, 10–11\sAM, Wen Worker$/ });
  await expect(busy).toBeVisible();
  await expectAccessible(admin);
  await tab(admin, 'Week').click();
  await expect(busy).toBeVisible();
  await expectAccessible(admin);
  expect(await admin.content()).not.toMatch(/dentist/i);
  expect(await (await reply).text()).not.toMatch(/dentist/i);
});

test('a worker of two companies tells their work apart, and accepts it from one list', async ({
  team,
  day,
  signUp,
  openDevice,
}) => {
  const other = await createCompany(await signUp(), 'Other Agency');
  await other.assign(await other.hire(team.worker), visitAt(`${day}T12:00`));
  await team.assign(team.memberId, visitAt(`${day}T10:00`));
  const calendar = `/?view=day&date=${day}`;
  const worker = await openDevice(team.worker, calendar);
  const ours = blocks(worker, 'Visit · Sample Care');
  await expect(ours).toHaveCSS('border-top-style', 'dashed');
  await expect(ours).toHaveAccessibleName(/Sample Care · Pending/);

  await button(worker, /^Filter/).click();
  await worker.getByRole('checkbox', { name: 'Other Agency' }).click();
  await expect(ours).toHaveCount(0);
  await expect(blocks(worker, 'Visit · Other Agency')).toBeVisible();

  await worker.goto('/unanswered');
  await button(worker, 'Accept the 2 free ones').click();
  await button(worker, 'Accept').click();
  await expect(shown(worker, 'Everything is answered')).toBeVisible();
  await worker.goto(calendar);
  await expect(ours).toHaveCSS('border-top-style', 'solid');
});

test('an admin edits, copies and cancels an assignment', async ({ team, day, openDevice }) => {
  const id = await team.assign(team.memberId, visitAt(`${day}T10:00`));
  await answer(team.worker, id, { type: 'accept' });
  const admin = await openDevice(team.admin, `/assignments/${id}`);

  await button(admin, 'Edit').click();
  await admin.getByLabel('Start time').fill('22:00');
  await admin.getByLabel('End time').fill('06:00');
  await admin.getByRole('checkbox', { name: 'Ends the next day' }).click();
  await button(admin, 'Save').click();
  await expect(shown(admin, 'Pending')).toBeVisible();
  await expect(shown(admin, 'Visit · 8 h')).toBeVisible();

  await button(admin, 'Copy').click();
  const date = admin.getByLabel('Date', { exact: true });
  await expect(date).toHaveValue(addDays(day, 1));
  await date.fill(day);
  await expect(shown(admin, 'Wen Worker is busy then')).toBeVisible();
  await screenshot(admin, 'companies-copy');
  await button(admin, /^People,/).click();
  for (const name of ['Wen Worker', 'Ada Admin'])
    await admin.getByRole('checkbox', { name }).click();
  await button(admin, 'Done').click();
  await button(admin, 'Assign').click();

  await button(admin, 'Cancel assignment').click();
  await button(admin.getByRole('dialog'), 'Cancel assignment').click();
  await expect(shown(admin, 'Cancelled')).toBeVisible();
  expect(await team.admin.rows('activities')).toMatchObject([
    { status: 'pending', notes: 'Ring twice', timing: { start: `${day}T22:00`, durationMin: 480 } },
  ]);
});

test('unlinking warns of what it cancels, and the admin learns of it on the next open', async ({
  team,
  day,
  openDevice,
}) => {
  const id = await team.assign(team.memberId, visitAt(`${day}T10:00`));
  const worker = await openDevice(team.worker, '/companies');
  await button(worker, 'Unlink: Sample Care').click();
  await expect(worker.getByRole('dialog')).toContainText(/will be cancelled:.*10:00\sAM.*Pending/s);
  await screenshot(worker, 'companies-unlink');
  await button(worker, 'Unlink').click();
  await expect(shown(worker, 'No companies yet')).toBeVisible();

  const admin = await openDevice(team.admin);
  await expect(toast(admin, 'Wen Worker left Sample Care')).toContainText(
    '1 assignment was cancelled',
  );
  await admin.goto(`/assignments/${id}`);
  await expect(shown(admin, 'This is no longer available')).toBeVisible();
});

test('an admin promotes and removes a member, and closes the company', async ({
  team,
  openDevice,
}) => {
  const admin = await openDevice(team.admin, `/companies/${team.companyId}?view=members`);
  const worker = await openDevice(team.worker, '/companies');
  const member = admin.getByRole('button', { name: /^Wen Worker/ });
  await member.click();
  await button(admin, 'Make admin').click();
  await expect(button(worker, 'Manage team: Sample Care')).toBeVisible();
  await expectAccessible(admin);

  await member.click();
  await button(admin, 'Remove from company').click();
  await expect(shown(admin, 'Remove Wen Worker?')).toBeVisible();
  await button(admin, 'Remove from company').click();
  await expect(shown(worker, 'No companies yet')).toBeVisible();

  await button(admin, 'Close company').click();
  await button(admin.getByRole('dialog'), 'Close company').click();
  await expect(shown(admin, 'No companies yet')).toBeVisible();
});

test('an action needs a connection, and a retry after a lost reply does nothing twice', async ({
  team,
  openDevice,
}) => {
  const admin = await openDevice(team.admin, `/assign?memberId=${team.memberId}`);
  await expect(admin.getByRole('button', { name: 'People, Wen Worker' })).toBeVisible();
  await goOffline(admin);
  await admin.getByLabel('Notes').fill('Typed offline');
  await button(admin, 'Assign').click();
  await expect(toast(admin, 'Needs a connection')).toBeVisible();
  await goOnline(admin);

  const loseReply = { times: 1 };
  await admin.context().route(
    '**/assignments',
    async (route) => {
      await route.fetch();
      await route.abort();
    },
    loseReply,
  );
  const lost = admin
    .context()
    .waitForEvent('requestfailed', (request) => request.url().endsWith('/assignments'));
  await button(admin, 'Assign').click();
  await lost;
  await expect(button(admin, 'Assign')).toHaveAttribute('aria-busy', 'false');
  expect(await team.worker.rows('activities')).toHaveLength(1);
  await button(admin, 'Assign').click();
  await expect(toast(admin, 'Assignment sent')).toBeVisible();
  expect(await team.worker.rows('activities')).toMatchObject([{ notes: 'Typed offline' }]);
});
