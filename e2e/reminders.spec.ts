import { activityFields, timingAt } from '@planner/core/schedule/testing/rows';
import { addDays, MINUTE_MS } from '@planner/core/time/days';
import { instantOf } from '@planner/core/time/zones';

import { tab } from './testing/controls';
import { expect, signIn, test } from './testing/fixtures';

test.describe('with notifications allowed', () => {
  test.use({ permissions: ['notifications'] });

  test('a reminder shows at its time, a deleted one does not, and a tap opens the activity', async ({
    page,
    user,
    today,
    timeZone,
  }) => {
    const day = addDays(today, 2);
    for (const [id, time] of [
      ['Cancelled plan', '09:00'],
      ['Dentist <b>', '10:00'],
    ] as const) {
      const fields = activityFields(timingAt(`${day}T${time}`), { title: id });
      await user.edit({ action: 'activity.create', id: time, fields });
    }
    await page.clock.install();
    await signIn(page, user.email);
    await tab(page, /^Settings/).click();
    await expect(page.getByText('On, for activities and bills')).toBeVisible();
    const pulled = page.waitForResponse(async (reply) =>
      reply.url().includes('/sync/changes') ? (await reply.json()).removals.length > 0 : false,
    );
    await user.edit({ action: 'activity.delete', id: '09:00', day, scope: 'this' });
    await pulled;
    await page.waitForTimeout(2000);

    const shown = () =>
      page.evaluate(async () =>
        (await (await navigator.serviceWorker.ready).getNotifications()).map(({ title }) => title),
      );
    expect(await shown()).toEqual([]);
    await page.clock.setSystemTime(instantOf(`${day}T10:00`, timeZone) - 15 * MINUTE_MS);
    await page.clock.fastForward(MINUTE_MS);
    await expect.poll(shown, { timeout: 30_000 }).toEqual(['Dentist <b>']);

    // As text, since a service worker's globals are not among a page's types.
    await page.context().serviceWorkers()[0]?.evaluate(`
      registration.getNotifications().then(([notification]) =>
        dispatchEvent(new NotificationEvent('notificationclick', { notification })))`);
    await expect(page.getByRole('button', { name: /Mark done/ })).toBeVisible();
  });
});

test('Settings shows a banner when notifications are denied', async ({ page, user }) => {
  await page.context().grantPermissions([]);
  await signIn(page, user.email);
  await tab(page, /^Settings/).click();
  await expect(page.getByText('Notifications are off')).toBeVisible();
});
