import { type LanguageCode, LANGUAGES } from '@mvm/protocol';
import type { Span } from '@mvm/protocol/verbatim';
import { type Currency, nameOf } from './currencies.ts';

export type Edit = Span & { text: string };

const MILLION = 1e6;
const MYRIAD = 1e4;
const COUNTS_IN_MYRIADS: LanguageCode[] = ['ja', 'zh', 'ko'];
/** French and Spanish put "de" between a million and what it counts, which is a plural and none of these words. */
const COUNTED =
  /^(?!([ldmtsc]es|[nv]os|leurs|dans|sous|vers|sans|mais|plus|moins|après|depuis|puis|aux|l[oa]s|[mts][iu]s|es|est[oa]s|más|menos|tras|antes|después|nuestr[oa]s)(?!\p{L}))(\p{L}+[sx]|[A-Z]{3})(?!\p{L})/u;

const takesDe = (number: string, after: string, language: LanguageCode) =>
  (language === 'fr' || language === 'es') && /ill\p{L}+$/u.test(number) && COUNTED.test(after);

/** As the language's readers write it, and never rounded: 300 million, 2000万, 3 Millionen, 12,345. */
export function writtenIn(language: LanguageCode, value: number): string {
  const format = (number: number, notation?: 'compact') =>
    number.toLocaleString(language, { notation, compactDisplay: 'long', maximumSignificantDigits: 15 });
  if (value < (COUNTS_IN_MYRIADS.includes(language) ? MYRIAD : MILLION)) return format(value);
  // Intl gives "1,5 mil millones".
  const isSpanishMilliard = language === 'es' && value >= 1e9 && value < 1e12 && value % MILLION === 0;
  if (isSpanishMilliard) return `${format(value / MILLION)} millones`;
  const compact = format(value, 'compact');
  return /[.,]\d{3}/.test(compact) ? format(value) : compact;
}

/** What stands between a number and the word that it counts. */
function linkOf(number: string, word: string, language: LanguageCode): string {
  if (!takesDe(number, word, language)) return ' ';
  return language === 'fr' && /^([aeiouéè]|h[aeo][bcmu])/i.test(word) ? ' d’' : ' de ';
}

/** An edit that puts `number` in the place of another, and adds or drops the "de" after it. */
export function rewritten(text: string, { start, end }: Span, number: string, language: LanguageCode): Edit {
  const de = /^ d(e |['’])/.exec(text.slice(end))?.[0];
  const hadDe = de && takesDe(text.slice(start, end), text.slice(end + de.length), language);
  const next = end + (hadDe ? de.length : text[end] === ' ' ? 1 : 0);
  return { start, end: next, text: next > end ? number + linkOf(number, text.slice(next), language) : number };
}

export function withCurrency(number: string, value: number, { codes }: Currency, language: LanguageCode): string {
  const [code, other] = codes;
  if (!code || other) return `¥${number}`;
  const name = nameOf(code, language, value);
  return number + (LANGUAGES[language].spaced ? linkOf(number, name, language) : '') + name;
}
