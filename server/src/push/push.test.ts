import { KEPT_NOTIFICATIONS } from '@planner/core/push/notification';
import { MINUTE_MS } from '@planner/core/time/days';
import { expect, test, vi } from 'vitest';

import { visitAt } from '../companies/testing/sampleCompany';
import { notificationsOf, teamServer } from '../companies/testing/teamServer';
import { apiUser } from '../testing/apiUser';
import { startTestServer } from '../testing/testServer';
import type { LocalPush } from './localPush';

const { server, newTeam } = teamServer();
const VISIT = visitAt('2027-01-04T10:00');
const sentTo = (token: string) =>
  (server.services.push as LocalPush).sent.filter((send) => send.token === token);

test('a push carries only its kind and subject, and stops at sign-out', async () => {
  const { worker, memberId, assign } = await newTeam();
  await worker.api.push.register({ token: 'phone' });
  const refId = await assign(memberId, VISIT);
  await server.runJobs();
  await worker.api.auth.signOut();
  await assign(memberId, VISIT);
  await server.runJobs();
  expect(sentTo('phone')).toStrictEqual([{ token: 'phone', kind: 'assignment', refId }]);
});

test('a failed push keeps its notification, and is retried until the app has shown it', async () => {
  const { worker, memberId, assign } = await newTeam();
  await worker.api.push.register({ token: 'tablet' });
  await server.runJobs();
  await assign(memberId, VISIT);
  const refId = await assign(memberId, VISIT);
  const send = vi.spyOn(server.services.push, 'send').mockRejectedValue(new Error('down'));
  await server.runJobs();
  send.mockRestore();

  const [, first] = await notificationsOf(worker);
  await worker.edit({ action: 'notification.markShown', ids: [first!.id, 'dropped'] });
  server.clock.now += MINUTE_MS;
  await server.runJobs();
  expect(sentTo('tablet')).toMatchObject([{ refId }]);
});

test('a notification is in the change feed of another server on the same database', async () => {
  const { worker, memberId, assign } = await newTeam();
  const second = await startTestServer({ services: { db: server.services.db } });
  const { sync } = apiUser(second.url, worker).api;
  const { cursor } = await sync.manifest();
  const refId = await assign(memberId, VISIT);
  const { rows } = await sync.changes({ cursor }).finally(second.stop);
  expect(rows).toMatchObject({ notifications: [{ refId }], activities: [{ id: refId }] });
});

test('only the newest notifications are kept', async () => {
  const { worker, memberId, assign } = await newTeam();
  const ids = [];
  while (ids.length <= KEPT_NOTIFICATIONS) ids.unshift(await assign(memberId, VISIT));
  expect((await notificationsOf(worker)).map(({ refId }) => refId)).toEqual(ids.slice(0, -1));
});
