import { randomUUID } from 'node:crypto';

import { FEED_PAGE_ROWS } from '@planner/core/contract/sync';
import { afterAll, beforeAll, expect, test } from 'vitest';

import { startTestServer, type TestServer } from '../testing/testServer';
import { changeRows } from './changeRows';

let server: TestServer;
beforeAll(async () => {
  server = await startTestServer();
});
afterAll(() => server.stop());

const expense = (id: string, date = '2027-01-05') => ({
  id,
  type: 'expense' as const,
  amountCents: 9_999_999_999,
  currency: 'USD',
  date,
  categoryId: 'food',
  note: '"quoted" \\ ñ\n{NULL,null}',
  accountId: null,
  billInstanceId: null,
  bank: null,
  mergedWith: null,
  keptApart: false,
});

const write = ({ userId }, work) =>
  changeRows(server.services, { actorId: userId }, ({ book }) => work(book));

const rename = (from: string, to: string) => ({
  action: 'profile.update' as const,
  changes: { displayName: { from, to } },
});

test('a repeated key gets the first reply and changes nothing', async () => {
  const user = await server.signUp({ displayName: 'A' });
  const first = { key: randomUUID(), edit: rename('A', 'B') };
  const reply = await user.api.sync.edit(first);
  await user.edit(rename('B', 'A'));

  expect(await user.api.sync.edit(first)).toEqual(reply);
  expect(await user.rows('profiles')).toMatchObject([{ displayName: 'A' }]);
  await expect(user.api.sync.edit({ ...first, edit: rename('A', 'C') })).rejects.toMatchObject({
    code: 'keyReused',
  });
});

test('edits to different fields both apply, and to the same field conflict', async () => {
  const user = await server.signUp({ displayName: 'A' });
  await user.edit(rename('A', 'B'));
  await user.edit({ action: 'profile.update', changes: { locale: { from: 'en', to: 'es' } } });
  await user.edit(rename('A', 'B'));
  await expect(user.edit(rename('A', 'C'))).rejects.toMatchObject({
    status: 409,
    code: 'changedElsewhere',
  });
  expect(await user.rows('profiles')).toMatchObject([{ displayName: 'B', locale: 'es' }]);
});

test('the feed reports a new row whole, a move between months, and a deletion', async () => {
  const user = await server.signUp();
  let { cursor } = await user.api.sync.manifest();
  const pull = async () => {
    const page = await user.api.sync.changes({ cursor });
    cursor = page.cursor;
    return { removals: page.removals, rows: page.rows };
  };
  const removal = (bucket: string) => ({ table: 'transactions', bucket, id: 'a' });

  await write(user, (book) => book.insert('transactions', expense('a')));
  expect(await pull()).toEqual({ removals: [], rows: { transactions: [expense('a')] } });

  await write(user, (book) => book.update('transactions', expense('a'), { date: '2027-02-01' }));
  const moved = expense('a', '2027-02-01');
  expect(await pull()).toEqual({ removals: [removal('2027-01')], rows: { transactions: [moved] } });

  await write(user, (book) => book.remove('transactions', moved));
  expect(await pull()).toEqual({ removals: [removal('2027-02')], rows: {} });
  expect(await pull()).toEqual({ removals: [], rows: {} });
});

test.each(['NULL', 'null', '', ' a ', '\\"', '{}', '\u001f\r\n🗓'])(
  '%j stays text',
  async (note) => {
    const user = await server.signUp();
    const row = {
      ...expense('a'),
      note,
      mergedWith: { id: 'b', date: '2027-01-05', amountCents: 1, state: 'new' },
    };
    await write(user, (book) => book.insert('transactions', row));
    expect(await user.rows('transactions')).toEqual([row]);
  },
);

test('one large write arrives whole over several pages', async () => {
  const user = await server.signUp();
  const start = await user.api.sync.manifest();
  const ids = Array.from({ length: FEED_PAGE_ROWS + 5 }, (_, index) => `row${index}`);
  await write(user, (book) => ids.forEach((id) => book.insert('transactions', expense(id))));

  const first = await user.api.sync.changes({ cursor: start.cursor });
  const second = await user.api.sync.changes({ cursor: first.cursor });
  expect([first.hasMore, second.hasMore]).toEqual([true, false]);
  expect([...first.rows.transactions, ...second.rows.transactions].map(({ id }) => id)).toEqual(
    ids,
  );
});

test('a new row cannot overwrite a stored one, and nothing else of that write is kept', async () => {
  const user = await server.signUp();
  await write(user, (book) => book.insert('transactions', expense('a')));
  await expect(
    write(user, (book) => {
      book.insert('transactions', expense('b'));
      book.insert('transactions', expense('a', '2027-03-01'));
    }),
  ).rejects.toMatchObject({ code: 'alreadyExists' });
  expect(await user.rows('transactions')).toEqual([expense('a')]);
});

test('a cursor from another history is told to start again', async () => {
  const user = await server.signUp();
  expect(await user.api.sync.changes({ cursor: 1e9 })).toMatchObject({ mustRestart: true });
});

test('a full account takes no new row, and can still change and delete its rows', async () => {
  const user = await server.signUp();
  await write(user, (book) => book.insert('transactions', expense('a')));
  await server.services.db.statement((tx) =>
    tx.rows('update users set "rowCount" = 500000 where id = $1', [user.userId]),
  );
  const add = () => write(user, (book) => book.insert('transactions', expense('b')));

  await expect(add()).rejects.toMatchObject({ code: 'accountFull' });
  const moved = expense('a', '2027-03-01');
  await write(user, (book) => book.update('transactions', expense('a'), moved));
  await expect(add()).rejects.toMatchObject({ code: 'accountFull' });
  await write(user, (book) => book.remove('transactions', moved));
  await add();
  expect(await user.rows('transactions')).toEqual([expense('b')]);
});
