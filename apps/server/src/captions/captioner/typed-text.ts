import { setTimeout as sleep } from 'node:timers/promises';
import type { Engine, Pair, TranslationRequest } from '@mvm/captions';
import { holdsPair } from './pairs.ts';

/** Captions may keep typed text waiting for any time, and a call that long would have this process taken for hung. */
const LIMIT_MS = 5 * 60_000;

/** `untranslated` leaves out the directions into English, which the recogniser covers for speech only. */
const mayLack = (engine: Engine, pair: Pair) =>
  !engine.translatorName ||
  (pair.to === 'en' ? engine.translatorProblem !== undefined : holdsPair(engine.untranslated, pair));

/** The engine gives nothing both for what its guards refuse and when it has no translator. Here the second rejects. */
export async function translateTypedText(
  engine: Engine,
  request: TranslationRequest,
  meetingId: string,
): Promise<string | undefined> {
  const translation = await Promise.race([
    engine.translate(request, meetingId, { background: true }),
    sleep(LIMIT_MS, undefined, { ref: false }).then(() => Promise.reject(new Error('No translation in time'))),
  ]);
  if (translation === undefined && mayLack(engine, request)) throw new Error('No translator for now');
  return translation;
}
