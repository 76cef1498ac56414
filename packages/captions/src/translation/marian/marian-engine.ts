import { Child } from '../../child/child.ts';
import type { Engine, Job } from '../engine.ts';
import { isPair, type Pair } from '../translator.ts';
import type { MarianFiles } from './marian.ts';

export interface MarianApi {
  answer(job: Job, signal: AbortSignal): Promise<string | undefined>;
}

/** Far beyond the longest sentence on a slow core, with the others that may wait before it. */
const CALL_LIMIT_MS = 20_000;
/** Otherwise glibc keeps the large buffers that loading has freed: 25 MB, or 100 MB after building the graphs. */
const FRUGAL = { MALLOC_MMAP_THRESHOLD_: '131072' };

/** One direction's model. A run blocks its thread, so each has a process, whose end also gives all its memory back. */
export async function openMarianEngine(name: string, pair: Pair, files: MarianFiles): Promise<Engine> {
  const entry = new URL('marian-process.ts', import.meta.url);
  const child = new Child<MarianApi>(entry, { setup: files, env: FRUGAL, callLimitMs: CALL_LIMIT_MS });
  await child.start();
  return {
    name,
    modelFor: (asked) => (isPair(asked, pair) ? { load: 'light', isPrompted: false } : undefined),
    answer: (job, signal) => child.call('answer', job, signal),
    state: () => child.state,
    close: () => child.close(),
  };
}
