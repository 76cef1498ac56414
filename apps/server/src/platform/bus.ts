import type { Meeting, Participant } from '@mvm/protocol';
import type { Log } from './log.ts';

/** What features tell each other. Meeting and participant events are published in the meeting's turn. */
export interface BusEvents {
  'server.started': [];
  'server.stopping': [];
  'meeting.changed': [meeting: Meeting, before: Meeting];
  /** The meeting is still live, and ends once every listener is done. */
  'meeting.ending': [meeting: Meeting];
  'meeting.deleted': [meeting: Meeting];
  /** The records of one or more meetings have been deleted for their age. */
  'content.expired': [];
  'participant.changed': [participant: Participant, before: Participant | undefined];
  /** One device has lost its hold on a seat, which another may still have. */
  'seat.revoked': [meetingId: string];
  /** By the host. The record is from before that. */
  'participant.muted': [before: Participant];
  'terms.changed': [meetingId: string];
  /** The last line of a meeting has been reported, which under load may be after its end. */
  'captions.finished': [meetingId: string];
  'session.ended': [sessionHash: string];
}

type Listener<Name extends keyof BusEvents> = (...details: BusEvents[Name]) => unknown;

/** Unlike an EventEmitter, it awaits each listener in order, so that a reply follows all the effects of its request. */
export class Bus {
  private readonly listeners: { [Name in keyof BusEvents]: Listener<Name>[] } = {
    'server.started': [],
    'server.stopping': [],
    'meeting.changed': [],
    'meeting.ending': [],
    'meeting.deleted': [],
    'content.expired': [],
    'participant.changed': [],
    'seat.revoked': [],
    'participant.muted': [],
    'terms.changed': [],
    'captions.finished': [],
    'session.ended': [],
  };

  constructor(private readonly log: Log) {}

  on<Name extends keyof BusEvents>(name: Name, listener: Listener<Name>): void {
    this.listeners[name].push(listener);
  }

  /** What is published has already happened, so one listener's failure stops neither the others nor the publisher. */
  async publish<Name extends keyof BusEvents>(name: Name, ...details: BusEvents[Name]): Promise<void> {
    for (const listener of this.listeners[name]) {
      try {
        await listener(...details);
      } catch (err) {
        this.log.error({ err, event: name }, 'A listener failed');
      }
    }
  }
}
