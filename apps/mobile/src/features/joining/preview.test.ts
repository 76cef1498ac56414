import { once } from 'node:events';
import { createServer } from 'node:http';
import { expect, onTestFinished, test, vi } from 'vitest';
import { seatTokenOf } from '@/features/call/services/seat-tokens';
import { useSessionStore } from '@/state/session';
import { previewMeeting } from './preview';

vi.mock('@/state/server', () => ({ currentServer: () => undefined }));
vi.mock('@/services/storage', async () => ({
  secureStorage: (await import('@/services/storage/key-value-store')).memoryStore(),
}));

const CODE = 'ABCDEFGHJ';

/** A server that serves one bearer, and takes all others for guessers. This device holds three of its tokens. */
async function serving(bearer) {
  const shown = [];
  const http = createServer(({ headers }, reply) => {
    const token = headers.authorization?.replace('Bearer ', '');
    shown.push(token);
    if (token === bearer) reply.end(JSON.stringify({ code: CODE }));
    else reply.writeHead(429).end(JSON.stringify({ code: 'rate_limited' }));
  });
  await once(http.listen(0, '127.0.0.1'), 'listening');
  onTestFinished(() => void http.close());
  const server = `http://127.0.0.1:${http.address().port}`;
  await seatTokenOf(server, CODE).write('seat');
  await seatTokenOf(server, CODE, 'projector').write('projector');
  useSessionStore.setState({ session: { server, token: 'account' } });
  return { server, shown };
}

test('a preview is one request with no token', async () => {
  const { server, shown } = await serving(undefined);
  expect([await previewMeeting(server, CODE), shown]).toEqual([{ code: CODE }, [undefined]]);
});

test.each(['seat', 'projector', 'account'])('in a lockout, the %s still gets its preview', async (bearer) => {
  const { server } = await serving(bearer);
  expect(await previewMeeting(server, CODE)).toEqual({ code: CODE });
});

test('a lockout draws out no token of another server’s or another meeting’s', async () => {
  const [first] = [await serving('nobody'), await serving('nobody')];
  await expect(previewMeeting(first.server, 'JHGFEDCBA')).rejects.toMatchObject({ code: 'rate_limited' });
  expect(first.shown).toEqual([undefined]);
});
