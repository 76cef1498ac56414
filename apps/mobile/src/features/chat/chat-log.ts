import type { ChatMessage, ChatPage } from '@mvm/protocol';
import { createStore } from 'zustand/vanilla';

/** Merges live messages and pages of history into the server's order, with no gap and no repeat. */
export class ChatLog {
  readonly store = createStore<{ messages: readonly ChatMessage[] }>(() => ({ messages: [] }));
  private readonly byPosition = new Map<number, ChatMessage>();
  /** Every change up to here is in hand. */
  private cursor = 0;
  /** Live messages may move the cursor only while no gap lies before them. */
  private caughtUp = false;
  private interruptions = 0;

  receive(message: ChatMessage, cursor = 0): void {
    if (this.caughtUp) this.cursor = Math.max(this.cursor, cursor);
    this.put([message]);
  }

  interrupt(): void {
    this.caughtUp = false;
    this.interruptions++;
  }

  /** Fetches whatever was missed. Call it once live events are flowing. */
  async catchUp(fetchAfter: (cursor: number) => Promise<ChatPage>): Promise<void> {
    const { interruptions } = this;
    for (let more = true; more;) {
      const page = await fetchAfter(this.cursor);
      if (interruptions !== this.interruptions) return;
      this.cursor = Math.max(this.cursor, page.cursor);
      this.put(page.messages);
      more = page.more;
    }
    this.caughtUp = true;
  }

  private put(messages: ChatMessage[]): void {
    for (const message of messages) {
      // A message changes only by gaining translations, so its versions may arrive in any order.
      const translations = { ...this.byPosition.get(message.position)?.translations, ...message.translations };
      this.byPosition.set(message.position, { ...message, translations });
    }
    this.store.setState({ messages: [...this.byPosition.values()].sort((a, b) => a.position - b.position) });
  }
}
