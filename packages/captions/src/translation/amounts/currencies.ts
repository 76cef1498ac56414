import { LANGUAGE_CODES, type LanguageCode } from '@mvm/protocol';
import type { Span } from '@mvm/protocol/verbatim';

/** A Korean word ends at a space or a particle. */
export const KOREAN_END = '(?:(?![가-힣])|(?=[이입을은의에으과도만씩정짜어쯤밖부까였대당요선치]|인[데가]))';

/** Signs, which may also stand before a number, and everyday words. Intl adds the formal names. */
const WRITINGS = {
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
type Code = keyof typeof WRITINGS;
const CODES = Object.keys(WRITINGS) as Code[];

/** These are also weights, pieces and a verb. */
const DOUBTFUL: Partial<Record<Code, string>> = {
  GBP: 'pounds?|libras?|livres?|Pfund|ポンド|파운드|[镑鎊]',
  CNY: '[块塊]',
  KRW: 'wons?',
};

/** With the spans of its sign and its word, each of which takes in the space towards the number. */
export interface Currency {
  /** More than one for ¥ in a language that uses it for both yen and yuan. */
  codes: Code[];
  isDoubtful: boolean;
  spans: Span[];
}

function formalNameOf(currency: Code, language: LanguageCode, value: number): string {
  const format = new Intl.NumberFormat(language, {
    style: 'currency',
    currency,
    currencyDisplay: 'name',
    minimumFractionDigits: 0,
  });
  return format.formatToParts(value).find(({ type }) => type === 'currency')?.value ?? currency;
}

/** Intl's "US dollars" and "Chinese yuan" would say more than a speaker's ドル or 元 did. */
const PLAIN_NAMES: Partial<Record<Code, Partial<Record<LanguageCode, string>>>> = {
  USD: { en: 'dollars', ja: 'ドル', ko: '달러', es: 'dólares', fr: 'dollars', de: 'Dollar' },
  JPY: { en: 'yen', ko: '엔', es: 'yenes', fr: 'yens', de: 'Yen' },
  CNY: { en: 'yuan', ja: '元', zh: '元', ko: '위안', es: 'yuanes', fr: 'yuans', de: 'Yuan' },
  KRW: { ko: '원' },
};

export const nameOf = (currency: Code, language: LanguageCode, value: number): string =>
  (value === 1 ? undefined : PLAIN_NAMES[currency]?.[language]) ?? formalNameOf(currency, language, value);

function compile() {
  const rowOf = (codes: Code[], signs: string, words: string, isDoubtful = false) => ({
    codes,
    isDoubtful,
    before: new RegExp(`(?<!\\d ?)(?:${signs}) ?$`, 'i'),
    after: new RegExp(
      `^[ -]?(?:[多余] ?)?[块塊]?(?:de |d['’])?(?:${words}|(?:${signs})(?!\\d))(?!(?<=[a-z])[a-z])`,
      'i',
    ),
    anywhere: new RegExp(`(?!(?<=[a-z])[a-z])(?:${words}|${signs})(?!(?<=[a-z])[a-z])`, 'i'),
  });
  const namesOf = (code: Code) =>
    LANGUAGE_CODES.flatMap((language) => [2, 1].map((n) => formalNameOf(code, language, n)));
  return [
    ...CODES.map((code) =>
      rowOf([code], `${WRITINGS[code].signs}|${code}`, [...new Set(namesOf(code)), WRITINGS[code].words].join('|')),
    ),
    rowOf(['JPY', 'CNY'], '¥', '(?!)'),
    ...CODES.flatMap((code) => (DOUBTFUL[code] ? [rowOf([code], '(?!)', DOUBTFUL[code], true)] : [])),
  ];
}
let compiled: ReturnType<typeof compile> | undefined;
const rows = () => (compiled ??= compile());

/** Pesos are written with the dollar's sign. */
const PESOS = /^ ?(de )?(pesos?|MXN|ARS|CLP|COP)\b/i;
const OWN: Partial<Record<LanguageCode, Code>> = { ja: 'JPY', zh: 'CNY' };
/** In characters. No currency's name is longer. */
const REACH = 40;

export function currencyAt(text: string, { start, end }: Span, language: LanguageCode): Currency | undefined {
  const [before, after] = [text.slice(Math.max(0, start - REACH), start), text.slice(end, end + REACH)];
  const [sign, word] = [rows().find((row) => row.before.test(before)), rows().find((row) => row.after.test(after))];
  // A bare 元 only repeats the sign, as in 港币300元, and a word tells which dollar a sign means.
  const row = sign && word?.codes[0] === 'CNY' && sign.codes.length === 1 ? sign : (word ?? sign);
  if (!row || PESOS.test(after)) return undefined;
  const own = row.codes.filter((code) => code === OWN[language]);
  const spans = [
    { start: start - (sign?.before.exec(before)?.[0].length ?? 0), end: start },
    { start: end, end: end + (word?.after.exec(after)?.[0].length ?? 0) },
  ];
  return { codes: own.length > 0 ? own : row.codes, isDoubtful: row.isDoubtful, spans };
}

export const agree = (a: Pick<Currency, 'codes'>, b: Pick<Currency, 'codes'>): boolean =>
  a.codes.some((code) => b.codes.includes(code));

/** Whether the text names this currency anywhere, or without one, any currency. */
export const mentions = (text: string, currency?: Currency): boolean =>
  rows().some((row) => (!currency || agree(row, currency)) && row.anywhere.test(text));
