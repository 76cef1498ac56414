import type { LanguageCode, Term } from '@mvm/protocol';
import type { ChildState } from '../child/child.ts';
import type { Clip } from '../voice/utterance.ts';

/** A word, or a character or two where there are no spaces. Times are counted from the start of the clip. */
export interface Word {
  /** With the space before it and the punctuation after it, so that words join into their text. */
  text: string;
  startMs: number;
  endMs: number;
}

/** What the speaker said last, which is not to be written again. */
export interface Preceding {
  language: LanguageCode;
  /** Words from before the clip. */
  unheard: string;
  /** The words after those, with which the clip begins. */
  overlap: string;
}

export interface RecognitionRequest {
  clip: Clip;
  /** Speech goes on and the answer will be replaced, so it is not worth a second try. */
  partial?: boolean;
  /** The meeting's. */
  languages: readonly LanguageCode[];
  /** Where it is known already, as in the middle of a sentence. */
  language?: LanguageCode;
  /** How much this speaker is expected to use each language, from 0 to 1. */
  habits?: Partial<Record<LanguageCode, number>>;
  preceding?: Preceding;
  terms?: readonly Term[];
  /** How the words are likely to start, in the language of `draft`. Both only make the answer come sooner. */
  expected?: string;
  /** From the last recognition of this speech. */
  draft?: unknown;
}

export interface Recognition {
  /** Absent when it is none of the meeting's, or is in doubt. */
  language?: LanguageCode;
  /** A partial's language was only guessed, so no line may end on it. */
  isGuess?: boolean;
  /** Never empty. */
  words: Word[];
  /** In the words, from 0 to 1. */
  confidence: number;
  /** The probability that the last word ends a sentence, as far as the recogniser can tell. */
  closure: number;
  draft: unknown;
}

/** Turns speech into words. It guards against its own inventions. */
export interface Recognizer {
  /** For messages and benchmark figures. */
  readonly name: string;
  /** Those that it can write. */
  readonly languages: readonly LanguageCode[];
  /** Why it can't keep up with live speech, if that is so. */
  readonly slowness?: string;
  /** Of its process, if that is ours. */
  readonly state?: ChildState;
  /** Undefined for noise. After an abort it rejects, as soon as the cores are free. */
  recognize(request: RecognitionRequest, signal: AbortSignal): Promise<Recognition | undefined>;
  /** For one that can translate speech by itself. */
  inEnglish?(speech: { pcm: Float32Array; from: LanguageCode }, signal: AbortSignal): Promise<string | undefined>;
  close(): Promise<void>;
}

export const textOf = (words: readonly Word[]): string =>
  words
    .map((word) => word.text)
    .join('')
    .trim();

/** For comparing two readings, which may differ in case, spacing and punctuation. */
export const lettersOf = (text: string): string => text.toLowerCase().replace(/[\p{P}\s]/gu, '');
