import { type ChildProcessWithoutNullStreams, spawn } from 'node:child_process';

/** Becomes the program, beside a watcher that ends their process group once our end of standard input closes. */
const TETHER = 'exec 3<&0; (read _ <&3; kill -s KILL 0) >/dev/null 2>&1 & exec "$0"';

/**
 * Starts a program that can't outlive this process, even after SIGKILL. Being in a group of its own, it also doesn't
 * get the terminal's Ctrl-C, so we choose when it stops.
 */
export function spawnTethered(program: string, env: NodeJS.ProcessEnv): ChildProcessWithoutNullStreams {
  return spawn('/bin/sh', ['-c', TETHER, program], { env, detached: true });
}
