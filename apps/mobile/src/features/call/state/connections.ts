import type { ClientEventName, ClientEventPayload, ErrorReport, ServerEvents } from '@mvm/protocol';
import { ApiError } from '@/services/api/errors';
import { keyOf, outcomeOfCode, type LinkName, type Outcome, type Seat } from './call-state';
import { ErrorReports } from './error-reports';
import { Link, type Attempt, type LinkStatus } from './link';
import { codeOf, type CallPorts, type EventChannel, type Stream, type StreamHost } from './ports';

type Handler = (...args: never[]) => void;

interface Owner {
  seat(): Seat | undefined;
  onStatus(name: LinkName, status: LinkStatus): void;
  /** A failure that no retry could mend. */
  onRefused(outcome: Outcome): void;
}

const ignore = () => undefined;

/** A call's socket, media and history, and the reports of their failures. */
export class Connections implements StreamHost {
  readonly links: Record<LinkName, Link>;
  private readonly reports: ErrorReports;
  private readonly streams: Stream[] = [];
  private readonly listeners: Partial<ServerEvents>[] = [];
  private channel: EventChannel | undefined;
  private wentSilent = false;

  constructor(
    private readonly ports: CallPorts,
    private readonly owner: Owner,
  ) {
    this.reports = new ErrorReports(ports.api, ports.clock);
    this.links = {
      events: this.link('events', 'network', (seat, attempt) => this.openEvents(seat, attempt)),
      media: this.link('media', 'media', (seat, attempt) => this.openMedia(seat, attempt)),
      history: this.link('history', 'network', (seat, attempt) => this.openHistory(seat, attempt)),
    };
  }

  /** Several may listen for one event. They hear it in the order in which they asked. */
  listen(handlers: Partial<ServerEvents>): void {
    this.listeners.push(handlers);
  }

  follow(stream: Stream): void {
    this.streams.push(stream);
    this.listen(stream.handlers);
  }

  async ask<Name extends ClientEventName>(name: Name, payload: ClientEventPayload<Name>): Promise<void> {
    if (!this.channel || !this.links.events.isUp) throw new ApiError('unreachable');
    const answer = await this.channel.send(name, payload).catch(() => {
      throw new ApiError('timeout');
    });
    if (!answer.ok) throw new ApiError(answer.code);
  }

  report(kind: ErrorReport['kind'], source: string, code: string): void {
    this.reports.add(kind, source, code);
    if (this.links.events.isUp) void this.reports.flush();
  }

  retry(): void {
    for (const link of Object.values(this.links)) link.retry();
  }

  reconnect(): void {
    this.links.events.renew();
    this.links.media.renew();
  }

  /** Socket.IO drops an event that arrives together with the close, so the close waits for the answer. */
  sayGoodbye(): void {
    const { channel } = this;
    this.channel = undefined;
    void channel
      ?.send('participant.leave', {})
      .catch(ignore)
      .then(() => channel.close());
  }

  stop(): void {
    for (const link of Object.values(this.links)) link.stop();
    void this.reports.flush();
  }

  private link(name: LinkName, kind: ErrorReport['kind'], open: (seat: Seat, attempt: Attempt) => () => void): Link {
    // Without media there are still captions. Without either of the others there is no call.
    const isOptional = name === 'media';
    return new Link({
      clock: this.ports.clock,
      isOptional,
      open: (attempt) => {
        const seat = this.owner.seat();
        return seat && open(seat, attempt);
      },
      onStatus: (status) => this.owner.onStatus(name, status === 'blocked' && !isOptional ? 'lost' : status),
      onFailure: (code, isQuiet) => {
        const outcome = outcomeOfCode(code);
        if (outcome) this.owner.onRefused(outcome);
        else if (!isQuiet) this.report(kind, name, code);
      },
    });
  }

  private openEvents({ token }: Seat, attempt: Attempt): () => void {
    const onSnapshot = () => {
      attempt.up();
      // The network is back, so media need not sit out the rest of its wait.
      // Media that lived through the same silence is as good as dead, but would take 15 s to find that out.
      if (this.wentSilent) this.links.media.renew();
      else this.links.media.retry();
      this.wentSilent = false;
      void this.reports.flush();
    };
    const onDown = (code: string) => {
      this.wentSilent ||= code === 'ping_timeout';
      attempt.down(code);
    };
    const handlers = merged([{ 'meeting.snapshot': onSnapshot }, ...this.listeners], attempt);
    const channel = this.ports.openChannel(token, handlers, onDown);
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
    const onDown = (code: string) => (code === 'publish_failed' ? attempt.relapse(code) : attempt.down(code));
    api
      .mediaToken(keyOf(seat))
      .then((token) => (attempt.isCurrent() ? media.connect(token, onDown) : undefined))
      .then(attempt.up, (error: unknown) => attempt.down(codeOf(error)));
    return () => media.disconnect();
  }

  private openHistory(seat: Seat, attempt: Attempt): () => void {
    Promise.all(this.streams.map((stream) => stream.catchUp(keyOf(seat)))).then(attempt.up, (error: unknown) =>
      attempt.down(codeOf(error)),
    );
    return ignore;
  }
}

/** One handler for each event, which tells each of its listeners for as long as the attempt lasts. */
function merged(listeners: Partial<ServerEvents>[], attempt: Attempt): Partial<ServerEvents> {
  const handlers: Record<string, Handler> = {};
  for (const [name, handle] of listeners.flatMap(Object.entries<Handler>)) {
    const earlier = handlers[name];
    handlers[name] = (...args) => {
      earlier?.(...args);
      if (attempt.isCurrent()) handle(...args);
    };
  }
  return handlers;
}
