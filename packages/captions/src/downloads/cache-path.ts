import { isAbsolute, join } from 'node:path';
import envPaths from 'env-paths';

const FOLDER_NAME = 'multilingual-video-meeting';

/** A place in the per-user cache, which holds models and programs that can be fetched again. */
export function cachePath(...parts: string[]): string {
  // env-paths reads XDG_CACHE_HOME on Linux only.
  const chosen = process.env.XDG_CACHE_HOME;
  const root = chosen && isAbsolute(chosen) ? join(chosen, FOLDER_NAME) : envPaths(FOLDER_NAME, { suffix: '' }).cache;
  return join(root, ...parts);
}
