import { createReadStream } from 'node:fs';
import { stat } from 'node:fs/promises';
import * as wav from '@audio/decode-wav';
import audioType from 'audio-type';
import { messageOf, Problem } from '../problem.ts';
import { SAMPLE_RATE } from '../voice/audio.ts';

interface Decoder {
  decode(bytes: Uint8Array): wav.AudioData;
  flush?(): wav.AudioData;
  free(): void;
}

/** The large ones, like the resampler, load when first needed, since a server needs none of them. */
const DECODERS: Partial<Record<string, () => Decoder | Promise<Decoder>>> = {
  wav: wav.decoder,
  flac: async () => (await import('@audio/decode-flac')).decoder(),
  mp3: async () => (await import('@audio/decode-mp3')).decoder(),
};
const FILE_ERRORS: Partial<Record<string, string>> = {
  ENOENT: 'there is no such file',
  EISDIR: 'it is a folder',
  EACCES: 'permission is denied',
};

/** Told the share of the file that has been read, from 0 to 1. */
type OnRead = (share: number) => void;

async function* decode(path: string, onRead?: OnRead): AsyncGenerator<wav.AudioData> {
  let decoder: Decoder | undefined;
  try {
    const { size } = await stat(path);
    let bytesRead = 0;
    for await (const bytes of createReadStream(path) as AsyncIterable<Buffer>) {
      decoder ??= await DECODERS[audioType(bytes) ?? '']?.();
      if (!decoder) throw new Error('it is not WAV, FLAC or MP3');
      // The WAV decoder aligns wide samples with `slice`, which on a Buffer makes no copy.
      yield decoder.decode(new Uint8Array(bytes));
      bytesRead += bytes.length;
      onRead?.(Math.min(1, bytesRead / size));
    }
    if (decoder?.flush) yield decoder.flush();
  } finally {
    decoder?.free();
  }
}

async function resamplerFrom(sampleRate: number) {
  const { default: libsamplerate } = await import('@alexanderolsen/libsamplerate-js');
  return libsamplerate.create(1, sampleRate, SAMPLE_RATE);
}

const mixDown = (first: Float32Array, channels: Float32Array[]) =>
  first.map((_, i) => channels.reduce((sum, channel) => sum + (channel[i] ?? 0), 0) / channels.length);

/** Streams a WAV, FLAC or MP3 file as 16 kHz mono, whatever its rate, depth and channels. */
export async function* readRecording(path: string, onRead?: OnRead): AsyncGenerator<Float32Array> {
  let resampler: Awaited<ReturnType<typeof resamplerFrom>> | undefined;
  let isEmpty = true;
  try {
    for await (const { channelData, sampleRate } of decode(path, onRead)) {
      const [first] = channelData;
      if (!first?.length) continue;
      isEmpty = false;
      if (sampleRate !== SAMPLE_RATE) resampler ??= await resamplerFrom(sampleRate);
      const mono = mixDown(first, channelData);
      yield resampler?.full(mono) ?? mono;
    }
    if (isEmpty) throw new Error('it holds no sound');
  } catch (error) {
    const cause = FILE_ERRORS[(error as NodeJS.ErrnoException).code ?? ''] ?? messageOf(error);
    throw new Problem(`Can't read ${path}: ${cause}. Give the path of a WAV, FLAC or MP3 recording.`);
  } finally {
    resampler?.destroy();
  }
}
