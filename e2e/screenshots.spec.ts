import { randomUUID } from 'node:crypto';

import { DEMO_LOGIN, fillDemo } from '../scripts/demo/fillDemo';
import { expect, signIn, test } from './testing/fixtures';
import { screenshot } from './testing/inspect';
import { SERVER_URL } from './testing/server';

test('the demo account opens, as the README shows it', async ({ page }) => {
  const email = `${randomUUID()}@example.com`;
  await fillDemo(SERVER_URL, { email });
  await signIn(page, email, DEMO_LOGIN.password);
  for (const [name, path, text] of [
    ['calendar', '/?view=week', 'Week'],
    ['money', '/money', 'Expenses'],
  ] as const) {
    await page.goto(path);
    await expect(page.getByText(text).first()).toBeVisible();
    await screenshot(page, name);
  }
});
