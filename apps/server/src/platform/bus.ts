import { randomUUID } from 'node:crypto';
import type { Meeting, Participant } from '@mvm/protocol';
import type { Cluster } from './cluster/cluster.ts';
import type { Log } from './log.ts';

/** What features tell each other. Meeting and participant events are published in the meeting's turn. */
export interface BusEvents {
  'server.started': [];
  'server.stopping': [];
  'meeting.changed': [meeting: Meeting, before: Meeting];
  /** The meeting is still live, and ends once every listener is done. */
  'meeting.ending': [meeting: Meeting];
  /** A rehearsal's words and seats have been deleted. The `meeting.changed` that schedules it again follows. */
  'meeting.rehearsed': [ended: Meeting, castIds: string[]];
  'meeting.deleted': [meeting: Meeting];
  /** The records of one or more meetings have been deleted for their age, or as a rehearsal's. */
  'content.expired': [];
  'participant.changed': [participant: Participant, before: Participant | undefined, wasEverAdmitted: boolean];
  /** Someone who waited may now see the meeting. It follows their `participant.changed`. */
  'participant.admitted': [participant: Participant];
  /** One device has lost its hold on a seat, which another may still have. */
  'seat.revoked': [seat: { meetingId: string; participantId: string; tokenHash: string }];
  /** A new connection is about to hold the seat. */
  'seat.taken': [participantId: string];
  /** Asks which server has this participant's connection or, with no id, everyone's. */
  'seats.sought': [participantId?: string];
  'seats.held': [participantIds: string[]];
  /** By the host. The record is from before that. */
  'participant.muted': [before: Participant];
  'mute.answered': [meetingId: string, participantId: string];
  'note.saveTried': [meetingId: string, participantId: string, outcome: 'served' | 'conflicted'];
  /** Someone is about to connect to a meeting's sound and video. */
  'media.requested': [meetingId: string];
  'terms.changed': [meetingId: string];
  /** What the captioner was last told about a meeting no longer holds. */
  'captions.jobChanged': [meetingId: string];
  /** The last line of a meeting has been reported, which under load may be after its end. */
  'captions.finished': [meetingId: string];
  'session.ended': [sessionHash: string];
}

type Listener<Name extends keyof BusEvents> = (...details: BusEvents[Name]) => unknown;

interface Subscription<Name extends keyof BusEvents> {
  listener: Listener<Name>;
  onEveryServer: boolean;
}

/** The details are an object by position, since JSON would turn an array's `undefined` into null. */
interface Relayed {
  from: string;
  name: keyof BusEvents;
  details: object;
}

const CHANNEL = 'bus';

/** Unlike an EventEmitter, it awaits each listener in order, so that a reply follows all the effects of its request. */
export class Bus {
  private readonly id = randomUUID();
  private readonly subscriptions: { [Name in keyof BusEvents]?: Subscription<Name>[] } = {};

  constructor(
    private readonly cluster: Cluster,
    private readonly log: Log,
  ) {}

  /** Hears an event once, on the server where it happened. */
  on<Name extends keyof BusEvents>(name: Name, listener: Listener<Name>): void {
    this.subscribersOf(name).push({ listener, onEveryServer: false });
  }

  /** For a server's own sockets and memory. The publisher doesn't wait for the other servers. */
  onEveryServer<Name extends keyof BusEvents>(name: Name, listener: Listener<Name>): void {
    this.subscribersOf(name).push({ listener, onEveryServer: true });
  }

  async hearOtherServers(): Promise<void> {
    await this.cluster.listen(CHANNEL, (message) => this.receive(message as Relayed));
  }

  async publish<Name extends keyof BusEvents>(name: Name, ...details: BusEvents[Name]): Promise<void> {
    const subscribers = this.subscribersOf(name);
    // Other servers hear of it at the same point, after what earlier listeners have sent to their sockets.
    const firstShared = subscribers.find(({ onEveryServer }) => onEveryServer);
    for (const subscriber of subscribers) {
      if (subscriber === firstShared) {
        const relayed: Relayed = { from: this.id, name, details: Object.fromEntries<unknown>(details.entries()) };
        void this.cluster.tell(CHANNEL, relayed);
      }
      await this.call(name, subscriber, details);
    }
  }

  private receive({ from, name, details }: Relayed): void {
    if (from === this.id) return;
    const list = Object.assign([], details) as BusEvents[typeof name];
    for (const subscriber of this.subscribersOf(name))
      if (subscriber.onEveryServer) void this.call(name, subscriber, list);
  }

  /** What is published has already happened, so one listener's failure stops neither the others nor the publisher. */
  private async call<Name extends keyof BusEvents>(
    name: Name,
    { listener }: Subscription<Name>,
    details: BusEvents[Name],
  ) {
    try {
      await listener(...details);
    } catch (err) {
      this.log.error({ err, event: name }, 'A listener failed');
    }
  }

  private subscribersOf<Name extends keyof BusEvents>(name: Name): Subscription<Name>[] {
    const subscriptions: { [Each in Name]?: Subscription<Each>[] } = this.subscriptions;
    return (subscriptions[name] ??= []);
  }
}
