import { randomUUID } from 'node:crypto';
import { EventEmitter, once } from 'node:events';
import type { TranslationRequest } from '@mvm/captions';
import type { CaptionLine, CaptionStatus } from '@mvm/protocol';
import { Queue } from 'bullmq';
import { MINUTE_MS, SECOND_MS } from '../../platform/clock.ts';
import type { ValkeyCluster } from '../../platform/cluster/valkey.ts';
import type { Platform } from '../../platform/platform.ts';
import type { Captioner, CaptionerEvents, CaptionJob } from '../captioner/captioner.ts';
import { type Order, ordersChannel, type Question, QUEUE, type Reply, STATUS_EVERY_MS, statusKey } from './queue.ts';

/** A meeting that has had no worker for this long is not about to get one. */
const UNAVAILABLE_AFTER_MS = 10 * SECOND_MS;
/** Typed text waits behind captions, and a worker that has died never answers. */
const ANSWER_LIMIT_MS = MINUTE_MS;

interface Standing {
  status: CaptionStatus;
  /** When it was last known to have a worker, or first known to be live. */
  servedAtMs: number;
}

/** A server's end of the `mvm worker` processes. They deliver their lines themselves, so this reports only statuses. */
export class Workers extends EventEmitter<CaptionerEvents> implements Captioner {
  readonly isShared = true;
  private readonly queue: Queue;
  private standings = new Map<string, Standing>();

  constructor(
    private readonly platform: Platform,
    private readonly valkey: ValkeyCluster,
  ) {
    super();
    const defaultJobOptions = { removeOnComplete: true, removeOnFail: true };
    this.queue = new Queue(QUEUE, { connection: valkey.client, prefix: valkey.prefix, defaultJobOptions });
    // The connection's own, which the cluster has logged.
    this.queue.on('error', () => undefined);
    platform.chores.every(STATUS_EVERY_MS, 'watch the workers', () => this.watch());
  }

  statusOf(meetingId: string): CaptionStatus {
    return this.standings.get(meetingId)?.status ?? 'starting';
  }

  follow({ meetingId }: CaptionJob): void {
    void this.platform.chores.run('find a worker', async () => {
      if (!(await this.order(meetingId, { kind: 'refresh' }))) await this.offer([meetingId]);
    });
  }

  /** With no worker, the next one to take the meeting finds the line. */
  retranslate(line: CaptionLine): void {
    void this.order(line.meetingId, { kind: 'retranslate', line });
  }

  async translate(request: TranslationRequest, meetingId: string): Promise<string | undefined> {
    return (await this.ask(meetingId, { kind: 'translate', request })).translation;
  }

  async release(meetingId: string): Promise<void> {
    await this.queue.remove(meetingId);
    await this.ask(meetingId, { kind: 'release' });
  }

  /** BullMQ ignores a job whose id is taken, so every server may do this. */
  private async offer(meetingIds: string[]): Promise<void> {
    if (meetingIds.length > 0)
      await this.queue.addBulk(meetingIds.map((jobId) => ({ name: 'caption', data: {}, opts: { jobId } })));
  }

  /** False if no worker has the meeting. */
  private async order(meetingId: string, order: Order): Promise<boolean> {
    return (await this.valkey.tell(ordersChannel(meetingId), order)) > 0;
  }

  /** Empty if no answer comes. */
  private async ask(meetingId: string, question: Question): Promise<Reply> {
    const replyTo = `replies:${randomUUID()}`;
    const inbox = new EventEmitter();
    const replied = once(inbox, 'reply', { signal: AbortSignal.timeout(ANSWER_LIMIT_MS) }).catch(() => [{}]);
    const stopListening = await this.valkey.listen(replyTo, (reply) => inbox.emit('reply', reply));
    try {
      return (await this.order(meetingId, { ...question, replyTo })) ? ((await replied)[0] as Reply) : {};
    } finally {
      stopListening();
    }
  }

  /** The database says what is live, so the queue is rebuilt if Valkey loses it. */
  private async watch(): Promise<void> {
    const { db, clock } = this.platform;
    const ids = (await db.selectFrom('meetings').select('id').where('state', '=', 'live').execute()).map(
      ({ id }) => id,
    );
    const reports = ids.length > 0 ? await this.valkey.client.mget(ids.map((id) => statusKey(this.valkey, id))) : [];
    const standings = new Map<string, Standing>();
    ids.forEach((id, index) => {
      const reported = reports[index] as CaptionStatus | null;
      const servedAtMs = reported ? clock.now() : (this.standings.get(id)?.servedAtMs ?? clock.now());
      const status = reported ?? (clock.now() - servedAtMs < UNAVAILABLE_AFTER_MS ? 'starting' : 'unavailable');
      standings.set(id, { status, servedAtMs });
      if (status !== this.statusOf(id)) this.emit('status', id, status);
    });
    this.standings = standings;
    await this.offer(ids.filter((_, index) => !reports[index]));
  }
}
