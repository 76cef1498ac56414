import type { CaptionLine, LanguageCode, Term } from '@mvm/protocol';

/** A caption line, less what says whose it is. */
export type Caption = Omit<CaptionLine, 'meetingId' | 'speakerParticipantId'>;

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
}
