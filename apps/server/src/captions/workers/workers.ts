import { randomUUID } from 'node:crypto';
import { EventEmitter } from 'node:events';
import type { Pair, TranslationRequest } from '@mvm/captions';
import { type CaptionLine, type CaptionStatus, LANGUAGE_CODES, type LanguageCode } from '@mvm/protocol';
import { Queue } from 'bullmq';
import { MINUTE_MS, SECOND_MS } from '../../platform/clock.ts';
import type { ValkeyCluster } from '../../platform/cluster/valkey.ts';
import type { Platform } from '../../platform/platform.ts';
import type { Captioner, CaptionerEvents, CaptionJob } from '../captioner/captioner.ts';
import { pairsWithin } from '../captioner/pairs.ts';
import {
  DECLARED_CHANNEL,
  EXPECTED_CHANNEL,
  type Order,
  ordersChannel,
  type Question,
  QUEUE,
  type Reply,
  STATUS_EVERY_MS,
  STATUS_LASTS_MS,
  statusKey,
  UNTRANSLATED_CHANNEL,
} from './queue.ts';

/** A meeting that has had no worker for this long is not about to get one. */
const UNAVAILABLE_AFTER_MS = 10 * SECOND_MS;
/** A worker that has died never answers. One that translates says so each second, and one that finishes a meeting doesn't. */
const SILENCE_LIMIT_MS: Record<Question['kind'], number> = { translate: 10 * SECOND_MS, release: MINUTE_MS };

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
  /** What the workers have lately said they can't translate. */
  private lacks: { pairs: Pair[]; untilMs: number }[] = [];
  /** Until when each language counts as one that some worker doesn't declare. */
  private readonly undeclared = new Map<LanguageCode, number>();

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
    void platform.chores.run('hear the workers', () =>
      valkey.listen(UNTRANSLATED_CHANNEL, (pairs) => {
        this.lacks = [
          ...this.currentLacks(),
          { pairs: pairs as Pair[], untilMs: platform.clock.now() + STATUS_LASTS_MS },
        ];
      }),
    );
    void platform.chores.run('hear the workers', () =>
      valkey.listen(DECLARED_CHANNEL, (declared) => {
        const others = LANGUAGE_CODES.filter((code) => !(declared as LanguageCode[]).includes(code));
        for (const code of others) this.undeclared.set(code, platform.clock.now() + STATUS_LASTS_MS);
      }),
    );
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
    const { translation, isRefused } = await this.ask(meetingId, { kind: 'translate', request });
    if (translation === undefined && !isRefused) throw new Error('No worker translated the text');
    return translation;
  }

  /** Those that every worker declares. */
  languages(): readonly LanguageCode[] {
    return LANGUAGE_CODES.filter((code) => (this.undeclared.get(code) ?? 0) <= this.platform.clock.now());
  }

  /** Those that any worker lacks, since any may get the meeting. */
  untranslated(languages: readonly LanguageCode[]): Pair[] {
    const lacked = this.currentLacks().flatMap(({ pairs }) => pairs);
    return pairsWithin(languages, lacked);
  }

  expect(languages: readonly LanguageCode[]): void {
    void this.valkey.tell(EXPECTED_CHANNEL, languages);
  }

  async release(meetingId: string): Promise<void> {
    await this.queue.remove(meetingId);
    await this.ask(meetingId, { kind: 'release' });
  }

  private currentLacks() {
    return this.lacks.filter(({ untilMs }) => untilMs > this.platform.clock.now());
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
    let settle: (reply: Reply) => void;
    const replied = new Promise<Reply>((resolve) => (settle = resolve));
    const silence = setTimeout(() => settle({}), SILENCE_LIMIT_MS[question.kind]).unref();
    const stopListening = await this.valkey.listen(replyTo, (reply) =>
      (reply as Reply).isWorking ? silence.refresh() : settle(reply as Reply),
    );
    try {
      return (await this.order(meetingId, { ...question, replyTo })) ? await replied : {};
    } finally {
      clearTimeout(silence);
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
