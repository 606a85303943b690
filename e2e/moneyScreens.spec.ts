import { fillMoney } from '../scripts/demo/money';
import { button } from './testing/controls';
import { expect, test } from './testing/fixtures';
import { expectAccessible, screenshot } from './testing/inspect';

const SCREENS = {
  home: '/money',
  comparison: '/money/compare?kind=expense&category=food',
  chart: '/money/chart',
  entries: '/money/entries',
  entry: '/money/entry?type=income',
  bills: '/money/bills',
  bill: '/money/bill?billId=sample-bill-0',
  categories: '/money/categories',
};

for (const [language, theme, width] of [
  ['en', 'dark', 390],
  ['es', 'light', 320],
] as const) {
  test.describe(`${language}, ${theme}, ${width} px`, () => {
    test.use({ language, theme });

    test('every money screen is accessible', async ({
      user,
      signUp,
      openDevice,
      today,
      timeZone,
    }) => {
      test.slow();
      await fillMoney({ user, signUp, today, timeZone, locale: language });
      const page = await openDevice(user);
      for (const [name, path] of Object.entries(SCREENS)) {
        // Tall enough to draw the long screens whole.
        await page.setViewportSize({
          width,
          height: ['home', 'comparison'].includes(name) ? 2300 : 844,
        });
        await page.goto(path);
        await expect(page.getByRole('heading').first()).toBeVisible();
        // The longest screens draw their lower parts last.
        if (name === 'home' || name === 'comparison')
          await expect(page.getByRole('slider').first()).toBeVisible();
        await expect(page.getByRole('progressbar')).toHaveCount(0);
        await screenshot(page, `money-${name}-${language}`);
        await expectAccessible(page);
      }

      await page
        .getByRole('button', { name: /^(Edit|Editar) / })
        .first()
        .click();
      await expect(page.getByRole('dialog')).toBeVisible();
      await expectAccessible(page);
      await page.goto('/money/bills');
      await button(page, /^(Mark paid|Marcar pagada|Mark unpaid|Marcar sin pagar):/)
        .first()
        .click();
      await expect(page.getByRole('dialog')).toBeVisible();
      await expectAccessible(page);
    });
  });
}
