import { constants } from 'node:os';

export const EXIT_FAILURE = 1;
export const EXIT_USAGE = 2;
const STOP_SIGNALS = ['SIGINT', 'SIGTERM', 'SIGHUP'] as const;

// Exiting, unlike dying of the signal, runs the handlers that free locks and end children.
let onStopSignal = (signal: (typeof STOP_SIGNALS)[number]): void => process.exit(128 + constants.signals[signal]);

/** Under the 30 s after which Kubernetes and others send SIGKILL. */
const STOP_LIMIT_MS = 20_000;

function giveUpStopping(): never {
  console.error("It didn't stop in time, and was ended.");
  process.exit(EXIT_FAILURE);
}

/** Leaves stopping to the caller, within a limit. Repeats are ignored, since Ctrl-C comes from the terminal and from npm. */
export async function stopRequest(): Promise<void> {
  await new Promise<void>((resolve) => (onStopSignal = () => resolve()));
  setTimeout(giveUpStopping, STOP_LIMIT_MS);
}

const flushed = (stream: NodeJS.WriteStream) => new Promise((resolve) => stream.write('', resolve));

/** Runs a command and ends the process. A `Problem` is one line; any other error is a bug, and keeps its stack. */
export async function runToExit(command: () => Promise<unknown>): Promise<never> {
  for (const signal of STOP_SIGNALS) process.on(signal, () => onStopSignal(signal));
  // The reader has gone, as with `| head`.
  process.stdout.on('error', () => process.exit());
  try {
    await command();
  } catch (error) {
    const { Problem } = await import('@mvm/captions');
    console.error(error instanceof Problem ? error.message : error);
    process.exitCode = EXIT_FAILURE;
  }
  await Promise.all([flushed(process.stdout), flushed(process.stderr)]);
  process.exit();
}
