import { serveParent } from '../child/serve-parent.ts';
import { SAMPLE_RATE } from '../voice/audio.ts';
import type { WhisperModel } from './model-files.ts';
import { type Heard, type RecognitionRequest, Whisper } from './whisper.ts';

export interface RecognizerSetup {
  model: WhisperModel;
  threads: number;
}

export interface RecognizerApi {
  recognize(request: RecognitionRequest, signal: AbortSignal): Promise<Heard>;
}

serveParent<RecognizerApi>(async ({ model, threads }: RecognizerSetup) => {
  const whisper = await Whisper.load(model, threads);
  // The first run is the slowest, so nobody's first sentence should be it.
  const silence = new Float32Array(SAMPLE_RATE);
  await whisper.recognize({ pcm: silence, languages: ['en'], task: 'transcribe' }, new AbortController().signal);
  return { recognize: (request, signal) => whisper.recognize(request, signal) };
});
