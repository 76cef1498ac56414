import { LANGUAGE_CODES, type LanguageCode, languagesByScript } from '@mvm/protocol';
import { withoutVerbatim } from '@mvm/protocol/verbatim';
import { inMainScript } from './main-script.ts';
import { hasWords } from './words.ts';

/** The detector takes `Hello` for Spanish. */
const FEWEST_TELLING_LETTERS = 7;
/** How far another language's score, out of 1, must pass that of the sender's own. */
const CLEAR_LEAD = 0.1;

/** Japanese goes without kana only in a phrase such as 資料確認済. */
const LONGEST_KANJI_PHRASE = 10;
/** The commonest characters of Chinese talk that Japanese does without. */
const CHINESE_ONLY = /[们們这這吗嗎呢吧啊你您很没沒请谢说么麼对见问时开]/u;

function japaneseOrChinese(words: string, senderReads: LanguageCode): LanguageCode {
  const isPhrase = (words.match(/\p{sc=Han}/gu)?.length ?? 0) <= LONGEST_KANJI_PHRASE && !CHINESE_ONLY.test(words);
  return isPhrase && senderReads === 'ja' ? 'ja' : 'zh';
}

const isShort = (words: string) => words.replace(/\P{L}/gu, '').length < FEWEST_TELLING_LETTERS;

async function scoresOf(words: string): Promise<Record<string, number>> {
  // It takes 90 MB, and few meetings need it. Lighter ones misjudge short lines.
  const { eld } = await import('eld/extrasmall');
  return eld.detect(words).getScores();
}

async function byWords(words: string, candidates: LanguageCode[], senderReads: LanguageCode): Promise<LanguageCode> {
  if (isShort(words) && candidates.includes(senderReads)) return senderReads;
  const scores = await scoresOf(words);
  const scoreOf = (language: LanguageCode) => (scores[language] ?? 0) + (language === senderReads ? CLEAR_LEAD : 0);
  return candidates.reduce((best, language) => (scoreOf(language) > scoreOf(best) ? language : best));
}

/** Which of the meeting's languages a message is in: by its script, then by its words, then by what its sender reads. */
export async function languageOfMessage(
  text: string,
  languages: readonly LanguageCode[],
  senderReads: LanguageCode,
): Promise<LanguageCode | undefined> {
  if (!hasWords(text)) return undefined;
  const words = inMainScript(withoutVerbatim(text));
  const candidates = languagesByScript(words, languages);
  if (candidates.length < 2) return candidates[0];
  const isInKanji = candidates.includes('ja') && candidates.includes('zh');
  return isInKanji ? japaneseOrChinese(words, senderReads) : byWords(words, candidates, senderReads);
}

/** Like `languageOfMessage`, for text that may well be in none of the meeting's languages. Undefined if it clearly is. */
export async function languageIfAmong(
  text: string,
  languages: readonly LanguageCode[],
  senderReads: LanguageCode,
): Promise<LanguageCode | undefined> {
  const language = await languageOfMessage(text, languages, senderReads);
  if (!language) return undefined;
  const words = inMainScript(withoutVerbatim(text));
  const isInLatinLetters = languagesByScript(words, ['en']).length > 0;
  if (!isInLatinLetters)
    return (await languageOfMessage(text, LANGUAGE_CODES, language)) === language ? language : undefined;
  if (isShort(words)) return language;
  const scores = await scoresOf(words);
  return Math.max(0, ...Object.values(scores)) > (scores[language] ?? 0) + CLEAR_LEAD ? undefined : language;
}
