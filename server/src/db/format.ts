import { sql } from 'drizzle-orm';
import { readMigrationFiles } from 'drizzle-orm/migrator';

import { MIGRATIONS_DIR } from '../paths';
import type { Tx } from './database';

const MIGRATION_LOCK = 7_214_001;
const migrations = readMigrationFiles({ migrationsFolder: MIGRATIONS_DIR });

/** A database's format version is the number of migrations that it has had. */
export const FORMAT_VERSION = migrations.length;

/** 0 for an empty database. */
export async function formatVersionOf(tx: Tx): Promise<number> {
  const [marker] = await tx.rows(`select from pg_tables where tablename = 'database_format'`);
  if (!marker) return 0;
  const [format] = await tx.rows<{ version: number }>('select version from database_format');
  return format?.version ?? 0;
}

export function refuseNewerFormat(subject: string, version: number): void {
  if (version <= FORMAT_VERSION) return;
  throw new Error(
    `${subject} has format ${version}, and this release reads up to ${FORMAT_VERSION}. Use a newer release.`,
  );
}

export async function migrate(tx: Tx, target = FORMAT_VERSION): Promise<void> {
  // Processes that start together take turns.
  await tx.execute(sql`select pg_advisory_xact_lock(${MIGRATION_LOCK})`);
  const version = await formatVersionOf(tx);
  refuseNewerFormat('The database', version);
  if (version >= target) return;
  if (version === 0) await tx.execute(sql`create table database_format as select 0 as version`);
  for (const statement of migrations.slice(version, target).flatMap(({ sql }) => sql)) {
    await tx.execute(sql.raw(statement));
  }
  await tx.execute(sql`update database_format set version = ${target}`);
}
