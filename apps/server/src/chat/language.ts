import { RULES } from '@mvm/captions';
import { LANGUAGE_CODES, type LanguageCode } from '@mvm/protocol';
import { withoutVerbatim } from '@mvm/protocol/verbatim';
import { languagesByScript } from '@mvm/protocol/writing';
import { japaneseLead } from './han.ts';
import { GREETING, inMainScript } from './main-script.ts';
import { hasWords } from './words.ts';

/** The detector takes `Hello` for Spanish. */
const FEWEST_TELLING_LETTERS = 7;
/** How far another language's score, out of 1, must pass that of the sender's own. */
const CLEAR_LEAD = 0.1;

/** Japanese and Chinese share words such as 了解 and 東京本社, in which the detector sees only the commoner one. */
const FEWEST_TELLING_KANJI = 5;

const isShort = (words: string) =>
  words.replace(/\P{Alphabetic}/gu, '').length <
  (/\p{sc=Han}/u.test(words) ? FEWEST_TELLING_KANJI : FEWEST_TELLING_LETTERS);

/** A phrase that the message is about, as in `What does 「お疲れ様」 mean?` */
const CITED = /「[^「」]{1,10}」|“[^“”]{1,10}”|«[^«»]{1,10}»|"[^"]{1,10}"/gu;

/** Capitalised words inside a sentence, up to the last that has an accent. */
const ACCENTED_NAME = /(?<=[\p{L},] )(?:\p{Lu}\p{Ll}+ )*(?=[A-Za-z]*(?![A-Za-z])\p{sc=Latin})\p{Lu}\p{Ll}+/gu;

/** Nguyễn or Çağrı would outvote a whole sentence. German's nouns look the same, so they stay where little else does. */
function withoutNames(words: string): string {
  const rest = words.replace(ACCENTED_NAME, ' ');
  return isShort(rest) && !GREETING.test(rest) ? words : rest;
}

/** The part of a message that tells its language. */
function wordsOf(text: string, senderReads: LanguageCode): string {
  const prose = withoutVerbatim(text).normalize('NFKC');
  const uncited = prose.replace(CITED, ' ');
  return withoutNames(inMainScript(isShort(uncited) ? prose : uncited, senderReads));
}

async function scoresOf(words: string): Promise<Record<string, number>> {
  // It takes 90 MB, and few meetings need it. Lighter ones misjudge short lines.
  const { eld } = await import('eld/extrasmall');
  return eld.detect(words).getScores();
}

/** The detector knows Indonesian only as Malay. */
const scoreIn = (scores: Record<string, number>, language: LanguageCode) =>
  Math.max(...[language, ...(RULES[language].kin ?? [])].map((code) => scores[code] ?? 0));

/** Even a short message tells its language with one, as `Cảm ơn` does. A name's accent tells nothing. */
const ACCENTED_WORD = /(?<!\p{L})[a-z]*(?![a-z])(?=\p{sc=Latin})\p{Ll}/u;

async function byWords(words: string, candidates: LanguageCode[], senderReads: LanguageCode): Promise<LanguageCode> {
  if (isShort(words) && !ACCENTED_WORD.test(words) && candidates.includes(senderReads)) return senderReads;
  const scores = await scoresOf(words);
  const scoreOf = (language: LanguageCode) => scoreIn(scores, language) + (language === senderReads ? CLEAR_LEAD : 0);
  return candidates.reduce((best, language) => (scoreOf(language) > scoreOf(best) ? language : best));
}

async function japaneseOrChinese(words: string, senderReads: LanguageCode): Promise<LanguageCode> {
  const lead = japaneseLead(words);
  if (Math.abs(lead) > 0.5) return lead > 0 ? 'ja' : 'zh';
  return byWords(words, lead > 0 ? ['ja', 'zh'] : ['zh', 'ja'], senderReads);
}

/** Which of the meeting's languages a message is in: by its script, then by its words, then by what its sender reads. */
export async function languageOfMessage(
  text: string,
  languages: readonly LanguageCode[],
  senderReads: LanguageCode,
): Promise<LanguageCode | undefined> {
  if (!hasWords(text)) return undefined;
  const words = wordsOf(text, senderReads);
  const candidates = languagesByScript(words, languages);
  const mayBeChinese = candidates.includes('ja') && languages.includes('zh') && /\p{sc=Han}/u.test(words);
  if (mayBeChinese) return japaneseOrChinese(words, senderReads);
  return candidates.length < 2 ? candidates[0] : byWords(words, candidates, senderReads);
}

/** Like `languageOfMessage`, for text that may well be in none of the meeting's languages. Undefined if it clearly is. */
export async function languageIfAmong(
  text: string,
  languages: readonly LanguageCode[],
  senderReads: LanguageCode,
): Promise<LanguageCode | undefined> {
  const language = await languageOfMessage(text, languages, senderReads);
  if (!language) return undefined;
  const words = wordsOf(text, senderReads);
  const isInLatinLetters = languagesByScript(words, ['en']).length > 0;
  if (!isInLatinLetters)
    return (await languageOfMessage(text, LANGUAGE_CODES, language)) === language ? language : undefined;
  if (isShort(words)) return language;
  const scores = await scoresOf(words);
  return Math.max(0, ...Object.values(scores)) > scoreIn(scores, language) + CLEAR_LEAD ? undefined : language;
}
