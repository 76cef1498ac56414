import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { createInterface } from 'node:readline';
import { ROOT } from '../../scripts/setup/run.ts';
import { testTranslator } from '../../scripts/test-translator-file.ts';

/** Other MVM_ settings in the developer's shell could open the server up, or aim it at their real data. */
const INHERITED = /^(?!MVM_)|^MVM_(RECOGNIZER|TRANSLATOR|THREADS|FROM_SOURCE|APP_.*)$/;

const { INSTALLED_MVM } = process.env;
const MVM = INSTALLED_MVM ? [INSTALLED_MVM] : [process.execPath, 'scripts/launch.js'];

export interface Server {
  /** `http://localhost:PORT`, unless the settings open it up. */
  url: string;
  dataDir: string;
  pid: number;
  /** Its standard output so far. */
  printed(): string;
  /** Stops it and removes its data. */
  stop(): Promise<void>;
}

/**
 * Runs the real `mvm serve` on a free port, with an empty data folder and an up-to-date web build. `launcher` is a
 * command that it runs under, and `mvm` is the command itself.
 */
export async function startServer(
  settings: Record<string, string> = {},
  launcher: string[] = [],
  mvm = MVM,
): Promise<Server> {
  const inherited = Object.fromEntries(Object.entries(process.env).filter(([name]) => INHERITED.test(name)));
  const dataDir = await mkdtemp(join(tmpdir(), 'mvm-e2e-'));
  const env: NodeJS.ProcessEnv = { ...inherited, MVM_PORT: '0', MVM_DATA_DIR: dataDir, ...settings };
  env.MVM_TRANSLATOR ||= await testTranslator();

  const [program = process.execPath, ...args] = [...launcher, ...mvm];
  const child = spawn(program, [...args, 'serve'], {
    cwd: ROOT,
    env,
    stdio: ['ignore', 'pipe', 'inherit'],
  });
  let output = '';
  child.stdout.on('data', (chunk: Buffer) => (output += chunk.toString()));
  const exited = once(child, 'exit');
  process.once('exit', () => child.kill());
  async function stop() {
    child.kill();
    await exited;
    await rm(dataDir, { recursive: true, force: true });
  }

  for await (const line of createInterface(child.stdout)) {
    const url = /^Ready: (\S+)$/.exec(line)?.[1];
    if (!url) continue;
    child.stdout.resume();
    return { url, dataDir, pid: child.pid ?? 0, printed: () => output, stop };
  }
  await stop();
  throw new Error(`mvm serve ended before it was ready (exit code ${child.exitCode}).`);
}
