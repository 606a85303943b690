import { join } from 'node:path';

import { expect, type Page } from '@playwright/test';
import axe from 'axe-core';

/** Saves a picture of the page when `SCREENSHOT_DIR` is set. */
export async function screenshot(page: Page, name: string) {
  const folder = process.env.SCREENSHOT_DIR;
  if (!folder) return;
  // Lets sheets and toasts finish moving.
  await page.waitForTimeout(500);
  await page.screenshot({ path: join(folder, `${name}.png`) });
}

async function seriousProblems(page: Page) {
  await page.evaluate(axe.source);
  const { violations } = await page.evaluate(() =>
    (window as unknown as { axe: typeof axe }).axe.run({ resultTypes: ['violations'] }),
  );
  return violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .flatMap(({ id, nodes }) => nodes.map((node) => `${id}: ${node.html} ${node.failureSummary}`));
}

/** Fails on any serious or critical axe finding. It retries, since a fade lowers contrast. */
export const expectAccessible = (page: Page) =>
  expect.poll(() => seriousProblems(page), { timeout: 20_000 }).toEqual([]);
