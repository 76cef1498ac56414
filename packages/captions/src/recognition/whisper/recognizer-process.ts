import { serveParent } from '../../child/serve-parent.ts';
import { hearsSample } from '../self-check.ts';
import type { WhisperModel } from './model-files.ts';
import type { WindowKind } from './sparse-window.ts';
import { Whisper } from './whisper.ts';

export interface RecognizerSetup {
  model: WhisperModel;
  threads: number;
}

export interface RecognizerApi extends Pick<Whisper, 'recognize' | 'inEnglish'> {
  window(nothing: undefined): WindowKind;
}

serveParent<RecognizerApi>(async ({ model, threads }: RecognizerSetup) => {
  const whisper = await Whisper.load(model, threads);
  // The first run is the slowest, so the check also spares somebody's first sentence that.
  if (!(await hearsSample(whisper))) {
    whisper.window = 'full';
    if (!(await hearsSample(whisper))) throw new Error("it didn't write down a clear English sentence");
  }
  return {
    window: () => whisper.window,
    recognize: (request, signal) => whisper.recognize(request, signal),
    inEnglish: (speech, signal) => whisper.inEnglish(speech, signal),
  };
});
