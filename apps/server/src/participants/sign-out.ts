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
    for (const seat of await seatTokens.takenIn(sessionHash)) {
      await inTurn(seat.meetingId, () => seatTokens.revoke(sessionHash, seat.participantId));
      await bus.publish('seat.revoked', seat);
    }
  });

  bus.onEveryServer('seat.revoked', async ({ meetingId, participantId, tokenHash }) => {
    const isConnectedHere = () => presence.socketOf(participantId)?.data.tokenHash === tokenHash;
    if (!isConnectedHere()) return;
    await inTurn(meetingId, async () => {
      const host = await roster.store.find(participantId);
      if (host && isConnectedHere()) await roster.leave(host);
    });
  });
}
