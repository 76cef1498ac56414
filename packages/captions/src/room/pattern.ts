import { SAMPLE_RATE } from '../voice/audio.ts';

/** A voice's harmonics, finely enough to part those of a low one. */
const LOWEST_HZ = 100;
const BAND_HZ = 20;
const BANDS = 128;
/** The bands end under 4 kHz, so every two samples are taken as one. */
const RATE = SAMPLE_RATE / 2;
/** 40 dB under the strongest band, two microphones share nothing but noise. */
const FLOOR = 1e-4;
/** A microphone and a room colour the sound more broadly than this many bands to each side. */
const COLOUR_BANDS = 12;

const TUNINGS = Float64Array.from({ length: BANDS }, (_, band) => {
  return 2 * Math.cos((2 * Math.PI * (LOWEST_HZ + band * BAND_HZ)) / RATE);
});

/** By Goertzel's recurrence, under a Hann window. */
function bandPowers(pcm: Float32Array): Float64Array {
  const last = new Float64Array(BANDS);
  const before = new Float64Array(BANDS);
  for (let i = 0; i < pcm.length; i += 2) {
    const sample = ((pcm[i] ?? 0) + (pcm[i + 1] ?? 0)) * Math.sin((Math.PI * i) / pcm.length) ** 2;
    for (let band = 0; band < BANDS; band++) {
      const previous = last[band] ?? 0;
      last[band] = sample + (TUNINGS[band] ?? 0) * previous - (before[band] ?? 0);
      before[band] = previous;
    }
  }
  return last.map((a, band) => {
    const b = before[band] ?? 0;
    return a * a + b * b - (TUNINGS[band] ?? 0) * a * b;
  });
}

/** Which bands stand out from their neighbours. It is the same at any level, and through any microphone. */
export function harmonicsOf(pcm: Float32Array): Float64Array {
  const powers = bandPowers(pcm);
  const floor = Math.max(...powers) * FLOOR + Number.EPSILON;
  const logs = powers.map((power) => Math.log(power + floor));
  const sums = [0];
  for (const value of logs) sums.push((sums.at(-1) ?? 0) + value);
  return logs.map((value, band) => {
    const [from, to] = [Math.max(0, band - COLOUR_BANDS), Math.min(BANDS, band + COLOUR_BANDS + 1)];
    return value - ((sums[to] ?? 0) - (sums[from] ?? 0)) / (to - from);
  });
}

/** How the harmonics moved. Two people may hold the same pitch, but they don't move alike. */
export function patternOf(earlier: Float64Array, later: Float64Array): Float64Array {
  const change = later.map((value, band) => value - (earlier[band] ?? 0));
  const length = Math.sqrt(likeness(change, change)) || 1;
  return change.map((value) => value / length);
}

/** 1 for the same pattern, and about 0 for unrelated ones. */
export function likeness(one: Float64Array, other: Float64Array): number {
  let sum = 0;
  for (let band = 0; band < BANDS; band++) sum += (one[band] ?? 0) * (other[band] ?? 0);
  return sum;
}
