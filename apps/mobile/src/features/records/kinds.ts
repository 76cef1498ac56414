/** What a host can open after the end of a meeting. */
export const RECORD_KINDS = ['transcript', 'note', 'files'] as const;

export type RecordKind = (typeof RECORD_KINDS)[number];
