import { timingAt } from '@planner/core/schedule/testing/rows';
import { addDays } from '@planner/core/time/days';
import type { Page } from '@playwright/test';

import { createCompany, visitAt } from '../server/src/companies/testing/sampleCompany';
import { blocks, dragFinger, plan, pointIn } from './testing/calendar';
import { button, tab } from './testing/controls';
import { expect, goOffline, test } from './testing/fixtures';
import { expectAccessible, screenshot } from './testing/inspect';

test.use({ hasTouch: true });

const heading = (page: Page) => button(page, /Choose a month$/);
const dates = (page: Page) => button(page, /\d{4}, \d+ activit/);
const dragTag = (page: Page) => page.getByRole('status').filter({ hasText: /^\W*\d.* – / });
const freeTime = (page: Page) => button(page, /^Add an activity on/);

/** A Sunday on which each zone's clocks go forward. In Santiago it has no midnight. */
const CLOCK_CHANGES = [
  { timeZone: 'America/New_York', sunday: '2027-03-14' },
  { timeZone: 'Europe/Madrid', sunday: '2027-03-28' },
  { timeZone: 'America/Santiago', sunday: '2027-09-05' },
];

for (const { timeZone, sunday } of CLOCK_CHANGES) {
  test.describe(`with the device in ${timeZone}`, () => {
    test.use({ timeZone });
    const at = (days: number, time: string, durationMin = 60, rule = {}) =>
      timingAt(`${addDays(sunday, days)}T${time}`, durationMin, rule, timeZone);

    test('blocks keep their hours and days through a clock change', async ({ app, user }) => {
      await plan(user, 'Gym', at(-3, '09:00', 60, { freq: 'daily' }));
      await plan(user, 'Night shift', at(1, '22:00', 480));
      await plan(user, 'Late film', at(-1, '23:00'));
      await app.goto(`/?view=week&date=${sunday}`);

      await expect(blocks(app, 'Gym, 9:00.AM – 10:00.AM')).toHaveCount(7);
      const tops = await blocks(app, 'Gym').evaluateAll((all) =>
        all.map((it) => it.getBoundingClientRect().top),
      );
      expect(new Set(tops).size).toBe(1);
      await expect(blocks(app, 'Night shift')).toHaveCount(2);
      await expect(blocks(app, 'Late film')).toHaveCount(0);

      await tab(app, 'Month').click();
      await expect(dates(app)).toHaveCount(35);
      const labels = await dates(app).evaluateAll((all) =>
        all.map((it) => it.ariaLabel!.split(', ')[1]),
      );
      expect(new Set(labels).size).toBe(35);
      await expect(blocks(app, 'Gym')).toHaveCount(1);
    });

    test('a held block is moved and resized', async ({ app, user }) => {
      await plan(user, 'Class', at(1, '10:00'));
      await app.goto(`/?view=week&date=${sunday}`);
      const block = blocks(app, 'Class');
      await expect(block).toBeVisible();
      const timing = async () => (await user.rows('activities'))[0]!.timing;

      const move = await dragFinger(app, await pointIn(block, 20), { x: -48, y: 92 }, dragTag(app));
      await expect(dragTag(app)).toHaveText(/11:30.AM – 12:30.PM/);
      await screenshot(app, 'calendar-drag');
      await move();
      await expect.poll(timing).toEqual(at(0, '11:30'));

      await expect(dragTag(app)).toHaveCount(0);
      const resize = await dragFinger(app, await pointIn(block, 53), { x: 0, y: 47 }, dragTag(app));
      await resize();
      await expect.poll(timing).toEqual(at(0, '11:30', 105));
      await expect(block).toHaveAccessibleName(/11:30.AM – 1:15.PM/);
    });
  });
}

test('an empty calendar says what to do, and a free slot opens the editor at its time', async ({
  app,
  today,
}) => {
  await expect(app.getByText('No activities yet — tap + to add.')).toBeVisible();
  await expect(app.getByTestId('now-line')).toBeInViewport();
  await expectAccessible(app);
  await screenshot(app, 'calendar-empty');

  await app.goto(`/?date=${addDays(today, 1)}`);
  await expect(heading(app)).toContainText('Tomorrow');
  await expect(app.getByText('No activities yet')).toBeVisible();
  const { x, y } = await pointIn(freeTime(app), 11 * 60 + 40);
  await app.touchscreen.tap(x, y);
  await expect(app).toHaveURL(new RegExp(`start=${addDays(today, 1)}T11%3A30`));
});

test('swipes, buttons, the month picker and Today move between periods', async ({ app }) => {
  await app.goto('/?view=month&date=2031-01-31');
  await button(app, 'Next month').click();
  await expect(heading(app)).toContainText('February');
  await (
    await dragFinger(app, { x: 300, y: 280 }, { x: -200, y: 0 })
  )();
  await expect(heading(app)).toContainText('March');

  await tab(app, 'Day').click();
  await expect(heading(app)).toContainText('Mar 28, 2031');
  await (
    await dragFinger(app, { x: 100, y: 300 }, { x: 200, y: 10 })
  )();
  await expect(heading(app)).toContainText('Mar 27, 2031');

  await heading(app).click();
  await button(app, 'June 2031').click();
  await expect(app).toHaveURL(/date=2031-06/);
  await app.reload();
  await expect(heading(app)).toContainText('Jun 27, 2031');
  await button(app, /^Go to today/).click();
  await expect(heading(app)).toContainText('Today');
});

test('a drag onto taken time saves nothing until a free time is chosen', async ({ app, user }) => {
  await plan(user, 'Class', timingAt('2031-05-06T09:00'));
  await plan(user, 'Lunch', timingAt('2031-05-06T12:00'));
  await app.goto('/?view=day&date=2031-05-06');
  await expect(blocks(app, 'Class')).toBeVisible();

  const { x, y } = await pointIn(blocks(app, 'Class'), 20);
  await app.mouse.move(x, y);
  await app.mouse.down();
  await dragTag(app).waitFor();
  await app.mouse.move(x, y + 165, { steps: 5 });
  await expect(dragTag(app)).toContainText('Taken');
  await app.mouse.up();

  await expect(app.getByText('Overlaps “Lunch”')).toBeVisible();
  await expect(blocks(app, 'Class, 9:00.AM')).toHaveCount(1);
  await button(app, /11:00.AM – 12:00.PM/).click();
  await blocks(app, 'Class, 11:00.AM').click();
  await expect(button(app, 'Mark done')).toBeVisible();
});

test('dragging one occurrence leaves its series, and shows as unsent while offline', async ({
  app,
  user,
}) => {
  await plan(user, 'Gym', timingAt('2031-05-01T09:00', 60, { freq: 'daily' }));
  await app.goto('/?view=week&date=2031-05-06');
  await expect(blocks(app, 'Gym')).toHaveCount(7);
  await goOffline(app);

  await (
    await dragFinger(
      app,
      await pointIn(blocks(app, 'Gym').nth(2), 20),
      { x: 0, y: 120 },
      dragTag(app),
    )
  )();
  await button(app, 'This occurrence').click();
  await expect(blocks(app, 'Gym, 11:00.AM')).toHaveAccessibleName(/Tue, May 6.*Not sent yet/);
  await expect(blocks(app, 'Gym, 9:00.AM')).toHaveCount(6);
});

test('holding free time marks out a new activity, and the edge scrolls the hours', async ({
  app,
  user,
}) => {
  await plan(user, 'Class', timingAt('2031-05-06T09:00'));
  await app.goto('/?view=day&date=2031-05-06');
  await expect(blocks(app, 'Class')).toBeVisible();

  const from = await pointIn(freeTime(app), 13 * 60 + 10);
  const letGo = await dragFinger(app, from, { x: 0, y: 770 - from.y }, dragTag(app));
  await expect(blocks(app, 'Class')).not.toBeInViewport();
  await letGo();
  await expect(app).toHaveURL(/start=2031-05-06T13%3A00&durationMin=\d{3}/);
});

test('a pending assignment is dashed, named, beside its clash, fixed and filterable', async ({
  app,
  user,
  signUp,
  today,
}) => {
  const day = addDays(today, 2);
  await plan(user, 'Dentist', timingAt(`${day}T10:00`), { typeId: 'personal' });
  const company = await createCompany(await signUp());
  await company.assign(await company.hire(user), visitAt(`${day}T10:30`));
  await app.goto(`/?view=day&date=${day}`);

  const assignment = button(app, /Sample Care · Pending.*Clashes with another activity/);
  await expect(assignment).toHaveCSS('border-top-style', 'dashed');
  const own = (await blocks(app, 'Dentist').boundingBox())!;
  expect((await assignment.boundingBox())!.x).toBeGreaterThanOrEqual(own.x + own.width);
  await expectAccessible(app);

  const refusal = app.getByText(/^Only the company can change/).first();
  await (
    await dragFinger(app, await pointIn(assignment, 20), { x: 0, y: 120 }, refusal)
  )();
  await expect(assignment).toHaveAccessibleName(/10:30.AM/);

  await button(app, 'Filter').click();
  await app.getByRole('checkbox', { name: 'Sample Care' }).click();
  await expect(blocks(app, 'Dentist')).toHaveCount(0);
  await expect(assignment).toBeVisible();
  await screenshot(app, 'calendar-filter');
  await app.getByRole('checkbox', { name: 'Personal' }).click();
  await expect(app.getByText(/^Nothing here matches the filter/)).toBeVisible();
  await button(app, 'Filter').click();
  await expect(blocks(app, 'Dentist')).toBeVisible();
});
