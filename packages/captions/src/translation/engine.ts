import type { LanguageCode } from '@mvm/protocol';
import type { ChildState } from '../child/child.ts';
import type { Load, Pair } from './translator.ts';

/** A term as a sentence says it, and as its translation should. */
export interface Wording {
  said: string;
  wanted: string;
  /** For a pair that goes through English. */
  english?: string;
}

/** One sentence for a model, with no line break in it. */
export interface Job extends Pair {
  text: string;
  /** Only those that the text holds. */
  wordings?: Wording[];
  draft?: string;
  /** As in `TranslationRequest`. An engine that can't favour it leaves it aside. */
  shown?: string;
  /** The draft is of nearly the same text, so it may be kept where the model hardly prefers other words. */
  favoursDraft?: boolean;
  /** The likeliest answer was bad, so take another. */
  vary?: boolean;
}

/** What a caller must know of the model that takes a pair. */
export interface PairModel {
  load: Load;
  /** Whether it has a prompt, in which a job's wordings can be asked for. */
  isPrompted: boolean;
}

/** Models, wherever they run. Their answers are not yet guarded. */
export interface Engine {
  readonly name: string;
  /** Those that its makers declare, if we know them. */
  readonly languages?: readonly LanguageCode[];
  /** Undefined for a pair that no loaded model takes in one step. */
  modelFor(pair: Pair): PairModel | undefined;
  /** As in `Translator`, for an engine that loads its models pair by pair. */
  prepare?(pair: Pair): Promise<void>;
  lacks?(pair: Pair): boolean;
  problem?(): string | undefined;
  /** Undefined when the model didn't come to an end. */
  answer(job: Job, signal?: AbortSignal): Promise<string | undefined>;
  /** Of its process, if that is ours. */
  state?(): ChildState;
  close(): Promise<void>;
}

/** What Hy-MT2's README advises. The seed makes a retry repeatable. */
export const VARIED_SAMPLING = { temperature: 0.7, topK: 20, seed: 1 };

/** A model's reply without the reasoning that some put first. Reasoning that hasn't ended leaves nothing. */
export const withoutReasoning = (reply: string): string =>
  reply.replace(/^\s*<think>[^]*?(<\/think>|$)/, '').trimStart();
