import { createHash } from 'node:crypto';
import { readdirSync } from 'node:fs';
import { stat } from 'node:fs/promises';
import { basename, extname, join, resolve } from 'node:path';
import { cachePath } from '../../downloads/cache-path.ts';
import { cached } from '../../downloads/cached.ts';
import { impostorAt } from '../../downloads/impostor.ts';
import { unpack } from '../../downloads/unpack.ts';
import { messageOf, Problem } from '../../problem.ts';
import { type NamedFile, namedFiles } from './file-names.ts';

/** A copy of Mozilla's storage has its files four folders down. The limit also ends a loop of links. */
const DEEPEST_FOLDER = 5;

function pathsUnder(folder: string, depth = 0): string[] {
  let entries;
  try {
    entries = readdirSync(folder, { withFileTypes: true });
  } catch {
    // A link to a file, or a folder that is not ours to read, such as lost+found.
    return [folder];
  }
  return entries
    .filter(({ name }) => !name.startsWith('.'))
    .flatMap((entry) => {
      const path = join(folder, entry.name);
      return entry.isFile() || depth === DEEPEST_FOLDER ? [path] : pathsUnder(path, depth + 1);
    });
}

export const filesUnder = (folder: string): NamedFile[] => namedFiles(pathsUnder(resolve(folder)).sort());

/** The path of the file's content. A packed one is unpacked into the cache, since the folder may be read-only. */
export async function readyToRead({ path, isPacked }: NamedFile): Promise<string> {
  const impostor = await impostorAt(path).catch((error: unknown) => {
    throw new Problem(`Can't read ${path} (${messageOf(error)}).`);
  });
  if (impostor) throw new Problem(`${path} is ${impostor}, not the file itself. Download it from Mozilla's storage.`);
  if (!isPacked) return path;
  const { size, mtimeMs } = await stat(path);
  const key = createHash('sha256').update(`${path} ${size} ${mtimeMs}`).digest('hex').slice(0, 16);
  return cached(cachePath('unpacked', key, basename(path, extname(path))), async (tempPath) => {
    if (!(await unpack(path, tempPath))) throw new Problem(`${path} is cut short or damaged. Download it again.`);
  });
}
