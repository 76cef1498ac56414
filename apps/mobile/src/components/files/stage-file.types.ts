import type { SharedFile } from '@mvm/protocol';
import type { DrawOutcome } from '@/features/files/draw-outcome';
import type { MemberAccess } from '@/features/meetings/member-access';

/** Draws a file within its parent, and says how that went. */
export interface StageFileProps {
  access: MemberAccess;
  file: SharedFile;
  page: number;
  onOutcome: (outcome: DrawOutcome) => void;
}
