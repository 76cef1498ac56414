import { beforeWords, declined, lastWord, wholeWords } from '../patterns.ts';
import type { Row } from '../row.ts';

/** The ending of a noun after 11 to 99, as it is variously typed. */
const COUNTED = 'ا اً ًا';
const named = (noun: string) => `(?:من )?(?:[بك]?ال|لل)?${noun}(?:ات|ين|ان|[اً]{1,2})?`;

export const ar: Row = {
  seed: 'نعم، هذا صحيح. حسنا، لنكمل الحديث.',
  goesOn: lastWord('و لكن ولكن أو لأن إذا في من إلى على عن مع أن الذي التي'),
  clauseStart: beforeWords('لكن ولكن لأن لذلك عندما'),
  abbreviations: '[دأ]',
  hesitations: '[اآإأ]م{2,}|آ{2,}',
  negation: wholeWords('[وف]?(?:لا|لم|لن|ليست?|لست|لسنا) بدون دون'),
  prefixes: '[وف]?(?:[بكل]|[بك]?ال|لل)?',
  grammar: wholeWords('في من على [إا]لى عن مع هل لا ما هذا هذه أن أنا نحن نعم شكرا\\p{M}? مرحبا\\p{M}?'),
  numerals: {
    numbers: { 0.5: 'ونصف' },
    units: {
      100: 'مئة|مائة',
      1e3: `${declined('ألف', COUNTED)}|${declined('الف', COUNTED)}|آلاف|الاف`,
      1e6: `${declined('مليون', COUNTED)}|ملايين`,
      1e9: `${declined('مليار', COUNTED)}|مليارات|بليون`,
      1e12: `${declined('تريليون', COUNTED)}|تريليونات|ترليون`,
    },
    // Two thousands, millions or billions are one word.
    vague: '(?:[أا]لف|مليون|مليار)(?:ين|ان) و',
    unread: 'و ?(?:ربع|ثلث|\\p{L}*ما?ئ[ةت]\\p{L}*)',
    and: 'و',
    andJoinsFigures: true,
    to: '[إا]لى|أو',
    between: ['بين', 'و'],
    metric: 'كيلو|متر|أمتار|سنتي|لتر|كم|كغ|سم',
  },
  currencies: {
    USD: `${named('دولار')}(?: أمريكي[اًة]{0,2})?`,
    EUR: named('يورو'),
    GBP: `${named('جنيه')} [إا]سترليني[اًة]{0,2}`,
    JPY: named('ين'),
    CNY: named('يوان'),
    KRW: named('وون'),
    SAR: named('ريال'),
    AED: `${named('درهم')}|دراهم`,
  },
  doubtfulCurrencies: { GBP: `${named('جنيه')}|${named('رطل')}` },
  plainCurrencies: { USD: 'دولار', JPY: 'ين', CNY: 'يوان' },
  examples: ['هل يسمعني الجميع؟', 'يفتح المكتب الجديد يوم 15.', 'نعم، هذا صحيح.', 'قرأت التقرير، لكنني لا أتفق معه.'],
  known: [
    { text: 'أشرب الماء كل يوم.', holds: /ماء|مياه/ },
    { text: 'أحب القطط.', holds: /قط|هرر/ },
    { text: 'صديقي طبيب.', holds: /طبيب|دكتور/ },
  ],
};
