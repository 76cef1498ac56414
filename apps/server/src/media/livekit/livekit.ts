import type { EventEmitter } from 'node:events';

export interface LiveKitAccess {
  /** Its HTTP origin, which only this server and its captioner reach. */
  url: string;
  apiKey: string;
  apiSecret: string;
}

/** A running LiveKit server. A restart keeps its address and keys, and loses its rooms. */
export interface LiveKit extends EventEmitter<{ restarted: [] }> {
  readonly access: LiveKitAccess;
  stop(): Promise<void>;
}
