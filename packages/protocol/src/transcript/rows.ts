import { splitGraphemes } from 'unicode-segmenter/grapheme';

/** The usual limit of a subtitle's row. A Chinese, Japanese or Korean character counts as two. */
export const ROW_WIDTH = 42;

const WIDE = /[\u1100-\u115f\u2e80-\ud7a3\uf900-\ufaff\uff00-\uff60]/g;
const UNSPACED = /[\u0e00-\u0eff\u3000-\u9fff\uff00-\uffef]/;
const NEVER_FIRST = /^[\s\p{Pe}\p{Pf}.,:;!?%…。、，．：；！？％・ーぁぃぅぇぉっゃゅょァィゥェォッャュョ々ๆฯ]/u;
const NEVER_LAST = /[\p{Ps}\p{Pi}\p{Sc}\u0e40-\u0e44]$/u;
const ENDS_CLAUSE = /[.,:;!?…。、，；！？،؟।] ?$/;

/** How far from an even share a row may be, to end at a better place. */
const BREAK_COST = { clause: 0, space: 8, word: 12, beforeHiragana: 24, afterNumber: 24 };

export const widthOf = (text: string): number => text.length + (text.match(WIDE)?.length ?? 0);

let segmenter: Intl.Segmenter | undefined;

/** Hermes has no dictionary of words, so there a row may end at any character. */
function wordsOf(run: string): string[] {
  if (typeof Intl.Segmenter !== 'function') return [...splitGraphemes(run)];
  segmenter ??= new Intl.Segmenter('und', { granularity: 'word' });
  return Array.from(segmenter.segment(run), ({ segment }) => segment);
}

const holdsTogether = (before: string, after: string) =>
  NEVER_FIRST.test(after) || NEVER_LAST.test(before) || (/[!-~]$/.test(before) && /^[!-~]/.test(after));

function joined(parts: Iterable<string>, belongsTo: (before: string, after: string) => boolean): string[] {
  const pieces: string[] = [];
  for (const part of parts) {
    const before = pieces.at(-1);
    if (before !== undefined && belongsTo(before, part)) pieces[pieces.length - 1] = before + part;
    else pieces.push(part);
  }
  return pieces;
}

/** The pieces between which a row may end, each with its following space. None is wider than a row. */
function piecesOf(text: string): string[] {
  const words = (text.match(/\S+ ?/g) ?? []).flatMap((run) => (UNSPACED.test(run) ? wordsOf(run) : run));
  return joined(words, holdsTogether).flatMap((piece) =>
    widthOf(piece.trimEnd()) > ROW_WIDTH ? joined(splitGraphemes(piece), (_, after) => after === ' ') : piece,
  );
}

function costOfBreak(before = '', after = ''): number {
  if (ENDS_CLAUSE.test(before)) return BREAK_COST.clause;
  if (/\d ?$/.test(before)) return BREAK_COST.afterNumber;
  if (before.endsWith(' ')) return BREAK_COST.space;
  return /^[\u3041-\u309f]/.test(after) ? BREAK_COST.beforeHiragana : BREAK_COST.word;
}

/** One line of text, ready to be set in rows. */
export interface Wrappable {
  fewestRows: number;
  /** `count` rows of similar width, or fewer if the text has too few words. It must be at least `fewestRows`. */
  rows(count: number): string[];
}

export function wrappable(text: string): Wrappable {
  const pieces = piecesOf(text);
  const starts = [0];
  for (const piece of pieces) starts.push((starts.at(-1) ?? 0) + widthOf(piece));
  const width = (from: number, to: number) =>
    (starts[to] ?? 0) - (starts[from] ?? 0) - (pieces[to - 1]?.endsWith(' ') ? 1 : 0);

  /** Where a row from this piece can end, nearest first. */
  function endsFrom(from: number): number[] {
    const ends = [from + 1];
    for (let to = from + 2; to <= pieces.length && width(from, to) <= ROW_WIDTH; to++) ends.push(to);
    return ends;
  }

  const needed = new Map<number, number>();
  const rowsNeededFrom = (from: number) => needed.get(from) ?? 0;
  for (let from = pieces.length - 1; from >= 0; from--) {
    needed.set(from, 1 + rowsNeededFrom(Math.max(...endsFrom(from))));
  }

  function rows(count: number): string[] {
    const set: string[] = [];
    for (let from = 0, left = Math.min(count, pieces.length); left > 0; left--) {
      const share = width(from, pieces.length) / left;
      const cost = (to: number) => Math.abs(width(from, to) - share) + costOfBreak(pieces[to - 1], pieces[to]);
      const to = endsFrom(from)
        .filter((end) => rowsNeededFrom(end) < left && pieces.length - end >= left - 1)
        .reduce((best, end) => (cost(end) < cost(best) ? end : best));
      set.push(pieces.slice(from, to).join('').trim());
      from = to;
    }
    return set;
  }

  return { fewestRows: rowsNeededFrom(0), rows };
}
