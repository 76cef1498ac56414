import type { TranslationRequest } from '@mvm/captions';
import type { ChatMessage, LanguageCode } from '@mvm/protocol';
import { linesOf } from '@mvm/protocol/verbatim';
import type { Captioner } from '../captions/captioner/captioner.ts';
import type { Terms } from '../captions/terms.ts';
import type { Meetings } from '../meetings/meetings.ts';
import type { ParticipantStore } from '../participants/store.ts';
import type { Platform } from '../platform/platform.ts';
import { type ChatStore, missingOf, type Version } from './store.ts';
import { hasWords } from './words.ts';

export interface TranslationParts {
  captioner: Captioner;
  meetings: Meetings;
  participants: ParticipantStore;
  terms: Terms;
}

/** Gives a message, which has been delivered already, the translations that it lacks. */
export class ChatTranslations {
  private stopped = false;

  constructor(
    private readonly platform: Platform,
    private readonly parts: TranslationParts,
    private readonly store: ChatStore,
    private readonly announce: (version: Version) => void,
  ) {
    platform.bus.on('server.stopping', () => (this.stopped = true));
  }

  /** Side by side, with the languages that are being read asked for first. */
  async complete(queued: ChatMessage): Promise<void> {
    const { meetings, participants, terms } = this.parts;
    const { meetingId, text, language: from } = queued;
    const [meeting, stored] = await Promise.all([meetings.store.find(meetingId), this.store.find(queued)]);
    if (meeting?.state !== 'live' || !stored || !from) return;

    const source = { text, from, terms: await terms.of(meetingId) };
    const languages = new Set([...(await participants.readLanguages(meetingId)), ...meeting.languages]);
    await Promise.all(
      missingOf(stored, [...languages]).map((to) =>
        this.lineByLine({ ...source, to }, meetingId).then(
          (translation) => this.keep(queued, to, translation),
          // The language is still missing, so catching up asks again. The captioner tells the operator of the cause.
          (err: unknown) => this.platform.log.debug({ err }, 'A chat message could not be translated for now'),
        ),
      ),
    );
  }

  /** All or nothing, as a translation that lacked a line would mislead. */
  private async lineByLine(request: TranslationRequest, meetingId: string): Promise<string | undefined> {
    const lines: string[] = [];
    for (const text of linesOf(request.text)) {
      const translated = hasWords(text) ? await this.parts.captioner.translate({ ...request, text }, meetingId) : text;
      if (translated === undefined) return undefined;
      lines.push(translated);
    }
    return lines.join('\n');
  }

  private async keep(message: ChatMessage, to: LanguageCode, translation: string | undefined): Promise<void> {
    if (this.stopped) return;
    await this.platform.inTurn(message.meetingId, async () => {
      if (translation === undefined) return this.store.addRefusal(message, to);
      const version = await this.store.addTranslation(message, to, translation);
      if (version) this.announce(version);
    });
  }
}
