import { z } from 'zod';
import { OPAQUE_TYPE, showsAnything } from '../files.ts';
import { LENGTHS } from '../limits.ts';
import { id, instant, text } from './fields.ts';

export const sharedFile = z.object({
  id,
  meetingId: id,
  uploaderParticipantId: id,
  name: z.string(),
  mimeType: z.string(),
  sizeBytes: z.int(),
  /** Needs the same token as the list. */
  url: z.string(),
  uploadedAt: instant,
});

/** A download's header holds the name percent-encoded, and proxies allow 4 KB for all of a reply's headers. */
const MAX_ENCODED_NAME = 2400;

/** What a sender says about a file. The name is stored as it is, or refused. */
export const uploadedFile = z.object({
  name: text(LENGTHS.fileName, (name) => name)
    .refine((name) => !/[\p{Cc}\p{Cs}]/u.test(name), { error: 'Must hold no control characters', abort: true })
    .refine(showsAnything, 'Must hold a visible character')
    .refine((name) => encodeURIComponent(name).length <= MAX_ENCODED_NAME, 'Too long'),
  mimeType: z
    .string()
    .regex(/^[\w.+-]{1,127}\/[\w.+-]{1,127}$/)
    .catch(OPAQUE_TYPE),
});

/** `uploadId` is of the sender's choosing. An upload that repeats one is answered with the file that is stored. */
export const uploadQuery = z.object({ uploadId: id.optional() });

/** The image or PDF on everyone's stage. Pages count from 1. */
export const presentedFile = z.object({ fileId: id, page: z.int().min(1).max(10_000) });
