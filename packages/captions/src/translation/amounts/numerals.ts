import type { LanguageCode } from '@mvm/protocol';

/** The words for each value, with | between them. */
type Words = Record<number, string>;

const counted = (list: string, step = 1, first = 1): Words =>
  Object.fromEntries(list.split(' ').map((words, index) => [first + index * step, words]));
const tens = (list: string) => counted(list, 10, 20);

interface Spelling {
  numbers: Words;
  /** These multiply what stands before them. */
  units: Words;
  /** May stand between two parts of one number. */
  and: string;
  /** The decimal mark, as it is said. */
  point: string;
  zero: string;
  /** Whether its words run together, as in "zweihundert". */
  joins?: boolean;
}

const ENGLISH: Spelling = {
  numbers: {
    0.5: 'half a|half an|and a half',
    ...counted('one|a two three four five six seven eight nine ten eleven twelve thirteen fourteen fifteen sixteen'),
    ...counted('seventeen eighteen nineteen', 1, 17),
    ...tens('twenty thirty forty fifty sixty seventy eighty ninety'),
  },
  units: { 100: 'hundred', 1e3: 'thousand', 1e6: 'million|mil|mn|mln', 1e9: 'billion|bn|bln', 1e12: 'trillion|tn' },
  and: 'and',
  point: 'point',
  zero: 'zero|oh',
};

/** German, French and Spanish count on the long scale, where a "billion" is a million millions. */
const SPELLINGS: Partial<Record<LanguageCode, Spelling>> = {
  de: {
    numbers: {
      0.5: 'eine halbe|einer halben|einhalb',
      1.5: 'anderthalb',
      ...counted('eins|ein|eine|einer zwei drei vier fünf sechs sieben acht neun zehn elf zwölf dreizehn vierzehn'),
      ...counted('fünfzehn sechzehn siebzehn achtzehn neunzehn', 1, 15),
      ...tens('zwanzig dreißig vierzig fünfzig sechzig siebzig achtzig neunzig'),
    },
    units: {
      100: 'hundert',
      1e3: 'tausend|tsd.|tsd',
      1e6: 'million|millionen|mio.|mio',
      1e9: 'milliarde|milliarden|mrd.|mrd',
      1e12: 'billion|billionen|bio.',
    },
    and: 'und',
    point: 'komma',
    zero: 'null',
    joins: true,
  },
  fr: {
    numbers: {
      0.5: 'un demi|et demi',
      ...counted('un|une deux trois quatre cinq six sept huit neuf dix onze douze treize quatorze quinze seize'),
      ...counted('dix-sept dix-huit dix-neuf', 1, 17),
      ...tens('vingt trente quarante cinquante soixante septante quatre-vingt|quatre-vingts nonante'),
    },
    units: {
      100: 'cent|cents',
      1e3: 'mille',
      1e6: 'million|millions',
      1e9: 'milliard|milliards|md|mds|mrd',
      1e12: 'billion|billions',
    },
    and: 'et',
    point: 'virgule',
    zero: 'zéro',
  },
  es: {
    numbers: {
      0.5: 'medio|y medio',
      ...counted('un|uno|una|ún dos|dós tres|trés cuatro cinco seis|séis siete ocho nueve diez|dieci once doce trece'),
      ...counted('catorce quince', 1, 14),
      ...tens('veinte|veinti treinta cuarenta cincuenta sesenta setenta ochenta noventa'),
      500: 'quinientos|quinientas',
      700: 'setecientos|setecientas',
      900: 'novecientos|novecientas',
    },
    units: {
      100: 'cien|ciento|cientos|cientas',
      1e3: 'mil',
      1e6: 'millón|millon|millones',
      1e9: 'millardo|millardos',
      1e12: 'billón|billon|billones',
    },
    and: 'y',
    point: 'coma|punto',
    zero: 'cero',
    joins: true,
  },
};

export const HAN_DIGITS = '〇一二三四五六七八九';
const HANGUL_DIGITS = counted('일 이 삼 사 오 육 칠 팔 구');
const EASTERN_UNITS: Words = {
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

const entriesOf = (words: Words, isUnit: boolean) =>
  Object.entries(words).flatMap(([value, list]) =>
    list.split('|').map((word): [string, Numeral] => [word, { value: Number(value), isUnit }]),
  );

/** The words for numbers that a language's text may hold. Japanese, Chinese and Korean borrow English ones. */
export function numeralsOf(language: LanguageCode) {
  const { numbers, units, ...rest } = SPELLINGS[language] ?? ENGLISH;
  const digits = [numbers, HANGUL_DIGITS].flatMap((words) => entriesOf(words, false));
  const multipliers = [units, EASTERN_UNITS].flatMap((words) => entriesOf(words, true));
  return { words: new Map([...digits, ...multipliers]), ...rest };
}
