import type { TranslationRequest } from '@mvm/captions';
import type { ChatMessage } from '@mvm/protocol';
import type { Captioner } from '../captions/captioner/captioner.ts';
import type { Terms } from '../captions/terms.ts';
import type { Meetings } from '../meetings/meetings.ts';
import type { ParticipantStore } from '../participants/store.ts';
import type { Platform } from '../platform/platform.ts';
import type { ChatStore, Version } from './store.ts';
import { hasWords, withoutAddresses } from './words.ts';

/** For each meeting. Beyond this, the oldest that waits stays untranslated: it has long scrolled out of sight. */
export const MAX_BACKLOG = 50;

export interface TranslationParts {
  captioner: Captioner;
  meetings: Meetings;
  participants: ParticipantStore;
  terms: Terms;
}

/** Translates each meeting's messages, one at a time, after they have been delivered. */
export class ChatTranslations {
  /** A meeting is here for as long as its messages are being worked through. */
  private readonly backlogs = new Map<string, ChatMessage[]>();
  private stopped = false;

  constructor(
    private readonly platform: Platform,
    private readonly parts: TranslationParts,
    private readonly store: ChatStore,
    private readonly announce: (version: Version) => void,
  ) {
    platform.bus.on('server.stopping', () => (this.stopped = true));
    platform.bus.on('meeting.changed', async ({ id, languages }, before) => {
      if (languages.every((language) => before.languages.includes(language))) return;
      for (const message of await store.latest(id, MAX_BACKLOG)) this.request(message);
    });
  }

  request(message: ChatMessage): void {
    if (!message.language) return;
    const backlog = this.backlogs.get(message.meetingId);
    if (!backlog) void this.workThrough(message.meetingId, [message]);
    else if (backlog.push(message) > MAX_BACKLOG) backlog.shift();
  }

  /** Not a chore, since stopping the server must not wait for a translator. */
  private async workThrough(meetingId: string, backlog: ChatMessage[]): Promise<void> {
    this.backlogs.set(meetingId, backlog);
    for (let message = backlog.shift(); message && !this.stopped; message = backlog.shift()) {
      await this.translate(message).catch((err: unknown) => {
        if (!this.stopped) this.platform.log.error({ err }, 'A chat message could not be translated');
      });
    }
    this.backlogs.delete(meetingId);
  }

  private async translate(queued: ChatMessage): Promise<void> {
    const { meetings, participants, terms } = this.parts;
    const { meetingId } = queued;
    const [meeting, message] = await Promise.all([meetings.store.find(meetingId), this.store.find(queued)]);
    if (meeting?.state !== 'live' || !message?.language) return;

    const source = { text: message.text, from: message.language, terms: await terms.of(meetingId) };
    for (const to of new Set([...(await participants.readLanguages(meetingId)), ...meeting.languages])) {
      if (to === source.from || to in message.translations) continue;
      const translation = await this.lineByLine({ ...source, to }, meetingId);
      if (translation === undefined || this.stopped) continue;
      await this.platform.inTurn(meetingId, async () => {
        const version = await this.store.addTranslation(message, to, translation);
        if (version) this.announce(version);
      });
    }
  }

  /** All or nothing, as a translation that lacked a line would mislead. */
  private async lineByLine(request: TranslationRequest, meetingId: string): Promise<string | undefined> {
    const lines: string[] = [];
    for (const line of request.text.split(/\r?\n/)) {
      const translated = hasWords(line)
        ? await this.parts.captioner.translate({ ...request, text: withoutAddresses(line) }, meetingId)
        : line;
      if (translated === undefined) return undefined;
      lines.push(translated);
    }
    return lines.join('\n');
  }
}
