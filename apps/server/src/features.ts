import type { FastifyInstance } from 'fastify';
import { Accounts } from './accounts/accounts.ts';
import { accountRoutes } from './accounts/routes.ts';
import type { Captioner } from './captions/captioner/captioner.ts';
import { addCaptions } from './captions/captions.ts';
import { Terms } from './captions/terms.ts';
import { addChat } from './chat/chat.ts';
import { addDownloads } from './downloads/downloads.ts';
import { addFiles } from './files/files.ts';
import { MediaAccess } from './media/access.ts';
import { signallingGate } from './media/gate.ts';
import type { LiveKit } from './media/livekit/livekit.ts';
import { Rooms } from './media/rooms.ts';
import { mediaRoutes } from './media/routes.ts';
import { codeLookup } from './meetings/code-lookup.ts';
import { obeyEndOrders } from './meetings/end-orders.ts';
import { Meetings } from './meetings/meetings.ts';
import { dismissRehearsals } from './meetings/rehearsals.ts';
import { enforceRetention } from './meetings/retention.ts';
import { meetingRoutes } from './meetings/routes.ts';
import { requireNotEnded } from './meetings/rules.ts';
import { keepTime } from './meetings/timers.ts';
import { healthRoutes, readinessChecks } from './monitoring/health.ts';
import type { Metrics } from './monitoring/metrics.ts';
import { addNotes } from './notes/notes.ts';
import { participantEvents } from './participants/events.ts';
import { joinRoute } from './participants/join.ts';
import { askForLanguages } from './participants/language-requests.ts';
import { identifyMember, memberOfHash } from './participants/members.ts';
import { Presence } from './participants/presence.ts';
import { Roster } from './participants/roster.ts';
import { participantRoutes } from './participants/routes.ts';
import { SeatTokens } from './participants/seat-tokens.ts';
import { leaveOnSignOut } from './participants/sign-out.ts';
import { sendUpdates } from './participants/updates.ts';
import type { Api } from './platform/api.ts';
import { type FileStoreOptions, openFileStore } from './platform/file-store/open.ts';
import { rateLimits } from './platform/http/rate-limit.ts';
import { createRouter } from './platform/http/route.ts';
import type { Platform } from './platform/platform.ts';
import { createEventRouter } from './platform/realtime/event.ts';
import { attachSockets } from './platform/realtime/sockets.ts';
import type { Tls } from './platform/tls.ts';
import { reportRoutes } from './reports/routes.ts';
import { type AppLinkOptions, appLinks } from './sharing/app-links.ts';
import { authorityDownload } from './sharing/authority.ts';
import { calendarDownload } from './sharing/calendar.ts';
import { linkPage } from './sharing/link-page.ts';

export interface FeatureOptions extends AppLinkOptions, FileStoreOptions {
  livekit: LiveKit;
  captioner: Captioner;
  /** The web build of the app. */
  webDir: string;
  tls?: Tls;
  metrics?: Metrics;
}

/** Builds every feature and joins them up. They hear the bus in the order in which they are made here. */
export async function addFeatures(app: FastifyInstance, platform: Platform, options: FeatureOptions): Promise<void> {
  const { livekit, captioner } = options;
  // First to hear that the server stops, since others take a while over it.
  healthRoutes(app, platform, readinessChecks(platform, livekit.access));

  const accounts = new Accounts(platform);
  const meetings = new Meetings(platform);
  keepTime(platform, meetings);
  const roster = new Roster(platform);
  const seatTokens = new SeatTokens(platform, roster.store);
  const presence = new Presence(platform, meetings.store, roster, seatTokens);

  const io = attachSockets(app, platform.cluster, async (token) => {
    const seat = await seatTokens.identify(token);
    requireNotEnded(await meetings.get(seat.participant.meetingId));
    return seat;
  });
  // First to hear of a connection, so that it is welcomed before its events are handled. It also comes before the
  // rooms, so that people learn why their call ends before it does.
  sendUpdates(platform, io, { meetings, roster, presence, captionStatus: (id) => captioner.statusOf(id) });
  dismissRehearsals(platform, presence);

  const members = { accounts, meetings, participants: roster.store, seatTokens };
  const api: Api = {
    route: createRouter(app, {
      account: (token) => accounts.identify(token),
      seat: (token) => seatTokens.identify(token),
      member: identifyMember(members),
    }),
    event: createEventRouter(platform, io, (id) => roster.store.find(id)),
    rateLimit: await rateLimits(app, platform.cluster),
  };

  accountRoutes(platform, api, { accounts, meetings });
  reportRoutes(platform, api);

  const lookUpCode = codeLookup(api, { meetings: meetings.store, accounts, seatTokens });
  meetingRoutes(platform, api, meetings, lookUpCode);
  enforceRetention(platform);
  obeyEndOrders(platform, meetings);

  joinRoute(platform, api, { accounts, meetings, lookUpCode, roster, seatTokens, presence });
  participantRoutes(api, roster.store);
  participantEvents(platform.clock, api, meetings, roster);
  askForLanguages(api, { meetings, roster, translated: () => captioner.languages() });
  leaveOnSignOut(platform, { roster, seatTokens, presence });

  const rooms = new Rooms(platform, livekit, meetings.store, roster.store, seatTokens);
  const access = new MediaAccess(livekit.access, meetings, seatTokens);
  mediaRoutes(platform, api, access, rooms);
  await signallingGate(app, livekit.access.url, access);

  // After the rooms, so that the captioner is sent to a room that exists.
  const terms = new Terms(platform);
  addCaptions(platform, api, { io, meetings, captioner, terms });

  addChat(platform, api, { io, meetings, participants: roster.store, captioner, terms });
  addNotes(platform, api, { io, meetings });
  await addFiles(platform, api, { app, io, meetings, roster, store: await openFileStore(options) });
  addDownloads(platform, api, { app, meetings, memberOf: memberOfHash(members) });

  await linkPage(app, platform, options.webDir, lookUpCode);
  calendarDownload(app, platform, meetings.store, lookUpCode);
  appLinks(app, options);
  authorityDownload(app, options.tls);

  options.metrics?.watchServer({
    liveMeetings: () => meetings.store.count('state', 'live'),
    sockets: () => io.sockets.sockets.size,
  });
}
