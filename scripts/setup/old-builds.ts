import { readdir, rm, stat, utimes } from 'node:fs/promises';
import { join } from 'node:path';

/** A server goes on using the build that it started with, so some earlier ones stay. */
const KEPT_BUILDS = 5;

export const markUsed = (build: string): Promise<void> => utimes(build, new Date(), new Date());

export async function dropOldBuilds(folder: string): Promise<void> {
  const paths = (await readdir(folder)).filter((name) => !name.includes('.')).map((name) => join(folder, name));
  const builds = await Promise.all(paths.map(async (path) => ({ path, usedAt: (await stat(path)).mtimeMs })));
  for (const { path } of builds.sort((a, b) => b.usedAt - a.usedAt).slice(KEPT_BUILDS)) {
    await rm(path, { recursive: true, force: true });
  }
}
