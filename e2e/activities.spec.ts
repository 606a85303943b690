import { timingAt } from '@planner/core/schedule/testing/rows';
import { addDays } from '@planner/core/time/days';

import { button, tab } from './testing/controls';
import { expect, goOffline, goOnline } from './testing/fixtures';
import { expectAccessible, screenshot } from './testing/inspect';
import { field, startActivity, storedStarts, test } from './testing/schedule';

const MONDAYS = { freq: 'weekly' as const, weekdays: [1] };

test('a free time saves with one tap', async ({ app, user, plan, monday }) => {
  await plan('Dentist', `${monday}T10:00`);
  await startActivity(app, 'Call', monday, '10:30', '11:30');
  await expect(button(app, /^Save at/)).toHaveText([/9:00.AM/, /11:00.AM/, /12:00.PM/]);
  await expectAccessible(app);
  await screenshot(app, 'editor-conflict');
  await button(app, /^Save at 11:00/).click();
  await expect
    .poll(() => storedStarts(user))
    .toEqual([`${monday}T10:00 Dentist`, `${monday}T11:00 Call`]);
});

test('a series skips its clashing dates, even one months ahead', async ({
  app,
  user,
  plan,
  monday,
}) => {
  const days = [addDays(monday, 14), addDays(monday, 280)];
  for (const day of days) await plan('Exam', `${day}T10:30`, { typeId: 'study' });
  await startActivity(app, 'Gym', monday, '10:00', '11:00');
  await tab(app, 'Weekly').click();
  await expect(app.getByRole('group', { name: '2 dates clash' })).toBeVisible();
  await button(app, 'See options').click();
  await expect(button(app, 'Skip those dates and save')).toBeInViewport();
  await expectAccessible(app);
  await screenshot(app, 'editor-series');
  await button(app, 'Skip those dates and save').click();
  await expect
    .poll(async () => (await user.rows('occurrenceMarks')).map(({ day }) => day).sort())
    .toEqual(days);
});

test('each bad field says what is wrong beside it', async ({ app, user, monday }) => {
  await startActivity(app, '', monday, '10:00', '09:00');
  await expect(app.getByText('The end must be after the start.')).toBeVisible();
  await field(app, 'End time').fill('10:04');
  await expect(app.getByText('An activity lasts at least 5 minutes.')).toBeVisible();
  await app.getByRole('checkbox', { name: '30 min' }).click();
  await expect(field(app, 'End time')).toHaveValue('10:30');
  await tab(app, 'Daily').click();
  await field(app, 'Every how many days').fill('400');
  await expect(app.getByText('Repeat at most every 365 days.')).toBeVisible();
  await button(app, 'Save').click();
  await expect(app.getByText('Enter a title.')).toBeVisible();
  await screenshot(app, 'editor-errors');
  expect(await storedStarts(user)).toEqual([]);
});

test('an end that rolled past midnight by itself stays the nearest one', async ({
  app,
  monday,
}) => {
  await startActivity(app, 'Late call', monday, '23:30', '23:45');
  await expect(field(app, 'End date')).toHaveValue(monday);
  await field(app, 'End time').fill('06:00');
  await expect(app.getByText('Lasts 6 h 30 min')).toBeVisible();
  await field(app, 'End date').fill(addDays(monday, 2));
  await field(app, 'End time').fill('23:30');
  await expect(app.getByText('Lasts 2 days')).toBeVisible();
});

test('one occurrence is marked done, moved, deleted and brought back', async ({
  app,
  user,
  plan,
  monday,
}) => {
  const id = await plan('Gym', `${monday}T10:00`, { rule: MONDAYS, notes: 'Bring a towel' });
  const detail = `/activity/${id}/${monday}`;
  const marks = () => user.rows('occurrenceMarks');
  await app.goto(detail);
  await expect(app.getByText(/^Starts in/)).toBeVisible();
  await expectAccessible(app);
  await screenshot(app, 'detail');
  await button(app, 'Mark done').click();
  await expect(button(app, 'Mark not done')).toBeVisible();

  await button(app, 'Edit').click();
  await button(app, 'This occurrence').click();
  await field(app, 'Start time').fill('10:30');
  await expect(field(app, 'End time')).toHaveValue('11:30');
  await expect(app.getByText('This time is free')).toBeVisible();
  await button(app, 'Save').click();
  const moved = { day: monday, done: true, moved: { start: `${monday}T10:30` } };
  await expect.poll(marks).toMatchObject([moved]);

  await app.goto(detail);
  await expect(app.getByText(/^Moved from/)).toBeVisible();
  await button(app, 'Delete').click();
  await button(app, 'This occurrence').click();
  await button(app, 'Undo').click();
  await expect(app.getByText('Activity restored')).toBeVisible();
  await expect(app.getByText(/unsent/)).toBeHidden();
  await expect.poll(marks).toMatchObject([{ ...moved, skipped: false }]);
});

test('Duplicate asks only for a new time', async ({ app, user, plan, monday }) => {
  const id = await plan('Visit', `${monday}T10:00`, {
    typeId: 'visit',
    address: '1 Sample Street',
  });
  await app.goto(`/activity/${id}/${monday}`);
  await button(app, 'Duplicate').click();
  await field(app, 'Start date').fill(monday);
  await expect(button(app, 'Save')).toBeDisabled();
  await expectAccessible(app);
  await screenshot(app, 'duplicate');
  await button(app, /^Save at 11:00/).click();
  await expect
    .poll(() => user.rows('activities'))
    .toMatchObject([{ address: '1 Sample Street' }, { address: '1 Sample Street' }]);
});

test('a series from another zone shows local time with the original beside it', async ({
  app,
  plan,
}) => {
  const timing = timingAt('2027-03-01T15:00', 60, MONDAYS, 'Europe/Madrid');
  const id = await plan('Call', timing.start, { timing });
  for (const [day, local] of [
    ['2027-03-08', /9:00.AM – 10:00.AM/],
    ['2027-03-15', /10:00.AM – 11:00.AM/],
  ] as const) {
    await app.goto(`/activity/${id}/${day}`);
    await expect(app.getByText(local)).toBeVisible();
    await expect(app.getByText(/3:00.PM – 4:00.PM in Madrid/)).toBeVisible();
  }
});

test('an offline save that the server refuses opens with what was typed', async ({
  app,
  user,
  plan,
  monday,
}) => {
  await goOffline(app);
  await plan('Dentist', `${monday}T10:00`);
  await startActivity(app, 'Call', monday, '10:30', '11:30');
  await field(app, 'Notes').fill('About the lease');
  await button(app, 'Save').click();
  await expect(app.getByText('Activity saved')).toBeVisible();
  await goOnline(app);
  await button(app, /needs attention/).click();
  await button(app, /^Fix/).click();
  await expect(field(app, 'Notes')).toHaveValue('About the lease');
  await button(app, /^Save at 11:00/).click();
  await expect(app.getByText('Nothing needs attention')).toBeVisible();
  await expect.poll(() => storedStarts(user)).toContain(`${monday}T11:00 Call`);
});

test('a type is made in the editor, renamed, and reassigned before deletion', async ({
  app,
  user,
  monday,
}) => {
  await startActivity(app, 'Check-up', monday, '10:00', '11:00');
  await field(app, 'Type').selectOption({ label: 'New type…' });
  await field(app, 'Name').fill('Clinic');
  await app.getByRole('checkbox', { name: /^Has an address/ }).click();
  await expectAccessible(app);
  await screenshot(app, 'type-dialog');
  await app.getByRole('dialog').getByRole('button', { name: 'Save' }).click();
  await field(app, 'Address').fill('1 Sample Street');
  await screenshot(app, 'editor-visit');
  await button(app, 'Save').click();
  await expect.poll(() => user.rows('activities')).toMatchObject([{ kind: 'visit' }]);

  await app.goto('/types');
  await button(app, /^Clinic/).click();
  await field(app, 'Name').fill('work');
  await button(app, 'Save').click();
  await expect(app.getByText('You already have a type with this name.')).toBeVisible();
  await field(app, 'Name').fill('Health');
  await button(app, 'Save').click();
  await expectAccessible(app);
  await screenshot(app, 'types');
  await button(app, 'Delete: Health').click();
  await button(app, 'Move to Visit').click();
  await expect.poll(() => user.rows('activities')).toMatchObject([{ typeId: 'visit' }]);
});

test.describe('in Spanish and the light theme, on a small phone', () => {
  test.use({ language: 'es', theme: 'light', viewport: { width: 320, height: 640 } });

  test('search ignores case and accents, and leads to the detail and the editor', async ({
    app,
    plan,
    monday,
  }) => {
    const rule = { freq: 'weekly' as const, interval: 2, weekdays: [1, 3, 6] };
    await plan('Reunión de seguimiento con el equipo de atención domiciliaria', `${monday}T10:00`, {
      rule,
    });
    await plan('Visita', `${addDays(monday, -400)}T10:00`, {
      typeId: 'visit',
      address: 'Calle de la Unión 3',
    });
    await plan('Dentista', `${monday}T12:00`, { typeId: 'personal' });
    await app.goto('/search');
    await screenshot(app, 'es-search-empty');
    await field(app, 'Buscar actividades').fill(' UNION');
    await expect(app.getByRole('heading', { name: /·/ })).toHaveText([
      'Próximas · 1',
      'Pasadas · 1',
    ]);
    await expectAccessible(app);
    await screenshot(app, 'es-search');

    await button(app, /^Reunión/).click();
    await expect(app.getByText('Cada 2 semanas, el lunes, el miércoles y el sábado')).toBeVisible();
    await expectAccessible(app);
    await screenshot(app, 'es-detail');
    await button(app, 'Editar').click();
    await button(app, 'Todas las futuras').click();
    await screenshot(app, 'es-editor');
    await field(app, 'Hora de inicio').fill('11:30');
    await button(app, 'Ver opciones').click();
    await expect(button(app, 'Omitir esa fecha y guardar')).toBeVisible();
    await expectAccessible(app);
    await screenshot(app, 'es-conflict');
  });
});
