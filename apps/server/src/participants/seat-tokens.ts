import { Refusal, RETENTION_MS } from '@mvm/protocol';
import type { Seat } from '../platform/callers.ts';
import { HOUR_MS, timestamp } from '../platform/clock.ts';
import type { Write } from '../platform/database/tables.ts';
import type { Platform } from '../platform/platform.ts';
import { hashToken, newToken } from '../platform/tokens.ts';
import type { ParticipantStore } from './store.ts';

/** How long a seat's token lasts without a connection. */
export const SEAT_TOKEN_MS = HOUR_MS;

/** Well under the number of parameters that one SQL statement takes. */
const RENEWAL_BATCH = 1000;

/** The tokens that tie a device to a participant. Expired ones are kept, so that a removal outlasts them. */
export class SeatTokens {
  constructor(
    private readonly platform: Platform,
    private readonly participants: ParticipantStore,
  ) {
    platform.bus.on('meeting.changed', async (meeting) => {
      if (meeting.state === 'ended') await this.keepForReading(meeting.id);
    });
    platform.bus.on('participant.changed', async ({ id, status }, before) => {
      if (before?.status === 'removed' && status !== 'removed') await this.revive(id);
    });
  }

  /** The token is good once `write` has run. */
  draw(participantId: string, sessionHash: string | null): { token: string; write: Write } {
    const token = newToken();
    const expiresAt = timestamp(this.platform.clock, SEAT_TOKEN_MS);
    const row = { tokenHash: hashToken(token), participantId, expiresAt, sessionHash };
    return { token, write: (db) => db.insertInto('seatTokens').values(row).execute() };
  }

  /** The seat of a token that is still good, or that belongs to someone who was removed. */
  find(token: string): Promise<Seat | undefined> {
    return this.findByHash(hashToken(token));
  }

  async findByHash(tokenHash: string): Promise<Seat | undefined> {
    const seat = await this.trace(tokenHash);
    return seat?.expired && seat.participant.status !== 'removed' ? undefined : seat;
  }

  /** The seat that a token was drawn for, whether or not it still opens it. */
  async trace(tokenHash: string): Promise<(Seat & { expired: boolean }) | undefined> {
    const row = await this.row(tokenHash);
    const participant = row && (await this.participants.find(row.participantId));
    if (!participant) return undefined;
    const expired = row.expiresAt <= timestamp(this.platform.clock);
    return { participant, tokenHash, sessionHash: row.sessionHash, expired };
  }

  async identify(token: string): Promise<Seat> {
    const seat = await this.find(token);
    if (!seat) throw new Refusal('unauthorized');
    if (seat.participant.status === 'removed') throw new Refusal('removed');
    return seat;
  }

  /** To the moment, whereas the records are deleted within the next minute. */
  async isRecordKept(meetingId: string): Promise<boolean> {
    const { db, clock } = this.platform;
    const meeting = await db.selectFrom('meetings').select('endedAt').where('id', '=', meetingId).executeTakeFirst();
    return !meeting?.endedAt || meeting.endedAt > timestamp(clock, -RETENTION_MS);
  }

  /** An expired token is not revoked: its holder may be in the call by a newer one. */
  async isRevoked(tokenHash: string): Promise<boolean> {
    return !(await this.row(tokenHash));
  }

  /** The host's seats that were taken under one sign-in. */
  takenIn(sessionHash: string): Promise<{ tokenHash: string; participantId: string; meetingId: string }[]> {
    return this.platform.db
      .selectFrom('seatTokens')
      .innerJoin('participants', 'participants.id', 'participantId')
      .select(['tokenHash', 'participantId', 'meetingId'])
      .where('sessionHash', '=', sessionHash)
      .execute();
  }

  async revoke(sessionHash: string, participantId: string): Promise<void> {
    await this.platform.db
      .deleteFrom('seatTokens')
      .where('sessionHash', '=', sessionHash)
      .where('participantId', '=', participantId)
      .execute();
  }

  /** Gives tokens their full life again. One with most of it left is passed over, which saves a write. */
  async renew(tokenHashes: string[]): Promise<void> {
    const { db, clock } = this.platform;
    for (let start = 0; start < tokenHashes.length; start += RENEWAL_BATCH) {
      await db
        .updateTable('seatTokens')
        .set({ expiresAt: timestamp(clock, SEAT_TOKEN_MS) })
        .where('tokenHash', 'in', tokenHashes.slice(start, start + RENEWAL_BATCH))
        .where('expiresAt', '<', timestamp(clock, 0.9 * SEAT_TOKEN_MS))
        .execute();
    }
  }

  private row(tokenHash: string) {
    return this.platform.db.selectFrom('seatTokens').selectAll().where('tokenHash', '=', tokenHash).executeTakeFirst();
  }

  /** Someone who is allowed back may have been out for longer than a token lasts. */
  private async revive(participantId: string): Promise<void> {
    const { db, clock } = this.platform;
    const expiresAt = timestamp(clock, SEAT_TOKEN_MS);
    await db.updateTable('seatTokens').set({ expiresAt }).where('participantId', '=', participantId).execute();
  }

  /** Those present at the end may read the transcript for as long as it is kept. */
  private async keepForReading(meetingId: string): Promise<void> {
    const { db, clock } = this.platform;
    const present = db
      .selectFrom('participants')
      .select('id')
      .where('meetingId', '=', meetingId)
      .where('status', '=', 'joined');
    await db
      .updateTable('seatTokens')
      .set({ expiresAt: timestamp(clock, RETENTION_MS) })
      .where('participantId', 'in', present)
      .where('expiresAt', '>', timestamp(clock))
      .execute();
  }
}
