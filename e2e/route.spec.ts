import { timingAt } from '@planner/core/schedule/testing/rows';
import type { Page } from '@playwright/test';

import type { ApiUser } from '../server/src/testing/apiUser';
import { plan } from './testing/calendar';
import { button } from './testing/controls';
import { expect, goOffline, test } from './testing/fixtures';
import { expectAccessible, screenshot } from './testing/inspect';
import { SERVER_URL } from './testing/server';

const ROUTE = '/route?date=2031-05-06';
const UNPLACED = '3 Sample Lane #2 & rear';

const pins = (page: Page) => page.getByRole('img', { name: /^Stop \d/ });
const myMarker = (page: Page) => page.getByRole('img', { name: 'You are here' });

async function planVisits(user: ApiUser) {
  const visit = (title: string, hour: string, address: string, point = {}) =>
    plan(user, title, timingAt(`2031-05-06T${hour}:00`), { typeId: 'visit', address, ...point });
  await visit('Last', '15', UNPLACED);
  await visit('First', '09', '1 Sample Street', { lat: 40.75, lng: -73.99 });
  await visit('Second', '11', '2 Sample Road', { lat: 40.78, lng: -73.96 });
  await plan(user, 'Paperwork', timingAt('2031-05-06T13:00'));
}

test('the map loads only on its screen, asks nothing of the outside, and works offline', async ({
  app,
  user,
  context,
}) => {
  await planVisits(user);
  await expect(app.locator('canvas')).toHaveCount(0);
  const loaded = () =>
    app.evaluate(() =>
      performance
        .getEntriesByType('resource')
        .map(({ name }) => name)
        .join(),
    );
  expect(await loaded()).not.toMatch(/maplibre|PinMap/);

  const requests: string[] = [];
  const blocked: string[] = [];
  context.on('request', (request) => requests.push(request.url()));
  app.on(
    'console',
    (line) => /Content Security Policy/.test(line.text()) && blocked.push(line.text()),
  );
  await app.goto(ROUTE);
  await expect(pins(app)).toHaveCount(2);
  await expect(app.getByText('3 stops · 2.6 mi in straight lines')).toBeVisible();
  await expect(app.getByText('Natural Earth')).toBeVisible();
  await expect(app.getByText('Paperwork')).toHaveCount(0);
  await expectAccessible(app);
  await screenshot(app, 'route');

  const scale = app.getByRole('img', { name: /^Scale/ });
  const close = await scale.getAttribute('aria-label');
  await button(app, 'Zoom out').click();
  await expect(async () => {
    await button(app, 'Zoom out').click();
    await expect(scale).toHaveAccessibleName(/\d{3}.mi/, { timeout: 500 });
  }).toPass({ intervals: [0] });
  await screenshot(app, 'route-far');
  await button(app, 'Show all stops').click();
  await expect(scale).toHaveAttribute('aria-label', close!);

  expect(requests.join()).toContain('maplibre-gl-worker');
  expect(requests.filter((url) => new URL(url).origin !== SERVER_URL)).toEqual([]);
  expect(blocked).toEqual([]);

  await goOffline(app);
  await app.reload();
  await expect(pins(app)).toHaveCount(2);
});

test('without location, a stop is handed over by its address and placed by a pasted link', async ({
  app,
  user,
}) => {
  await planVisits(user);
  await app.goto(ROUTE);
  await expect(pins(app)).toHaveCount(2);
  await app.context().grantPermissions([]);
  await button(app, 'Show where I am').click();
  await expect(app.getByText(/^Location is off/)).toBeVisible();
  await expect(myMarker(app)).toHaveCount(0);

  await app.evaluate(
    () => (window.open = (url) => ((document.body.dataset.opened = String(url)), null)),
  );
  await button(app, 'Directions to stop 3').click();
  const opened = await app.locator('body').getAttribute('data-opened');
  expect(new URL(opened!).searchParams.get('destination')).toBe(UNPLACED);

  await button(app, 'Put it on the map').click();
  const field = app.getByRole('textbox', { name: 'Coordinates or map link' });
  await field.fill('https://maps.app.goo.gl/Sample');
  await field.press('Enter');
  await expect(app.getByText(/^This link has no coordinates/)).toBeVisible();
  await screenshot(app, 'route-dialog');
  await field.fill('https://maps.apple.com/?ll=40.72,-73.95');
  await field.press('Enter');
  await expect(pins(app)).toHaveCount(3);
  await expect.poll(() => user.rows('places')).toMatchObject([{ lat: 40.72, lng: -73.95 }]);

  await app.goto('/');
  await button(app, /^Add$/).click();
  await button(app, /^Visit/).click();
  await app.getByRole('textbox', { name: 'Address' }).fill('3 sample la');
  await button(app, UNPLACED).click();
  await expect(button(app, 'On the map at 40.72, -73.95')).toBeVisible();
});

test.describe('with location allowed', () => {
  test.use({ permissions: ['geolocation'], geolocation: { latitude: 40.76, longitude: -73.94 } });

  test('a stop is placed where the user stands, or by a pin', async ({ app, user }) => {
    await planVisits(user);
    await app.goto(ROUTE);
    await expect(myMarker(app)).toBeAttached();
    await button(app, 'Put it on the map').click();
    await button(app, 'I am here').click();
    await expect.poll(() => user.rows('places')).toMatchObject([{ lat: 40.76, lng: -73.94 }]);

    await button(app, 'Change the position of stop 3').click();
    await button(app, 'Place a pin').click();
    await app.mouse.move(120, 300);
    await app.mouse.down();
    await app.mouse.move(200, 300, { steps: 5 });
    await app.mouse.up();
    await screenshot(app, 'route-pin');
    await button(app, 'Put the pin here').click();
    await expect.poll(async () => (await user.rows('places'))[0]!.lng).toBeLessThan(-73.97);
  });
});

test('a visit that is added from an empty route shows on that route', async ({ app }) => {
  await app.goto(ROUTE);
  await button(app, 'Add a visit').click();
  await app.getByLabel('Title', { exact: true }).fill('Boiler');
  await app.getByLabel('Address', { exact: true }).fill('1 Sample Street');
  await button(app, 'Save').click();
  await expect(button(app, 'Directions to stop 1').first()).toBeVisible();
});
