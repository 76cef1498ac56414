/** All audio in the pipeline is mono at this rate, as both Silero and Whisper want it. */
export const SAMPLE_RATE = 16_000;

export const samplesIn = (ms: number): number => Math.round((ms * SAMPLE_RATE) / 1000);
export const millisecondsOf = (samples: number): number => (samples * 1000) / SAMPLE_RATE;

export function joinAudio(pieces: readonly Float32Array[]): Float32Array {
  const joined = new Float32Array(pieces.reduce((length, piece) => length + piece.length, 0));
  let at = 0;
  for (const piece of pieces) {
    joined.set(piece, at);
    at += piece.length;
  }
  return joined;
}
