import proxy from '@fastify/http-proxy';
import { Refusal } from '@mvm/protocol';
import type { FastifyInstance, FastifyRequest } from 'fastify';
import { bearerToken } from '../platform/http/route.ts';
import type { MediaAccess } from './access.ts';

/** The signalling paths under `/rtc`, of both versions of LiveKit's protocol. Nothing else of LiveKit is reachable. */
const PATHS = ['/', '/validate', '/v1', '/v1/validate'];
/** Ample for a session description with every track of a large meeting. */
const MAX_MESSAGE_BYTES = 2 * 1024 * 1024;

/** Browsers put the token in the query, and LiveKit's native SDKs in a header. From here on it is in the query. */
function queryOf(request: Pick<FastifyRequest, 'url' | 'headers'>): URLSearchParams {
  const query = new URL(request.url, 'http://localhost').searchParams;
  const bearer = bearerToken(request);
  if (bearer && !query.has('access_token')) query.set('access_token', bearer);
  return query;
}

/** LiveKit must see the very token that was judged here. */
const FORWARDING = {
  // The query goes on as it was read, so that no difference between parsers can show LiveKit another.
  queryString: (_search: unknown, _url: string, request: Pick<FastifyRequest, 'url' | 'headers'>) =>
    queryOf(request).toString(),
  // No header goes on: to LiveKit, `Authorization` outranks the query.
  rewriteRequestHeaders: () => ({}),
};

/** Passes media signalling to LiveKit, for those who are in the call at this moment. */
export async function signallingGate(app: FastifyInstance, livekitUrl: string, access: MediaAccess): Promise<void> {
  await app.register(proxy, {
    upstream: livekitUrl,
    prefix: '/rtc',
    rewritePrefix: '/rtc',
    routes: PATHS,
    httpMethods: ['GET'],
    proxyPayloads: false,
    websocket: true,
    wsServerOptions: { maxPayload: MAX_MESSAGE_BYTES },
    wsClientOptions: FORWARDING,
    replyOptions: { ...FORWARDING, onError: (reply) => void reply.send(new Refusal('media_unavailable')) },
    // eslint-disable-next-line @typescript-eslint/no-misused-promises -- Fastify awaits it; the plugin's types don't say so.
    preHandler: async (request) => {
      const query = queryOf(request);
      const [token, ...others] = query.getAll('access_token');
      if (!token) throw new Refusal('unauthorized');
      // `publish` would join under a second identity, which no eviction would reach.
      if (others.length > 0 || query.has('publish')) throw new Refusal('forbidden');
      await access.checkToken(token);
    },
  });
}
