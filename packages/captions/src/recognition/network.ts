import { InferenceSession, Tensor } from '../onnx-runtime.ts';
import type { WhisperModel } from './model-files.ts';
import { FRAME_SAMPLES, sparseWindow } from './sparse-window.ts';

type Tensors = InferenceSession.ReturnType;
export type EncodedAudio = Tensors;

const int32 = (values: number[], dims = [values.length]) => new Tensor('int32', Int32Array.from(values), dims);
const floats = (tensor: Tensor | undefined) => (tensor?.data ?? new Float32Array()) as Float32Array;

/** Whisper's graphs on ONNX Runtime. A run blocks this thread. */
export class Network {
  private constructor(
    private readonly encoderStages: InferenceSession[],
    private readonly decoder: InferenceSession,
    private readonly width: number,
  ) {}

  static async load({ paths, config }: WhisperModel, threads: number): Promise<Network> {
    // Each graph has its own threads. Left spinning after a run, they would take the cores from the next graph's.
    const options = { intraOpNumThreads: threads, extra: { session: { force_spinning_stop: '1' } } };
    const load = (path: string) => InferenceSession.create(path, options);
    return new Network(await Promise.all(paths.encoderStages.map(load)), await load(paths.decoder), config.d_model);
  }

  async encode(pcm: Float32Array, signal: AbortSignal): Promise<EncodedAudio> {
    const { frames, rows } = sparseWindow(pcm.length);
    const padded = new Float32Array(frames * FRAME_SAMPLES);
    padded.set(pcm);
    const logSizes = Float32Array.from(rows, (row) => Math.log(row.size));
    const bias = new Tensor(logSizes, [1, 1, 1, rows.length]);

    let tensors: Tensors = {
      pcm: new Tensor(padded, [1, 1, padded.length]),
      frames: int32(rows.map((row) => row.frame)),
      positions: int32(rows.map((row) => row.position)),
    };
    for (const stage of this.encoderStages) {
      const { next_hidden: hidden, ...others } = await stage.run({ ...tensors, bias });
      tensors = hidden ? { hidden } : others;
      await checkpoint(signal);
    }
    return { ...tensors, bias };
  }

  /**
   * Starts a sequence of tokens. The function returned keeps the first `kept` tokens fed so far, feeds `tokens` after
   * them in one pass, and gives the logits that follow each.
   */
  sequence(audio: EncodedAudio, signal: AbortSignal): (kept: number, tokens: number[]) => Promise<Float32Array[]> {
    let cache: Tensors = {};
    return async (kept, tokens) => {
      const feeds: Record<string, Tensor> = {
        ...audio,
        tokens: int32(tokens, [1, tokens.length]),
        positions: int32(tokens.map((_, i) => kept + i)),
        mask: causalMask(kept, tokens.length),
      };
      for (const name of this.decoder.inputNames.filter((input) => input.startsWith('past_'))) {
        const past = floats(cache[name.replace('past_', 'next_')]).subarray(0, kept * this.width);
        feeds[name] = new Tensor(past, [1, kept, this.width]);
      }
      cache = await this.decoder.run(feeds);
      await checkpoint(signal);
      const logits = floats(cache.logits);
      const size = logits.length / tokens.length;
      return tokens.map((_, i) => logits.subarray(i * size, (i + 1) * size));
    };
  }
}

/** Lets in an abort that was sent during the last run. */
async function checkpoint(signal: AbortSignal): Promise<void> {
  await new Promise(setImmediate);
  signal.throwIfAborted();
}

function causalMask(kept: number, count: number): Tensor {
  const total = kept + count;
  const mask = new Float32Array(count * total);
  for (let row = 0; row < count; row++) mask.fill(-1e9, row * total + kept + row + 1, (row + 1) * total);
  return new Tensor(mask, [1, 1, count, total]);
}
