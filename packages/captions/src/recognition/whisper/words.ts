import { toSimplified } from '../../chinese-script.ts';
import { BY_DICTIONARY, wordStartsIn } from '../../languages/letters.ts';
import type { Word } from '../recognizer.ts';
import type { Vocabulary } from './vocabulary.ts';

const INCOMPLETE = '\ufffd';
const UNSPACED = '\\p{sc=Han}\\p{sc=Hiragana}\\p{sc=Katakana}';
const STARTS_WORD = new RegExp(`^[\\s${UNSPACED}「『（]`, 'u');
const ENDS_WORD = new RegExp(`[${UNSPACED}。、，？！][,?!]?$`, 'u');
const HAS_LETTERS = /[\p{L}\p{M}\p{N}]/u;

/** `startsMs` has each token's start, and then the end of the last. A word's time leaves out its punctuation's. */
export function wordsOf(tokens: number[], startsMs: number[], vocabulary: Pick<Vocabulary, 'text'>): Word[] {
  const words: Word[] = [];
  const whole = vocabulary.text(tokens).replaceAll(INCOMPLETE, '');
  const starts = new Set(BY_DICTIONARY.test(whole) ? wordStartsIn(whole) : []);
  for (let from = 0, to = 1, at = 0; to <= tokens.length; to++) {
    const piece = vocabulary.text(tokens.slice(from, to));
    if (piece.endsWith(INCOMPLETE) && to < tokens.length) continue;
    const text = piece.replaceAll(INCOMPLETE, '');
    const [startMs = 0, endMs = startMs] = [startsMs[from], startsMs[to]];
    const last = words.at(-1);
    const isNew =
      STARTS_WORD.test(text) ||
      (starts.has(at) && BY_DICTIONARY.test(text)) ||
      (HAS_LETTERS.test(text) && ENDS_WORD.test(last?.text ?? ''));
    if (!last || (isNew && HAS_LETTERS.test(last.text))) words.push({ text, startMs, endMs });
    else Object.assign(last, { text: last.text + text }, HAS_LETTERS.test(text) && { endMs });
    from = to;
    at += text.length;
  }
  return words;
}

/** Whisper mixes the two Chinese scripts, even within a line. Some characters convert rightly only beside their neighbours. */
export function inSimplified(words: Word[]): Word[] {
  const characters = Array.from(toSimplified(words.map(({ text }) => text).join('')));
  return words.map((word, i) => {
    const count = i < words.length - 1 ? Array.from(word.text).length : characters.length;
    return { ...word, text: characters.splice(0, count).join('') };
  });
}
