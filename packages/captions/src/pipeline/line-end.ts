// Where a line ends: at a pause, or inside speech.
import { type LanguageCode, LANGUAGES } from '@mvm/protocol';
import { RULES } from '../languages/rules.ts';
import { lettersOf, textOf, type Word } from '../recognition/recognizer.ts';
import { boundaryAfter, endsClause, isComplete } from './sentence-end.ts';

/** The pause that ends a line after a sentence that is surely whole, one that seems so, and one that may go on. */
export const SHORTEST_PAUSE_MS = 192;
const USUAL_PAUSE_MS = 288;
const LONGEST_PAUSE_MS = 800;
const SURE_CLOSURE = 0.9;
/** A word or two that the recogniser is unsure of are often the start of a sentence, and clear once the rest is heard. */
const FRAGMENT_MS = 1500;
export const SURE = 0.5;
/** Any fragment gets a full stop, but seldom one as likely as this. */
const LEAST_CLOSURE = { spaced: 0.8, unspaced: 0.6 };

/** From this length a clause's end will do. */
const LONG_LINE_MS = 6000;
/** For a language that runs whole sentences together. */
const LONG_RUN_ON_LINE_MS = 3000;
/** From this length a shorter clause will do, and failing that the longest word, which holds a breath. */
export const LONGEST_LINE_MS = 16_000;
const SHORTEST_CLAUSE_MS = 2500;
/** How far two readings' times for one word may differ. */
const SAME_TIME_MS = 400;

/** A line as it has been heard so far. */
export interface Heard {
  language?: LanguageCode;
  words: readonly Word[];
  confidence: number;
  closure: number;
}

const lengthOf = (words: readonly Word[], count = words.length) =>
  (words[count - 1]?.endMs ?? 0) - (words[0]?.startMs ?? 0);

const isLong = (words: readonly Word[], language?: LanguageCode) =>
  lengthOf(words) >= (language && RULES[language].runsOn ? LONG_RUN_ON_LINE_MS : LONG_LINE_MS);

/** Half a sentence translates badly, so one that isn't known to be whole waits longer. */
export function pauseThatEnds({ language, words, confidence, closure }: Heard): number {
  if (!language) return LONGEST_PAUSE_MS;
  const text = textOf(words);
  if (endsClause(text, language) && isLong(words, language)) return USUAL_PAUSE_MS;
  if (!isComplete(text, language)) return LONGEST_PAUSE_MS;
  if (closure < (LANGUAGES[language].spaced ? LEAST_CLOSURE.spaced : LEAST_CLOSURE.unspaced)) return LONGEST_PAUSE_MS;
  if (lengthOf(words) < FRAGMENT_MS) return confidence < SURE ? LONGEST_PAUSE_MS : USUAL_PAUSE_MS;
  return closure >= SURE_CLOSURE ? SHORTEST_PAUSE_MS : USUAL_PAUSE_MS;
}

/** Whether a line may end after its first `count` words, though speech goes on. */
export function endsAfter({ language, words }: Heard, count: number): boolean {
  const boundary = boundaryAfter(words, count, language);
  return boundary === 'sentence' || (boundary === 'clause' && isLong(words.slice(0, count), language));
}

const isSame = (a: Word, b: Word) =>
  lettersOf(a.text) === lettersOf(b.text) && Math.abs(a.startMs - b.startMs) <= SAME_TIME_MS;

/** Whether an earlier reading had this word too, and some mark after it. */
export const isAgreedEnd = (word: Word, earlier: readonly Word[]): boolean =>
  earlier.some(
    (other, i) => isSame(word, other) && (/\p{P}$/u.test(other.text) || boundaryAfter(earlier, i + 1) !== undefined),
  );

export const isAgreed = (word: Word, earlier: readonly Word[]): boolean => earlier.some((other) => isSame(word, other));

/** The least bad end for a line that has found none, past its first `after` words. */
export function forcedEnd({ language, words }: Heard, after: number): number {
  const counts = words
    .map((_, i) => i)
    .filter((count) => count > after && lengthOf(words, count) >= SHORTEST_CLAUSE_MS);
  const wait = (count: number) => (words[count]?.startMs ?? 0) - (words[count - 1]?.startMs ?? 0);
  const clause = counts.findLast((count) => boundaryAfter(words, count, language));
  return clause ?? counts.toSorted((a, b) => wait(b) - wait(a))[0] ?? words.length;
}
