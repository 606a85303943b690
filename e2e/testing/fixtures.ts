import type { SignUp } from '@planner/core/account/credentials';
import type { Language } from '@planner/core/account/language';
import { dayAt } from '@planner/core/time/zones';
import { expect, type Page, test as base } from '@playwright/test';

import { type ApiUser, PASSWORD, signUpAt } from '../../server/src/testing/apiUser';
import { tab } from './controls';
import { SERVER_URL } from './server';

interface Options {
  language: Language;
  theme: 'dark' | 'light';
  timeZone: string;
}

interface Fixtures {
  /** Makes an account through the API, in the test's language and zone. */
  signUp: (fields?: Partial<SignUp>) => Promise<ApiUser>;
  user: ApiUser;
  /** The app, signed in as `user`. Rows that the test makes later arrive with the next page load. */
  app: Page;
  /** Opens the app on another device. */
  openDevice: (user: ApiUser, path?: string) => Promise<Page>;
  today: string;
}

export async function submitSignIn(page: Page, email: string, password = PASSWORD) {
  await page.getByRole('textbox', { name: /^(Email|Correo)/ }).fill(email);
  await page.getByLabel(/^(Password|Contraseña)$/).fill(password);
  await page.keyboard.press('Enter');
}

export async function signIn(page: Page, email: string, password = PASSWORD) {
  await page.goto('/sign-in');
  await submitSignIn(page, email, password);
  await expect(tab(page, /^(Settings|Ajustes)/)).toBeVisible();
}

/** Cuts the network, once the app has stored what it needs to open without one. */
export async function goOffline(page: Page) {
  await expect
    .poll(() => page.evaluate(() => !!navigator.serviceWorker.controller), { timeout: 60_000 })
    .toBe(true);
  await page.context().setOffline(true);
}

export const goOnline = (page: Page) => page.context().setOffline(false);

export const switchTheme = (page: Page) =>
  page.getByRole('switch', { name: /^(Dark theme|Tema oscuro)$/ }).click();

export const test = base.extend<Options & Fixtures>({
  language: ['en', { option: true }],
  theme: ['dark', { option: true }],
  timeZone: ['America/New_York', { option: true }],
  locale: ({ language }, use) => use(language === 'es' ? 'es-MX' : 'en-US'),
  timezoneId: ({ timeZone }, use) => use(timeZone),
  today: ({ timeZone }, use) => use(dayAt(Date.now(), timeZone)),

  async context({ context }, use) {
    const uncaught: Error[] = [];
    context.on('weberror', (report) => uncaught.push(report.error()));
    await use(context);
    expect(uncaught, 'uncaught errors in the page').toEqual([]);
  },

  signUp: ({ language, timeZone }, use) =>
    use((fields) => signUpAt(SERVER_URL, { locale: language, timeZone, ...fields })),

  user: async ({ signUp }, use) => use(await signUp()),

  async app({ page, user, theme }, use) {
    await signIn(page, user.email);
    if (theme === 'light') await switchTheme(page);
    await use(page);
  },

  async openDevice({ browser, theme }, use) {
    const pages: Page[] = [];
    await use(async (user, path) => {
      const page = await browser.newPage();
      pages.push(page);
      await signIn(page, user.email);
      if (theme === 'light') await switchTheme(page);
      if (path) await page.goto(path);
      return page;
    });
    await Promise.all(pages.map((page) => page.close()));
  },
});

export { expect };
