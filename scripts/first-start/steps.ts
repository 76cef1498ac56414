import { Problem } from '@mvm/captions';
import { createLogUpdate } from 'log-update';
import { succeeds } from '../setup/run.ts';

export interface Step {
  title: string;
  /** For Node. Each line that it prints is the step's progress. */
  args: string[];
  /** Whether the start goes on if it fails. */
  mayFail?: boolean;
}

const REDRAW_MS = 250;

/** Runs the steps side by side. A terminal shows one row for each, and a log gets a line for each change. */
export async function runSteps(steps: Step[], output: NodeJS.WriteStream = process.stderr): Promise<void> {
  const startedAt = Date.now();
  const elapsed = () => `${Math.round((Date.now() - startedAt) / 1000)} s`;
  const rows: string[] = [];
  const redraw = output.isTTY ? createLogUpdate(output, { showCursor: true }) : undefined;
  const timer = redraw && setInterval(() => redraw([...rows, elapsed()].join('\n')), REDRAW_MS);

  async function run({ title, args, mayFail }: Step, index: number) {
    function show(progress: string) {
      rows[index] = `[${index + 1}/${steps.length}] ${title}: ${progress}`;
      if (!redraw) output.write(`${rows[index]}\n`);
    }
    const unseen: string[] = [];
    function onLine(line: string) {
      if (redraw) unseen.push(line);
      show(line);
    }
    show('started');
    if (await succeeds(process.execPath, args, { onLine })) show(`done after ${elapsed()}`);
    else if (mayFail) show('left for the server to try again');
    else throw new Problem([...unseen, `Step ${index + 1} failed. The next start goes on from there.`].join('\n'));
  }

  try {
    await Promise.all(steps.map(run));
  } finally {
    clearInterval(timer);
    redraw?.(rows.join('\n'));
    redraw?.done();
  }
}
