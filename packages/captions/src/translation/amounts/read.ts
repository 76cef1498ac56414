import type { LanguageCode } from '@mvm/protocol';
import type { Span } from '@mvm/protocol/verbatim';
import { withPlainDigits } from '@mvm/protocol/writing';
import { RULES } from '../../languages/rules.ts';
import { type Compound, compoundsIn, exact } from './compounds.ts';
import { type Currency, currencyAt, KOREAN_END } from './currencies.ts';
import { boundsIfHalfRead } from './half-read.ts';
import { decimalMarkOf, endsWith } from './numerals.ts';

export interface Quantity extends Span {
  value: number;
  /** Its value first, then any other that it may have. */
  readings: number[];
  /** Its runs of digits, which a date or a time may give in another order. None if it is spelled. */
  parts: number[];
  /** False for what may be an idiom, a name or a rough guess. Such a number is left to the model. */
  isSure: boolean;
  /** From 1,000 up, and written with units or separators, which differ between languages. */
  isLarge: boolean;
  currency?: Currency;
  /** The upper end of a rough range, such as 40,000 for 三四万. */
  atMost?: number;
  /** What it lies between, where only a part of it could be read. */
  bounds?: [number, number];
}

const LARGE = 1000;
const MYRIAD = 10_000;
/** A rough number, an ordinal, a weekday, a fraction or a saying. */
const LOOSE_BEFORE = /([数數几幾何上第周週]|星期|礼拜|[수몇제] ?)$/;
/** What follows is the end of a fraction or a decimal that can't be read whole, as in "1/2 million". */
const IN_FRACTION = /(\d\/|[\d일이삼사오육칠팔구십] ?점 ?)$/i;
/** What follows names something, however it is grouped. */
const LABEL = /([a-z]-|#|\b(versi[oó]n|n[or°º]\.?|rooms?|raum|sizes|chapter|kapitel|section|art\.) )$/i;
const ROUGH_RANGE = /^[一二两三四五六七八九]{2}[十百千万萬亿億]/;
const LOOSE_HAN =
  /[一二两三四五六七八九]{2}[十百千万萬亿億]|[十百千][几幾数]|千万[不别別要记得小注]|十万(火急|八千里)|八百万の神/;
/** What follows Chinese numerals that count something, and not those of 五十嵐, 八百屋 or 四万十川. */
const COUNTING =
  /^(?!\p{sc=Han})|^[人名个個台件本枚部份次回家户戶辆吨株股条张套只箱瓶位年天日時小倍点公平美欧日港多余左以的吧了呢啊是就到至和或一用程前未弱強]/u;
const KOREAN_PEOPLE = new RegExp(`^ ?명${KOREAN_END}`);
const PLURAL = /^ (people|\p{L}{2,}[^s]s)\b/u;
/** A screen, a company and a pension plan. */
const NAMED = /^([248]k|3m|401k)$/i;

/** Arabic's separators, and the Turkish capital that no pattern takes for an i. */
const PLAIN_FORMS: Record<string, string> = { '٫': '.', '٬': ',', '،': ',', İ: 'i' };

/** The same length, with digits, signs and spaces in their plain forms. A wide comma may also end a clause. */
export const narrowed = (text: string): string =>
  withPlainDigits(
    text.replace(/(?<=[０-９])，(?=[０-９]{3})|(?<=\d)，(?=000)|(?!，)[！-～￡￥￦\u00a0\u2009\u202f\u3000]/g, (wide) =>
      wide.normalize('NFKC'),
    ),
  ).replace(/[٫٬İ]|(?<=\d)،(?=\d{3})/g, (mark) => PLAIN_FORMS[mark] ?? mark);

export const isYear = ({ value, currency }: Pick<Quantity, 'value' | 'currency'>): boolean =>
  !currency && Number.isInteger(value) && value >= 1900 && value < 2100;

function isSure(text: string, { tokens, first, last }: Compound, language: LanguageCode, currency?: Currency): boolean {
  const [before, after] = [text.slice(Math.max(0, first.start - 16), first.start), text.slice(last.end, last.end + 24)];
  const written = text.slice(first.start, last.end);
  const { vague, spelling } = RULES[language].numerals;
  const isMoney = currency !== undefined && !currency.isDoubtful;
  if (tokens.some(({ otherwise }) => otherwise)) return false;
  const isInFraction = IN_FRACTION.test(before) || endsWith(before, spelling?.point);
  if (isInFraction && (first.kind !== 'figure' || (first.value < 10 && last.kind === 'word'))) return false;
  // As in 1万数千.
  if (/^[数數几幾][十百千万萬]/.test(after)) return false;
  // A thousandth of an inch.
  if (language === 'en' && !isMoney && /mil$/i.test(written)) return false;
  if (first.kind === 'figure') {
    if (isMoney || currency?.spans.some(({ start }) => start < first.start)) return true;
    // Part of a code, a version or a phone number.
    if (/([a-z]|\d[.,:])$/i.test(before) || /^0\d|\d \d+(?<!00)$/.test(written)) return false;
    if (tokens.length === 1 && LABEL.test(before)) return false;
    // Languages with a decimal point part thousands with a space too seldom to tell them from two numbers, unless they are round.
    const isSpaced = /\d \d{3}$/.test(written) && decimalMarkOf(language) === '.';
    if (isSpaced && (!written.endsWith('000') || /^ \d/.test(after))) return false;
    if (last.kind === 'letter')
      return !NAMED.test(written) && (/k$/.test(written) || (/[KM]$/.test(written) && PLURAL.test(after)));
    // Alone, these are also an article of a contract and a megabyte.
    return !/^[\d ]+(조|兆)$/.test(written) || language === 'ja';
  }
  if (
    (LOOSE_BEFORE.test(before) || endsWith(before, vague)) &&
    (first.isUnit || first.kind !== 'word' || /^a /i.test(written))
  )
    return false;
  if (first.kind === 'hangul') return !/[가-힣]$/.test(before) && last.isUnit && (isMoney || KOREAN_PEOPLE.test(after));
  if (first.kind === 'han') {
    if (LOOSE_HAN.test(written + after.slice(0, 3))) return false;
    // Japanese has many names such as 一万田 and 四万温泉.
    const isPlain = last.value >= MYRIAD && language !== 'ja';
    if (!first.isUnit || first.value === 10) return !!currency || isPlain || COUNTING.test(after);
    return first.value <= LARGE && (isMoney || (language === 'ja' && last.value >= MYRIAD && COUNTING.test(after)));
  }
  // "Mil euros" and "cent mille" are exact, and "cientos de euros" and "Millionen" are not.
  const standsAlone = language !== 'en' && first.value <= LARGE && !/s$/.test(text.slice(first.start, first.end));
  return !first.isUnit || (standsAlone && (isMoney || tokens.length > 1));
}

function quantityOf(text: string, compound: Compound, language: LanguageCode): Quantity {
  const { tokens, first, last, value } = compound;
  const span = { start: first.start, end: last.end };
  const written = text.slice(span.start, span.end);
  const currency = currencyAt(text, span, language);
  const sure = isSure(text, compound, language, currency);
  const isBare = /^\d+([.,]\d\d?)?$/.test(written);
  const isDate = isYear({ value, currency }) && !/\d\D\d/.test(written);
  const isLarge = sure && value >= LARGE && (isBare ? !!currency && value >= MYRIAD : !isDate);
  const others = first.otherwise ? [exact((value / first.value) * first.otherwise)] : [];
  const parts = tokens.some(({ kind }) => kind === 'figure') ? (written.match(/\d+/g) ?? []).map(Number) : [];
  const atMost = ROUGH_RANGE.test(written) ? compoundsIn(written.slice(1), language)[0]?.value : undefined;
  return { ...span, atMost, value, readings: [value, ...others], parts, isSure: sure, isLarge, currency };
}

const TO = '[~〜–—、-]|から|[到至或]|에서';
const SIGN = '[$€£¥₩]?';

function isRange(before: string, link: string, language: LanguageCode): boolean {
  const { to = TO, between } = RULES[language].numerals;
  const linksWith = (words: string) => new RegExp(`^ ?(?:${words}) ?${SIGN}$`, 'i').test(link);
  return (
    linksWith(`${TO}|${to}`) ||
    (!!between && linksWith(between[1]) && endsWith(before.replace(new RegExp(`${SIGN}$`), ''), between[0]))
  );
}

/** In "3 to 5 million yen", the first number has the second's currency and units, if these bring it just under it. */
function asRangeStart(
  text: string,
  low: Quantity,
  high: Quantity,
  { tokens }: Compound,
  language: LanguageCode,
): Quantity {
  const link = text.slice(low.end, high.start);
  if (!isRange(text.slice(0, low.start), link, language) || !high.isSure || (isYear(low) && link.includes('、')))
    return low;
  const currency = low.currency ?? (high.currency && { ...high.currency, spans: [] });
  let { value } = low;
  for (const unit of tokens.slice(tokens.findLastIndex(({ isUnit }) => !isUnit) + 1).reverse()) {
    value = exact(value * unit.value);
    if (value < high.value && value * 10 >= high.value && value >= LARGE) {
      return { ...low, value, readings: [value], isSure: true, isLarge: true, currency };
    }
  }
  return low.value < high.value && !isYear(low) ? { ...low, currency } : low;
}

/** Every number in a text, in order, whether in digits, numerals or words. */
export function quantitiesIn(wide: string, language: LanguageCode): Quantity[] {
  const text = narrowed(wide);
  const found = compoundsIn(text, language)
    .map((compound) => ({ compound, ...quantityOf(text, compound, language) }))
    // Korean's numerals are among its commonest syllables.
    .filter(({ compound: { first, tokens }, isSure }) => isSure || first.kind !== 'hangul' || tokens.length > 1);
  return found.map(({ compound, ...quantity }, index) => {
    const bounds = boundsIfHalfRead(text, found, index, language);
    if (bounds) return { ...quantity, isSure: false, isLarge: false, parts: [], bounds };
    const [before, next] = [found[index - 1], found[index + 1]];
    // In "two fifty dollars" and "tres con cincuenta euros", the last word is not the price.
    const isTail =
      before?.compound.last.kind === 'word' && !before.compound.last.isUnit && compound.first.kind === 'word';
    if (isTail && quantity.value < 100 && /^([ -]| con )$/.test(text.slice(before.end, quantity.start)))
      quantity.isSure = false;
    return next ? asRangeStart(text, quantity, next, next.compound, language) : quantity;
  });
}

/** What traders settle on: a large number, or money. */
export const isAmount = ({ isSure, isLarge, currency }: Quantity): boolean =>
  isLarge || (isSure && currency !== undefined && !currency.isDoubtful);
