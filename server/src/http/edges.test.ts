import { sql } from 'drizzle-orm';
import { pino } from 'pino';
import { expect, onTestFinished, test } from 'vitest';

import { MAX_BODY_BYTES } from '../app';
import { PASSWORD } from '../testing/apiUser';
import { startTestServer } from '../testing/testServer';

const start: typeof startTestServer = async (options) => {
  const server = await startTestServer(options);
  onTestFinished(server.stop);
  return server;
};

test('a request that cannot be read gets a 4xx in the usual form', async () => {
  const { url, signUp } = await start();
  const { token } = await signUp();
  async function send(path: string, body?: string, type = 'application/json') {
    const headers = { 'content-type': type, authorization: `Bearer ${token}` };
    const reply = await fetch(url + path, {
      method: body === undefined ? 'GET' : 'POST',
      headers,
      body,
    });
    return `${reply.status} ${(await reply.json()).code}`;
  }

  expect(await send('/api/edits', '{"key":')).toBe('400 requestUnreadable');
  expect(await send('/api/edits', '{"__proto__":{"a":1}}')).toBe('400 requestUnreadable');
  expect(await send('/api/edits', '<a/>', 'application/xml')).toBe('400 requestUnreadable');
  expect(await send('/api/edits', 'text', 'text/plain')).toBe('400 fieldInvalid');
  expect(await send('/api/edits', '['.repeat(100_000) + ']'.repeat(100_000))).toMatch(/^400/);
  expect(await send('/api/edits', JSON.stringify('x'.repeat(MAX_BODY_BYTES)))).toBe(
    '413 requestTooLarge',
  );
  expect(await send('/api/assignments/%E0%A4%A')).toBe('400 requestUnreadable');
  expect(await send('/api/sync/changes?cursor[999999999]=1')).toBe('400 fieldInvalid');
  expect(await send('/api/sync/changes?cursor[toString]=1')).toMatch(/^400/);
  expect(await send('/api/nothing')).toBe('404 notFound');
  expect(await send('/nothing.js')).toBe('404 notFound');
  expect(await send('/a%00b')).toMatch(/^40/);
});

test.each([
  { TRUSTED_PROXIES: '', statuses: [200, 200, 429, 429] },
  { TRUSTED_PROXIES: '192.0.2.0/24', statuses: [200, 200, 429, 429] },
  { TRUSTED_PROXIES: '192.0.2.1, 127.0.0.1', statuses: [200, 200, 200, 429] },
])(
  'a forwarded address counts only from a trusted proxy: "$TRUSTED_PROXIES"',
  async ({ TRUSTED_PROXIES, statuses }) => {
    const { url } = await start({ env: { TRUSTED_PROXIES, REQUESTS_PER_MINUTE: '2' } });
    // The last one is the first caller again, claiming an address of its own choice.
    const callers = ['203.0.113.1', '203.0.113.1', '203.0.113.2', '203.0.113.3, 203.0.113.1'];
    const seen = [];
    for (const address of callers) {
      seen.push((await fetch(`${url}/health`, { headers: { 'x-forwarded-for': address } })).status);
    }
    expect(seen).toEqual(statuses);
  },
);

test('the log holds no token, password, email, amount or note, even of a failed write', async () => {
  let logged = '';
  const log = pino(
    { level: 'info', base: null, timestamp: false },
    { write: (line) => (logged += line) },
  );
  const server = await start({ services: { log } });
  const user = await server.signUp();
  // PostgreSQL quotes the whole row when a check fails.
  await server.services.db.statement((tx) =>
    tx.execute(sql`alter table transactions add check (false)`),
  );
  const fields = {
    type: 'expense',
    amountCents: 7_654_321,
    date: '2027-01-05',
    categoryId: 'food',
    note: 'Private note',
    accountId: null,
  } as const;
  const error = await user
    .edit({ action: 'transaction.create', id: 'a', fields })
    .catch((error) => error);

  expect(error).toMatchObject({ status: 500, code: 'serverFault' });
  expect(logged).toContain('"code":"23514"');
  expect(logged).toContain('"path":"/api/auth/sign-up"');
  for (const secret of [user.token, PASSWORD, user.email, '7654321', 'Private note']) {
    expect(logged + JSON.stringify(error)).not.toContain(secret);
  }
});

test('the web app may reach no other origin', async () => {
  const { headers } = await fetch(`${(await start()).url}/health`);
  expect(headers.get('content-security-policy')).toContain("connect-src 'self' data: blob:;");
});

test.each(['br', 'gzip'])('a large reply is compressed with %s', async (encoding) => {
  const { url, signUp } = await start();
  const reply = await fetch(`${url}/api/sync/changes?cursor=0`, {
    headers: { authorization: `Bearer ${(await signUp()).token}`, 'accept-encoding': encoding },
  });
  expect(reply.headers.get('content-encoding')).toBe(encoding);
  expect((await reply.json()).rows.profiles).toHaveLength(1);
});

test('the OpenAPI document describes the routes', async () => {
  const { url } = await start();
  const { paths } = await (await fetch(`${url}/openapi.json`)).json();
  expect(JSON.stringify(paths['/edits'].post.requestBody)).toContain('activity.create');
});
