import { LANGUAGE_CODES, type LanguageCode, languageNamed, LANGUAGES } from '../languages.ts';
import { LANGUAGE_NAMES } from './language-names.ts';

/** What a column holds: the terms themselves, their translations into one language, or nothing of use. */
export type Role = 'term' | LanguageCode | 'ignore';

const WORDS = {
  term: /^(terms?|names?|words?|source|用語|名前|氏名|原文|术语|術語|名称|名稱|姓名|용어|이름|términos?|termes?|begriffe?)$/,
  translation: /^(translations?|target|訳語?|翻訳|翻译|翻譯|译文|번역|traducción|traduction|übersetzung)$/,
  ja: /^(jp|和訳)$/,
  zh: /^(cn|汉语|漢語)$/,
  ignore:
    /^(#|n[or]\.?|id|番号|序号|번호|notes?|remarks?|comments?|description|definition|備考|メモ|説明|备注|備註|说明|비고|설명|notas?|remarques?|anmerkung(en)?)$/,
};
const ALSO_TERMS = /^(word|source|target)$/i;

/** 英語, 英语, 英文 and 英訳 are one name. */
const stem = (name: string) => name.replace(/[語语文訳]$/, '語');

/** What a heading or a label says of its cells. A `translation` leaves the language open. */
export function meaningOf(heading: string): Role | 'translation' | undefined {
  const name = heading.normalize('NFKC').toLowerCase();
  const bare = stem(name.replace(/\(.*\)|[简簡繁][体體]字?/g, '').trim());
  const language = LANGUAGE_CODES.find((code) => LANGUAGE_NAMES[code].split('|').map(stem).includes(bare));
  const word = (['term', 'translation', 'ja', 'zh', 'ignore'] as const).find((kind) => WORDS[kind].test(name));
  return word ?? language ?? languageNamed(name);
}

export const isLanguage = (meaning?: string): meaning is LanguageCode => LANGUAGE_CODES.some((c) => c === meaning);

/** `Japanese = 日本語` says one thing twice, and is a term. */
export const hasTwoHeadings = (cells: string[]): boolean => new Set(cells.map(meaningOf).filter(Boolean)).size > 1;

/** One known heading will do among cells in its own script, which are unlikely to be its translations. */
export function isHeader(cells: string[]): boolean {
  const [known, ...more] = cells.flatMap((cell) => (ALSO_TERMS.test(cell) ? [] : (meaningOf(cell) ?? [])));
  const isOneScript = LANGUAGE_CODES.some((code) => cells.every((cell) => LANGUAGES[code].script.test(cell)));
  return hasTwoHeadings(cells) || (isOneScript && more.length === 0 && (known === 'term' || !!(known && cells[1])));
}
