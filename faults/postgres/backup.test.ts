import { describe, test } from 'vitest';

import { POSTGRES_URL } from '../../server/src/testing/testDatabase';
import { backUpAndRestore, command, fillServer } from '../testing/backupTrial';
import { newFolder, newPostgresDatabase } from '../testing/trial';

describe.runIf(POSTGRES_URL)('on PostgreSQL', () => {
  test('a backup restores into an empty database', async () => {
    const env = async () => ({
      DATA_DIR: newFolder(),
      DATABASE_URL: await newPostgresDatabase(),
      SECRET_KEY: 'a sample key of more than 32 characters',
    });
    await backUpAndRestore(await env(), await env());
  });

  test('an embedded database moves there', async () => {
    const embedded = { DATA_DIR: newFolder() };
    const moved = { ...embedded, DATABASE_URL: await newPostgresDatabase() };
    const expectSame = await fillServer(embedded);
    await command(moved, 'move-to-postgres');
    await expectSame(moved);
  });
});
