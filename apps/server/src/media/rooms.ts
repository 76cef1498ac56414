import { EMPTY_MEETING_MS } from '@mvm/protocol';
import { RoomServiceClient, ServerError } from 'livekit-server-sdk';
import type { MeetingStore } from '../meetings/store.ts';
import type { ParticipantStore } from '../participants/store.ts';
import { SECOND_MS } from '../platform/clock.ts';
import type { Platform } from '../platform/platform.ts';
import type { LiveKit } from './livekit/livekit.ts';

const API_TIMEOUT_SECONDS = 3;
const RECONCILE_MS = 15 * SECOND_MS;
/** An empty room outlasts an empty meeting, whose end is the backend's to decide. */
const EMPTY_ROOM_SECONDS = (2 * EMPTY_MEETING_MS) / SECOND_MS;

function ignoreNotFound(error: unknown): void {
  if (!(error instanceof ServerError && error.code === 'not_found')) throw error;
}

/** Keeps a LiveKit room for each live meeting, named by its id, with nobody in it who has left or been removed. */
export class Rooms {
  private readonly service: RoomServiceClient;
  private readonly opening = new Map<string, Promise<unknown>>();

  constructor(
    { bus, chores }: Platform,
    livekit: LiveKit,
    private readonly meetings: MeetingStore,
    private readonly participants: ParticipantStore,
  ) {
    const { url, apiKey, apiSecret } = livekit.access;
    this.service = new RoomServiceClient(url, apiKey, apiSecret, { requestTimeout: API_TIMEOUT_SECONDS });

    bus.on('meeting.changed', async ({ id, state }, before) => {
      if (state === before.state) return;
      await (state === 'live' ? this.open(id) : this.close(id));
    });
    bus.on('participant.changed', ({ id, meetingId, status }, before) => {
      // Not awaited, so that a slow LiveKit doesn't hold up the roster.
      if (before?.status === 'joined' && status !== 'joined') void chores.run('evict', () => this.evict(meetingId, id));
    });

    // The timer mends what a failed call left behind, and catches whoever slipped in while being removed.
    chores.every(RECONCILE_MS, 'reconcile rooms', () => this.reconcile());
    const onRestart = () => void chores.run('reopen rooms', () => this.reconcile());
    livekit.on('restarted', onRestart);
    bus.on('server.stopping', () => livekit.off('restarted', onRestart));
  }

  /** Creates the room if it is not there. A crowd that asks at once shares one call. */
  async open(name: string): Promise<void> {
    const opening =
      this.opening.get(name) ??
      this.service
        .createRoom({ name, emptyTimeout: EMPTY_ROOM_SECONDS, departureTimeout: EMPTY_ROOM_SECONDS })
        .finally(() => this.opening.delete(name));
    this.opening.set(name, opening);
    await opening;
  }

  private async close(name: string): Promise<void> {
    await this.service.deleteRoom(name).catch(ignoreNotFound);
  }

  private async evict(room: string, identity: string): Promise<void> {
    await this.service.removeParticipant(room, identity).catch(ignoreNotFound);
  }

  /** Rooms and identities that the database doesn't know, such as the captioner's, are left alone. */
  private async reconcile(): Promise<void> {
    const names = new Set((await this.service.listRooms()).map(({ name }) => name));
    for (const { id } of await this.meetings.live()) if (!names.has(id)) await this.open(id);

    for (const name of names) {
      const meeting = await this.meetings.find(name);
      if (meeting?.state === 'ended') await this.close(name);
      if (meeting?.state !== 'live') continue;
      for (const { identity } of await this.service.listParticipants(name)) {
        const participant = await this.participants.find(identity);
        if (participant && participant.status !== 'joined') await this.evict(name, identity);
      }
    }
  }
}
