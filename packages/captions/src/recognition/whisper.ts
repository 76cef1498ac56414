import type { Term } from '@mvm/protocol';
import { millisecondsOf } from '../voice/audio.ts';
import { chooseLanguage, type LanguageChoice, type LanguageContext } from './language-choice.ts';
import type { WhisperModel } from './model-files.ts';
import { type EncodedAudio, Network } from './network.ts';
import { logProbability, softmax } from './softmax.ts';
import { bonusFor, TermBias, TermTries } from './term-bias.ts';
import { loadVocabulary, type Task, type Vocabulary } from './vocabulary.ts';

/** Twice the fastest speech, so that only a loop reaches it. */
const MAX_TOKENS_PER_SECOND = 15;
/** Half of the decoder's positions, as in Whisper's own decoding. */
const MAX_TOKENS = 224;
/** After a draft has gone wrong once, how much of the rest is tried at a time. */
const GUESS_TOKENS = 8;

export interface RecognitionRequest extends LanguageContext {
  pcm: Float32Array;
  /** `translate` writes English, whatever was spoken. */
  task: Task;
  terms?: readonly Term[];
  /** What was heard in the start of the same audio. It is checked in one pass and not written token by token. */
  draft?: { spoken: string; tokens: number[] };
}

export interface Heard extends LanguageChoice {
  text: string;
  tokens: number[];
  noSpeechProbability: number;
  meanLogProbability: number;
  /** It was stopped at the cap on tokens. */
  runaway: boolean;
}

/** Chooses the language and decodes greedily. */
export class Whisper {
  /** Kept because an utterance that was just transcribed may be translated next. */
  #last?: { bytes: Buffer; audio: EncodedAudio };
  readonly #tries = new TermTries((text) => this.vocabulary.tokens(text));

  private constructor(
    private readonly network: Network,
    private readonly vocabulary: Vocabulary,
  ) {}

  static async load(model: WhisperModel, threads: number): Promise<Whisper> {
    return new Whisper(await Network.load(model, threads), await loadVocabulary(model));
  }

  /** A draft can change a close call, because the activations of one pass share one int8 scale. */
  async recognize(request: RecognitionRequest, signal: AbortSignal): Promise<Heard> {
    const { vocabulary } = this;
    const audioMs = millisecondsOf(request.pcm.length);
    const feed = this.network.sequence(await this.#encode(request.pcm, signal), signal);

    // The first row does not see the guessed language, so when the guess is right one pass does everything.
    const guessed = request.draft?.spoken ?? request.habit ?? request.languages[0] ?? 'en';
    const prompt = vocabulary.prompt(guessed, request.task);
    let draft = request.draft?.tokens ?? [];
    let rows = await feed(0, [...prompt, ...draft]);
    const { probabilities, noSpeechProbability } = this.#readFirstRow(rows[0] as Float32Array);
    const choice = chooseLanguage(probabilities, request, audioMs);
    if (choice.spoken !== guessed) {
      draft = [];
      rows = await feed(0, vocabulary.prompt(choice.spoken, request.task));
    }
    rows = rows.slice(prompt.length - 1);

    const limit = Math.min(MAX_TOKENS, 10 + (MAX_TOKENS_PER_SECOND * audioMs) / 1000);
    const written = request.task === 'translate' ? 'en' : choice.spoken;
    const bias = new TermBias(this.#tries.of(request.terms ?? [], written), bonusFor(written));
    const tokens: number[] = [];
    let guesses = [...draft];
    const logProbabilities: number[] = [];
    while (tokens.length < limit) {
      const next = this.#pick(rows.shift() as Float32Array, tokens.length === 0, bias);
      const kept = bias.retreat();
      if (kept === undefined) {
        logProbabilities.push(next.logProbability);
        if (next.token === vocabulary.end) break;
        tokens.push(next.token);
        if (next.token === guesses.shift()) continue;
      } else {
        tokens.length = logProbabilities.length = kept;
      }
      guesses = tokens.length > 0 ? resumeDraft(draft, tokens) : [...draft];
      rows = await feed(prompt.length + tokens.length - 1, [...[...prompt, ...tokens].slice(-1), ...guesses]);
    }

    return {
      ...choice,
      text: vocabulary.text(tokens),
      tokens,
      noSpeechProbability,
      meanLogProbability: logProbabilities.reduce((sum, each) => sum + each, 0) / (tokens.length + 1),
      runaway: tokens.length >= limit,
    };
  }

  async #encode(pcm: Float32Array, signal: AbortSignal): Promise<EncodedAudio> {
    const bytes = Buffer.from(pcm.buffer, pcm.byteOffset, pcm.byteLength);
    if (!this.#last?.bytes.equals(bytes)) this.#last = { bytes, audio: await this.network.encode(pcm, signal) };
    return this.#last.audio;
  }

  #readFirstRow(logits: Float32Array) {
    const languages = [...this.vocabulary.languages];
    const { logSum } = softmax(Float32Array.from(languages, ([, id]) => logProbability(logits, id, 0)));
    return {
      probabilities: new Map(languages.map(([code, id]) => [code, Math.exp(logProbability(logits, id, logSum))])),
      noSpeechProbability: Math.exp(logProbability(logits, this.vocabulary.noSpeech, softmax(logits).logSum)),
    };
  }

  #pick(row: Float32Array, isFirst: boolean, bias: TermBias) {
    const logits = row.subarray(0, this.vocabulary.end + 1);
    for (const id of this.vocabulary.suppressed(isFirst)) logits[id] = -Infinity;
    const { best, logSum } = softmax(logits);
    const token = bias.choose(logits, best);
    return { token, logProbability: logProbability(logits, token, logSum) };
  }
}

/** What followed the newest token in the draft, if it stands there near the same place. */
function resumeDraft(draft: number[], tokens: number[]): number[] {
  const at = draft.indexOf(tokens.at(-1) ?? -1, Math.max(0, tokens.length - 4));
  return at < 0 ? [] : draft.slice(at + 1, at + 1 + GUESS_TOKENS);
}
