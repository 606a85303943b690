import { addDays } from '@planner/core/time/days';
import type { Page } from '@playwright/test';

import { createCompany } from '../../server/src/companies/testing/sampleCompany';
import type { ApiUser } from '../../server/src/testing/apiUser';
import { button } from './controls';
import { test as base } from './fixtures';

type Team = Awaited<ReturnType<typeof createCompany>> & {
  admin: ApiUser;
  worker: ApiUser;
  memberId: string;
};

/** Adds "Sample Care", with an admin and one worker, and a `day` that is still to come. */
export const test = base.extend<{ team: Team; day: string }>({
  async team({ signUp }, use) {
    const admin = await signUp({ displayName: 'Ada Admin' });
    const worker = await signUp({ displayName: 'Wen Worker' });
    const company = await createCompany(admin);
    const memberId = await company.hire(worker);
    const ids = (await admin.rows('notifications')).map(({ id }) => id);
    await admin.edit({ action: 'notification.markShown', ids });
    await use({ ...company, admin, worker, memberId });
  },
  day: ({ today }, use) => use(addDays(today, 2)),
});

/** Screens underneath stay in the page, hidden. */
export const shown = (page: Page, text: string | RegExp) =>
  page.getByText(text, { exact: true }).filter({ visible: true });

export const toast = (page: Page, text: string) =>
  page.getByRole('alert').filter({ hasText: text });

/** A toast soon goes, so this presses its button as soon as it is there, even while it slides in. */
export const openToast = (page: Page, text: string) =>
  button(toast(page, text), 'Open').dispatchEvent('click');
