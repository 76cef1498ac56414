import { randomUUID } from 'node:crypto';
import { Readable } from 'node:stream';
import { text } from 'node:stream/consumers';
import { messageOf, Problem } from '@mvm/captions';
import { sql } from 'kysely';
import { connect } from '../../platform/cluster/connections.ts';
import type { DatabaseOptions } from '../../platform/database/database.ts';
import { type FileStoreOptions, openFileStore } from '../../platform/file-store/open.ts';
import { withDatabase } from '../operator/database.ts';

export function checkDatabase(options: DatabaseOptions): Promise<string> {
  const query = options.databaseUrl
    ? sql<{ engine: string }>`select 'PostgreSQL ' || current_setting('server_version') as engine`
    : sql<{ engine: string }>`select 'SQLite ' || sqlite_version() as engine`;
  return withDatabase(options, async (db) => (await query.execute(db)).rows[0]?.engine ?? '', { mustExist: false });
}

/** A server's start only lists the bucket, which a key that may not write can do too. */
export async function checkFileStore(options: FileStoreOptions): Promise<string> {
  const [place, setting] = options.s3Url ? ['the bucket', 'MVM_S3_URL'] : ['the data folder', 'MVM_DATA_DIR'];
  const store = await openFileStore(options);
  const key = `doctor-${randomUUID()}`;
  try {
    await store.put(key, Readable.from([Buffer.from(key)]));
    const stored = await store.get(key);
    const isSame = stored && (await text(stored)) === key;
    await store.delete(key);
    if (!isSame) throw new Error('what was written did not come back');
  } catch (error) {
    throw new Problem(
      `Can't keep a file in ${place} (${messageOf(error)}). Allow writing, reading and deleting there, or correct ${setting}.`,
    );
  }
  return `written, read and deleted in ${place}`;
}

export async function checkValkey(url: string): Promise<string> {
  const { ordered, subscriber, prompt } = await connect(url);
  try {
    const info = await prompt.info();
    if (/^maxmemory_policy:(?!noeviction)/m.test(info))
      throw new Problem(
        'Valkey may discard locks and jobs when its memory is full. Set its maxmemory-policy to noeviction.',
      );
    return new URL(url).host;
  } finally {
    for (const connection of [ordered, subscriber, prompt]) connection.disconnect();
  }
}
