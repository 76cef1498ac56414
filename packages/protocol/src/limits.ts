export interface LengthLimit {
  min: number;
  max: number;
}

/** Lengths of what people type, in characters as they see them (`characterCount`). */
export const LENGTHS = {
  username: { min: 3, max: 32 },
  password: { min: 8, max: 128 },
  displayName: { min: 1, max: 40 },
  title: { min: 1, max: 80 },
  requestedLanguage: { min: 1, max: 60 },
  requestNote: { min: 0, max: 500 },
  /** A name or term, and each of its translations. */
  term: { min: 1, max: 60 },
  correction: { min: 1, max: 1000 },
  chatMessage: { min: 1, max: 2000 },
  fileName: { min: 1, max: 255 },
  /** Room for a whole invitation, pasted into the code field. */
  pastedCode: { min: 1, max: 8000 },
} as const satisfies Record<string, LengthLimit>;

export const MAX_MEETING_LANGUAGES = 3;
export const MAX_TERMS = 200;
export const MAX_FILE_BYTES = 25 * 1024 * 1024;
/** With more people than this in a meeting, newcomers join muted. */
export const MUTE_NEWCOMERS_ABOVE = 10;
export const REQUEST_TIMEOUT_MS = 15_000;

/** What one server takes on. Each is well above real use, and is there to make a refusal of what would be a crash. */
export const CAPACITY = {
  /** In one meeting or waiting for it. The host, and whoever has a seat already, get in all the same. */
  peopleAtOnce: 2000,
  /** With those who have left, since every snapshot lists them. */
  peopleInAll: 10_000,
  meetingsPerHost: 5000,
  liveMeetings: 1000,
  /** Files and the database together. The operator can set another. */
  storageBytes: 20 * 1024 ** 3,
  /** Uploads leave this much of the disk free, for the database. */
  spareDiskBytes: 256 * 1024 ** 2,
};

export type Capacity = typeof CAPACITY;

/** The wait before each retry of a lost connection. After the last, the app shows "Connection lost". */
export const RETRY_DELAYS_MS = [1000, 2000, 4000, 8000, 16_000] as const;

/** A live meeting with nobody in it ends after this long. */
export const EMPTY_MEETING_MS = 10 * 60_000;

/** How long after its end a meeting's transcript, chat, note, files and guests' names are kept. */
export const RETENTION_MS = 24 * 60 * 60_000;
