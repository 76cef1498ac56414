import { expect, test, vi } from 'vitest';
import { listenToTrack } from './track-listener.ts';

// A real track can't be made to send nothing on demand, so here the track is its own stream of frames.
vi.mock('@livekit/rtc-node', () => ({
  AudioStream: function (track) {
    return track;
  },
}));

function listenToOneFrame() {
  const cancel = vi.fn();
  const track = new ReadableStream({ start: (frames) => frames.enqueue({ data: new Int16Array(160) }), cancel });
  const speaker = { hear: vi.fn(), flush: vi.fn() };
  return { cancel, speaker, stop: listenToTrack(track, speaker, Date.now()) };
}

test('a track that stops sending has its line ended', async () => {
  const { speaker, stop } = listenToOneFrame();
  await vi.waitFor(() => expect(speaker.flush).toHaveBeenCalledAfter(speaker.hear), 20_000);
  await stop();
});

test('stopping cancels the stream, which would otherwise queue sound for ever, and ends the line', async () => {
  const { cancel, speaker, stop } = listenToOneFrame();
  await stop();
  expect(cancel).toHaveBeenCalledOnce();
  expect(speaker.flush).toHaveBeenCalled();
});
