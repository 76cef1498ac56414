import type { CaptionLine, Participant, ServerEvents } from '@mvm/protocol';
import { Call } from '../state/call';
import type { CallPorts } from '../state/ports';
import { aMeeting, aParticipant } from './records';

const PAGE_LINES = 2;
/** A request takes this long each way, so that live events can overtake its answer. */
const TRIP_MS = 50;

const sleep = (ms) => new Promise((resolve) => setTimeout(resolve, ms));
const failure = (code) => Object.assign(new Error('Yuki at http://192.0.2.1/?token=secret'), { code });

/** A server and a network in memory, for a call to run against on fake timers. */
export class ScriptedServer {
  meeting = aMeeting();
  self = aParticipant();
  others: Participant[] = [];
  online = true;
  mediaWorks = true;
  /** The code with which joins and handshakes are turned down. */
  refusal: string | undefined;

  readonly lines = new Map<string, { line: CaptionLine; cursor: number }>();
  /** The ids of lines that the history leaves out, as it does for someone who left before them. */
  readonly hiddenLines = new Set<string>();
  readonly channels = new Set<{ handlers: ServerEvents; onDown: (code: string) => void; ready: boolean }>();
  readonly handshakeTimes: number[] = [];
  readonly sent: [string, unknown][] = [];
  readonly reports = [];
  mediaTokens = 0;
  dropMedia: ((code: string) => void) | undefined;
  private cursor = 0;

  readonly ports: CallPorts = {
    clock: {
      now: () => Date.now(),
      after(ms, run) {
        const timer = setTimeout(run, ms);
        return () => clearTimeout(timer);
      },
    },
    api: {
      join: (language) =>
        this.answer(() => {
          if (this.refusal) throw failure(this.refusal);
          if (!this.meeting.languages.includes(language)) throw failure('language_not_in_meeting');
          return { token: 'secret', meeting: this.meeting, participant: this.self };
        }),
      start: () => this.answer(() => this.change({ state: 'live' })),
      end: () => this.answer(() => this.change({ state: 'ended', endedAt: new Date().toISOString() })),
      edit: (_, settings) => this.answer(() => this.change(settings)),
      languages: () => this.answer(() => this.meeting.languages),
      participants: () => this.answer(() => [this.self]),
      mediaToken: () => this.answer(() => `media-${++this.mediaTokens}`),
      report: (report) => this.answer(() => void this.reports.push(report)),
      captionsAfter: (_, after) =>
        this.answer(() => {
          const later = [...this.lines.values()].filter(
            ({ line, cursor }) => cursor > after && !this.hiddenLines.has(line.id),
          );
          const page = later.sort((a, b) => a.cursor - b.cursor).slice(0, PAGE_LINES);
          const cursor = page.at(-1)?.cursor ?? after;
          return { lines: page.map(({ line }) => line), cursor, more: later.length > page.length };
        }),
    },
    media: {
      connect: async (_, onDown) => {
        if (!this.online || !this.mediaWorks) throw failure('blocked');
        this.dropMedia = onDown;
      },
      disconnect: () => (this.dropMedia = undefined),
    },
    openChannel: (_, handlers, onDown) => {
      const channel = { handlers, onDown, ready: false };
      this.channels.add(channel);
      this.handshakeTimes.push(Date.now());
      void Promise.resolve().then(() => {
        if (!this.online || this.refusal) return onDown(this.online ? this.refusal : 'unreachable');
        channel.ready = true;
        handlers['meeting.snapshot'](this.snapshot());
      });
      return {
        send: (name, payload) => this.answer(() => (this.sent.push([name, payload]), { ok: true })),
        close: () => this.channels.delete(channel),
      };
    },
  };

  readonly call = new Call(this.ports, 'ja');

  snapshot() {
    return {
      meeting: this.meeting,
      self: this.self,
      participants: [this.self, ...this.others],
      captionStatus: 'ready' as const,
    };
  }

  emit(name: keyof ServerEvents, ...args) {
    for (const { handlers, ready } of [...this.channels]) if (ready) handlers[name](...args);
  }

  change(changes) {
    this.meeting = { ...this.meeting, ...changes };
    this.emit('meeting.update', this.meeting);
    return this.meeting;
  }

  say(line: CaptionLine) {
    this.lines.set(line.id, { line, cursor: ++this.cursor });
    this.emit('caption.final', line, this.cursor);
  }

  cut() {
    this.online = false;
    for (const { onDown } of [...this.channels]) onDown('transport_close');
    this.dropMedia?.('dropped');
  }

  private async answer(respond) {
    await sleep(TRIP_MS);
    if (!this.online) throw failure('unreachable');
    const reply = respond();
    await sleep(TRIP_MS);
    return reply;
  }
}
