import { Child } from '../../child/child.ts';
import type { Engine, Job } from '../engine.ts';
import { type Row, takesDirectly } from '../rows.ts';
import type { Load } from '../translator.ts';

export interface ModelSetup {
  path: string;
  threads: number;
}

export interface ModelApi {
  describe(nothing: undefined): { name: string; load: Load } & Pick<Row, 'hubs'>;
  answer(job: Job, signal: AbortSignal): Promise<string | undefined>;
}

/** Far beyond the longest sentence on one slow core. */
const CALL_LIMIT_MS = 60_000;

/** Asked in a child, because a faulty driver can crash the process that loads it. */
export async function hasGpu(): Promise<boolean> {
  const entry = new URL('gpu-process.ts', import.meta.url);
  const child = new Child<{ hasGpu(nothing: undefined): boolean }>(entry, { setup: {}, callLimitMs: CALL_LIMIT_MS });
  try {
    await child.start();
    return await child.call('hasGpu', undefined);
  } catch {
    return false;
  } finally {
    await child.close();
  }
}

/** A GGUF model in a child process. */
export async function openLocalEngine(setup: ModelSetup): Promise<Engine> {
  const child = new Child<ModelApi>(new URL('model-process.ts', import.meta.url), {
    setup,
    callLimitMs: CALL_LIMIT_MS,
  });
  await child.start();
  const { name, load, hubs } = await child.call('describe', undefined);
  return {
    name,
    modelFor: (pair) => (takesDirectly({ hubs }, pair) ? { load, isPrompted: true } : undefined),
    answer: (job, signal) => child.call('answer', job, signal),
    state: () => child.state,
    close: () => child.close(),
  };
}
