import { LANGUAGES, languageOfTag, type Term } from '@mvm/protocol';
import { isInLatinLetters } from '@mvm/protocol/writing';
import { toSimplified } from '../../chinese-script.ts';

/** Added to the logit of a token that starts a term, or goes on with one. */
export interface Bonus {
  start: number;
  further: number;
}

/** Chosen as docs/terms.md tells. In other scripts a token is often part of a character, and starts far more words. */
const BONUSES = { latin: { start: 4, further: 6 }, other: { start: 1, further: 3 } };

export function bonusFor(spoken: string): Bonus {
  const language = languageOfTag(spoken);
  return language && isInLatinLetters(language) ? BONUSES.latin : BONUSES.other;
}

/** Three languages for each of several meetings. */
const CACHED_TRIES = 24;

/** The terms' tokens. */
export interface Trie {
  next: Map<number, Trie>;
  endsTerm?: boolean;
}

/** The ways in which Whisper might write the terms in speech of this language. */
export function spellingsOf(terms: readonly Term[], spoken: string): string[] {
  const language = languageOfTag(spoken);
  if (!language) return [];
  const { script, spaced } = LANGUAGES[language];
  const spellings = terms.flatMap(({ text, translations }) => {
    // That form takes Thai's ำ apart, which Whisper writes whole.
    const form = (translations[language] ?? text).normalize('NFKC').replaceAll('\u0e4d\u0e32', '\u0e33');
    // Names keep their Latin letters in any language, but no other script is borrowed.
    if (!script.test(form) && !LANGUAGES.en.script.test(form)) return [];
    if (spaced) return [` ${form}`, ` ${form.charAt(0).toLocaleUpperCase(language)}${form.slice(1)}`];
    return [form, ` ${form}`, ...(language === 'zh' ? [toSimplified(form)] : [])];
  });
  return [...new Set(spellings)];
}

/** Builds each list's trie once, since the list comes anew with every request. */
export class TermTries {
  readonly #tries = new Map<string, Trie>();

  constructor(private readonly tokensOf: (text: string) => number[]) {}

  of(terms: readonly Term[], spoken: string): Trie {
    const spellings = spellingsOf(terms, spoken);
    const key = spellings.join('\n');
    const trie = this.#tries.get(key) ?? this.#build(spellings);
    this.#tries.delete(key);
    this.#tries.set(key, trie);
    const [oldest = key] = this.#tries.keys();
    if (this.#tries.size > CACHED_TRIES) this.#tries.delete(oldest);
    return trie;
  }

  #build(spellings: string[]): Trie {
    const root: Trie = { next: new Map() };
    for (const spelling of spellings) {
      let node = root;
      for (const token of this.tokensOf(spelling)) {
        const next = node.next.get(token) ?? { next: new Map<number, Trie>() };
        node.next.set(token, next);
        node = next;
      }
      node.endsTerm = true;
    }
    return root;
  }
}

/**
 * Leans one greedy decode towards the terms. It only reads the logits, so the guards' probabilities stay Whisper's.
 * Whisper is overruled only for a whole term: one that is begun against its choice and not finished is taken back.
 */
export class TermBias {
  /** Before each token, where the text stands in the terms that it may be in the middle of. */
  readonly #begun: Trie[][] = [[]];
  /** Where Whisper was overruled for a term that isn't finished yet, and how far that term has come. */
  #detour?: { from: number; nodes: Trie[] };
  /** The place of the last detour that failed. */
  #barred = -1;

  constructor(
    private readonly root: Trie,
    private readonly bonus: Bonus,
  ) {}

  /** The next token, given Whisper's own choice. */
  choose(logits: Float32Array, likeliest: number): number {
    const place = this.#begun.length - 1;
    const nodes = [this.root, ...(this.#begun[place] ?? [])];
    const chosen = place === this.#barred ? likeliest : this.#favoured(logits, likeliest, this.#detour?.nodes ?? nodes);
    const after = (before: Trie[]) => before.flatMap((node) => node.next.get(chosen) ?? []);
    this.#begun.push(after(nodes));
    if (chosen !== likeliest) this.#detour ??= { from: place, nodes };
    if (this.#detour) this.#detour.nodes = after(this.#detour.nodes);
    if (this.#detour?.nodes.some((node) => node.endsTerm)) this.#detour = undefined;
    return chosen;
  }

  /** If the last token left such a term unfinished, goes back to where it began, and gives the number of tokens kept. */
  retreat(): number | undefined {
    if (this.#detour?.nodes.length !== 0) return undefined;
    this.#barred = this.#detour.from;
    this.#begun.length = this.#barred + 1;
    this.#detour = undefined;
    return this.#barred;
  }

  #favoured(logits: Float32Array, likeliest: number, nodes: Trie[]): number {
    let [chosen, top] = [likeliest, logits[likeliest] ?? -Infinity];
    for (const node of nodes) {
      const bonus = node === this.root ? this.bonus.start : this.bonus.further;
      for (const token of node.next.keys()) {
        const score = (logits[token] ?? -Infinity) + bonus;
        if (score > top) [chosen, top] = [token, score];
      }
    }
    return chosen;
  }
}
