import { availableParallelism } from 'node:os';
import { Problem } from '@mvm/captions';
import { startCaptioner } from '../captions/captioner/start.ts';
import { canCaption } from '../captions/workers/take-meetings.ts';
import { useOutsideLiveKit } from '../media/livekit/outside.ts';
import { serveMetrics } from '../monitoring/metrics-port.ts';
import { BadSetting } from '../platform/setting-readers.ts';
import { outsideLiveKitOf, type Values, type WORKER_SETTINGS } from '../platform/settings.ts';
import { startWorker } from '../worker.ts';
import { stopRequest } from './exit.ts';

/** Captions meetings for the servers until it is asked to stop. */
export async function work(settings: Values<typeof WORKER_SETTINGS>): Promise<void> {
  const { databaseUrl, redisUrl, logLevel, recognizer, translator, threads } = settings;
  const livekit = outsideLiveKitOf(settings);
  if (!redisUrl || !livekit || !databaseUrl) {
    throw new BadSetting(
      'A worker needs MVM_REDIS_URL, MVM_DATABASE_URL and MVM_LIVEKIT_URL. On one machine, "mvm serve" makes the captions itself.',
    );
  }
  await useOutsideLiveKit(livekit);
  const metrics = await serveMetrics(settings);

  const meetings = settings.meetings ?? Math.ceil((threads ?? availableParallelism()) / 2);
  const captioner = startCaptioner({
    livekit,
    models: { recognizer, translator, threads },
    onProblem: console.error,
    onMeasure: metrics?.noteCaptions,
  });
  let worker;
  try {
    await captioner.settled;
    // It would take meetings that other workers can caption.
    if (!canCaption(captioner)) throw new Problem("This worker can't caption, so it takes no meetings.");
    const stopped = stopRequest();
    worker = await startWorker({ databaseUrl, redisUrl, logLevel, captioner, meetings });
    console.log(`Ready: captioning up to ${meetings} ${meetings === 1 ? 'meeting' : 'meetings'} at once`);
    await stopped;
  } finally {
    await worker?.close();
    await captioner.close();
  }
}
