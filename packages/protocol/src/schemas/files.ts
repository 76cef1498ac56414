import { z } from 'zod';
import { id, instant } from './fields.ts';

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

/** The image or PDF on everyone's stage. Pages count from 1. */
export const presentedFile = z.object({ fileId: id, page: z.int().min(1).max(10_000) });
