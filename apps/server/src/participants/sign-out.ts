import type { Platform } from '../platform/platform.ts';
import type { Presence } from './presence.ts';
import type { Roster } from './roster.ts';
import type { SeatTokens } from './seat-tokens.ts';

interface Parts {
  roster: Roster;
  seatTokens: SeatTokens;
  presence: Presence;
}

/** A host who signs out leaves the calls that they joined on that device. Their other devices carry on. */
export function leaveOnSignOut({ bus, inTurn }: Platform, { roster, seatTokens, presence }: Parts): void {
  bus.on('session.ended', async (sessionHash) => {
    for (const { tokenHash, participantId, meetingId } of await seatTokens.takenIn(sessionHash)) {
      await inTurn(meetingId, async () => {
        await seatTokens.revoke(sessionHash, participantId);
        await bus.publish('seat.revoked', meetingId);
        const socket = presence.socketOf(participantId);
        const host = await roster.store.find(participantId);
        if (!host || socket?.data.tokenHash !== tokenHash) return;
        await roster.leave(host);
      });
    }
  });
}
