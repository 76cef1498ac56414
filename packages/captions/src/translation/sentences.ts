import { weightOf } from './guards/length.ts';

/** In `weightOf`'s letters: about 100 tokens, so that a prompt and its answer fit the model's context. */
export const LONGEST_SENTENCE = 320;

const SENTENCES = new Intl.Segmenter('en', { granularity: 'sentence' });
const WORDS = new Intl.Segmenter('en', { granularity: 'word' });
/** Unicode's rules end a sentence after a title, an initial, a German ordinal, and a question mark in a quotation. */
const FALSE_END =
  /(^|[\s.(])(\p{Lu}|Mrs?|Ms|Dra?|Prof|St|Sra?|Mme|Nr|Jr|Gov|Sen|Rep|Gen|Mt|vs|bzw|ca|\p{Ll}|\d\d?)\.\s*$|[?!？！。][」』]$/u;

/** They also leave the next sentence's opening bracket with this one, where no space parts them. */
const OPENING = /[「『（“《]+$/;

/** Cuts near the middle: at a comma if there is one, else between words, else anywhere. */
export function halves(text: string): [string, string] {
  const middle = text.length / 2;
  const nearest = (cuts: number[]) =>
    cuts
      .filter((cut) => Math.abs(cut - middle) < middle * 0.6)
      .sort((a, b) => Math.abs(a - middle) - Math.abs(b - middle))[0];
  const cut =
    nearest([...text.matchAll(/[,;:]\s|[、，；]/g)].map(({ index }) => index + 1)) ??
    nearest([...text.matchAll(/\s/g)].map(({ index }) => index)) ??
    nearest([...WORDS.segment(text)].map(({ index }) => index)) ??
    Array.from(text)
      .slice(0, Array.from(text).length / 2)
      .join('').length;
  return [text.slice(0, cut).trim(), text.slice(cut).trim()];
}

const shortened = (text: string): string[] =>
  weightOf(text) > LONGEST_SENTENCE || text.length > 2 * LONGEST_SENTENCE ? halves(text).flatMap(shortened) : [text];

/** The sentences of one line. Small models drop the last of several, so each is translated by itself. */
export function sentencesOf(line: string): string[] {
  const sentences: string[] = [];
  for (const { segment } of SENTENCES.segment(line)) {
    const last = sentences.pop() ?? '';
    if (FALSE_END.test(last)) sentences.push(last + segment);
    else sentences.push(last.replace(OPENING, ''), (OPENING.exec(last)?.[0] ?? '') + segment);
  }
  return sentences.flatMap((sentence) => shortened(sentence.trim())).filter(Boolean);
}
