import type { z } from 'zod';
import type * as schemas from './schemas/files.ts';

export type SharedFile = z.infer<typeof schemas.sharedFile>;
export type PresentedFile = z.infer<typeof schemas.presentedFile>;

export interface FileEvents {
  'file.added': (file: SharedFile) => void;
}
