import type { LanguageCode, Term } from '@mvm/protocol';
import type { ChildState } from '../child/child.ts';
import { englishNameOf } from '../languages/rules.ts';

/** Stands for the part of a spoken line that has no trustworthy translation. */
export const GAP = '[…]';

export interface Pair {
  from: LanguageCode;
  to: LanguageCode;
}

export const isPair = (a: Pair, b: Pair): boolean => a.from === b.from && a.to === b.to;
export const holdsPair = (pairs: readonly Pair[], pair: Pair): boolean => pairs.some((other) => isPair(pair, other));
export const inWords = ({ from, to }: Pair): string => `${englishNameOf(from)} to ${englishNameOf(to)}`;

export const pairsAmong = (languages: readonly LanguageCode[]): Pair[] =>
  languages.flatMap((from) => languages.flatMap((to) => (from === to ? [] : { from, to })));

/** One step for a pair that holds English, and two for any other. */
export const legsThroughEnglish = ({ from, to }: Pair): Pair[] =>
  [{ from, to: 'en' } as const, { from: 'en', to } as const].filter((leg) => leg.from !== leg.to);

/** What a model takes of this machine's cores: nothing, one thread, or as many threads as the recogniser. */
export type Load = 'none' | 'light' | 'heavy';

export interface TranslationRequest extends Pair {
  text: string;
  /** All of the meeting's, whether or not the text holds them. */
  terms?: readonly Term[];
  /** The translation of an earlier form of this text. It makes the answer come sooner. */
  draft?: string;
  /** What readers already see of the translation. The answer starts with it unless the model clearly prefers other words. */
  shown?: string;
  /** The text is unfinished and the answer will be replaced, so a bad one is not retried. */
  partial?: boolean;
  /** For a final: only the first way is tried. Asking again without this repeats none of the work. */
  hurried?: boolean;
  /** Fillers and stutters are left out, and a final has a `GAP` for each part that fails. Typed text is all or nothing. */
  spoken?: boolean;
}

export interface Translator {
  /** For messages and benchmark figures. */
  readonly name: string;
  /** Those that its makers declare, or all for a model that we don't know. */
  readonly languages: readonly LanguageCode[];
  /** Of its process, if that is ours. */
  readonly state?: ChildState;
  /** Why some pairs don't get their own models. */
  readonly problem?: string;
  /** Whether the pair is not declared, or has been tried and has no model for now. */
  lacks(pair: Pair): boolean;
  /** Undefined unless the pair's models are loaded. */
  loadOf(pair: Pair): Load | undefined;
  /** Fetches and loads the pair's models if they can be had, and keeps them for a minute. It never rejects. */
  prepare(pair: Pair): Promise<void>;
  /** Only for a pair that is prepared. Undefined when no answer passed the guards. After an abort it rejects, as soon as the cores are free. */
  translate(request: TranslationRequest, signal?: AbortSignal): Promise<string | undefined>;
  close(): Promise<void>;
}
