import type { Meetings } from '../meetings/meetings.ts';
import { requireLanguage } from '../meetings/rules.ts';
import type { Api } from '../platform/api.ts';
import type { Clock } from '../platform/clock.ts';
import { giveTheFloor } from './floor.ts';
import { passControl } from './presenter.ts';
import type { Roster } from './roster.ts';

export function participantEvents(clock: Clock, api: Api, meetings: Meetings, roster: Roster): void {
  const { event } = api;
  event('participant.update', 'seated', async (self, changes) => {
    const meeting = await meetings.get(self.meetingId);
    if (changes.captionLanguage) requireLanguage(meeting, changes.captionLanguage);
    await roster.updateWithin(meeting, self, changes);
  });

  event('participant.leave', 'seated', (self) => roster.leave(self));

  event('participant.admit', 'host', async (host, { participantId }) => {
    await roster.admit(await meetings.get(host.meetingId), participantId);
  });

  event('participant.remove', 'host', async ({ meetingId }, { participantId }) => {
    await roster.remove(meetingId, participantId);
    // A guest has no account, and could come back under a new name. So newcomers wait until the host says otherwise.
    const meeting = await meetings.get(meetingId);
    if (meeting.autoAdmit) await meetings.edit(meeting, { autoAdmit: false });
  });

  event('participant.restore', 'host', ({ meetingId }, { participantId }) =>
    roster.allowBack(meetingId, participantId),
  );

  event('participant.mute', 'host', async ({ id: hostId, meetingId }, { participantId }) => {
    const chosen = participantId
      ? [await roster.getJoined(meetingId, participantId)]
      : (await roster.store.roster(meetingId)).filter(({ id, status }) => status === 'joined' && id !== hostId);
    for (const participant of chosen) await roster.mute(participant);
  });

  giveTheFloor(clock, api, meetings, roster);
  passControl(api, meetings, roster);
}
