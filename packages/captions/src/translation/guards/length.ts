/** How many Latin letters say as much as one character of each script, from parallel news text. */
const WEIGHTS: [RegExp, number][] = [
  [/\p{sc=Han}/gu, 2.8],
  [/\p{sc=Hangul}/gu, 2.2],
  [/[\p{sc=Hiragana}\p{sc=Katakana}]/gu, 1.2],
];
/** Fitted so that people's translations pass. The slack, in letters, is for short phrases, which vary most. */
const MAX_RATIO = 2.2;
const SLACK = { longer: 24, shorter: 8 };

/** With the vowel signs of Hindi and Thai. */
const LETTERS = /[\p{Alphabetic}\p{N}]/gu;

export const count = (text: string, pattern: RegExp): number => text.match(pattern)?.length ?? 0;

/** A text's length in Latin letters, whatever its script. */
export const weightOf = (text: string): number =>
  WEIGHTS.reduce((sum, [script, weight]) => sum + count(text, script) * (weight - 1), count(text, LETTERS));

export const isTooLong = (source: string, answer: string): boolean =>
  weightOf(answer) > weightOf(source) * MAX_RATIO + SLACK.longer;

export const isOutOfProportion = (source: string, answer: string): boolean =>
  isTooLong(source, answer) || weightOf(answer) < weightOf(source) / MAX_RATIO - SLACK.shorter;
