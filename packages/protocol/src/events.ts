import type { z } from 'zod';
import type { ChatEvents } from './chat.ts';
import type { ErrorBody } from './errors.ts';
import type { FileEvents } from './files.ts';
import type { NoteEvents } from './note.ts';
import type { CaptionLine, CaptionStatus, Meeting, Participant } from './records.ts';
import type { EVENT_SCHEMAS, handshake } from './schemas/events.ts';

/** A refused handshake reaches the client as a `connect_error` whose `data` is an `ErrorBody`. */
export type Handshake = z.infer<typeof handshake>;

export type ClientEventName = keyof typeof EVENT_SCHEMAS;
export type ClientEventPayload<Name extends ClientEventName> = z.output<(typeof EVENT_SCHEMAS)[Name]>;
export type Acknowledgement = { ok: true } | ({ ok: false } & ErrorBody);

export type ClientEvents = {
  [Name in ClientEventName]: (
    payload: ClientEventPayload<Name>,
    acknowledge: (result: Acknowledgement) => void,
  ) => void;
};

/** The whole state of a meeting, as one participant may see it. */
export interface MeetingSnapshot {
  meeting: Meeting;
  self: Participant;
  /**
   * Everyone who was ever admitted, so that old lines keep their speakers' names. The host also gets those who wait.
   * Empty for someone who is waiting.
   */
  participants: Participant[];
  /** For the host: those who were turned away without ever being let in. Absent if there are none. */
  declined?: Participant[];
  captionStatus: CaptionStatus;
}

export interface ServerEvents extends ChatEvents, FileEvents, NoteEvents {
  /** Sent on each connection, and again on being let in. Earlier captions come from the `captionHistory` route. */
  'meeting.snapshot': (snapshot: MeetingSnapshot) => void;
  'meeting.update': (meeting: Meeting) => void;
  'participant.update': (participant: Participant) => void;
  /** To the one person: the host has muted their microphone. They may turn it on again. */
  'participant.muted': () => void;
  /** Control has passed to this participant. */
  'presenter.set': (participantId: string) => void;
  /** The same seat was taken on another device or tab. This connection is closed and must not retry by itself. */
  'seat.replaced': () => void;

  /** Words so far. Replaced, by its id, with a later partial or the final line. Never stored. */
  'caption.partial': (line: CaptionLine) => void;
  /** Sent once the original is known, and again under the same id as translations arrive, and when extended or revised. */
  'caption.final': (line: CaptionLine, cursor: number) => void;
  /** A partial line came to nothing or was added to an earlier line. With no id, all of them came to nothing. */
  'caption.drop': (lineId: string | null) => void;
  'caption.status': (status: CaptionStatus) => void;
}
