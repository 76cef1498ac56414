import { type Kysely, PostgresIntrospector } from 'kysely';

export const isPostgres = <Tables>(db: Kysely<Tables>): boolean => db.introspection instanceof PostgresIntrospector;
