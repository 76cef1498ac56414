import { CAPACITY, type Capacity } from '@mvm/protocol';
import { addFeatures, type FeatureOptions } from './features.ts';
import { Bus } from './platform/bus.ts';
import { Chores } from './platform/chores.ts';
import { systemClock, type Clock } from './platform/clock.ts';
import { openDatabase, type DatabaseOptions } from './platform/database/database.ts';
import { watchSize } from './platform/database/size.ts';
import { createApp, type AppOptions } from './platform/http/app.ts';
import { listen } from './platform/http/listen.ts';
import { serveWebApp } from './platform/http/web-app.ts';
import { Storage } from './platform/storage.ts';
import { createTurns } from './platform/turns.ts';

export interface ServerOptions extends AppOptions, DatabaseOptions, FeatureOptions {
  host: string;
  /** 0 takes any free port. */
  port: number;
  clock?: Clock;
  capacity?: Partial<Capacity>;
}

export interface RunningServer {
  /** The origin in its links: `publicUrl`, or else localhost. */
  url: string;
  port: number;
  /** Finishes pending captions first. Meetings stay live, and LiveKit and the captioner are the caller's to stop. */
  close(): Promise<void>;
}

/** Resolves once meetings can be held. What the operator can mend is thrown as a `Problem`. */
export async function startServer(options: ServerOptions): Promise<RunningServer> {
  const { clock = systemClock, publicUrl, tls } = options;
  const app = await createApp(options);
  const db = await openDatabase(options);
  const bus = new Bus(app.log);
  const chores = new Chores(clock, app.log);
  const capacity = { ...CAPACITY, ...options.capacity };
  const storage = new Storage(watchSize(db, chores), options.dataDir, capacity);

  let port = options.port;
  const origin = () => new URL(publicUrl ?? `${tls ? 'https' : 'http'}://localhost:${port}`).origin;

  async function stop() {
    await bus.publish('server.stopping');
    await app.close();
    await chores.stop();
    await db.destroy();
  }

  try {
    const platform = { db, bus, clock, chores, log: app.log, capacity, storage, inTurn: createTurns(), origin };
    await addFeatures(app, platform, options);
    await serveWebApp(app, options.webDir);
    port = await listen(app, options.host, port);
  } catch (error) {
    await stop();
    throw error;
  }
  // Only now, so that a second server, refused its port, touches nothing of the first one's.
  await chores.start();
  await bus.publish('server.started');

  let stopped: Promise<void> | undefined;
  return { url: origin(), port, close: () => (stopped ??= stop()) };
}
