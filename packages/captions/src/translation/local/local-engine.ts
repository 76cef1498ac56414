import { Child } from '../../child/child.ts';
import type { Engine, Job } from '../engine.ts';
import { type Row, takesDirectly } from '../rows.ts';
import type { Load } from '../translator.ts';

export interface ModelSetup {
  path: string;
  threads: number;
}

export interface ModelApi {
  describe(nothing: undefined): { name: string; load: Load } & Pick<Row, 'hubs' | 'languages'>;
  answer(job: Job, signal: AbortSignal): Promise<string | undefined>;
}

/** Far beyond the longest sentence on one slow core. */
const CALL_LIMIT_MS = 60_000;

/** A GGUF model in a child process. */
export async function openLocalEngine(setup: ModelSetup): Promise<Engine> {
  const child = new Child<ModelApi>(new URL('model-process.ts', import.meta.url), {
    setup,
    callLimitMs: CALL_LIMIT_MS,
  });
  await child.start();
  const { name, load, hubs, languages } = await child.call('describe', undefined);
  return {
    name,
    languages,
    modelFor: (pair) => (takesDirectly({ hubs }, pair) ? { load, isPrompted: true } : undefined),
    answer: (job, signal) => child.call('answer', job, signal),
    state: () => child.state,
    close: () => child.close(),
  };
}
