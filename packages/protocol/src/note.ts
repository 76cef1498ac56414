import type { z } from 'zod';
import type * as schemas from './schemas/note.ts';

export type SharedNote = z.infer<typeof schemas.sharedNote>;

export interface NoteEvents {
  'note.update': (change: unknown) => void;
  'note.conflict': (missed: unknown) => void;
}
