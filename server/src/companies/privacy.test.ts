import { randomUUID } from 'node:crypto';

import { contract } from '@planner/core/contract/contract';
import { TABLE_NAMES } from '@planner/core/sync/tables';
import { windowOfDays } from '@planner/core/time/zones';
import { expect, test } from 'vitest';

import type { LocalPush } from '../push/localPush';
import { type ApiUser, PASSWORD, signUpForm } from '../testing/apiUser';
import { MARKER, plantPrivateLife, PRIVATE_DAY, PRIVATE_START } from './testing/privateLife';
import { answer, slotAt, visitAt } from './testing/sampleCompany';
import { teamServer } from './testing/teamServer';

const { server, newTeam } = teamServer({ env: { REQUESTS_PER_MINUTE: '100000' } });

const ROUTES = Object.entries(contract).flatMap(([group, routes]) =>
  Object.keys(routes).map((name) => `${group}.${name}`),
);
/** These take away what the others need, so they come last, in this order. */
const ENDINGS = [
  'companies.editAssignment',
  'companies.cancelAssignment',
  'companies.removeMember',
  'companies.leave',
  'companies.close',
  'account.delete',
  'auth.signOut',
];
const MISSING_ID = 'missing';

/** One input that suits every route, since each ignores the fields of the others. */
const inputWith = (ids: { id: string; companyId: string; memberId: string }) => ({
  ...signUpForm({ password: PASSWORD }),
  ...windowOfDays(PRIVATE_DAY, PRIVATE_DAY, 'America/New_York'),
  ...ids,
  key: randomUUID(),
  edit: { action: 'activity.markDone', id: ids.id, day: PRIVATE_DAY, done: true },
  buckets: ['undated', '2027-01'],
  cursor: 0,
  month: '2027-01',
  name: 'Sample',
  code: '12345678',
  role: 'employee',
  version: 1,
  decision: 'accept',
  answer: { type: 'accept' },
  fields: visitAt(PRIVATE_START),
  token: 'device',
  receipt: 'receipt',
  planId: 'monthly',
  grant: 'empty',
  rows: 'keep',
  bank: 'empty',
  steps: [],
  confirmation: 'DELETE',
});

async function call(user: ApiUser, route: string, input: object) {
  const [group, name] = route.split('.') as [string, string];
  const api = user.api as unknown as Record<
    string,
    Record<string, (input: object) => Promise<unknown>>
  >;
  return api[group]![name]!(input).then(
    (reply) => ({ reply, error: null }),
    ({ status, code, message, data }) => ({ reply: null, error: { status, code, message, data } }),
  );
}

test.each(['admin', 'colleague', 'stranger'] as const)(
  'no reply, error or notification gives the %s anything private',
  async (who) => {
    const { admin, worker, companyId, memberId, assign, hire } = await newTeam();
    const caller = who === 'admin' ? admin : await server.signUp();
    if (who === 'colleague') await hire(caller);
    await caller.api.push.register({ token: who });

    // A proposal whose time is then taken privately, on an assignment that has a private type.
    const id = await assign(memberId, visitAt(`${PRIVATE_DAY}T10:00`, { notes: 'for one worker' }));
    await answer(worker, id, { type: 'propose', slot: slotAt(PRIVATE_START) });
    const life = await plantPrivateLife(worker, await server.signUp());
    const changes = { typeId: { to: life.typeId } };
    await worker.edit({ action: 'activity.update', id, day: PRIVATE_DAY, newId: 'new', changes });
    await server.runJobs();

    const own = { id, companyId, memberId };
    const seen: unknown[] = [
      (server.services.push as LocalPush).sent.filter(({ token }) => token === who),
    ];
    for (const route of [...ROUTES.filter((name) => !ENDINGS.includes(name)), ...ENDINGS]) {
      if (route === 'account.delete') {
        for (const table of TABLE_NAMES) seen.push(await caller.rows(table));
      }
      const shape = route.split('.').reduce((node, step) => node[step], contract as never)['~orpc']
        .inputSchema?.shape;
      for (const field of Object.keys(own).filter(
        (name) => shape?.[name] ?? (name === 'id' && shape?.edit),
      )) {
        const missing = await call(caller, route, inputWith({ ...own, [field]: MISSING_ID }));
        for (const privateId of life.ids) {
          const outcome = await call(caller, route, inputWith({ ...own, [field]: privateId }));
          expect(outcome, `${route} with a private ${field}`).toEqual(missing);
        }
        seen.push(missing);
      }
      const outcome = await call(caller, route, inputWith(own));
      // A new route fails here until `inputWith` has its fields.
      expect(outcome.error?.code ?? 'done', route).not.toMatch(
        /fieldInvalid|serverFault|tooManyRequests/,
      );
      seen.push(outcome);
    }

    const text = JSON.stringify(seen);
    expect(life.secrets.filter((secret) => text.includes(secret))).toEqual([]);
    expect(JSON.stringify(await worker.rows('activities'))).toContain(MARKER);
    for (const shown of ['"Busy"', 'proposedTimeTaken', 'for one worker']) {
      expect(text.includes(shown), shown).toBe(who === 'admin');
    }
  },
  120_000,
);
