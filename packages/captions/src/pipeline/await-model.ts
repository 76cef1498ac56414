import { setTimeout as sleep } from 'node:timers/promises';
import type { Pair, Translator } from '../translation/translator.ts';

/** Waits for a pair's models, though not for all of a slow download, which goes on regardless. */
export async function awaitModel(translator: Translator, pair: Pair, limitMs: number, signal?: AbortSignal) {
  await Promise.race([translator.prepare(pair), sleep(limitMs, undefined, { ref: false, signal })]);
}
