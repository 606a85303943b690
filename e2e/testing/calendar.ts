import { randomUUID } from 'node:crypto';

import type { ActivityFields } from '@planner/core/schedule/activity';
import { activityFields } from '@planner/core/schedule/testing/rows';
import type { Timing } from '@planner/core/schedule/timing';
import type { Locator, Page } from '@playwright/test';

import type { ApiUser } from '../../server/src/testing/apiUser';

interface Point {
  x: number;
  y: number;
}

/** Saves an activity through the API, and gives its id. */
export async function plan(
  user: ApiUser,
  title: string,
  timing: Timing,
  fields: Partial<ActivityFields> = {},
) {
  const id = randomUUID();
  await user.edit({
    action: 'activity.create',
    id,
    fields: activityFields(timing, { title, ...fields }),
  });
  return id;
}

export const blocks = (page: Page, title: string) =>
  page.getByRole('button', { name: new RegExp(`^${title}[, ]`) });

/** The point `down` pixels under the middle of an element's top edge. A minute is one pixel. */
export async function pointIn(target: Locator, down: number): Promise<Point> {
  const box = (await target.boundingBox())!;
  return { x: box.x + box.width / 2, y: box.y + down };
}

/** Draws a finger across the screen. With `heldUntil`, it first rests until that appears. */
export async function dragFinger(page: Page, from: Point, by: Point, heldUntil?: Locator) {
  const device = await page.context().newCDPSession(page);
  const touch = (type: 'touchStart' | 'touchMove', share: number) =>
    device.send('Input.dispatchTouchEvent', {
      type,
      touchPoints: [{ x: from.x + by.x * share, y: from.y + by.y * share }],
    });
  await touch('touchStart', 0);
  await heldUntil?.waitFor();
  for (let step = 1; step <= 8; step++) await touch('touchMove', step / 8);
  return () => device.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [] });
}
