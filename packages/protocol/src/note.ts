import type { z } from 'zod';
import type * as schemas from './schemas/note.ts';

export type SharedNote = z.infer<typeof schemas.sharedNote>;
export type NoteSave = z.infer<typeof schemas.noteSave>;
export type SavedStep = z.infer<typeof schemas.savedStep>;

/** Steps that the server has applied, and who last edited the note. */
export interface NoteChange extends Pick<SharedNote, 'updatedBy' | 'updatedAt'> {
  /** The version that the first step applies to. Each step adds one. */
  version: number;
  steps: SavedStep[];
}

export interface NoteEvents {
  /** A save was stored. Its sender gets this too, before the acknowledgement. */
  'note.update': (change: NoteChange) => void;
  /**
   * To the sender of a stale save: the steps that it missed, or the first of them if they are many. There are none if
   * the save only came during someone else's turn.
   */
  'note.conflict': (missed: NoteChange) => void;
}
