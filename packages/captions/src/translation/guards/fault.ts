import { verbatimIn } from '@mvm/protocol/verbatim';
import type { Job } from '../engine.ts';
import { standIn } from '../stand-ins.ts';
import { prefilled, withoutTerms } from '../wordings.ts';
import { isOutOfProportion, isTooLong } from './length.ts';
import { isLooping } from './loop.ts';
import { changesNumbers } from './numbers.ts';
import { isEcho, isInWrongScript, startsAsEcho, withoutBorrowed } from './script.ts';

export type Fault = 'length' | 'script' | 'echo' | 'loop' | 'numbers';

/** With a short name for each address and file name, whose length, script and digits say nothing of a translation. */
function withoutCopied(job: Job, answer: string): [Job, string] {
  const copied = verbatimIn(job.text).map(({ start, end }) => job.text.slice(start, end));
  const shortened = (text: string) =>
    copied
      .toSorted((a, b) => b.length - a.length)
      .reduce((rest, part, index) => rest.replaceAll(part, standIn(index)), text);
  return [{ ...job, text: shortened(job.text) }, shortened(answer)];
}

/** Why an answer can't be a translation of the job's text, if that shows without knowing what either means. */
export function faultOf(whole: Job, wholeAnswer: string): Fault | undefined {
  const [job, answer] = withoutCopied(whole, wholeAnswer);
  const text = prefilled(job);
  // The host's wordings are right in whatever script, and may be all that was said.
  const [said, written] = withoutTerms(job, answer);
  const isOnlyTerms = written !== answer && !/\p{L}/u.test(written);
  if (isOutOfProportion(text, answer)) return 'length';
  if (!isOnlyTerms && isInWrongScript(withoutBorrowed(said, written, job.from), job.to)) return 'script';
  if (isEcho(said, written)) return 'echo';
  if (isLooping(text, answer)) return 'loop';
  if (changesNumbers({ ...job, text }, answer)) return 'numbers';
  return undefined;
}

export const passed = (job: Job, answer?: string): string | undefined =>
  answer && !faultOf(job, answer) ? answer : undefined;

/** Whether an answer that starts so is not worth waiting for. */
export function isHopeless(job: Job, start: string): boolean {
  const text = prefilled(job);
  return isTooLong(text, start) || isLooping(text, start) || startsAsEcho(...withoutTerms(job, start));
}
