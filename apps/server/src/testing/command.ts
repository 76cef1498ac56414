import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { text } from 'node:stream/consumers';
import { fileURLToPath } from 'node:url';
import { onTestFinished } from 'vitest';

const MAIN = fileURLToPath(new URL('../main.ts', import.meta.url));

/** Runs the command as npm would if it were typed in `folder`. Its models are missing, so none is fetched. */
export function startMvm(folder, args, settings = {}) {
  const env = {
    ...Object.fromEntries(Object.entries(process.env).filter(([name]) => !name.startsWith('MVM_'))),
    INIT_CWD: folder,
    MVM_PORT: '0',
    MVM_DATA_DIR: 'kept',
    MVM_RECOGNIZER: './no-model',
    MVM_TRANSLATOR: 'none',
    ...settings,
  };
  const child = spawn(process.execPath, ['--import', 'tsx', MAIN, ...args], { env });
  onTestFinished(() => void child.kill('SIGKILL'));
  return child;
}

export async function runMvm(folder, args, settings?) {
  const child = startMvm(folder, args, settings);
  const [stdout, stderr, [code]] = await Promise.all([text(child.stdout), text(child.stderr), once(child, 'exit')]);
  return { stdout, stderr, code };
}
