import { ScriptedServer } from '@/features/call/testing/scripted-server';
import { Call } from '@/features/call/state/call';
import { Chat } from '../chat';

const PAGE_MESSAGES = 2;
/** Each way, so that a drop can take a message or only its answer, and live events can overtake a page. */
const TRIP_MS = 50;

const sleep = (ms) => new Promise((resolve) => setTimeout(resolve, ms));

/** The scripted server with a chat, and one tab that talks to it. */
export class ChatServer extends ScriptedServer {
  readonly rows = [];
  readonly warnings = [];
  /** The code with which messages are turned down. */
  chatRefusal: string | undefined;
  repeats = 0;
  kept;
  tab = this.openTab();
  private changes = 0;
  private ids = 0;

  /** Stores a message unless it is a repeat, and returns it. */
  post(senderParticipantId, id, text) {
    const earlier = this.rows.find(
      ({ message }) => message.id === id && message.senderParticipantId === senderParticipantId,
    );
    if (earlier) {
      this.repeats++;
      return earlier.message;
    }
    const cursor = ++this.changes;
    const message = { id, senderParticipantId, text, status: 'sent', position: cursor, translations: {} };
    this.rows.push({ message, cursor });
    this.broadcast(message, cursor);
    return message;
  }

  translate(index, language) {
    const row = this.rows[index % this.rows.length];
    if (!row) return;
    row.message = { ...row.message, translations: { ...row.message.translations, [language]: language } };
    row.cursor = ++this.changes;
    this.broadcast(row.message, row.cursor);
  }

  /** The page goes without a word, and a new one joins. */
  reload() {
    this.tab.isGone = true;
    this.channels.clear();
    this.online = true;
    this.tab = this.openTab();
    void this.tab.call.join({ readsOnly: true });
  }

  private broadcast(message, cursor) {
    for (const channel of this.channels) {
      const arrive = () => this.channels.has(channel) && channel.handlers['chat.message'](message, cursor);
      if (channel.ready) setTimeout(arrive, TRIP_MS);
    }
  }

  private openTab() {
    const openChannel = (token, handlers, onDown) => {
      if (tab.isGone) return { send: () => new Promise(() => {}), close() {} };
      const channel = this.ports.openChannel(token, handlers, onDown);
      const isOpen = () => [...this.channels].some((open) => open.handlers === handlers);
      const send = async (name, payload) => {
        if (name !== 'chat.send') return channel.send(name, payload);
        await sleep(TRIP_MS);
        if (!isOpen()) throw new Error('dropped');
        if (this.chatRefusal) return { ok: false, code: this.chatRefusal };
        const message = this.post(this.self.id, payload.id, payload.text);
        await sleep(TRIP_MS);
        if (!isOpen()) throw new Error('dropped');
        handlers['chat.ack'](message);
        return { ok: true };
      };
      return { ...channel, send };
    };
    const call = new Call({ ...this.ports, openChannel }, 'ja');
    const chat = new Chat(call, '', {
      historyAfter: (_, after) => this.page(after),
      newId: () => `id-${++this.ids}`,
      recall: () => this.kept,
      keep: (kept) => tab.isGone || (this.kept = kept),
      warnOfUnsent: (count) => this.warnings.push(count),
    });
    const tab = { call, chat, isGone: false };
    return tab;
  }

  private async page(after) {
    await sleep(TRIP_MS);
    if (!this.online) throw new Error('unreachable');
    const later = this.rows.filter(({ cursor }) => cursor > after).sort((a, b) => a.cursor - b.cursor);
    const rows = later.slice(0, PAGE_MESSAGES);
    const page = { messages: rows.map(({ message }) => message), cursor: rows.at(-1)?.cursor ?? after };
    await sleep(TRIP_MS);
    return { ...page, more: later.length > rows.length };
  }
}
