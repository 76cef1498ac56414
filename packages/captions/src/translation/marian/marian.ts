import { messageOf, Problem } from '../../problem.ts';
import type { Job } from '../engine.ts';
import { isTooLong } from '../guards/length.ts';
import { chooserFor } from './choice.ts';
import { decode } from './decoding.ts';
import { Network } from './network.ts';
import { withWideMarks } from './punctuation.ts';
import { Shortlist } from './shortlist.ts';
import { END, Vocabulary } from './vocabulary.ts';

/** An answer may have a token for each byte of its source, and these. That ends a loop of marks, which have no length. */
const SPARE_TOKENS = 16;

/** Paths of uncompressed files. */
export interface MarianFiles {
  model: string;
  sourceVocabulary: string;
  targetVocabulary: string;
  /** Only makes answers come sooner. Kept to it, as Marian can be, a model couldn't copy a rare name. */
  shortlist?: string;
}

/** One direction of Mozilla's translation models. */
export class Marian {
  private constructor(
    private readonly network: Network,
    private readonly source: Vocabulary,
    private readonly target: Vocabulary,
    private readonly shortlist?: Shortlist,
  ) {}

  static async load({ model, sourceVocabulary, targetVocabulary, shortlist }: MarianFiles): Promise<Marian> {
    try {
      const network = await Network.load(model);
      const source = await Vocabulary.load(sourceVocabulary, network.source.size);
      const isShared = targetVocabulary === sourceVocabulary && network.target.size === network.source.size;
      const target = isShared ? source : await Vocabulary.load(targetVocabulary, network.target.size);
      return new Marian(network, source, target, shortlist ? new Shortlist(shortlist) : undefined);
    } catch (error) {
      throw error instanceof Problem ? error : new Problem(`The model ${model} can't be used: ${messageOf(error)}.`);
    }
  }

  /** Undefined when the model didn't come to an end. */
  async answer(job: Job, signal: AbortSignal): Promise<string | undefined> {
    const tokens = await this.write(job, signal);
    return tokens && withWideMarks(this.target.decode(tokens).trim());
  }

  /** The answer's tokens. */
  async write(job: Job, signal: AbortSignal): Promise<number[] | undefined> {
    signal.throwIfAborted();
    const source = [...this.source.encode(job.text), END];
    if (source.length === 1) return [];
    // The text's own tokens, for the names and numbers that are copied.
    const expected = this.shortlist ? [...this.shortlist.for(source), ...this.target.encode(job.text)] : [];
    const first = await this.network.read(source, expected);
    const limit = Buffer.byteLength(job.text) + SPARE_TOKENS;
    const written: number[] = [];
    for await (const token of decode(this.network, first, chooserFor(job, this.target), signal)) {
      if (token === END) return written;
      written.push(token);
      if (written.length > limit || isTooLong(job.text, this.target.decode(written))) break;
    }
    return undefined;
  }
}
