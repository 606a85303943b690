import { randomUUID } from 'node:crypto';

import { addMonths, monthOf } from '@planner/core/time/days';
import { instantOf } from '@planner/core/time/zones';

import { DEMO_LOGIN, fillDemo } from '../scripts/demo/fillDemo';
import { expect, signIn, test } from './testing/fixtures';
import { screenshot } from './testing/inspect';
import { SERVER_URL } from './testing/server';

test('the demo account opens, as the README shows it', async ({ page, today, timeZone }) => {
  const email = `${randomUUID()}@example.com`;
  await fillDemo(SERVER_URL, { email });
  // The calendar opens at the present hour.
  await page.clock.install({ time: instantOf(`${today}T08:20`, timeZone) });
  await signIn(page, email, DEMO_LOGIN.password);
  const month = addMonths(monthOf(today), -1);
  for (const [name, path, content] of [
    ['calendar', '/?view=week', page.getByLabel(/^Team check-in, /)],
    ['money', `/money?month=${month}`, page.getByText('Expenses')],
    ['comparison', `/money/compare?month=${month}&kind=expense`, page.getByText('Categories')],
    ['accounts', '/money/accounts', page.getByText(/checking/i)],
  ] as const) {
    await page.goto(path);
    await expect(content.first()).toBeVisible();
    await expect(page.getByText(/^Loading history/)).toBeHidden();
    await screenshot(page, name);
  }
});
