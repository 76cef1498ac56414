import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { ROOT } from '../../scripts/setup/run.ts';
import { testTranslator } from '../../scripts/test-translator-file.ts';

/** Other MVM_ settings in the developer's shell could open the server up, or aim it at their real data. */
const INHERITED = /^(?!MVM_)|^MVM_(RECOGNIZER|TRANSLATOR|THREADS|FROM_SOURCE|APP_.*)$/;

const { INSTALLED_MVM } = process.env;
const MVM = INSTALLED_MVM ? [INSTALLED_MVM] : [process.execPath, 'scripts/launch.js'];
export const WITHOUT_MODELS = [process.execPath, '--import', 'tsx', 'e2e/support/serve-without-models.ts'];

export interface Server {
  /** `http://localhost:PORT`, unless the settings open it up. */
  url: string;
  dataDir: string;
  readonly pid: number;
  /** Its standard output so far. */
  printed(): string;
  /** Sends a signal, and gives the exit code once it has ended. Its data stays. */
  end(signal: NodeJS.Signals): Promise<number | null>;
  /** Starts it again at the same address, on the same data. */
  startAgain(): void;
  /** Resolves once its latest start has said so. */
  ready(): Promise<unknown>;
  /** Stops it and removes its data. */
  stop(): Promise<void>;
}

async function environment(settings: Record<string, string>): Promise<NodeJS.ProcessEnv> {
  const inherited = Object.fromEntries(Object.entries(process.env).filter(([name]) => INHERITED.test(name)));
  const env = { ...inherited, ...settings };
  return { ...env, MVM_TRANSLATOR: env.MVM_TRANSLATOR || (await testTranslator()) };
}

function launch(env: NodeJS.ProcessEnv, [program = process.execPath, ...args]: string[]) {
  const child = spawn(program, args, { cwd: ROOT, env, stdio: ['ignore', 'pipe', 'inherit'] });
  const endWithTests = () => child.kill();
  process.once('exit', endWithTests);
  const exited = once(child, 'exit').finally(() => process.off('exit', endWithTests));

  let output = '';
  const announced = new Promise<string>((resolve) => {
    child.stdout.on('data', (chunk: Buffer) => {
      output += chunk.toString();
      const url = /^Ready: (.+)\n/m.exec(output)?.[1];
      if (url) resolve(url);
    });
  });
  function failToStart(): never {
    throw new Error(`mvm ended before it was ready (exit code ${child.exitCode}).`);
  }
  return { child, exited, printed: () => output, ready: () => Promise.race([announced, exited.then(failToStart)]) };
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
  const dataDir = await mkdtemp(join(tmpdir(), 'mvm-e2e-'));
  const env = await environment({ MVM_PORT: '0', MVM_DATA_DIR: dataDir, ...settings });

  const command = [...launcher, ...mvm, 'serve'];
  let run = launch(env, command);
  async function end(signal: NodeJS.Signals) {
    run.child.kill(signal);
    await run.exited;
    return run.child.exitCode;
  }
  async function stop() {
    await end('SIGTERM');
    await rm(dataDir, { recursive: true, force: true });
  }
  const url = await run.ready().catch(async (error: unknown) => {
    await stop();
    throw error;
  });

  return {
    url,
    dataDir,
    get pid() {
      return run.child.pid ?? 0;
    },
    printed: () => run.printed(),
    end,
    startAgain: () => void (run = launch({ ...env, MVM_PORT: new URL(url).port }, command)),
    ready: () => run.ready(),
    stop,
  };
}

/** Runs the real `mvm worker`. */
export async function startWorker(settings: Record<string, string>) {
  const { child, exited, ready } = launch(await environment(settings), [...MVM, 'worker']);
  const end = (signal: NodeJS.Signals) => (child.kill(signal), exited);
  await ready();
  return { end, stop: () => end('SIGTERM') };
}
