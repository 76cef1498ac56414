import type { LanguageCode } from '@mvm/protocol';
import { millisecondsOf } from '../../voice/audio.ts';
import type { Recognition, RecognitionRequest } from '../recognizer.ts';
import { ClipDecoder } from './clip-decoder.ts';
import { trustedText } from './guards.ts';
import type { WhisperModel } from './model-files.ts';
import { type EncodedAudio, Network } from './network.ts';
import type { WindowKind } from './sparse-window.ts';
import { TermTries } from './term-bias.ts';
import { transcribe } from './transcribe.ts';
import { loadVocabulary, type Vocabulary } from './vocabulary.ts';

/** A loaded Whisper model. A call blocks this thread, pass by pass. */
export class Whisper {
  window: WindowKind = 'sparse';
  /** Kept because an utterance that was just transcribed may be translated next. */
  #last?: { bytes: Buffer; window: WindowKind; audio: EncodedAudio };
  readonly #tries = new TermTries((text) => this.vocabulary.tokens(text));

  private constructor(
    private readonly network: Network,
    private readonly vocabulary: Vocabulary,
  ) {}

  static async load(model: WhisperModel, threads: number): Promise<Whisper> {
    return new Whisper(await Network.load(model, threads), await loadVocabulary(model));
  }

  async recognize(request: RecognitionRequest, signal: AbortSignal): Promise<Recognition | undefined> {
    return transcribe(request, await this.#decoderOf(request.clip.pcm, request.terms, signal), this.vocabulary);
  }

  async inEnglish({ pcm, from }: { pcm: Float32Array; from: LanguageCode }, signal: AbortSignal) {
    const decoder = await this.#decoderOf(pcm, [], signal);
    const prompt = this.vocabulary.prompt(from, 'translate');
    const hypothesis = decoder.begin({ language: 'en', prompt, overlap: 0, draft: [] });
    const { noSpeechProbability } = await decoder.listen();
    const { tokens, meanLogProbability, ranAway } = await decoder.finish(hypothesis);
    const text = this.vocabulary.text(tokens).trim();
    return trustedText({ text, match: 'en', noSpeechProbability, meanLogProbability, ranAway });
  }

  async #decoderOf(pcm: Float32Array, terms: RecognitionRequest['terms'] = [], signal: AbortSignal) {
    const { network, vocabulary, window } = this;
    const bytes = Buffer.from(pcm.buffer, pcm.byteOffset, pcm.byteLength);
    if (this.#last?.window !== window || !this.#last.bytes.equals(bytes))
      this.#last = { bytes, window, audio: await network.encode(pcm, window, signal) };
    const pass = network.decoding(this.#last.audio, signal);
    return new ClipDecoder({ pass, vocabulary, tries: this.#tries, terms, audioMs: millisecondsOf(pcm.length) });
  }
}
