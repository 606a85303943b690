import { join } from 'node:path';

import { expect } from 'vitest';

import { keyed } from '../../server/src/companies/testing/sampleCompany';
import { apiUser, signUpAt } from '../../server/src/testing/apiUser';
import { everyRowOf, furnishAccount } from '../../server/src/testing/furnishAccount';
import { expenseRequest, launch, newFolder } from './trial';

type Env = Record<string, string>;

export async function command(env: Env, ...args: string[]) {
  const { status, output } = await launch({ env, args }).exited;
  expect(status, output).toBe(0);
}

/** Fills a server and stops it. The function returned checks that another one holds the same. */
export async function fillServer(env: Env) {
  const server = launch({ env });
  const url = await server.url;
  const { user, inviteCode } = await furnishAccount((fields) => signUpAt(url, fields), 'Sample');
  const rows = await everyRowOf(user);
  const { cursor } = await user.api.sync.manifest();
  await server.stop();

  return async (copyEnv: Env) => {
    const copyUrl = await launch({ env: copyEnv }).url;
    const copy = apiUser(copyUrl, user);
    expect(await everyRowOf(copy)).toEqual(rows);
    await copy.api.sync.edit(expenseRequest('after'));
    // Even a device that is ahead of the copy, by as little as the copy has since moved.
    for (const ahead of [0, 1]) {
      expect(await copy.api.sync.changes({ cursor: cursor + ahead })).toMatchObject({
        mustRestart: true,
      });
    }
    const fresh = await copy.api.sync.manifest();
    expect(await copy.api.sync.changes(fresh)).toMatchObject({ mustRestart: false });
    // A code is stored under the secret key, so this shows that the key came along.
    await (await signUpAt(copyUrl)).api.companies.join(keyed({ code: inviteCode }));
  };
}

export async function backUpAndRestore(from: Env, to: Env) {
  const file = join(newFolder(), 'backup.gz');
  const expectSame = await fillServer(from);
  await command(from, 'backup', file);
  await command(to, 'restore', file);
  await expectSame(to);
}
