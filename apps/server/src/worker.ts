import { pino } from 'pino';
import type { Captioner } from './captions/captioner/captioner.ts';
import { Delivery } from './captions/delivery.ts';
import { Gaps } from './captions/gaps/gaps.ts';
import { Transcript } from './captions/transcript.ts';
import { takeMeetings } from './captions/workers/take-meetings.ts';
import { MeetingStore } from './meetings/store.ts';
import { Chores } from './platform/chores.ts';
import { systemClock as clock } from './platform/clock.ts';
import { ValkeyCluster } from './platform/cluster/valkey.ts';
import { openDatabase } from './platform/database/database.ts';
import { loggerOptions, type LogOptions } from './platform/log.ts';
import { AUDIENCE } from './platform/realtime/sockets.ts';

export interface WorkerOptions extends LogOptions {
  databaseUrl: string;
  redisUrl: string;
  captioner: Captioner;
  /** How many meetings it takes at once. */
  meetings: number;
}

export interface RunningWorker {
  /** Finishes pending lines, and leaves its meetings to other workers. The captioner is the caller's to stop. */
  close(): Promise<void>;
}

/** Lines go from here to the database and to every server's sockets, so no server's death loses one. */
export async function startWorker(options: WorkerOptions): Promise<RunningWorker> {
  const { captioner } = options;
  const log = pino(loggerOptions(options), options.logStream ?? process.stderr);
  const db = await openDatabase({ databaseUrl: options.databaseUrl, dataDir: '' });
  const cluster = await ValkeyCluster.join(options.redisUrl, log);
  const core = { db, cluster, clock, log, chores: new Chores(clock, cluster, log) };

  const sockets = cluster.socketEmitter();
  const transcript = new Transcript(core);
  const delivery = new Delivery(core, transcript, captioner, (meetingId) => sockets.to(AUDIENCE.joined(meetingId)));
  captioner.on('line', (line, addition) => delivery.send(line, addition));
  captioner.on('drop', (meetingId, lineId) => delivery.drop(meetingId, lineId));

  // A worker never shows a link, so it needs no origin.
  const meetings = new MeetingStore(db, () => '');
  const gaps = new Gaps(core, delivery);
  const parts = { ...core, captioner, transcript, delivery, gaps, findMeeting: (id: string) => meetings.find(id) };
  const giveUpMeetings = await takeMeetings(parts, options.meetings);

  async function stop() {
    await giveUpMeetings();
    await core.chores.stop();
    await cluster.close();
    await db.destroy();
  }
  let stopped: Promise<void> | undefined;
  return { close: () => (stopped ??= stop()) };
}
