import type { PostgresPool, PostgresPoolClient } from 'kysely';
import pg from 'pg';
import { SECOND_MS } from '../clock.ts';
import { type Query, STATEMENT_LIMIT_MS, withLimits } from './postgres-limits.ts';

const CONNECTIONS = 10;
const CONNECT_LIMIT_MS = 10 * SECOND_MS;

/** Cursors, counts and sums are all far below 2^53. */
const types = new pg.TypeOverrides();
for (const type of [pg.types.builtins.INT8, pg.types.builtins.NUMERIC]) types.setTypeParser(type, Number);

/** A lost connection also fails its query, if it has one. As an unheard event it would end the process. */
const ignore = () => undefined;

/** One that went silent, or is about to close, would fail the next query too. */
const isStillUsable = (error: unknown) => error instanceof pg.DatabaseError && error.severity === 'ERROR';

function droppedIfBroken(client: pg.PoolClient, limited: Query): PostgresPoolClient {
  let isBroken = false;
  const query = (text: string, values: unknown[]) =>
    limited(text, values).catch((error: unknown) => {
      isBroken ||= !isStillUsable(error);
      throw error;
    });
  return { query: query as unknown as PostgresPoolClient['query'], release: () => client.release(isBroken) };
}

/** Connections that are made as they are needed, so a database that comes back is used again at once. */
export function createPool(url: string): PostgresPool {
  const pool = new pg.Pool({
    connectionString: url,
    application_name: 'mvm',
    types,
    max: CONNECTIONS,
    idleTimeoutMillis: 60 * SECOND_MS,
    connectionTimeoutMillis: CONNECT_LIMIT_MS,
    // For a database that has gone silent.
    query_timeout: STATEMENT_LIMIT_MS + 5 * SECOND_MS,
  });
  pool.on('error', ignore).on('connect', (client) => client.on('error', ignore));

  const queries = new WeakMap<pg.PoolClient, Query>();
  async function connect() {
    const client = await pool.connect();
    try {
      const query = queries.get(client) ?? (await withLimits(client));
      queries.set(client, query);
      return droppedIfBroken(client, query);
    } catch (error) {
      client.release(true);
      throw error;
    }
  }
  return { connect, end: () => pool.end() };
}
