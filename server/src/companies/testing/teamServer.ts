import { randomUUID } from 'node:crypto';

import { newestFirst } from '@planner/core/push/notification';
import type { ActivityFields } from '@planner/core/schedule/activity';
import { activityFields } from '@planner/core/schedule/testing/rows';
import type { Timing } from '@planner/core/schedule/timing';
import { afterAll, beforeAll, beforeEach } from 'vitest';

import type { ApiUser } from '../../testing/apiUser';
import { startTestServer, type TestServer } from '../../testing/testServer';
import { createCompany } from './sampleCompany';

const NOW = '2027-01-01T12:00:00Z';

/** One server for a test file, with its clock put back before each test. */
export function teamServer(options?: Parameters<typeof startTestServer>[0]) {
  const server = {} as TestServer;
  beforeAll(
    async () => void Object.assign(server, await startTestServer({ now: NOW, ...options })),
  );
  beforeEach(() => void (server.clock.now = Date.parse(NOW)));
  afterAll(() => server.stop());

  /** A new company with an admin and one worker. */
  async function newTeam() {
    const admin = await server.signUp({ displayName: 'Admin' });
    const worker = await server.signUp({ displayName: 'Worker' });
    const company = await createCompany(admin);
    return { admin, worker, ...company, memberId: await company.hire(worker) };
  }
  return { server, newTeam };
}

export const addActivity = (
  user: ApiUser,
  timing: Timing,
  fields: Partial<ActivityFields> = {},
) => {
  const id = randomUUID();
  return user
    .edit({ action: 'activity.create', id, fields: activityFields(timing, fields) })
    .then(() => id);
};

export const activityOf = async (user: ApiUser, id: string) =>
  (await user.rows('activities')).find((activity) => activity.id === id);

/** Newest first. */
export const notificationsOf = async (user: ApiUser) =>
  newestFirst(await user.rows('notifications'));

/** The refusal's code, or `done`. */
export const outcomeOf = (call: Promise<unknown>) =>
  call.then(
    () => 'done',
    (error: { code: string }) => error.code,
  );
