import type { EventEmitter } from 'node:events';
import type { TranslationRequest } from '@mvm/captions';
import type { CaptionLine, CaptionStatus, LanguageCode, Term } from '@mvm/protocol';

export interface CaptionJob {
  /** Also the name of the LiveKit room, in which each identity is a participant's id. */
  meetingId: string;
  startedAt: string;
  languages: LanguageCode[];
  /** What those present are reading. These translations are made first. */
  readLanguages: LanguageCode[];
  terms: Term[];
  /** Nobody has asked to use its sound yet, so its room needn't be joined. */
  isSilent?: boolean;
}

export interface CaptionerEvents {
  /** A partial or final line. A final comes again under the same id as its translations arrive. */
  line: [line: CaptionLine];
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
  /** Translates a line of typed text, giving way to captions. Undefined when there is no trustworthy translation. */
  translate(request: TranslationRequest, meetingId: string): Promise<string | undefined>;
  /** Stops listening. Resolves once the last words have been reported. */
  release(meetingId: string): Promise<void>;
}
