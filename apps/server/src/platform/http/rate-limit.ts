import rateLimit, { normalizeIP } from '@fastify/rate-limit';
import { Refusal } from '@mvm/protocol';
import type { FastifyInstance, FastifyRequest } from 'fastify';
import { MINUTE_MS } from '../clock.ts';
import type { Cluster } from '../cluster/cluster.ts';
import { hashToken } from '../tokens.ts';

export interface RateLimit {
  /** Counts the request, and refuses it if it is one too many. */
  spend(request: FastifyRequest): Promise<void>;
  /** Refuses the request if the allowance is used up, without counting it. */
  check(request: FastifyRequest): Promise<void>;
  /** Counts the request, and says whether it is within the allowance. */
  allows(request: FastifyRequest): Promise<boolean>;
  refund(request: FastifyRequest): Promise<void>;
}

/** An allowance for each network address or, with `subject`, for each subject at each address. */
export type CreateRateLimit = (perMinute: number, subject?: (request: FastifyRequest) => string) => RateLimit;

/** Some proxies add the client's port, which differs for each connection. An IPv6 network counts as one address. */
const networkOf = ({ ip }: FastifyRequest): string =>
  normalizeIP(ip.replace(/^([\d.]+):\d+$|^\[(.+)\](?::\d+)?$/, '$1$2'));

export async function rateLimits(app: FastifyInstance, { client }: Cluster): Promise<CreateRateLimit> {
  await app.register(rateLimit, { global: false, redis: client });
  let limits = 0;
  return (perMinute, subject) => {
    const limit = ++limits;
    const limiter = app.createRateLimit({
      max: perMinute,
      timeWindow: MINUTE_MS,
      // In Valkey all limits share one space of keys, which should show no address or name.
      keyGenerator: (request) => hashToken(`${limit} ${networkOf(request)} ${subject?.(request) ?? ''}`),
    });
    async function allows(request: FastifyRequest, increment: boolean) {
      const verdict = await limiter(request, { increment });
      return verdict.isAllowed || !verdict.isExceeded;
    }
    async function enforce(request: FastifyRequest, increment: boolean) {
      if (!(await allows(request, increment))) throw new Refusal('rate_limited');
    }
    return {
      spend: (request) => enforce(request, true),
      check: (request) => enforce(request, false),
      allows: (request) => allows(request, true),
      async refund(request) {
        await limiter(request, { refund: true });
      },
    };
  };
}
