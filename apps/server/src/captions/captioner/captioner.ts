import type { EventEmitter } from 'node:events';
import type { CaptionLine, CaptionStatus, LanguageCode } from '@mvm/protocol';

export interface CaptionJob {
  /** Also the name of the LiveKit room, in which each identity is a participant's id. */
  meetingId: string;
  startedAt: string;
  languages: LanguageCode[];
  /** What those present are reading. These translations are made first. */
  readLanguages: LanguageCode[];
}

export interface CaptionerEvents {
  /** A partial or final line. A final comes again under the same id as its translations arrive. */
  line: [line: CaptionLine];
  drop: [meetingId: string, lineId: string];
  status: [status: CaptionStatus];
}

/** Listens to live meetings and reports what is said. */
export interface Captioner extends EventEmitter<CaptionerEvents> {
  readonly status: CaptionStatus;
  /** Starts listening, or updates the job. It joins the room again by itself after any break. */
  follow(job: CaptionJob): void;
  /** Stops listening. Resolves once the last words have been reported. */
  release(meetingId: string): Promise<void>;
}
