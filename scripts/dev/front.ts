import proxy from '@fastify/http-proxy';
import { Problem } from '@mvm/captions';
import { CALENDAR_PATH, PDF_VIEWER_PATH, ROUTES } from '@mvm/protocol';
import Fastify from 'fastify';
import { LOOPBACK } from '../../apps/server/src/media/livekit/config.ts';

const firstPart = (path: string) => path.split(/[/?]/)[1];
const SERVER_PATHS = new Set(
  [
    ...Object.values(ROUTES).map(({ path }) => path),
    PDF_VIEWER_PATH,
    CALENDAR_PATH,
    '/downloads',
    '/socket.io',
    '/rtc',
  ].map(firstPart),
);

/** Puts the server and Metro behind one address, since the web app talks only to its own origin. */
export async function openFront(ports: { front: number; server: number; metro: number }): Promise<void> {
  const getUpstream = ({ url }: { url: string }) =>
    SERVER_PATHS.has(firstPart(url)) ? `http://${LOOPBACK}:${ports.server}` : `http://localhost:${ports.metro}`;
  // Metro answers only once it has bundled, which can take minutes the first time.
  const replyOptions = { getUpstream, undici: { headersTimeout: 0 } };
  const front = Fastify();
  await front.register(proxy, { upstream: '', websocket: true, replyOptions });
  await front.listen({ host: LOOPBACK, port: ports.front }).catch(() => {
    throw new Problem(`Port ${ports.front} can't be opened. Choose another MVM_PORT; the app takes the next one up.`);
  });
}
