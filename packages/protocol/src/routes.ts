import type { z } from 'zod';
import type { ROUTE_SCHEMAS } from './schemas/routes.ts';

/**
 * Who may call a route. Tokens travel as `Authorization: Bearer`.
 * - `account`: the token from sign-in.
 * - `seat`: the token from joining, for the meeting in the path.
 * - `member`: the seat of someone who was let in, or the account of the meeting's host.
 */
export type Caller = 'anyone' | 'account' | 'seat' | 'member';

export const ROUTES = {
  signUp: { method: 'POST', path: '/auth/signup', caller: 'anyone' },
  signIn: { method: 'POST', path: '/auth/signin', caller: 'anyone' },
  signOut: { method: 'POST', path: '/auth/signout', caller: 'account' },
  me: { method: 'GET', path: '/me', caller: 'account' },
  /** Ends the account's other sessions. */
  changePassword: { method: 'PUT', path: '/me/password', caller: 'account' },
  deleteAccount: { method: 'DELETE', path: '/me', caller: 'account' },

  listMeetings: { method: 'GET', path: '/meetings', caller: 'account' },
  /** With the `requestId` of an earlier call, it answers with that call's meeting. */
  createMeeting: { method: 'POST', path: '/meetings', caller: 'account' },
  /** Which directions between these languages go untranslated for now. It also has their models fetched ahead. */
  checkLanguages: { method: 'POST', path: '/meetings/check-languages', caller: 'account' },
  getMeeting: { method: 'GET', path: '/meetings/:id', caller: 'account' },
  editMeeting: { method: 'PATCH', path: '/meetings/:id', caller: 'account' },
  deleteMeeting: { method: 'DELETE', path: '/meetings/:id', caller: 'account' },
  startMeeting: { method: 'POST', path: '/meetings/:id/start', caller: 'account' },
  endMeeting: { method: 'POST', path: '/meetings/:id/end', caller: 'account' },
  /** Schedules an ended meeting's link anew. If the link has a meeting to come already, it answers with that. */
  meetAgain: { method: 'POST', path: '/meetings/:id/again', caller: 'account' },
  getTerms: { method: 'GET', path: '/meetings/:id/terms', caller: 'account' },
  /** Replaces the whole list. A live meeting's captions use it at once. */
  setTerms: { method: 'PUT', path: '/meetings/:id/terms', caller: 'account' },

  /** The caption languages that this server's translators declare. */
  listLanguages: { method: 'GET', path: '/languages', caller: 'anyone' },
  previewMeeting: { method: 'POST', path: '/meetings/preview', caller: 'anyone' },
  /** With the host's account token, the seat is the host's. Any other bearer token is ignored. */
  joinMeeting: { method: 'POST', path: '/meetings/join', caller: 'anyone' },
  /** Whether the host still keeps the holder of these seats out. `gone`: the meeting is over, or the seats are unknown. */
  checkSeats: { method: 'POST', path: '/meetings/check-seats', caller: 'anyone' },
  mediaToken: { method: 'POST', path: '/meetings/:id/media-token', caller: 'seat' },

  /** Everyone who was let in. */
  listParticipants: { method: 'GET', path: '/meetings/:id/participants', caller: 'member' },
  /** What a member needs to know of a meeting to read and save its record. */
  getRecord: { method: 'GET', path: '/meetings/:id/record', caller: 'member' },
  /** Gives a short-lived address for one file or export, which needs no token. */
  createDownload: { method: 'POST', path: '/meetings/:id/downloads', caller: 'member' },
  captionHistory: { method: 'GET', path: '/meetings/:id/captions', caller: 'member' },
  chatHistory: { method: 'GET', path: '/meetings/:id/chat', caller: 'member' },
  getNote: { method: 'GET', path: '/meetings/:id/note', caller: 'member' },
  listFiles: { method: 'GET', path: '/meetings/:id/files', caller: 'member' },
  /** Multipart, with the file in the field `file`. */
  uploadFile: { method: 'POST', path: '/meetings/:id/files', caller: 'member' },
  /** Answers with the file's bytes. */
  openFile: { method: 'GET', path: '/meetings/:id/files/:fileId', caller: 'member' },
  /** For its uploader and the host. */
  removeFile: { method: 'DELETE', path: '/meetings/:id/files/:fileId', caller: 'member' },

  requestLanguage: { method: 'POST', path: '/language-requests', caller: 'account' },
  reportError: { method: 'POST', path: '/errors', caller: 'anyone' },
} as const satisfies Record<string, { method: string; path: string; caller: Caller }>;

export type RouteName = keyof typeof ROUTES;

type Part<Name extends RouteName, Key extends string> =
  (typeof ROUTE_SCHEMAS)[Name] extends Record<Key, infer Schema> ? Schema : z.ZodUndefined;

export type RouteParams<Name extends RouteName> = z.output<Part<Name, 'params'>>;
export type RouteQuery<Name extends RouteName> = z.output<Part<Name, 'query'>>;
export type RouteBody<Name extends RouteName> = z.output<Part<Name, 'body'>>;
/** A route with no reply answers 204. */
export type RouteReply<Name extends RouteName> = z.output<Part<Name, 'reply'>>;
