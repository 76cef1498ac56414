import { CAPACITY, type Capacity } from '@mvm/protocol';
import type { Captioner } from './captions/captioner/captioner.ts';
import { addFeatures, type FeatureOptions } from './features.ts';
import { Bus } from './platform/bus.ts';
import { Chores } from './platform/chores.ts';
import { SECOND_MS, systemClock, type Clock } from './platform/clock.ts';
import { type Cluster, LoneCluster } from './platform/cluster/cluster.ts';
import { meetingTurns } from './platform/cluster/meeting-turns.ts';
import { lockDataFolder } from './platform/data-folder-lock.ts';
import { openDatabase, type DatabaseOptions } from './platform/database/database.ts';
import { watchSize } from './platform/database/size.ts';
import { diskLevel, fillReserve } from './platform/disk-reserve.ts';
import { createApp, type AppOptions } from './platform/http/app.ts';
import { listen } from './platform/http/listen.ts';
import { serveWebApp } from './platform/http/web-app.ts';
import { Storage } from './platform/storage.ts';

export interface ServerOptions extends AppOptions, DatabaseOptions, Omit<FeatureOptions, 'captioner'> {
  /** Joins it to other servers, and to workers. */
  redisUrl?: string;
  /** Without one, workers make the captions. */
  captioner?: Captioner;
  host: string;
  /** 0 takes any free port. */
  port: number;
  clock?: Clock;
  capacity?: Partial<Capacity>;
  /** Whether to set room aside for SQLite, against a full disk. True unless given. */
  reservesDisk?: boolean;
}

export interface RunningServer {
  /** The origin in its links: `publicUrl`, or else localhost. */
  url: string;
  port: number;
  /** Finishes pending captions first. Meetings stay live, and LiveKit and the captioner are the caller's to stop. */
  close(): Promise<void>;
}

const REFILL_RESERVE_MS = 10 * SECOND_MS;

/** Resolves once meetings can be held. What the operator can mend is thrown as a `Problem`. */
export async function startServer(options: ServerOptions): Promise<RunningServer> {
  // Servers that are joined by Valkey know of each other.
  const unlock = options.redisUrl ? undefined : lockDataFolder(options);
  try {
    const server = await run(options);
    let stopped: Promise<void> | undefined;
    return { ...server, close: () => (stopped ??= server.close().finally(unlock)) };
  } catch (error) {
    unlock?.();
    throw error;
  }
}

async function run(options: ServerOptions): Promise<RunningServer> {
  const { clock = systemClock, dataDir, databaseUrl, publicUrl, redisUrl, reservesDisk = true, tls } = options;
  const app = await createApp(options);
  const db = await openDatabase(options);
  const valkey = redisUrl
    ? await (await import('./platform/cluster/valkey.ts')).ValkeyCluster.join(redisUrl, app.log)
    : undefined;
  const cluster: Cluster = valkey ?? new LoneCluster();
  const bus = new Bus(cluster, app.log);
  const chores = new Chores(clock, cluster, app.log);
  const capacity = { ...CAPACITY, ...options.capacity };
  const storage = new Storage(
    watchSize(db, chores),
    () => (databaseUrl ? 'fine' : diskLevel(dataDir)),
    dataDir,
    capacity,
  );
  if (reservesDisk && !databaseUrl) chores.every(REFILL_RESERVE_MS, 'fill the reserve', () => fillReserve(dataDir));

  let port = options.port;
  const origin = () => new URL(publicUrl ?? `${tls ? 'https' : 'http'}://localhost:${port}`).origin;

  async function stop() {
    await bus.publish('server.stopping');
    await app.close();
    await chores.stop();
    await cluster.close();
    await db.destroy();
  }

  try {
    const platform = {
      db,
      bus,
      cluster,
      clock,
      chores,
      log: app.log,
      capacity,
      storage,
      inTurn: meetingTurns(cluster),
      origin,
    };
    const captioner =
      options.captioner ?? (valkey && new (await import('./captions/workers/workers.ts')).Workers(platform, valkey));
    if (!captioner) throw new TypeError('A server needs a captioner or Valkey');
    await addFeatures(app, platform, { ...options, captioner });
    await bus.hearOtherServers();
    await serveWebApp(app, options.webDir);
    port = await listen(app, options.host, port);
  } catch (error) {
    await stop();
    throw error;
  }
  // Only now, so that a second server, refused its port, touches nothing of the first one's.
  await chores.start();
  await bus.publish('server.started');

  return { url: origin(), port, close: stop };
}
