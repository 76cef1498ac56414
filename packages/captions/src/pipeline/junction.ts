// Whether speech after a pause goes on with the line before it. Only a reading of both together can tell.
import { distance } from 'fastest-levenshtein';
import { lettersOf, type Recognition, textOf, type Word } from '../recognition/recognizer.ts';
import { endsAfter, LONGEST_LINE_MS } from './line-end.ts';
import type { Passage } from './passage.ts';
import { boundaryAfter, isComplete } from './sentence-end.ts';
import type { Errand, Turns } from './turns.ts';

/** After a longer pause, speech starts a new line whatever it says. */
const LONGEST_PAUSE_MS = 2500;
/** How much of the line is read again. All of one that seemed unfinished is, as half a sentence is heard worse. */
const TAIL_MS = 1000;
/** How much of the pause is kept. The lead-in of the speech after it adds 200 ms. */
const KEPT_PAUSE_MS = 288;
/** Speech of this length shows whether it starts a sentence. */
export const TELLING_MS = 1100;
/** An extended line leaves room for this much more. */
const ROOM_MS = 3000;
/** Speech up to this long may get its language from the words beside it. */
const SCRAP_MS = 2000;
/** A joined reading with fewer letters than this share of either part's has left words out. */
const KEPT_SHARE = { before: 0.95, after: 0.6 };
/** A scrap that was read alone may be out by this many. */
const SCRAP_LETTERS = 3;

const lengthOf = ({ utterance, lineFromMs }: Passage) => utterance.speechEndMs - lineFromMs;

export const isWithinReach = (ended: Passage, nowMs: number): boolean =>
  nowMs - ended.utterance.speechEndMs <= LONGEST_PAUSE_MS && lengthOf(ended) + ROOM_MS <= LONGEST_LINE_MS;

function mayBeOneLanguage(ended: Passage, next: Passage): boolean {
  const [a, b] = [ended.heard.language, next.heard.language];
  if (a && b) return a === b;
  return [ended, next].every((passage) => passage.heard.language ?? lengthOf(passage) <= SCRAP_MS);
}

/** How many of the joined words are from before the pause. Undefined if those of either side were left out. */
function junctionIn(joined: readonly Word[], ...sides: [readonly Word[], readonly Word[]]): number | undefined {
  const [before = '', after = ''] = sides.map((words) => lettersOf(textOf(words)));
  const cuts = Array.from({ length: joined.length + 1 }, (_, count) => {
    const [first, second] = [lettersOf(textOf(joined.slice(0, count))), lettersOf(textOf(joined.slice(count)))];
    return { count, first, second, edits: distance(first, before) + distance(second.slice(0, after.length), after) };
  });
  const { count, first, second } = cuts.reduce((a, b) => (b.edits < a.edits ? b : a));
  const hasFirst = first.length > Math.max(0, KEPT_SHARE.before * before.length - SCRAP_LETTERS);
  const hasSecond = second.length > Math.max(0, KEPT_SHARE.after * after.length - SCRAP_LETTERS);
  return hasFirst && hasSecond ? count : undefined;
}

export type Verdict =
  | { isOneSentence: true; joined: Passage }
  /** `after` has the words after the pause, in the meeting's time. */
  | { isOneSentence: false; after?: Recognition };

const APART: Verdict = { isOneSentence: false };

/** Both must have been read, though `next` may have grown since, and may grow meanwhile. */
export async function join(ended: Passage, next: Passage, turns: Turns, errand: Errand): Promise<Verdict> {
  if (lengthOf(ended) + lengthOf(next) > LONGEST_LINE_MS || !mayBeOneLanguage(ended, next)) return APART;
  const [before, after] = [ended.heard, next.heard];
  const seemedWhole = before.language !== undefined && isComplete(textOf(before.words), before.language);
  const put = () => ended.joinedTo(next, seemedWhole ? TAIL_MS : Infinity, KEPT_PAUSE_MS);
  const known = before.language === after.language ? before.language : undefined;
  // If it fails, both lines still stand.
  const recognition = await turns
    .recognize(() => ({ ...put().sound, ...(known && { language: known }) }), errand)
    .catch(() => undefined);
  errand.signal.throwIfAborted();
  if (!recognition?.language) return APART;

  const joined = put();
  joined.take(recognition);
  const { heard } = joined;
  const count = junctionIn(heard.words, before.words, after.words);
  if (count === undefined) return APART;
  if (endsAfter(heard, count))
    return { isOneSentence: false, after: known && { ...recognition, words: heard.words.slice(count) } };
  // A word in doubt after a comma may well be an answer in another language.
  if (!after.language && boundaryAfter(heard.words, count, heard.language)) return APART;
  joined.extendAfter(count);
  return { isOneSentence: true, joined };
}
