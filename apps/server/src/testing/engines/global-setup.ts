import { startPostgres, startS3 } from '../engines.ts';

/** Runs one of each engine for a whole project of Vitest. */
export default async function setUp(project) {
  const [postgres, s3] = await Promise.all([startPostgres(), startS3()]);
  project.provide('engines', { postgres: postgres.url, s3: s3.url });
  return () => Promise.all([postgres.stop(), s3.stop()]);
}
