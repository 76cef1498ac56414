import type {
  ClientEventName,
  ClientEventPayload,
  ErrorReport,
  LanguageCode,
  Meeting,
  ServerEvents,
} from '@mvm/protocol';
import { createStore, type StoreApi } from 'zustand/vanilla';
import { CaptionLog } from '@/features/captions/caption-log';
import { captionStream } from '@/features/captions/caption-stream';
import {
  initialCallState,
  isKeptMuted,
  keyOf,
  outcomeOfCode,
  phaseOfSeat,
  seatOf,
  withLanguages,
  type CallState,
  type Outcome,
  type Over,
  type Seat,
} from './call-state';
import { Connections } from './connections';
import { endingOf, isSameSitting, outcomeOfEnd } from './ending';
import { codeOf, type CallPorts, type CallSettings, type Stream, type StreamHost } from './ports';
import { withParticipant } from './roster';

const ignore = () => undefined;

/** One person's way through one meeting, from Pre-join to its end. */
export class Call implements StreamHost {
  readonly store: StoreApi<CallState>;
  readonly captions: CaptionLog;
  private readonly connections: Connections;
  private devices = { micOn: false, camOn: false };
  /** The meeting whose captions, chat, files and note this call holds. */
  private held: Meeting | undefined;

  constructor(
    private readonly ports: CallPorts,
    captionLanguage: LanguageCode,
  ) {
    this.store = createStore(() => initialCallState(captionLanguage));
    this.captions = new CaptionLog(
      () => ports.clock.now(),
      (speakerId) => this.state.participants.some((one) => one.id === speakerId && isKeptMuted(this.state.phase, one)),
    );
    this.connections = new Connections(ports, {
      seat: () => this.seat,
      onStatus: (name, status) => this.store.setState(({ links }) => ({ links: { ...links, [name]: status } })),
      onRefused: (outcome) => this.finish(outcome),
    });
    this.listen({
      'meeting.snapshot': ({ meeting, self, participants, declined = [], captionStatus }) => {
        this.store.setState({ participants: [...participants, ...declined], captionStatus });
        this.updateSeat({ meeting, self });
        this.announce();
      },
      'meeting.update': (meeting) => this.updateSeat({ meeting }),
      'participant.update': (participant) => {
        this.store.setState({ participants: withParticipant(this.state.participants, participant) });
        if (participant.id === this.seat?.self.id) this.updateSeat({ self: participant });
      },
      'seat.replaced': () => this.finish('replaced'),
      'caption.status': (captionStatus) => this.store.setState({ captionStatus }),
    });
    this.follow(captionStream(this.captions, ports.api));
    this.store.subscribe(({ captionStatus }, before) => {
      if (captionStatus === 'unavailable' && before.captionStatus !== captionStatus) {
        this.report('caption', 'captions', captionStatus);
      }
    });
  }

  private get state(): CallState {
    return this.store.getState();
  }

  get seat(): Seat | undefined {
    return seatOf(this.state.phase);
  }

  private get isAdmitted(): boolean {
    const { phase } = this.state;
    return phase.name === 'meeting' && phase.seat.self.status === 'joined';
  }

  listen(handlers: Partial<ServerEvents>): void {
    this.connections.listen(handlers);
  }

  follow(stream: Stream): void {
    this.connections.follow(stream);
  }

  ask<Name extends ClientEventName>(name: Name, payload: ClientEventPayload<Name>): Promise<void> {
    return this.connections.ask(name, payload);
  }

  report(kind: ErrorReport['kind'], source: string, code: string): void {
    this.connections.report(kind, source, code);
  }

  retry(): void {
    this.connections.retry();
  }

  /** For a device that has moved to another network, where its connections are dead but don't know it yet. */
  reconnect(): void {
    this.connections.reconnect();
  }

  async join({ readsOnly = false, projects = false } = {}): Promise<void> {
    if (this.state.phase.name !== 'prejoin') return;
    const { api } = this.ports;
    const joining = { name: 'joining' } as const;
    const abandoned = () => this.state.phase !== joining;
    this.store.setState({ phase: joining, readsOnly });
    try {
      const { token, meeting, participant } = await api.join(this.state.captionLanguage);
      if (abandoned()) return;
      if (this.held && !isSameSitting(this.held, meeting)) {
        this.store.setState({ successor: meeting });
        return;
      }
      const purpose = projects ? { projects } : readsOnly && { justReads: true };
      this.store.setState({ phase: phaseOfSeat({ token, meeting, self: participant, ...purpose }) });
      // Side by side with the socket, as hearing the others needs nothing from it.
      this.startMedia();
      this.connections.links.events.start();
    } catch (failure) {
      const code = codeOf(failure);
      // The host has changed the languages since the preview, so Pre-join must offer the new ones.
      const languages = code === 'language_not_in_meeting' ? await api.languages().catch(ignore) : undefined;
      if (abandoned()) return;
      const outcome = outcomeOfCode(code);
      if (outcome === 'ended' || outcome === 'removed') this.finish(outcome);
      else
        this.store.setState({
          phase: { name: 'prejoin', failure },
          ...(languages && withLanguages(this.state, languages)),
        });
    }
  }

  /** Gives up a place on the waiting list and joins afresh, for a host who has signed in meanwhile. */
  async joinAsHost(): Promise<void> {
    const { phase, readsOnly } = this.state;
    if (phase.name !== 'waiting' || phase.seat.self.role === 'host') return;
    this.connections.sayGoodbye();
    this.connections.stop();
    this.store.setState({ phase: { name: 'prejoin' } });
    await this.join({ readsOnly });
  }

  /** Goes back to Pre-join after leaving, or after losing the seat. */
  comeBack(): void {
    if (this.state.phase.name === 'over') this.store.setState({ phase: { name: 'prejoin' } });
  }

  /** Shows Meeting ended again after a reload. */
  resumeOver(phase: Over): void {
    this.held = phase.attended?.seat.meeting;
    this.store.setState({ phase });
    this.recallNames().catch(ignore);
  }

  leave(): void {
    this.connections.sayGoodbye();
    this.finish('left');
  }

  async startMeeting(): Promise<void> {
    if (this.seat) await this.ports.api.start(this.seat.meeting.id);
  }

  async endForAll(how: { keepLink?: boolean } = {}): Promise<void> {
    if (!this.seat) return;
    const meeting = await this.ports.api.end(this.seat.meeting.id, how);
    if (meeting.state === 'scheduled') this.finish('rehearsal');
    else this.updateSeat({ meeting });
  }

  async changeSettings(settings: CallSettings): Promise<void> {
    if (this.seat) this.updateSeat({ meeting: await this.ports.api.edit(this.seat.meeting.id, settings) });
  }

  /** Connects sound and video for someone who came only to read. */
  turnOnMedia(): void {
    this.store.setState({ readsOnly: false });
    this.startMedia();
  }

  setCaptionLanguage(captionLanguage: LanguageCode): void {
    this.store.setState({ captionLanguage });
    this.announce();
  }

  alsoRead(alsoReads: LanguageCode[]): void {
    this.store.setState({ alsoReads });
    this.announce();
  }

  setDevices(devices: { micOn: boolean; camOn: boolean }): void {
    if (devices.micOn === this.devices.micOn && devices.camOn === this.devices.camOn) return;
    this.devices = devices;
    if (this.state.readsOnly && (devices.micOn || devices.camOn)) this.turnOnMedia();
    this.announce();
  }

  /** Fetches what the transcript lacks, such as lines that were finished after the call closed. Rejects if it can't. */
  async completeTranscript(): Promise<{ transcribing: boolean }> {
    const { phase, links, captionStatus } = this.state;
    const seat = phase.name === 'over' ? phase.attended?.seat : this.seat;
    if (!seat || links.history === 'up') return { transcribing: captionStatus === 'behind' };
    const [, rest] = await Promise.all([
      this.recallNames(),
      this.captions.complete((cursor) => this.ports.api.captionsAfter(keyOf(seat), cursor)),
    ]);
    return rest;
  }

  private async recallNames(): Promise<void> {
    const { phase } = this.state;
    if (phase.name !== 'over' || !phase.attended || this.state.participants.length > 0) return;
    const participants = await this.ports.api.participants(keyOf(phase.attended.seat));
    if (this.state.phase === phase) this.store.setState({ participants });
  }

  private updateSeat(change: Partial<Seat>): void {
    if (!this.seat) return;
    const seat = { ...this.seat, ...change };
    if (seat.self.status === 'removed') this.finish('removed');
    else if (seat.meeting.state === 'ended') this.finish(outcomeOfEnd(seat.meeting), seat);
    else this.occupy(seat);
  }

  private occupy(seat: Seat): void {
    this.store.setState({ phase: phaseOfSeat(seat), ...withLanguages(this.state, seat.meeting.languages) });
    if (this.isAdmitted) this.held = seat.meeting;
    this.startMedia();
    // A gap is closed only by history that was fetched while live events were flowing.
    const { events, history } = this.connections.links;
    if (this.isAdmitted && events.isUp) history.start();
  }

  private startMedia(): void {
    if (this.isAdmitted && !this.state.readsOnly) this.connections.links.media.start();
  }

  private finish(outcome: Outcome, seat = this.seat): void {
    const { phase } = this.state;
    if (phase.name === 'over') return;
    this.store.setState({ phase: endingOf(phase, outcome, seat, this.ports.clock.now()) });
    this.connections.stop();
  }

  /** Tells the server one's own state. A lost message does no harm, as every snapshot is answered with it again. */
  private announce(): void {
    const { captionLanguage, alsoReads } = this.state;
    this.ask('participant.update', { ...this.devices, captionLanguage, alsoReads }).catch(ignore);
  }
}
