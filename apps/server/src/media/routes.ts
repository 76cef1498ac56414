import { Refusal } from '@mvm/protocol';
import type { Api } from '../platform/api.ts';
import type { Platform } from '../platform/platform.ts';
import type { MediaAccess } from './access.ts';
import type { Rooms } from './rooms.ts';

export function mediaRoutes({ bus }: Platform, { route }: Api, access: MediaAccess, rooms: Rooms): void {
  route('mediaToken', async ({ caller, request }) => {
    const token = await access.issueToken(caller);
    await rooms.open(caller.participant.meetingId).catch((err: unknown) => {
      request.log.error({ err }, 'LiveKit did not open a room');
      throw new Refusal('media_unavailable');
    });
    await bus.publish('media.requested', caller.participant.meetingId);
    return { token };
  });
}
