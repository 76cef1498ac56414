import type { LanguageCode } from '@mvm/protocol';
import { WORD_LETTER } from '../../languages/letters.ts';
import { RULES } from '../../languages/rules.ts';
import { type Token, tokensIn } from './tokens.ts';

/** The tokens of one number, such as 1億2000万 or "two and a half million". */
export interface Compound {
  tokens: Token[];
  first: Token;
  last: Token;
  value: number;
}

const IN_WORD = new RegExp(WORD_LETTER, 'u');
const KOREAN_WORD = /^(?![원명개대톤달엔위유])[가-힣]/;
/** "Two hundred and fifty-three million, four hundred and…" stays within this. */
const MOST_TOKENS = 16;

/** Rid of the error that multiplying a decimal leaves. */
export const exact = (value: number): number => Number(value.toPrecision(15));

/** Whether two numbers with no unit between them are one, as in "twenty-five" and "fünfundzwanzig". */
function adds(before: Token, { value, kind }: Token, language: LanguageCode): boolean {
  if (kind !== 'word') return false;
  if (value < 1) return true;
  if (before.kind !== 'word') return false;
  const { spelling } = RULES[language].numerals;
  if (spelling?.onesFirst) return before.value < 10 && value >= 20;
  if (before.value >= 100) return value < 100;
  return before.value % 10 === 0 && value < (spelling?.teensAfterTens ? 20 : 10);
}

function mayFollow(before: Token, token: Token, language: LanguageCode): boolean {
  const { gap, kind, isUnit, value } = token;
  if (gap === undefined) return false;
  if (gap === ', ')
    return before.isUnit && before.value >= 1000 && before.kind === 'word' && kind === 'word' && !isUnit;
  if (/[个個]/.test(gap)) return isUnit && value === 1e8;
  if (!isUnit) {
    if (!before.isUnit) return adds(before, token, language);
    if (before.kind === 'letter' || value >= before.value) return false;
    return kind === 'word'
      ? before.kind === 'word'
      : (kind === 'figure' || kind === before.kind) &&
          (/^[ 零]?$/.test(gap) || (gap !== '-' && !!RULES[language].numerals.andJoinsFigures));
  }
  if (/(?![多余餘])\p{L}/u.test(gap)) return gap === '零' && value === 10;
  // Spelled Korean and Chinese have no space before a unit.
  if (before.kind === 'figure') return true;
  return kind === 'word' ? before.kind === 'word' : before.kind !== 'word' && gap !== ' ';
}

/** Undefined if the tokens are no one number, as in "3 million 5 million". */
function valueOf(tokens: Token[], language: LanguageCode): number | undefined {
  const terms: { value: number; unit: number }[] = [];
  /** After a comma, only smaller units go on with the number. */
  let ceiling = Infinity;
  for (const [index, { value, isUnit, kind, gap }] of tokens.entries()) {
    const unit = terms.at(-1)?.unit ?? 1;
    if (index > 0 && gap === ', ') ceiling = unit;
    if (isUnit && value >= ceiling) return undefined;
    if (isUnit) {
      const smaller = terms.splice(terms.findLastIndex((term) => term.unit >= value) + 1);
      const product = (smaller.length > 0 ? smaller.reduce((sum, term) => sum + term.value, 0) : 1) * value;
      if (product >= (terms.at(-1)?.unit ?? Infinity)) return undefined;
      terms.push({ value: product, unit: value });
    } else {
      const isLast = index === tokens.length - 1;
      // "A million and a half" is half a million more, and Chinese leaves out the last unit: 一万五 is 15,000.
      const isHalf = isLast && kind === 'word' && value === 0.5;
      const isShort = isLast && language === 'zh' && kind !== 'word' && value < 10 && unit > 10 && gap === '';
      terms.push({ value: isHalf ? value * unit : isShort ? (value * unit) / 10 : value, unit: 1 });
    }
  }
  return exact(terms.reduce((sum, term) => sum + term.value, 0));
}

/** Whether a number may end with `last`, rather than `last` being part of a word or the start of what follows. */
function mayEnd(text: string, tokens: Token[], last: Token, next: Token | undefined, language: LanguageCode): boolean {
  const after = text.slice(last.end, last.end + 2);
  if (last.kind === 'word' && IN_WORD.test(after[0] ?? '')) return false;
  const before = tokens.at(-2);
  // As in 3 천안역, where the unit starts a word of its own.
  if (before && last.kind === 'hangul' && last.isUnit && last.gap === ' ' && KOREAN_WORD.test(after)) return false;
  const lastUnit = tokens.findLastIndex(({ isUnit }) => isUnit);
  if (last.isUnit || !before || lastUnit < 0) return true;
  if (next?.isUnit && next.gap !== undefined && !IN_WORD.test(text[next.end] ?? '')) return false;
  if (tokens[lastUnit + 1]?.gap === ', ') return false;
  if (!before.isUnit) return true;
  // As in "twenty million two years ago", "a hundred a day" and "a thousand five-star reviews".
  if (last.kind === 'word' && last.value < 10 && before.value >= 1000 && after.startsWith('-')) return false;
  if (last.kind === 'word')
    return last.value < 1 || (before.value <= 1000 && !/^a$/i.test(text.slice(last.start, last.end)));
  if (last.kind === 'hangul') return /^ ?[원명]/.test(after);
  // As in Turkish "2 bin 500".
  const isHundreds = before.value === 1000 && !RULES[language].numerals.spelling && before.kind === 'word';
  if (last.gap === ' ') return (language === 'ko' || isHundreds) && last.value >= 100;
  if (before.kind === 'word') return false;
  // 5万一台 is 50,000 for each, and 300万三年 is 3 million for three years.
  const isRate =
    last.value === 1 || (last.value < 10 && ((tokens[0]?.value ?? 0) >= 100 || /^([天年周]|个月|小时)/.test(after)));
  return !(
    language === 'zh' &&
    isRate &&
    before.value > 10 &&
    last.gap === '' &&
    /^(?![元块左以多的吧了])\p{sc=Han}/u.test(after)
  );
}

function longestAt(text: string, tokens: Token[], language: LanguageCode): Compound | undefined {
  const [first] = tokens;
  if (!first || first.kind === 'letter') return undefined;
  if (first.kind === 'word' && IN_WORD.test(text[first.start - 1] ?? '')) return undefined;
  const stop = tokens.findIndex((token, index) => index > 0 && !mayFollow(tokens[index - 1] ?? first, token, language));
  for (let length = stop < 0 ? tokens.length : stop; length > 0; length--) {
    const taken = tokens.slice(0, length);
    const last = taken.at(-1) ?? first;
    const value = mayEnd(text, taken, last, tokens[length], language) ? valueOf(taken, language) : undefined;
    if (value !== undefined) return { tokens: taken, first, last, value };
  }
  return undefined;
}

export function compoundsIn(text: string, language: LanguageCode): Compound[] {
  const tokens = tokensIn(text, language);
  const compounds: Compound[] = [];
  for (let at = 0; at < tokens.length;) {
    const compound = longestAt(text, tokens.slice(at, at + MOST_TOKENS), language);
    if (compound) compounds.push(compound);
    at += compound?.tokens.length ?? 1;
  }
  return compounds;
}
