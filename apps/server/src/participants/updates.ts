import type { CaptionStatus, Meeting, Participant } from '@mvm/protocol';
import type { Meetings } from '../meetings/meetings.ts';
import { timestamp } from '../platform/clock.ts';
import type { Platform } from '../platform/platform.ts';
import { AUDIENCE, drop, seatRoom, type SeatSocket, type Sockets } from '../platform/realtime/sockets.ts';
import type { Presence } from './presence.ts';
import { RecentRosters } from './recent-rosters.ts';
import { isAdmission, isPresent, withoutWaiting, type Roster } from './roster.ts';

interface Parts {
  meetings: Meetings;
  roster: Roster;
  presence: Presence;
  captionStatus: (meetingId: string) => CaptionStatus;
}

/** Keeps each connection's picture of its meeting true: a snapshot first, then every change that it may see. */
export function sendUpdates(platform: Platform, io: Sockets, parts: Parts): void {
  const { meetings, roster, presence, captionStatus } = parts;
  const { bus, chores, clock, inTurn } = platform;
  const rosters = new RecentRosters(platform, roster.store);
  /** By meeting, those whom the host has muted and whose device has not answered since. Its link may have been down. */
  const unansweredMutes = new Map<string, Set<string>>();

  async function visibleTo({ meetingId, role, status }: Participant): Promise<Participant[]> {
    if (status !== 'joined') return [];
    const everyone = await rosters.of(meetingId);
    return role === 'host' ? everyone : withoutWaiting(everyone);
  }

  async function snapshotFor(meeting: Meeting, self: Participant) {
    const declined = self.role === 'host' ? await roster.store.declined(meeting.id) : [];
    const people = { self, participants: await visibleTo(self), ...(declined.length > 0 && { declined }) };
    return { meeting, ...people, captionStatus: captionStatus(meeting.id) };
  }

  async function showMeeting(socket: SeatSocket, meeting: Meeting, self: Participant): Promise<void> {
    const snapshot = await snapshotFor(meeting, self);
    // A closed socket would never be taken out of a room that it joined now.
    if (!socket.connected) return;
    void socket.join(AUDIENCE.everyone(meeting.id));
    if (self.status === 'joined') void socket.join(AUDIENCE.joined(meeting.id));
    if (self.role === 'host') void socket.join(AUDIENCE.host(meeting.id));
    socket.emit('meeting.snapshot', snapshot);
  }

  async function welcome(socket: SeatSocket): Promise<void> {
    const meeting = await meetings.store.find(socket.data.meetingId);
    const known = await roster.store.find(socket.data.participantId);
    // Since the handshake, the meeting may have ended or the guest been removed. The next handshake says which.
    if (!meeting || meeting.state === 'ended' || !known || known.status === 'removed') {
      drop(socket);
      return;
    }
    const self = await roster.enter(meeting, known);
    await presence.attach(socket);
    const owesAnswer = () => unansweredMutes.get(meeting.id)?.has(self.id);
    if (owesAnswer()) socket.emit('participant.muted');
    socket.on('participant.update', () => {
      if (owesAnswer()) void bus.publish('mute.answered', meeting.id, self.id);
    });
    await showMeeting(socket, meeting, self);
  }

  io.on('connection', (socket) => {
    void chores.run('welcome a connection', () =>
      inTurn(socket.data.meetingId, () => welcome(socket)).catch((error: unknown) => {
        drop(socket);
        throw error;
      }),
    );
  });

  bus.on('participant.changed', (participant, before, wasEverAdmitted) => {
    const { id, meetingId } = participant;
    const audience = wasEverAdmitted && participant.status !== 'waiting' ? AUDIENCE.joined : AUDIENCE.host;
    const own = isAdmission(participant, before) ? [] : [seatRoom(id)];
    io.to([audience(meetingId), ...own]).emit('participant.update', participant);
  });
  bus.onEveryServer('participant.changed', (participant, _before, wasEverAdmitted) => {
    rosters.note(participant, wasEverAdmitted);
    if (!isPresent(participant)) presence.close(participant.id);
  });

  bus.on('participant.admitted', async (guest) => {
    const snapshot = await snapshotFor(await meetings.get(guest.meetingId), guest);
    io.to(seatRoom(guest.id)).emit('participant.update', guest);
    io.to(seatRoom(guest.id)).emit('meeting.snapshot', snapshot);
  });
  bus.onEveryServer('participant.admitted', ({ id, meetingId }) => {
    void presence.socketOf(id)?.join(AUDIENCE.joined(meetingId));
    // Later changes come from this server, whose view may differ from the snapshot's by a moment.
    presence.socketOf(id)?.emit('caption.status', captionStatus(meetingId));
  });

  bus.onEveryServer('meeting.rehearsed', ({ id }) => unansweredMutes.delete(id));
  bus.onEveryServer('mute.answered', (meetingId, id) => unansweredMutes.get(meetingId)?.delete(id));
  bus.onEveryServer('participant.muted', ({ id, meetingId, micOn }) => {
    if (!micOn) return;
    unansweredMutes.set(meetingId, (unansweredMutes.get(meetingId) ?? new Set<string>()).add(id));
    presence.socketOf(id)?.emit('participant.muted');
  });

  const announce = (meeting: Meeting) => io.to(AUDIENCE.everyone(meeting.id)).emit('meeting.update', meeting);

  bus.on('meeting.changed', (meeting, before) => {
    announce(meeting);
    const presenterId = meeting.presenterParticipantId;
    if (presenterId && presenterId !== before.presenterParticipantId) {
      io.to(AUDIENCE.joined(meeting.id)).emit('presenter.set', presenterId);
    }
  });
  bus.onEveryServer('meeting.changed', (meeting) => {
    if (meeting.state !== 'ended') return;
    presence.closeMeeting(meeting.id);
    unansweredMutes.delete(meeting.id);
  });

  // To those who were waiting for it, a deleted meeting is one that has ended.
  bus.on('meeting.deleted', (meeting) => announce({ ...meeting, state: 'ended', endedAt: timestamp(clock) }));
  bus.onEveryServer('meeting.deleted', ({ id }) => presence.closeMeeting(id));
}
