import { existsSync } from 'node:fs';
import { mkdir, readdir, rename, rm } from 'node:fs/promises';
import { basename, dirname, join } from 'node:path';
import { setTimeout as sleep } from 'node:timers/promises';
import lockfile from 'proper-lockfile';
import { messageOf, Problem } from '../problem.ts';

const HEARTBEAT_MS = 1000;
/** How long a lock may go without a heartbeat once its holder is dead. */
const DEAD_HOLDER_MS = 4000;
/** The same for a living holder, which may block its event loop. Finite, because process ids are reused. */
const LIVING_HOLDER_MS = 120_000;
const POLL_MS = 200;
const DISK_ERRORS = new Set(['EACCES', 'EPERM', 'EROFS', 'ENOSPC', 'EDQUOT', 'ENOTDIR']);

const codeOf = (error: unknown) => (error as NodeJS.ErrnoException | undefined)?.code ?? '';
export const isDiskError = (error: unknown): boolean => DISK_ERRORS.has(codeOf(error));

/** Each maker works in a folder of its own, named by this and its process id. */
const workPrefix = (path: string) => `${path}.making-`;

function isAlive(pid: number): boolean {
  try {
    return process.kill(pid, 0);
  } catch (error) {
    return codeOf(error) === 'EPERM';
  }
}

async function makers(path: string) {
  const prefix = basename(workPrefix(path));
  return (await readdir(dirname(path)))
    .filter((name) => name.startsWith(prefix))
    .map((name) => ({ folder: join(dirname(path), name), alive: isAlive(Number(name.slice(prefix.length))) }));
}

async function lock(path: string): Promise<() => Promise<void>> {
  for (let tries = 1; ; tries++) {
    const stale = (await makers(path)).some(({ alive }) => alive) ? LIVING_HOLDER_MS : DEAD_HOLDER_MS;
    try {
      // Losing the lock only costs double work, since the result arrives by one rename.
      return await lockfile.lock(path, {
        realpath: false,
        stale,
        update: HEARTBEAT_MS,
        onCompromised: () => undefined,
      });
    } catch (error) {
      if (codeOf(error) !== 'ELOCKED') throw error;
    }
    if (tries === DEAD_HOLDER_MS / POLL_MS) console.error(`Waiting for another process to finish ${basename(path)}`);
    await sleep(POLL_MS);
  }
}

const remove = (path: string) => rm(path, { recursive: true, force: true });

type Make = (tempPath: string) => Promise<void>;
type IsThere = (path: string) => boolean | Promise<boolean>;

async function makeUnderLock(path: string, make: Make, isThere: IsThere): Promise<void> {
  await mkdir(dirname(path), { recursive: true });
  const release = await lock(path);
  const folder = `${workPrefix(path)}${process.pid}`;
  try {
    if (await isThere(path)) return;
    for (const maker of await makers(path)) if (!maker.alive || maker.folder === folder) await remove(maker.folder);
    await mkdir(folder);
    const tempPath = join(folder, basename(path));
    await make(tempPath);
    if (!(await isThere(path))) await rename(tempPath, path);
  } finally {
    await remove(folder);
    await release().catch(() => undefined);
  }
}

/**
 * Gives `path`, which `make` first creates (a file or a folder) at `tempPath` if it is missing.
 * One process makes it while others wait, and `path` is either whole or absent. A file that `isThere` rejects
 * is kept until its replacement is ready.
 */
export async function cached(path: string, make: Make, isThere: IsThere = existsSync): Promise<string> {
  try {
    if (!(await isThere(path))) await makeUnderLock(path, make, isThere);
    return path;
  } catch (error) {
    if (!isDiskError(error)) throw error;
    throw new Problem(`Can't write ${path} (${messageOf(error)}). Make room there, or set XDG_CACHE_HOME elsewhere.`);
  }
}
