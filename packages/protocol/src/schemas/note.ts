import { z } from 'zod';
import { id, instant } from './fields.ts';

export const sharedNote = z.object({
  meetingId: id,
  /** A ProseMirror document. */
  contentJson: z.string(),
  /** A participant's id. Null, like `updatedAt`, before the first edit. */
  updatedBy: id.nullable(),
  updatedAt: instant.nullable(),
  version: z.int(),
});

export const noteQuery = z.object({ after: z.coerce.number().int().min(0).optional() });
export const noteReply = sharedNote;
export const noteSave = z.object({ version: z.int().min(0), clientId: id, steps: z.array(z.unknown()).min(1) });
