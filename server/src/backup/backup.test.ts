import { mkdtempSync, readdirSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { fileURLToPath } from 'node:url';

import { PGlite } from '@electric-sql/pglite';
import { TABLE_NAMES } from '@planner/core/sync/tables';
import { expect, onTestFinished, test } from 'vitest';

import { FORMAT_VERSION, formatVersionOf, migrate } from '../db/format';
import { tableSql } from '../sync/storedTables';
import { apiUser, PASSWORD } from '../testing/apiUser';
import { openEmptyDatabase } from '../testing/testDatabase';
import { startTestServer } from '../testing/testServer';
import { readBackupFile } from './backupFile';
import { loadDump } from './dump';

const SAMPLES = fileURLToPath(new URL('../../samples', import.meta.url));
const CURRENT = `format-${FORMAT_VERSION}.jsonl.gz`;

async function emptyDatabase() {
  const db = await openEmptyDatabase();
  onTestFinished(db.close);
  const load = async (path: string, changes = {}) => {
    const backup = await readBackupFile(path);
    return db.transaction((tx) => loadDump(tx, { ...backup, ...changes }, Date.now()));
  };
  return { db, load };
}

async function tablesIn(path: string) {
  const tables = {};
  for await (const { table, rows } of (await readBackupFile(path)).pages)
    (tables[table] ??= []).push(...rows);
  return tables;
}

test('the current format has a sample with rows in every synced table (npm run sample:database)', async () => {
  expect(Object.keys(await tablesIn(join(SAMPLES, CURRENT)))).toEqual(
    expect.arrayContaining(TABLE_NAMES.map((table) => tableSql[table].name)),
  );
});

test.each(readdirSync(SAMPLES))('%s opens whole', async (name) => {
  const { db, load } = await emptyDatabase();
  await load(join(SAMPLES, name));
  const server = await startTestServer({ services: { db } });
  onTestFinished(server.stop);

  const stored = await tablesIn(join(SAMPLES, name));
  for (const { id, email } of stored.users) {
    const user = apiUser(
      server.url,
      await server.anonymous.auth.signIn({ email, password: PASSWORD }),
    );
    for (const table of TABLE_NAMES) {
      const expected = (stored[tableSql[table].name] ?? [])
        .filter(({ userId }) => userId === id)
        .map(({ userId, bucket, seq, ...row }) => expect.objectContaining(row));
      const rows = await user.rows(table);
      expect(rows).toHaveLength(expected.length);
      expect(rows).toEqual(expect.arrayContaining(expected));
    }
  }
});

test('a damaged or newer backup is refused and leaves the target empty', async () => {
  const { db, load } = await emptyDatabase();
  const folder = mkdtempSync(join(tmpdir(), 'planner-test-'));
  onTestFinished(() => rmSync(folder, { recursive: true }));
  const whole = readFileSync(join(SAMPLES, CURRENT));
  for (const bytes of [whole.subarray(0, whole.length / 2), whole.subarray(0, -4), 'text', '']) {
    writeFileSync(join(folder, 'bad'), bytes);
    await expect(load(join(folder, 'bad'))).rejects.toThrow('is damaged, or is not a backup');
  }
  await expect(load(join(folder, 'missing'))).rejects.toThrow('no such file');
  await expect(load(join(SAMPLES, CURRENT), { version: FORMAT_VERSION + 1 })).rejects.toThrow(
    'Use a newer release',
  );
  expect(await db.transaction(formatVersionOf)).toBe(0);
});

test('a database in use is not overwritten, and a newer one is not opened', async () => {
  const { db, load } = await emptyDatabase();
  await db.transaction(migrate);
  await expect(load(join(SAMPLES, CURRENT))).rejects.toThrow('The target database is in use');

  await db.statement((tx) => tx.rows('update database_format set version = version + 1'));
  await expect(db.transaction(migrate)).rejects.toThrow('Use a newer release');
});

test('the embedded engine keeps its major version, since another cannot open existing folders', async () => {
  const client = await PGlite.create();
  onTestFinished(() => client.close());
  expect((await client.query('show server_version')).rows[0].server_version).toMatch(/^19\./);
});
