import type { FastifyInstance } from 'fastify';
import type { Meetings } from '../meetings/meetings.ts';
import type { Roster } from '../participants/roster.ts';
import type { Api } from '../platform/api.ts';
import type { FileStore } from '../platform/file-store/file-store.ts';
import type { Platform } from '../platform/platform.ts';
import type { Sockets } from '../platform/realtime/sockets.ts';
import { fileEvents } from './events.ts';
import { servePdfViewer } from './pdf-viewer.ts';
import { fileRemoval } from './removal.ts';
import { fileRoutes } from './routes.ts';
import { Shelf } from './shelf.ts';
import { FileRecords } from './store.ts';
import { watchForStrays } from './strays.ts';
import { Uploaders } from './uploaders.ts';

interface Parts {
  app: FastifyInstance;
  io: Sockets;
  meetings: Meetings;
  roster: Roster;
  store: FileStore;
}

/** Shared files, and presenting them. */
export async function addFiles(platform: Platform, api: Api, parts: Parts): Promise<void> {
  const { app, io, meetings, roster, store } = parts;
  const records = new FileRecords(platform.db, platform.origin);
  const shelf = new Shelf(platform, records, store);
  watchForStrays(platform, store);
  fileRoutes(platform, api, { io, records, shelf, uploaders: new Uploaders(platform, meetings, roster.store) });
  fileRemoval(platform, api, { io, meetings, records, shelf });
  fileEvents(api, meetings, records);
  await servePdfViewer(app);
}
