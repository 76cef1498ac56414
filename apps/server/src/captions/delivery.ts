import { setTimeout as sleep } from 'node:timers/promises';
import type { CaptionLine, ServerEvents } from '@mvm/protocol';
import { SECOND_MS } from '../platform/clock.ts';
import { scrubDeleted } from '../platform/database/database.ts';
import type { Core } from '../platform/platform.ts';
import { asRefusal } from '../platform/refusals.ts';
import { createTurns, type InTurn } from '../platform/turns.ts';
import { isOutdated } from './revisions.ts';
import type { Transcript } from './transcript.ts';

/** A line waits about this many seconds for a database or Valkey that is restarting. */
const STORE_TRIES = 30;

export interface Viewers {
  emit<Name extends keyof ServerEvents>(name: Name, ...details: Parameters<ServerEvents[Name]>): unknown;
}

/** Takes lines to a meeting's viewers, in order. A final one is stored first, so whoever comes later finds it. */
export class Delivery {
  private readonly inOrder = createTurns();
  /** Not the meeting's own turn, since lines must be stored while its ending holds that. */
  private readonly inTurn: InTurn;

  constructor(
    private readonly core: Core,
    private readonly transcript: Transcript,
    private readonly viewersOf: (meetingId: string) => Viewers,
  ) {
    this.inTurn = core.cluster.turns('transcript');
  }

  send(line: CaptionLine): void {
    const { meetingId, isFinal } = line;
    this.enqueue(meetingId, () =>
      isFinal ? this.sendFinal(line) : this.viewersOf(meetingId).emit('caption.partial', line),
    );
  }

  drop(meetingId: string, lineId: string | null): void {
    this.enqueue(meetingId, () => this.viewersOf(meetingId).emit('caption.drop', lineId));
  }

  /** Resolves once the lines in hand are stored and sent. */
  flush(meetingId: string): Promise<void> {
    return this.inOrder(meetingId, () => Promise.resolve());
  }

  /** Replaces a line with what `change` makes of it, if anything. Resolves once the earlier words are gone from the disk. */
  async revise(
    meetingId: string,
    lineId: string,
    change: (stored: CaptionLine | undefined) => CaptionLine | undefined,
  ): Promise<CaptionLine | undefined> {
    await this.flush(meetingId);
    return this.inTurn(meetingId, async () => {
      const found = await this.transcript.lookUp(meetingId, lineId);
      const line = change(found?.stored);
      if (!found || !line) return undefined;
      await this.transcript.put(line, found.cursor);
      this.viewersOf(meetingId).emit('caption.final', line, found.cursor);
      await scrubDeleted(this.core.db);
      return line;
    });
  }

  private enqueue(meetingId: string, task: () => unknown): void {
    void this.core.chores.run('deliver a caption', () => this.inOrder(meetingId, () => Promise.resolve(task())));
  }

  private async sendFinal(line: CaptionLine, triesLeft = STORE_TRIES): Promise<void> {
    try {
      await this.inTurn(line.meetingId, () => this.storeAndSend(line));
    } catch (error) {
      if (triesLeft === 1) throw error;
      await sleep(SECOND_MS);
      await this.sendFinal(line, triesLeft - 1);
    }
  }

  private async storeAndSend(line: CaptionLine): Promise<void> {
    const found = await this.transcript.lookUp(line.meetingId, line.id);
    if (!found || isOutdated(line, found.stored)) return;
    await this.transcript.put(line, found.cursor).catch((error: unknown) => {
      // Captions go on when the disk is full.
      if (asRefusal(error, this.core.log).code !== 'storage_full') throw error;
    });
    this.viewersOf(line.meetingId).emit('caption.final', line, found.cursor);
  }
}
