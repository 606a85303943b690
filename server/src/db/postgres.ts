import { drizzle } from 'drizzle-orm/node-postgres';
import pg from 'pg';

import type { Database, Tx } from './database';

const CONNECTIONS = 10;
const CONNECT_TIMEOUT_MS = 5000;
const QUERY_TIMEOUT_MS = 60_000;
/** Each costs memory in every connection. Statements past this many are planned at each use. */
const MAX_PREPARED = 300;
const AFTER_FAILED_STATEMENT = '25P02';

const statementNames = new Map<string, string>();

function statementName(text: string): string | undefined {
  if (!statementNames.has(text) && statementNames.size < MAX_PREPARED) {
    statementNames.set(text, `s${statementNames.size}`);
  }
  return statementNames.get(text);
}

function txOver(client: pg.Pool | pg.PoolClient): Tx {
  let cause: unknown;
  const rows = async <Row>(text: string, values: unknown[] = []) => {
    const query = { name: statementName(text), text, values, query_timeout: QUERY_TIMEOUT_MS };
    try {
      return (await client.query(query)).rows as Row[];
    } catch (fault) {
      // Statements sent together fail together, and only the first failure says why.
      const isEcho = fault instanceof pg.DatabaseError && fault.code === AFTER_FAILED_STATEMENT;
      if (!isEcho) cause = fault;
      throw cause ?? fault;
    }
  };
  return Object.assign(drizzle(client), { rows });
}

export function openPostgres(connectionString: string): Database {
  const pool = new pg.Pool({
    connectionString,
    max: CONNECTIONS,
    connectionTimeoutMillis: CONNECT_TIMEOUT_MS,
    keepAlive: true,
    pipeline: true,
  });
  // A dropped connection fails the query that uses it. Unheard, these events end the process.
  pool.on('error', () => undefined);
  pool.on('connect', (client) => client.on('error', () => undefined));

  const anyConnection = txOver(pool);
  const byConnection = new WeakMap<pg.PoolClient, Tx>();

  return {
    async transaction(work) {
      const client = await pool.connect();
      const tx = byConnection.get(client) ?? txOver(client);
      byConnection.set(client, tx);
      try {
        // `begin` shares a round trip with the first statement. It fails only with the connection.
        const [, result] = await Promise.all([client.query('begin'), work(tx)]);
        await tx.rows('commit');
        client.release();
        return result;
      } catch (fault) {
        await tx.rows('rollback').then(
          () => client.release(),
          () => client.release(true),
        );
        throw fault;
      }
    },
    statement: async (work) => work(anyConnection),
    close: () => pool.end(),
  };
}
