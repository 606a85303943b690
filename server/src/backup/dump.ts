import { sql } from 'drizzle-orm';

import type { Tx } from '../db/database';
import { formatVersionOf, migrate, refuseNewerFormat } from '../db/format';

const ROWS_PER_PAGE = 2000;

export interface Page {
  table: string;
  rows: object[];
}

/** A whole database in a form that both kinds can load. A table comes after those it refers to. */
export interface Dump {
  version: number;
  pages: AsyncIterable<Page>;
}

async function tablesInOrder(tx: Tx): Promise<string[]> {
  const tables = await tx.rows<{ name: string; parents: string[] }>(`
    select relname as name, (
      select coalesce(json_agg(parent.relname), '[]') from pg_constraint
      join pg_class parent on parent.oid = confrelid where conrelid = own.oid and parent.oid <> own.oid
    ) as parents
    from pg_class own
    where relnamespace = 'public'::regnamespace and relkind = 'r' and relname <> 'database_format'
    order by name`);
  const withParents = (name: string): string[] => [
    ...(tables.find((table) => table.name === name)?.parents ?? []).flatMap(withParents),
    name,
  ];
  return [...new Set(tables.flatMap(({ name }) => withParents(name)))];
}

/** All but the columns that the database works out by itself. */
async function writableColumns(tx: Tx, table: string) {
  const columns = await tx.rows<{ name: string }>(
    `select attname as name from pg_attribute where attrelid = quote_ident($1)::regclass
      and attnum > 0 and not attisdropped and attgenerated = '' order by attnum`,
    [table],
  );
  return sql.join(
    columns.map(({ name }) => sql.identifier(name)),
    sql`, `,
  );
}

async function* pagesOf(tx: Tx): AsyncIterable<Page> {
  for (const table of await tablesInOrder(tx)) {
    const own = sql`select ${await writableColumns(tx, table)} from ${sql.identifier(table)}`;
    await tx.execute(sql`declare dump cursor for select to_json(own) as row from (${own}) own`);
    for (;;) {
      const page = await tx.rows<{ row: object }>(`fetch ${ROWS_PER_PAGE} from dump`);
      if (page.length === 0) break;
      yield { table, rows: page.map(({ row }) => row) };
    }
    await tx.execute(sql`close dump`);
  }
}

/** One moment of the database, even while servers write to it. It must open the transaction. */
export async function readDump(tx: Tx): Promise<Dump> {
  await tx.execute(sql`set transaction isolation level repeatable read, read only`);
  // A role that may see only some rows then fails, rather than making a partial backup.
  await tx.execute(sql`set local row_security = off`);
  const version = await formatVersionOf(tx);
  if (version === 0) throw new Error('The database is empty. Check DATA_DIR and DATABASE_URL.');
  return { version, pages: pagesOf(tx) };
}

/** Fills an empty database, migrates it, and returns its number of accounts. */
export async function loadDump(tx: Tx, { version, pages }: Dump, now: number): Promise<number> {
  refuseNewerFormat('The data', version);
  if ((await formatVersionOf(tx)) !== 0) {
    throw new Error('The target database is in use. Name a new DATA_DIR or an empty database.');
  }
  await migrate(tx, version);
  for await (const { table, rows } of pages) {
    const name = sql.identifier(table);
    const columns = await writableColumns(tx, table);
    await tx.execute(
      sql`insert into ${name} (${columns}) select ${columns}
        from json_populate_recordset(null::${name}, ${JSON.stringify(rows)}::json)`,
    );
  }
  await migrate(tx);

  // Devices may hold changes made after the backup, or after an earlier restore of it. A position
  // taken from the clock is past all of those, so every device syncs again from the start.
  const position = sql`greatest("changeSeq" + 1, ${now * 1000}::bigint)`;
  await tx.execute(sql`update users set "changeSeq" = ${position}, "oldestCursor" = ${position}`);
  await tx.execute(sql`delete from removals`);
  const [accounts] = await tx.rows<{ count: number }>('select count(*)::int from users');
  return accounts?.count ?? 0;
}
