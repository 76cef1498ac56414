import { createHash } from 'node:crypto';
import { stat, writeFile } from 'node:fs/promises';
import { resolve } from 'node:path';
import { cachePath } from '../../downloads/cache-path.ts';
import { cached } from '../../downloads/cached.ts';
import { InferenceSession, Tensor } from '../../onnx-runtime.ts';
import { type Architecture, architectureOf } from './architecture.ts';
import { buildDecoder, buildEncoder, GRAPHS_VERSION } from './graphs.ts';
import { MarianGraph } from './layers.ts';
import { ModelFile } from './model-file.ts';

/** The slowest of the waves that tell a token's position turns once in 2π times this many tokens. */
const LONGEST_TIMESCALE = 10_000;
/** An arena would keep what the longest sentence took, and the graphs leave nothing to optimise. */
const OPTIONS: InferenceSession.SessionOptions = {
  intraOpNumThreads: 1,
  enableCpuMemArena: false,
  enableMemPattern: false,
  graphOptimizationLevel: 'disabled',
};

export interface Candidate {
  token: number;
  logit: number;
}
/** Gives the likeliest tokens after `last`, best first. The first step has no last token. */
export type Step = (last?: number) => Promise<Candidate[]>;

/** A Marian model on one thread of ONNX Runtime. */
export class Network {
  private constructor(
    private readonly file: ModelFile,
    private readonly architecture: Architecture,
    private readonly encoder: InferenceSession,
    private readonly decoder: InferenceSession,
  ) {}

  static async load(path: string): Promise<Network> {
    const file = new ModelFile(path);
    const architecture = architectureOf(file);
    const { size, mtimeMs } = await stat(path);
    const key = createHash('sha256')
      .update(`${GRAPHS_VERSION} ${resolve(path)} ${size} ${mtimeMs}`)
      .digest('hex');
    const load = async (name: string, build: (graph: MarianGraph) => void) => {
      const built = await cached(cachePath('graphs', key.slice(0, 16), `${name}.onnx`), async (temporary) => {
        const graph = new MarianGraph(architecture, file);
        build(graph);
        await writeFile(temporary, graph.encode());
      });
      return InferenceSession.create(built, OPTIONS);
    };
    return new Network(file, architecture, await load('encoder', buildEncoder), await load('decoder', buildDecoder));
  }

  vocabularySize(side: 'source' | 'target'): number {
    return this.file.shape(this.architecture.embeddings[side])[0];
  }

  /** Reads a sentence, and gives the function that writes its translation. */
  async read(source: number[]): Promise<Step> {
    const { embeddings, decoderLayers, width } = this.architecture;
    const inputs = { ...(await this.encoder.run({ embedded: this.#embed(embeddings.source, source, 0) })) };
    const states = Array.from({ length: decoderLayers }, (_, index) => `state${index}`);
    const zeros = new Tensor(new Float32Array(width), [1, 1, width]);
    let outputs: InferenceSession.ReturnType = {};
    let position = 0;
    return async (last) => {
      inputs.embedded = this.#embed(embeddings.target, [last], position++);
      for (const state of states) inputs[state] = outputs[`next_${state}`] ?? zeros;
      outputs = await this.decoder.run(inputs);
      const [tokens, logits] = [outputs.tokens?.data as BigInt64Array, outputs.logits?.data as Float32Array];
      return Array.from(logits, (logit, rank) => ({ token: Number(tokens[rank]), logit }));
    };
  }

  /** A sentence needs few rows of a table that is a quarter of the model or more, so they are read from the file. */
  #embed(table: string, tokens: (number | undefined)[], firstPosition: number): Tensor {
    const { width } = this.architecture;
    const half = width / 2;
    const embedded = new Float32Array(tokens.length * width);
    tokens.forEach((token, index) => {
      const row = token === undefined ? undefined : this.file.quantised(table, token, 1);
      const scale = row ? Math.sqrt(width) / row.multiplier : 0;
      for (let i = 0; i < width; i++) {
        const angle = (firstPosition + index) * LONGEST_TIMESCALE ** (-(i % half) / (half - 1));
        embedded[index * width + i] = (row?.values[i] ?? 0) * scale + (i < half ? Math.sin(angle) : Math.cos(angle));
      }
    });
    return new Tensor(embedded, [1, tokens.length, width]);
  }
}
