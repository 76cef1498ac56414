import { Refusal } from '@mvm/protocol';
import type { Api } from '../platform/api.ts';
import type { MediaAccess } from './access.ts';
import type { Rooms } from './rooms.ts';

export function mediaRoutes({ route }: Api, access: MediaAccess, rooms: Rooms): void {
  route('mediaToken', async ({ caller, request }) => {
    const token = await access.issueToken(caller);
    await rooms.open(caller.participant.meetingId).catch((err: unknown) => {
      request.log.error({ err }, 'LiveKit did not open a room');
      throw new Refusal('media_unavailable');
    });
    return { token };
  });
}
