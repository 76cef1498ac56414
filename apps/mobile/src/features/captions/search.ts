import type { CaptionEntry } from './caption-log';
import { fold } from './fold';
import { readingOf, type Viewer } from './reading';

/** Finds lines by what this viewer sees of them. Each line is folded once, so that a keystroke only compares. */
export function searchFor(viewer: Viewer): (entry: CaptionEntry, folded: string) => boolean {
  const texts = new WeakMap<CaptionEntry, string>();
  const textOf = (entry: CaptionEntry) => {
    // A reader of Traditional characters may well type or paste Simplified ones.
    const views = viewer.convert ? [viewer, { language: viewer.language }] : [viewer];
    const readings = views.map((view) => readingOf(entry, view));
    return fold(readings.flatMap(({ main, original }) => [main.text, original?.text]).join('\n'));
  };
  return (entry, folded) => {
    const text = texts.get(entry) ?? textOf(entry);
    texts.set(entry, text);
    return text.includes(folded);
  };
}

/** The text in pieces, of which the second, fourth and so on are matches. */
export function splitAtMatches(text: string, folded: string): string[] {
  if (!folded) return [text];
  // Folding changes lengths, so each folded unit remembers where its letter began and ended.
  const letters = [...text.matchAll(/[^][\p{M}\u0e33\uff9e\uff9f]*/gu)];
  const units = letters.flatMap(({ 0: letter, index }) =>
    fold(letter)
      .split('')
      .map((unit) => ({ unit, start: index, end: index + letter.length })),
  );
  const haystack = units.map(({ unit }) => unit).join('');
  const pieces: string[] = [];
  let taken = 0;
  for (let at = haystack.indexOf(folded); at >= 0; at = haystack.indexOf(folded, at + folded.length)) {
    const start = Math.max(taken, units[at]?.start ?? taken);
    const end = units[at + folded.length - 1]?.end ?? start;
    pieces.push(text.slice(taken, start), text.slice(start, end));
    taken = end;
  }
  return [...pieces, text.slice(taken)];
}
