import type { LanguageCode } from '@mvm/protocol';
import { fitsClip, soundsLikeSpeech, trustedText } from '../recognition/guards.ts';
import type { LanguageContext } from '../recognition/language-choice.ts';
import type { Heard } from '../recognition/whisper.ts';
import type { Utterance } from '../voice/utterance.ts';
import type { Conversation } from './conversation.ts';
import type { Models } from './models.ts';
import type { Urgency } from './scheduler.ts';

export interface Speech {
  text: string;
  /** Absent when it is none of the meeting's. */
  language?: LanguageCode;
  heard: Heard;
  pcm: Float32Array;
}

/** One pass of the models over an utterance as it stands. */
export class Reading {
  /** Whether the speaker is in a pause, so that this may be the last reading. */
  mayBeFinal: boolean;
  readonly #cancel = new AbortController();

  constructor(
    private readonly models: Models,
    private readonly conversation: Conversation,
    mayBeFinal: boolean,
  ) {
    this.mayBeFinal = mayBeFinal;
  }

  cancel(): void {
    this.#cancel.abort();
  }

  /** Undefined for noise. The audio is taken when its turn comes, so a partial that had to wait is not stale. */
  recognize(utterance: Utterance, context: LanguageContext, draft?: Heard): Promise<Speech | undefined> {
    return this.#inTurn('final', async (signal) => {
      const clip = utterance.clip();
      if (!soundsLikeSpeech(clip)) return undefined;
      const terms = this.conversation.terms();
      const heard = await this.models.recognize(
        { ...context, pcm: clip.pcm, task: 'transcribe', terms, draft },
        signal,
      );
      const text = fitsClip(heard, clip) ? trustedText(heard) : undefined;
      return text === undefined ? undefined : { text, language: heard.match, heard, pcm: clip.pcm };
    });
  }

  /** Undefined when there is no trustworthy translation. */
  async translate(speech: Speech, to: LanguageCode, urgency: Urgency, draft?: string): Promise<string | undefined> {
    const { translator } = this.models;
    const { text, language: from } = speech;
    if (!from) return undefined;
    if (!translator)
      return to === 'en' ? this.#inTurn(urgency, (signal) => this.#inEnglish(speech, from, signal)) : undefined;

    const work = (signal: AbortSignal) =>
      translator.translate(
        { text, from, to, terms: this.conversation.terms(), draft, partial: !this.mayBeFinal },
        signal,
      );
    return translator.usesCores ? this.#inTurn(urgency, work) : work(this.#cancel.signal);
  }

  /** Whisper can translate by itself, but only into English. */
  async #inEnglish({ pcm }: Speech, from: LanguageCode, signal: AbortSignal): Promise<string | undefined> {
    const heard = await this.models.recognize({ pcm, languages: [from], task: 'translate' }, signal);
    return trustedText({ ...heard, spoken: 'en', match: 'en' });
  }

  #inTurn<Result>(urgency: Urgency, work: (signal: AbortSignal) => Promise<Result>): Promise<Result> {
    const claim = { owner: this.conversation.id, urgency: () => (this.mayBeFinal ? urgency : 'partial') };
    return this.models.scheduler.run(claim, this.#cancel.signal, work);
  }
}
