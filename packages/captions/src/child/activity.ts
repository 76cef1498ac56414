import { execFile } from 'node:child_process';
import { readdir, readFile } from 'node:fs/promises';
import { promisify } from 'node:util';

/** What the system says that a process is doing. */
export interface Activity {
  /** It is running, or waiting for a core or a disk. */
  isBusy: boolean;
  /** Changes whenever it has run. */
  processorTime: string;
}

/** Whose work counts. A Node process is stuck when its main thread is, however busy a library's threads may be. */
export type Threads = 'main' | 'any';

/** The fields are in proc_pid_stat(5). The name before them may hold spaces and brackets. */
async function readStat(folder: string) {
  const text = await readFile(`${folder}/stat`, 'ascii');
  const fields = text.slice(text.lastIndexOf(')') + 2).split(' ');
  return { state: fields[0], processorTime: fields.slice(11, 13).join() };
}

async function fromProc(pid: number, threads: Threads): Promise<Activity> {
  const { processorTime } = await readStat(threads === 'main' ? `/proc/${pid}/task/${pid}` : `/proc/${pid}`);
  for (const thread of await readdir(`/proc/${pid}/task`)) {
    const { state } = await readStat(`/proc/${pid}/task/${thread}`);
    const counts = threads === 'any' || Number(thread) === pid;
    // A thread that waits for the disk may hold a lock that the others need.
    if (state === 'D' || (state === 'R' && counts)) return { isBusy: true, processorTime };
  }
  return { isBusy: false, processorTime };
}

/** `ps` speaks only of the process as a whole. */
async function fromPs(pid: number): Promise<Activity> {
  const { stdout } = await promisify(execFile)('ps', ['-o', 'state=', '-o', 'time=', '-p', String(pid)]);
  const [state = '', processorTime = ''] = stdout.trim().split(/\s+/);
  return { isBusy: /^[RDU]/.test(state), processorTime };
}

/** Undefined when the system doesn't say. */
export function activityOf(pid: number, threads: Threads): Promise<Activity | undefined> {
  return (process.platform === 'linux' ? fromProc(pid, threads) : fromPs(pid)).catch(() => undefined);
}
