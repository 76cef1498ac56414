import type { LanguageCode } from '@mvm/protocol';
import type { Span } from '@mvm/protocol/verbatim';
import { HAN_DIGITS, LETTER_UNITS, type Numeral, numeralsOf } from './numerals.ts';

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
const HAN_FIGURE = `[${HAN_DIGITS}两兩零]?[点點][${HAN_DIGITS}零]+(?=[万萬亿億])|[${HAN_DIGITS}两兩]+`;
/** Words that start with a unit's character, among them kilometres and kilograms. */
const NO_UNIT = '千[葉克米瓦卡焦帕赫伏代]|百[貨货分科]|万[博歳全能圣]|만[큼나들약]';
const SPOKEN_DIGITS = 'zero one two three four five six seven eight nine'.split(' ');
const SPOKEN_DECIMALS = `point(?: (?:${SPOKEN_DIGITS.join('|')}|\\d+)\\b)+`;
const LETTER = String.raw`(?<=\d)[kwmb](?![a-z\d])|(?<=\d )[km](?=[€$£])`;

function compile(language: LanguageCode) {
  const { words, and, joins } = numeralsOf(language);
  const listed = [...words.keys()].sort((a, b) => b.length - a.length).join('|');
  // A full stop that ends the sentence is no part of "Mio.".
  const word = `(?!${NO_UNIT})(?:${listed.replaceAll('.', '\\.(?= .)')})${joins ? '' : '(?!(?<=[a-z])[a-z])'}`;
  const pattern = `(?<figure>${FIGURE})|(?<han>${HAN_FIGURE})|(?<decimals>${SPOKEN_DECIMALS})|${word}|(?<letter>${LETTER})`;
  return {
    words,
    pattern: new RegExp(pattern, 'gi'),
    gap: new RegExp(`^(?:[ 零-]?|[ -]?${and}[ -]?|, | ?[多余餘个個])$`, 'i'),
    decimalMark: (0.5).toLocaleString(language)[1],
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
    numerals.replace(/./g, (one) =>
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
    const digits = word
      .split(' ')
      .map((digit) => (SPOKEN_DIGITS.includes(digit) ? SPOKEN_DIGITS.indexOf(digit) : digit));
    return { kind: 'word', isUnit: false, value: Number(digits.join('').replace('point', '.')) };
  }

  let end = 0;
  return Array.from(text.matchAll(rules.pattern), (match) => {
    const gap = text.slice(end, match.index);
    end = match.index + match[0].length;
    return { ...read(match), start: match.index, end, gap: rules.gap.test(gap) ? gap : undefined };
  });
}
