import { restoreEditOf } from '@planner/core/money/transactionEdits';
import { activityFields, timingAt } from '@planner/core/schedule/testing/rows';
import { monthOf } from '@planner/core/time/days';
import { afterAll, beforeAll, describe, expect, onTestFinished, test } from 'vitest';

import { SESSION_IDLE_MS } from '../auth/sessions';
import { put } from '../bank/testing/bankUser';
import { apiClient } from '../testing/apiUser';
import { everyRowOf } from '../testing/furnishAccount';
import { type Call, calls } from './testing/calls';
import type { Place } from './testing/places';
import { fieldOf, isIdField, withValueAt } from './testing/sampleInput';
import { STRANGER, twoAccounts } from './testing/twoAccounts';

/**
 * Ids that are stored unchecked, where they mean something only among the caller's own rows: those
 * of new rows, what an undo says of the row that it brings back, and a sample bank's own.
 */
const CHOSEN_BY_CALLER = ['id', 'newId', 'seriesId', 'billInstanceId', 'pendingId'];

const LONG_TEXT = 'x'.repeat(30_000);
const ODD_VALUES = [
  ...[undefined, null, true, {}, [], [[]], Array(1500).fill('x')],
  ...[0, -1, 0.5, 2 ** 31, Number.MAX_SAFE_INTEGER, 1e308],
  ...['', ' ', 'a\0b', '\ud800', "'; select 1 --", '__proto__', 'constructor', LONG_TEXT],
  ...[
    '1900-01-01',
    '2199-12-31',
    '2027-02-30',
    '1900-01',
    '2199-12',
    '1900-01-01T00:00',
    '2199-12-31T23:59',
  ],
];

let world: Awaited<ReturnType<typeof twoAccounts>>;
let everyRowSql: string;
let strangerRows: string;

/** Every row in the database that names one of `ids` and not `except`, as text. */
async function rowsAbout(ids: string[], except = 'no such id') {
  const [{ rows }] = await world.db.statement((tx) =>
    tx.rows<{ rows: string }>(everyRowSql, [ids.join('|'), except]),
  );
  return rows;
}
const rowsAboutStranger = () =>
  rowsAbout(
    [world.stranger.user.userId, world.stranger.colleague.userId, world.stranger.companyId],
    world.caller.user.userId,
  );

beforeAll(async () => {
  world = await twoAccounts();
  const tables = await world.db.statement((tx) =>
    tx.rows<{ name: string }>(
      `select tablename as name from pg_tables where schemaname = 'public' and tablename <> 'replies'`,
    ),
  );
  const everyRow = tables
    .map(({ name }) => `select own::text as line from ${name} own`)
    .join(' union all ');
  everyRowSql = `select string_agg(line, '' order by line) as rows from (${everyRow}) lines where line ~ $1 and line !~ $2`;
  strangerRows = await rowsAboutStranger();
});
afterAll(() => world.stop());

test('only these routes are open to anyone', () => {
  expect(calls.filter(({ isPublic }) => isPublic).map(({ name }) => name)).toEqual([
    'auth.signUp',
    'auth.signIn',
    'auth.requestReset',
    'auth.resetPassword',
  ]);
});

describe.each(calls)('$name', (call: Call) => {
  let places: Place[];
  let idPlaces: Place[];
  beforeAll(async () => {
    places = await world.readyFor(call);
    idPlaces = places.filter(
      ({ path, value }) => isIdField(fieldOf(path)) && typeof value === 'string',
    );
  });
  afterAll(() => world.db.unmark());

  // A refusal for another reason would hide a missing check. If this fails, add an example.
  test('has each of its ids tried in an input that otherwise succeeds', () => {
    expect(idPlaces.filter(({ succeeds }) => !succeeds).map(({ path }) => path.join('.'))).toEqual(
      [],
    );
  });

  test.skipIf(call.isPublic)('needs a live session', async () => {
    const { server, caller } = world;
    const statusWith = async (token?: string) =>
      (await call.send(apiClient(server.url, token), places[0]?.input)).status;
    const statuses = [await statusWith(), await statusWith('a'.repeat(43))];
    server.clock.now += SESSION_IDLE_MS;
    statuses.push(await statusWith(caller.user.token));
    server.clock.now -= SESSION_IDLE_MS;
    expect(statuses).toEqual([401, 401, 401]);
  });

  test("treats a stranger's id like one that does not exist", async () => {
    const plain = await world.probe(call, places[0]?.input);
    expect(JSON.stringify(plain)).not.toContain(STRANGER);

    for (const { path, input } of idPlaces) {
      const field = fieldOf(path);
      const unknown = await world.probe(call, withValueAt(input, path, 'unknown'));
      for (const id of world.strangerIds(field)) {
        const where = `${path.join('.')} = ${id}`;
        const { status, code, body } = await world.probe(
          call,
          withValueAt(input, path, id),
          async () => {
            expect(await rowsAboutStranger(), where).toBe(strangerRows);
            const own = await rowsAbout([world.caller.user.userId]);
            const stored = CHOSEN_BY_CALLER.includes(field) ? own.replaceAll(id, '') : own;
            expect(stored.includes(id) || stored.includes(STRANGER), `stored ${where}`).toBe(false);
          },
        );
        expect({ status, code }, where).toEqual({ status: unknown.status, code: unknown.code });
        expect(JSON.stringify(body ?? '').replaceAll(id, ''), where).not.toContain(STRANGER);
      }
    }
  });

  test('answers bad input with a 4xx that names the field, and odd input with no 500', async () => {
    const plain = await world.probe(call, places[0]?.input);
    expect(plain.status).not.toBe(500);

    for (const [index, { path, input }] of places.entries()) {
      for (const [turn, value] of ODD_VALUES.entries()) {
        const changed = withValueAt(input, path, value);
        const issue = call.schema.safeParse(changed).error?.issues[0];
        // Whatever passes the schema reaches the rules. The rest take turns, as they end alike.
        if (issue && (index + turn) % 10 !== 0) continue;
        const where = `${path.join('.')} = ${JSON.stringify(value)?.slice(0, 30)}`;
        const outcome = await world.probe(call, changed);
        expect(outcome.status, where).toBeLessThan(500);
        if (!issue || call.isInUrl(path[0])) continue;
        expect(outcome, where).toMatchObject({
          body: { field: expect.stringContaining(String(issue.path[0])) },
        });
      }
    }
  });
});

test("a stranger's ids that were stored unchecked lead to nothing of theirs", async () => {
  onTestFinished(async () => void (await world.db.undo()));
  const { user, id, today } = world.caller;
  const theirs = world.stranger.id;
  const month = monthOf(today);
  const debitsOf = async () => (await user.rows('transactions')).filter(({ bank }) => bank);
  const activitiesBefore = await user.rows('activities');

  const series = activityFields(timingAt(`${today}T02:00`, 30, { freq: 'daily' }));
  const part = { ...series, id: 'part', seriesId: theirs('series'), kind: 'general' } as const;
  const restored = { activities: [{ ...part, done: false }], marks: [], extend: false };
  await user.edit({ action: 'activity.restore', ...restored });
  await user.edit({ action: 'activity.delete', id: 'part', day: today, scope: 'future' });
  expect(await user.rows('activities')).toHaveLength(activitiesBefore.length);

  const entry = (await user.rows('transactions')).find((row) => row.id === id('entry'));
  const billInstanceId = `${theirs('bill')}:${month}`;
  await user.edit(restoreEditOf({ ...entry, id: 'payment', billInstanceId }));
  await expect(
    user.edit({ action: 'bill.markUnpaid', billId: theirs('bill'), month }),
  ).rejects.toMatchObject({ code: 'notFound' });
  await user.edit({ action: 'transaction.delete', id: 'payment', month });

  const debitsBefore = await debitsOf();
  const steps = [put('posted', today, -700, { pendingId: theirs('2000') })];
  await user.api.bank.scriptSample({ bank: 'empty', steps });
  await user.api.bank.sync();
  expect(await debitsOf()).toHaveLength(debitsBefore.length + 1);

  expect(JSON.stringify(await everyRowOf(user))).not.toContain(STRANGER);
  expect(await rowsAboutStranger()).toBe(strangerRows);
});
