// Numbers of which only a part can be read. To hide or mend that part would change what was said.
import type { LanguageCode } from '@mvm/protocol';
import { WORD_LETTER } from '../../languages/letters.ts';
import { RULES } from '../../languages/rules.ts';
import type { Compound } from './compounds.ts';
import type { Currency } from './currencies.ts';
import { endsWith } from './numerals.ts';

interface Found {
  compound: Compound;
  currency?: Currency;
}

/** Up to two words, which may be the unread part of a number. */
const UNREAD_WORDS = /^ ?([\p{L}\p{M}]{1,12} ?){0,2}$/u;
/** From "a quarter of a million" to "nine hundred and ninety-nine million", where only the million was read. */
const FACTORS = { least: 0.25, most: 1000 };

const isSpelled = ({ first }: Compound) => first.kind === 'word';

/** Too little to follow this unit, unless a smaller unit was left out after it. */
const isScant = (rest: number, unit: number) => unit >= 1000 && rest >= 1 && rest < (unit < 1e6 ? 10 : 1000);

/** As in "um milhão e duzentos". */
function endsScant({ tokens, value }: Compound): boolean {
  const unit = tokens.findLast((token) => token.isUnit && token.value >= 1000)?.value ?? 0;
  return isScant(value % unit, unit);
}

function hasUnreadEnd(text: string, { last }: Compound, language: LanguageCode): boolean {
  const { unread } = RULES[language].numerals;
  if (!unread) return false;
  const pattern = new RegExp(` ?(?:${unread})(?!(?<=${WORD_LETTER})${WORD_LETTER})`, 'iuy');
  pattern.lastIndex = last.kind === 'letter' ? last.start : last.end;
  return pattern.test(text);
}

/** As in "два миллиона 500 тысяч", "2 triệu 5" and "3 milioni e 2". */
function areOne(text: string, language: LanguageCode, a?: Found, b?: Found): boolean {
  if (!a?.compound.last.isUnit || !b || b.compound.last.value >= a.compound.last.value) return false;
  const { spelling, and } = RULES[language].numerals;
  const link = text.slice(a.compound.last.end, b.compound.first.start);
  const isNext = ['', and].includes(link.trim());
  if (spelling) return isNext && isScant(b.compound.value, a.compound.last.value);
  return isSpelled(b.compound) ? !a.currency && UNREAD_WORDS.test(link) : isNext;
}

/** The least and the most that the whole number may be. Undefined if it was read whole. */
export function boundsIfHalfRead(
  text: string,
  found: Found[],
  index: number,
  language: LanguageCode,
): [number, number] | undefined {
  const [before, own, next] = [found[index - 1], found[index], found[index + 1]];
  if (!own) return undefined;
  const { compound } = own;
  const { spelling, dropsLastUnit, vague } = RULES[language].numerals;
  const least = compound.value * FACTORS.least;
  if (hasUnreadEnd(text, compound, language)) return [least, Infinity];
  if (spelling && !dropsLastUnit) return undefined;
  const lead = text.slice(Math.max(0, compound.first.start - 16), compound.first.start);
  const isPart =
    (spelling ? endsScant(compound) : isSpelled(compound) || endsWith(lead, vague)) ||
    areOne(text, language, before, own) ||
    areOne(text, language, own, next);
  return isPart ? [least, compound.value * FACTORS.most] : undefined;
}
