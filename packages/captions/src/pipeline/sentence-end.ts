import type { LanguageCode } from '@mvm/protocol';
import { fullStopOf, RULES } from '../languages/rules.ts';
import { textOf, type Word } from '../recognition/recognizer.ts';
import { sentencesOf } from '../translation/sentences.ts';

/** Whether nothing was said, or nothing but "uh". */
export function isHesitation(text: string, language: LanguageCode = 'en'): boolean {
  const hesitation = new RegExp(`^(?:${RULES[language].hesitations ?? ''})?$`, 'iu');
  return text.split(/[\s.,…、。，]+/u).every((word) => hesitation.test(word));
}

/** After a Chinese character, a dot parts a foreign name. */
const STOP = /(?:(?<![.\p{sc=Han}])\.|(?![.．])\p{Sentence_Terminal})["'”’»」』)）]*$/u;
const CLAUSE_MARK = /[,，、،:;：；؛]["'”’»」』]*$/u;

const goesOn = (text: string, language?: LanguageCode) =>
  !/[?？؟!！]$/u.test(text) && Boolean(language && RULES[language].goesOn.test(text.replace(/\p{P}+$/u, '')));

const hasClosingWord = (text: string, language?: LanguageCode) =>
  Boolean(language && RULES[language].closingWord?.test(text));

/** Whether the words before a pause seem to be a whole sentence. */
export function isComplete(text: string, language: LanguageCode): boolean {
  return (STOP.test(text) || hasClosingWord(text, language)) && !goesOn(text, language);
}

export const endsClause = (text: string, language?: LanguageCode): boolean =>
  CLAUSE_MARK.test(text) && (Boolean(language && RULES[language].particlesEndClauses) || !goesOn(text, language));

export type Boundary = 'sentence' | 'clause';

/** What ends with the first `count` words, given the word after them. */
export function boundaryAfter(words: readonly Word[], count: number, language?: LanguageCode): Boundary | undefined {
  const [last, next] = [words[count - 1], words[count]];
  if (!last || !next) return undefined;
  const text = textOf(words.slice(0, count));
  if (isHesitation(last.text, language)) return undefined;
  // "Dr." and "U.S." end nothing.
  if (STOP.test(text)) return sentencesOf(`${last.text} Next`).length > 1 ? 'sentence' : undefined;
  const isSpacedOff = /[\p{sc=Han}\p{sc=Hiragana}\p{sc=Thai}]$/u.test(text) && /^\s[^\w]/u.test(next.text);
  if (isSpacedOff && hasClosingWord(text, language)) return 'sentence';
  return isSpacedOff || endsClause(text, language) ? 'clause' : undefined;
}

/** With a mark after the last word. As a recogniser's context, one bare line would lead to the next. */
export function punctuated(words: readonly Word[], language?: LanguageCode): Word[] {
  const stop = fullStopOf(language ?? 'en') || ' ';
  return words.map((word, i) =>
    i < words.length - 1 || /\p{P}$/u.test(word.text) ? word : { ...word, text: word.text + stop },
  );
}

/** After a prompt, recognisers often start a sentence in lower case. "iPhone" stays as it is. */
export const capitalised = (text: string, language?: LanguageCode): string =>
  text.replace(/^\p{Ll}(?=\p{Ll}*(?![\p{L}\d]))/u, (letter) => letter.toLocaleUpperCase(language ?? 'en'));
