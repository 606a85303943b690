import type { Settings } from '../settings';
import type { Database } from './database';

/** Opens the configured database as it is, loading only that driver. */
export async function openDatabase({ databaseUrl, dataDir }: Settings): Promise<Database> {
  return databaseUrl
    ? (await import('./postgres')).openPostgres(databaseUrl)
    : (await import('./embedded')).openEmbedded(dataDir);
}
