import { setImmediate as nextTurn, setTimeout as sleep } from 'node:timers/promises';
import type { Addition } from '@mvm/captions';
import type { CaptionLine, ServerEvents } from '@mvm/protocol';
import { SECOND_MS } from '../platform/clock.ts';
import { scrubDeleted } from '../platform/database/database.ts';
import type { Core } from '../platform/platform.ts';
import { asRefusal } from '../platform/refusals.ts';
import { createTurns, type InTurn } from '../platform/turns.ts';
import type { Captioner } from './captioner/captioner.ts';
import { isNewTo, standingAlone, withAdditions } from './extensions.ts';
import { isOutdated, isRevised } from './revisions.ts';
import type { Transcript } from './transcript.ts';

/** A line waits about this many seconds for a database or Valkey that is restarting. */
const STORE_TRIES = 30;

/** 400 lines a second are about 1 Mbit/s to each viewer, whose pings and new captions must pass among them. */
export const AMENDED_AT_ONCE = 20;
const AMENDING_PAUSE_MS = 50;

/** Gives a stored line's next version, or nothing to leave it be. */
type Amend = (stored: CaptionLine) => CaptionLine | undefined;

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
    private readonly captioner: Pick<Captioner, 'retranslate'>,
    private readonly viewersOf: (meetingId: string) => Viewers,
  ) {
    this.inTurn = core.cluster.turns('transcript');
  }

  send(line: CaptionLine, addition?: Addition): void {
    const { meetingId, isFinal } = line;
    this.enqueue(meetingId, () =>
      isFinal ? this.sendFinal(line, addition) : this.viewersOf(meetingId).emit('caption.partial', line),
    );
  }

  drop(meetingId: string, lineId: string | null): void {
    this.enqueue(meetingId, () => this.viewersOf(meetingId).emit('caption.drop', lineId));
  }

  /** Resolves once the lines in hand are stored and sent. */
  flush(meetingId: string): Promise<void> {
    return this.inOrder(meetingId, () => Promise.resolve());
  }

  /** Stores the lines that `change` makes of one, and has them translated. Resolves once the earlier words are gone from the disk. */
  async revise(
    meetingId: string,
    lineId: string,
    change: (stored: CaptionLine | undefined) => CaptionLine[] | Promise<CaptionLine[]>,
  ): Promise<void> {
    await this.flush(meetingId);
    await this.inTurn(meetingId, async () => {
      const lines = await change((await this.transcript.lookUp(meetingId, lineId))?.stored);
      for (const line of lines) {
        const found = await this.transcript.lookUp(meetingId, line.id);
        if (!found) return;
        await this.transcript.put(line, found.cursor);
        this.viewersOf(meetingId).emit('caption.final', line, found.cursor);
        if (!line.withdrawn) this.captioner.retranslate(line);
      }
      if (lines.length > 0) await scrubDeleted(this.core.db);
    });
  }

  /** Changes any number of stored lines in the background, a few at a time. What is said meanwhile goes in between. */
  amendGradually(meetingId: string, lineIds: string[], amend: Amend): void {
    const { chores } = this.core;
    void chores.run('amend earlier captions', async () => {
      for (let at = 0; at < lineIds.length && !chores.isStopping; at += AMENDED_AT_ONCE) {
        if (at > 0) await sleep(AMENDING_PAUSE_MS);
        const some = lineIds.slice(at, at + AMENDED_AT_ONCE);
        const isKept = await this.inOrder(meetingId, () =>
          this.inTurn(meetingId, () => this.amendAll(meetingId, some, amend)),
        );
        if (!isKept) return;
      }
    });
  }

  /** False if the meeting has been deleted. */
  private async amendAll(meetingId: string, lineIds: string[], amend: Amend): Promise<boolean> {
    const versions: [line: CaptionLine, cursor: number][] = [];
    for (const id of lineIds) {
      const found = await this.transcript.lookUp(meetingId, id);
      if (!found) return false;
      const line = found.stored && amend(found.stored);
      if (line) versions.push([line, found.cursor]);
    }
    await this.transcript.replaceAll(versions);
    for (const version of versions) {
      this.viewersOf(meetingId).emit('caption.final', ...version);
      // Each goes to every viewer.
      await nextTurn();
    }
    return true;
  }

  private enqueue(meetingId: string, task: () => unknown): void {
    void this.core.chores.run('deliver a caption', () => this.inOrder(meetingId, () => Promise.resolve(task())));
  }

  private async sendFinal(line: CaptionLine, addition?: Addition, triesLeft = STORE_TRIES): Promise<void> {
    try {
      await this.inTurn(line.meetingId, () => this.takeFinal(line, addition));
    } catch (error) {
      if (triesLeft === 1) throw error;
      await sleep(SECOND_MS);
      await this.sendFinal(line, addition, triesLeft - 1);
    }
  }

  /** The pipeline isn't told of revisions, so only here, in turn with them, is it known which came first. */
  private async takeFinal(version: CaptionLine, addition?: Addition): Promise<void> {
    const found = await this.transcript.lookUp(version.meetingId, version.id);
    if (!found) return;
    const { stored, cursor } = found;
    if (!addition || !isNewTo(stored, addition)) {
      if (!isOutdated(version, stored)) await this.storeAndSend(withAdditions(version, stored), cursor);
    } else if (isRevised(stored)) {
      await this.storeOnce(standingAlone(version, addition));
    } else {
      await this.storeAndSend(withAdditions(version, stored, addition), cursor);
      this.viewersOf(version.meetingId).emit('caption.drop', addition.id);
    }
  }

  private async storeOnce(line: CaptionLine): Promise<void> {
    const found = await this.transcript.lookUp(line.meetingId, line.id);
    if (!found || found.stored) return;
    await this.storeAndSend(line, found.cursor);
    this.captioner.retranslate(line);
  }

  private async storeAndSend(line: CaptionLine, cursor: number): Promise<void> {
    await this.transcript.put(line, cursor).catch((error: unknown) => {
      // Captions go on when the disk is full.
      if (asRefusal(error, this.core.log).code !== 'storage_full') throw error;
    });
    this.viewersOf(line.meetingId).emit('caption.final', line, cursor);
  }
}
