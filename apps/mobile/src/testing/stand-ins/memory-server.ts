import {
  LANGUAGE_CODES,
  Refusal,
  ROUTES,
  type LanguageCode,
  type Meeting,
  type RouteBody,
  type RouteName,
  type RouteQuery,
  type RouteReply,
} from '@mvm/protocol';
import { ROUTE_SCHEMAS } from '@mvm/protocol/schemas';
import { describeExport } from '@mvm/protocol/transcript';
import { HOST, type RecordStore } from './record-store';

export const PASSWORD = 'correct horse battery';
export const TOKENS = { account: 'account-token', host: 'host-seat-token', guest: 'guest-seat-token' };
/** The participant whom each seat's token stands for. */
export const SEATS: Partial<Record<string, string>> = { [TOKENS.host]: 'ann', [TOKENS.guest]: 'me' };

interface Request<Name extends RouteName> {
  body: RouteBody<Name>;
  query: RouteQuery<Name>;
  token: string | undefined;
}

type Handlers = { [Name in RouteName]?: (request: Request<Name>) => RouteReply<Name> };
type Schemas = Partial<Record<'params' | 'body' | 'query' | 'reply', { parse(value: unknown): unknown }>>;

const settingsIn = ({ repeats, ...rest }: RouteBody<'editMeeting'>) =>
  ({ ...rest, ...(repeats !== undefined && { repeats: repeats ?? undefined }) }) as Partial<Meeting>;

/** The REST API, with one host and fixed tokens. What goes in and out must pass the protocol's own schemas. */
export class MemoryServer {
  readonly requests: { origin: string; route: RouteName; token: string | undefined; body: unknown }[] = [];

  constructor(private readonly records: RecordStore) {}

  /** Throws a `Refusal` where the server would, and an `Error` for what it was never taught. */
  answer(origin: string, route: RouteName, { body, query, token }: { body: unknown; query: unknown; token?: string }) {
    this.requests.push({ origin, route, token, body });
    const hasAccount = token === TOKENS.account;
    const hasSeat = SEATS[token ?? ''] !== undefined;
    const allowed = { anyone: true, account: hasAccount, seat: hasSeat, member: hasAccount || hasSeat };
    if (!allowed[ROUTES[route].caller]) throw new Refusal('unauthorized');

    const handle = this.handlers[route] as ((request: object) => unknown) | undefined;
    if (!handle) throw new Error(`The in-memory server has no answer to ${route}`);
    const schemas: Schemas = ROUTE_SCHEMAS[route];
    const reply = handle({ body: schemas.body?.parse(body), query: schemas.query?.parse(query ?? {}), token });
    return schemas.reply?.parse(reply);
  }

  private readonly handlers: Handlers = {
    signIn: ({ body }) => {
      if (body.username !== HOST.providerSubject || body.password !== PASSWORD) throw new Refusal('wrong_credentials');
      return { token: TOKENS.account, user: HOST };
    },
    signOut: () => undefined,
    me: () => HOST,
    listMeetings: () => [this.records.meeting],
    createMeeting: ({ body }) => this.records.changeMeeting({ ...settingsIn(body), state: 'scheduled' }),
    editMeeting: ({ body }) => this.records.changeMeeting(settingsIn(body)),
    listLanguages: () => ({ languages: [...LANGUAGE_CODES] }),
    checkLanguages: () => ({ untranslated: [] }),
    startMeeting: () => this.records.changeMeeting({ state: 'live' }),
    endMeeting: ({ body }) =>
      this.records.changeMeeting(
        body?.keepLink
          ? { state: 'scheduled', startedAt: null }
          : { state: 'ended', endedAt: new Date().toISOString() },
      ),
    getTerms: () => ({ terms: this.records.terms }),
    setTerms: ({ body }) => body,
    previewMeeting: ({ body }) => this.meetingOf(body.code),
    joinMeeting: ({ body: { code, displayName, captionLanguage }, token }) => {
      const meeting = this.meetingOf(code);
      const isHost = token === TOKENS.account;
      const participant = this.records.putParticipant(isHost ? 'ann' : 'me', {
        displayName,
        captionLanguage: captionLanguage as LanguageCode,
        status: isHost || (meeting.autoAdmit && meeting.state === 'live') ? 'joined' : 'waiting',
      });
      return { token: isHost ? TOKENS.host : TOKENS.guest, participant, meeting };
    },
    checkSeats: () => ({ standing: this.records.participant('me')?.status === 'removed' ? 'removed' : 'allowed' }),
    mediaToken: () => ({ token: 'media-token' }),
    listParticipants: () => this.records.participants,
    captionHistory: ({ query }) => {
      const { lines } = this.records;
      return { lines: lines.slice(query.after), cursor: lines.length, more: false };
    },
    chatHistory: ({ query }) => {
      const { messages } = this.records;
      return { messages: messages.slice(query.after), cursor: messages.length, more: false };
    },
    getNote: () => ({ ...this.records.note, steps: [] }),
    listFiles: () => this.records.files,
    getRecord: ({ token }) => ({
      ...this.records.meeting,
      until: null,
      self: this.records.participant(SEATS[token ?? ''] ?? 'ann'),
    }),
    createDownload: ({ body }) => {
      const { files, meeting } = this.records;
      const file = body.kind === 'file' ? files.find(({ id }) => id === body.fileId) : describeExport(meeting, body);
      if (!file) throw new Refusal('file_not_found');
      return { ...file, path: '/downloads/meeting?ticket=one', expiresAt: new Date().toISOString() };
    },
    reportError: () => undefined,
  };

  private meetingOf(code: string): Meeting {
    const { meeting } = this.records;
    if (code !== meeting.code) throw new Refusal('meeting_not_found');
    if (meeting.state === 'ended') throw new Refusal('meeting_ended');
    return meeting;
  }
}
