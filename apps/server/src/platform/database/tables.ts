import type { ErrorReport, LanguageRequest, Meeting, Participant, SharedFile, SharedNote, User } from '@mvm/protocol';
import type { Kysely } from 'kysely';

/** SQLite has no booleans. PostgreSQL takes the same integers. */
export type Flag = 0 | 1;
export const flag = (value: boolean): Flag => (value ? 1 : 0);

export interface Tables {
  users: User & { passwordHash: string; disabledAt: string | null };
  sessions: { tokenHash: string; userId: string; expiresAt: string };
  meetings: Omit<Meeting, 'link' | 'languages' | 'autoAdmit' | 'everyoneContributes' | 'presentedFile'> & {
    /** A JSON array. */
    languages: string;
    autoAdmit: Flag;
    everyoneContributes: Flag;
    /** JSON, which may be `null`. */
    presentedFile: string;
  };
  participants: Omit<Participant, 'micOn' | 'camOn'> & {
    micOn: Flag;
    camOn: Flag;
    /** Null for someone who was never let in. */
    admittedAt: string | null;
    leftAt: string | null;
  };
  seatTokens: {
    tokenHash: string;
    participantId: string;
    expiresAt: string;
    /** The sign-in by which a host took the seat. Null for a guest. */
    sessionHash: string | null;
  };
  termLists: {
    meetingId: string;
    /** A JSON array of `Term`. */
    terms: string;
  };
  captionLines: {
    meetingId: string;
    id: string;
    cursor: number;
    firstSentAt: string;
    /** The `CaptionLine` as JSON. Nothing is looked up by its fields. */
    line: string;
  };
  chatMessages: {
    meetingId: string;
    id: string;
    cursor: number;
    sentAt: string;
    /** The `ChatMessage` as JSON. */
    message: string;
  };
  sharedFiles: Omit<SharedFile, 'url'> & {
    /** The sender's own id for the upload, if it gave one. */
    uploadId: string | null;
  };
  sharedNotes: SharedNote;
  noteSteps: {
    meetingId: string;
    /** The note's version once this step is applied. */
    version: number;
    /** JSON. */
    step: string;
  };
  errorReports: ErrorReport & { receivedAt: string };
  languageRequests: LanguageRequest;
  /** What the operator has switched on. */
  switches: { name: 'signUpClosed' };
  /** Meetings that the operator has told the server to end. */
  endOrders: { meetingId: string };
}

export type Database = Kysely<Tables>;

/** A write that another's transaction can carry, so that both cost one sync to the disk. */
export type Write = (db: Database) => Promise<unknown>;
