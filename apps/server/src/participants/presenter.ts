import { isPresenter } from '@mvm/protocol';
import type { Meetings } from '../meetings/meetings.ts';
import { requireLive } from '../meetings/rules.ts';
import type { Api } from '../platform/api.ts';
import type { Roster } from './roster.ts';

/** The meeting names its one presenter. Roles and LiveKit's permissions follow from that. */
export function passControl({ event }: Api, meetings: Meetings, roster: Roster): void {
  event('presenter.set', 'host', async ({ meetingId }, { participantId }) => {
    const meeting = await meetings.get(meetingId);
    const chosen = await roster.getJoined(meetingId, participantId);
    requireLive(meeting);
    if (!isPresenter(meeting, chosen)) await meetings.setPresenter(meeting, chosen.id);
  });

  roster.onDeparture(async (participant) => {
    const meeting = await meetings.get(participant.meetingId);
    if (!isPresenter(meeting, participant)) return;
    // A host who leaves keeps control, but their file comes off the stage, since nobody else could take it off.
    if (participant.role === 'host' && !meeting.presentedFile) return;
    const host = await roster.store.findHost(meeting.id);
    await meetings.setPresenter(meeting, host?.id ?? null);
  });
}
