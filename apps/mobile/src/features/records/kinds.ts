/** What a host can open after the end of a meeting: what was said, and the note and files that were shared. */
export const RECORD_KINDS = ['transcript', 'shared'] as const;

export type RecordKind = (typeof RECORD_KINDS)[number];
