// Audio never enters the server's own process, so neither the work nor a crash in native code can hold up a meeting.
import { Engine, messageOf, type ModelSettings, serveParent } from '@mvm/captions';
import type { CaptionLine, CaptionStatus } from '@mvm/protocol';
import type { LiveKitAccess } from '../../media/livekit/livekit.ts';
import type { CaptionJob } from './captioner.ts';
import { RoomListener } from './room-listener.ts';

export interface CaptionerSetup {
  livekit: LiveKitAccess;
  models: ModelSettings;
}

export interface CaptionerApi {
  follow(job: CaptionJob): void;
  release(meetingId: string): Promise<void>;
}

export type CaptionerNotice =
  | { type: 'line'; line: CaptionLine }
  | { type: 'drop'; meetingId: string; lineId: string }
  | { type: 'status'; status: CaptionStatus }
  | { type: 'problem'; message: string };

serveParent<CaptionerApi>(async ({ livekit, models }: CaptionerSetup, notify: (notice: CaptionerNotice) => void) => {
  const engine = await Engine.start(models);
  const listeners = new Map<string, RoomListener>();
  if (engine.translatorProblem) notify({ type: 'problem', message: engine.translatorProblem });
  engine.on('status', (status) => notify({ type: 'status', status }));
  notify({ type: 'status', status: engine.status });

  return {
    follow(job) {
      const { meetingId } = job;
      const listener =
        listeners.get(meetingId) ??
        new RoomListener(job, livekit, engine, {
          line: (line) => notify({ type: 'line', line }),
          drop: (lineId) => notify({ type: 'drop', meetingId, lineId }),
          error: (error) => notify({ type: 'problem', message: `A model failed on a line: ${messageOf(error)}` }),
        });
      listener.job = job;
      listeners.set(meetingId, listener);
    },
    async release(meetingId) {
      const listener = listeners.get(meetingId);
      listeners.delete(meetingId);
      await listener?.stop();
    },
  };
});
