import { hearsSample } from '../self-check.ts';
import type { Whisper } from './whisper.ts';

/** Gives a model the sparse window if it can hear through it, and else the full one. Throws if it hears with neither. */
export async function fitWindow(whisper: Pick<Whisper, 'window' | 'recognize'>): Promise<void> {
  for (const window of ['sparse', 'full'] as const) {
    whisper.window = window;
    if (await hearsSample(whisper)) return;
  }
  throw new Error("it didn't write down a clear English sentence");
}
