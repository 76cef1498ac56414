import { setTimeout } from 'node:timers/promises';
import { SECOND_MS } from '../platform/clock.ts';

/** A stuck model must not hold "End for all" past the client's timeout, nor a stopping process past its own limit. */
const LAST_WORDS_MS = 10 * SECOND_MS;

/** Resolves once the last words have had their time. */
export const lastWordsLimit = (): Promise<void> => setTimeout(LAST_WORDS_MS, undefined, { ref: false });
