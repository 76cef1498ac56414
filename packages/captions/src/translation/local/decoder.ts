import {
  type ControlledEvaluateInputItem,
  type LlamaContext,
  type LlamaContextSequence,
  type LlamaModel,
  type Token,
  TokenBias,
} from 'node-llama-cpp';
import { RULES } from '../../languages/rules.ts';
import { type Job, VARIED_SAMPLING, withoutReasoning } from '../engine.ts';
import { isHopeless } from '../guards/fault.ts';
import { prefilled } from '../wordings.ts';
import { Draft, type Guess } from './draft.ts';
import type { Prompter } from './prompter.ts';
import { ThreadGovernor } from './thread-governor.ts';

/** The six pairs of a three-language meeting each keep their prompt's start cached. */
const CACHED_PAIRS = 6;
/** For each pair: the examples or instruction, the longest sentence, and its answer. */
const CONTEXT_TOKENS = 512;
/** The most that one pass takes, which bounds its memory and the wait after an abort. */
const PASS_TOKENS = 48;
/** An answer of more tokens than this, for its source's, has run away. */
const answerLimit = (sourceTokens: number, { to }: Job) => (3 * sourceTokens + 24) * (RULES[to].tokenFactor ?? 1);

async function loneTokenMs(sequence: LlamaContextSequence, tokens: Token[]): Promise<number> {
  sequence.model.llama.maxThreads = 1;
  const times: number[] = [];
  for (const token of tokens) {
    const start = performance.now();
    await sequence.controlledEvaluate([[token, { generateNext: { token: true } }]]);
    times.push(performance.now() - start);
  }
  return Math.min(...times);
}

/** Runs the model, one job at a time. */
export class Decoder {
  /** By pair, the one used longest ago first. */
  readonly #sequences = new Map<string, LlamaContextSequence>();

  private constructor(
    private readonly context: LlamaContext,
    private readonly prompter: Prompter,
    private readonly governor: ThreadGovernor,
    spare: LlamaContextSequence,
  ) {
    this.#sequences.set('', spare);
  }

  static async open(model: LlamaModel, prompter: Prompter, threads: number): Promise<Decoder> {
    const context = await model.createContext({
      contextSize: CONTEXT_TOKENS,
      sequences: CACHED_PAIRS,
      batchSize: 2 * PASS_TOKENS,
      threads,
      // Without it, a sliding-window model such as Gemma can't go back to a cached prefix.
      swaFullCache: true,
    });
    const sequence = context.getSequence();
    const governor = new ThreadGovernor(threads, await loneTokenMs(sequence, prompter.plain('one two three')));
    return new Decoder(context, prompter, governor, sequence);
  }

  async answer(job: Job, signal: AbortSignal): Promise<string | undefined> {
    const { model } = this.context;
    const prompt = this.prompter.prompt(job);
    const limit = Math.min(
      answerLimit(this.prompter.plain(prefilled(job)).length, job),
      CONTEXT_TOKENS - prompt.length - 2,
    );
    if (limit <= 0) return undefined;
    const draft = this.#draftFor(job, limit);
    const tokens: Token[] = [];
    let text = '';
    for await (const token of this.#write(job, prompt, draft, signal)) {
      if (model.isEogToken(token)) return text.trim();
      tokens.push(token);
      text = withoutReasoning(model.detokenize(tokens));
      if (text.includes('\n')) return text.slice(0, text.indexOf('\n')).trim();
      if (tokens.length >= limit || isHopeless(job, text)) break;
    }
    return undefined;
  }

  #sequenceFor({ from, to }: Job): LlamaContextSequence {
    const pair = `${from} ${to}`;
    const [oldest = pair] = this.#sequences.keys();
    const taken = this.#sequences.has(pair) || this.context.sequencesLeft > 0 ? pair : oldest;
    const sequence = this.#sequences.get(taken) ?? this.context.getSequence();
    this.#sequences.delete(taken);
    this.#sequences.set(pair, sequence);
    return sequence;
  }

  #draftFor({ draft = '', shown = '', favoursDraft = false }: Job, limit: number): Draft {
    const tokens = this.prompter.answer(draft.startsWith(shown) ? draft : shown).slice(0, limit);
    const isClosing = (token: Token) => /\p{Sentence_Terminal}|…/u.test(this.context.model.detokenize([token]));
    return new Draft(tokens, { shown: this.prompter.answer(shown).length, favoursDraft, isClosing });
  }

  /** Yields the answer's tokens: several to a pass while the model agrees with the draft, and else one by one. */
  async *#write(job: Job, prompt: Token[], draft: Draft, signal: AbortSignal): AsyncGenerator<Token> {
    const sequence = this.#sequenceFor(job);
    const known = [...prompt];
    for (;;) {
      const unread = await this.#catchUp(sequence, known, signal);
      const isGuessing = draft.ahead.guesses.length > 0;
      const tokens = isGuessing
        ? await this.#check(sequence, unread, draft, signal)
        : this.#continue(sequence, unread, job, signal);
      for await (const token of tokens) {
        known.push(token);
        draft.follow(token);
        yield token;
        if (!isGuessing && draft.ahead.guesses.length > 0) break;
      }
    }
  }

  /** `controlledEvaluate` builds a sampler the size of the vocabulary on each call, and `evaluate` only once. */
  async *#continue(
    sequence: LlamaContextSequence,
    unread: Token[],
    job: Job,
    signal: AbortSignal,
  ): AsyncGenerator<Token> {
    const steps = sequence.evaluate(unread, { yieldEogToken: true, ...(job.vary ? VARIED_SAMPLING : {}) });
    try {
      for (let size = unread.length; ; size = 1) {
        const step = await this.#pass(size, signal, () => steps.next());
        if (step.done) throw new Error('the model gave no token');
        yield step.value;
      }
    } finally {
      await steps.return();
    }
  }

  /** Brings the cache to a start of `tokens`, and gives the rest: at least one token, and at most one pass. */
  async #catchUp(sequence: LlamaContextSequence, tokens: Token[], signal: AbortSignal): Promise<Token[]> {
    await sequence.adaptStateToTokens(tokens.slice(0, -1), false);
    const unread = tokens.slice(sequence.nextTokenIndex);
    while (unread.length > PASS_TOKENS) {
      const part = unread.splice(0, PASS_TOKENS);
      await this.#pass(part.length, signal, () => sequence.evaluateWithoutGeneratingNewTokens(part));
    }
    return unread;
  }

  /** In one pass, the guesses that the model agrees with, and its own choice after them. */
  async #check(sequence: LlamaContextSequence, unread: Token[], draft: Draft, signal: AbortSignal): Promise<Token[]> {
    const { guesses, worthChecking } = draft.ahead;
    const checked = guesses.slice(0, Math.min(worthChecking, PASS_TOKENS)).map(({ token }) => token);
    const input = [...unread, ...checked].map((token, index): ControlledEvaluateInputItem => {
      const place = index - unread.length + 1;
      return place < 0 ? token : [token, { generateNext: { token: true, options: this.#favouring(guesses[place]) } }];
    });
    const results = await this.#pass(input.length, signal, () => sequence.controlledEvaluate(input));
    const choices = results.flatMap((result) => result?.next.token ?? []);
    if (choices.length <= checked.length) throw new Error('the model gave no token');
    return choices.slice(0, choices.findIndex((choice, index) => choice !== checked[index]) + 1);
  }

  #favouring(guess?: Guess): { tokenBias?: TokenBias } {
    return guess?.favour
      ? { tokenBias: TokenBias.for(this.context.model).set(guess.token, { logit: guess.favour }) }
      : {};
  }

  async #pass<Result>(tokens: number, signal: AbortSignal, run: () => Promise<Result>): Promise<Result> {
    signal.throwIfAborted();
    const threads = this.governor.choose();
    // A context's thread count is fixed, but each pass takes no more than this.
    this.context.model.llama.maxThreads = threads;
    const start = performance.now();
    const result = await run();
    this.governor.record({ threads, tokens, ms: performance.now() - start });
    return result;
  }
}
