import { holdsPair } from '@mvm/captions';
import type { ChatMessage, Meeting } from '@mvm/protocol';
import { SECOND_MS } from '../platform/clock.ts';
import type { Platform } from '../platform/platform.ts';
import { type Lanes, MAX_BACKLOG } from './lanes.ts';
import { type ChatStore, missingOf, type Stored } from './store.ts';
import type { TranslationParts } from './translations.ts';

export const CATCH_UP_EVERY_MS = 5 * SECOND_MS;
const LONGEST_PAUSE_MS = 120 * SECOND_MS;

/** What this server has found of one meeting. It only saves work, and holds while the same directions can be had. */
interface Findings {
  directions: string;
  /** Nothing up to this cursor lacks a translation. */
  settledUntil: number;
  /** By a message's position. The pause doubles, since it may be the text itself that breaks the translator. */
  retries: Map<number, { dueMs: number; pauseMs: number }>;
}

/** Finds in the store the translations that a restart, an absent translator or an added language has left missing. */
export class CatchUp {
  private readonly findings = new Map<string, Findings>();

  constructor(
    private readonly platform: Platform,
    private readonly parts: TranslationParts,
    private readonly store: ChatStore,
    private readonly lanes: Lanes,
  ) {
    const { bus, chores } = platform;
    chores.everyOnOneServer(CATCH_UP_EVERY_MS, 'catch up on chat translations', () => this.checkAll());
    bus.on('meeting.changed', (meeting, before) => {
      // Not awaited, as a long chat takes a while to read and this is the meeting's turn.
      if (meeting.languages.some((language) => !before.languages.includes(language)))
        void chores.run('translate chat into a new language', () => this.check(meeting));
    });
  }

  private async checkAll(): Promise<void> {
    const live = await this.parts.meetings.store.live();
    const liveIds = new Set(live.map(({ id }) => id));
    for (const id of this.findings.keys()) if (!liveIds.has(id)) this.findings.delete(id);
    for (const meeting of live) await this.check(meeting);
  }

  private async check({ id, languages }: Meeting): Promise<void> {
    const { captioner } = this.parts;
    if (!['ready', 'behind'].includes(captioner.statusOf(id))) return;
    const untranslated = captioner.untranslated(languages);
    const findings = this.findingsOf(id, JSON.stringify([languages, untranslated]));
    const isWaiting = (stored: Stored) => {
      const from = stored.message.language;
      return from && missingOf(stored, languages).some((to) => !holdsPair(untranslated, { from, to }));
    };

    const { bySender, cursor } = await this.store.latestOfEachSender(id, findings.settledUntil, MAX_BACKLOG);
    let settledUntil = cursor;
    for (const [senderId, latest] of bySender) {
      const waiting = latest.filter(isWaiting);
      settledUntil = Math.min(settledUntil, ...waiting.map((stored) => stored.cursor - 1));
      if (waiting.length === 0 || (await this.lanes.isBusy(senderId))) continue;
      for (const { message } of waiting) this.retryIfDue(message, findings);
    }
    findings.settledUntil = settledUntil;
  }

  private findingsOf(meetingId: string, directions: string): Findings {
    const known = this.findings.get(meetingId);
    const findings: Findings =
      known?.directions === directions ? known : { directions, settledUntil: 0, retries: new Map() };
    this.findings.set(meetingId, findings);
    return findings;
  }

  private retryIfDue(message: ChatMessage, { retries }: Findings): void {
    const nowMs = this.platform.clock.now();
    const { dueMs, pauseMs } = retries.get(message.position) ?? { dueMs: nowMs, pauseMs: CATCH_UP_EVERY_MS };
    if (dueMs > nowMs) return;
    retries.set(message.position, { dueMs: nowMs + pauseMs, pauseMs: Math.min(2 * pauseMs, LONGEST_PAUSE_MS) });
    this.lanes.add(message);
  }
}
