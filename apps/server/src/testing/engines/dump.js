// Prints every row of a database and every object under a prefix. It is plain JavaScript, so that it starts quickly.
import pg from 'pg';
import { S3mini } from 's3mini';

const { databaseUrl, bucket } = JSON.parse(process.argv[2]);

const database = new pg.Client(databaseUrl);
await database.connect();
const tables = await database.query('select tablename from pg_tables where schemaname = current_schema');
for (const { tablename } of tables.rows) {
  const { rows } = await database.query(`select * from "${tablename}"`);
  process.stdout.write(rows.flatMap(Object.values).join('\n'));
}
await database.end();

const store = new S3mini(bucket);
for (const { Key } of await store.listObjects('/', bucket.prefix)) process.stdout.write(await store.getObject(Key));
