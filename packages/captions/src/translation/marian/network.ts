import { InferenceSession, Tensor } from '../../onnx-runtime.ts';
import { type Architecture, architectureOf } from './architecture.ts';
import { Embeddings } from './embeddings.ts';
import { cachedGraph } from './graph-cache.ts';
import { CANDIDATES, type GRAPHS, OUTPUT_BIAS } from './graphs.ts';
import { ModelFile } from './model-file.ts';
import { END } from './vocabulary.ts';

/** The graphs leave nothing to optimise, and trying would slow each load. */
const OPTIONS = { intraOpNumThreads: 1, enableMemPattern: false, graphOptimizationLevel: 'disabled' } as const;

export interface Candidate {
  token: number;
  logit: number;
}

/** The decoder after some tokens of an answer. It never changes, so decoding can go back to it. */
export interface State {
  hidden: Float32Array;
  /** The likeliest next token of those that were expected, or the end. */
  guess: number;
  after(token: number): Promise<State>;
}

/** A Marian model on one thread of ONNX Runtime. */
export class Network {
  readonly source: Embeddings;
  readonly target: Embeddings;
  readonly #biases: Float32Array;

  private constructor(
    file: ModelFile,
    private readonly architecture: Architecture,
    private readonly sessions: Record<keyof typeof GRAPHS, InferenceSession>,
  ) {
    this.source = new Embeddings(file, architecture.embeddings.source);
    this.target = new Embeddings(file, architecture.embeddings.target);
    this.#biases = file.floats(OUTPUT_BIAS);
  }

  static async load(path: string): Promise<Network> {
    const file = new ModelFile(path);
    const load = async (name: keyof typeof GRAPHS) => InferenceSession.create(await cachedGraph(file, name), OPTIONS);
    return new Network(file, architectureOf(file), {
      encoder: await load('encoder'),
      decoder: await load('decoder'),
      output: await load('output'),
    });
  }

  /** Reads a sentence, and gives the state before its translation's first token. */
  async read(source: number[], expected: number[]): Promise<State> {
    const { decoderLayers, width } = this.architecture;
    const context = await this.sessions.encoder.run({ embedded: this.source.of(source, 0) });
    const listed = [...new Set([END, ...expected])].filter((token) => token < this.target.size);
    const layer = this.target.outputLayerFor(listed, this.#biases);
    const zeros = new Tensor(new Float32Array(width), [1, 1, width]);
    const step = async (position: number, before: InferenceSession.ReturnType, last?: number): Promise<State> => {
      const inputs: Record<string, Tensor> = { ...context, ...layer, embedded: this.target.of([last], position) };
      for (let i = 0; i < decoderLayers; i++) inputs[`cell${i}`] = before[`next_cell${i}`] ?? zeros;
      const outputs = await this.sessions.decoder.run(inputs);
      return {
        hidden: outputs.hidden?.data as Float32Array,
        guess: listed[Number(outputs.best?.data[0])] ?? END,
        after: (token) => step(position + 1, outputs, token),
      };
    };
    return step(0, {});
  }

  /** The likeliest tokens after each state, best first. Eight states cost twice as much as one. */
  async rank(states: State[]): Promise<{ state: State; candidates: Candidate[] }[]> {
    const { width } = this.architecture;
    const hidden = new Float32Array(states.length * width);
    states.forEach((state, index) => hidden.set(state.hidden, index * width));
    const outputs = await this.sessions.output.run({ hidden: new Tensor(hidden, [states.length, width]) });
    const [tokens, logits] = [outputs.tokens?.data as BigInt64Array, outputs.logits?.data as Float32Array];
    const all = Array.from(logits, (logit, index) => ({ token: Number(tokens[index]), logit }));
    return states.map((state) => ({ state, candidates: all.splice(0, CANDIDATES) }));
  }
}
