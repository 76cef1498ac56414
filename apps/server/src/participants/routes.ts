import type { Api } from '../platform/api.ts';
import { withoutWaiting } from './roster.ts';
import type { ParticipantStore } from './store.ts';

export function participantRoutes({ route }: Api, participants: ParticipantStore): void {
  route('listParticipants', async ({ caller: { meetingId, until } }) =>
    withoutWaiting(await participants.roster(meetingId)).filter(({ joinedAt }) => !until || joinedAt <= until),
  );
}
