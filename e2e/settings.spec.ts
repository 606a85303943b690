import type { Page } from '@playwright/test';

import { expect, goOffline, goOnline, switchTheme, test } from './testing/fixtures';
import { expectAccessible, screenshot } from './testing/inspect';

const button = (page: Page, name: string | RegExp) =>
  page.getByRole('button', { name, exact: true });
const tab = (page: Page, name: string) => page.getByRole('tab', { name });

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
