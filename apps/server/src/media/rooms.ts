import { isDeepStrictEqual } from 'node:util';
import { EMPTY_MEETING_MS } from '@mvm/protocol';
import { RoomServiceClient, ServerError, TrackSource } from 'livekit-server-sdk';
import type { MeetingStore } from '../meetings/store.ts';
import type { SeatTokens } from '../participants/seat-tokens.ts';
import type { ParticipantStore } from '../participants/store.ts';
import { SECOND_MS } from '../platform/clock.ts';
import type { Platform } from '../platform/platform.ts';
import type { InTurn } from '../platform/turns.ts';
import { permissionFor } from './grant.ts';
import type { LiveKit } from './livekit/livekit.ts';

const API_TIMEOUT_SECONDS = 3;
const RECONCILE_MS = 15 * SECOND_MS;
/** An empty room outlasts an empty meeting, whose end is the backend's to decide. */
const EMPTY_ROOM_SECONDS = (2 * EMPTY_MEETING_MS) / SECOND_MS;

function ignoreNotFound(error: unknown): void {
  if (!(error instanceof ServerError && error.code === 'not_found')) throw error;
}

/** Keeps a LiveKit room for each live meeting, named by its id, in which people may do what the roster says. */
export class Rooms {
  private readonly service: RoomServiceClient;
  private readonly opening = new Map<string, Promise<unknown>>();
  private readonly toMute = new Map<string, Set<string>>();
  /** One check of a room at a time, so that an older verdict can't land after a newer one. */
  private readonly inOrder: InTurn;

  constructor(
    { bus, chores, cluster }: Platform,
    livekit: LiveKit,
    private readonly meetings: MeetingStore,
    private readonly participants: ParticipantStore,
    private readonly seatTokens: SeatTokens,
  ) {
    this.inOrder = cluster.turns('room');
    const { url, apiKey, apiSecret } = livekit.access;
    this.service = new RoomServiceClient(url, apiKey, apiSecret, { requestTimeout: API_TIMEOUT_SECONDS });

    bus.on('meeting.changed', async ({ id, state }, before) => {
      if (state === before.state) return;
      await (state === 'live' ? this.open(id) : this.close(id));
    });
    // These are not awaited, so that a slow LiveKit doesn't hold up the roster.
    bus.on('meeting.changed', ({ id, presenterParticipantId, listenersMuted }, before) => {
      if (presenterParticipantId !== before.presenterParticipantId || listenersMuted !== before.listenersMuted)
        void chores.run('change permissions', () => this.align(id));
    });
    bus.on('seat.revoked', ({ meetingId }) => void chores.run('evict', () => this.align(meetingId)));
    bus.on('participant.changed', (participant, before) => {
      const { id, meetingId, status } = participant;
      if (before?.status === 'joined' && status !== 'joined') void chores.run('evict', () => this.evict(meetingId, id));
      else if (participant.allowedToSpeak !== before?.allowedToSpeak)
        void chores.run('change permissions', () => this.align(meetingId));
    });
    bus.on('participant.muted', ({ id, meetingId }) => {
      void chores.run('mute', () => this.mute(meetingId, id).catch(ignoreNotFound));
    });

    // The timer mends what a failed call left behind, and catches whoever slipped in while being removed.
    chores.everyOnOneServer(RECONCILE_MS, 'reconcile rooms', () => this.reconcile());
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

  /** "Mute all" shares a few looks at the room. Asking for each by name waits seconds for everyone who only reads. */
  private async mute(room: string, identity: string): Promise<void> {
    const queued = this.toMute.get(room);
    if (queued) return void queued.add(identity);
    const identities = new Set([identity]);
    this.toMute.set(room, identities);
    await this.inOrder(room, async () => {
      this.toMute.delete(room);
      const people = (await this.service.listParticipants(room)).filter((person) => identities.has(person.identity));
      const mutings = people.flatMap((person) =>
        person.tracks
          .filter(({ source, muted }) => source === TrackSource.MICROPHONE && !muted)
          .map(({ sid }) => this.service.mutePublishedTrack(room, person.identity, sid, true).catch(ignoreNotFound)),
      );
      await Promise.all(mutings);
    });
  }

  /** LiveKit itself ends a track whose source is no longer permitted. The captioner, being unknown, is left alone. */
  private align(room: string): Promise<void> {
    return this.inOrder(room, async () => {
      const meeting = await this.meetings.find(room);
      if (meeting?.state !== 'live') return;
      // In a hall this takes a while, so those who are sending come first.
      const people = (await this.service.listParticipants(room)).sort((a, b) => b.tracks.length - a.tracks.length);
      for (const { identity, metadata: tokenHash, permission: held } of people) {
        const participant = await this.participants.find(identity);
        if (!participant) continue;
        const permission = permissionFor(meeting, participant);
        if (participant.status !== 'joined' || (await this.seatTokens.isRevoked(tokenHash))) {
          await this.evict(room, identity);
        } else if (!isDeepStrictEqual(held?.canPublishSources, permission.canPublishSources)) {
          await this.service.updateParticipant(room, identity, { permission }).catch(ignoreNotFound);
        }
      }
    });
  }

  /** Rooms that the database doesn't know are left alone. */
  private async reconcile(): Promise<void> {
    const names = new Set((await this.service.listRooms()).map(({ name }) => name));
    for (const { id } of await this.meetings.live()) if (!names.has(id)) await this.open(id);

    for (const name of names) {
      const meeting = await this.meetings.find(name);
      await (meeting && meeting.state !== 'live' ? this.close(name) : this.align(name));
    }
  }
}
