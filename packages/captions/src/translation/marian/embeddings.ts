import { Tensor } from '../../onnx-runtime.ts';
import type { ModelFile } from './model-file.ts';

/** The slowest of the waves that tell a token's position turns once in 2π times this many tokens. */
const LONGEST_TIMESCALE = 10_000;

/** A sentence needs few rows of a table that is a quarter of the model or more, so they are read from the file. */
export class Embeddings {
  readonly size: number;
  readonly #width: number;
  readonly #multiplier: number;

  constructor(
    private readonly file: ModelFile,
    private readonly name: string,
  ) {
    [this.size, this.#width] = file.shape(name);
    this.#multiplier = file.multiplier(name);
  }

  /** With each position's waves added. Where there is no token, there are only these. */
  of(tokens: (number | undefined)[], firstPosition: number): Tensor {
    const [width, half] = [this.#width, this.#width / 2];
    const scale = Math.sqrt(width) / this.#multiplier;
    const embedded = new Float32Array(tokens.length * width);
    tokens.forEach((token, index) => {
      const row = token === undefined ? [] : this.file.integers(this.name, token, 1);
      for (let i = 0; i < width; i++) {
        const angle = (firstPosition + index) * LONGEST_TIMESCALE ** (-(i % half) / (half - 1));
        embedded[index * width + i] = (row[i] ?? 0) * scale + (i < half ? Math.sin(angle) : Math.cos(angle));
      }
    });
    return new Tensor(embedded, [1, tokens.length, width]);
  }

  /** The output layer, whose weights these are, for only some tokens. Its logits come out multiplied. */
  outputLayerFor(tokens: number[], biases: Float32Array): { weights: Tensor; biases: Tensor } {
    const weights = new Int8Array(tokens.length * this.#width);
    tokens.forEach((token, index) => weights.set(this.file.integers(this.name, token, 1), index * this.#width));
    return {
      weights: new Tensor(weights, [tokens.length, this.#width]),
      biases: new Tensor(Float32Array.from(tokens, (token) => (biases[token] ?? 0) * this.#multiplier)),
    };
  }
}
