import { serveParent } from '../../child/serve-parent.ts';
import { fitWindow } from './fit-window.ts';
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
  await fitWindow(whisper);
  return {
    window: () => whisper.window,
    recognize: (request, signal) => whisper.recognize(request, signal),
    inEnglish: (speech, signal) => whisper.inEnglish(speech, signal),
  };
});
