import { spawnSync } from 'node:child_process';
import { appendFileSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';

import { expect, onTestFinished, test } from 'vitest';

import { apiUser, signUpAt } from '../../server/src/testing/apiUser';
import {
  expenseRequest,
  launch,
  newFolder,
  PATIENTLY,
  sortedIds,
  THROUGH_WATCHED_DISK,
} from '../testing/trial';

test('a write is acknowledged only after its log entry is flushed to the disk', async () => {
  const env = { DATA_DIR: newFolder(), DISK_LOG: join(newFolder(), 'log') };
  const user = await signUpAt(await launch({ env, nodeOptions: THROUGH_WATCHED_DISK }).url);
  const logActions = () => readFileSync(env.DISK_LOG, 'utf8').match(/^\w+(?= .*pg_wal)/gm) ?? [];

  const before = logActions().length;
  await user.api.sync.edit(expenseRequest('a'));
  expect(logActions().slice(before).join()).toContain('write,fsync');
});

test('a log that cannot be written gives 503, and the same process carries on once there is room', async () => {
  const env = { DATA_DIR: newFolder(), DISK_FULL_FLAG: join(newFolder(), 'full') };
  const url = await launch({ env, nodeOptions: THROUGH_WATCHED_DISK }).url;
  const user = await signUpAt(url);
  const health = async () => (await fetch(`${url}/health`)).status;
  await user.api.sync.edit(expenseRequest('before'));

  writeFileSync(env.DISK_FULL_FLAG, '');
  const queued = ['first', 'second', 'third'].map(expenseRequest);
  for (const outcome of await Promise.allSettled(queued.map((edit) => user.api.sync.edit(edit)))) {
    expect(outcome).toMatchObject({ reason: { status: 503, code: 'serverUnavailable' } });
  }
  expect(await health()).toBe(503);

  rmSync(env.DISK_FULL_FLAG);
  await expect.poll(health, PATIENTLY).toBe(200);
  for (const request of queued) await user.api.sync.edit(request);
  expect(sortedIds(await user.rows('transactions'))).toEqual([
    'before',
    'first',
    'second',
    'third',
  ]);
});

test('a disk that really fills gives 503, and loses nothing', async ({ skip }) => {
  const disk = newFolder();
  const mounting = spawnSync('mount', ['-t', 'tmpfs', '-o', 'size=128m', 'tmpfs', disk]);
  skip(mounting.status !== 0, 'This user cannot mount a small tmpfs');
  onTestFinished(() => void spawnSync('umount', [disk]));
  const env = { DATA_DIR: join(disk, 'data') };
  const server = launch({ env });
  const user = await signUpAt(await server.url);

  const filler = join(disk, 'filler');
  expect(() => {
    for (;;) appendFileSync(filler, Buffer.alloc(2 ** 20));
  }).toThrow('ENOSPC');
  // Writes go on for as long as the files that are already there have room.
  const sent: ReturnType<typeof expenseRequest>[] = [];
  const refusals: unknown[] = [];
  while (refusals.length < 3) {
    const request = expenseRequest(`expense-${sent.length}`);
    sent.push(request);
    await user.api.sync.edit(request).catch((refusal) => refusals.push(refusal));
  }
  expect(refusals).toMatchObject(Array(3).fill({ status: 503, code: 'serverUnavailable' }));

  rmSync(filler);
  for (const request of sent) {
    await expect.poll(() => user.api.sync.edit(request), PATIENTLY).toHaveProperty('cursor');
  }
  await server.stop();
  const again = apiUser(await launch({ env }).url, user);
  expect(sortedIds(await again.rows('transactions'))).toEqual(
    sortedIds(sent.map(({ edit }) => edit)),
  );
});
