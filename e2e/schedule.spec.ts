import { randomUUID } from 'node:crypto';

import { addDays } from '@planner/core/time/days';
import type { Page } from '@playwright/test';

import { apiClient, apiUser, PASSWORD } from '../server/src/testing/apiUser';
import { button, tab } from './testing/controls';
import { expect, goOffline, goOnline } from './testing/fixtures';
import { field, startActivity, storedStarts, test } from './testing/schedule';
import { SERVER_URL } from './testing/server';

const blocks = (page: Page, title: string) =>
  page.getByRole('button', { name: new RegExp(`^${title}\\b`) });

for (const timeZone of ['America/New_York', 'Europe/Madrid', 'America/Santiago']) {
  test.describe(`in ${timeZone}`, () => {
    test.use({ timeZone });

    test('check 1: an overlap is blocked, and what was saved reaches a second device', async ({
      page,
      monday,
      openDevice,
    }) => {
      const email = `${randomUUID()}@example.com`;
      await page.goto('/sign-up');
      await field(page, 'Your name').fill('Sample user');
      await page.getByRole('textbox', { name: 'Email' }).fill(email);
      await field(page, 'Password').fill(PASSWORD);
      await field(page, 'Birth date').fill('1990-05-17');
      await button(page, 'Create account').click();
      await button(page, 'Yes, that is right').click();

      await startActivity(page, 'Dentist', monday, '10:00', '11:00');
      await button(page, 'Save').click();
      await expect(blocks(page, 'Dentist')).toBeVisible();

      await startActivity(page, 'Call', monday, '10:30', '11:30');
      await button(page, 'Save').click();
      await expect(page.getByText('Not saved. Overlaps “Dentist”')).toBeVisible();
      await expect(page.getByRole('group', { name: 'This time is taken' })).toContainText(
        /Dentist.*10:00.AM – 11:00.AM/,
      );
      await expect(field(page, 'Title')).toHaveValue('Call');
      await expect(field(page, 'Start time')).toHaveValue('10:30');
      await button(page, 'Back').click();
      await button(page, 'Discard').click();

      const user = apiUser(
        SERVER_URL,
        await apiClient(SERVER_URL).auth.signIn({ email, password: PASSWORD }),
      );
      await expect.poll(() => storedStarts(user)).toEqual([`${monday}T10:00 Dentist`]);
      await goOffline(page);
      await startActivity(page, 'Lunch', monday, '12:00', '13:00');
      await button(page, 'Save').click();
      await expect(blocks(page, 'Lunch')).toBeVisible();
      await expect(page).toHaveURL(new RegExp(`date=${monday}`));
      await page.reload();
      await expect(blocks(page, 'Lunch')).toBeVisible();
      expect(await storedStarts(user)).toHaveLength(1);

      await goOnline(page);
      await expect
        .poll(() => storedStarts(user))
        .toEqual([`${monday}T10:00 Dentist`, `${monday}T12:00 Lunch`]);
      const second = await openDevice(user, `/?date=${monday}&view=day`);
      await expect(blocks(second, 'Dentist')).toBeVisible();
      await expect(blocks(second, 'Lunch')).toBeVisible();
    });

    test('check 2: a Mon/Wed activity shows on both days, and "all future" removes only later ones', async ({
      app,
      monday,
    }) => {
      const showWeek = (day: string) => app.goto(`/?date=${day}&view=week`);
      await startActivity(app, 'Gym', monday, '10:00', '11:00');
      await tab(app, 'Weekly').click();
      await app.getByRole('checkbox', { name: 'Wednesday' }).click();
      await expect(app.getByText('Every week on Monday and Wednesday')).toBeVisible();
      await button(app, 'Save').click();
      await app.getByRole('tab', { name: 'Week', exact: true }).click();
      await expect(blocks(app, 'Gym')).toHaveCount(2);
      await expect(blocks(app, 'Gym').first()).toHaveAccessibleName(/Mon/);
      await expect(blocks(app, 'Gym').last()).toHaveAccessibleName(/Wed/);

      await showWeek(addDays(monday, 7));
      await expect(blocks(app, 'Gym')).toHaveCount(2);
      await blocks(app, 'Gym').first().click();
      await button(app, 'Delete').click();
      await button(app, 'All future').click();
      await expect(app.getByText('Activity deleted')).toBeVisible();
      await expect(blocks(app, 'Gym')).toHaveCount(0);

      await showWeek(monday);
      await expect(blocks(app, 'Gym')).toHaveCount(2);
      await blocks(app, 'Gym').first().click();
      await expect(app.getByText(/^Every week on Monday and Wednesday, until/)).toBeVisible();
    });
  });
}
