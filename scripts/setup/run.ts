import { spawn, type SpawnOptions } from 'node:child_process';
import { once } from 'node:events';
import { join } from 'node:path';
import { fileURLToPath } from 'node:url';

export const ROOT = fileURLToPath(new URL('../..', import.meta.url));

/** One of the installed packages' programs. */
export const tool = (name: string): string => join(ROOT, 'node_modules', '.bin', name);

/** Runs a program to its end, and tells whether it succeeded. By default all that it prints goes to standard error. */
export async function succeeds(program: string, args: string[], options: SpawnOptions = {}): Promise<boolean> {
  const child = spawn(program, args, { cwd: ROOT, stdio: ['ignore', 2, 2], ...options });
  const stop = () => child.kill();
  process.once('exit', stop);
  try {
    await once(child, 'exit');
    return child.exitCode === 0;
  } catch {
    return false;
  } finally {
    process.off('exit', stop);
  }
}
