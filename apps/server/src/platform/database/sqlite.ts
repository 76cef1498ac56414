import { mkdir, open } from 'node:fs/promises';
import { dirname, resolve } from 'node:path';
import { messageOf, Problem } from '@mvm/captions';
import { DatabaseSync, type DatabaseSyncInstance } from '@photostructure/sqlite';
import {
  type DatabaseConnection,
  Kysely,
  sql,
  SqliteAdapter,
  type SqliteDatabase,
  SqliteDialect,
  SqliteDriver,
  type SqliteStatement,
} from 'kysely';
import { drawOnReserve } from '../disk-reserve.ts';
import { giveWay } from '../give-way.ts';
import { migrate, refuseNewerSchema } from './migrate.ts';
import type { Database, Tables } from './tables.ts';

/** An acknowledged write survives a power cut, and what is deleted is overwritten. */
const PRAGMAS = ['journal_mode = WAL', 'synchronous = FULL', 'secure_delete = ON', 'foreign_keys = ON'];

/** The operator's commands write to the file of a running server. */
const LOCK_WAIT_MS = 5000;

/** The code has far fewer, but a list of parameters makes one for each length. */
const MAX_STATEMENTS = 500;

/** Kysely runs SQLite's migrations outside a transaction, where a crash would leave half a schema. */
class AtomicMigrationsAdapter extends SqliteAdapter {
  override get supportsTransactionalDdl(): boolean {
    return true;
  }
}

class Driver extends SqliteDriver {
  constructor(
    private readonly database: DatabaseSyncInstance,
    statements: SqliteDatabase,
  ) {
    super({ database: statements });
  }

  /** SQLite answers without letting go of the thread, so any long run of queries would stop every other meeting. */
  override async acquireConnection(): Promise<DatabaseConnection> {
    await giveWay();
    return super.acquireConnection();
  }

  /** On a full disk SQLite rolls back by itself. Kysely's rollback would then fail, and hide the cause. */
  override async rollbackTransaction(connection: DatabaseConnection): Promise<void> {
    if (this.database.isTransaction) await super.rollbackTransaction(connection);
  }
}

class Dialect extends SqliteDialect {
  constructor(
    private readonly database: DatabaseSyncInstance,
    private readonly statements: SqliteDatabase,
  ) {
    super({ database: statements });
  }

  override createDriver(): SqliteDriver {
    return new Driver(this.database, this.statements);
  }

  override createAdapter(): SqliteAdapter {
    return new AtomicMigrationsAdapter();
  }
}

function compile(database: DatabaseSyncInstance, text: string, dataDir: string): SqliteStatement {
  const statement = database.prepare(text);
  const mayWrite = !/^\s*select\b/i.test(text);
  function withRoom() {
    if (mayWrite) drawOnReserve(dataDir);
    return statement;
  }
  return {
    reader: statement.columns().length > 0,
    all: (parameters) => withRoom().all(...parameters) as unknown[],
    run: (parameters) => withRoom().run(...parameters),
    iterate: (parameters) => statement.iterate(...parameters),
  };
}

/** The driver lets go of the file only once its statements are collected, so the log is written back first. */
function close(database: DatabaseSyncInstance): void {
  try {
    database.exec('pragma busy_timeout = 0; pragma wal_checkpoint(TRUNCATE)');
  } catch {
    // As on a full disk. The log then stays, and is read at the next opening.
  }
  database.close();
}

/** Kysely compiles a statement anew for each query, which takes longer than running most of them. */
function reusingStatements(database: DatabaseSyncInstance, dataDir: string): SqliteDatabase {
  const statements = new Map<string, SqliteStatement>();
  return {
    close: () => close(database),
    prepare(text) {
      const statement = statements.get(text) ?? compile(database, text, dataDir);
      if (statements.size < MAX_STATEMENTS) statements.set(text, statement);
      return statement;
    },
  };
}

function problemOf(error: unknown, file: string): Problem {
  if (error instanceof Problem) return error;
  if (/is not a database|malformed/.test(messageOf(error))) {
    return new Problem(`The database ${file} is damaged. Restore it from a backup, or move it away to start afresh.`);
  }
  return new Problem(
    `Can't write to the data folder ${dirname(file)} (${messageOf(error)}). Make it writable, or set MVM_DATA_DIR to another.`,
  );
}

export const databaseFile = (dataDir: string): string => resolve(dataDir, 'mvm.sqlite');

/** Opens the database, creating it for its owner's eyes only, and brings its schema up to date. */
export async function openSqlite(dataDir: string): Promise<Database> {
  const file = databaseFile(dataDir);
  let db: Database | undefined;
  try {
    await mkdir(dirname(file), { recursive: true, mode: 0o700 });
    drawOnReserve(dataDir);
    await (await open(file, 'a', 0o600)).close();
    const database = new DatabaseSync(file, { timeout: LOCK_WAIT_MS });
    db = new Kysely<Tables>({ dialect: new Dialect(database, reusingStatements(database, dataDir)) });
    await refuseNewerSchema(db, file);
    for (const pragma of PRAGMAS) database.exec(`pragma ${pragma}`);
    await migrate(db);
    return db;
  } catch (error) {
    await db?.destroy();
    throw problemOf(error, file);
  }
}

/** Deleted rows live on in the write-ahead log until it is emptied. False if another process's reading prevents that. */
export async function emptyLog(db: Database): Promise<boolean> {
  const { rows } = await sql<{ busy: number }>`pragma wal_checkpoint(TRUNCATE)`.execute(db);
  return rows[0]?.busy === 0;
}
