import type { Locator, Route } from '@playwright/test';

import { button, tab } from './testing/controls';
import { expect, signIn, submitSignIn, switchTheme } from './testing/fixtures';
import { expectAccessible } from './testing/inspect';
import { test } from './testing/schedule';

const LOOKS = [
  { language: 'en', theme: 'dark', viewport: { width: 390, height: 844 } },
  { language: 'es', theme: 'light', viewport: { width: 320, height: 640 } },
] as const;

for (const look of LOOKS) {
  test.describe(`in ${look.language}, ${look.theme}`, () => {
    test.use(look);

    test('the account and activity screens are accessible', async ({
      page,
      user,
      plan,
      monday,
    }) => {
      test.slow();
      const id = await plan('Class', `${monday}T10:00`, {
        typeId: 'visit',
        address: '1 Sample Street',
        rule: { freq: 'daily' },
      });
      async function inspect(path: string, awaited: Locator) {
        if (path) await page.goto(path);
        await expect(awaited.first()).toBeVisible();
        await expectAccessible(page);
      }
      const textbox = page.getByRole('textbox');

      await page.goto('/sign-in');
      if (look.theme === 'light') await switchTheme(page);
      await inspect('/welcome', button(page, /^(Next|Siguiente)$/));
      for (const path of ['/sign-in', '/sign-up', '/reset-password']) await inspect(path, textbox);

      await signIn(page, user.email);
      await inspect(`/activity/${id}/${monday}`, page.getByText('1 Sample Street'));
      await button(page, /^Duplica(te|r)$/).click();
      await inspect('', button(page, /^(Save at|Guardar:)/));
      await page.goto(`/activity-editor?start=${monday}T10:00`);
      await tab(page, look.language === 'en' ? 'Weekly' : 'Cada semana').click();
      await inspect('', button(page, /^(Save at|Guardar:)/));
      await page.goto('/search');
      await textbox.fill('class');
      await inspect('', button(page, /^Class/));
      await inspect('/types', button(page, /^Personal$/));
      await button(page, /^Personal$/).click();
      await inspect('', page.getByRole('dialog'));
      await inspect('/settings', button(page, /^(Delete account|Eliminar cuenta)$/));
      await inspect('/needs-attention', page.getByRole('heading'));
      await inspect('/delete-account', textbox);
    });

    test('a first sync is accessible while it waits and when it fails', async ({ page, user }) => {
      const manifest = '**/api/sync/manifest';
      const held = new Promise<Route>((hold) => void page.context().route(manifest, hold));
      await page.goto('/sign-in');
      if (look.theme === 'light') await switchTheme(page);
      await submitSignIn(page, user.email);
      await expect(page.getByText(/^(Getting your|Obteniendo tu) calendar/)).toBeVisible();
      await expectAccessible(page);

      await page.context().route(manifest, (route) => route.abort());
      await (await held).abort();
      const retry = button(page, /^(Try again|Reintentar)$/);
      await expect(retry).toBeVisible();
      await expectAccessible(page);

      await page.context().unroute(manifest);
      await expect(async () => {
        // The app also tries again by itself, and may get there first.
        if (await retry.isVisible()) await retry.click({ timeout: 2000 });
        await expect(tab(page, /^(Settings|Ajustes)/)).toBeVisible({ timeout: 2000 });
      }).toPass();
    });
  });
}
