import { spawnSync } from 'node:child_process';
import { setTimeout as sleep } from 'node:timers/promises';
import { processTree } from '../../bench/processes.ts';
import { activityOf } from '../../packages/captions/src/child/activity.ts';
import type { Server } from './server.ts';

const COMMANDS = {
  LiveKit: 'livekit-server',
  captioner: 'captioner-process',
  recogniser: 'recognizer-process',
  translator: 'model-process',
};

export type Part = keyof typeof COMMANDS;
export const PARTS = Object.keys(COMMANDS) as Part[];

/** Looks among this server's own descendants only. */
export const pidOf = (server: Server, part: Part) =>
  processTree(server.pid).find(({ command }) => command.includes(COMMANDS[part]))?.pid;

/** Those of the processes that still run. One that has ended stays listed, as a zombie, where nothing reaps orphans. */
export const survivorsOf = (processes: { pid: number }[]) =>
  spawnSync('ps', ['-o', 'state=', '-o', 'args=', '-p', processes.map(({ pid }) => pid).join()], { encoding: 'utf8' })
    .stdout.split('\n')
    .filter((line) => /^[^Z]/.test(line));

/** Lets a process work only for a moment now and then, as an overloaded machine would, until the result is called. */
export function slowDown(pid: number): () => Promise<void> {
  let isSlow = true;
  const slowing = (async () => {
    while (isSlow) {
      process.kill(pid, 'SIGSTOP');
      await sleep(500);
      const before = await activityOf(pid, 'main');
      process.kill(pid, 'SIGCONT');
      const awaitsCore = (now) => now?.isBusy && now.processorTime === before.processorTime;
      do await sleep(2);
      while (awaitsCore(await activityOf(pid, 'main')));
    }
  })().catch((error: unknown) => {
    // The process has ended meanwhile.
    if ((error as NodeJS.ErrnoException).code !== 'ESRCH') throw error;
  });
  return () => {
    isSlow = false;
    return slowing;
  };
}
