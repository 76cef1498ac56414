import type { Meetings } from '../meetings/meetings.ts';
import { requireLanguage } from '../meetings/rules.ts';
import type { Api } from '../platform/api.ts';
import { passControl } from './presenter.ts';
import type { Roster } from './roster.ts';

export function participantEvents(api: Api, meetings: Meetings, roster: Roster): void {
  const { event } = api;
  event('participant.update', 'seated', async (self, changes) => {
    if (changes.captionLanguage) requireLanguage(await meetings.get(self.meetingId), changes.captionLanguage);
    await roster.update(self, changes);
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

  event('participant.mute', 'host', async ({ id: hostId, meetingId }, { participantId }) => {
    const chosen = participantId
      ? [await roster.getJoined(meetingId, participantId)]
      : (await roster.store.roster(meetingId)).filter(({ id, status }) => status === 'joined' && id !== hostId);
    for (const participant of chosen) await roster.mute(participant);
  });

  passControl(api, meetings, roster);
}
