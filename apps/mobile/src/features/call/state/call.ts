import type { ClientEventName, ClientEventPayload, ErrorReport, LanguageCode, ServerEvents } from '@mvm/protocol';
import { createStore, type StoreApi } from 'zustand/vanilla';
import { CaptionLog } from '@/features/captions/caption-log';
import { ApiError } from '@/services/api/errors';
import {
  initialCallState,
  outcomeOfCode,
  phaseOfSeat,
  seatOf,
  type CallState,
  type LinkName,
  type Outcome,
  type Seat,
} from './call-state';
import { ErrorReports } from './error-reports';
import { Link, type Attempt } from './link';
import { codeOf, type CallPorts, type EventChannel, type SeatKey, type Stream, type StreamHost } from './ports';
import { withParticipant } from './roster';

const keyOf = ({ meeting, token }: Seat): SeatKey => ({ meetingId: meeting.id, token });
const ignore = () => undefined;

/** One person's way through one meeting, from Pre-join to its end. */
export class Call implements StreamHost {
  readonly store: StoreApi<CallState>;
  readonly captions: CaptionLog;
  private readonly reports: ErrorReports;
  private readonly links: Record<LinkName, Link>;
  private readonly streams: Stream[] = [];
  private channel: EventChannel | undefined;
  private devices = { micOn: false, camOn: false };

  constructor(
    private readonly ports: CallPorts,
    captionLanguage: LanguageCode,
  ) {
    this.store = createStore(() => initialCallState(captionLanguage));
    this.captions = new CaptionLog(() => ports.clock.now());
    this.follow({
      handlers: {
        'caption.partial': (line) => this.captions.partial(line),
        'caption.final': (line, cursor) => this.captions.final(line, cursor),
        'caption.drop': (lineId) => this.captions.drop(lineId),
      },
      catchUp: (seat) => this.captions.catchUp((cursor) => ports.api.captionsAfter(seat, cursor)),
      interrupt: () => this.captions.interrupt(),
    });
    this.reports = new ErrorReports(ports.api, ports.clock);
    this.links = {
      events: this.link('events', 'network', (seat, attempt) => this.openEvents(seat, attempt)),
      media: this.link('media', 'media', (seat, attempt) => this.openMedia(seat, attempt)),
      history: this.link('history', 'caption', (seat, attempt) => this.openHistory(seat, attempt)),
    };
  }

  private get state(): CallState {
    return this.store.getState();
  }

  private get seat(): Seat | undefined {
    return seatOf(this.state.phase);
  }

  private get isAdmitted(): boolean {
    const { phase } = this.state;
    return phase.name === 'meeting' && phase.seat.self.status === 'joined';
  }

  follow(stream: Stream): void {
    this.streams.push(stream);
  }

  async join({ readsOnly = false } = {}): Promise<void> {
    if (this.state.phase.name !== 'prejoin') return;
    const joining = { name: 'joining' } as const;
    const abandoned = () => this.state.phase !== joining;
    this.store.setState({ phase: joining, readsOnly });
    try {
      const { token, meeting, participant } = await this.ports.api.join(this.state.captionLanguage);
      if (abandoned()) return;
      this.store.setState({ phase: phaseOfSeat({ token, meeting, self: participant }) });
      // Side by side with the socket, as hearing the others needs nothing from it.
      this.startMedia();
      this.links.events.start();
    } catch (failure) {
      if (abandoned()) return;
      const outcome = outcomeOfCode(codeOf(failure));
      if (outcome === 'ended' || outcome === 'removed') this.finish(outcome);
      else this.store.setState({ phase: { name: 'prejoin', failure } });
    }
  }

  /** Goes back to Pre-join after leaving, or after losing the seat. */
  comeBack(): void {
    if (this.state.phase.name === 'over') this.store.setState({ phase: { name: 'prejoin' } });
  }

  leave(): void {
    const { channel } = this;
    this.channel = undefined;
    // Socket.IO drops an event that arrives together with the close, so the close waits for the answer.
    void channel
      ?.send('participant.leave', {})
      .catch(ignore)
      .then(() => channel.close());
    this.finish('left');
  }

  async startMeeting(): Promise<void> {
    if (this.seat) await this.ports.api.start(this.seat.meeting.id);
  }

  async endForAll(): Promise<void> {
    if (this.seat) this.updateSeat({ meeting: await this.ports.api.end(this.seat.meeting.id) });
  }

  async setAutoAdmit(autoAdmit: boolean): Promise<void> {
    if (this.seat) this.updateSeat({ meeting: await this.ports.api.setAutoAdmit(this.seat.meeting.id, autoAdmit) });
  }

  /** Connects sound and video for someone who came only to read. */
  turnOnMedia(): void {
    this.store.setState({ readsOnly: false });
    this.startMedia();
  }

  admit(participantId: string): Promise<void> {
    return this.ask('participant.admit', { participantId });
  }

  remove(participantId: string): Promise<void> {
    return this.ask('participant.remove', { participantId });
  }

  retry(): void {
    for (const link of Object.values(this.links)) link.retry();
  }

  setCaptionLanguage(captionLanguage: LanguageCode): void {
    this.store.setState({ captionLanguage });
    this.announce();
  }

  setDevices(devices: { micOn: boolean; camOn: boolean }): void {
    if (devices.micOn === this.devices.micOn && devices.camOn === this.devices.camOn) return;
    this.devices = devices;
    if (this.state.readsOnly && (devices.micOn || devices.camOn)) this.turnOnMedia();
    this.announce();
  }

  /** Fetches the lines that were finished after the call closed. If it can't, the lines in hand remain. */
  async completeTranscript(): Promise<void> {
    const { phase } = this.state;
    if (phase.name !== 'over' || !phase.attended) return;
    const key = keyOf(phase.attended.seat);
    await this.captions.catchUp((cursor) => this.ports.api.captionsAfter(key, cursor)).catch(ignore);
  }

  report(kind: ErrorReport['kind'], source: string, code: string): void {
    this.reports.add(kind, source, code);
    if (this.state.links.events === 'up') void this.reports.flush();
  }

  private link(name: LinkName, kind: ErrorReport['kind'], open: (seat: Seat, attempt: Attempt) => () => void): Link {
    return new Link({
      clock: this.ports.clock,
      open: (attempt) => this.seat && open(this.seat, attempt),
      onStatus: (status) => this.store.setState(({ links }) => ({ links: { ...links, [name]: status } })),
      onFailure: (code) => {
        const outcome = outcomeOfCode(code);
        if (outcome) this.finish(outcome);
        else this.report(kind, name, code);
      },
    });
  }

  private openEvents({ token }: Seat, attempt: Attempt): () => void {
    const channel = this.ports.openChannel(token, this.handlers(attempt), attempt.down);
    this.channel = channel;
    return () => {
      // History is fetched anew after the next snapshot, which is when the gap is known to be closed.
      this.links.history.stop();
      for (const stream of this.streams) stream.interrupt();
      if (this.channel !== channel) return;
      this.channel = undefined;
      channel.close();
    };
  }

  private openMedia(seat: Seat, attempt: Attempt): () => void {
    const { api, media } = this.ports;
    api
      .mediaToken(keyOf(seat))
      .then((token) => (attempt.isCurrent() ? media.connect(token, attempt.down) : undefined))
      .then(attempt.up, (error: unknown) => attempt.down(codeOf(error)));
    return () => media.disconnect();
  }

  private openHistory(seat: Seat, attempt: Attempt): () => void {
    Promise.all(this.streams.map((stream) => stream.catchUp(keyOf(seat)))).then(attempt.up, (error: unknown) =>
      attempt.down(codeOf(error)),
    );
    return ignore;
  }

  private handlers(attempt: Attempt): Partial<ServerEvents> {
    const own: Partial<ServerEvents> = {
      'meeting.snapshot': ({ meeting, self, participants, captionStatus }) => {
        attempt.up();
        this.store.setState({ participants, captionStatus });
        this.updateSeat({ meeting, self });
        this.announce();
        // The network is back, so media need not sit out the rest of its wait.
        this.links.media.retry();
        void this.reports.flush();
      },
      'meeting.update': (meeting) => this.updateSeat({ meeting }),
      'participant.update': (participant) => {
        this.store.setState({ participants: withParticipant(this.state.participants, participant) });
        if (participant.id === this.seat?.self.id) this.updateSeat({ self: participant });
      },
      'seat.replaced': () => this.finish('replaced'),
      'caption.status': (captionStatus) => this.store.setState({ captionStatus }),
    };
    const all = [own, ...this.streams.map(({ handlers }) => handlers)].flatMap(
      Object.entries<(...args: never[]) => void>,
    );
    return Object.fromEntries(
      all.map(([name, handle]) => [name, (...args: never[]) => attempt.isCurrent() && handle(...args)]),
    );
  }

  private updateSeat(change: Partial<Seat>): void {
    if (!this.seat) return;
    const seat = { ...this.seat, ...change };
    if (seat.self.status === 'removed') this.finish('removed');
    else if (seat.meeting.state === 'ended') this.finish('ended', seat);
    else this.occupy(seat);
  }

  private occupy(seat: Seat): void {
    const phase = phaseOfSeat(seat);
    const { captionLanguage } = this.state;
    const { languages } = seat.meeting;
    this.store.setState({
      phase,
      captionLanguage: languages.includes(captionLanguage) ? captionLanguage : (languages[0] ?? captionLanguage),
    });
    this.startMedia();
    if (this.isAdmitted) this.links.history.start();
  }

  private startMedia(): void {
    if (this.isAdmitted && !this.state.readsOnly) this.links.media.start();
  }

  private finish(outcome: Outcome, seat = this.seat): void {
    const { phase } = this.state;
    if (phase.name === 'over') return;
    const mayRead = phase.name === 'meeting' && (outcome === 'ended' || outcome === 'left');
    const attended = mayRead && seat ? { seat, durationMs: this.durationOf(seat) } : undefined;
    this.store.setState({ phase: { name: 'over', outcome, attended } });
    for (const link of Object.values(this.links)) link.stop();
    void this.reports.flush();
  }

  private durationOf({ meeting: { startedAt, endedAt } }: Seat): number {
    const end = endedAt ? Date.parse(endedAt) : this.ports.clock.now();
    return startedAt ? Math.max(0, end - Date.parse(startedAt)) : 0;
  }

  /** Tells the server one's own state. A lost message does no harm, as every snapshot is answered with it again. */
  private announce(): void {
    if (this.state.links.events !== 'up') return;
    const { captionLanguage } = this.state;
    this.channel?.send('participant.update', { ...this.devices, captionLanguage }).catch(ignore);
  }

  /** Sends an event that must be answered, and rejects with the server's refusal. */
  async ask<Name extends ClientEventName>(name: Name, payload: ClientEventPayload<Name>): Promise<void> {
    if (!this.channel || this.state.links.events !== 'up') throw new ApiError('unreachable');
    const answer = await this.channel.send(name, payload).catch(() => {
      throw new ApiError('timeout');
    });
    if (!answer.ok) throw new ApiError(answer.code);
  }
}
