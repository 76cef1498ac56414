import type { Redis } from 'ioredis';
import { Mutex } from 'redis-semaphore';
import type { Log } from '../log.ts';

/** How long a process that dies in a turn holds up its meeting. */
export const TURN_LEASE_MS = 4000;
/** Longer than the longest turn, which waits for a meeting's last words. */
const WAIT_LIMIT_MS = 15_000;

/** One turn's lock, renewed for as long as its process lives. */
export class TurnLock extends Mutex {
  constructor(connection: Redis, key: string, log: Log) {
    super(connection, key, {
      lockTimeout: TURN_LEASE_MS,
      refreshInterval: TURN_LEASE_MS / 4,
      acquireTimeout: WAIT_LIMIT_MS,
      retryInterval: 2,
      onLockLost: () => log.warn('A turn outlasted its lock'),
    });
  }

  /** The library calls this from a timer, where a rejection would end the process. */
  protected override _refresh(): Promise<boolean> {
    return super._refresh().catch(() => false);
  }
}
