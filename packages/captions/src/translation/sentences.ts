import { type LanguageCode, sentenceGap } from '@mvm/protocol';
import { replaced, verbatimIn } from '@mvm/protocol/verbatim';
import { wordStartsIn } from '../languages/letters.ts';
import { RULES } from '../languages/rules.ts';
import { quantitiesIn } from './amounts/read.ts';
import { weightOf } from './guards/length.ts';
import { apart, spansOf } from './occurrences.ts';

/** In `weightOf`'s letters: about 100 tokens, so that a prompt and its answer fit the model's context. */
export const LONGEST_SENTENCE = 320;

const SENTENCES = new Intl.Segmenter('en', { granularity: 'sentence' });
/** Every language's, since any text may quote another's names. */
const ABBREVIATIONS = Object.values(RULES).flatMap(({ abbreviations }) => abbreviations ?? []);
/** Unicode's rules end a sentence after a title, an initial, a German ordinal, and a question mark in a quotation. */
const FALSE_END = new RegExp(
  String.raw`(^|[\s.(])(\p{Lu}|\p{Ll}|\d\d?|${ABBREVIATIONS.join('|')})\.\s*$|[?!？！。][」』]$`,
  'u',
);

/** They also leave the next sentence's opening bracket with this one, where no space parts them. */
const OPENING = /[「『（“《]+$/;

const AFTER_COMMA = /(?<=[,;:،؛]\s|[、，；])/gu;
/** In `weightOf`'s letters. A shorter part says too little for the guards to judge its translation. */
const SHORTEST_CLAUSE = 8;

/** A rare letter that has no case, and so says nothing of where a sentence ends. */
const HELD = 'ǂ';

/** Lets `cut` see each piece of code, address, file name and English number of several words as one letter. */
function keepingWhole(text: string, cut: (text: string) => string[]): string[] {
  const numbers = quantitiesIn(text, 'en').filter(({ start, end }) => /[\s，]/.test(text.slice(start, end)));
  const spans = apart([...verbatimIn(text), ...numbers, ...spansOf(new RegExp(HELD, 'g'), text)]);
  const held = spans.map(({ start, end }) => text.slice(start, end));
  return cut(replaced(text, spans, () => HELD)).map((part) => part.replaceAll(HELD, () => held.shift() ?? ''));
}

const placesOf = (pattern: RegExp, text: string) => [...text.matchAll(pattern)].map(({ index }) => index);
const cutAt = (text: string, cut: number): [string, string] => [text.slice(0, cut).trim(), text.slice(cut).trim()];
const fromMiddle = (text: string, cut: number) => Math.abs(cut - text.length / 2);
const middlemost = (text: string, cuts: number[]) => cuts.sort((a, b) => fromMiddle(text, a) - fromMiddle(text, b))[0];
const nearMiddle = (text: string, cuts: number[]) =>
  middlemost(
    text,
    cuts.filter((cut) => fromMiddle(text, cut) < text.length * 0.3),
  );

function cutBetweenClauses(text: string, language: LanguageCode): string[] {
  const [commas = [], conjunctions = []] = [AFTER_COMMA, RULES[language].clauseStart ?? AFTER_COMMA].map((pattern) =>
    placesOf(pattern, text).filter((cut) => cutAt(text, cut).every((part) => weightOf(part) >= SHORTEST_CLAUSE)),
  );
  const cut = nearMiddle(text, commas) ?? middlemost(text, [...commas, ...conjunctions]);
  return cut === undefined ? [] : cutAt(text, cut);
}

/** Cuts in two between clauses, never inside one, which could part a verb from its negation. */
export function clausesOf(text: string, language: LanguageCode): string[] | undefined {
  const clauses = keepingWhole(text, (held) => cutBetweenClauses(held, language));
  return clauses.length > 0 ? clauses : undefined;
}

/** Cuts near the middle: at a comma if there is one, else between words, else anywhere. */
function halves(text: string): [string, string] {
  const nearest = (cuts: number[]) => nearMiddle(text, cuts);
  const cut =
    nearest(placesOf(AFTER_COMMA, text)) ??
    nearest(placesOf(/\s/g, text)) ??
    nearest(wordStartsIn(text)) ??
    Array.from(text)
      .slice(0, Array.from(text).length / 2)
      .join('').length;
  return cutAt(text, cut);
}

const shortened = (text: string): string[] =>
  weightOf(text) > LONGEST_SENTENCE || text.length > 2 * LONGEST_SENTENCE ? halves(text).flatMap(shortened) : [text];

function cutIntoSentences(line: string): string[] {
  const sentences: string[] = [];
  for (const { segment } of SENTENCES.segment(line)) {
    const last = sentences.pop() ?? '';
    if (FALSE_END.test(last)) sentences.push(last + segment);
    else sentences.push(last.replace(OPENING, ''), (OPENING.exec(last)?.[0] ?? '') + segment);
  }
  return sentences.flatMap((sentence) => shortened(sentence.trim())).filter(Boolean);
}

/** The sentences of one line. Small models drop the last of several, so each is translated by itself. */
export const sentencesOf = (line: string): string[] => keepingWhole(line, cutIntoSentences);

export const joinedIn = (language: LanguageCode, sentences: string[]): string => sentences.join(sentenceGap(language));
