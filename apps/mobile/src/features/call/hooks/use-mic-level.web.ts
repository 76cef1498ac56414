import { createAudioAnalyser, type LocalAudioTrack } from 'livekit-client';
import { useEffect, useState } from 'react';

const SAMPLE_MS = 100;

/** How loud a microphone is, from 0 to 1. */
export function useMicLevel(track?: LocalAudioTrack): number {
  const [level, setLevel] = useState(0);
  useEffect(() => {
    if (!track || !('AudioContext' in window)) return;
    const meter = createAudioAnalyser(track, { minDecibels: -90, maxDecibels: -50, smoothingTimeConstant: 0.5 });
    const timer = setInterval(() => setLevel(meter.calculateVolume()), SAMPLE_MS);
    return () => {
      clearInterval(timer);
      void meter.cleanup();
    };
  }, [track]);
  return track ? level : 0;
}
