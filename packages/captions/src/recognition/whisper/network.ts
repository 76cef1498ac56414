import { InferenceSession, Tensor } from '../../onnx-runtime.ts';
import { type Feed, layOut } from './branches.ts';
import type { WhisperModel } from './model-files.ts';
import { FRAME_SAMPLES, sparseWindow, type WindowKind } from './sparse-window.ts';

type Tensors = InferenceSession.ReturnType;
export type EncodedAudio = Tensors;

/** What the decoder makes of the place after one token. */
export interface Prediction {
  logits: Float32Array;
  /** Where in the audio it looked for the next token, by frame. */
  attention: Float32Array;
}
export type Pass = (feeds: Feed[]) => Promise<Prediction[][]>;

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

  async encode(pcm: Float32Array, window: WindowKind, signal: AbortSignal): Promise<EncodedAudio> {
    const { frames, rows } = sparseWindow(pcm.length, window);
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

  /** Starts decoding. Each call of the function returned is one pass, which feeds every branch that is still wanted. */
  decoding(audio: EncodedAudio, signal: AbortSignal): Pass {
    let cache: Tensors = {};
    return async (feeds) => {
      const { kept, tokens, positions, wanted, mask } = layOut(feeds);
      const inputs: Record<string, Tensor> = {
        ...audio,
        tokens: int32(tokens, [1, tokens.length]),
        positions: int32(positions),
        wanted: int32(wanted),
        mask: new Tensor(mask, [1, 1, tokens.length, kept + tokens.length]),
      };
      for (const name of this.decoder.inputNames.filter((input) => input.startsWith('past_'))) {
        const past = floats(cache[name.replace('past_', 'next_')]).subarray(0, kept * this.width);
        inputs[name] = new Tensor(past, [1, kept, this.width]);
      }
      cache = await this.decoder.run(inputs);
      await checkpoint(signal);
      const rowOf = (tensor: Tensor | undefined, i: number) => {
        const size = floats(tensor).length / wanted.length;
        return floats(tensor).subarray(i * size, (i + 1) * size);
      };
      const rows = wanted.map((_, i) => ({ logits: rowOf(cache.logits, i), attention: rowOf(cache.alignment, i) }));
      return feeds.map((feed) => rows.splice(0, feed.wanted));
    };
  }
}

/** Lets in an abort that was sent during the last run. */
async function checkpoint(signal: AbortSignal): Promise<void> {
  await new Promise(setImmediate);
  signal.throwIfAborted();
}
