import { toSimplified } from '@mvm/captions';
import type { ChatMessage, Meeting, Participant } from '@mvm/protocol';
import type { Meetings } from '../meetings/meetings.ts';
import { requireLive } from '../meetings/rules.ts';
import type { Api } from '../platform/api.ts';
import { timestamp } from '../platform/clock.ts';
import type { Platform } from '../platform/platform.ts';
import { AUDIENCE, seatRoom, type Sockets } from '../platform/realtime/sockets.ts';
import { CatchUp } from './catch-up.ts';
import { Lanes } from './lanes.ts';
import { languageOfMessage } from './language.ts';
import { ChatStore, type Version } from './store.ts';
import { ChatTranslations, type TranslationParts } from './translations.ts';

interface Parts extends TranslationParts {
  io: Sockets;
  meetings: Meetings;
}

async function wordingOf(text: string, { languages }: Meeting, { captionLanguage }: Participant) {
  const language = await languageOfMessage(text, languages, captionLanguage);
  const simplified = language === 'zh' ? toSimplified(text) : text;
  return { text, language, simplified: simplified === text ? undefined : simplified };
}

export function addChat(platform: Platform, { event, route }: Api, parts: Parts): void {
  const { io, meetings } = parts;
  const store = new ChatStore(platform.db);
  const announce = ({ message, cursor }: Version) =>
    io.to(AUDIENCE.joined(message.meetingId)).emit('chat.message', message, cursor);
  const translations = new ChatTranslations(platform, parts, store, announce);
  const lanes = new Lanes(platform, (message) => translations.complete(message));
  new CatchUp(platform, parts, store, lanes);

  async function post(sender: Participant, id: string, text: string): Promise<ChatMessage> {
    const meeting = await meetings.get(sender.meetingId);
    requireLive(meeting);
    await platform.storage.requireRoomForRecord();
    const stored = await store.add({
      id,
      meetingId: meeting.id,
      senderParticipantId: sender.id,
      sentAt: timestamp(platform.clock),
      ...(await wordingOf(text, meeting, sender)),
    });
    announce(stored);
    lanes.add(stored.message);
    return stored.message;
  }

  event('chat.send', 'joined', async (sender, { id, text }) => {
    const earlier = await store.find({ id, meetingId: sender.meetingId, senderParticipantId: sender.id });
    const message = earlier?.message ?? (await post(sender, id, text));
    io.to(seatRoom(sender.id)).emit('chat.ack', message);
  });

  route('chatHistory', ({ caller, query }) => store.page(caller.meetingId, query.after, caller.until));
}
