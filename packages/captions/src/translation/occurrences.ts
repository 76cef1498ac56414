import type { LanguageCode } from '@mvm/protocol';
import type { Span } from '@mvm/protocol/verbatim';
import { folded } from '@mvm/protocol/writing';
import { BY_DICTIONARY, WORD_LETTER, wordStartsIn } from '../languages/letters.ts';
import type { Row } from '../languages/row.ts';
import { RULES } from '../languages/rules.ts';

const CHARACTERS = new Intl.Segmenter('en', { granularity: 'grapheme' });
const SPACED = new RegExp(`${WORD_LETTER}|\\d`, 'u');
const HANGUL = /\p{sc=Hangul}/u;
/** In letters. A shorter stem with an ending or a prefix is too often another word. */
const SHORTEST_STEM = { withEnding: 4, withPrefix: 3 };
/** In letters and marks. A Thai dictionary cuts names at random, so it is only asked about terms short enough to turn up by chance. */
const LONGEST_BY_CHANCE = 5;

export const spansOf = (pattern: RegExp, text: string): Span[] =>
  Array.from(text.matchAll(pattern), ({ 0: found, index }) => ({ start: index, end: index + found.length }));

/** In the text's order. Of two that overlap, the one listed first stays. */
export function apart<S extends Span>(spans: readonly S[]): S[] {
  const taken: S[] = [];
  for (const span of spans) {
    if (taken.every(({ start, end }) => end <= span.start || span.end <= start)) taken.push(span);
  }
  return taken.sort((a, b) => a.start - b.start);
}

const areBoth = (kind: RegExp, a = '', b = '') => kind.test(a) && kind.test(b);
const escaped = (text: string) => text.replace(/[\\^$.*+?()[\]{}|]/g, '\\$&');

/** What every form of a word starts with, and a pattern for them all. Газпром only seems to have an ending. */
function formsOf(word: string, endings?: string): { stem: string; pattern: string } {
  const stem = endings ? word.replace(new RegExp(`(?:${endings})$`, 'u'), '') : '';
  return endings && stem.length >= SHORTEST_STEM.withEnding
    ? { stem, pattern: `(?:${escaped(word)}|${escaped(stem)})(?:${endings}|)(?!\\p{L})` }
    : { stem: word, pattern: escaped(word) };
}

/**
 * Gives a search of `text`, which finds a wording in any case or width, and never inside a longer word. Given the text's
 * language, it also finds one that is declined or has a prefix.
 */
export function searchIn(text: string, language?: LanguageCode): (wording: string) => Span[] {
  const { endings, prefixes }: Partial<Row> = language ? RULES[language] : {};
  let plain = '';
  /** For each place between characters in `plain`, the same place in `text`. */
  const places = new Map([[0, 0]]);
  for (const { segment, index } of CHARACTERS.segment(text)) {
    plain += folded(segment);
    places.set(plain.length, index + segment.length);
  }
  const starts = new Set(BY_DICTIONARY.test(text) ? wordStartsIn(text) : []);
  const joins = (kind: RegExp, at: number) => areBoth(kind, plain[at - 1], plain[at]);
  const cutsListedWord = (at: number) => joins(BY_DICTIONARY, at) && !starts.has(places.get(at) ?? -1);
  const followsPrefix = (at: number) =>
    !!prefixes && new RegExp(`(?<!\\p{L})${prefixes}$(?<=\\p{L})`, 'u').test(plain.slice(0, at));

  function isInWord(from: number, to: number): boolean {
    const isPrefixed = () => to - from >= SHORTEST_STEM.withPrefix && followsPrefix(from);
    if ((joins(SPACED, from) && !isPrefixed()) || joins(HANGUL, from) || joins(SPACED, to)) return true;
    return to - from <= LONGEST_BY_CHANCE && (cutsListedWord(from) || cutsListedWord(to));
  }

  return (wording) => {
    const words = folded(wording)
      .split(' ')
      .map((word) => formsOf(word, endings));
    if (!wording || !words.every(({ stem }) => plain.includes(stem))) return [];
    const forms = new RegExp(`(?=(${words.map(({ pattern }) => pattern).join(' ')}))`, 'gu');
    return Array.from(plain.matchAll(forms)).flatMap(({ 1: found = '', index }) => {
      const [start, end] = [places.get(index), places.get(index + found.length)];
      return !found || start === undefined || end === undefined || isInWord(index, index + found.length)
        ? []
        : { start, end };
    });
  };
}
