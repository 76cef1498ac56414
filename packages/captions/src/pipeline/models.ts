import type { Recognizer } from '../recognition/recognizer.ts';
import type { Translator } from '../translation/translator.ts';
import type { VoiceDetector } from '../voice/detector.ts';
import type { Scheduler } from './scheduler.ts';

/** What every speaker of every meeting shares. */
export interface Models {
  newVoiceDetector(): VoiceDetector;
  readonly recognizer: Recognizer;
  /** For a pair that it lacks, the recogniser translates into English if it can, and other languages go without. */
  readonly translator?: Translator;
  readonly scheduler: Scheduler;
}
