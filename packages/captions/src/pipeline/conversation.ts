import type { CaptionLine, LanguageCode, Term } from '@mvm/protocol';

/** A caption line, less what says whose it is. */
export type Caption = Omit<CaptionLine, 'meetingId' | 'speakerParticipantId'>;

/** What a speaker added to a final line. It stands as a line of its own if that one has been corrected or withdrawn. */
export type Addition = Pick<Caption, 'id' | 'offsetMs' | 'sourceText'>;

/** Speech that will never be written down. */
export interface Gap {
  offsetMs: number;
  durationMs: number;
}

/** The steps to a final line: its end is found, its words are sent, and each translation is. */
export type Stage = 'ended' | 'original' | 'translated';

/** Where a speaker's lines go, and in which languages. The languages may change at any time. */
export interface Conversation {
  /** Speakers with the same id share one turn at the models. */
  readonly id: string;
  languages(): readonly LanguageCode[];
  /** What someone is reading now. These are translated first, and are the only ones that partials get. */
  readLanguages(): readonly LanguageCode[];
  /** They guide recognition and translation. */
  terms(): readonly Term[];
  /** The language that this speaker reads, and so is likely to speak. */
  ownLanguage?(): LanguageCode | undefined;
  /** The presenter's speech goes before the others'. */
  isPresenter?(): boolean;
  /**
   * A partial or final line. It replaces any earlier one with its id. A final line that its speaker went on with comes
   * again, whole, and each such version has its newest `addition`, whose own partial is then dropped.
   */
  onCaption(caption: Caption, addition?: Addition): void;
  /** Speech was given up, because too much of it was waiting or no words could be had from it. */
  onGap?(gap: Gap): void;
  /** A partial line came to nothing. */
  onDrop(id: string): void;
  /** A model failed on a final line. */
  onError(error: unknown): void;
  /** A final line has reached a stage, this long after its speech ended. Translations that nobody reads don't count. */
  onDelay?(stage: Stage, ms: number): void;
}
