import { FilePathSource, Input, type InputAudioTrack, Logging, LogLevel, MATROSKA, MP4, QTFF, WEBM } from 'mediabunny';
import type { AudioData, OnRead } from './decoders.ts';
import { decodeTrack } from './track.ts';

// Its remarks, mostly on the picture, would mix with the captions.
Logging.level = LogLevel.Silent;

/** A decoder may hold back this much, so only a longer lag behind the file's clock is a pause. */
const SHORTEST_PAUSE_S = 1;
/** More is a clock that didn't start at zero, or a damaged one. */
const LONGEST_PAUSE_S = 3600;

async function soundTrackOf(input: Input): Promise<InputAudioTrack> {
  if (!(await input.canRead())) throw new Error('it is in no format that can be read');
  const tracks = await input.getTracks().catch(() => []);
  if (tracks.length === 0) throw new Error('it is damaged, or was cut off before its index was written');
  const track = await input.getPrimaryAudioTrack();
  if (!track) throw new Error('it has no sound track');
  return track;
}

/** The main sound track of an MP4, QuickTime, WebM or Matroska file, in step with its picture. */
export async function* decodeContainer(path: string, onRead?: OnRead): AsyncGenerator<AudioData, void> {
  const input = new Input({ source: new FilePathSource(path), formats: [MP4, QTFF, WEBM, MATROSKA] });
  try {
    const track = await soundTrackOf(input);
    // A browser's recording doesn't say how long it is, so this may have to look for its end.
    const lengthS = onRead && (await track.computeDuration());
    let heardS = 0;
    for await (const { atS, channelData, sampleRate } of decodeTrack(track)) {
      if (!channelData[0]?.length) continue;
      if (atS - heardS > LONGEST_PAUSE_S) heardS = atS;
      // Recorders write nothing while the microphone is muted.
      for (let lagS = atS - heardS > SHORTEST_PAUSE_S ? atS - heardS : 0; lagS > 0; lagS--) {
        const silence = new Float32Array(Math.min(1, lagS) * sampleRate);
        yield { channelData: channelData.map(() => silence), sampleRate };
        heardS += silence.length / sampleRate;
      }
      yield { channelData, sampleRate };
      heardS += channelData[0].length / sampleRate;
      if (lengthS) onRead(Math.min(1, heardS / lengthS));
    }
  } finally {
    input.dispose();
  }
}
