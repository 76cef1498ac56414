import { z } from 'zod';
import { WORD_NAMES } from '../transcript/words.ts';
import { id, instant, languageTag, text } from './fields.ts';
import { meeting, participant } from './records.ts';

/** What a member needs to know of a meeting to read and save its record. */
export const meetingRecord = meeting
  .pick({ id: true, title: true, languages: true, state: true, createdAt: true, startedAt: true, endedAt: true })
  .extend({
    /** When the caller left, if before the end. Their record stops there, and has no note. */
    until: instant.nullable(),
    /** Absent for a host who never joined. */
    self: participant.optional(),
  });

function isKnownToIntl(locale: string, timeZone?: string): boolean {
  try {
    return Boolean(new Intl.DateTimeFormat(locale, { timeZone }));
  } catch {
    return false;
  }
}

const wording = z.object({
  /** The language of `words` and of dates. */
  locale: z
    .string()
    .max(64)
    .refine((tag) => isKnownToIntl(tag), 'Must be a BCP-47 tag')
    .default('en'),
  /** Some devices report a zone that nobody else knows, and must still be able to save. Files name the one they use. */
  timeZone: z
    .string()
    .max(64)
    .overwrite((zone) => (isKnownToIntl('en', zone) ? zone : 'UTC'))
    .default('UTC'),
  /** Those that are left out are English. */
  words: z.partialRecord(z.enum(WORD_NAMES), text({ min: 1, max: 200 })).optional(),
  traditionalChinese: z.boolean().optional(),
});

export const downloadRequest = z.discriminatedUnion('kind', [
  z.object({ kind: z.literal('file'), fileId: id }),
  wording.extend({ kind: z.literal('note') }),
  /** `html` is the whole record, with `language` first. The others are the transcript, translated into `language`. */
  wording.extend({ kind: z.enum(['html', 'txt', 'vtt']), language: languageTag }),
]);

export const downloadTicket = z.object({
  /** On the same server. It needs no token, and may be fetched any number of times until it expires. */
  path: z.string(),
  name: z.string(),
  mimeType: z.string(),
  expiresAt: instant,
  /** Earlier speech is still being written down, so a later download will hold more. */
  transcribing: z.literal(true).optional(),
});
