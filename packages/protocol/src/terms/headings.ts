import { LANGUAGE_CODES, type LanguageCode, LANGUAGES } from '../languages.ts';
import { languageNamed } from '../writing/names.ts';

/** What a column holds: the terms themselves, their translations into one language, or nothing of use. */
export type Role = 'term' | LanguageCode | 'ignore';

const WORDS = {
  term: /^(terms?|names?|words?|source|用語|名前|氏名|原文|术语|術語|名称|名稱|姓名|용어|이름|términos?|termes?|begriffe?|termos?|termin[eiy]?|термины?|istilah|thuật ngữ|คําศัพท์|terim|(ال)?مصطلح|शब्द)$/,
  translation:
    /^(translations?|target|訳語?|翻訳|翻译|翻譯|译文|번역|traducción|traduction|übersetzung|tradução|traduzione|перевод|terjemahan|bản dịch|คําแปล|çeviri|(ال)?ترجمة|अनुवाद|vertaling|tłumaczenie|översättning)$/,
  ja: /^(jp|和訳)$/,
  zh: /^(cn|汉语|漢語)$/,
  ignore:
    /^(#|n[or]\.?|id|番号|序号|번호|notes?|remarks?|comments?|description|definition|備考|メモ|説明|备注|備註|说明|비고|설명|notas?|remarques?|anmerkung(en)?)$/,
};
const ALSO_TERMS = /^(word|source|target)$/i;

/** What a heading says of its cells. A `translation` leaves the language open. `id` is Indonesian among `languages`. */
export function meaningOf(heading: string, languages: readonly LanguageCode[] = []): Role | 'translation' | undefined {
  const name = heading.normalize('NFKC').toLowerCase();
  const word = (['term', 'translation', 'ja', 'zh', 'ignore'] as const).find((kind) => WORDS[kind].test(name));
  return languages.find((code) => code === name) ?? word ?? languageNamed(name);
}

/** With no other heading beside it, `IT` or `Hi` is likelier a word than a language that the meeting lacks. */
export function meaningAlone(heading: string, languages: readonly LanguageCode[]): ReturnType<typeof meaningOf> {
  const meaning = meaningOf(heading, languages);
  const isStrangeCode = isLanguage(meaning) && !languages.includes(meaning) && /^[A-Z][A-Za-z]$/.test(heading);
  return isStrangeCode ? undefined : meaning;
}

export const isLanguage = (meaning?: string): meaning is LanguageCode => LANGUAGE_CODES.some((c) => c === meaning);

/** `Japanese = 日本語` says one thing twice, and is a term. */
export const hasTwoHeadings = (cells: string[]): boolean =>
  new Set(cells.map((cell) => meaningOf(cell)).filter(Boolean)).size > 1;

/** One known heading will do among cells in its own script, which are unlikely to be its translations. */
export function isHeader(cells: string[], languages: readonly LanguageCode[]): boolean {
  const [known, ...more] = cells.flatMap((cell) =>
    ALSO_TERMS.test(cell) ? [] : (meaningAlone(cell, languages) ?? []),
  );
  const isOneScript = LANGUAGE_CODES.some((code) => cells.every((cell) => LANGUAGES[code].script.test(cell)));
  return hasTwoHeadings(cells) || (isOneScript && more.length === 0 && (known === 'term' || !!(known && cells[1])));
}
