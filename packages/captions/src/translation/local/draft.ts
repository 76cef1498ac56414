import type { Token } from 'node-llama-cpp';

/** Added to a guess's logit. At 3, the test translator kept a poor start and left out what was said after it. */
const FAVOUR = { shown: 1.5, drafted: 1 };
/** The last words of a fragment's translation were written to close it, and would close the longer text too soon. */
const CLOSING_TOKENS = 2;
/** Checking a token costs about half of writing it, so a few are tried before the rest is paid for. */
const PROBE_TOKENS = 3;
/** After a difference, the draft is taken up again where this many tokens agree with it. */
const RESUME_TOKENS = 2;

export interface Guess {
  token: Token;
  favour: number;
}

interface Setting {
  /** How many of the tokens readers see. */
  shown: number;
  favoursDraft: boolean;
  /** Whether a token ends a sentence. */
  isClosing: (token: Token) => boolean;
}

/** Guesses an answer's next tokens from an earlier answer, and follows along as they are written. */
export class Draft {
  readonly #tokens: Token[];
  readonly #isClosing: Setting['isClosing'];
  /** How many of the tokens are favoured as shown, and as drafted. */
  #shown: number;
  readonly #favoured: number;
  readonly #written: Token[] = [];
  /** The first guess that hasn't been used. It only goes forward, so that favouring can't make a loop. */
  #place = 0;
  /** How many guesses have held in a row. Undefined while the answer is off the draft. */
  #held: number | undefined = 0;

  constructor(tokens: Token[], { shown, favoursDraft, isClosing }: Setting) {
    this.#tokens = tokens;
    this.#isClosing = isClosing;
    const words = tokens.findLastIndex((token) => !isClosing(token)) + 1;
    this.#shown = shown < words ? shown : words - CLOSING_TOKENS;
    this.#favoured = favoursDraft ? words - CLOSING_TOKENS : 0;
  }

  /** All that may come next, and how many of them are worth checking in one pass. */
  get ahead(): { guesses: Guess[]; worthChecking: number } {
    if (this.#held === undefined) return { guesses: [], worthChecking: 0 };
    const guesses = this.#tokens
      .map((token, index) => ({ token, favour: this.#favourOf(token, index) }))
      .slice(this.#place);
    const isTrusted = this.#held > PROBE_TOKENS;
    return {
      guesses,
      worthChecking: isTrusted ? guesses.length : Math.max(0, this.#shown - this.#place) + PROBE_TOKENS,
    };
  }

  follow(token: Token): void {
    this.#written.push(token);
    if (this.#held !== undefined && token === this.#tokens[this.#place]) {
      this.#place++;
      this.#held++;
      return;
    }
    // What was shown is lost from here on, so the rest is only a draft.
    this.#shown = 0;
    const last = this.#written.slice(-RESUME_TOKENS);
    const start = this.#tokens.findIndex(
      (_, at) => at >= this.#place && last.every((written, index) => written === this.#tokens[at + index]),
    );
    this.#held = start < 0 ? undefined : 0;
    if (start >= 0) this.#place = start + last.length;
  }

  #favourOf(token: Token, index: number): number {
    if (this.#isClosing(token)) return 0;
    if (index < this.#shown) return FAVOUR.shown;
    return index < this.#favoured ? FAVOUR.drafted : 0;
  }
}
