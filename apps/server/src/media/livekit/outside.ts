import { EventEmitter } from 'node:events';
import { Problem } from '@mvm/captions';
import { ServerError } from 'livekit-server-sdk';
import { offeredIceServers } from './ice-servers.ts';
import type { LiveKit, LiveKitAccess } from './livekit.ts';

/** Where LiveKit sends clients when its settings name no STUN server. */
const DEFAULT_STUN = /\.(google|twilio)\.com\b/;

/** A LiveKit that the operator runs. It is tried once, so that a wrong address, key or setting is refused at the start. */
export async function useOutsideLiveKit(access: LiveKitAccess): Promise<LiveKit> {
  const { url } = access;
  const offered = await offeredIceServers(access).catch((error: unknown) => {
    throw new Problem(
      error instanceof ServerError && error.status === 401
        ? `LiveKit at ${url} refuses the keys. Correct MVM_LIVEKIT_KEY and MVM_LIVEKIT_SECRET.`
        : `LiveKit doesn't answer at ${url}. Start it, or correct MVM_LIVEKIT_URL.`,
    );
  });
  if (offered.some((address) => DEFAULT_STUN.test(address))) {
    throw new Problem(
      `LiveKit at ${url} would send everyone to Google's and Twilio's STUN servers. In its settings, give rtc.stun_servers its own address with port 3478. Nothing need answer there.`,
    );
  }
  return Object.assign(new EventEmitter<{ restarted: [] }>(), { access, stop: () => Promise.resolve() });
}
