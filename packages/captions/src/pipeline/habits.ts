import type { LanguageCode } from '@mvm/protocol';

/** How much of the past each new line leaves standing. */
const MEMORY = 0.6;
/** Many people read one language and speak another. */
const READ_SHARE = 0.5;

/** Which languages a speaker has used lately. At first, it is the one that they read. */
export class Habits {
  readonly #shares = new Map<LanguageCode | undefined, number>();
  #unknown = 1;

  note(language: LanguageCode | undefined): void {
    this.#unknown *= MEMORY;
    for (const [code, share] of this.#shares) this.#shares.set(code, share * MEMORY);
    this.#shares.set(language, (this.#shares.get(language) ?? 0) + 1 - MEMORY);
  }

  shares(ownLanguage: LanguageCode | undefined): Partial<Record<LanguageCode, number>> {
    const shares: Partial<Record<LanguageCode, number>> = ownLanguage
      ? { [ownLanguage]: READ_SHARE * this.#unknown }
      : {};
    for (const [code, share] of this.#shares) if (code) shares[code] = (shares[code] ?? 0) + share;
    return shares;
  }
}
