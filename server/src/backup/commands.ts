import { keyedHash } from '../auth/keyedHash';
import type { Tx } from '../db/database';
import { openDatabase } from '../db/openDatabase';
import { folderKey, loadSecretKey } from '../secretKey';
import type { Settings } from '../settings';
import { readBackupFile, writeBackupFile } from './backupFile';
import { loadDump, readDump } from './dump';

async function inTransaction<T>(settings: Settings, work: (tx: Tx) => Promise<T>): Promise<T> {
  const db = await openDatabase(settings);
  return db.transaction(work).finally(() => db.close());
}

const keyCheckOf = (settings: Settings) => keyedHash(loadSecretKey(settings), 'backup');

// Each command returns what to tell the operator.

export const backUp = (settings: Settings, path: string): Promise<string> =>
  inTransaction(settings, async (tx) => {
    await writeBackupFile(path, {
      ...(await readDump(tx)),
      keyCheck: keyCheckOf(settings),
      folderKey: settings.secretKey ? undefined : folderKey(settings.dataDir),
    });
    return `Saved ${path}.`;
  });

export async function restore(settings: Settings, path: string): Promise<string> {
  const backup = await readBackupFile(path);
  const accounts = await inTransaction(settings, (tx) => loadDump(tx, backup, Date.now()));
  if (!settings.secretKey) folderKey(settings.dataDir, backup.folderKey);
  const done = `Accounts restored: ${accounts}.`;
  return backup.keyCheck === keyCheckOf(settings)
    ? done
    : `${done}\nThe secret key differs from the backup's. Set the old SECRET_KEY, or open codes will not work and banks must be linked again.`;
}

export async function moveToPostgres(settings: Settings): Promise<string> {
  if (!settings.databaseUrl) throw new Error('Set DATABASE_URL to an empty PostgreSQL database.');
  const accounts = await inTransaction({ ...settings, databaseUrl: undefined }, (embedded) =>
    inTransaction(settings, async (tx) => loadDump(tx, await readDump(embedded), Date.now())),
  );
  return `Accounts copied: ${accounts}. The embedded database is unchanged.\nKeep the same secret key: SECRET_KEY, or else the text of secret.key in ${settings.dataDir}.`;
}
