/** The pages of a meeting's record: its front page, what was said, and the note and files that were shared. */
export const RECORD_KINDS = ['record', 'transcript', 'shared'] as const;

export type RecordKind = (typeof RECORD_KINDS)[number];
