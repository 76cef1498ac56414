import { Problem } from '@mvm/captions';
import { Redis, type RedisOptions } from 'ioredis';

const RECONNECT_PAUSE_MS = 250;
/** A link that stays silent this long after a command is taken for broken. */
const SILENCE_LIMIT_MS = 5000;

export interface Connections {
  /** Locks and messages share it, so that a turn's messages go before its release. It waits out a break. */
  ordered: Redis;
  subscriber: Redis;
  /** Fails at once during a break, for commands that a request waits for. */
  prompt: Redis;
}

/** The address may hold a password, so the problem names only its host. */
export async function connect(url: string): Promise<Connections> {
  let cause: NodeJS.ErrnoException | undefined;
  const connection = (options: Pick<RedisOptions, 'maxRetriesPerRequest' | 'enableOfflineQueue'>) =>
    new Redis(url, {
      lazyConnect: true,
      connectTimeout: SILENCE_LIMIT_MS,
      socketTimeout: SILENCE_LIMIT_MS,
      retryStrategy: () => RECONNECT_PAUSE_MS,
      // After a failover, the address leads to the new primary.
      reconnectOnError: ({ message }) => message.startsWith('READONLY'),
      ...options,
    }).on('error', (error: Error) => (cause ??= error));

  const connections = {
    ordered: connection({ maxRetriesPerRequest: null }),
    subscriber: connection({ maxRetriesPerRequest: null }),
    prompt: connection({ maxRetriesPerRequest: 0, enableOfflineQueue: false }),
  };
  try {
    await Promise.all(Object.values(connections).map((each) => each.connect()));
    return connections;
  } catch {
    for (const each of Object.values(connections)) each.disconnect();
    const reason = cause?.code ?? cause?.message ?? 'no answer';
    throw new Problem(`Can't use Valkey at ${new URL(url).host} (${reason}). Start it, or correct MVM_REDIS_URL.`);
  }
}
