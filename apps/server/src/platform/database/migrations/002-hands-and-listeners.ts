import type { ColumnDefinitionBuilder, Kysely } from 'kysely';

const unset = (column: ColumnDefinitionBuilder) => column.notNull().defaultTo(0);

export async function up({ schema }: Kysely<unknown>): Promise<void> {
  const participants = schema.alterTable('participants');
  const statements = [
    schema.alterTable('meetings').addColumn('listenersMuted', 'integer', unset),
    participants.addColumn('handRaisedAt', 'text'),
    participants.addColumn('allowedToSpeak', 'integer', unset),
    participants.addColumn('alsoReads', 'text'),
    participants.addColumn('away', 'integer', unset),
  ];
  for (const statement of statements) await statement.execute();
}
