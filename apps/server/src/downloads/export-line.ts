import type { Export } from '@mvm/protocol/transcript';
import type { Member } from '../platform/callers.ts';
import { createTurns } from '../platform/turns.ts';

/** All of a member that an export may depend on. */
export type Scope = Pick<Member, 'meetingId' | 'until'>;

/**
 * A crowd saves together at the end, and Android gives up on a download after 10 s of silence. A meeting's exports are
 * written one at a time, to keep few in memory. Those who wait for the same file share one writing of it, and nobody
 * holds more than one place in the line.
 */
export function exportLine<File>(write: (scope: Scope, request: Export) => Promise<File>) {
  const [ofHolder, ofMeeting] = [createTurns(), createTurns()];
  const notBegun = new Map<string, Promise<File>>();

  function shared({ meetingId, until }: Scope, request: Export): Promise<File> {
    const key = JSON.stringify([meetingId, until, request]);
    function begin() {
      // Whoever asks from now on may know of words that this writing misses.
      notBegun.delete(key);
      return write({ meetingId, until }, request);
    }
    // A free turn begins at once, which must be after it is listed.
    const file = notBegun.get(key) ?? Promise.resolve().then(() => ofMeeting(meetingId, begin));
    notBegun.set(key, file);
    return file;
  }

  return (holder: string, scope: Scope, request: Export): Promise<File> =>
    ofHolder(holder, () => shared(scope, request));
}
