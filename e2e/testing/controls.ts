import type { Locator, Page } from '@playwright/test';

/** Text has to match the whole name. */
export const button = (page: Page | Locator, name: string | RegExp) =>
  page.getByRole('button', { name, exact: true });

export const tab = (page: Page, name: string | RegExp) => page.getByRole('tab', { name });
