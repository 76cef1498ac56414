import type { Participant } from '@mvm/protocol';
import { MINUTE_MS } from '../platform/clock.ts';
import type { Platform } from '../platform/platform.ts';
import type { ParticipantStore } from './store.ts';

/** Rosters kept in memory for a while, or each guest of a crowd would read all those before from the database. */
export class RecentRosters {
  private readonly rosters = new Map<string, Map<string, Participant>>();

  constructor(
    { bus, chores, cluster }: Platform,
    private readonly store: ParticipantStore,
  ) {
    cluster.on('abandoned', (meetingId) => this.rosters.delete(meetingId)).on('gap', () => this.rosters.clear());
    bus.onEveryServer('meeting.rehearsed', ({ id }) => this.rosters.delete(id));
    chores.every(MINUTE_MS, 'forget rosters', () => {
      this.rosters.clear();
      return Promise.resolve();
    });
  }

  /** As `ParticipantStore.roster`. Called in the meeting's turn, like `note`. */
  async of(meetingId: string): Promise<Participant[]> {
    const roster =
      this.rosters.get(meetingId) ?? new Map((await this.store.roster(meetingId)).map((each) => [each.id, each]));
    this.rosters.set(meetingId, roster);
    return [...roster.values()];
  }

  note(participant: Participant, wasAdmitted: boolean): void {
    const roster = this.rosters.get(participant.meetingId);
    if (wasAdmitted || participant.status === 'waiting') roster?.set(participant.id, participant);
    else roster?.delete(participant.id);
  }
}
