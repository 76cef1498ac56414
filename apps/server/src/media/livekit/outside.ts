import { EventEmitter } from 'node:events';
import { Problem } from '@mvm/captions';
import { RoomServiceClient, ServerError } from 'livekit-server-sdk';
import type { LiveKit, LiveKitAccess } from './livekit.ts';

const ANSWER_LIMIT_SECONDS = 5;

/** A LiveKit that the operator runs. It is tried once, so that a wrong address or key is refused at the start. */
export async function useOutsideLiveKit(access: LiveKitAccess): Promise<LiveKit> {
  const { url, apiKey, apiSecret } = access;
  try {
    await new RoomServiceClient(url, apiKey, apiSecret, { requestTimeout: ANSWER_LIMIT_SECONDS }).listRooms(['none']);
  } catch (error) {
    throw new Problem(
      error instanceof ServerError && error.status === 401
        ? `LiveKit at ${url} refuses the keys. Correct MVM_LIVEKIT_KEY and MVM_LIVEKIT_SECRET.`
        : `LiveKit doesn't answer at ${url}. Start it, or correct MVM_LIVEKIT_URL.`,
    );
  }
  return Object.assign(new EventEmitter<{ restarted: [] }>(), { access, stop: () => Promise.resolve() });
}
