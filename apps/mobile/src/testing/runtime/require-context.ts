import { readdirSync, readFileSync } from 'node:fs';
import { join, sep } from 'node:path';

/** Metro's `require.context`, in the one form that the app uses: lazy, over JSON. */
export function lazyContext(from: string, folder: string, recursive: boolean, pattern: RegExp) {
  const root = join(from, folder);
  const keys = readdirSync(root, { recursive, encoding: 'utf8' })
    .map((name) => `./${name.replaceAll(sep, '/')}`)
    .filter((key) => pattern.test(key));
  const load = async (key: string) => ({ default: JSON.parse(readFileSync(join(root, key), 'utf8')) });
  return Object.assign(load, { keys: () => keys });
}
