import { existsSync, readdirSync, readFileSync, writeFileSync } from 'node:fs';

import { editSchema } from '@planner/core/sync/edits';
import { rowSchemaOf, TABLE_NAMES } from '@planner/core/sync/tables';
import { CACHE_FORMAT } from '@Stores/replica/cache';
import { OUTBOX_FORMAT } from '@Stores/replica/outboxEntry';
import { describe, expect, test } from 'vitest';

import { byId, Device, newDisk } from './testing/device';
import { deviceSample } from './testing/deviceSample';

const FOLDER = new URL('samples/', import.meta.url);
const NO_SERVER = { url: '', clock: { now: 0 } };

test('the current formats have a sample with rows in every table', async () => {
  const file = new URL(`cache-${CACHE_FORMAT}-outbox-${OUTBOX_FORMAT}.json`, FOLDER);
  const existed = existsSync(file);
  if (!existed) writeFileSync(file, JSON.stringify(await deviceSample(), null, 1));
  expect(existed, 'The sample has now been written: commit it').toBe(true);
  const shelves = Object.keys(JSON.parse(readFileSync(file, 'utf8')).cache);
  expect(shelves.map((shelf) => shelf.split('/')[0])).toEqual(expect.arrayContaining(TABLE_NAMES));
});

// Each released format keeps its sample here: a change to what a device stores needs a migration.
describe.each(readdirSync(FOLDER))('%s', (name) => {
  const { cache, outbox } = JSON.parse(readFileSync(new URL(name, FOLDER), 'utf8'));

  test.each(TABLE_NAMES)('the cache gives back every row of %s', async (table) => {
    const stored = Object.entries(cache)
      .filter(([shelf]) => shelf.startsWith(`${table}/`))
      .flatMap(([, text]) => JSON.parse(text));
    const device = await new Device(NO_SERVER, '', newDisk(cache)).start();
    const rows = await device.rows(table);

    expect(rows).toEqual(byId(stored));
    expect(rows.map((row) => rowSchemaOf(table).parse(row))).toEqual(rows);
    expect(device.state.storageProblem).toBeNull();
  });

  test('the outbox gives back every edit, in order and fit to send', async () => {
    const device = await new Device(NO_SERVER, '', newDisk(cache, outbox)).start();
    const entries = device.state.outbox;

    expect(entries.map(({ state }) => state.status)).toEqual([
      'refused',
      'waiting',
      'sent',
      'queued',
    ]);
    for (const { edit } of entries) expect(editSchema.parse(edit)).toEqual(edit);
    expect((await device.rows('transactions')).find(({ id }) => id === 'sent').note).toBe('Queued');
  });
});
