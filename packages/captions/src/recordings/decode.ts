import { createReadStream } from 'node:fs';
import { stat } from 'node:fs/promises';
import audioType from 'audio-type';
import { type AudioData, type Decoder, type OnRead, STREAM_DECODERS } from './decoders.ts';

const isStream = (type = ''): type is keyof typeof STREAM_DECODERS => type in STREAM_DECODERS;

/** A file's sound, piece by piece. Its first bytes tell the format. */
export async function* decode(path: string, onRead?: OnRead): AsyncGenerator<AudioData> {
  let decoder: Decoder | undefined;
  try {
    const { size } = await stat(path);
    let bytesRead = 0;
    for await (const bytes of createReadStream(path) as AsyncIterable<Buffer>) {
      if (!decoder) {
        const type = audioType(bytes);
        if (!isStream(type)) return yield* (await import('./container.ts')).decodeContainer(path, onRead);
        decoder = await STREAM_DECODERS[type]();
      }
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
