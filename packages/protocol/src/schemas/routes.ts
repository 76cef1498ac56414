import { z } from 'zod';
import { ERRORS, type ErrorCode } from '../errors.ts';
import { LENGTHS, MAX_MEETING_LANGUAGES, MAX_TERMS } from '../limits.ts';
import type { RouteName } from '../routes.ts';
import { chatPage } from './chat.ts';
import { downloadRequest, downloadTicket, meetingRecord } from './downloads.ts';
import { id, instant, languageCode, languageTag, text, timeZone } from './fields.ts';
import { sharedFile, uploadQuery } from './files.ts';
import { noteQuery, noteReply } from './note.ts';
import * as records from './records.ts';

const params = z.object({ id });
const afterCursor = z.object({ after: z.coerce.number().int().min(0).default(0) });
const session = z.object({ token: z.string(), user: records.user });
const password = (typed: string) => typed.normalize('NFKC');
/** No lower limit here: what is too short is simply wrong. */
const knownPassword = text({ ...LENGTHS.password, min: 1 }, password);
const seatTokens = z.array(z.string().max(128)).max(4);
const pastedCode = text(LENGTHS.pastedCode, (pasted) => pasted.trim());

/** A failed check that carries `params.refusal` is answered with that code, not `invalid_request`. */
const refusal = (code: ErrorCode) => ({ message: ERRORS[code].message, params: { refusal: code } });

const meetingSettings = z.object({
  title: text(LENGTHS.title),
  languages: z
    .array(languageTag)
    .min(1)
    .overwrite((languages) => [...new Set(languages)])
    .refine((languages) => languages.length <= MAX_MEETING_LANGUAGES, refusal('too_many_languages'))
    .meta({ maxItems: MAX_MEETING_LANGUAGES }),
  autoAdmit: z.boolean(),
  everyoneContributes: z.boolean().optional(),
  startAt: instant.nullish(),
  /** Needs a start time. Null stops the repeating. */
  repeats: records.repeats.extend({ timeZone }).nullish(),
});

const termList = z.object({ terms: z.array(records.term) });
const newTerm = z.object({ text: text(LENGTHS.term), translations: z.partialRecord(languageCode, text(LENGTHS.term)) });

export const ROUTE_SCHEMAS = {
  signUp: {
    body: z.object({ username: text(LENGTHS.username), password: text(LENGTHS.password, password) }),
    reply: session,
  },
  signIn: {
    body: z.object({ username: text({ ...LENGTHS.username, min: 1 }), password: knownPassword }),
    reply: session,
  },
  signOut: {},
  me: { reply: records.user },
  changePassword: { body: z.object({ password: knownPassword, newPassword: text(LENGTHS.password, password) }) },
  deleteAccount: { body: z.object({ password: knownPassword }) },

  listMeetings: { reply: z.array(records.meeting) },
  createMeeting: { body: meetingSettings.extend({ requestId: id.optional() }), reply: records.meeting },
  checkLanguages: {
    body: meetingSettings.pick({ languages: true }),
    reply: z.object({ untranslated: z.array(z.object({ from: languageCode, to: languageCode })) }),
  },
  getMeeting: { params, reply: records.meeting },
  editMeeting: { params, body: meetingSettings.partial(), reply: records.meeting },
  deleteMeeting: { params },
  startMeeting: { params, reply: records.meeting },
  endMeeting: { params, body: z.object({ keepLink: z.boolean().optional() }).nullish(), reply: records.meeting },
  meetAgain: { params, body: meetingSettings.pick({ startAt: true }).nullish(), reply: records.meeting },
  getTerms: { params, reply: termList },
  setTerms: { params, body: z.object({ terms: z.array(newTerm).max(MAX_TERMS) }), reply: termList },

  listLanguages: { reply: z.object({ languages: z.array(languageCode) }) },
  previewMeeting: { body: z.object({ code: pastedCode }), reply: records.meetingPreview },
  joinMeeting: {
    body: z.object({
      code: pastedCode,
      displayName: text(LENGTHS.displayName),
      captionLanguage: languageTag,
      /** The token of an earlier join to this meeting, to take the same seat again. */
      seatToken: seatTokens.element.optional(),
      /** The device's other seats in this meeting, such as a projector's. A removal reaches them all. */
      otherSeatTokens: seatTokens.optional(),
    }),
    reply: z.object({ token: z.string(), participant: records.participant, meeting: records.meeting }),
  },
  checkSeats: { body: z.object({ seatTokens }), reply: z.object({ standing: z.enum(['removed', 'allowed', 'gone']) }) },
  mediaToken: { params, reply: z.object({ token: z.string() }) },

  listParticipants: { params, reply: z.array(records.participant) },
  getRecord: { params, reply: meetingRecord },
  createDownload: { params, body: downloadRequest, reply: downloadTicket },
  captionHistory: { params, query: afterCursor, reply: records.captionPage },
  chatHistory: { params, query: afterCursor, reply: chatPage },
  getNote: { params, query: noteQuery, reply: noteReply },
  listFiles: { params, reply: z.array(sharedFile) },
  uploadFile: { params, query: uploadQuery, reply: sharedFile },
  openFile: { params: params.extend({ fileId: id }) },
  removeFile: { params: params.extend({ fileId: id }) },

  requestLanguage: {
    body: z.object({
      language: text(LENGTHS.requestedLanguage),
      note: text(LENGTHS.requestNote, (note) => note.trim()).nullish(),
    }),
    reply: records.languageRequest,
  },
  reportError: { body: records.errorReport },
} satisfies Record<RouteName, Partial<Record<'params' | 'query' | 'body' | 'reply', z.ZodType>>>;
