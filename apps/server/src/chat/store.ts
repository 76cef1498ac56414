import type { ChatMessage, ChatPage, LanguageCode } from '@mvm/protocol';
import type { Database } from '../platform/database/tables.ts';

export const PAGE_MESSAGES = 500;

export interface Version {
  message: ChatMessage;
  cursor: number;
}

export interface Stored extends Version {
  /** Languages for which the guards passed no translation, so that none is asked for again. Clients aren't told. */
  refused: LanguageCode[];
}

/** Those of `languages` that a message still waits for. */
export const missingOf = ({ message, refused }: Stored, languages: readonly LanguageCode[]): LanguageCode[] =>
  message.language
    ? languages.filter((to) => to !== message.language && !(to in message.translations) && !refused.includes(to))
    : [];

type Key = Pick<ChatMessage, 'meetingId' | 'senderParticipantId' | 'id'>;

/** Each sender's ids are their own, so another's can be neither taken nor guessed at. */
const rowIdOf = ({ senderParticipantId, id }: Key) => `${senderParticipantId}:${id}`;

function parse(row: { message: string; cursor: number }): Stored {
  const { refused = [], ...message } = JSON.parse(row.message) as ChatMessage & Partial<Pick<Stored, 'refused'>>;
  return { message, refused, cursor: row.cursor };
}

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
    const message = { ...known.message, translations: { ...known.message.translations, [language]: translation } };
    await this.save({ ...known, message, cursor });
    return { message, cursor };
  }

  /** It takes no cursor, as nothing changes for clients. */
  async addRefusal(key: Key, language: LanguageCode): Promise<void> {
    const known = await this.find(key);
    if (known) await this.save({ ...known, refused: [...known.refused, language] });
  }

  async find(key: Key): Promise<Stored | undefined> {
    const row = await this.of(key.meetingId).where('id', '=', rowIdOf(key)).executeTakeFirst();
    return row && parse(row);
  }

  /** Up to `count` for each, oldest first, of the messages changed after a cursor. Also gives the last cursor. */
  async latestOfEachSender(meetingId: string, after: number, count: number) {
    const bySender = new Map<string, Stored[]>();
    for (let cursor = after; ;) {
      const rows = await this.changedAfter(meetingId, cursor).limit(PAGE_MESSAGES).execute();
      for (const stored of rows.map(parse)) {
        const { senderParticipantId } = stored.message;
        const latest = [...(bySender.get(senderParticipantId) ?? []), stored];
        bySender.set(senderParticipantId, latest.sort((a, b) => a.message.position - b.message.position).slice(-count));
        cursor = stored.cursor;
      }
      if (rows.length < PAGE_MESSAGES) return { bySender, cursor };
    }
  }

  /** `until` leaves out later messages. */
  async page(meetingId: string, after: number, until: string | null): Promise<ChatPage> {
    let query = this.changedAfter(meetingId, after);
    if (until) query = query.where('sentAt', '<=', until);
    const found = await query.limit(PAGE_MESSAGES + 1).execute();
    const rows = found.slice(0, PAGE_MESSAGES);
    const messages = rows.map((row) => parse(row).message);
    return { messages, cursor: rows.at(-1)?.cursor ?? after, more: found.length > PAGE_MESSAGES };
  }

  private async save({ message, refused, cursor }: Stored): Promise<void> {
    await this.db
      .updateTable('chatMessages')
      .set({ cursor, message: JSON.stringify({ ...message, refused }) })
      .where('meetingId', '=', message.meetingId)
      .where('id', '=', rowIdOf(message))
      .execute();
  }

  private async nextCursor(meetingId: string): Promise<number> {
    const last = await this.of(meetingId).orderBy('cursor', 'desc').limit(1).executeTakeFirst();
    return (last?.cursor ?? 0) + 1;
  }

  private changedAfter(meetingId: string, cursor: number) {
    return this.of(meetingId).where('cursor', '>', cursor).orderBy('cursor');
  }

  private of(meetingId: string) {
    return this.db.selectFrom('chatMessages').select(['cursor', 'message']).where('meetingId', '=', meetingId);
  }
}
