import type { Meetings } from '../meetings/meetings.ts';
import type { Api } from '../platform/api.ts';
import { timestamp, type Clock } from '../platform/clock.ts';
import type { Roster } from './roster.ts';

/** Who asks to speak, and who may. Microphones and LiveKit's permissions follow from the records. */
export function giveTheFloor(clock: Clock, { event }: Api, meetings: Meetings, roster: Roster): void {
  event('hand.set', 'joined', (self, { raised }) =>
    roster.update(self, { handRaisedAt: raised ? (self.handRaisedAt ?? timestamp(clock)) : undefined }),
  );

  event('hand.lower', 'host', async ({ meetingId }, { participantId }) => {
    const chosen = participantId
      ? [await roster.getJoined(meetingId, participantId)]
      : await roster.store.roster(meetingId);
    for (const participant of chosen) await roster.update(participant, { handRaisedAt: undefined });
  });

  event('listeners.mute', 'host', async ({ meetingId }, { muted }) => {
    await meetings.muteListeners(await meetings.get(meetingId), muted);
  });

  event('listeners.allow', 'host', async ({ meetingId }, { participantId, allowed }) => {
    const meeting = await meetings.get(meetingId);
    const listener = await roster.getJoined(meetingId, participantId);
    const granted = { allowedToSpeak: meeting.listenersMuted, handRaisedAt: undefined };
    await roster.updateWithin(meeting, listener, allowed ? granted : { allowedToSpeak: undefined });
  });
}
