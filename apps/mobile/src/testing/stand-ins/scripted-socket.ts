import type { Acknowledgement, CaptionLine, ClientEventName, Handshake, ServerEvents } from '@mvm/protocol';
import { EVENT_SCHEMAS } from '@mvm/protocol/schemas';
import { EventEmitter } from 'node:events';
import { SEATS } from './memory-server';
import type { RecordStore } from './record-store';

/** The server's end of the socket. It emits what a test tells it to, and drops on command. */
export class ScriptedSocket {
  readonly received: { name: ClientEventName; payload: unknown }[] = [];
  private connection: { events: EventEmitter; selfId: string } | undefined;

  constructor(private readonly records: RecordStore) {}

  get isOpen(): boolean {
    return this.connection !== undefined;
  }

  /** Returns the app's end: as much of a Socket.IO socket as it uses. */
  accept({ token }: Handshake) {
    const events = new EventEmitter();
    const selfId = SEATS[token];
    setTimeout(() => {
      if (!selfId) return void events.emit('connect_error', { data: { code: 'unauthorized' } });
      this.connection = { events, selfId };
      this.sendSnapshot();
    });
    const socket = {
      on: (name: string, listener: () => void) => (events.on(name, listener), socket),
      off: () => (events.removeAllListeners(), socket),
      timeout: () => socket,
      io: { engine: { transport: { close: () => undefined } } },
      emitWithAck: async (name: ClientEventName, payload: unknown): Promise<Acknowledgement> => {
        this.received.push({ name, payload: EVENT_SCHEMAS[name].parse(payload) });
        return { ok: true };
      },
      disconnect: () => {
        if (this.connection?.events === events) this.connection = undefined;
      },
    };
    return socket;
  }

  emit<Name extends keyof ServerEvents>(name: Name, ...args: Parameters<ServerEvents[Name]>): void {
    this.connection?.events.emit(name, ...args);
  }

  sendSnapshot(): void {
    const { meeting, participants } = this.records;
    const self = this.records.participant(this.connection?.selfId ?? '');
    if (!self) return;
    const visible = self.status === 'waiting' ? [] : participants;
    this.emit('meeting.snapshot', { meeting, self, participants: visible, captionStatus: 'ready' });
  }

  /** Stores a final line, and sends it if the app is connected. */
  say(line: CaptionLine): void {
    this.emit('caption.final', line, this.records.lines.push(line));
  }

  drop(): void {
    const { connection } = this;
    this.connection = undefined;
    connection?.events.emit('disconnect', 'transport close');
  }
}
