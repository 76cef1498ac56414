import { Refusal } from '@mvm/protocol';
import type { ParticipantStore } from '../participants/store.ts';
import type { Api } from '../platform/api.ts';
import type { Transcript } from './transcript.ts';

export function captionRoutes({ route }: Api, transcript: Transcript, participants: ParticipantStore): void {
  route('captionHistory', async ({ caller: { participant }, query }) => {
    const { admittedAt, leftAt } = await participants.attendance(participant.id);
    if (!admittedAt) throw new Refusal('forbidden');
    return transcript.page(participant.meetingId, query.after, leftAt);
  });
}
