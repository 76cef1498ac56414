import { setTimeout as sleep } from 'node:timers/promises';
import type { Engine, TranslationRequest } from '@mvm/captions';

/** Captions may keep typed text waiting for any time, and a call that long would have this process taken for hung. */
const LIMIT_MS = 5 * 60_000;

/** Undefined for what the guards refuse. It rejects where another try may succeed. */
export const translateTypedText = (engine: Engine, request: TranslationRequest, meetingId: string) =>
  Promise.race([
    engine.translate(request, meetingId, { background: true }),
    sleep(LIMIT_MS, undefined, { ref: false }).then(() => Promise.reject(new Error('No translation in time'))),
  ]);
