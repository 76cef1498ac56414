import { AudioStream, type RemoteTrack } from '@livekit/rtc-node';
import { millisecondsOf, SAMPLE_RATE, type Speaker } from '@mvm/captions';

/** Silence may not arrive at all, so a track that sends nothing for this long has ended its line. */
const STALL_MS = 400;

/** Feeds a track to a speaker. The function returned stops that, and resolves once the last words are reported. */
export function listenToTrack(track: RemoteTrack, speaker: Speaker, meetingStartMs: number): () => Promise<void> {
  const frames = new AudioStream(track, { sampleRate: SAMPLE_RATE, numChannels: 1 }).getReader();
  const stall = setTimeout(() => void speaker.flush(), STALL_MS);

  const heard = (async () => {
    for (let frame = await frames.read(); !frame.done; frame = await frames.read()) {
      stall.refresh();
      const pcm = Float32Array.from(frame.value.data, (sample) => sample / 0x8000);
      await speaker.hear(pcm, Date.now() - meetingStartMs - millisecondsOf(pcm.length));
    }
    clearTimeout(stall);
    await speaker.flush();
  })();

  return async () => {
    await frames.cancel();
    await heard;
  };
}
