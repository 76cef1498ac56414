import { type LanguageCode, sentenceGap } from '@mvm/protocol';
import type { Span } from '@mvm/protocol/verbatim';
import { RULES } from '../../languages/rules.ts';
import { type Currency, nameOf } from './currencies.ts';

export type Edit = Span & { text: string };

const MILLION = 1e6;
const MYRIAD = 1e4;

const takesOf = (number: string, after: string, language: LanguageCode) =>
  /il\p{L}+$/u.test(number) && !!RULES[language].numerals.of?.counted.test(after);

/** As the language's readers write it, and never rounded: 300 million, 2000万, 3 Millionen, 12,345. */
export function writtenIn(language: LanguageCode, value: number): string {
  const format = (number: number, notation?: 'compact') =>
    number.toLocaleString(language, {
      notation,
      compactDisplay: 'long',
      maximumSignificantDigits: 15,
      numberingSystem: 'latn',
    });
  if (value < (RULES[language].numerals.myriads ? MYRIAD : MILLION)) return format(value);
  // Intl gives "1,5 mil millones".
  const isSpanishMilliard = language === 'es' && value >= 1e9 && value < 1e12 && value % MILLION === 0;
  if (isSpanishMilliard) return `${format(value / MILLION)} millones`;
  const compact = format(value, 'compact');
  return /[.,]\d{3}/.test(compact) ? format(value) : compact;
}

/** What stands between a number and the word that it counts. */
function linkOf(number: string, word: string, language: LanguageCode): string {
  if (!takesOf(number, word, language)) return ' ';
  const { word: link = '', elided } = RULES[language].numerals.of ?? {};
  return elided?.test(word) ? ' d’' : ` ${link} `;
}

/** An edit that puts `number` in the place of another, and adds or drops the "de" after it. */
export function rewritten(text: string, { start, end }: Span, number: string, language: LanguageCode): Edit {
  const de = /^ d([ei] |['’])/.exec(text.slice(end))?.[0];
  const hadDe = de && takesOf(text.slice(start, end), text.slice(end + de.length), language);
  const next = end + (hadDe ? de.length : text[end] === ' ' ? 1 : 0);
  return { start, end: next, text: next > end ? number + linkOf(number, text.slice(next), language) : number };
}

export function withCurrency(number: string, value: number, { codes }: Currency, language: LanguageCode): string {
  const [code, other] = codes;
  if (!code || other) return `¥${number}`;
  const name = nameOf(code, language, value);
  return number + (sentenceGap(language) ? linkOf(number, name, language) : '') + name;
}
