import type { TranslationRequest } from '@mvm/captions';
import type { Meeting } from '@mvm/protocol';
import { SECOND_MS } from '../../platform/clock.ts';
import type { ValkeyCluster } from '../../platform/cluster/valkey.ts';
import type { Core } from '../../platform/platform.ts';
import { createTurns } from '../../platform/turns.ts';
import type { Captioner, CaptionJob, Hearing } from '../captioner/captioner.ts';
import { catchUpHistory } from '../catch-up.ts';
import type { Delivery } from '../delivery.ts';
import { describeJob, hasNewSpeaker } from '../describe-job.ts';
import { GapWatch } from '../gaps/gap-watch.ts';
import type { Gaps } from '../gaps/gaps.ts';
import { lastWordsLimit } from '../last-words.ts';
import type { Transcript } from '../transcript.ts';
import { type Order, ordersChannel, type Reply, STATUS_EVERY_MS, STATUS_LASTS_MS, statusKey } from './queue.ts';

/** Makes up for an order that was lost, as with a server that died. */
const REFRESH_EVERY_MS = 10 * SECOND_MS;

export interface WorkerParts extends Core {
  cluster: ValkeyCluster;
  findMeeting: (id: string) => Promise<Meeting | undefined>;
  captioner: Captioner;
  transcript: Transcript;
  delivery: Delivery;
  gaps: Gaps;
}

/** One meeting, for as long as this worker has it. */
export class Assignment {
  private readonly inOrder = createTurns();
  private readonly repliesAtEnd: string[] = [];
  private isOver = false;
  private onEnd = (): void => undefined;
  private readonly ended = new Promise<void>((resolve) => (this.onEnd = resolve));
  private onOutOfTime = (): void => undefined;
  private readonly outOfTime = new Promise<void>((resolve) => (this.onOutOfTime = resolve));
  private watch?: GapWatch;

  constructor(
    readonly meetingId: string,
    private readonly parts: WorkerParts,
  ) {}

  /** Resolves once the last words have been delivered. */
  async run(): Promise<void> {
    const { meetingId, parts } = this;
    const { cluster, chores, clock, captioner, delivery } = parts;
    const stops = [
      await cluster.listen(
        ordersChannel(meetingId),
        (order) => void chores.run('obey a server', () => this.obey(order as Order)),
      ),
      clock.repeat(STATUS_EVERY_MS, () => this.reportStatus()),
      clock.repeat(REFRESH_EVERY_MS, () => chores.run('refresh a meeting', () => this.refresh())),
    ];
    try {
      // Those of a worker that died in mid-sentence.
      delivery.drop(meetingId, null);
      const job = await this.refresh();
      if (job) await Promise.all([this.reportStatus(), catchUpHistory(meetingId, job.languages, parts)]);
      await this.ended;
    } finally {
      this.end();
      this.watch?.release();
      await Promise.race([captioner.release(meetingId), this.outOfTime]);
      await this.watch?.leave();
      await delivery.flush(meetingId);
      for (const stop of stops) stop();
      // Servers offer a live meeting again as soon as it has no status.
      if (this.repliesAtEnd.length === 0)
        await cluster.client.del(statusKey(cluster, meetingId)).catch(() => undefined);
      for (const replyTo of this.repliesAtEnd) void cluster.tell(replyTo, {} satisfies Reply);
    }
  }

  end(): void {
    this.isOver = true;
    this.onEnd();
  }

  /** Like `end`, for a worker that is stopping. What isn't written down in time is marked as a gap. */
  endSoon(): void {
    this.end();
    void lastWordsLimit().then(this.onOutOfTime);
  }

  note(hearing: Hearing): void {
    const { watch } = this;
    if (!watch) return;
    if (hasNewSpeaker(hearing, watch.speakerIds))
      void this.parts.chores.run('describe a speaker', () => this.refresh());
    watch.note(hearing);
  }

  private async obey(order: Order): Promise<void> {
    const { captioner } = this.parts;
    if (order.kind === 'refresh') {
      await this.refresh();
    } else if (order.kind === 'retranslate') {
      // After the refresh that brings the language that it lacks.
      await this.inOrder(this.meetingId, () => Promise.resolve());
      captioner.retranslate(order.line);
    } else if (order.kind === 'translate') {
      await this.translate(order.request, order.replyTo);
    } else {
      this.repliesAtEnd.push(order.replyTo);
      this.watch?.release({ isEnd: true });
      this.end();
    }
  }

  private async translate(request: TranslationRequest, replyTo: string): Promise<void> {
    const { cluster, clock, captioner } = this.parts;
    const tell = (reply: Reply) => cluster.tell(replyTo, reply).then(() => undefined);
    const stopTelling = clock.repeat(STATUS_EVERY_MS, () => tell({ isWorking: true }));
    const answer = captioner.translate(request, this.meetingId).then(
      (translation): Reply => ({ translation, isRefused: translation === undefined }),
      () => ({}),
    );
    // A worker that stops doesn't wait for its translator. The server asks the next one.
    const reply = await Promise.race([answer, this.ended.then(() => ({}))]);
    stopTelling();
    await tell(reply);
  }

  private refresh(): Promise<CaptionJob | undefined> {
    const { db, findMeeting, captioner, gaps } = this.parts;
    return this.inOrder(this.meetingId, async () => {
      const job = await describeJob(db, await findMeeting(this.meetingId), this.watch?.speakerIds);
      if (job) this.watch ??= new GapWatch(this.parts, gaps, job);
      else this.watch?.release({ isEnd: true });
      if (job && !this.isOver) captioner.follow(job);
      else this.end();
      return job;
    });
  }

  private async reportStatus(): Promise<void> {
    const { cluster, captioner } = this.parts;
    await cluster.client
      .set(statusKey(cluster, this.meetingId), captioner.statusOf(this.meetingId), 'PX', STATUS_LASTS_MS)
      // It fails only with the link, whose break is logged once.
      .catch(() => undefined);
  }
}
