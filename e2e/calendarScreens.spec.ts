import { randomUUID } from 'node:crypto';

import { DEMO_LOGIN, fillDemo } from '../scripts/demo/fillDemo';
import { expect, signIn, switchTheme, test } from './testing/fixtures';
import { expectAccessible, screenshot } from './testing/inspect';
import { SERVER_URL } from './testing/server';

const LOOKS = [
  { language: 'en', theme: 'dark', viewport: { width: 390, height: 844 } },
  { language: 'es', theme: 'light', viewport: { width: 320, height: 640 } },
  { language: 'es', theme: 'light', viewport: { width: 1280, height: 800 } },
] as const;

const SCREENS = {
  day: ['/?view=day', /, \d+:\d\d.* – /],
  week: ['/?view=week', /, \d+:\d\d.* – /],
  month: ['/?view=month', /\d{4}, [1-9]\d* activi/],
  route: ['/route', /^(Next day|Día siguiente)$/],
  stats: ['/stats', /^(Completed|Completadas): \d/],
} as const;

for (const look of LOOKS) {
  const { language, theme, viewport } = look;
  test.describe(`in ${language}, ${theme}, ${viewport.width} wide`, () => {
    test.use(look);

    test('a full calendar and its screens are accessible and fit', async ({ page }) => {
      const email = `${randomUUID()}@example.com`;
      await fillDemo(SERVER_URL, { email, locale: language });
      await signIn(page, email, DEMO_LOGIN.password);
      if (theme === 'light') await switchTheme(page);

      for (const [name, [path, content]] of Object.entries(SCREENS)) {
        await page.goto(path);
        await expect(page.getByLabel(content).first()).toBeAttached();
        await screenshot(page, `${name}-${viewport.width}`);
        await expectAccessible(page);
        expect(await page.evaluate(() => document.documentElement.scrollWidth)).toBe(
          viewport.width,
        );
      }
    });
  });
}
