import type {
  Acknowledgement,
  CaptionPage,
  ClientEventName,
  ClientEventPayload,
  ErrorReport,
  LanguageCode,
  Meeting,
  Participant,
  RouteReply,
  ServerEvents,
} from '@mvm/protocol';

export interface Clock {
  now(): number;
  /** Returns a function that cancels the wait. */
  after(ms: number, run: () => void): () => void;
}

/** What a request needs in order to speak for a seat. */
export interface SeatKey {
  meetingId: string;
  token: string;
}

export type CallSettings = Partial<Pick<Meeting, 'autoAdmit' | 'everyoneContributes'>>;

/** A refusal rejects with an error whose `code` is the server's. */
export interface CallApi {
  join(captionLanguage: LanguageCode): Promise<RouteReply<'joinMeeting'>>;
  start(meetingId: string): Promise<Meeting>;
  end(meetingId: string, how: { keepLink?: boolean }): Promise<Meeting>;
  edit(meetingId: string, settings: CallSettings): Promise<Meeting>;
  languages(): Promise<LanguageCode[]>;
  participants(seat: SeatKey): Promise<Participant[]>;
  mediaToken(seat: SeatKey): Promise<string>;
  captionsAfter(seat: SeatKey, cursor: number): Promise<CaptionPage>;
  report(report: Omit<ErrorReport, 'appVersion'>): Promise<void>;
}

export interface EventChannel {
  /** Rejects if no answer comes. */
  send<Name extends ClientEventName>(name: Name, payload: ClientEventPayload<Name>): Promise<Acknowledgement>;
  /** No handler is called after this. */
  close(): void;
}

/** Connects once. `onDown` reports a failure to connect as well as a later drop. */
export type OpenChannel = (
  token: string,
  handlers: Partial<ServerEvents>,
  onDown: (code: string) => void,
) => EventChannel;

export interface MediaTransport {
  connect(token: string, onDown: (code: string) => void): Promise<void>;
  disconnect(): void;
}

/** Something that the call keeps up to date over its socket: captions, chat, files, the note. */
export interface Stream {
  handlers: Partial<ServerEvents>;
  /** Fetches what was missed, once live events are flowing. A rejection is retried under the call's banner. */
  catchUp(seat: SeatKey): Promise<void>;
  /** The live events have stopped, and a catch-up in hand is out of date. */
  interrupt(): void;
}

/** What a stream may ask of its call. */
export interface StreamHost {
  follow(stream: Stream): void;
  /** Rejects with an `ApiError`: the server's refusal, or `unreachable` or `timeout` if no answer came. */
  ask<Name extends ClientEventName>(name: Name, payload: ClientEventPayload<Name>): Promise<void>;
  report(kind: ErrorReport['kind'], source: string, code: string): void;
}

export interface CallPorts {
  api: CallApi;
  openChannel: OpenChannel;
  media: MediaTransport;
  clock: Clock;
}

/** Only a short code is taken from an error, since its message may hold an address or a token. */
export function codeOf(error: unknown): string {
  const code = typeof error === 'object' && error !== null && 'code' in error ? error.code : undefined;
  return typeof code === 'string' && /^[\w.-]{1,48}$/.test(code) ? code : 'failed';
}
