import type { CreateRateLimit } from './http/rate-limit.ts';
import type { AddRoute } from './http/route.ts';
import type { AddEvent } from './realtime/event.ts';

/** How a feature offers itself to clients. */
export interface Api {
  route: AddRoute;
  event: AddEvent;
  rateLimit: CreateRateLimit;
}
