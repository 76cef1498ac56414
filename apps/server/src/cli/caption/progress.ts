import { clockTime } from '@mvm/protocol/transcript';
import { SECOND_MS } from '../../platform/clock.ts';

/** A file that is done sooner needs no progress, and a log needs no more than this. */
const INTERVAL_MS = 10 * SECOND_MS;

/** Reports on standard error how far a recording has got, in whole lines, which mix safely with the captions. */
export function progressOf(file: string): (heardMs: number, share: number) => void {
  let shownAtMs = Date.now();
  return (heardMs, share) => {
    if (Date.now() - shownAtMs < INTERVAL_MS) return;
    shownAtMs = Date.now();
    console.error(`${file}: ${Math.floor(share * 100)}%, at ${clockTime(heardMs)}`);
  };
}
