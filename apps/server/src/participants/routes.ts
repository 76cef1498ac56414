import type { Api } from '../platform/api.ts';
import type { ParticipantStore } from './store.ts';

export function participantRoutes({ route }: Api, participants: ParticipantStore): void {
  route('listParticipants', async ({ caller: { meetingId, until } }) =>
    (await participants.roster(meetingId)).filter(
      ({ status, joinedAt }) => status !== 'waiting' && (!until || joinedAt <= until),
    ),
  );
}
