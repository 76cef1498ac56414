/** Safari, and an app that is handed a file, read it some time later. */
export const KEEP_COPY_MS = 60_000;
