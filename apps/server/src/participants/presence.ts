import { RETRY_DELAYS_MS, type Participant } from '@mvm/protocol';
import { MINUTE_MS, SECOND_MS } from '../platform/clock.ts';
import type { Platform } from '../platform/platform.ts';
import { dismiss, type SeatSocket } from '../platform/realtime/sockets.ts';
import type { Roster } from './roster.ts';
import type { SeatTokens } from './seat-tokens.ts';

/** Time for a reload. Someone who waits loses nothing by being dropped early, since they return to the list. */
export const WAITING_GRACE_MS = 10 * SECOND_MS;
/** The client's whole retry schedule, and time for the tries themselves. */
export const JOINED_GRACE_MS = RETRY_DELAYS_MS.reduce<number>((sum, delay) => sum + delay, 10 * SECOND_MS);

const ABSENCE_CHECK_MS = 2 * SECOND_MS;
const RENEWAL_MS = 5 * MINUTE_MS;

interface Absence {
  meetingId: string;
  sinceMs: number;
}

/** Which connection holds each seat. Someone who stays without one has left. */
export class Presence {
  private readonly sockets = new Map<string, SeatSocket>();
  private readonly absences = new Map<string, Absence>();

  constructor(
    private readonly platform: Platform,
    private readonly roster: Roster,
    private readonly seatTokens: SeatTokens,
  ) {
    const { bus, chores } = platform;
    bus.on('server.started', async () => {
      for (const participant of await roster.store.presentAnywhere()) this.expect(participant);
    });
    chores.every(ABSENCE_CHECK_MS, 'notice absences', () => this.dropAbsent());
    chores.every(RENEWAL_MS, 'renew seat tokens', () =>
      seatTokens.renew([...this.sockets.values()].map(({ data }) => data.tokenHash)),
    );
  }

  socketOf(participantId: string): SeatSocket | undefined {
    return this.sockets.get(participantId);
  }

  /** Starts the wait for someone's connection. */
  expect({ id, meetingId }: Pick<Participant, 'id' | 'meetingId'>): void {
    if (!this.sockets.has(id)) this.absences.set(id, { meetingId, sinceMs: this.platform.clock.now() });
  }

  /** Gives the seat to this connection, taking it from an earlier one. */
  async attach(socket: SeatSocket): Promise<void> {
    const { participantId: id, meetingId, tokenHash } = socket.data;
    if (!socket.connected) {
      this.expect({ id, meetingId });
      return;
    }
    this.sockets.get(id)?.emit('seat.replaced');
    this.close(id);
    this.sockets.set(id, socket);
    socket.once('disconnect', () => {
      if (this.sockets.get(id) !== socket) return;
      this.sockets.delete(id);
      this.expect({ id, meetingId });
    });
    // A full disk must not keep anyone from coming back to the call.
    await this.platform.chores.run('renew a seat token', () => this.seatTokens.renew([tokenHash]));
  }

  /** Closes someone's connection, and waits for no other. */
  close(participantId: string): void {
    const socket = this.sockets.get(participantId);
    this.sockets.delete(participantId);
    this.absences.delete(participantId);
    if (socket) dismiss(socket);
  }

  closeMeeting(meetingId: string): void {
    for (const [id, { data }] of this.sockets) if (data.meetingId === meetingId) this.close(id);
    for (const [id, absence] of this.absences) if (absence.meetingId === meetingId) this.close(id);
  }

  private async dropAbsent(): Promise<void> {
    const { clock, inTurn } = this.platform;
    for (const [id, absence] of [...this.absences]) {
      const awayMs = clock.now() - absence.sinceMs;
      if (awayMs < WAITING_GRACE_MS) continue;
      await inTurn(absence.meetingId, async () => {
        const participant = await this.roster.store.find(id);
        // They may have come back while this waited for its turn.
        if (this.absences.get(id) !== absence) return;
        if (participant?.status === 'joined' && awayMs < JOINED_GRACE_MS) return;
        if (participant) await this.roster.leave(participant);
        this.absences.delete(id);
      });
    }
  }
}
