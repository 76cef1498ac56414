import type { LanguageCode } from '@mvm/protocol';
import { counted } from '../../languages/patterns.ts';
import type { NumberWords } from '../../languages/row.ts';
import { RULES } from '../../languages/rules.ts';

export const HAN_DIGITS = '〇一二三四五六七八九';
const HANGUL_DIGITS = counted('일 이 삼 사 오 육 칠 팔 구');
const EASTERN_UNITS: NumberWords = {
  10: '十|십',
  100: '百|백',
  1e3: '千|천',
  1e4: '万|萬|만',
  1e8: '億|亿|억',
  1e12: '兆|조',
};
/** Straight after a figure. Each also means other things, such as metres and watts. */
export const LETTER_UNITS: Record<string, number> = { k: 1e3, w: 1e4, m: 1e6, b: 1e9 };

export interface Numeral {
  value: number;
  isUnit: boolean;
}

const entriesOf = (words: NumberWords, isUnit: boolean) =>
  Object.entries(words).flatMap(([value, list]) =>
    list.split('|').map((word): [string, Numeral] => [word, { value: Number(value), isUnit }]),
  );

/** The words for numbers that a language's text may hold. */
export function numeralsOf(language: LanguageCode): Map<string, Numeral> {
  const { numbers = {}, units } = RULES[language].numerals;
  const digits = [numbers, HANGUL_DIGITS].flatMap((words) => entriesOf(words, false));
  const multipliers = [units, EASTERN_UNITS].flatMap((words) => entriesOf(words, true));
  return new Map([...digits, ...multipliers]);
}

export const decimalMarkOf = (language: LanguageCode): string =>
  (0.5).toLocaleString(language, { numberingSystem: 'latn' }).charAt(1);

/** Whether a text ends with one of a row's words. */
export const endsWith = (text: string, words?: string): boolean =>
  !!words && new RegExp(`(?<![a-z])(?:${words}) ?$`, 'i').test(text);
