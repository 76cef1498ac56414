import type { MemberAccess } from '@/features/meetings/member-access';

/** An ended meeting's files, to open and save. Needs no call. */
export function KeptFiles(_: { access: MemberAccess; nameOf: (participantId: string) => string }) {
  return null;
}
