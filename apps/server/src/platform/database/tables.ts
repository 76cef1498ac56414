import type {
  ErrorReport,
  LanguageCode,
  LanguageRequest,
  Meeting,
  Participant,
  SharedFile,
  SharedNote,
  User,
} from '@mvm/protocol';
import type { Kysely } from 'kysely';

/** SQLite has no booleans. PostgreSQL takes the same integers. */
export type Flag = 0 | 1;
export const flag = (value: boolean | undefined): Flag => (value ? 1 : 0);

export interface Tables {
  users: User & { passwordHash: string; disabledAt: string | null };
  sessions: { tokenHash: string; userId: string; expiresAt: string };
  meetings: Omit<
    Meeting,
    | 'link'
    | 'languages'
    | 'autoAdmit'
    | 'everyoneContributes'
    | 'listenersMuted'
    | 'presentedFile'
    | 'repeats'
    | 'endedAs'
  > & {
    /** A JSON array. */
    languages: string;
    autoAdmit: Flag;
    everyoneContributes: Flag;
    listenersMuted: Flag;
    /** JSON, which may be `null`. */
    presentedFile: string;
    /** Set once a later meeting has taken over the link. `code`, which is unique, then holds the id. */
    formerCode: string | null;
    /** JSON, or null for a single meeting. */
    repeats: string | null;
    /** The start time as the host last set it, from which repeats are counted. */
    firstStartAt: string | null;
    /** Its start time before that was skipped, or moved while it was under way. A start or a new plan clears it. */
    formerStartAt: string | null;
    /** Rises with each edit, and from each of a link's meetings to the next. */
    revision: number;
    /** The host's own id for the request that created it, if it gave one. */
    requestId: string | null;
  };
  participants: Omit<
    Participant,
    | 'micOn'
    | 'camOn'
    | 'handRaisedAt'
    | 'allowedToSpeak'
    | 'alsoReads'
    | 'away'
    | 'returning'
    | 'asksFor'
    | 'declinedLanguages'
  > & {
    micOn: Flag;
    camOn: Flag;
    handRaisedAt: string | null;
    allowedToSpeak: Flag;
    /** A JSON array, or null for none. */
    alsoReads: string | null;
    away: Flag;
    asksFor: LanguageCode | null;
    /** A JSON array, or null for none. */
    declinedLanguages: string | null;
    /** The word on their next return, where it differs from the rule that whoever was let in once never waits. */
    admission: 'granted' | 'withdrawn' | null;
    /** The first seat that the same device took in this meeting. */
    firstSeatId: string | null;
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
  /** The file store's ledger. An entry outlives its meeting, until its bytes are gone. */
  storedFiles: {
    id: string;
    meetingId: string | null;
    /** For an upload under way, the most that it may take. */
    bytes: number;
    /** Until when it stays without a record in `sharedFiles`. */
    keepUntil: string | null;
  };
  sharedNotes: SharedNote;
  noteSteps: {
    meetingId: string;
    /** The note's version once this step is applied. */
    version: number;
    /** JSON. */
    step: string;
  };
  /** Short-lived addresses for downloads. */
  downloadTickets: {
    ticketHash: string;
    /** Of the seat or the sign-in that asked for it. */
    tokenHash: string;
    meetingId: string;
    /** JSON. */
    request: string;
    expiresAt: string;
  };
  errorReports: ErrorReport & { receivedAt: string };
  languageRequests: LanguageRequest;
  /** One row. */
  installation: {
    /** Drawn when the database is made. A backup keeps it. */
    id: string;
    /** On PostgreSQL, what the records took when they were last weighed. */
    recordBytes: number;
  };
  /** What the operator has switched on. */
  switches: { name: 'signUpClosed' };
  /** Meetings that the operator has told the server to end. */
  endOrders: { meetingId: string };
}

export type Database = Kysely<Tables>;

/** A write that another's transaction can carry, so that both cost one sync to the disk. */
export type Write = (db: Database) => Promise<unknown>;
