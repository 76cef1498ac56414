import { fitsMessage, messageText, type ChatMessage } from '@mvm/protocol';
import { createStore, type StoreApi } from 'zustand/vanilla';
import { seatOf, type CallState, type Outcome } from '@/features/call/state/call-state';
import type { StreamHost } from '@/features/call/state/ports';
import { ChatLog } from './chat-log';
import { Outbox } from './outbox';
import { chatPortsFor } from './ports';

type ChatHost = StreamHost & { store: StoreApi<CallState>; retry(): void };

export type ShownMessage = Omit<ChatMessage, 'meetingId' | 'position' | 'sentAt'> & { sentAt?: string };

export interface ChatState {
  /** In the order that everyone sees, and then one's own that are still on their way. */
  messages: readonly ShownMessage[];
  unread: number;
  draft: string;
  /** The history has arrived, so no messages means that there are none. */
  loaded: boolean;
}

/** One person's side of a meeting's chat. */
export class Chat {
  readonly store = createStore<ChatState>(() => ({ messages: [], unread: 0, draft: '', loaded: false }));
  private readonly log = new ChatLog();
  private readonly outbox: Outbox;
  /** Known from when a seat is taken until the call is over for good. */
  private selfId: string | undefined;
  private readPosition = 0;
  private isReading = false;

  constructor(
    private readonly call: ChatHost,
    server: string,
    private readonly ports = chatPortsFor(server),
  ) {
    this.outbox = new Outbox(
      (message) => call.ask('chat.send', message),
      (code) => call.report('network', 'chat', code),
    );
    call.follow({
      handlers: {
        'chat.ack': (message) => this.log.receive(message),
        'chat.message': (message, cursor) => this.log.receive(message, cursor),
      },
      catchUp: async (seat) => {
        this.outbox.connect();
        await this.log.catchUp((cursor) => ports.historyAfter(seat, cursor));
        this.store.setState({ loaded: true });
      },
      interrupt: () => {
        this.outbox.disconnect();
        this.log.interrupt();
      },
    });

    this.log.store.subscribe(({ messages }) => {
      this.outbox.remove(({ id }) => messages.some((sent) => sent.id === id && this.isOwn(sent)));
      this.publish();
    });
    this.outbox.store.subscribe(() => this.publish());
    call.store.subscribe(({ phase, links }, before) => {
      const selfId = seatOf(phase)?.self.id;
      if (selfId !== undefined && selfId !== this.selfId) this.takeSeat(selfId);
      if (phase.name === 'over' && before.phase.name !== 'over') this.finish(phase.outcome);
      if (links.events !== before.links.events) this.publish();
    });
  }

  setDraft(draft: string): void {
    this.store.setState({ draft });
    this.keep();
  }

  /** Sends the draft. One that is empty or too long stays as it is. */
  send(): void {
    const text = messageText(this.store.getState().draft);
    if (!fitsMessage(text)) return;
    this.store.setState({ draft: '' });
    this.outbox.add([{ id: this.ports.newId(), text, status: 'pending' }]);
  }

  retry(id: string): void {
    this.outbox.retry(id);
    this.call.retry();
  }

  /** While the end of the list is in view, whatever arrives counts as read. */
  setReading(isReading: boolean): void {
    this.isReading = isReading;
    this.publish();
  }

  private isOwn({ senderParticipantId }: ChatMessage): boolean {
    return senderParticipantId === this.selfId;
  }

  private takeSeat(selfId: string): void {
    const kept = this.ports.recall();
    this.selfId = selfId;
    if (kept?.participantId !== selfId) return;
    this.readPosition = kept.readPosition;
    this.store.setState({ draft: kept.draft });
    this.outbox.add(kept.unsent);
  }

  /** Someone who returns finds their unsent messages again, and decides whether they are still worth sending. */
  private finish(outcome: Outcome): void {
    const { length } = this.outbox.unsent;
    if (length > 0) this.ports.warnOfUnsent(length);
    this.outbox.failAll();
    if (outcome === 'left' || outcome === 'replaced') return;
    this.selfId = undefined;
    this.ports.keep(undefined);
  }

  private publish(): void {
    const { selfId: senderParticipantId } = this;
    if (senderParticipantId === undefined) return;
    const sent = this.log.store.getState().messages;
    if (this.isReading) this.readPosition = Math.max(this.readPosition, sent.at(-1)?.position ?? 0);
    // Once the retries are spent, nothing is being sent. The messages stay queued for when the call is back.
    const isLost = this.call.store.getState().links.events === 'lost';
    const unsent = this.outbox.unsent.map(({ status, ...message }): ShownMessage => ({
      ...message,
      senderParticipantId,
      status: isLost ? 'failed' : status,
      translations: {},
    }));
    const unread = sent.filter((message) => message.position > this.readPosition && !this.isOwn(message)).length;
    this.store.setState({ messages: [...sent, ...unsent], unread });
    this.keep();
  }

  private keep(): void {
    const { selfId: participantId, readPosition } = this;
    if (participantId === undefined) return;
    this.ports.keep({ participantId, readPosition, unsent: this.outbox.unsent, draft: this.store.getState().draft });
  }
}
