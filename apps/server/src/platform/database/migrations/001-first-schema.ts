import { randomUUID } from 'node:crypto';
import { type ColumnDefinitionBuilder, type Kysely, sql } from 'kysely';
import { isPostgres } from '../dialect.ts';

const key = (column: ColumnDefinitionBuilder) => column.primaryKey().notNull();
const required = (column: ColumnDefinitionBuilder) => column.notNull();
const unique = (column: ColumnDefinitionBuilder) => column.notNull().unique();
const ownedBy = (table: string) => (column: ColumnDefinitionBuilder) =>
  column.notNull().references(`${table}.id`).onDelete('cascade');

export async function up(db: Kysely<unknown>): Promise<void> {
  const { schema } = db;
  // Ordered by its bytes, as in SQLite, whatever the database's language.
  const text = isPostgres(db) ? sql`text collate "C"` : 'text';
  const index = (table: string, ...columns: string[]) =>
    schema
      .createIndex([table, ...columns].join('_'))
      .on(table)
      .columns(columns);

  const statements = [
    schema
      .createTable('users')
      .addColumn('id', text, key)
      .addColumn('providerSubject', text, unique)
      .addColumn('displayName', text, required)
      .addColumn('passwordHash', text, required)
      .addColumn('createdAt', text, required)
      .addColumn('disabledAt', text),

    schema
      .createTable('sessions')
      .addColumn('tokenHash', text, key)
      .addColumn('userId', text, ownedBy('users'))
      .addColumn('expiresAt', text, required),
    index('sessions', 'userId'),

    schema
      .createTable('meetings')
      .addColumn('id', text, key)
      .addColumn('code', text, unique)
      .addColumn('title', text, required)
      .addColumn('hostUserId', text, ownedBy('users'))
      .addColumn('startAt', text)
      .addColumn('languages', text, required)
      .addColumn('autoAdmit', 'integer', required)
      .addColumn('everyoneContributes', 'integer', required)
      .addColumn('state', text, required)
      .addColumn('presenterParticipantId', text)
      .addColumn('presentedFile', text, required)
      .addColumn('createdAt', text, required)
      .addColumn('startedAt', text)
      .addColumn('endedAt', text),
    index('meetings', 'hostUserId'),
    index('meetings', 'state'),

    schema
      .createTable('participants')
      .addColumn('id', text, key)
      .addColumn('meetingId', text, ownedBy('meetings'))
      .addColumn('userId', text, (column) => column.references('users.id').onDelete('cascade'))
      .addColumn('displayName', text, required)
      .addColumn('captionLanguage', text, required)
      .addColumn('role', text, required)
      .addColumn('status', text, required)
      .addColumn('micOn', 'integer', required)
      .addColumn('camOn', 'integer', required)
      .addColumn('joinedAt', text, required)
      .addColumn('admittedAt', text)
      .addColumn('leftAt', text),
    index('participants', 'meetingId', 'userId').unique(),

    schema
      .createTable('seatTokens')
      .addColumn('tokenHash', text, key)
      .addColumn('participantId', text, ownedBy('participants'))
      .addColumn('expiresAt', text, required)
      .addColumn('sessionHash', text),
    index('seatTokens', 'participantId'),
    index('seatTokens', 'sessionHash'),

    schema
      .createTable('termLists')
      .addColumn('meetingId', text, (column) => ownedBy('meetings')(column.primaryKey()))
      .addColumn('terms', text, required),

    schema
      .createTable('captionLines')
      .addColumn('meetingId', text, ownedBy('meetings'))
      .addColumn('id', text, required)
      .addColumn('cursor', 'bigint', required)
      .addColumn('firstSentAt', text, required)
      .addColumn('line', text, required)
      .addPrimaryKeyConstraint('captionLines_key', ['meetingId', 'id']),
    index('captionLines', 'meetingId', 'cursor'),

    schema
      .createTable('chatMessages')
      .addColumn('meetingId', text, ownedBy('meetings'))
      .addColumn('id', text, required)
      .addColumn('cursor', 'bigint', required)
      .addColumn('sentAt', text, required)
      .addColumn('message', text, required)
      .addPrimaryKeyConstraint('chatMessages_key', ['meetingId', 'id']),
    index('chatMessages', 'meetingId', 'cursor'),

    schema
      .createTable('sharedFiles')
      .addColumn('id', text, key)
      .addColumn('meetingId', text, ownedBy('meetings'))
      .addColumn('uploaderParticipantId', text, required)
      .addColumn('name', text, required)
      .addColumn('mimeType', text, required)
      .addColumn('sizeBytes', 'integer', required)
      .addColumn('uploadId', text)
      .addColumn('uploadedAt', text, required),
    index('sharedFiles', 'meetingId'),

    schema
      .createTable('storedFiles')
      .addColumn('id', text, key)
      .addColumn('meetingId', text)
      .addColumn('bytes', 'integer', required)
      .addColumn('keepUntil', text),
    index('storedFiles', 'meetingId'),

    schema
      .createTable('sharedNotes')
      .addColumn('meetingId', text, (column) => ownedBy('meetings')(column.primaryKey()))
      .addColumn('contentJson', text, required)
      .addColumn('updatedBy', text)
      .addColumn('updatedAt', text)
      .addColumn('version', 'bigint', required),

    schema
      .createTable('noteSteps')
      .addColumn('meetingId', text, ownedBy('meetings'))
      .addColumn('version', 'bigint', required)
      .addColumn('step', text, required)
      .addPrimaryKeyConstraint('noteSteps_key', ['meetingId', 'version']),

    schema
      .createTable('errorReports')
      .addColumn('id', text, key)
      .addColumn('kind', text, required)
      .addColumn('code', text, required)
      .addColumn('message', text, required)
      .addColumn('at', text, required)
      .addColumn('appVersion', text, required)
      .addColumn('receivedAt', text, required),

    schema
      .createTable('languageRequests')
      .addColumn('id', text, key)
      .addColumn('userId', text, ownedBy('users'))
      .addColumn('language', text, required)
      .addColumn('note', text)
      .addColumn('sentAt', text, required),

    schema.createTable('installation').addColumn('id', text, key).addColumn('recordBytes', 'bigint', required),

    schema.createTable('switches').addColumn('name', text, key),

    schema.createTable('endOrders').addColumn('meetingId', text, (column) => ownedBy('meetings')(column.primaryKey())),
  ];
  for (const statement of statements) await statement.execute();
  await sql`insert into installation values (${randomUUID()}, 0)`.execute(db);
}
