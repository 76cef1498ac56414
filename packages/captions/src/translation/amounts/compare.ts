import type { LanguageCode } from '@mvm/protocol';
import { RULES } from '../../languages/rules.ts';
import type { Job } from '../engine.ts';
import { isStandInFigure } from '../stand-ins.ts';
import { sumsIn } from './change.ts';
import { agree, mentions } from './currencies.ts';
import { isAmount, isYear, narrowed, quantitiesIn, type Quantity } from './read.ts';

const HALF_DAY_HOURS = 12;
/** In years. Thai counts from it. */
const BUDDHIST_ERA = 543;
/** Translators convert between these, and the numbers then rightly differ. */
const IMPERIAL = /\d[ -]?(inch|foot|feet|yard|mile|mph|pound|lb|acre|gallon|°F|degrees F)/i;
const METRIC =
  /\d ?([ck]?m\b|kg|°C|[cz]ent[ií]m|kil[oó]|m[eè]t[er]|he[ck]t|lit[er]|センチ|キロ|メートル|厘米|公里|公斤|米|센티|킬로|미터)/i;
const OWN_METRIC = new RegExp(
  `\\d ?(${Object.values(RULES)
    .flatMap(({ numerals }) => numerals.metric ?? [])
    .join('|')})`,
  'i',
);
/** 3割 is 30%, and 8折 is 20% off. */
const TENTHS = /^ ?[割成折할]/;

/** The other numbers that say the same: an hour on the other clock, a year without its century or in another era, tenths in percent. */
function equivalentsOf(quantity: Quantity, text: string): number[] {
  const { value, readings, parts, end } = quantity;
  if (isAmount(quantity)) return readings;
  const hours = [value, ...parts].filter((hour) => hour <= 24).map((hour) => (hour + HALF_DAY_HOURS) % 24 || 24);
  const years = isYear(quantity) ? [value % 100, value + BUDDHIST_ERA] : [];
  const percents = TENTHS.test(text.slice(end)) ? [value * 10, 100 - value * 10, 100 - value] : [];
  return [...readings, ...parts, ...hours, ...years, ...percents];
}

/** Those of one text's numbers that the other lacks. */
function missing(own: Quantity[], ownText: string, others: Quantity[], otherText: string): Quantity[] {
  const sums = sumsIn(otherText, others).map(({ value }) => value);
  const values = new Set([...others.flatMap(({ readings }) => readings), ...sums]);
  const known = new Set([...others.flatMap((other) => equivalentsOf(other, otherText)), ...sums]);
  const summed = sumsIn(ownText, own).flatMap(({ value, terms }) => (values.has(value) ? terms : []));
  return own.filter((quantity) => {
    const { readings, parts, isLarge } = quantity;
    if (summed.includes(quantity)) return false;
    if (isLarge) return !readings.some((value) => values.has(value));
    if (readings.some((value) => known.has(value))) return false;
    const isInParts = !isAmount(quantity) && parts.length > 0 && parts.every((part) => part === 0 || known.has(part));
    const isRestated = parts.length < 2 && equivalentsOf(quantity, ownText).some((value) => values.has(value));
    return !isInParts && !isRestated && (parts.length > 0 || isAmount(quantity));
  });
}

const converts = (text: string, other: string) => IMPERIAL.test(text) && (METRIC.test(other) || OWN_METRIC.test(other));

/** A text's numbers beside its translation's. Small spelled ones, which languages add and drop freely, count for neither. */
export function compared({ text, from, to }: Pick<Job, 'text' | 'from' | 'to'>, answer: string) {
  const [source, target] = [narrowed(text), narrowed(answer)];
  const [said, written] = [quantitiesIn(source, from), quantitiesIn(target, to)];
  const mayDiffer = converts(source, target) || converts(target, source);
  const counts = ({ currency }: Quantity) => !mayDiffer || currency?.isDoubtful === false;
  // What was said in words may be written in words that can't be read.
  const isMissed = ({ parts }: Quantity) => parts.length > 0 || RULES[to].numerals.spelling !== undefined;
  const lost = missing(said, source, written, target).filter(counts).filter(isMissed);
  const gained = missing(written, target, said, source).filter(counts);
  const mayBeHalfRead = ({ value }: Quantity) =>
    !isStandInFigure(value) && written.some(({ bounds }) => bounds && bounds[0] <= value && value < bounds[1]);
  return { said, written, gained, lost: gained.length > 0 ? lost : lost.filter((it) => !mayBeHalfRead(it)) };
}

export const matters = (said: Quantity): boolean => isAmount(said) || isStandInFigure(said.value);

/** Whether `written` is in another currency than `said`. */
export const changesCurrency = (said: Quantity, written: Quantity): boolean =>
  said.isSure && !!said.currency && !!written.currency && !agree(said.currency, written.currency);

export const losesCurrency = ({ currency, isSure, value }: Quantity, answer: string, to: LanguageCode): boolean =>
  isSure && value > 1 && currency?.isDoubtful === false && !mentions(narrowed(answer), to, currency);

/** The digits that stay the same between "1.5 million" and "150万", and also when a model gets the magnitude wrong. */
export const digitsOf = ({ value }: Quantity): string => value.toExponential().replace(/\.|e.*/g, '');
