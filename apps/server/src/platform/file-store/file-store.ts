import type { Readable } from 'node:stream';

/** Bytes under keys that the server chooses, never under a user's name for them. */
export interface FileStore {
  /** Resolves to the size once the bytes would survive a power cut. After a failure, some of them may remain. */
  put(key: string, bytes: AsyncIterable<Uint8Array>): Promise<number>;
  get(key: string): Promise<Readable | undefined>;
  delete(key: string): Promise<void>;
  /** Every key, in pages of at most `PAGE_KEYS`. Those given so far may be deleted meanwhile. */
  keys(): AsyncGenerator<string[]>;
}

/** The most that S3 gives. */
export const PAGE_KEYS = 1000;
