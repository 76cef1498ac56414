import type { Job } from './engine.ts';

type Answer = (job: Job, signal: AbortSignal) => Promise<string | undefined>;

/** A model's process may be sent several jobs at once, and begins each when the one before has ended. */
export function oneAtATime(answer: Answer): Answer {
  let turn: Promise<unknown> = Promise.resolve();
  return (job, signal) => {
    const answered = turn.then(() => answer(job, signal));
    turn = answered.catch(() => undefined);
    return answered;
  };
}
