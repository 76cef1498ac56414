import { AudioStream, type RemoteTrack } from '@livekit/rtc-node';
import { type Gap, millisecondsOf, SAMPLE_RATE, type Speaker } from '@mvm/captions';
import { ArrivalClock } from './track-listener-clock.ts';

/** Silence may not arrive at all, so a track that sends nothing for this long has ended its line. */
const STALL_MS = 400;
/** Sound that waits for the voice detector is given up beyond this, so that captions return to the present. */
export const MAX_UNHEARD_MS = 20_000;
/** Under -70 dB, as from a muted microphone. Giving that up loses nothing. */
const SILENT_SAMPLE = 10;

interface Frame {
  samples: Int16Array;
  offsetMs: number;
}

const lengthOf = ({ samples }: Pick<Frame, 'samples'>) => millisecondsOf(samples.length);

function gapOf(frames: Frame[]): Gap | undefined {
  const sounding = frames.filter(({ samples }) => samples.some((sample) => Math.abs(sample) > SILENT_SAMPLE));
  const [first, last] = [sounding[0], sounding.at(-1)];
  if (!first || !last) return undefined;
  const offsetMs = Math.max(0, Math.round(first.offsetMs));
  return { offsetMs, durationMs: Math.round(last.offsetMs + lengthOf(last) - first.offsetMs) };
}

/**
 * Feeds a track to a speaker, and tells `onGap` of sound that had to be given up. The function returned stops that, and
 * resolves once the last words are reported.
 */
export function listenToTrack(
  track: RemoteTrack,
  speaker: Speaker,
  meetingStartMs: number,
  onGap?: (gap: Gap) => void,
): () => Promise<void> {
  const instant = () => ({ nowMs: Date.now() - meetingStartMs, idleMs: performance.nodeTiming.idleTime });
  const clock = new ArrivalClock(instant());
  const frames = new AudioStream(track, { sampleRate: SAMPLE_RATE, numChannels: 1 }).getReader();

  let unheard: (Frame | 'break')[] = [];
  let unheardMs = 0;
  let hearing: Promise<void> | undefined;
  const hearAll = async () => {
    for (let next = unheard.shift(); next; next = unheard.shift()) {
      if (next === 'break') {
        void speaker.flush();
        continue;
      }
      unheardMs -= lengthOf(next);
      const pcm = Float32Array.from(next.samples, (sample) => sample / 0x8000);
      await speaker.hear(pcm, next.offsetMs);
    }
    hearing = undefined;
  };
  const enqueue = (next: Frame | 'break') => {
    unheard.push(next);
    hearing ??= Promise.resolve().then(hearAll);
  };
  const giveUpUnheard = () => {
    const gap = gapOf(unheard.filter((next) => next !== 'break'));
    [unheard, unheardMs] = [['break'], 0];
    if (gap) onGap?.(gap);
  };

  // After a busy spell timers fire before the frames that waited, so those get their turn first.
  let stalling: NodeJS.Immediate | undefined;
  const stall = setTimeout(() => (stalling = setImmediate(enqueue, 'break')), STALL_MS);

  // Reading never waits for the speaker, as the stream's own queue has no bound and keeps no times.
  const heard = (async () => {
    for (let frame = await frames.read(); !frame.done; frame = await frames.read()) {
      stall.refresh();
      clearImmediate(stalling);
      const samples = frame.value.data;
      const lengthMs = lengthOf({ samples });
      if (unheardMs + lengthMs > MAX_UNHEARD_MS) giveUpUnheard();
      unheardMs += lengthMs;
      enqueue({ samples, offsetMs: clock.stamp(lengthMs, instant()) });
    }
    clearTimeout(stall);
    clearImmediate(stalling);
    await hearing;
    await speaker.flush();
  })();

  return async () => {
    await frames.cancel();
    await heard;
  };
}
