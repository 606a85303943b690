import { once } from 'node:events';
import { existsSync } from 'node:fs';
import { request } from 'node:http';
import { join } from 'node:path';

import { expect, test } from 'vitest';

import { apiUser, signUpAt } from '../../server/src/testing/apiUser';
import { expenseRequest, launch, newFolder, PATIENTLY, sortedIds } from '../testing/trial';

test('a second process on one data folder is refused, and the first goes on', async () => {
  const env = { DATA_DIR: newFolder() };
  const user = await signUpAt(await launch({ env }).url);

  expect(await launch({ env }).exited).toEqual({
    status: 1,
    output: expect.stringContaining('Another process is using the database'),
  });
  await user.api.sync.edit(expenseRequest('a'));
  expect(sortedIds(await user.rows('transactions'))).toEqual(['a']);
});

test('a shutdown finishes the request under way, takes no new one, and frees the folder', async () => {
  const env = { DATA_DIR: newFolder() };
  const server = launch({ env });
  const url = await server.url;
  const user = await signUpAt(url);
  const underWay = request(`${url}/api/edits`, {
    method: 'POST',
    headers: {
      authorization: `Bearer ${user.token}`,
      'content-type': 'application/json',
      expect: '100-continue',
    },
  });
  await once(underWay, 'continue');

  const stopped = server.stop('SIGINT');
  const isHealthy = () =>
    fetch(`${url}/health`).then(
      ({ ok }) => ok,
      () => false,
    );
  await expect.poll(isHealthy, PATIENTLY).toBe(false);
  void server.stop('SIGINT');
  const [reply] = await once(underWay.end(JSON.stringify(expenseRequest('a'))), 'response');
  expect(reply.resume().statusCode).toBe(200);
  expect(await stopped).toMatchObject({ status: 0 });
  expect(existsSync(join(env.DATA_DIR, 'database.lock'))).toBe(false);

  const again = apiUser(await launch({ env }).url, user);
  expect(sortedIds(await again.rows('transactions'))).toEqual(['a']);
});

test('bad settings are all named before anything starts', async () => {
  const DATA_DIR = join(newFolder(), 'data');
  const env = { DATA_DIR, PORT: 'eighty', SMTP_URL: 'mail', TRUSTED_PROXIES: 'true' };
  const { status, output } = await launch({ env }).exited;
  expect(status).toBe(1);
  for (const name of ['PORT', 'SMTP_URL', 'TRUSTED_PROXIES']) expect(output).toContain(name);
  expect(existsSync(DATA_DIR)).toBe(false);
});

test('an unknown command, or one without its file, shows the usage', async () => {
  for (const args of [['bakcup', 'file'], ['backup']]) {
    expect(await launch({ env: {}, args }).exited).toEqual({
      status: 2,
      output: expect.stringContaining('Usage: planner'),
    });
  }
});
