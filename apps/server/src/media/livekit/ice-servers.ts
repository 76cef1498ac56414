import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { SignalResponse } from '@livekit/protocol';
import { AccessToken, RoomServiceClient } from 'livekit-server-sdk';
import WebSocket from 'ws';
import { SECOND_MS } from '../../platform/clock.ts';
import type { LiveKitAccess } from './livekit.ts';

const ANSWER_LIMIT_SECONDS = 5;

export async function joinReply({ url, apiKey, apiSecret }: LiveKitAccess, room: string) {
  const token = new AccessToken(apiKey, apiSecret, { identity: room });
  token.addGrant({ room, roomJoin: true });
  const socket = new WebSocket(`${url}/rtc?protocol=15&access_token=${await token.toJwt()}`);
  try {
    const signal = AbortSignal.timeout(ANSWER_LIMIT_SECONDS * SECOND_MS);
    const [data] = (await once(socket, 'message', { signal })) as [Buffer];
    const { message } = SignalResponse.fromBinary(data);
    if (message.case !== 'join') throw new Error('LiveKit let nobody join');
    return message.value;
  } finally {
    socket.on('error', () => undefined).terminate();
  }
}

/** The STUN and TURN addresses that a LiveKit sends its clients to. Only joining a room tells. */
export async function offeredIceServers(access: LiveKitAccess): Promise<string[]> {
  const { url, apiKey, apiSecret } = access;
  const rooms = new RoomServiceClient(url, apiKey, apiSecret, { requestTimeout: ANSWER_LIMIT_SECONDS });
  const { name } = await rooms.createRoom({ name: `check-${randomUUID()}` });
  try {
    return (await joinReply(access, name)).iceServers.flatMap(({ urls }) => urls);
  } finally {
    // An empty room also closes by itself.
    await rooms.deleteRoom(name).catch(() => undefined);
  }
}
