/**
 * The frame at which each token starts, from the attention with which it was written: the forward-only path through
 * tokens and frames that gathers the most attention.
 */
export function startFrames(attention: readonly Float32Array[], frames: number): number[] {
  const movedOn = attention.map(() => new Uint8Array(frames));
  let before = new Float32Array(frames);
  attention.forEach((weights, token) => {
    const gathered = new Float32Array(frames);
    const peak = Math.max(...weights.subarray(0, frames), Number.MIN_VALUE);
    let staying = token === 0 ? 0 : -Infinity;
    for (let frame = 0; frame < frames; frame++) {
      const entering = token === 0 ? -Infinity : frame === 0 ? 0 : (before[frame - 1] ?? 0);
      (movedOn[token] as Uint8Array)[frame] = Number(entering > staying);
      gathered[frame] = staying = Math.max(entering, staying) + (weights[frame] ?? 0) / peak;
    }
    before = gathered;
  });

  const starts = attention.map(() => 0);
  for (let token = attention.length - 1, frame = frames - 1; token > 0 && frame >= 0; frame--) {
    if (movedOn[token]?.[frame]) starts[token--] = frame;
  }
  return starts;
}
