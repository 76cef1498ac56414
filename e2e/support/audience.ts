import { once } from 'node:events';
import type { APIRequestContext } from '@playwright/test';
import { io } from 'socket.io-client';

/** People with a seat and a socket, and no browser. Their connections end with the server. */
export async function seatAudience(request: APIRequestContext, code: string, names: string[]) {
  const people = [];
  for (const displayName of names) {
    const reply = await request.post('/meetings/join', { data: { code, displayName, captionLanguage: 'en' } });
    const { token, participant } = await reply.json();
    const options = { auth: { token }, transports: ['websocket'], reconnection: false, forceNew: true };
    const socket = io(new URL(reply.url()).origin, options);
    await once(socket, 'meeting.snapshot');
    people.push({ id: participant.id, socket });
  }
  return people;
}
