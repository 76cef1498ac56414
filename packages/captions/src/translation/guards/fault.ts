import type { Job } from '../engine.ts';
import { prefilled, withoutTerms } from '../wordings.ts';
import { isOutOfProportion, isTooLong } from './length.ts';
import { isLooping } from './loop.ts';
import { changesNumbers } from './numbers.ts';
import { isEcho, isInWrongScript, startsAsEcho, withoutBorrowed } from './script.ts';

export type Fault = 'length' | 'script' | 'echo' | 'loop' | 'numbers';

/** Why `answer` can't be a translation of the job's text, if that shows without knowing what either means. */
export function faultOf(job: Job, answer: string): Fault | undefined {
  const text = prefilled(job);
  // The host's wordings are right in whatever script, and may be all that was said.
  const [said, written] = withoutTerms(job, answer);
  const isOnlyTerms = written !== answer && !/\p{L}/u.test(written);
  if (isOutOfProportion(text, answer)) return 'length';
  if (!isOnlyTerms && isInWrongScript(withoutBorrowed(said, written), job.to)) return 'script';
  if (isEcho(said, written)) return 'echo';
  if (isLooping(text, answer)) return 'loop';
  if (changesNumbers(text, answer)) return 'numbers';
  return undefined;
}

export const passed = (job: Job, answer?: string): string | undefined =>
  answer && !faultOf(job, answer) ? answer : undefined;

/** Whether an answer that starts so is not worth waiting for. */
export function isHopeless(job: Job, start: string): boolean {
  const text = prefilled(job);
  return isTooLong(text, start) || isLooping(text, start) || startsAsEcho(...withoutTerms(job, start));
}
