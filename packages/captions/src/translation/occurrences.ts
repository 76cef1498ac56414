import type { Span } from '@mvm/protocol/verbatim';

const CHARACTERS = new Intl.Segmenter('en', { granularity: 'grapheme' });
/** A letter or digit of writing that parts its words. Korean parts them too, but joins its particles to their ends. */
const SPACED = /(?![\p{scx=Han}\p{scx=Hiragana}\p{scx=Katakana}\p{sc=Hangul}])[\p{L}\p{N}]/u;
const HANGUL = /\p{sc=Hangul}/u;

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

/** Without the differences of case, width and apostrophe. */
export const folded = (text: string): string =>
  text.normalize('NFKC').toLowerCase().replaceAll('’', "'").replace(/\s/g, ' ');

const areBoth = (kind: RegExp, a = '', b = '') => kind.test(a) && kind.test(b);

/** Gives a search of `text`, which finds a wording in any case or width, and never inside a longer word. */
export function searchIn(text: string): (wording: string) => Span[] {
  let plain = '';
  /** For each place between characters in `plain`, the same place in `text`. */
  const places = new Map([[0, 0]]);
  for (const { segment, index } of CHARACTERS.segment(text)) {
    plain += folded(segment);
    places.set(plain.length, index + segment.length);
  }
  const joins = (kind: RegExp, at: number) => areBoth(kind, plain[at - 1], plain[at]);

  return (wording) => {
    const wanted = folded(wording);
    const spans: Span[] = [];
    for (let at = wanted ? plain.indexOf(wanted) : -1; at >= 0; at = plain.indexOf(wanted, at + 1)) {
      const [start, end] = [places.get(at), places.get(at + wanted.length)];
      const isInWord = joins(SPACED, at) || joins(HANGUL, at) || joins(SPACED, at + wanted.length);
      if (start !== undefined && end !== undefined && !isInWord) spans.push({ start, end });
    }
    return spans;
  };
}
