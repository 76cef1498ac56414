import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { mkdtemp } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { setTimeout as sleep } from 'node:timers/promises';
import { randomInt } from 'node:crypto';
import { tryPort } from '../../media/livekit/ports.ts';

export const HOST = '127.0.0.1';

const START_LIMIT_MS = 120_000;
const POLL_MS = 50;

/** Both scripts act once their standard input closes, which it also does when this process is killed. */
const RUN = 'exec 3<&0; (read _ <&3; kill -s "$0" $$) >/dev/null 2>&1 & exec "$@"';
const REMOVE = 'read _; rm -rf "$0" || { sleep 2; rm -rf "$0"; }';

export interface Engine {
  url: string;
  /** Crashes it, waits for `meanwhile`, and starts it again with the same port and folder. */
  restart(meanwhile?: () => Promise<unknown>): Promise<void>;
  stop(): Promise<void>;
}

interface Plan {
  url: string;
  command: string[];
  env?: NodeJS.ProcessEnv;
  /** What ends it at once. */
  signal: 'KILL' | 'QUIT';
  /** Rejects until it serves. */
  probe: () => Promise<unknown>;
}

const givenPorts = new Set<number>();

/** Below those that the system gives out by itself, so nothing takes it before the engine does, or during a restart. */
export async function freePort(): Promise<number> {
  const port = randomInt(12_000, 32_000);
  if (givenPorts.has(port)) return freePort();
  givenPorts.add(port);
  return tryPort('tcp', HOST, port).catch(freePort);
}

function runScript(script: string, args: string[], cwd: string, env?: NodeJS.ProcessEnv) {
  const options = { cwd, env: { PATH: process.env.PATH, LC_ALL: 'C', ...env }, detached: true };
  const child = spawn('/bin/sh', ['-c', script, ...args], options);
  const closed = once(child, 'close');
  async function end() {
    child.stdin.destroy();
    await closed;
  }
  return { child, end };
}

/** Resolves, once the engine serves, to the function that ends it. */
async function launch({ command, env, signal, probe }: Plan, folder: string): Promise<() => Promise<void>> {
  const { child, end } = runScript(RUN, [signal, ...command], folder, env);
  let output = '';
  for (const stream of [child.stdout, child.stderr])
    stream.on('data', (text) => (output = `${output}${String(text)}`.slice(-2000)));

  const deadline = performance.now() + START_LIMIT_MS;
  for (;;) {
    try {
      await probe();
      return end;
    } catch (cause) {
      if (child.exitCode !== null || performance.now() > deadline) {
        await end();
        throw new Error(`"${command.join(' ')}" didn't start:\n${output}`, { cause });
      }
      await sleep(POLL_MS);
    }
  }
}

/** Runs an engine in a temporary folder. Neither outlives this process. */
export async function startEngine(prepare: (folder: string) => Promise<Plan>): Promise<Engine> {
  const folder = await mkdtemp(join(tmpdir(), 'mvm-engine-'));
  const removal = runScript(REMOVE, [folder], tmpdir());
  try {
    const plan = await prepare(folder);
    let end = await launch(plan, folder);
    return {
      url: plan.url,
      async restart(meanwhile) {
        await end();
        try {
          await meanwhile?.();
        } finally {
          end = await launch(plan, folder);
        }
      },
      stop: () => end().then(removal.end),
    };
  } catch (error) {
    await removal.end();
    throw error;
  }
}
