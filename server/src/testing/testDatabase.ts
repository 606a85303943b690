import { randomUUID } from 'node:crypto';

import { PGlite } from '@electric-sql/pglite';
import pg from 'pg';

import type { Database } from '../db/database';
import { migrate } from '../db/format';
import { databaseOver } from '../db/pglite';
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

export async function openEmptyDatabase(): Promise<Database> {
  if (POSTGRES_URL) {
    const { url, drop } = await createPostgresDatabase(POSTGRES_URL);
    const db = openPostgres(url);
    return { ...db, close: () => db.close().then(drop) };
  }
  template ??= PGlite.create();
  return databaseOver((await (await template).clone()) as PGlite);
}

export async function openTestDatabase(): Promise<Database> {
  const db = await openEmptyDatabase();
  await db.transaction(migrate);
  return db;
}
