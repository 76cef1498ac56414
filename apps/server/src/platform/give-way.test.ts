import { sql } from 'kysely';
import { expect, onTestFinished, test } from 'vitest';
import { temporaryFolder } from '../testing/test-server.ts';
import { openDatabase } from './database/database.ts';

test('a run of SQLite’s queries lets the event loop turn', async () => {
  const db = await openDatabase({ dataDir: temporaryFolder() });
  onTestFinished(() => db.destroy());
  let hasTurned = false;
  setImmediate(() => (hasTurned = true));
  for (let queries = 0; queries < 100_000 && !hasTurned; queries++) await sql`select 1`.execute(db);
  expect(hasTurned).toBe(true);
});
