import type { Page } from '@playwright/test';

import { makePremium } from '../server/src/billing/testing/makePremium';
import { expect, goOffline, signIn, test } from './testing/fixtures';
import { expectAccessible, screenshot } from './testing/inspect';

const press = (page: Page, name: string) => page.getByRole('button', { name }).click();

async function subscribe(page: Page, choice: string) {
  await press(page, 'Subscribe');
  await expect(page.getByRole('heading', { name: 'Test purchase' })).toBeVisible();
  await press(page, choice);
}

test('a purchase can be cancelled, fail or succeed, then lapse', async ({ app, user }) => {
  await app.goto('/premium');

  await subscribe(app, 'Cancel the purchase');
  await expect(app.getByText('Purchase cancelled')).toBeVisible();
  await subscribe(app, 'Make it fail');
  await expect(app.getByText('The purchase failed')).toBeVisible();
  await subscribe(app, 'Close');
  await expect(app.getByText('Purchase cancelled')).toBeVisible();
  expect(await user.api.billing.status()).toMatchObject({ premiumUntil: null });

  await app.getByRole('radio', { name: 'Monthly' }).click();
  await subscribe(app, 'Complete the purchase');
  await expect(app.getByText('Purchase complete')).toBeVisible();
  await expect(app.getByText('Monthly plan, until')).toBeVisible();
  expect((await user.api.billing.status()).premiumUntil).toBeGreaterThan(Date.now());

  await press(app, 'End the test purchase');
  await expect(app.getByText('Premium ended on')).toBeVisible();
  await expect(app.getByRole('button', { name: 'Subscribe' })).toBeVisible();
});

test('Restore works on a device that did not make the purchase', async ({ app, user }) => {
  await app.goto('/premium');
  await press(app, 'Restore purchases');
  await expect(app.getByText('no active subscription to restore')).toBeVisible();

  await makePremium(user);
  await press(app, 'Restore purchases');

  await expect(app.getByText('Your subscription is restored')).toBeVisible();
  await expect(app.getByText('Yearly plan, until')).toBeVisible();
});

test('Restore finishes a purchase that the server never heard of', async ({ app }) => {
  await app.context().route('**/api/billing/receipts', (route) => route.abort());
  await app.goto('/premium');
  await subscribe(app, 'Complete the purchase');
  await expect(app.getByText('not confirmed yet')).toBeVisible();

  await press(app, 'Restore purchases');

  await expect(app.getByText('Premium is active')).toBeVisible();
});

test("a second account cannot restore the device's purchase", async ({ app, user, signUp }) => {
  await app.goto('/premium');
  await subscribe(app, 'Complete the purchase');
  await expect(app.getByText('Premium is active')).toBeVisible();
  await app.goto('/settings');
  await press(app, 'Sign out');
  await app.getByRole('dialog').getByRole('button', { name: 'Sign out' }).click();
  await expect(app.getByRole('button', { name: 'Sign in' })).toBeVisible();
  await signIn(app, (await signUp()).email);

  await app.goto('/premium');
  await press(app, 'Restore purchases');

  await expect(app.getByText('belongs to another account')).toBeVisible();
  expect(await user.api.billing.status()).toMatchObject({ planId: 'yearly' });
});

test('offline, the plan still shows and Restore needs a connection', async ({ app, user }) => {
  await makePremium(user);
  await app.goto('/premium');
  await expect(app.getByText('Premium is active')).toBeVisible();
  await goOffline(app);
  await app.reload();

  await expect(app.getByText('Yearly plan, until')).toBeVisible();
  await press(app, 'Restore purchases');
  await expect(app.getByRole('alert').getByText('Needs a connection')).toBeVisible();
});

for (const [theme, language, subscribeLabel] of [
  ['dark', 'en', 'Subscribe'],
  ['light', 'es', 'Suscribirme'],
] as const) {
  test.describe(`${theme}, ${language}`, () => {
    test.use({ theme, language });

    test('Premium is accessible', async ({ app, user }) => {
      const inspect = async (state: string) => {
        await expectAccessible(app);
        await screenshot(app, `premium-${state}-${theme}`);
      };
      await app.goto('/premium');
      await expect(app.getByRole('radio')).toHaveCount(2);
      await inspect('plans');

      await press(app, subscribeLabel);
      await inspect('sheet');

      await makePremium(user);
      await app.reload();
      await expect(app.getByText(/^Premium (is active|está activo)/)).toBeVisible();
      await inspect('active');
    });
  });
}
