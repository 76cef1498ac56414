import { spawn, type SpawnOptions } from 'node:child_process';
import { once } from 'node:events';
import { join } from 'node:path';
import { createInterface } from 'node:readline';
import { fileURLToPath } from 'node:url';

export const ROOT = fileURLToPath(new URL('../..', import.meta.url));

/** One of the installed packages' programs. */
export const tool = (name: string): string => join(ROOT, 'node_modules', '.bin', name);

interface RunOptions extends SpawnOptions {
  /** Takes each line that it prints, on either stream. */
  onLine?: (line: string) => void;
}

/** Runs a program to its end, and tells whether it succeeded. By default all that it prints goes to standard error. */
export async function succeeds(program: string, args: string[], { onLine, ...options }: RunOptions = {}) {
  const output = onLine ? 'pipe' : 2;
  const child = spawn(program, args, { cwd: ROOT, stdio: ['ignore', output, output], ...options });
  for (const stream of [child.stdout, child.stderr]) if (stream && onLine) createInterface(stream).on('line', onLine);
  const stop = () => child.kill();
  process.once('exit', stop);
  try {
    await once(child, 'close');
    return child.exitCode === 0;
  } catch {
    return false;
  } finally {
    process.off('exit', stop);
  }
}
