import type { LanguageCode } from '@mvm/protocol';
import type { Span } from '@mvm/protocol/verbatim';
import { WORD_LETTER } from '../../languages/letters.ts';
import { RULES } from '../../languages/rules.ts';

/** A Korean word ends at a space or a particle. */
export const KOREAN_END = '(?:(?![가-힣])|(?=[이입을은의에으과도만씩정짜어쯤밖부까였대당요선치]|인[데가]))';

/** Signs, which may also stand before a number, and everyday words. Rows add their own words, and Intl the formal names. */
const WRITINGS: Record<string, { signs: string; words: string }> = {
  HKD: { signs: 'HK\\$|港[币幣]', words: '港元|HK dollars?' },
  TWD: { signs: 'NT\\$|NTD|新?[台臺][币幣]', words: '台湾ドル|台湾元|(?:NT|Taiwan(?:ese)?) dollars?' },
  USD: {
    signs: '(?:US ?|(?<![a-z]))\\$(?: ?US)?',
    words: `(?:U\\.?S\\.?[ -]|American )?(?:dollars?|d[oó]lar(?:es)?)|bucks|ドル|美金|달러|불${KOREAN_END}`,
  },
  EUR: { signs: '€', words: 'euros?|歐元' },
  GBP: { signs: '£', words: 'pounds? sterling|quid|英鎊' },
  JPY: { signs: 'JP¥', words: `yen(?:e?s)?|日[元圆圓币幣円]|日本円|円(?![滑形周柱])|엔화?${KOREAN_END}` },
  CNY: {
    signs: 'CN¥|RMB|人民[币幣]',
    words: 'yuan(?:e?s)?|renminbi|人民元|元人民[币幣]|元(?![素旦気年件器催锂宇老])|[块塊][钱錢]|위안화?',
  },
  KRW: { signs: '₩', words: `Korean won|wones|ウォン|[韩韓][元币幣圜]|원화?${KOREAN_END}` },
};
/** As in ISO 4217. */
type Code = string;

/** A translation may not change these, but need not be seen to name them. */
const DOUBTFUL: Record<Code, { signs?: string; words: string }> = {
  // Also weights, pieces and a verb.
  GBP: { words: 'pounds?|libras?|livres?|Pfund|ポンド|파운드|[镑鎊]' },
  CNY: { words: '[块塊]' },
  KRW: { words: 'wons?' },
  // Their everyday names are known only in English and at home.
  BRL: { signs: 'R\\$', words: 'reais' },
  RUB: { signs: '₽', words: 'ro?ubles?' },
  IDR: { signs: '\\bRp\\.?', words: 'rupiahs?' },
  VND: { signs: '₫', words: 'dong' },
  THB: { signs: '฿', words: 'baht' },
  TRY: { signs: '₺', words: 'liras?' },
  SAR: { words: 'riyals?' },
  AED: { words: 'dirhams?' },
  INR: { signs: '₹|\\bRs\\.?', words: 'rupees?' },
  PLN: { words: 'zlot(?:ys?|ies)' },
  SEK: { words: 'kron(?:a|or)' },
};

/** With the spans of its sign and its word, each of which takes in the space towards the number. */
export interface Currency {
  /** More than one for ¥ in a language that uses it for both yen and yuan. */
  codes: Code[];
  isDoubtful: boolean;
  spans: Span[];
}

const formats = new Map<string, Intl.NumberFormat>();

function formalNameOf(currency: Code, language: LanguageCode, value: number): string {
  const format =
    formats.get(language + currency) ??
    new Intl.NumberFormat(language, { style: 'currency', currency, currencyDisplay: 'name', minimumFractionDigits: 0 });
  formats.set(language + currency, format);
  return format.formatToParts(value).find(({ type }) => type === 'currency')?.value ?? currency;
}

export const nameOf = (currency: Code, language: LanguageCode, value: number): string =>
  (value === 1 ? undefined : RULES[language].plainCurrencies?.[currency]) ?? formalNameOf(currency, language, value);

const NEVER = '(?!)';
const NOT_IN_WORD = `(?!(?<=${WORD_LETTER})${WORD_LETTER})`;

/** A text may keep the names that these languages have for a currency. */
const LENDERS: LanguageCode[] = ['en', 'ja', 'zh', 'ko'];

function compile(language: LanguageCode) {
  const { currencies = {}, doubtfulCurrencies = {}, numerals } = RULES[language];
  const rowOf = (codes: Code[], signs: string, names: (string | undefined)[], isDoubtful = false) => {
    const words = names.filter(Boolean).join('|') || NEVER;
    const link = `(?:${numerals.of?.word ?? 'de'} |d['’])?`;
    return {
      codes,
      isDoubtful,
      // The patterns that mind word ends take milliseconds to compile, so they are only run where this one matches.
      hint: new RegExp(`${words}|${signs}`, 'iu'),
      before: new RegExp(`(?<!\\d ?)(?:${signs}) ?$`, 'i'),
      after: new RegExp(`^[ -]?(?:[多余] ?)?[块塊]?${link}(?:${words}|(?:${signs})(?!\\d))${NOT_IN_WORD}`, 'iu'),
      anywhere: new RegExp(`${NOT_IN_WORD}(?:${words}|${signs})${NOT_IN_WORD}`, 'iu'),
    };
  };
  const namesOf = (code: Code) => [
    ...new Set([language, ...LENDERS].flatMap((each) => [5, 2, 1].map((count) => formalNameOf(code, each, count)))),
  ];
  return [
    ...Object.entries(WRITINGS).map(([code, { signs, words }]) =>
      rowOf([code], `${signs}|(?<![a-z])${code}`, [...namesOf(code), currencies[code], words]),
    ),
    rowOf(['JPY', 'CNY'], '¥', []),
    ...Object.keys({ ...DOUBTFUL, ...currencies, ...doubtfulCurrencies }).map((code) => {
      const own = code in WRITINGS ? [doubtfulCurrencies[code]] : [...namesOf(code), currencies[code]];
      return rowOf([code], DOUBTFUL[code]?.signs ?? NEVER, [...own, DOUBTFUL[code]?.words], true);
    }),
  ];
}
const compiled = new Map<LanguageCode, ReturnType<typeof compile>>();

function rowsOf(language: LanguageCode) {
  const rows = compiled.get(language) ?? compile(language);
  compiled.set(language, rows);
  return rows;
}

/** Pesos are written with the dollar's sign. */
const PESOS = /^ ?(de )?(pesos?|MXN|ARS|CLP|COP)\b/i;
/** In characters. No currency's name is longer. */
const REACH = 40;

export function currencyAt(text: string, { start, end }: Span, language: LanguageCode): Currency | undefined {
  const [before, after] = [text.slice(Math.max(0, start - REACH), start), text.slice(end, end + REACH)];
  const rows = rowsOf(language);
  const sign = rows.find((row) => row.before.test(before));
  const word = rows.find((row) => row.hint.test(after) && row.after.test(after));
  // A bare 元 only repeats the sign, as in 港币300元, and a word tells which dollar a sign means.
  const row = sign && word?.codes[0] === 'CNY' && sign.codes.length === 1 ? sign : (word ?? sign);
  if (!row || PESOS.test(after)) return undefined;
  const own = row.codes.filter((code) => code === RULES[language].yenSign);
  const spans = [
    { start: start - (sign?.before.exec(before)?.[0].length ?? 0), end: start },
    { start: end, end: end + (word?.after.exec(after)?.[0].length ?? 0) },
  ];
  return { codes: own.length > 0 ? own : row.codes, isDoubtful: row.isDoubtful, spans };
}

export const agree = (a: Pick<Currency, 'codes'>, b: Pick<Currency, 'codes'>): boolean =>
  a.codes.some((code) => b.codes.includes(code));

/** Whether the text names this currency anywhere, or without one, any currency. */
export const mentions = (text: string, language: LanguageCode, currency?: Currency): boolean =>
  rowsOf(language).some((row) => (!currency || agree(row, currency)) && row.hint.test(text) && row.anywhere.test(text));
