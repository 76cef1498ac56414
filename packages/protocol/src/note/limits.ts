/** Of `contentJson`, in UTF-8: about 30,000 English words, or 60,000 Japanese characters. */
export const MAX_NOTE_BYTES = 200 * 1024;

/** Ten lists inside each other, each with its item, and then a paragraph. */
export const MAX_NOTE_DEPTH = 21;

/** One step can't be divided, and may bring a whole note: a paste, or undoing a deletion. */
export const MAX_SAVE_BYTES = MAX_NOTE_BYTES + 32 * 1024;

/** Bounds the time for which one save holds up the server. */
export const MAX_SAVE_STEPS = 100;
