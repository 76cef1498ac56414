import type {
  ControlledEvaluateInputItem,
  LlamaContext,
  LlamaContextSequence,
  LlamaModel,
  Token,
} from 'node-llama-cpp';
import { type Job, VARIED_SAMPLING, withoutReasoning } from '../engine.ts';
import { isLooping } from '../guards/loop.ts';
import { prefilled } from '../wordings.ts';
import type { Prompter } from './prompter.ts';
import { ThreadGovernor } from './thread-governor.ts';

/** The six pairs of a three-language meeting each keep their prompt's start cached. */
const CACHED_PAIRS = 6;
/** For each pair: the examples or instruction, the longest sentence, and its answer. */
const CONTEXT_TOKENS = 512;
/** The most that one pass takes, which bounds its memory and the wait after an abort. */
const PASS_TOKENS = 48;
/** Checking a token costs about half of writing it, so a draft's start is tried before the rest is paid for. */
const DRAFT_PROBE_TOKENS = 3;
/** An answer of more tokens than this, for its source's, has run away. */
const answerLimit = (sourceTokens: number) => 3 * sourceTokens + 24;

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
    const limit = Math.min(answerLimit(this.prompter.plain(prefilled(job)).length), CONTEXT_TOKENS - prompt.length - 2);
    if (limit <= 0) return undefined;
    const draft = this.prompter.answer(job.vary ? '' : (job.draft ?? '')).slice(0, limit);
    const tokens: Token[] = [];
    let text = '';
    for await (const token of this.#write(job, prompt, draft, signal)) {
      if (model.isEogToken(token)) return text.trim();
      tokens.push(token);
      text = withoutReasoning(model.detokenize(tokens));
      if (text.includes('\n')) return text.slice(0, text.indexOf('\n')).trim();
      if (tokens.length >= limit || isLooping(job.text, text)) break;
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

  /** Yields the answer's tokens: first as far as the model agrees with the draft, then one by one. */
  async *#write(job: Job, prompt: Token[], draft: Token[], signal: AbortSignal): AsyncGenerator<Token> {
    const sequence = this.#sequenceFor(job);
    const known = [...prompt];
    for (let size = DRAFT_PROBE_TOKENS; draft.length > 0; size = PASS_TOKENS) {
      const guesses = draft.splice(0, size);
      const choices = await this.#check(sequence, await this.#catchUp(sequence, known, signal), guesses, signal);
      for (const [index, choice] of choices.entries()) {
        known.push(choice);
        yield choice;
        // The choice after the last guess is compared with the start of the draft's rest.
        if (choice === (guesses[index] ?? draft.shift())) continue;
        draft.length = 0;
        break;
      }
    }

    // `controlledEvaluate` builds a sampler the size of the vocabulary on each call, and `evaluate` only once.
    const unread = await this.#catchUp(sequence, known, signal);
    const steps = sequence.evaluate(unread, { yieldEogToken: true, ...(job.vary ? VARIED_SAMPLING : {}) });
    try {
      for (let size = unread.length; ; size = 1) {
        const step = await this.#pass(size, signal, () => steps.next());
        if (step.done) return;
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

  /** In one pass, the model's choice after `unread` and after each guess. */
  async #check(
    sequence: LlamaContextSequence,
    unread: Token[],
    guesses: Token[],
    signal: AbortSignal,
  ): Promise<Token[]> {
    const input = [...unread, ...guesses].map((token, index): ControlledEvaluateInputItem =>
      index < unread.length - 1 ? token : [token, { generateNext: { token: true } }],
    );
    const results = await this.#pass(input.length, signal, () => sequence.controlledEvaluate(input));
    return results.flatMap((result) => result?.next.token ?? []);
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
