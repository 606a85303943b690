import { activityFields, timingAt } from '@planner/core/schedule/testing/rows';
import { addDays } from '@planner/core/time/days';
import type { Page } from '@playwright/test';

import { button, tab } from './testing/controls';
import { expect, goOffline, goOnline, switchTheme, test } from './testing/fixtures';
import { expectAccessible, screenshot } from './testing/inspect';

async function rename(page: Page, name: string) {
  await tab(page, 'Settings').click();
  await button(page, /^Your name/).click();
  await page.getByRole('textbox', { name: 'Your name' }).fill(name);
  await button(page, 'Save').click();
  await expect(button(page, new RegExp(`^Your name, ${name},`))).toBeVisible();
}

test('the language and theme apply at once, and outlast a reload', async ({ app, user }) => {
  await tab(app, 'Settings').click();
  await expect(app.getByText('Preferences')).toBeVisible();
  await expectAccessible(app);
  await screenshot(app, 'settings');
  await tab(app, 'Español').click();
  await expect(tab(app, 'Ajustes')).toBeVisible();
  await switchTheme(app);

  await app.reload();
  await expect(app.getByText('Preferencias')).toBeVisible();
  await expect(app.getByRole('switch', { name: 'Tema oscuro' })).not.toBeChecked();
  await expect(app.locator('html')).toHaveAttribute('lang', 'es');
  await expect.poll(() => user.rows('profiles')).toMatchObject([{ locale: 'es' }]);
  await expectAccessible(app);
  await app.setViewportSize({ width: 320, height: 568 });
  await screenshot(app, 'settings-es-light');
});

test('the chooser closes on Escape, and offers no assignment without a company', async ({
  app,
}) => {
  await button(app, 'Add').click();
  await expect(button(app, /^Bill,/)).toBeInViewport({ ratio: 1 });
  await expect(button(app, /^Assignment,/)).toBeHidden();
  await expectAccessible(app);
  await screenshot(app, 'chooser');
  await app.keyboard.press('Escape');
  await expect(button(app, /^Bill,/)).toBeHidden();
});

test('Back, Forward and links work, and a bad link offers a way back', async ({ app }) => {
  await tab(app, 'Settings').click();
  await button(app, /^Sync/).click();
  await expect(app).toHaveURL('/needs-attention');
  await app.goBack();
  await expect(app.getByText('Preferences')).toBeVisible();
  await app.goForward();
  await expect(app.getByText('Nothing needs attention')).toBeVisible();

  await app.goto('/needs-attention?date=2027-02-30');
  await expect(app.getByText('This link leads nowhere')).toBeVisible();
  await button(app, 'Back to the calendar').click();
  await expect(tab(app, 'Calendar')).toHaveAttribute('aria-selected', 'true');
});

test('offline, an edit survives a reload and signing out warns about it', async ({ app, user }) => {
  await goOffline(app);
  await rename(app, 'Offline name');
  await app.reload();
  await expect(button(app, '1 change unsent')).toBeVisible();
  await screenshot(app, 'offline');
  await button(app, 'Sign out').click();
  await expect(app.getByText('1 change has not reached the server')).toBeVisible();
  await button(app, 'Cancel').click();

  await goOnline(app);
  await expect(button(app, '1 change unsent')).toBeHidden();
  await expect.poll(() => user.rows('profiles')).toMatchObject([{ displayName: 'Offline name' }]);
  await button(app, 'Sign out').click();
  await app.getByRole('dialog').getByRole('button', { name: 'Sign out' }).click();
  await expect(button(app, 'Sign in')).toBeVisible();
});

for (const [choice, keptName] of [
  ['Keep mine', 'Mine'],
  ['Discard', 'Theirs'],
] as const) {
  test(`a conflicting edit waits in Needs attention: ${choice}`, async ({ app, user }) => {
    await goOffline(app);
    await rename(app, 'Mine');
    await user.edit({ action: 'profile.update', changes: { displayName: { to: 'Theirs' } } });
    await goOnline(app);

    await button(app, '1 needs attention').click();
    await expect(app.getByText('This was changed on another device.')).toBeVisible();
    await expectAccessible(app);
    await screenshot(app, 'needs-attention');
    await button(app, choice).click();
    if (choice === 'Discard')
      await app.getByRole('dialog').getByRole('button', { name: choice }).click();

    await expect(app.getByText('Nothing needs attention')).toBeVisible();
    expect(await user.rows('profiles')).toMatchObject([{ displayName: keptName }]);
  });
}

test('an activity refused at replay is fixed in its editor', async ({ app, user, today }) => {
  const start = `${addDays(today, 3)}T10:00`;
  await goOffline(app);
  await app.goto(`/activity-editor?start=${start}`);
  await app.getByRole('textbox', { name: 'Title' }).fill('Dentist');
  await button(app, 'Save').click();
  await expect(button(app, '1 change unsent')).toBeVisible();
  const fields = activityFields(timingAt(start), { title: 'Meeting' });
  await user.edit({ action: 'activity.create', id: 'meeting', fields, skip: [] });
  await goOnline(app);

  await button(app, '1 needs attention').click();
  await expect(app.getByText(/overlaps.*Meeting/i)).toBeVisible();
  await screenshot(app, 'needs-attention-clash');
  await button(app, 'Fix').click();
  await app.locator('input[type=time]').first().fill('15:00');
  await button(app, 'Save').click();
  await expect(app.getByText('Nothing needs attention')).toBeVisible();
  expect(await user.rows('activities')).toHaveLength(2);
});

test('a damaged cache is reported and fetched again, and the outbox is kept', async ({
  app,
  user,
}) => {
  await goOffline(app);
  await rename(app, 'Kept name');
  await app.evaluate(async (name) => {
    const opening = indexedDB.open(name);
    await new Promise((resolve) => (opening.onsuccess = resolve));
    const writing = opening.result.transaction('entries', 'readwrite');
    const walk = writing.objectStore('entries').openCursor();
    walk.onsuccess = () => {
      walk.result?.update('{damaged');
      walk.result?.continue();
    };
    await new Promise((resolve) => (writing.oncomplete = resolve));
  }, `cache-${user.userId}`);
  await app.reload();
  await goOnline(app);

  await button(app, 'Saved data was damaged').click();
  await expect(app.getByText(/fetched again from the server/)).toBeVisible();
  await expect.poll(() => user.rows('profiles')).toMatchObject([{ displayName: 'Kept name' }]);
});

test.describe('in Spanish and the light theme', () => {
  test.use({ language: 'es', theme: 'light' });

  for (const [width, height] of [
    [320, 568],
    [1280, 800],
  ] as const) {
    test(`the account's screens are accessible at ${width} px`, async ({ app }) => {
      await app.setViewportSize({ width, height });
      await button(app, 'Añadir').click();
      await expect(button(app, /^Actividad,/)).toBeInViewport({ ratio: 1 });
      await screenshot(app, `chooser-${width}`);
      await expectAccessible(app);
      await expect(app.getByText('¿Qué quieres añadir?')).toBeInViewport({ ratio: 1 });
      const screens = {
        'delete-account': 'Eliminar mi cuenta',
        'needs-attention': 'Atrás',
        settings: 'Cerrar sesión',
      };
      for (const [path, control] of Object.entries(screens)) {
        await app.goto(`/${path}`);
        await expect(button(app, control)).toBeVisible();
        await screenshot(app, `${path}-${width}`);
        await expectAccessible(app);
      }

      await button(app, 'Cerrar sesión').click();
      await app.getByRole('dialog').getByRole('button', { name: 'Cerrar sesión' }).click();
      await expect(button(app, 'Iniciar sesión')).toBeVisible();
      for (const path of ['welcome', 'sign-up', 'sign-in', 'reset-password']) {
        await app.goto(`/${path}`);
        await expect(app.getByRole('heading').first()).toBeVisible();
        await screenshot(app, `${path}-${width}`);
        await expectAccessible(app);
      }
    });
  }
});

test("the browser's Back asks before it drops typed text", async ({ app }) => {
  await button(app, 'Add').click();
  await button(app, /^Activity,/).click();
  const title = app.getByRole('textbox', { name: 'Title' });
  await title.fill('Half typed');
  await app.evaluate(() => history.back());
  await button(app, 'Keep editing').click();
  await expect(title).toHaveValue('Half typed');
  await expect(app).toHaveURL(/activity-editor/);

  await app.evaluate(() => history.back());
  await button(app, 'Discard').click();
  await expect(button(app, 'Add')).toBeVisible();
  await expect(app).not.toHaveURL(/activity-editor/);
});

test('a tap outside a dialog closes it, unless that would lose typed text', async ({ app }) => {
  const name = app.getByRole('textbox', { name: 'Your name' });
  await tab(app, 'Settings').click();
  await button(app, /^Your name/).click();
  await app.mouse.click(5, 100);
  await expect(name).toBeHidden();

  await button(app, /^Your name/).click();
  await name.fill('Half typed');
  await app.mouse.click(5, 100);
  await button(app, 'Save').click();
  await expect(button(app, /^Your name, Half typed,/)).toBeVisible();
});
