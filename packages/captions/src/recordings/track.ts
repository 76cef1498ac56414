import {
  AppendOnlyStreamTarget,
  AudioSampleSink,
  EncodedAudioPacketSource,
  EncodedPacketSink,
  type InputAudioTrack,
  OggOutputFormat,
  Output,
  PCM_AUDIO_CODECS,
} from 'mediabunny';
import { type AudioData, type Decoder, STREAM_DECODERS } from './decoders.ts';

/** `atS` is when it plays, by the file's clock. */
type Timed<Part> = Part & { atS: number };
type Bytes = AsyncIterable<Timed<{ bytes: Uint8Array }>>;

/** Short, so that the last word before a pause is not held back until after it. */
const OGG_PAGE_S = 0.02;

async function* packetsOf(track: InputAudioTrack): Bytes {
  for await (const { data, timestamp } of new EncodedPacketSink(track).packets()) yield { bytes: data, atS: timestamp };
}

/** The decoders for Opus and Vorbis take them as an Ogg file holds them. */
async function* oggPagesOf(track: InputAudioTrack, codec: 'opus' | 'vorbis'): Bytes {
  const pages: Uint8Array[] = [];
  const output = new Output({
    format: new OggOutputFormat({ maximumPageDuration: OGG_PAGE_S }),
    target: new AppendOnlyStreamTarget(new WritableStream({ write: (page: Uint8Array) => void pages.push(page) })),
  });
  const source = new EncodedAudioPacketSource(codec);
  output.addAudioTrack(source);
  await output.start();
  const decoderConfig = (await track.getDecoderConfig()) ?? undefined;
  let atS = 0;
  const written = () => pages.splice(0).map((bytes) => ({ bytes, atS }));
  for await (const packet of new EncodedPacketSink(track).packets()) {
    // Ogg refuses a time that is negative or goes back, and recorders write both.
    atS = Math.max(atS, packet.timestamp);
    await source.add(packet.clone({ timestamp: atS }), { decoderConfig });
    yield* written();
  }
  await output.finalize();
  yield* written();
}

async function* decodeWith(decoder: Decoder, pieces: Bytes): AsyncGenerator<Timed<AudioData>> {
  try {
    for await (const { bytes, atS } of pieces) yield { ...decoder.decode(bytes), atS };
    if (decoder.flush) yield { ...decoder.flush(), atS: 0 };
  } finally {
    decoder.free();
  }
}

async function* uncompressed(track: InputAudioTrack): AsyncGenerator<Timed<AudioData>> {
  for await (const sample of new AudioSampleSink(track).samples()) {
    const { numberOfChannels, numberOfFrames, sampleRate, timestamp } = sample;
    const channelData = Array.from({ length: numberOfChannels }, () => new Float32Array(numberOfFrames));
    channelData.forEach((channel, planeIndex) => sample.copyTo(channel, { planeIndex, format: 'f32-planar' }));
    sample.close();
    yield { channelData, sampleRate, atS: timestamp };
  }
}

async function aacDecoderFor(track: InputAudioTrack): Promise<Decoder> {
  const asc = (await track.getDecoderConfig())?.description as Uint8Array | undefined;
  return (await import('@audio/decode-aac')).decoder({ asc });
}

export async function* decodeTrack(track: InputAudioTrack): AsyncGenerator<Timed<AudioData>> {
  const codec = await track.getCodec();
  if (codec === 'aac') yield* decodeWith(await aacDecoderFor(track), packetsOf(track));
  else if (codec === 'mp3') yield* decodeWith(await STREAM_DECODERS.mp3(), packetsOf(track));
  else if (codec === 'opus') yield* decodeWith(await STREAM_DECODERS.opus(), oggPagesOf(track, codec));
  else if (codec === 'vorbis') yield* decodeWith(await STREAM_DECODERS.oga(), oggPagesOf(track, codec));
  else if (PCM_AUDIO_CODECS.some((each) => each === codec)) yield* uncompressed(track);
  else {
    const name = codec ?? String(await track.getInternalCodecId());
    throw new Error(`its sound is coded as ${name}, and not as AAC, Opus, Vorbis, MP3 or PCM`);
  }
}
