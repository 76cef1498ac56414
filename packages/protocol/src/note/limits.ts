/** Of `contentJson`, in UTF-8: about 30,000 English words, or 60,000 Japanese characters. */
export const MAX_NOTE_BYTES = 200 * 1024;

/** Ten lists inside each other, each with its item, and then a paragraph. */
export const MAX_NOTE_DEPTH = 21;

/** One step can't be divided, and may bring a whole note: a paste, or undoing a deletion. */
export const MAX_SAVE_BYTES = MAX_NOTE_BYTES + 32 * 1024;

export const MAX_SAVE_STEPS = 100;

/** No further step of a save is begun once it has taken this much work, as `measure` counts it. */
export const MAX_SAVE_WORK = 10_000;
