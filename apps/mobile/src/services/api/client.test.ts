import { once } from 'node:events';
import { createServer } from 'node:http';
import { text } from 'node:stream/consumers';
import { expect, it, onTestFinished, vi } from 'vitest';
import { request } from './client';

vi.mock('@/state/server', () => ({ currentServer: () => undefined }));

async function serverAnswering(status, body) {
  const seen = [];
  const http = createServer(async (incoming, reply) => {
    seen.push({ method: incoming.method, url: incoming.url, headers: incoming.headers, body: await text(incoming) });
    reply.writeHead(status).end(typeof body === 'object' ? JSON.stringify(body) : body);
  });
  await once(http.listen(0, '127.0.0.1'), 'listening');
  onTestFinished(() => void http.close());
  return { server: `http://127.0.0.1:${http.address().port}`, seen, http };
}

it('fills in the route’s path and query, and sends the token', async () => {
  const { server, seen } = await serverAnswering(200, { lines: [] });
  const reply = await request('captionHistory', { server, token: 'seat', params: { id: 'a/b' }, query: { after: 7 } });
  expect(reply).toEqual({ lines: [] });
  expect(seen).toMatchObject([{ url: '/meetings/a%2Fb/captions?after=7', headers: { authorization: 'Bearer seat' } }]);
});

it('sends no token and no content type unless it has them', async () => {
  const { server, seen } = await serverAnswering(204);
  await request('signOut', { server });
  expect(seen[0].headers).not.toHaveProperty('authorization');
  expect(seen[0].headers).not.toHaveProperty('content-type');
});

it.each([
  ['a refusal', 410, { code: 'meeting_ended', message: 'Meeting has ended' }, 'meeting_ended'],
  ['a proxy’s error page', 502, '<h1>Bad gateway</h1>', 'unreachable'],
  ['a Wi-Fi sign-in page', 200, '<h1>Welcome</h1>', 'unreachable'],
  ['a code that is not ours', 400, { code: 'constructor' }, 'unreachable'],
])('names the failure behind %s', async (_, status, body, code) => {
  const { server } = await serverAnswering(status, body);
  await expect(request('me', { server })).rejects.toMatchObject({ code, status });
});

it('tells a server that drops the connection from having no server', async () => {
  const { server, http } = await serverAnswering(200, {});
  http.on('connection', (socket) => socket.destroy());
  await expect(request('me', { server })).rejects.toMatchObject({ code: 'unreachable' });
  await expect(request('me', {})).rejects.toMatchObject({ code: 'no_server' });
});
