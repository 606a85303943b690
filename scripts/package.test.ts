import { execFileSync } from 'node:child_process';
import { readdirSync } from 'node:fs';
import { join } from 'node:path';
import { pathToFileURL } from 'node:url';

import { expect, test } from 'vitest';

import { launch, newFolder } from '../faults/testing/trial';
import { signUpAt } from '../server/src/testing/apiUser';
import { furnishAccount } from '../server/src/testing/furnishAccount';

const npm = (cwd: string, ...args: string[]) =>
  execFileSync('npm', args, { cwd, env: { ...process.env, NODE_ENV: '' } });

async function expectToServe(source: string) {
  const home = newFolder();
  npm(home, 'install', '--prefix', home, source);
  const program = join(home, 'node_modules/.bin/planner');
  const url = await launch({ program, env: { DATA_DIR: join(home, 'data') } }).url;

  const page = await (await fetch(`${url}/money`, { headers: { accept: 'text/html' } })).text();
  const [, script] = /<script src="([^"]+)"/.exec(page);
  const worker = await (await fetch(`${url}/sw.js`)).text();
  const precached = [...worker.matchAll(/url:"([^"]+)"/g)].map(([, path]) => `/${path}`);
  expect(precached).toContain(script);
  const { headers } = await fetch(url + script);
  expect(headers.get('content-encoding')).toBe('gzip');
  expect(headers.get('cache-control')).toContain('immutable');
  for (const path of precached)
    expect((await fetch(url + path, { method: 'HEAD' })).status, path).toBe(200);

  const { user } = await furnishAccount((fields) => signUpAt(url, fields), 'Sample');
  expect(await user.rows('bankAccounts')).not.toEqual([]);
}

test('the packed command serves the API and the web app outside the checkout', async () => {
  const folder = newFolder();
  npm('.', 'pack', '--pack-destination', folder);
  await expectToServe(join(folder, readdirSync(folder)[0]));
});

// It installs and builds the last commit from nothing, which takes minutes.
test.runIf(process.env.FROM_GIT)('so does one installed from a git URL', () =>
  expectToServe(`git+${pathToFileURL(process.cwd())}`),
);
