import type { ChatMessage, ChatPage, LanguageCode } from '@mvm/protocol';
import type { Database } from '../platform/database/tables.ts';

export const PAGE_MESSAGES = 500;

export interface Version {
  message: ChatMessage;
  cursor: number;
}

type Key = Pick<ChatMessage, 'meetingId' | 'senderParticipantId' | 'id'>;

/** Each sender's ids are their own, so another's can be neither taken nor guessed at. */
const rowIdOf = ({ senderParticipantId, id }: Key) => `${senderParticipantId}:${id}`;
const parse = ({ message }: { message: string }) => JSON.parse(message) as ChatMessage;

/** Every meeting's messages. Each change takes the meeting's next cursor, so changes are made in the meeting's turn. */
export class ChatStore {
  constructor(private readonly db: Database) {}

  async add(fields: Omit<ChatMessage, 'status' | 'position' | 'translations'>): Promise<Version> {
    const { meetingId, sentAt } = fields;
    const cursor = await this.nextCursor(meetingId);
    const message: ChatMessage = { ...fields, status: 'sent', position: cursor, translations: {} };
    await this.db
      .insertInto('chatMessages')
      .values({ meetingId, id: rowIdOf(message), cursor, sentAt, message: JSON.stringify(message) })
      .execute();
    return { message, cursor };
  }

  /** Undefined if the message has been deleted meanwhile. */
  async addTranslation(key: Key, language: LanguageCode, translation: string): Promise<Version | undefined> {
    const known = await this.find(key);
    if (!known) return undefined;
    const cursor = await this.nextCursor(key.meetingId);
    const message = { ...known, translations: { ...known.translations, [language]: translation } };
    await this.db
      .updateTable('chatMessages')
      .set({ cursor, message: JSON.stringify(message) })
      .where('meetingId', '=', key.meetingId)
      .where('id', '=', rowIdOf(key))
      .execute();
    return { message, cursor };
  }

  async find(key: Key): Promise<ChatMessage | undefined> {
    const row = await this.of(key.meetingId).select('message').where('id', '=', rowIdOf(key)).executeTakeFirst();
    return row && parse(row);
  }

  /** Oldest first. */
  async latest(meetingId: string, count: number): Promise<ChatMessage[]> {
    const rows = await this.of(meetingId)
      .select('message')
      .orderBy('sentAt', 'desc')
      .orderBy('cursor', 'desc')
      .limit(count)
      .execute();
    return rows.map(parse).sort((a, b) => a.position - b.position);
  }

  /** `until` leaves out later messages. */
  async page(meetingId: string, after: number, until: string | null): Promise<ChatPage> {
    let query = this.of(meetingId).select(['cursor', 'message']).where('cursor', '>', after);
    if (until) query = query.where('sentAt', '<=', until);
    const found = await query
      .orderBy('cursor')
      .limit(PAGE_MESSAGES + 1)
      .execute();
    const rows = found.slice(0, PAGE_MESSAGES);
    return { messages: rows.map(parse), cursor: rows.at(-1)?.cursor ?? after, more: found.length > PAGE_MESSAGES };
  }

  private async nextCursor(meetingId: string): Promise<number> {
    const last = await this.of(meetingId).select('cursor').orderBy('cursor', 'desc').limit(1).executeTakeFirst();
    return (last?.cursor ?? 0) + 1;
  }

  private of(meetingId: string) {
    return this.db.selectFrom('chatMessages').where('meetingId', '=', meetingId);
  }
}
