import type { MemberAccess } from '@/features/meetings/member-access';

/** An ended meeting's note, to read and save. Needs no call. */
export function KeptNote(_: { access: MemberAccess; title: string }) {
  return null;
}
