import { setTimeout as sleep } from 'node:timers/promises';
import type { FastifyInstance } from 'fastify';
import { sql } from 'kysely';
import { RoomServiceClient } from 'livekit-server-sdk';
import type { LiveKitAccess } from '../media/livekit/livekit.ts';
import { SECOND_MS } from '../platform/clock.ts';
import type { Platform } from '../platform/platform.ts';

/** By the name of what the server needs. A check that rejects, or is too slow, has failed. */
export type Checks = Record<string, () => Promise<unknown>>;

const CHECK_LIMIT_MS = 2 * SECOND_MS;

export function readinessChecks({ db, cluster, storage }: Platform, { url, apiKey, apiSecret }: LiveKitAccess): Checks {
  const rooms = new RoomServiceClient(url, apiKey, apiSecret, { requestTimeout: CHECK_LIMIT_MS / SECOND_MS });
  return {
    database: () => sql`select 1`.execute(db),
    disk: async () => storage.requireRoomOnDisk(),
    // Unlike LiveKit's own health route, this also tries the keys.
    livekit: () => rooms.listRooms(['readiness']),
    valkey: () => cluster.check(),
  };
}

async function failuresOf(checks: Checks): Promise<string[]> {
  const tooSlow = sleep(CHECK_LIMIT_MS, false, { ref: false });
  const passes = await Promise.all(
    Object.values(checks).map((check) => Promise.race([check().then(() => true), tooSlow]).catch(() => false)),
  );
  return Object.keys(checks).filter((_, index) => !passes[index]);
}

export const ALIVE = { status: 'alive' };

/** `/healthz` says that the process answers, and `/readyz` that it can hold meetings. */
export function healthRoutes(app: FastifyInstance, { bus }: Platform, checks: Checks): void {
  let life: 'starting' | 'running' | 'stopping' = 'starting';
  bus.on('server.started', () => (life = 'running'));
  bus.on('server.stopping', () => (life = 'stopping'));

  /** Anyone may ask, so those who ask at once share one round of checks. */
  let checking: Promise<string[]> | undefined;
  async function readiness() {
    if (life !== 'running') return { status: life };
    const failing = await (checking ??= failuresOf(checks).finally(() => (checking = undefined)));
    return failing.length === 0 ? { status: 'ready' } : { status: 'failing', failing };
  }

  app.get('/healthz', (_request, reply) => reply.header('cache-control', 'no-store').send(ALIVE));
  app.get('/readyz', async (_request, reply) => {
    const answer = await readiness();
    void reply.status(answer.status === 'ready' ? 200 : 503).header('cache-control', 'no-store');
    return answer;
  });
}
