import type { CaptionLine, LanguageCode, Term } from '@mvm/protocol';

/** A caption line, less what says whose it is. */
export type Caption = Omit<CaptionLine, 'meetingId' | 'speakerParticipantId'>;

/** The steps to a final line: the pause is taken for its end, its words are sent, and each translation is. */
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
  /** A partial or final line. It replaces any earlier one with its id. */
  onCaption(caption: Caption): void;
  /** A partial line came to nothing. */
  onDrop(id: string): void;
  /** A model failed on a final line. */
  onError(error: unknown): void;
  /** A final line has reached a stage, this long after its speech ended. Translations that nobody reads don't count. */
  onDelay?(stage: Stage, ms: number): void;
}
