import { setTimeout as sleep } from 'node:timers/promises';

const FIRST_PAUSE_MS = 2000;
/** Each try may load a model, or ask the hub for one. */
const LONGEST_PAUSE_MS = 2 * 60_000;

/** The wait after so many failures to start, in a row. It doesn't keep this process alive. */
export const retryPause = (failures: number): Promise<void> =>
  sleep(Math.min(LONGEST_PAUSE_MS, FIRST_PAUSE_MS * 2 ** (failures - 1)), undefined, { ref: false });
