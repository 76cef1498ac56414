// Audio never enters the server's own process, so neither the work nor a crash in native code can hold up a meeting.
import {
  type Addition,
  Engine,
  type ModelSettings,
  type Pair,
  type QueueDepths,
  serveParent,
  type Stage,
  type TranslationRequest,
} from '@mvm/captions';
import type { CaptionLine, CaptionStatus, LanguageCode } from '@mvm/protocol';
import type { LiveKitAccess } from '../../media/livekit/livekit.ts';
import type { CaptionJob, Hearing } from './captioner.ts';
import { retranslate } from './retranslate.ts';
import { RoomListener } from './room-listener.ts';

export interface CaptionerSetup {
  livekit: LiveKitAccess;
  models: ModelSettings;
}

export interface CaptionerApi {
  follow(job: CaptionJob): void;
  retranslate(request: { line: CaptionLine; job: CaptionJob }): void;
  translate(typed: { request: TranslationRequest; meetingId: string }): Promise<string | undefined>;
  expect(languages: readonly LanguageCode[]): void;
  release(meetingId: string): Promise<void>;
}

/** For the operator's metrics. */
export type CaptionMeasure =
  | { type: 'delay'; stage: Stage; ms: number }
  | { type: 'queue'; depths: QueueDepths }
  | { type: 'meetings'; statuses: CaptionStatus[] };

export type CaptionerNotice =
  | { type: 'measure'; measure: CaptionMeasure }
  | { type: 'line'; line: CaptionLine; addition?: Addition }
  | { type: 'hearing'; meetingId: string; hearing: Hearing }
  | { type: 'drop'; meetingId: string; lineId: string }
  /** `general` is what a meeting that is not among `meetings` can expect. */
  | { type: 'status'; general: CaptionStatus; meetings: Map<string, CaptionStatus> }
  | { type: 'translates'; languages: readonly LanguageCode[]; untranslated: Pair[] }
  | { type: 'problem'; message: string };

const STATUS_EVERY_MS = 500;
/** Captions may keep typed text waiting for any time, and a call that long would have this process taken for hung. */
const TYPED_TEXT_LIMIT_MS = 5 * 60_000;

serveParent<CaptionerApi>(async ({ livekit, models }: CaptionerSetup, notify: (notice: CaptionerNotice) => void) => {
  const engine = await Engine.start(models);
  const listeners = new Map<string, RoomListener>();
  const report = (line: CaptionLine, addition?: Addition) => notify({ type: 'line', line, addition });
  const problem = (message: string) => notify({ type: 'problem', message });
  const delay = (stage: Stage, ms: number) => notify({ type: 'measure', measure: { type: 'delay', stage, ms } });
  let known: (string | undefined)[] = [];
  function reportStatus() {
    const problems = [engine.recognizerProblem, engine.liveProblem, engine.translatorProblem];
    for (const message of problems) if (message && !known.includes(message)) problem(message);
    known = problems;
    const meetings = new Map([...listeners].map(([meetingId, { status }]) => [meetingId, status]));
    for (const listener of listeners.values()) {
      listener.reportHearing();
      void engine.expect(listener.languages);
    }
    notify({ type: 'translates', languages: engine.languages, untranslated: engine.untranslated });
    notify({ type: 'status', general: engine.status, meetings });
    notify({ type: 'measure', measure: { type: 'queue', depths: engine.queueDepths } });
  }

  void engine.keepTryingTranslator();
  reportStatus();
  setInterval(reportStatus, STATUS_EVERY_MS);

  return {
    follow(job) {
      const { meetingId } = job;
      const drop = (lineId: string) => notify({ type: 'drop', meetingId, lineId });
      const hearing = (hearing: Hearing) => notify({ type: 'hearing', meetingId, hearing });
      const reports = { line: report, drop, hearing, delay, problem };
      const earlier = listeners.get(meetingId);
      const listener = earlier && !earlier.isStopping ? earlier : new RoomListener(job, livekit, engine, reports);
      listener.update(job);
      void engine.expect(job.languages);
      listeners.set(meetingId, listener);
    },
    retranslate: ({ line, job }) => void retranslate(engine, line, job, report),
    translate: ({ request, meetingId }) =>
      engine.translate(request, meetingId, { background: true, cancel: AbortSignal.timeout(TYPED_TEXT_LIMIT_MS) }),
    expect: (languages) => void engine.expect(languages),
    async release(meetingId) {
      const listener = listeners.get(meetingId);
      await listener?.stop();
      if (listeners.get(meetingId) === listener) listeners.delete(meetingId);
    },
  };
});
