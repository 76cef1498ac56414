import type { AudioData } from '@audio/decode-wav';

export type { AudioData };

/** Told the share of the file that has been read, from 0 to 1. */
export type OnRead = (share: number) => void;

export interface Decoder {
  decode(bytes: Uint8Array): AudioData;
  flush?(): AudioData;
  free(): void;
}

/** For files that can be read from start to end, by `audio-type`'s names. Each loads when needed: a server needs none. */
export const STREAM_DECODERS = {
  wav: async () => (await import('@audio/decode-wav')).decoder(),
  flac: async () => (await import('@audio/decode-flac')).decoder(),
  mp3: async () => (await import('@audio/decode-mp3')).decoder(),
  opus: async () => (await import('@audio/decode-opus')).decoder(),
  oga: async () => (await import('@audio/decode-vorbis')).decoder(),
  aac: async () => (await import('@audio/decode-aac')).decoder(),
} satisfies Record<string, () => Promise<Decoder>>;
