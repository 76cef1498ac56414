import type { LanguageCode } from '@mvm/protocol';
import type { Span } from '@mvm/protocol/verbatim';
import { RULES } from '../../languages/rules.ts';
import { decimalMarkOf, HAN_DIGITS, LETTER_UNITS, type Numeral, numeralsOf } from './numerals.ts';

/** One figure, numeral or word of a number. */
export interface Token extends Span, Numeral {
  kind: 'figure' | 'han' | 'hangul' | 'word' | 'letter';
  /** What stands between this and the token before, if they may belong to one number. */
  gap?: string;
  /** Its other value, if its separator may mean either. */
  otherwise?: number;
}

/** In groups of three, or India's of two, and otherwise with one mark for decimals. */
const FIGURE = String.raw`[1-9]\d{0,2}(?:(?:,\d\d)+(?=,\d{3}))?(?<mark>[,. '’])\d{3}(?:\k<mark>\d{3})*(?!\d)(?:(?!\k<mark>)[.,]\d+)?|\d+(?:[.,]\d+)?`;
/** Without a unit or a currency after it, 三点五 may be a time. */
const HAN_DECIMAL = `(?:[${HAN_DIGITS}两兩零]?[点點][${HAN_DIGITS}零]+|\\d+[点點]\\d+)(?=[万萬亿億元块塊]|[美欧日港][元金币])`;
/** In 两万五一吨, the price ends with 五 and the ton starts with 一. */
const HAN_LAST_DIGIT = `(?<=[百千万萬亿億])[${HAN_DIGITS}](?=[${HAN_DIGITS}两兩](?![十百千万萬亿億]))`;
const HAN_FIGURE = `${HAN_DECIMAL}|${HAN_LAST_DIGIT}|[${HAN_DIGITS}两兩]+`;
/** Words that start with a unit's character, among them kilometres and kilograms. */
const NO_UNIT = '千[葉克米瓦卡焦帕赫伏代]|百[貨货分科]|万[博歳全能圣]|만[큼나들약]';
const LETTER = String.raw`(?<=\d)[kwmb](?![a-z\d])|(?<=\d )[km](?=[€$£])`;
const NEVER = '(?!)';

function compile(language: LanguageCode) {
  const words = numeralsOf(language);
  const { and = NEVER, notUnits = NEVER, spelling } = RULES[language].numerals;
  const { point = NEVER, zero = NEVER, joins } = spelling ?? {};
  const listed = [...words.keys()].sort((a, b) => b.length - a.length).join('|');
  const digits = [...words].flatMap(([word, { value }]) => (/^[1-9]$/.test(String(value)) && word[1] ? word : []));
  // Only after a number, or "at this point one million" would hold a decimal.
  const whole = String.raw`(?<![a-z])(?:${zero}) |(?<=(?:\d|${joins ? '' : '\\b'}(?:${listed})) )`;
  const decimals = String.raw`(?:${whole})(?:${point})(?<decimals>(?: (?:${digits.join('|')}|${zero}|\d+)(?![\w-]))+)`;
  // A full stop that ends the sentence is no part of "Mio.".
  const word = `(?!${NO_UNIT}|${notUnits})(?:${listed.replaceAll('.', '\\.(?= .)')})${joins ? '' : '(?!(?<=[a-z])[a-z])'}`;
  const pattern = `(?<han>${HAN_FIGURE})|(?<figure>${FIGURE})|${decimals}|${word}|(?<letter>${LETTER})`;
  return {
    words,
    pattern: new RegExp(pattern, 'gi'),
    gap: new RegExp(`^(?:[ 零-]?|[ -]?${and}[ -]?|, | ?[多余餘个個])$`, 'i'),
    decimalMark: decimalMarkOf(language),
  };
}
const compiled = new Map<LanguageCode, ReturnType<typeof compile>>();

function figureOf(figure: string, mark: string | undefined, decimalMark?: string): Pick<Token, 'value' | 'otherwise'> {
  const decimal = (text: string) => Number(text.replace(',', '.'));
  if (!mark) return { value: decimal(figure) };
  const value = decimal(figure.replaceAll(mark, ''));
  // Nobody gives three decimals that are all zero, whichever mark their language has for them.
  const mayBeDecimal = mark === decimalMark && /^\d+.\d{3}$/.test(figure) && !figure.endsWith('000');
  return mayBeDecimal ? { value: decimal(figure), otherwise: value } : { value };
}

const hanValueOf = (numerals: string) =>
  Number(
    numerals.replace(/\D/g, (one) =>
      '点點'.includes(one) ? '.' : '两兩'.includes(one) ? '2' : String(Math.max(0, HAN_DIGITS.indexOf(one))),
    ),
  );

const kindOf = (word: string) => (/\p{sc=Han}/u.test(word) ? 'han' : /\p{sc=Hangul}/u.test(word) ? 'hangul' : 'word');

/** Every piece of `text` that could be part of a number, even inside another word. */
export function tokensIn(text: string, language: LanguageCode): Token[] {
  const rules = compiled.get(language) ?? compile(language);
  compiled.set(language, rules);

  function read({ 0: found, groups = {} }: RegExpExecArray): Pick<Token, 'kind' | 'value' | 'isUnit' | 'otherwise'> {
    const word = found.toLowerCase();
    if (groups.figure) return { kind: 'figure', isUnit: false, ...figureOf(found, groups.mark, rules.decimalMark) };
    if (groups.han) return { kind: 'han', isUnit: false, value: hanValueOf(found) };
    if (groups.letter) return { kind: 'letter', isUnit: true, value: LETTER_UNITS[word] ?? 1 };
    if (!groups.decimals) return { kind: kindOf(word), isUnit: false, value: 0, ...rules.words.get(word) };
    const digits = groups.decimals
      .toLowerCase()
      .split(' ')
      .slice(1)
      .map((digit) => (/\d/.test(digit) ? digit : (rules.words.get(digit)?.value ?? 0)));
    return { kind: 'word', isUnit: false, value: Number(`.${digits.join('')}`) };
  }

  let end = 0;
  return Array.from(text.matchAll(rules.pattern), (match) => {
    const gap = text.slice(end, match.index);
    end = match.index + match[0].length;
    return { ...read(match), start: match.index, end, gap: rules.gap.test(gap) ? gap : undefined };
  });
}
