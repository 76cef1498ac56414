import { type LanguageCode, LANGUAGES } from '@mvm/protocol';

/** After this many readings that contradict what is shown and each other, the newest is shown regardless. */
const MAX_HOLDS = 2;
/** About one word, in a language without spaces. */
const UNSETTLED_CHARACTERS = 2;

const bare = (unit: string) => unit.toLowerCase().replace(/[\p{P}\s]/gu, '');

/** Words, or characters where there are no spaces, each with the punctuation and space that follow it. */
const unitsOf = (text: string, language: LanguageCode): string[] =>
  text.match(LANGUAGES[language].spaced ? /\S+\s*/gu : /.[\p{P}\s]*/gu) ?? [];

function sharedStart(a: string[], b: string[]): string[] {
  const end = a.findIndex((unit, i) => b[i] === undefined || bare(unit) !== bare(b[i]));
  return end < 0 ? a : a.slice(0, end);
}
const startsWith = (units: string[], start: string[]) => sharedStart(start, units).length === start.length;

/**
 * What a partial shows of a text that is rewritten with each reading. The last word is held back, because speech was
 * cut off in it, and words on screen are changed only when two readings in a row agree on others.
 */
export class SteadyText {
  #shown: string[] = [];
  #previous: string[] = [];
  #holds = 0;

  constructor(private readonly language: LanguageCode) {}

  /** `isWhole`: the speaker had paused, so the last word was not cut off. */
  update(text: string, isWhole: boolean): void {
    const units = unitsOf(text, this.language);
    const unsettled = LANGUAGES[this.language].spaced ? 1 : UNSETTLED_CHARACTERS;
    const settled = isWhole ? units : units.slice(0, Math.max(1, units.length - unsettled));
    const agreed = sharedStart(units, this.#previous);
    this.#previous = units;

    if (startsWith(settled, this.#shown) || this.#holds >= MAX_HOLDS) this.#show(settled);
    else if (!startsWith(this.#shown, agreed)) this.#show(settled.length > agreed.length ? settled : agreed);
    else this.#holds++;
  }

  /** Without a closing full stop, which the models put after any fragment. */
  get text(): string {
    return this.#shown.join('').replace(/[\s.。…-]+$/u, '');
  }

  #show(units: string[]): void {
    this.#shown = units;
    this.#holds = 0;
  }
}
