import { languageOfTag } from '@mvm/protocol';
import { RULES } from '../../languages/rules.ts';
import { millisecondsOf } from '../../voice/audio.ts';
import { startFrames } from './alignment.ts';
import type { Branch, Feed } from './branches.ts';
import type { Prediction } from './network.ts';
import { logProbability, softmax } from './softmax.ts';
import { FRAME_SAMPLES } from './sparse-window.ts';
import type { TermBias } from './term-bias.ts';
import type { Vocabulary } from './vocabulary.ts';

/** After a draft has gone wrong once, how much of the rest is tried at a time. */
const GUESS_TOKENS = 8;
/** How far before the newest token's place it is looked for in the draft. */
const DRAFT_SLACK_TOKENS = 4;
/** Added to the logit of punctuation in Chinese, which Whisper leaves out even when prompted. In Japanese it cost a point of error. */
const MARK_BONUS = 1;

export interface Brief {
  language: string;
  /** All that comes before the first token to write. */
  prompt: number[];
  /** How many tokens at the prompt's end are words of the audio. */
  overlap: number;
  /** Checked in one pass, and not written token by token. */
  draft: number[];
  limit: number;
  bias: TermBias;
}

export interface Written {
  token: number;
  logProbability: number;
  /** Of any mark that ends a sentence, in this token's place. */
  stopProbability: number;
  attention: Float32Array;
}

/** A greedy decoding in one language, which is fed and advanced pass by pass so that several can run side by side. */
export class Hypothesis {
  /** Ends with the end token, unless it is unfinished or ran away. */
  readonly written: Written[] = [];
  /** The attention for each token of the overlap. */
  readonly #overlapAttention: Float32Array[] = [];
  readonly #branch: Branch = [];
  readonly #stops: number[];
  #guesses: number[];

  constructor(
    readonly brief: Brief,
    private readonly vocabulary: Vocabulary,
  ) {
    this.#guesses = [...brief.draft];
    const { closesWith } = RULES[languageOfTag(brief.language) ?? 'en'];
    const { stops, marks, end } = vocabulary;
    this.#stops = closesWith === 'comma' ? marks : closesWith === 'end' ? [...stops, end] : stops;
  }

  get tokens(): number[] {
    return this.written.map(({ token }) => token).filter((token) => token !== this.vocabulary.end);
  }

  /** It only falls as tokens are added. */
  get logProbability(): number {
    return this.written.reduce((sum, each) => sum + each.logProbability, 0);
  }

  get meanLogProbability(): number {
    return this.logProbability / (this.tokens.length + 1);
  }

  /** How likely a full stop was after the last word. */
  get closure(): number {
    return Math.max(...this.written.slice(-2).map((each) => each.stopProbability));
  }

  get ranAway(): boolean {
    return this.tokens.length >= this.brief.limit;
  }

  get isFinished(): boolean {
    return this.written.at(-1)?.token === this.vocabulary.end || this.ranAway;
  }

  /** When each written token starts, in a clip of this length. */
  startsMs(audioMs: number): number[] {
    const frameMs = millisecondsOf(FRAME_SAMPLES);
    const attention = [...this.#overlapAttention, ...this.written.map((each) => each.attention)];
    const frames = startFrames(attention, Math.ceil(audioMs / frameMs));
    return frames.slice(this.#overlapAttention.length).map((frame) => frame * frameMs);
  }

  feed(): Feed {
    const known = [...this.brief.prompt, ...this.tokens];
    const isFirst = this.#branch.length === 0;
    if (!isFirst) this.#branch.length = known.length - 1;
    return {
      branch: this.#branch,
      tokens: [...known.slice(this.#branch.length), ...this.#guesses],
      wanted: 1 + this.#guesses.length + (isFirst ? this.brief.overlap : 0),
    };
  }

  /** Takes the answer to `feed`, as far as the guesses were right. */
  advance(predictions: Prediction[]): void {
    const { bias, draft } = this.brief;
    const overlap = predictions.splice(0, predictions.length - 1 - this.#guesses.length);
    this.#overlapAttention.push(...overlap.map(({ attention }) => attention));
    for (const prediction of predictions) {
      const next = this.#pick(prediction);
      const kept = bias.retreat();
      if (kept === undefined) this.written.push(next);
      else this.written.length = kept;
      if (kept !== undefined || this.isFinished || next.token !== this.#guesses.shift()) break;
    }
    this.#guesses = this.written.length > 0 ? resumeDraft(draft, this.tokens) : [...draft];
  }

  get #markBonus(): number {
    return this.brief.language === 'zh' && this.written.length + this.brief.overlap > 0 ? MARK_BONUS : 0;
  }

  #pick({ logits: row, attention }: Prediction): Written {
    const { vocabulary, brief } = this;
    const logits = row.subarray(0, vocabulary.end + 1);
    for (const id of vocabulary.suppressed(this.written.length === 0)) logits[id] = -Infinity;
    const { best, logSum } = softmax(logits);
    const mark = vocabulary.marks.reduce((a, b) => ((logits[b] ?? 0) > (logits[a] ?? 0) ? b : a));
    const isMarked = (logits[mark] ?? 0) + this.#markBonus > (logits[best] ?? 0);
    const token = brief.bias.choose(logits, isMarked ? mark : best);
    const stopProbability = this.#stops.reduce((sum, id) => sum + Math.exp(logProbability(logits, id, logSum)), 0);
    return { token, logProbability: logProbability(logits, token, logSum), stopProbability, attention };
  }
}

/** What followed the newest token in the draft, if it stands there near the same place. */
function resumeDraft(draft: number[], tokens: number[]): number[] {
  const at = draft.indexOf(tokens.at(-1) ?? -1, Math.max(0, tokens.length - DRAFT_SLACK_TOKENS));
  return at < 0 ? [] : draft.slice(at + 1, at + 1 + GUESS_TOKENS);
}
