import { type Finding, messageOf } from '@mvm/captions';
import { EXIT_FAILURE } from '../exit.ts';

const NAME_COLUMNS = 15;

export function report({ name, ok, detail }: Finding): void {
  console.log(`${ok ? 'ok  ' : 'FAIL'}  ${name.padEnd(NAME_COLUMNS)} ${detail}`);
  if (!ok) process.exitCode = EXIT_FAILURE;
}

export function reportFailure(name: string, error: unknown): undefined {
  report({ name, ok: false, detail: messageOf(error) });
}

/** Prints what `attempt` gives or throws, and tells whether it passed. */
export async function check(name: string, attempt: () => Promise<string> | string): Promise<boolean> {
  try {
    report({ name, ok: true, detail: await attempt() });
    return true;
  } catch (error) {
    reportFailure(name, error);
    return false;
  }
}
