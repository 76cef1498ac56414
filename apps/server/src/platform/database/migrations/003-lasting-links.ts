import { type ColumnDefinitionBuilder, type Kysely, sql } from 'kysely';
import { isPostgres } from '../dialect.ts';

const required = (column: ColumnDefinitionBuilder) => column.notNull();

/** `code` stays unique, since SQLite drops a constraint only with its table, and all that cascades from it. */
export async function up(db: Kysely<unknown>): Promise<void> {
  const { schema } = db;
  // As in the first schema, with whose columns these are compared.
  const text = isPostgres(db) ? sql`text collate "C"` : 'text';
  const meetings = schema.alterTable('meetings');
  const statements = [
    meetings.addColumn('formerCode', text),
    meetings.addColumn('repeats', text),
    meetings.addColumn('firstStartAt', text),
    meetings.addColumn('formerStartAt', text),
    meetings.addColumn('revision', 'integer', (column) => column.notNull().defaultTo(0)),
    meetings.addColumn('requestId', text),
    schema.createIndex('meetings_formerCode').on('meetings').column('formerCode'),

    ...['admission', 'firstSeatId', 'asksFor', 'declinedLanguages'].map((name) =>
      schema.alterTable('participants').addColumn(name, text),
    ),

    schema
      .createTable('downloadTickets')
      .addColumn('ticketHash', text, (column) => column.primaryKey().notNull())
      .addColumn('tokenHash', text, required)
      .addColumn('meetingId', text, (column) => column.notNull().references('meetings.id').onDelete('cascade'))
      .addColumn('request', text, required)
      .addColumn('expiresAt', text, required),
    schema.createIndex('downloadTickets_meetingId').on('downloadTickets').column('meetingId'),
  ];
  for (const statement of statements) await statement.execute();
}
