import { graphemeSegments } from 'unicode-segmenter/grapheme';
import { thaiWordStarts } from './script-engine';
import type { Sentence } from './sentences';
import { cutToWidth, textWidth } from './text-width';

/** All but the reader's own language is set at this share of the caption's size. */
export const SMALL = 0.7;

/** What a row may not be broken within. Its widths are in ems of the large type. */
export interface Word {
  kind: 'large' | 'foreign' | 'name' | 'note';
  text: string;
  width: number;
  /** Without the space after it. */
  inkWidth: number;
  /** Absent from a name and a note. The key stays the same when only case or punctuation is revised. */
  said?: { key: string; sentence: Sentence };
}

const UNSPACED = String.raw`\p{sc=Han}\p{sc=Hiragana}\p{sc=Katakana}`;
const OPENS = String.raw`\p{Ps}\p{Pi}`;
const NEVER_FIRST = String.raw`\p{Pe}\p{Pf}\p{Po}\p{M}ー々ぁぃぅぇぉっゃゅょァィゥェォッャュョ`;
/** French sets a space inside guillemets and before some marks, as Thai and Hindi may. */
const WORD = new RegExp(
  String.raw`(?:«\s)?[${OPENS}]*(?:-?[^\s${UNSPACED}\p{Ps}、。，-]+-*|\S)[${NEVER_FIRST}]*(?:\s[?!:;»ๆ।][.,]?)*\s?`,
  'gu',
);
const ENDS_UNSPACED = new RegExp(String.raw`[${UNSPACED}\u3000-\u303f\uff00-\uffefー]$`, 'u');

const THAI = /[\u0e01-\u0e4e]/;
/** A letter or digit on each side. The marks for repeating and shortening stay with their word. */
const BETWEEN_WORDS = /^[\p{L}\p{M}\p{N}](?![ๆฯ])[\p{L}\p{N}]/u;

function thaiBreaks(text: string): number[] {
  if (!THAI.test(text)) return [];
  return thaiWordStarts(text).filter((at) => {
    const around = text.slice(Math.max(0, at - 1), at + 1);
    return THAI.test(around) && BETWEEN_WORDS.test(around);
  });
}

/** Thai breaks between words. Chinese and Japanese break between letters, and so does a word that is longer than a row. */
export function splitWords(text: string, rowWidth: number): string[] {
  const spaced = text.trim().replace(/\s+/g, ' ');
  const breaks = new Set([...Array.from(spaced.matchAll(WORD), ({ index }) => index), ...thaiBreaks(spaced)]);
  const words: string[] = [];
  for (const { segment, index } of graphemeSegments(spaced)) {
    words.push(breaks.has(index) ? segment : (words.pop() ?? '') + segment);
  }
  return words.flatMap((word) => (textWidth(word) > rowWidth ? cutToWidth(word, rowWidth) : word));
}

export function wordOf(kind: Word['kind'], text: string, said?: Word['said']): Word {
  const scale = kind === 'large' ? 1 : SMALL;
  return { kind, text, width: textWidth(text) * scale, inkWidth: textWidth(text.trimEnd()) * scale, said };
}

export function wordsOf(sentence: Sentence, rowWidth: number): Word[] {
  const texts = splitWords(sentence.text, rowWidth);
  const counts = new Map<string, number>();
  return texts.map((text, index) => {
    const bare = text.toLowerCase().replace(/[\s\p{P}]/gu, '');
    const count = (counts.get(bare) ?? 0) + 1;
    counts.set(bare, count);
    const space = index === texts.length - 1 && !ENDS_UNSPACED.test(text) ? ' ' : '';
    const said = { key: `${sentence.key} ${bare} ${count}`, sentence };
    return wordOf(sentence.foreign ? 'foreign' : 'large', text + space, said);
  });
}

/** A note stays in one piece if a row can hold it. */
export const wordsOfNote = (note: string, rowWidth: number): Word[] =>
  cutToWidth(`(${note}) `, rowWidth / SMALL).map((text) => wordOf('note', text));

/** Fills rows from the start, so that a word's place depends on nothing after it. */
export function wrap<Piece extends Pick<Word, 'width' | 'inkWidth'>>(words: readonly Piece[], rowWidth: number) {
  const rows: Piece[][] = [];
  let used = Infinity;
  for (const word of words) {
    if (used + word.inkWidth > rowWidth) {
      rows.push([]);
      used = 0;
    }
    rows.at(-1)?.push(word);
    used += word.width;
  }
  return rows;
}

/** One passage by itself, as the text of each row. */
export function rowsOf(text: string, rowWidth: number): string[] {
  const words = splitWords(text, rowWidth).map((word) => wordOf('large', word));
  return wrap(words, rowWidth).map((row) => row.map((word) => word.text).join(''));
}
