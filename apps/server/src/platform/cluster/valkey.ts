import { EventEmitter } from 'node:events';
import type { ServerEvents } from '@mvm/protocol';
import { createAdapter } from '@socket.io/redis-adapter';
import { Emitter } from '@socket.io/redis-emitter';
import type { Redis } from 'ioredis';
import { DAY_MS } from '../clock.ts';
import type { Log } from '../log.ts';
import { createTurns, type InTurn } from '../turns.ts';
import type { Cluster, ClusterEvents } from './cluster.ts';
import { connect, type Connections } from './connections.ts';
import { TurnLock } from './turn-lock.ts';

/** A subscriber sends nothing of its own, and would never notice a dead link. */
const PING_EVERY_MS = 2000;
const ABANDONED = 'abandoned';
const DELETE_IF_OURS = `if redis.call('get', KEYS[1]) == ARGV[1] then redis.call('del', KEYS[1]) end`;

/** Servers and workers that meet in Valkey. It holds nothing that can't be made again from the database. */
export class ValkeyCluster extends EventEmitter<ClusterEvents> implements Cluster {
  /** Channels, unlike keys, are shared by all of Valkey's numbered databases. */
  readonly prefix: string;
  private readonly channels = new Map<string, (message: unknown) => void>();
  private readonly pinging: NodeJS.Timeout;

  static async join(url: string, log: Log): Promise<ValkeyCluster> {
    const cluster = new ValkeyCluster(await connect(url), log);
    await cluster.listen(ABANDONED, (meetingId) => cluster.emit('abandoned', meetingId as string));
    return cluster;
  }

  private constructor(
    private readonly connections: Connections,
    private readonly log: Log,
  ) {
    super();
    const { subscriber } = connections;
    this.prefix = `mvm${subscriber.options.db ?? 0}`;
    this.pinging = setInterval(() => void subscriber.ping().catch(() => undefined), PING_EVERY_MS);
    subscriber.on('message', (channel: string, json: string) => this.channels.get(channel)?.(JSON.parse(json)));

    const onBreak = () => {
      log.error('The link to Valkey broke');
      this.emit('gap');
    };
    subscriber.once('reconnecting', onBreak).on('ready', () => {
      subscriber.once('reconnecting', onBreak);
      this.emit('gap');
    });
  }

  get client(): Redis {
    return this.connections.prompt;
  }

  get isConnected(): boolean {
    const { ordered, subscriber, prompt } = this.connections;
    return [ordered, subscriber, prompt].every(({ status }) => status === 'ready');
  }

  turns(kind: string): InTurn {
    const inOwnTurn = createTurns();
    return (meetingId, task) => inOwnTurn(meetingId, () => this.underLock(kind, meetingId, task));
  }

  abandon(meetingId: string): Promise<unknown> {
    return this.tell(ABANDONED, meetingId).then(() => this.connections.subscriber.ping());
  }

  async claim(name: string, lastsMs: number): Promise<boolean> {
    return (await this.client.set(`${this.prefix}:claim:${name}`, '', 'PX', lastsMs, 'NX')) === 'OK';
  }

  tell(channel: string, message: unknown): Promise<number> {
    return this.publish(`${this.prefix}:${channel}`, JSON.stringify(message));
  }

  async listen(name: string, hear: (message: unknown) => void): Promise<() => void> {
    const { subscriber } = this.connections;
    const channel = `${this.prefix}:${name}`;
    this.requireLink();
    this.channels.set(channel, hear);
    await subscriber.subscribe(channel);
    return () => {
      this.channels.delete(channel);
      subscriber.unsubscribe(channel).catch(() => undefined);
    };
  }

  socketAdapter(): ReturnType<typeof createAdapter> {
    const publisher = Object.assign(new EventEmitter(), { publish: this.publish });
    return createAdapter(publisher, this.connections.subscriber, { key: this.prefix });
  }

  /** Reaches the servers' sockets from a worker, which has none. */
  socketEmitter(): Emitter<ServerEvents> {
    return new Emitter({ publish: this.publish }, { key: this.prefix });
  }

  async check(): Promise<void> {
    this.requireLink();
    await this.client.ping();
  }

  async close(): Promise<void> {
    const { ordered, subscriber, prompt } = this.connections;
    clearInterval(this.pinging);
    // Its answer follows the last message.
    if (this.isConnected) await ordered.ping();
    for (const connection of [ordered, subscriber, prompt]) connection.disconnect();
  }

  /** Socket.IO's adapter awaits none of these, so a rejection would end the process. */
  private readonly publish = (channel: string, message: string | Buffer): Promise<number> =>
    this.connections.ordered.publish(channel, message).catch((err: unknown) => {
      this.log.error({ err }, 'Valkey refused a message');
      return 0;
    });

  private requireLink(): void {
    if (!this.isConnected) throw Object.assign(new Error('Valkey is out of reach'), { code: 'VALKEY_AWAY' });
  }

  private async underLock<Result>(kind: string, meetingId: string, task: () => Promise<Result>): Promise<Result> {
    const { ordered, subscriber } = this.connections;
    const key = `${this.prefix}:turn:${kind}:${meetingId}`;
    const lock = new TurnLock(ordered, key, this.log);
    this.requireLink();
    await lock.acquire();
    try {
      // The mark outlasts the lock. The ping's answer comes after every message that was published before it.
      const [earlierMark] = await Promise.all([
        ordered.set(key, lock.identifier, 'PX', DAY_MS, 'GET'),
        subscriber.ping(),
      ]);
      if (earlierMark) await this.abandon(meetingId);
      return await task();
    } finally {
      await Promise.allSettled([ordered.eval(DELETE_IF_OURS, 1, key, lock.identifier), lock.release()]);
    }
  }
}
