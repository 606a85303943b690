import { randomUUID } from 'node:crypto';

import type { ActivityFields } from '@planner/core/schedule/activity';
import { activityFields, timingAt } from '@planner/core/schedule/testing/rows';
import type { Rule } from '@planner/core/schedule/timing';
import { addDays, weekdayOf } from '@planner/core/time/days';
import type { Page } from '@playwright/test';

import type { ApiUser } from '../../server/src/testing/apiUser';
import { button } from './controls';
import { test as base } from './fixtures';

type Extra = Partial<ActivityFields> & { minutes?: number; rule?: Partial<Rule> };

interface Fixtures {
  /** The first Monday after today. */
  monday: string;
  /** Saves an activity for `user` through the API, and gives its id. */
  plan: (title: string, start: string, extra?: Extra) => Promise<string>;
}

export const test = base.extend<Fixtures>({
  monday: ({ today }, use) => use(addDays(today, 8 - weekdayOf(today))),
  plan: ({ user, timeZone }, use) =>
    use(async (title, start, { minutes = 60, rule, ...rest } = {}) => {
      const id = randomUUID();
      const fields = activityFields(timingAt(start, minutes, rule, timeZone), { title, ...rest });
      await user.edit({ action: 'activity.create', id, fields });
      return id;
    }),
});

export const field = (page: Page, label: string) => page.getByLabel(label, { exact: true });

/** Opens the editor from "+" and fills it in. */
export async function startActivity(
  page: Page,
  title: string,
  day: string,
  from: string,
  to: string,
) {
  await button(page, 'Add').click();
  await button(page, /^Activity\b/).click();
  await field(page, 'Title').fill(title);
  await field(page, 'Start date').fill(day);
  await field(page, 'Start time').fill(from);
  await field(page, 'End time').fill(to);
}

/** What the server holds, as "start title" in order. */
export const storedStarts = async (user: ApiUser) =>
  (await user.rows('activities')).map(({ timing, title }) => `${timing.start} ${title}`).sort();
