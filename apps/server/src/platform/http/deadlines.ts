import { REQUEST_TIMEOUT_MS } from '@mvm/protocol';
import type { FastifyInstance, FastifyRequest } from 'fastify';
import { MINUTE_MS } from '../clock.ts';

declare module 'fastify' {
  interface FastifyContextConfig {
    /** The route's requests may be slow to arrive. */
    takesItsTime?: boolean;
  }
}

/** Node has one limit for every request's arrival, so it must suit the slowest: 25 MB at 120 kbit/s. */
export const LONGEST_REQUEST_MS = 30 * MINUTE_MS;

/** By now the app has long given up. */
const PATIENCE_MS = 2 * REQUEST_TIMEOUT_MS;

/** Cuts the connection if the rest of the request doesn't come soon. */
export function expectPromptly({ raw }: FastifyRequest): void {
  if (raw.complete) return;
  const timer = setTimeout(() => raw.complete || raw.socket.destroy(), PATIENCE_MS).unref();
  raw.once('close', () => clearTimeout(timer));
}

/** Lets a transfer take its time, and cuts it once nothing moves. */
export function expectProgress({ raw }: FastifyRequest): void {
  raw.socket.setTimeout(PATIENCE_MS);
}

export function limitSlowRequests(app: FastifyInstance): void {
  app.addHook('onRequest', (request, _reply, done) => {
    const hasBody = 'content-length' in request.headers || 'transfer-encoding' in request.headers;
    if (hasBody && !request.routeOptions.config.takesItsTime) expectPromptly(request);
    done();
  });
}
