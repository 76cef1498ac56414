import { LANGUAGES, UNDETERMINED } from '../languages.ts';
import type { CaptionLine } from '../records.ts';

const [LTR_MARK, RTL_MARK] = ['\u200e', '\u200f'];
const [LTR_ISOLATE, RTL_ISOLATE, OWN_ISOLATE, END_ISOLATE] = ['\u2066', '\u2067', '\u2068', '\u2069'];

/** Hebrew, Arabic and their neighbours. A name may be in any of them, whatever the meeting's languages. */
const RTL = String.raw`[\u0590-\u08ff\ufb1d-\ufdff\ufe70-\ufefc]`;
const HAS_RTL = new RegExp(RTL);
const RTL_RUN = new RegExp(`${RTL}+(?: ${RTL}+)*`, 'g');
const PHONE_NUMBER = /\+\d[\d -]{5,}\d/g;

/** By its language, or else by most of its words. Never by its first letter, as it may begin with a foreign name. */
export function runsRightToLeft(text: string, language: CaptionLine['sourceLanguage']): boolean {
  if (language !== UNDETERMINED) return LANGUAGES[language].rightToLeft === true;
  const words = text.match(/[\p{L}\p{M}]+/gu) ?? [];
  return 2 * words.filter((word) => HAS_RTL.test(word)).length > words.length;
}

/**
 * Mends what Unicode's own rules misplace: a number that follows an Arabic name in an English sentence would jump before
 * it, and the groups of a phone number in an Arabic sentence would be reversed.
 */
export const keptInOrder = (text: string, rightToLeft: boolean): string =>
  rightToLeft ? text.replace(PHONE_NUMBER, `${LTR_ISOLATE}$&${END_ISOLATE}`) : text.replace(RTL_RUN, `$&${LTR_MARK}`);

/**
 * A row of a format that can't state a direction. The mark is for programs that go by a row's first letter, and the
 * isolate for those that set every row from the left. Text with nothing right-to-left in it stays as it is.
 */
export function directedRow(text: string, rightToLeft: boolean): string {
  if (rightToLeft) return RTL_MARK + RTL_ISOLATE + keptInOrder(text, true) + END_ISOLATE;
  return HAS_RTL.test(text) ? LTR_MARK + keptInOrder(text, false) : text;
}

/** A name that doesn't reorder what stands beside it. */
export const isolated = (name: string): string => (HAS_RTL.test(name) ? OWN_ISOLATE + name + END_ISOLATE : name);
