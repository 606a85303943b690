import { randomUUID } from 'node:crypto';

import { PGlite } from '@electric-sql/pglite';
import { drizzle } from 'drizzle-orm/pglite';
import pg from 'pg';

import { type Database, databaseOver } from '../db/database';
import { migrateEmbedded } from '../db/embedded';
import { openPostgres } from '../db/postgres';

/** With this set, the server's tests run on PostgreSQL instead of the embedded database. */
export const POSTGRES_URL = process.env.TEST_DATABASE_URL;

async function runAsAdmin(serverUrl: string, statement: string) {
  const client = new pg.Client({ connectionString: serverUrl });
  await client.connect();
  await client.query(statement).finally(() => client.end());
}

/** An empty database on a PostgreSQL server. */
export async function createPostgresDatabase(serverUrl: string) {
  const name = `planner_test_${randomUUID().replaceAll('-', '')}`;
  await runAsAdmin(serverUrl, `create database ${name}`);
  const url = new URL(serverUrl);
  url.pathname = `/${name}`;
  return { url: url.href, drop: () => runAsAdmin(serverUrl, `drop database ${name} with (force)`) };
}

let template: Promise<PGlite> | undefined;

export async function openTestDatabase(): Promise<Database> {
  if (POSTGRES_URL) {
    const { url, drop } = await createPostgresDatabase(POSTGRES_URL);
    const db = await openPostgres(url);
    return { ...db, close: () => db.close().then(drop) };
  }
  template ??= PGlite.create().then((client) => migrateEmbedded(client).then(() => client));
  const client = (await (await template).clone()) as PGlite;
  return databaseOver(drizzle(client), () => client.close());
}
