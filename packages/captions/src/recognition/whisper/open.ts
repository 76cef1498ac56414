import { LANGUAGE_CODES } from '@mvm/protocol';
import { Child } from '../../child/child.ts';
import { messageOf } from '../../problem.ts';
import type { Recognizer } from '../recognizer.ts';
import { unusableRecognizer, type WhisperModel } from './model-files.ts';
import type { RecognizerApi, RecognizerSetup } from './recognizer-process.ts';

/** The longest line takes a few seconds on one slow core, and a large model's full window half a minute. */
const CALL_LIMIT_MS = { sparse: 30_000, full: 300_000 };

/** Whisper in a child process. Throws a `Problem` if it can't load or fails its check. */
export async function openWhisper(model: WhisperModel, threads: number): Promise<Recognizer> {
  const setup: RecognizerSetup = { model, threads };
  const options = { setup, callLimitMs: CALL_LIMIT_MS.sparse };
  const child = new Child<RecognizerApi>(new URL('recognizer-process.ts', import.meta.url), options);
  await child.start().catch((error: unknown) => {
    throw unusableRecognizer(model.name, messageOf(error));
  });
  const window = await child.call('window', undefined);
  options.callLimitMs = CALL_LIMIT_MS[window];
  return {
    name: model.name,
    languages: LANGUAGE_CODES.filter((code) => `<|${code}|>` in model.generation.lang_to_id),
    slowness: window === 'full' ? 'it needs its full window of 30 s for every reading' : undefined,
    get state() {
      return child.state;
    },
    recognize: (request, signal) => child.call('recognize', request, signal),
    inEnglish: (speech, signal) => child.call('inEnglish', speech, signal),
    close: () => child.close(),
  };
}
