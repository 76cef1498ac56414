import type { FailureCode } from '@/services/api';

export type DeadEnd = 'meeting_not_found' | 'meeting_ended';

/** A failure that trying again won't mend. */
export const isDeadEnd = (code: FailureCode): code is DeadEnd =>
  code === 'meeting_not_found' || code === 'meeting_ended';
