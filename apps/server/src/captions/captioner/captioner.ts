import type { EventEmitter } from 'node:events';
import type { Addition, Pair, TranslationRequest } from '@mvm/captions';
import type { CaptionLine, CaptionStatus, LanguageCode, Term } from '@mvm/protocol';

export interface CaptionJob {
  /** Also the name of the LiveKit room, in which each identity is a participant's id. */
  meetingId: string;
  startedAt: string;
  languages: LanguageCode[];
  /** What those present are reading. These translations are made first. */
  readLanguages: LanguageCode[];
  terms: Term[];
  presenterId?: string;
  /** What each speaker reads, by participant. It holds only those whose microphones the captioner has reported. */
  ownLanguages?: Record<string, LanguageCode>;
  /** Nobody has asked to use its sound yet, so its room needn't be joined. */
  isSilent?: boolean;
}

/** How far a meeting has been heard and written down. Times count from its start. */
export interface Hearing {
  /** The room has been heard without a break for this stretch. */
  sinceMs: number;
  untilMs: number;
  /** Whose microphones were open at the stretch's end. */
  speakerIds: string[];
  /** The oldest speech that is in no final line or gap yet. */
  unwritten?: { speakerId: string; fromMs: number };
}

export interface CaptionerEvents {
  /** A partial or final line. A final comes again under the same id as its translations arrive, and as it is added to. */
  line: [line: CaptionLine, addition?: Addition];
  /** Comes again and again, from when the room is first heard until its last words have been reported. */
  hearing: [meetingId: string, hearing: Hearing];
  drop: [meetingId: string, lineId: string];
  status: [meetingId: string, status: CaptionStatus];
}

/** Listens to live meetings and reports what is said. */
export interface Captioner extends EventEmitter<CaptionerEvents> {
  /** It serves other servers too, and so goes on when this one stops. */
  readonly isShared?: boolean;
  statusOf(meetingId: string): CaptionStatus;
  /** Starts listening, or updates the job. It joins the room again by itself after any break. */
  follow(job: CaptionJob): void;
  /** Gives a final line the translations that it lacks. It comes back as `line` events, with the same `sourceText`. */
  retranslate(line: CaptionLine): void;
  /**
   * Translates a line of typed text, giving way to captions. Undefined when the guards pass no translation. It rejects
   * when no translator answered, and then asking again may help.
   */
  translate(request: TranslationRequest, meetingId: string): Promise<string | undefined>;
  /** Those that its translators declare. It is all of them until they have loaded. */
  languages(): readonly LanguageCode[];
  /** The directions between these languages that are known not to be translated for now. */
  untranslated(languages: readonly LanguageCode[]): Pair[];
  /** Has these languages' models fetched and loaded ahead of a meeting. */
  expect(languages: readonly LanguageCode[]): void;
  /** Stops listening. Resolves once the last words have been reported. */
  release(meetingId: string): Promise<void>;
}
