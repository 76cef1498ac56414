import { languageOfTag, type Term } from '@mvm/protocol';
import { RULES } from '../../languages/rules.ts';
import { type Brief, Hypothesis } from './hypothesis.ts';
import type { Pass } from './network.ts';
import { logProbability, softmax } from './softmax.ts';
import { bonusFor, TermBias, type TermTries } from './term-bias.ts';
import type { Vocabulary } from './vocabulary.ts';

/** Twice the fastest speech, so that only a loop reaches it. */
const MAX_TOKENS_PER_SECOND = 15;
/** Half of the decoder's positions, as in Whisper's own decoding. */
const MAX_TOKENS = 224;

interface Parts {
  pass: Pass;
  vocabulary: Vocabulary;
  tries: TermTries;
  terms: readonly Term[];
  audioMs: number;
}

/** Writes any number of hypotheses for one encoded clip. */
export class ClipDecoder {
  /** Those that have been fed. A pass gives up the cache of any that it leaves out, so these all go on together. */
  #running: Hypothesis[] = [];

  constructor(private readonly parts: Parts) {}

  /** It is written by the passes that follow. */
  begin(brief: Omit<Brief, 'limit' | 'bias'>): Hypothesis {
    const { vocabulary, tries, terms, audioMs } = this.parts;
    const rate = MAX_TOKENS_PER_SECOND * (RULES[languageOfTag(brief.language) ?? 'en'].tokenFactor ?? 1);
    const limit = Math.min(MAX_TOKENS, 10 + (rate * audioMs) / 1000);
    const bias = new TermBias(tries.of(terms, brief.language), bonusFor(brief.language));
    const hypothesis = new Hypothesis({ ...brief, limit, bias }, vocabulary);
    this.#running.push(hypothesis);
    return hypothesis;
  }

  abandon(hypothesis: Hypothesis): void {
    this.#running = this.#running.filter((other) => other !== hypothesis);
  }

  /** One pass, which also asks what Whisper makes of the sound with no prompt to sway it. */
  async listen() {
    const { vocabulary } = this.parts;
    const [[first] = []] = await this.#pass([{ branch: [], tokens: [vocabulary.start], wanted: 1 }]);
    const logits = first?.logits ?? new Float32Array();
    const languages = [...vocabulary.languages];
    const { logSum } = softmax(Float32Array.from(languages, ([, id]) => logProbability(logits, id, 0)));
    return {
      languages: new Map(languages.map(([code, id]) => [code, logProbability(logits, id, logSum)])),
      noSpeechProbability: Math.exp(logProbability(logits, vocabulary.noSpeech, softmax(logits).logSum)),
    };
  }

  async step(): Promise<void> {
    await this.#pass([]);
  }

  async finish(hypothesis: Hypothesis): Promise<Hypothesis> {
    while (!hypothesis.isFinished) await this.step();
    return hypothesis;
  }

  async #pass(others: Parameters<Pass>[0]) {
    const running = this.#running;
    const answers = await this.parts.pass([...running.map((hypothesis) => hypothesis.feed()), ...others]);
    for (const hypothesis of running) hypothesis.advance(answers.shift() ?? []);
    this.#running = running.filter((hypothesis) => !hypothesis.isFinished);
    return answers;
  }
}
