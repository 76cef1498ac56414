import type { Kysely } from 'kysely';

/** `code` stays unique, since SQLite drops a constraint only with its table, and all that cascades from it. */
export async function up({ schema }: Kysely<unknown>): Promise<void> {
  const meetings = schema.alterTable('meetings');
  const statements = [
    meetings.addColumn('formerCode', 'text'),
    meetings.addColumn('repeats', 'text'),
    meetings.addColumn('firstStartAt', 'text'),
    meetings.addColumn('revision', 'integer', (column) => column.notNull().defaultTo(0)),
    meetings.addColumn('requestId', 'text'),
    schema.createIndex('meetings_formerCode').on('meetings').column('formerCode'),
  ];
  for (const statement of statements) await statement.execute();
}
