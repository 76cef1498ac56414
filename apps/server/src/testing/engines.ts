export { startPostgres } from './engines/postgres.ts';
export { startS3 } from './engines/s3.ts';
export { startValkey } from './engines/valkey.ts';
export { hasEngines } from './engines/programs.ts';
