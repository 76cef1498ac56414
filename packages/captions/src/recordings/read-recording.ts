import { messageOf, Problem } from '../problem.ts';
import { SAMPLE_RATE } from '../voice/audio.ts';
import { decode } from './decode.ts';
import type { OnRead } from './decoders.ts';
import { Mixer } from './mixer.ts';
import type { Resampler } from './resampler.ts';

const FORMATS = 'WAV, FLAC, MP3, AAC, M4A, MP4, MOV, WebM, MKV, Ogg or Opus';
const FILE_ERRORS: Partial<Record<string, string>> = {
  ENOENT: 'there is no such file',
  EISDIR: 'it is a folder',
  EACCES: 'permission is denied',
};

/** Streams a recording's sound as 16 kHz mono, whatever its rate, depth and channels. */
export async function* readRecording(path: string, onRead?: OnRead): AsyncGenerator<Float32Array> {
  let resampler: Resampler | undefined;
  let rate = SAMPLE_RATE;
  let isEmpty = true;
  const mixer = new Mixer();
  try {
    for await (const { channelData, sampleRate } of decode(path, onRead)) {
      if (!channelData[0]?.length) continue;
      isEmpty = false;
      if (sampleRate !== rate) {
        rate = sampleRate;
        resampler?.destroy();
        // It is large, and a server never needs it.
        resampler = await (await import('./resampler.ts')).resamplerFrom(rate);
      }
      const mono = mixer.mix(channelData);
      yield resampler?.full(mono) ?? mono;
    }
    if (isEmpty) throw new Error('it holds no sound');
  } catch (error) {
    const cause = FILE_ERRORS[(error as NodeJS.ErrnoException).code ?? ''] ?? messageOf(error);
    throw new Problem(`Can't read ${path}: ${cause}. Give the path of a recording in ${FORMATS}.`);
  } finally {
    resampler?.destroy();
  }
}
