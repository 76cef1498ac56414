import { setImmediate as turn } from 'node:timers/promises';
import { expect, onTestFinished, test, vi } from 'vitest';
import { listenToTrack, MAX_UNHEARD_MS } from './track-listener.ts';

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

/** A track on a clock of the test's own, whose speaker is stuck on the first frame until it is let go. */
function listenWithStuckSpeaker() {
  vi.useFakeTimers({ toFake: ['Date', 'setTimeout', 'clearTimeout'], now: 0 });
  onTestFinished(() => void vi.useRealTimers());
  let frames, letGo;
  const track = new ReadableStream({ start: (controller) => void (frames = controller) });
  const stuck = new Promise((resolve) => (letGo = resolve));
  const speaker = { hear: vi.fn(() => stuck), flush: vi.fn() };
  const onGap = vi.fn();
  const stop = listenToTrack(track, speaker, 0, onGap);
  return {
    speaker,
    onGap,
    letGo,
    enqueue: (sample) => frames.enqueue({ data: new Int16Array(1600).fill(sample) }),
    async send(ms, sample) {
      for (let sent = 0; sent < ms; sent += 100) {
        vi.advanceTimersByTime(100);
        this.enqueue(sample);
        await turn();
      }
    },
    async finish() {
      letGo();
      await stop();
      return speaker.hear.mock.calls.map(([, offsetMs]) => offsetMs);
    },
  };
}

test('sound that waits for the speaker keeps the time at which it arrived', async () => {
  const track = listenWithStuckSpeaker();
  await track.send(15_000, 1000);
  const offsets = await track.finish();
  expect(offsets).toHaveLength(150);
  offsets.forEach((offsetMs, frame) => expect(Math.abs(offsetMs - frame * 100)).toBeLessThan(200));
  expect(track.onGap).not.toHaveBeenCalled();
});

test('only so much sound waits, and the rest is reported as gaps', async () => {
  const track = listenWithStuckSpeaker();
  await track.send(2.5 * MAX_UNHEARD_MS, 1000);
  const heardMs = (await track.finish()).length * 100;
  const lostMs = track.onGap.mock.calls.reduce((sum, [gap]) => sum + gap.durationMs, 0);
  expect(heardMs).toBeLessThanOrEqual(MAX_UNHEARD_MS);
  expect(Math.abs(heardMs + lostMs - 2.5 * MAX_UNHEARD_MS)).toBeLessThan(400);
});

test("a muted microphone's silence is given up without a gap", async () => {
  const track = listenWithStuckSpeaker();
  await track.send(1.5 * MAX_UNHEARD_MS, 0);
  await track.finish();
  expect(track.onGap).not.toHaveBeenCalled();
});

test('a busy event loop is not taken for the end of a line', async () => {
  const track = listenWithStuckSpeaker();
  track.letGo();
  vi.advanceTimersByTime(5000);
  track.enqueue(1000);
  await turn();
  await turn();
  expect(track.speaker.hear).toHaveBeenCalledOnce();
  expect(track.speaker.flush).not.toHaveBeenCalled();
  await track.finish();
});
