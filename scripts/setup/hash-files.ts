import { createHash } from 'node:crypto';
import { readdirSync, readFileSync, statSync } from 'node:fs';
import { join } from 'node:path';

const NOT_INPUTS = /\/(node_modules|\.[^/]+)$|^apps\/mobile\/(dist|android|ios)$|\.test\.tsx?$/;

/** The files at a path that can go into a build, relative to `root`. */
export function sourceFiles(root: string, path: string): string[] {
  if (NOT_INPUTS.test(path)) return [];
  if (!statSync(join(root, path)).isDirectory()) return [path];
  return readdirSync(join(root, path)).flatMap((name) => sourceFiles(root, `${path}/${name}`));
}

/** Names a build by what goes into it: the files at `paths`, and `settings`. */
export function hashFiles(root: string, paths: string[], settings = ''): string {
  const hash = createHash('sha256').update(settings);
  for (const path of paths.flatMap((each) => sourceFiles(root, each)).sort()) {
    hash.update(`\0${path}\0`).update(readFileSync(join(root, path)));
  }
  return hash.digest('hex').slice(0, 16);
}
