import { z } from 'zod';
import { MAX_SAVE_STEPS } from '../note/limits.ts';
import { id, instant } from './fields.ts';

export const sharedNote = z.object({
  meetingId: id,
  /** A ProseMirror document. */
  contentJson: z.string(),
  /** A participant's id. Null, like `updatedAt`, before the first edit. */
  updatedBy: id.nullable(),
  updatedAt: instant.nullable(),
  /** How many steps have been applied. */
  version: z.int(),
});

/** A ProseMirror step as JSON. Only applying it tells whether it is valid. */
const step = z.unknown();

/** `clientId` is of the sender's choosing. By it, a client knows its own steps when they come back. */
export const noteSave = z.object({
  version: z.int().min(0),
  clientId: id,
  steps: z.array(step).min(1).max(MAX_SAVE_STEPS),
});

export const savedStep = z.object({ clientId: id, step });

export const noteQuery = z.object({ after: z.coerce.number().int().min(0).optional() });

export const noteReply = sharedNote.extend({
  /**
   * With `after`, the steps since that version. If they stop short of `version`, ask again from where they end. There
   * are none if that version is so old that they have been dropped.
   */
  steps: z.array(savedStep).optional(),
});
