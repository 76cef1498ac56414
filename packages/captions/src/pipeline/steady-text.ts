import { type LanguageCode, LANGUAGES } from '@mvm/protocol';
import { RULES } from '../languages/rules.ts';
import { lettersOf } from '../recognition/recognizer.ts';

/** After this many readings that contradict what is shown and each other, the newest is shown regardless. */
const MAX_HOLDS = 2;
/** The words held back of a translation where only one of the languages puts its verb last. */
const REORDERED_WORDS = 2;

/** Words, or characters in a script without spaces, each with the punctuation and space that follow it. */
const unitsOf = (text: string, language: LanguageCode): string[] =>
  text.match(LANGUAGES[language].spaced ? /\S+\s*/gu : /([\p{sc=Latin}\d]+|.\p{M}*)[\p{P}\s]*/gu) ?? [];

function sharedStart(a: string[], b: string[]): string[] {
  const end = a.findIndex((unit, i) => b[i] === undefined || lettersOf(unit) !== lettersOf(b[i]));
  return end < 0 ? a : a.slice(0, end);
}
const startsWith = (units: string[], start: string[]) => sharedStart(start, units).length === start.length;

/**
 * What a partial shows of a text that is rewritten with each reading. The last word is held back, because speech was
 * cut off in it, and words on screen are changed only when two readings in a row agree on others. A translation
 * can change anywhere as its source grows, so its words also wait until two in a row agree on them.
 */
export class SteadyText {
  #shown: string[] = [];
  #previous: string[] = [];
  #holds = 0;
  /** How many units at a text's end are held back. */
  readonly #tail: number;
  readonly #isTranslation: boolean;

  /** `source` is the spoken language, for a translation. */
  constructor(
    private readonly language: LanguageCode,
    source = language,
  ) {
    const words = RULES[language].verbLast === RULES[source].verbLast ? 1 : REORDERED_WORDS;
    this.#tail = words * (RULES[language].charactersPerWord ?? 1);
    this.#isTranslation = source !== language;
  }

  /** `isWhole`: the speaker had paused, so the last word was not cut off. */
  update(text: string, isWhole: boolean): void {
    const units = unitsOf(text, this.language);
    const agreed = sharedStart(units, this.#previous);
    const settled = units.slice(0, this.#settledLength(units.length, agreed.length, isWhole));
    this.#previous = units;

    if (this.#isTranslation && startsWith(units, this.#shown))
      this.#show(units.slice(0, Math.max(settled.length, this.#shown.length)));
    else if (startsWith(settled, this.#shown) || this.#holds >= MAX_HOLDS) this.#show(settled);
    else if (startsWith(this.#shown, agreed)) this.#holds++;
    else this.#show(this.#isTranslation || settled.length > agreed.length ? settled : agreed);
  }

  /** Without a closing full stop, which the models put after any fragment. */
  get text(): string {
    return this.#shown.join('').replace(/[\s.。।…-]+$/u, '');
  }

  #settledLength(all: number, agreed: number, isWhole: boolean): number {
    if (!this.#isTranslation) return isWhole ? all : Math.max(1, all - this.#tail);
    return Math.max(0, Math.min(all - this.#tail, isWhole ? all : agreed));
  }

  #show(units: string[]): void {
    this.#shown = units;
    this.#holds = 0;
  }
}
