import { once } from 'node:events';
import http, { type IncomingMessage, type RequestListener } from 'node:http';
import https from 'node:https';
import { text } from 'node:stream/consumers';
import { LOOPBACK } from '../../media/livekit/config.ts';
import { ALIVE } from '../../monitoring/health.ts';
import { EVERY_INTERFACE } from '../../platform/network.ts';
import type { Reach } from '../reach.ts';

export const ANSWER_LIMIT_MS = 5000;

/** Nothing secret is sent, and the certificate has a check of its own. */
export async function askHealth(origin: string): Promise<{ status?: number; isOurs: boolean }> {
  const options = { rejectUnauthorized: false, agent: false, signal: AbortSignal.timeout(ANSWER_LIMIT_MS) };
  const reply = await new Promise<IncomingMessage>((resolve, reject) => {
    (origin.startsWith('https:') ? https : http).get(`${origin}/healthz`, options, resolve).on('error', reject);
  });
  return { status: reply.statusCode, isOurs: (await text(reply)) === JSON.stringify(ALIVE) };
}

export async function isServing({ host, port, tls }: Reach): Promise<boolean> {
  if (port === 0) return false;
  const origin = `${tls ? 'https' : 'http'}://${host === EVERY_INTERFACE ? LOOPBACK : host}:${port}`;
  return (await askHealth(origin).catch(() => undefined))?.isOurs ?? false;
}

/** Answers in the server's place as alive, though never as ready. Resolves to a function that closes it. */
export async function openStandIn({ host, port, tls }: Reach): Promise<() => void> {
  const answer: RequestListener = ({ url }, reply) =>
    url === '/healthz' ? reply.end(JSON.stringify(ALIVE)) : reply.writeHead(503).end();
  const server = tls ? https.createServer(tls, answer) : http.createServer(answer);
  await once(server.listen(port, host), 'listening');
  return () => server.close().closeAllConnections();
}
