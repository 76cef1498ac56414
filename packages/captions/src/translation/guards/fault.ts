import type { Job } from '../engine.ts';
import { isOutOfProportion } from './length.ts';
import { isLooping } from './loop.ts';
import { changesNumbers } from './numbers.ts';
import { isEcho, isInWrongScript } from './script.ts';

export type Fault = 'length' | 'script' | 'echo' | 'loop' | 'numbers';

/** Why `answer` can't be a translation of the job's text, if that shows without knowing what either means. */
export function faultOf({ text, to }: Job, answer: string): Fault | undefined {
  if (isOutOfProportion(text, answer)) return 'length';
  if (isInWrongScript(answer, to)) return 'script';
  if (isEcho(text, answer)) return 'echo';
  if (isLooping(text, answer)) return 'loop';
  if (changesNumbers(text, answer)) return 'numbers';
  return undefined;
}
