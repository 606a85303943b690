import { drizzle } from 'drizzle-orm/node-postgres';
import { migrate } from 'drizzle-orm/node-postgres/migrator';
import pg from 'pg';

import { MIGRATIONS_DIR } from '../paths';
import { type Database, databaseOver } from './database';

const MIGRATION_LOCK = 7_214_001;

async function migrateAlone(connectionString: string): Promise<void> {
  const client = new pg.Client({ connectionString });
  await client.connect();
  try {
    // Processes that start together take turns; the lock ends with the connection.
    await client.query('select pg_advisory_lock($1)', [MIGRATION_LOCK]);
    await migrate(drizzle(client), { migrationsFolder: MIGRATIONS_DIR });
  } finally {
    await client.end();
  }
}

export async function openPostgres(connectionString: string): Promise<Database> {
  await migrateAlone(connectionString);
  const pool = new pg.Pool({ connectionString, connectionTimeoutMillis: 5000 });
  // A dropped connection fails the query that uses it. Unheard, these events end the process.
  pool.on('error', () => undefined);
  pool.on('connect', (client) => client.on('error', () => undefined));
  return databaseOver(drizzle(pool), () => pool.end());
}
