import { isPresenter, RETRY_DELAYS_MS, type Participant } from '@mvm/protocol';
import type { MeetingStore } from '../meetings/store.ts';
import { MINUTE_MS, SECOND_MS, timestamp } from '../platform/clock.ts';
import type { Platform } from '../platform/platform.ts';
import { dismiss, drop, seatRoom, type SeatSocket } from '../platform/realtime/sockets.ts';
import type { Roster } from './roster.ts';
import type { SeatTokens } from './seat-tokens.ts';

/** Time for a reload. Someone who waits loses nothing by being dropped early, since they return to the list. */
export const WAITING_GRACE_MS = 10 * SECOND_MS;
/** The client's whole retry schedule, and time for the tries themselves. */
export const JOINED_GRACE_MS = RETRY_DELAYS_MS.reduce<number>((sum, delay) => sum + delay, 10 * SECOND_MS);

/** Everyone is waiting for the presenter, and so is told early. A quick reconnection passes unremarked. */
export const AWAY_MS = 3 * SECOND_MS;

const ABSENCE_CHECK_MS = 2 * SECOND_MS;
/** Finds those whose server has died or restarted, and who never came back. */
export const ROLL_CALL_MS = 15 * SECOND_MS;
const RENEWAL_MS = 5 * MINUTE_MS;

interface Absence {
  meetingId: string;
  sinceMs: number;
}

/** Which of this server's connections holds each seat. Someone who stays without one on any server has left. */
export class Presence {
  private readonly sockets = new Map<string, SeatSocket>();
  private readonly absences = new Map<string, Absence>();

  constructor(
    private readonly platform: Platform,
    private readonly meetings: MeetingStore,
    private readonly roster: Roster,
    private readonly seatTokens: SeatTokens,
  ) {
    const { bus, chores, cluster } = platform;
    bus.onEveryServer('seat.taken', (id) => {
      this.sockets.get(id)?.emit('seat.replaced');
      this.close(id);
    });
    bus.onEveryServer('seats.sought', async (id) => {
      if (!id || this.sockets.has(id)) await bus.publish('seats.held', id ? [id] : [...this.sockets.keys()]);
    });
    bus.onEveryServer('seats.held', (ids) => ids.forEach((id) => this.absences.delete(id)));

    // A client that comes back catches up by itself.
    cluster.on('abandoned', (meetingId) => {
      for (const socket of this.sockets.values()) if (socket.data.meetingId === meetingId) drop(socket);
    });
    cluster.on('gap', () => {
      this.sockets.forEach(drop);
      this.absences.clear();
    });

    bus.on('server.started', () => this.callRoll());
    chores.everyOnOneServer(ROLL_CALL_MS, 'call the roll', () => this.callRoll());
    chores.every(ABSENCE_CHECK_MS, 'notice absences', () => this.dropAbsent());
    chores.every(RENEWAL_MS, 'renew seat tokens', () =>
      seatTokens.renew([...this.sockets.values()].map(({ data }) => data.tokenHash)),
    );
  }

  socketOf(participantId: string): SeatSocket | undefined {
    return this.sockets.get(participantId);
  }

  /** Starts the wait for someone's connection afresh, unless they have one. */
  async expect({ id, meetingId }: Pick<Participant, 'id' | 'meetingId'>): Promise<void> {
    this.absences.delete(id);
    this.noteAbsence(id, meetingId);
    await this.platform.bus.publish('seats.sought', id);
  }

  /** Gives the seat to this connection, taking it from an earlier one. */
  async attach(socket: SeatSocket): Promise<void> {
    const { participantId: id, meetingId, tokenHash } = socket.data;
    if (socket.connected) await this.platform.bus.publish('seat.taken', id);
    if (!socket.connected) {
      await this.expect({ id, meetingId });
      return;
    }
    this.sockets.set(id, socket);
    this.absences.delete(id);
    void socket.join(seatRoom(id));
    socket.once('disconnect', () => {
      if (this.sockets.get(id) !== socket) return;
      this.sockets.delete(id);
      this.noteAbsence(id, meetingId);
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

  private noteAbsence(id: string, meetingId: string): void {
    if (this.sockets.has(id) || this.absences.has(id)) return;
    this.absences.set(id, { meetingId, sinceMs: this.platform.clock.now() });
  }

  private async callRoll(): Promise<void> {
    for (const { id, meetingId } of await this.roster.store.presentAnywhere()) this.noteAbsence(id, meetingId);
    await this.platform.bus.publish('seats.sought');
  }

  private async dropAbsent(): Promise<void> {
    const { clock, inTurn } = this.platform;
    for (const [id, absence] of [...this.absences]) {
      const awayMs = clock.now() - absence.sinceMs;
      if (awayMs < AWAY_MS) continue;
      await inTurn(absence.meetingId, async () => {
        const participant = await this.roster.store.find(id);
        const meeting = await this.meetings.find(absence.meetingId);
        // They may have come back while this waited for its turn.
        if (this.absences.get(id) !== absence) return;
        if (awayMs < (participant?.status === 'joined' ? JOINED_GRACE_MS : WAITING_GRACE_MS)) {
          // Only the presenter, or a hall that lost its network would tell each of its people about all the others.
          const presents =
            participant?.status === 'joined' && meeting?.state === 'live' && isPresenter(meeting, participant);
          if (presents) await this.roster.update(participant, { away: true });
          return;
        }
        // Those who were there at the end stay so, even if this server missed the end.
        if (participant && meeting?.state !== 'ended')
          await this.roster.giveUpOn(participant, timestamp(clock, absence.sinceMs - clock.now()));
        this.absences.delete(id);
      });
    }
  }
}
