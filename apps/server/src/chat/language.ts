import { type LanguageCode, languagesByScript } from '@mvm/protocol';
import { eld } from 'eld/extrasmall';
import { hasWords, withoutAddresses } from './words.ts';

/** In UTF-8, where a Chinese character says about as much as three letters. The detector takes `Hello` for Spanish. */
const SHORTEST_TELLING_BYTES = 7;
/** How far another language's score, out of 1, must pass that of the sender's own. */
const CLEAR_LEAD = 0.1;

const OTHER_SCRIPTS = /[\p{sc=Han}\p{sc=Hiragana}\p{sc=Katakana}\p{sc=Hangul}ー]/gu;
/** Capitals are left out, since names and products turn up in every language. */
const PLAIN_LATIN_WORD = /(?<!\p{sc=Latin})(?=\p{Ll})\p{sc=Latin}{2,}/gu;

/** Leaves out a name such as 田中 from a sentence in Latin letters. */
function inMainScript(text: string): string {
  const count = (pattern: RegExp) => text.match(pattern)?.length ?? 0;
  return count(PLAIN_LATIN_WORD) > count(OTHER_SCRIPTS) ? text.replace(OTHER_SCRIPTS, ' ') : text;
}

/** Which of the meeting's languages a message is in: by its script, then by its words, then by what its sender reads. */
export function languageOfMessage(
  text: string,
  languages: readonly LanguageCode[],
  senderReads: LanguageCode,
): LanguageCode | undefined {
  if (!hasWords(text)) return undefined;
  const words = inMainScript(withoutAddresses(text));
  const candidates = languagesByScript(words, languages);
  if (candidates.length < 2) return candidates[0];

  const isShort = Buffer.byteLength(words.replace(/\P{L}/gu, '')) < SHORTEST_TELLING_BYTES;
  if (isShort && candidates.includes(senderReads)) return senderReads;
  const scores = eld.detect(words).getScores();
  const scoreOf = (language: LanguageCode) => (scores[language] ?? 0) + (language === senderReads ? CLEAR_LEAD : 0);
  return candidates.reduce((best, language) => (scoreOf(language) > scoreOf(best) ? language : best));
}
