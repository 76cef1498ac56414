import { EventEmitter } from 'node:events';
import type { Redis } from 'ioredis';
import type { ServerOptions } from 'socket.io';
import { createTurns, type InTurn } from '../turns.ts';

export interface ClusterEvents {
  /** This process has lost touch with the others, or regained it. What they said meanwhile is gone. */
  gap: [];
  /** This meeting's turn was cut short, perhaps between storing a change and announcing it. */
  abandoned: [meetingId: string];
}

/** How the servers and workers of one installation keep in step. */
export interface Cluster extends EventEmitter<ClusterEvents> {
  /** One kind of turn, by meeting id. A turn starts only once all that was sent in earlier ones has arrived here. */
  turns(kind: string): InTurn;
  /** Has every process emit `abandoned`. */
  abandon(meetingId: string): Promise<unknown>;
  /** True for the first to ask within `lastsMs`. */
  claim(name: string, lastsMs: number): Promise<boolean>;
  /** Sends JSON to those who listen now, and resolves to their number. It never rejects. */
  tell(channel: string, message: unknown): Promise<number>;
  /** Resolves, once listening, to the function that stops it. */
  listen(channel: string, hear: (message: unknown) => void): Promise<() => void>;
  /** Carries what a server emits to the sockets of the others. */
  socketAdapter?(): ServerOptions['adapter'];
  /** For libraries that bring their own commands. */
  readonly client?: Redis;
  /** Rejects while the others are out of reach. */
  check(): Promise<void>;
  close(): Promise<void>;
}

/** A server that has nobody to keep in step with. */
export class LoneCluster extends EventEmitter<ClusterEvents> implements Cluster {
  turns = createTurns;
  abandon = (meetingId: string) => Promise.resolve(this.emit('abandoned', meetingId));
  claim = () => Promise.resolve(true);
  tell = () => Promise.resolve(0);
  listen = () => Promise.resolve(() => undefined);
  check = () => Promise.resolve();
  close = () => Promise.resolve();
}
