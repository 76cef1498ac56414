const HAN_DIGITS = '〇一二三四五六七八九';
const SMALL_UNITS: Record<string, number> = { 十: 10, 百: 100, 千: 1000, 십: 10, 백: 100, 천: 1000 };
const LARGE_UNITS: Record<string, number> = {
  万: 1e4,
  萬: 1e4,
  만: 1e4,
  億: 1e8,
  亿: 1e8,
  억: 1e8,
  兆: 1e12,
  조: 1e12,
};
const UNITS = Object.keys({ ...SMALL_UNITS, ...LARGE_UNITS }).join('');
/** Digits with their separators, which mean different things in different languages. */
const FIGURE = /\d+(?:[.,]\d+| \d{3}(?!\d))*/g;
const COMPOUND = new RegExp(`(?:\\d+(?:\\.\\d+)?|[${UNITS}](?: (?=\\d))?)+`, 'g');
/** Up to this, a number is often a word, a month or part of an idiom in the other language. */
const LARGEST_WORD = 100;
const HALF_DAY_HOURS = 12;
/** A number with a multiplier after it, or with decimals. */
const SCALED = new RegExp(
  `\\d\\s?([${UNITS}割成折分]|mil|bill?|trill|thousand|hundred|tausend|mio|mrd|md|bn|[mk]\\b)|\\d[.,:]\\d\\d?(?!\\d)`,
  'i',
);
/** Translators convert between these, and the numbers then rightly differ. */
const IMPERIAL = /\d[ -]?(inch|foot|feet|yard|mile|mph|pound|lb|acre|gallon|°F|degrees F)/i;
const METRIC =
  /\d ?([ck]?m\b|kg|°C|[cz]ent[ií]m|kil[oó]|m[eè]t[er]|he[ck]t|lit[er]|センチ|キロ|メートル|厘米|公里|公斤|米|센티|킬로|미터)/i;

/** The digits that stay the same between "1.5 million", "1,5 Millionen" and "150万". */
const significant = (figure: string) => figure.replace(/\D/g, '').replace(/^0+|0+$/g, '');

function valueOf(compound: string): number {
  let [total, group, digits] = [0, 0, 0];
  for (const part of compound.match(/[\d.]+|\S/g) ?? []) {
    const [small, large] = [SMALL_UNITS[part], LARGE_UNITS[part]];
    if (small) [group, digits] = [group + (digits || 1) * small, 0];
    else if (large) [total, group, digits] = [total + (group + digits || 1) * large, 0, 0];
    else digits = Number(part);
  }
  return Math.round(total + group + digits);
}

/** Each number written in digits, with every way to read it. */
function numbersIn(text: string) {
  const compounds = [...text.replace(/(?<=\d),(?=\d{3})/g, '').matchAll(COMPOUND)].map(([compound]) => compound);
  return (text.match(FIGURE) ?? []).map((figure) => {
    const value = Number(figure.replace(/\D/g, ''));
    const wholes = compounds.filter((compound) => compound.match(/[\d.]+/g)?.includes(figure.replaceAll(',', '')));
    const readings = [figure, ...wholes.map((compound) => String(valueOf(compound)))].map(significant);
    return { figure, value, readings };
  });
}

/** Every reading of every number, also those in Chinese numerals, and both clocks' hours. */
function readingsIn(text: string): Set<string> {
  const inDigits = text
    .replace(/[两兩]/g, '二')
    .replaceAll('零', '〇')
    .replace(/[〇一二三四五六七八九]/g, (digit) => String(HAN_DIGITS.indexOf(digit)));
  const parts = text.match(/\d+/g) ?? [];
  const hours = parts
    .map(Number)
    .flatMap((hour) =>
      hour > 24 ? [] : [hour + HALF_DAY_HOURS, hour - HALF_DAY_HOURS].filter((other) => other > 0 && other <= 24),
    );
  const spelled = (inDigits.match(COMPOUND) ?? []).map(valueOf);
  // "1990s" is "90年代".
  const years = parts.filter((part) => /^(19|20)\d\d$/.test(part)).map((year) => year.slice(2));
  return new Set([
    ...numbersIn(text).flatMap(({ readings }) => readings),
    ...[...parts, ...hours, ...spelled, ...years].map((number) => significant(String(number))),
  ]);
}

function unmatched(text: string, other: string) {
  const known = readingsIn(other);
  const isKnown = (digits: string) => digits === '' || known.has(digits);
  return numbersIn(text).filter(
    ({ figure, readings }) =>
      !readings.some(isKnown) &&
      !figure.split(/\D/).map(significant).every(isKnown) &&
      !(/^(19|20)\d0$/.test(figure) && known.has(significant(figure.slice(2)))),
  );
}

/** "500" for "50". Only bare whole numbers are compared, since a word such as "million" may hold the zeros. */
function changesScale(said: string, written: string): boolean {
  if (SCALED.test(said) || SCALED.test(written)) return false;
  const onlyIn = (text: string, other: string) => {
    const others = numbersIn(other).map(({ value }) => value);
    return numbersIn(text).flatMap(({ figure, value }) => (others.includes(value) ? [] : significant(figure)));
  };
  const gained = onlyIn(written, said);
  return onlyIn(said, written).some((digits) => gained.includes(digits));
}

const converts = (text: string, other: string) => IMPERIAL.test(text) && METRIC.test(other);

/** Whether a number in digits became another, or one that nobody would spell out is gone. */
export function changesNumbers(source: string, answer: string): boolean {
  const [said, written] = [source.normalize('NFKC'), answer.normalize('NFKC')];
  if (converts(said, written) || converts(written, said)) return false;
  const lost = unmatched(said, written);
  if (lost.some(({ figure, value }) => value > LARGEST_WORD && significant(figure).length > 1)) return true;
  if (lost.length > 0 && unmatched(written, said).length > 0) return true;
  return changesScale(said, written);
}
