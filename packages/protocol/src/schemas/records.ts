import { z } from 'zod';
import { ERRORS, type ErrorCode } from '../errors.ts';
import { UNDETERMINED } from '../languages.ts';
import { id, instant, languageCode } from './fields.ts';
import { presentedFile } from './files.ts';

export const user = z.object({
  id,
  /** The username, in the form that sign-in compares. */
  providerSubject: z.string(),
  displayName: z.string(),
  createdAt: instant,
});

/** The meeting keeps its time on the clocks of this zone. */
export const repeats = z.object({ every: z.enum(['day', 'week']), timeZone: z.string() });

export const meeting = z.object({
  id,
  code: z.string(),
  link: z.string(),
  title: z.string(),
  hostUserId: id,
  startAt: instant.nullable(),
  /** Absent for a single meeting. */
  repeats: repeats.optional(),
  languages: z.array(languageCode),
  autoAdmit: z.boolean(),
  /** When false, only the host and the presenter upload files and edit the note. */
  everyoneContributes: z.boolean(),
  /** Only the host, the presenter and those whom the host has allowed may use a microphone. */
  listenersMuted: z.literal(true).optional(),
  state: z.enum(['scheduled', 'live', 'ended']),
  presenterParticipantId: id.nullable(),
  presentedFile: presentedFile.nullable(),
  createdAt: instant,
  startedAt: instant.nullable(),
  endedAt: instant.nullable(),
  /**
   * Only in a connection's last `meeting.update`, when no record is kept.
   * - `deleted`: the host deleted the meeting or their account. Without a `startedAt`, it never began.
   * - `rehearsal`: it is scheduled again under the same link.
   */
  endedAs: z.enum(['deleted', 'rehearsal']).optional(),
});

/** What anyone who holds the code may know before joining. */
export const meetingPreview = meeting.pick({
  code: true,
  title: true,
  startAt: true,
  repeats: true,
  languages: true,
  autoAdmit: true,
  state: true,
});

export const participant = z.object({
  id,
  meetingId: id,
  userId: id.nullable(),
  displayName: z.string(),
  captionLanguage: languageCode,
  role: z.enum(['host', 'presenter', 'attendee']),
  status: z.enum(['waiting', 'joined', 'left', 'removed']),
  micOn: z.boolean(),
  camOn: z.boolean(),
  joinedAt: instant,
  /** Absent while the hand is down. */
  handRaisedAt: instant.optional(),
  /** The host lets them use a microphone although listeners are kept muted. */
  allowedToSpeak: z.literal(true).optional(),
  /** Further languages in which they get words as they are spoken. */
  alsoReads: z.array(languageCode).optional(),
  /** They lost their connection as the presenter, and are not back yet. */
  away: z.literal(true).optional(),
  /** They wait, but were in the meeting before. */
  returning: z.literal(true).optional(),
  /** A caption language that they have asked the host to add. */
  asksFor: languageCode.optional(),
  /** On the host's record: the languages that they were asked for and won't add. */
  declinedLanguages: z.array(languageCode).optional(),
});

/** A name or term that the host expects in the meeting, with its wording in other languages where that matters. */
export const term = z.object({ text: z.string(), translations: z.partialRecord(languageCode, z.string()) });

export const captionLine = z.object({
  id,
  meetingId: id,
  speakerParticipantId: id,
  sourceLanguage: z.enum([...languageCode.options, UNDETERMINED]),
  sourceText: z.string(),
  translations: z.partialRecord(languageCode, z.string()),
  isFinal: z.boolean(),
  /** When the speech began, counted from the start of the meeting or recording. */
  offsetMs: z.number(),
  /** How long the speech lasted. Only final lines have it, and none from an earlier version of the server. */
  durationMs: z.number().optional(),
  /** The "?" mark: no language of the meeting matched. Such a line is `und` and has no translations. */
  uncertain: z.boolean(),
  /** Languages whose translation will not come. Absent when there are none. */
  untranslated: z.array(languageCode).optional(),
  /** The speaker has replaced the recognised words. */
  corrected: z.literal(true).optional(),
  /** The speaker has taken the line back. It has no text or translations. */
  withdrawn: z.literal(true).optional(),
  /** What the speaker went on to add, oldest first, each under its partial's id. A revision empties their text. */
  additions: z.array(z.object({ id, offsetMs: z.number(), sourceText: z.string() })).optional(),
  /**
   * This is no speech, but the mark of a stretch from `offsetMs` on whose captions are missing. With `everyone`, anyone's
   * may be, and the line's speaker is only one of those whose microphones were open.
   */
  gap: z.object({ durationMs: z.number(), everyone: z.literal(true).optional() }).optional(),
});

/**
 * - `starting`: the models are loading, or being restarted.
 * - `behind`: lines are more than a few seconds late.
 * - `english_only`: there is no translator, so only English readers get a translation.
 * - `unavailable`: the recogniser can't start. The call goes on without captions.
 */
export const captionStatus = z.enum(['starting', 'ready', 'behind', 'english_only', 'unavailable']);

/** Final lines that were added or changed after a cursor, in the order of their last change. */
export const captionPage = z.object({
  lines: z.array(captionLine),
  /** Ask again with this to get what came later. */
  cursor: z.int(),
  more: z.boolean(),
  /** Earlier speech is still being written down, so ask again soon. */
  transcribing: z.literal(true).optional(),
});

/** Carries no personal fields. */
export const errorReport = z.object({
  id,
  kind: z.enum(['network', 'caption', 'media', 'upload']),
  code: z.string().regex(/^[\w.-]{1,64}$/),
  message: z.string().max(300),
  at: instant,
  appVersion: z.string().max(32),
});

export const languageRequest = z.object({
  id,
  userId: id,
  language: z.string(),
  note: z.string().nullable(),
  sentAt: instant,
});

export const errorBody = z.object({ code: z.enum(Object.keys(ERRORS) as ErrorCode[]), message: z.string() });
