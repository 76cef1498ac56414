import { type ChildProcess, spawn } from 'node:child_process';
import { once } from 'node:events';
import { mkdir, mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { setTimeout as sleep } from 'node:timers/promises';

/** A browser that hangs must not keep the programs behind it running. */
const PATIENCE_MS = 10_000;

export type Desk = Awaited<ReturnType<typeof newDesk>>;

/** A home folder of its own for a browser and the programs around it. `clear` ends them all, the newest first. */
export async function newDesk() {
  const home = await mkdtemp(join(tmpdir(), 'mvm-browser-'));
  const downloads = join(home, 'Downloads');
  await Promise.all([mkdir(downloads), mkdir(join(home, '.config'))]);
  await writeFile(join(home, '.config/user-dirs.dirs'), `XDG_DOWNLOAD_DIR="${downloads}"\n`);
  const env: Record<string, string> = { PATH: process.env.PATH, LANG: 'C.UTF-8', HOME: home, XDG_RUNTIME_DIR: home };
  const endings: (() => Promise<unknown>)[] = [];

  return {
    downloads,
    env,
    atEnd: (ending: () => Promise<unknown>) => void endings.unshift(ending),
    start(program: string, args: string[]): ChildProcess {
      const child = spawn(program, args, { env, stdio: ['ignore', 'pipe', 'ignore'] });
      const exited = once(child, 'exit');
      endings.unshift(() => (child.kill(), exited));
      return child;
    },
    async clear() {
      for (const ending of endings)
        await Promise.race([ending().catch(() => undefined), sleep(PATIENCE_MS, null, { ref: false })]);
      await rm(home, { recursive: true, force: true, maxRetries: 10 });
    },
  };
}
