import type { Heard, RecognitionRequest } from '../recognition/whisper.ts';
import type { Translator } from '../translation/translator.ts';
import type { VoiceDetector } from '../voice/detector.ts';
import type { Scheduler } from './scheduler.ts';

/** What every speaker of every meeting shares. */
export interface Models {
  newVoiceDetector(): VoiceDetector;
  recognize(request: RecognitionRequest, signal: AbortSignal): Promise<Heard>;
  /** Without one, Whisper translates into English, and other languages go without. */
  readonly translator?: Translator;
  readonly scheduler: Scheduler;
}
