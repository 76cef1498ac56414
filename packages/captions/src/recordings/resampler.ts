import libsamplerate from '@alexanderolsen/libsamplerate-js';
import { SAMPLE_RATE } from '../voice/audio.ts';

export type Resampler = Awaited<ReturnType<typeof libsamplerate.create>>;

export const resamplerFrom = (sampleRate: number): Promise<Resampler> =>
  libsamplerate.create(1, sampleRate, SAMPLE_RATE);
