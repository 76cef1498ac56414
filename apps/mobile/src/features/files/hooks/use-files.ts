import { useStore } from 'zustand';
import { useCallSession } from '@/features/call/hooks/use-call';
import type { Seat } from '@/features/call/state/call-state';
import type { MemberAccess } from '@/features/meetings/member-access';
import type { FilesState } from '../shared-files';

export const useFiles = <Value>(select: (state: FilesState) => Value): Value =>
  useStore(useCallSession().files.store, select);

export function useAccess({ meeting, token }: Seat): MemberAccess {
  return { server: useCallSession().entry.server, meetingId: meeting.id, token };
}
