import { randomUUID } from 'node:crypto';
import { existsSync, readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';

import { addDays, addMonthsToDay } from '@planner/core/time/days';
import type { Page } from '@playwright/test';

import { makePremium } from '../server/src/billing/testing/makePremium';
import { apiClient, apiUser, PASSWORD } from '../server/src/testing/apiUser';
import { button, tab } from './testing/controls';
import { expect, signIn, test } from './testing/fixtures';
import { expectAccessible, screenshot } from './testing/inspect';
import { DATA_DIR, SERVER_URL } from './testing/server';

const newEmail = () => `${randomUUID()}@example.com`;

async function fillSignUp(page: Page, email: string, birthDate: string) {
  await page.getByLabel('Your name').fill('Sample user');
  await page.getByRole('textbox', { name: 'Email' }).fill(email);
  await page.getByLabel('Password', { exact: true }).fill(PASSWORD);
  await page.getByLabel('Birth date').fill(birthDate);
}

test('a new user goes through the introduction and signs up', async ({ page }) => {
  const email = newEmail();
  await page.goto('/');
  await expect(page.getByText('A week that never clashes')).toBeInViewport();
  await expectAccessible(page);
  await screenshot(page, 'intro');
  await button(page, 'Next').click();
  await expect(page.getByText('Work in, private life out')).toBeInViewport({ ratio: 1 });
  await button(page, 'Next').click();
  await button(page, 'Get started').click();

  await fillSignUp(page, ` ${email.toUpperCase()} `, '1990-05-17');
  await button(page, 'Region, United States of America').click();
  await page.getByRole('textbox', { name: 'Search' }).fill('mex');
  await expectAccessible(page);
  await screenshot(page, 'region');
  await page.getByRole('radio', { name: 'Mexico' }).click();
  await expect(button(page, /^Currency, MXN/)).toBeVisible();
  await expectAccessible(page);
  await screenshot(page, 'sign-up');
  await button(page, 'Create account').click();
  await expect(page.getByText('Were you born on May 17, 1990?')).toBeVisible();
  await screenshot(page, 'birth-date');
  await button(page, 'Yes, that is right').click();

  await expect(tab(page, 'Calendar')).toHaveAttribute('aria-selected', 'true');
  const session = await apiClient(SERVER_URL).auth.signIn({ email, password: PASSWORD });
  expect(await apiUser(SERVER_URL, session).rows('profiles')).toMatchObject([
    { birthDate: '1990-05-17', region: 'MX', currency: 'MXN', timeZone: 'America/New_York' },
  ]);
});

test('someone a day short of 16 is refused, and nothing is sent', async ({ page, today }) => {
  const sent: string[] = [];
  page.on('request', (request) => request.url().includes('/api/') && sent.push(request.url()));
  await page.goto('/sign-up');
  await fillSignUp(page, newEmail(), addDays(addMonthsToDay(today, -16 * 12), 1));
  await button(page, 'Create account').click();
  await expect(page.getByText('You must be 16 or over to create an account.')).toBeVisible();
  expect(sent).toEqual([]);
});

test.describe('on a Spanish device', () => {
  test.use({ language: 'es' });

  test('errors are in Spanish, the server’s too', async ({ page, user }) => {
    await page.goto('/sign-in');
    await button(page, 'Iniciar sesión').click();
    await expect(page.getByText('Escribe tu contraseña.')).toBeVisible();
    await page.getByLabel('Correo electrónico').fill(user.email);
    await page.getByLabel('Contraseña', { exact: true }).fill('not the password');
    await button(page, 'Iniciar sesión').click();
    await expect(page.getByText('Correo o contraseña incorrectos.')).toBeVisible();
    await screenshot(page, 'sign-in-es');
    await expectAccessible(page);
  });
});

test('a link opened while signed out is followed after signing in', async ({ page, user }) => {
  await page.goto('/needs-attention');
  await button(page, 'I already have an account').click();
  await page.getByLabel('Email').fill(user.email);
  await page.getByLabel('Password', { exact: true }).fill(PASSWORD);
  await button(page, 'Sign in').click();
  await expect(page.getByText('Nothing needs attention')).toBeVisible();
  await button(page, 'Back').click();
  await expect(tab(page, 'Calendar')).toBeVisible();
});

function mailedCode(email: string) {
  const folder = join(DATA_DIR, 'mail');
  const mails = existsSync(folder) ? readdirSync(folder) : [];
  const mail = mails
    .map((name) => readFileSync(join(folder, name), 'utf8'))
    .find((text) => text.includes(email));
  return /(?<![\w-])\d{4} ?\d{4}(?![\w-])/.exec(
    mail
      ?.split(/\r?\n\r?\n/)
      .slice(1)
      .join('\n') ?? '',
  )?.[0];
}

test('a password reset signs in here, and signs the other device out', async ({
  page,
  user,
  openDevice,
}) => {
  const other = await openDevice(user);
  await page.goto('/sign-in');
  await button(page, 'Forgot your password?').click();
  await page.getByRole('textbox', { name: 'Email' }).fill(user.email);
  await button(page, 'Send the code').click();
  await expect.poll(() => mailedCode(user.email)).toBeTruthy();
  await page.getByRole('textbox', { name: 'Code' }).fill(mailedCode(user.email)!);
  await page.getByLabel('New password').fill('another sample password');
  await expectAccessible(page);
  await screenshot(page, 'reset');
  await button(page, 'Set the password').click();
  await expect(tab(page, 'Calendar')).toBeVisible();

  await expect(other.getByText('Your session has ended. Sign in again.')).toBeVisible();
  await signIn(other, user.email, 'another sample password');
});

test('a slow call shows a spinner, and times out after 15 seconds', async ({ page, user }) => {
  await page.clock.install();
  await page.context().route('**/api/auth/sign-in', () => {});
  await page.goto('/sign-in');
  await page.getByLabel('Email').fill(user.email);
  await page.getByLabel('Password', { exact: true }).fill(PASSWORD);
  await button(page, 'Sign in').click();
  await expect(page.getByRole('progressbar', { name: 'Waiting for the server' })).toBeVisible();
  await page.clock.fastForward(15_000);
  await expect(page.getByText('The server took too long to answer. Try again.')).toBeVisible();
  await expect(page.getByLabel('Email')).toHaveValue(user.email);
});

test('deleting the account needs the word, and leaves nothing on the device', async ({
  app,
  user,
}) => {
  await tab(app, 'Settings').click();
  await button(app, 'Delete account').click();
  await button(app, 'Delete my account').click();
  await expect(app.getByText('Type DELETE to confirm.', { exact: true })).toBeVisible();
  await expectAccessible(app);
  await screenshot(app, 'delete-account');
  await app.getByLabel('Type DELETE to confirm').fill('DELETE');
  await button(app, 'Delete my account').click();

  await expect(app.getByText('Your account was deleted.')).toBeVisible();
  await expect(button(app, 'Sign in')).toBeVisible();
  await expect(user.api.auth.whoAmI()).rejects.toMatchObject({ status: 401 });
  const stored = JSON.stringify(await app.context().storageState({ indexedDB: true }));
  expect(stored).not.toMatch(new RegExp(`Sample user|${user.email}`));
});

test('with the aggregator down, the app says that deletion is in progress', async ({
  app,
  user,
}) => {
  await makePremium(user);
  await user.api.bank.link({ id: randomUUID(), grant: 'empty' });
  await user.api.bank.scriptSample({ bank: 'empty', steps: [{ do: 'failNextRemoval' }] });
  await app.goto('/delete-account');
  await app.getByLabel('Type DELETE to confirm').fill('DELETE');
  await button(app, 'Delete my account').click();
  await expect(app.getByText(/^Deletion is in progress/)).toBeVisible();
  await expect(button(app, 'Sign in')).toBeVisible();
});
