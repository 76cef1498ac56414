import { messageOf, Problem } from '../../problem.ts';
import type { Job } from '../engine.ts';
import { isTooLong } from '../guards/length.ts';
import { chooserFor } from './choice.ts';
import { Network } from './network.ts';
import { END, Vocabulary } from './vocabulary.ts';

/** An answer may have a token for each byte of its source, and these. That ends a loop of marks, which have no length. */
const SPARE_TOKENS = 16;

/** Paths of uncompressed files. */
export interface MarianFiles {
  model: string;
  sourceVocabulary: string;
  targetVocabulary: string;
  shortlist?: string;
}

/** One direction of Mozilla's translation models. */
export class Marian {
  private constructor(
    private readonly network: Network,
    private readonly source: Vocabulary,
    private readonly target: Vocabulary,
  ) {}

  static async load({ model, sourceVocabulary, targetVocabulary }: MarianFiles): Promise<Marian> {
    try {
      const network = await Network.load(model);
      const source = await Vocabulary.load(sourceVocabulary, network.vocabularySize('source'));
      const isShared = targetVocabulary === sourceVocabulary;
      const target = isShared ? source : await Vocabulary.load(targetVocabulary, network.vocabularySize('target'));
      return new Marian(network, source, target);
    } catch (error) {
      throw error instanceof Problem ? error : new Problem(`The model ${model} can't be used: ${messageOf(error)}.`);
    }
  }

  /** Undefined when the model didn't come to an end. */
  async answer(job: Job, signal: AbortSignal): Promise<string | undefined> {
    const tokens = await this.write(job, signal);
    return tokens && this.target.decode(tokens).trim();
  }

  /** The answer's tokens. */
  async write(job: Job, signal: AbortSignal): Promise<number[] | undefined> {
    signal.throwIfAborted();
    const source = this.source.encode(job.text);
    if (source.length === 0) return [];
    const step = await this.network.read([...source, END]);
    const choose = chooserFor(job, this.target);
    const written: number[] = [];
    const limit = Buffer.byteLength(job.text) + SPARE_TOKENS;
    while (written.length < limit && !isTooLong(job.text, this.target.decode(written))) {
      signal.throwIfAborted();
      const token = choose(await step(written.at(-1)), written);
      if (token === END) return written;
      written.push(token);
    }
    return undefined;
  }
}
