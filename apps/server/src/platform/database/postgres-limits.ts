import type pg from 'pg';
import { SECOND_MS } from '../clock.ts';

export const STATEMENT_LIMIT_MS = 30 * SECOND_MS;

/** The second is for a server that has gone silent, and holds locks. */
const LIMITS = ['statement_timeout', 'idle_in_transaction_session_timeout'];

const setLimits = (scope: 'session' | 'local', names = LIMITS) =>
  names.map((name) => `set ${scope} ${name} = ${STATEMENT_LIMIT_MS}`).join('; ');

export type Query = (text: string, values: unknown[]) => Promise<pg.QueryResult>;

/** A pooler answers the start-up itself, with a process id of its own making. */
async function isPooled(client: pg.PoolClient): Promise<boolean> {
  const { rows } = await client.query<{ pid: number }>('select pg_backend_pid() as pid');
  return !('processID' in client) || rows[0]?.pid !== client.processID;
}

/** A pooler may give each transaction another session, so each sets the limits for itself. A lone statement gets one. */
function limitingEachTransaction(client: pg.PoolClient): Query {
  let isInTransaction = false;
  const begin = (text: string) => client.query(`${text}; ${setLimits('local')}`);
  return async (text, values) => {
    if (/^(begin|start transaction)\b/.test(text)) {
      await begin(text);
      isInTransaction = true;
      return { command: 'BEGIN', rows: [], rowCount: null, oid: 0, fields: [] };
    }
    if (isInTransaction) {
      isInTransaction = !/^(commit|rollback)$/.test(text);
      return client.query(text, values);
    }
    await begin('begin');
    const result = await client.query(text, values).catch(async (error: unknown) => {
      // Any other failure ends the connection, and the transaction with it.
      if (error instanceof Error && 'severity' in error && error.severity === 'ERROR') await client.query('rollback');
      throw error;
    });
    await client.query('commit');
    return result;
  };
}

/** Gives the way to query a new connection within the limits. They can't be start-up parameters, which PgBouncer refuses. */
export async function withLimits(client: pg.PoolClient): Promise<Query> {
  if (await isPooled(client)) return limitingEachTransaction(client);
  // One that the operator's URL gives stays as it is.
  const { rows } = await client.query<{ name: string }>("select name from pg_settings where source = 'client'");
  const unset = LIMITS.filter((limit) => !rows.some(({ name }) => name === limit));
  await client.query(setLimits('session', unset));
  return (text, values) => client.query(text, values);
}
