import { LANGUAGE_CODES, type LanguageCode } from '@mvm/protocol';
import { Worker } from 'bullmq';
import { SECOND_MS } from '../../platform/clock.ts';
import type { Captioner } from '../captioner/captioner.ts';
import { Assignment, type WorkerParts } from './assignment.ts';
import { DECLARED_CHANNEL, EXPECTED_CHANNEL, QUEUE, STATUS_EVERY_MS, UNTRANSLATED_CHANNEL } from './queue.ts';

/** A dead worker's job is free after its lock has run out and one or two checks have passed: within 6 s. */
const LEASE = { lockDuration: 4 * SECOND_MS, lockRenewTime: SECOND_MS, stalledInterval: SECOND_MS };

/** Above BullMQ's longest wait for a job. */
const SILENCE_LIMIT_MS = 15 * SECOND_MS;
/** Time for another worker to take a meeting that this one couldn't hear. */
const REST_MS = 10 * SECOND_MS;

/** False while its models can't start. No meeting has the empty id, so that gives the general status. */
export const canCaption = (captioner: Captioner): boolean => captioner.statusOf('') !== 'unavailable';

/** Captions up to `places` meetings from the queue. The returned function finishes their last words and gives them up. */
export async function takeMeetings(parts: WorkerParts, places: number): Promise<() => Promise<void>> {
  const { chores, cluster, clock, captioner, log } = parts;
  const assignments = new Map<string, { assignment: Assignment; done: Promise<void>; renewedAtMs: number }>();
  let isStopping = false;

  captioner.on('hearing', (meetingId, hearing) => assignments.get(meetingId)?.assignment.note(hearing));

  async function take(meetingId: string): Promise<void> {
    // After a lost lock the job may come back while its earlier run is still here.
    const earlier = assignments.get(meetingId);
    earlier?.assignment.end();
    await Promise.allSettled([earlier?.done]);
    if (isStopping) return;
    const assignment = new Assignment(meetingId, parts);
    const done = assignment.run().finally(() => assignments.delete(meetingId));
    assignments.set(meetingId, { assignment, done, renewedAtMs: clock.now() });
    await done;
  }

  const connection = cluster.client.duplicate({
    maxRetriesPerRequest: null,
    enableOfflineQueue: true,
    socketTimeout: SILENCE_LIMIT_MS,
  });
  const worker = new Worker(QUEUE, ({ id = '' }) => take(id), {
    ...LEASE,
    connection,
    prefix: cluster.prefix,
    concurrency: places,
    maxStalledCount: Number.MAX_SAFE_INTEGER,
  });
  worker.on('error', (err) => cluster.isConnected && log.error({ err }, 'The queue failed'));
  worker.on('failed', (_job, err) => log.error({ err }, 'A meeting could not be captioned'));
  // Another worker may have the meeting by now.
  worker.on('lockRenewalFailed', (ids) => ids.forEach((id) => assignments.get(id)?.assignment.end()));
  worker.on('locksRenewed', ({ jobIds }) => {
    for (const [id, held] of assignments) if (jobIds.includes(id)) held.renewedAtMs = clock.now();
  });

  let restsUntilMs = 0;
  const stopAdjusting = clock.repeat(SECOND_MS, () => {
    for (const [id, { assignment, renewedAtMs }] of assignments) {
      const isDeaf = captioner.statusOf(id) === 'unavailable';
      if (isDeaf) restsUntilMs = clock.now() + REST_MS;
      // BullMQ reports a lost lock only when Valkey answers.
      if (isDeaf || clock.now() - renewedAtMs > LEASE.lockDuration) assignment.end();
    }
    const isBehind = [...assignments.keys()].some((id) => captioner.statusOf(id) === 'behind');
    const isFree = !isBehind && clock.now() >= restsUntilMs && canCaption(captioner);
    return chores.run('pace the queue', () => (isFree ? worker.resume() : worker.pause(true)));
  });
  await cluster.listen(EXPECTED_CHANNEL, (languages) => captioner.expect(languages as LanguageCode[]));
  const stopReporting = clock.repeat(STATUS_EVERY_MS, async () => {
    if (!canCaption(captioner)) return;
    await cluster.tell(UNTRANSLATED_CHANNEL, captioner.untranslated(LANGUAGE_CODES));
    await cluster.tell(DECLARED_CHANNEL, captioner.languages());
  });
  await worker.waitUntilReady();

  return async () => {
    isStopping = true;
    stopAdjusting();
    stopReporting();
    const closed = worker.close(!cluster.isConnected);
    for (const { assignment } of assignments.values()) assignment.endSoon();
    await closed;
    connection.disconnect();
  };
}
