import { setImmediate as nextTurn } from 'node:timers/promises';
import { Refusal, REQUEST_TIMEOUT_MS, type ServerEvents } from '@mvm/protocol';
import { MAX_SAVE_BYTES } from '@mvm/protocol/note';
import { handshake } from '@mvm/protocol/schemas';
import type { FastifyInstance } from 'fastify';
import { Server, type DefaultEventsMap, type Socket } from 'socket.io';
import type { Identify } from '../callers.ts';
import type { Cluster } from '../cluster/cluster.ts';
import { giveWay } from '../give-way.ts';
import { asRefusal } from '../refusals.ts';
import { createTurns } from '../turns.ts';
import { limitBacklog } from './backlog.ts';

/** Either side notices a silent link within the sum of these two. */
const PING_INTERVAL_MS = 2000;
const PING_TIMEOUT_MS = 3000;
/** A save of the note is the largest message. A larger one closes its connection. */
const MAX_MESSAGE_BYTES = MAX_SAVE_BYTES + 32 * 1024;
/** Socket.IO closes an upgrade that nobody has answered by then. The media gate needs time to answer its own. */
const FOREIGN_UPGRADE_MS = 5000;

interface SeatData {
  meetingId: string;
  participantId: string;
  tokenHash: string;
  /** Set once the server has decided to close this connection. From then on it acts for nobody. */
  dismissed: boolean;
}

/** What clients send is unknown until it is checked, so it has no types here. */
export type Sockets = Server<DefaultEventsMap, ServerEvents, DefaultEventsMap, SeatData>;
export type SeatSocket = Socket<DefaultEventsMap, ServerEvents, DefaultEventsMap, SeatData>;

/** Socket.IO's rooms, named for who is in them. */
export const AUDIENCE = {
  /** Those who wait, too. */
  everyone: (meetingId: string) => `everyone:${meetingId}`,
  joined: (meetingId: string) => `joined:${meetingId}`,
  host: (meetingId: string) => `host:${meetingId}`,
};

/** The room of one participant's own connection. */
export const seatRoom = (participantId: string): string => `seat:${participantId}`;

/** Socket.IO beside the HTTP routes. Only the holder of a seat gets a connection. */
export function attachSockets(app: FastifyInstance, cluster: Cluster, identifySeat: Identify['seat']): Sockets {
  const io: Sockets = new Server(app.server, {
    adapter: cluster.socketAdapter?.(),
    transports: ['websocket'],
    serveClient: false,
    pingInterval: PING_INTERVAL_MS,
    pingTimeout: PING_TIMEOUT_MS,
    maxHttpBufferSize: MAX_MESSAGE_BYTES,
    connectTimeout: REQUEST_TIMEOUT_MS,
    destroyUpgradeTimeout: FOREIGN_UPGRADE_MS,
  });

  async function identify(socket: SeatSocket) {
    const auth = handshake.safeParse(socket.handshake.auth);
    if (!auth.success) throw new Refusal('unauthorized');
    const { participant, tokenHash } = await identifySeat(auth.data.token);
    socket.data = { meetingId: participant.meetingId, participantId: participant.id, tokenHash, dismissed: false };
  }

  io.use((socket, next) => {
    identify(socket).then(
      () => next(),
      (error: unknown) => {
        const { body } = asRefusal(error, app.log);
        next(Object.assign(new Error(body.message), { data: body }));
      },
    );
  });

  io.on('connection', limitBacklog);

  // Only the transports are closed, so that clients take it for a drop and come back when the server does.
  app.addHook('preClose', (done) => {
    io.engine.close();
    done();
  });
  return io;
}

const dueAnswers = new WeakMap<SeatSocket, Promise<void>>();

/** Keeps a connection open for an answer, which never rejects, should it be dismissed meanwhile. */
export function oweAnswer(socket: SeatSocket, answered: Promise<void>): void {
  dueAnswers.set(socket, dueAnswers.get(socket)?.then(() => answered) ?? answered);
}

const inLine = createTurns();

/** One after another, since a meeting's end closes a whole crowd's. */
async function closeWhenAnswered(socket: SeatSocket): Promise<void> {
  await dueAnswers.get(socket);
  await nextTurn();
  await inLine(socket.data.meetingId, () => giveWay().then(() => socket.disconnect(true)));
}

/** Cuts a connection off at once, and closes it after the acknowledgement that may still be due. */
export function dismiss(socket: SeatSocket): void {
  socket.data.dismissed = true;
  void socket.leave(seatRoom(socket.data.participantId));
  for (const audience of Object.values(AUDIENCE)) void socket.leave(audience(socket.data.meetingId));
  void closeWhenAnswered(socket);
}

/** Closes the link as a network fault would, so that the client tries again. */
export function drop(socket: SeatSocket): void {
  socket.data.dismissed = true;
  socket.conn.close();
}
