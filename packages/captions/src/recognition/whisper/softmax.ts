/** Logits this far below the best add less than a rounding error to the sum. */
const NEGLIGIBLE = 16;

/** The index of the largest logit, and the log of the softmax's denominator. */
export function softmax(logits: Float32Array): { best: number; logSum: number } {
  let best = 0;
  let top = -Infinity;
  for (let i = 0; i < logits.length; i++) {
    const logit = logits[i] ?? -Infinity;
    if (logit > top) [best, top] = [i, logit];
  }
  let sum = 0;
  for (let i = 0; i < logits.length; i++) {
    const gap = (logits[i] ?? -Infinity) - top;
    if (gap > -NEGLIGIBLE) sum += Math.exp(gap);
  }
  return { best, logSum: top + Math.log(sum) };
}

export const logProbability = (logits: Float32Array, index: number, logSum: number): number =>
  (logits[index] ?? -Infinity) - logSum;
