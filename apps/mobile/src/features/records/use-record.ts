import type { MeetingRecord } from '@mvm/protocol/transcript';
import { useIsFocused } from '@react-navigation/native';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useEffect } from 'react';
import type { MemberAccess } from '@/features/meetings/member-access';
import { secureStorage } from '@/services/storage';
import { useSession } from '@/state/session';
import { changeAttended, forgetAttended, tokenKeyOf, useAttended, type Attended } from './attended';
import { isGone, recordQuery } from './records';
import { useKeptUntil } from './use-kept-until';

export const useAttendedMeeting = (meetingId: string): Attended | undefined =>
  useAttended(({ meetings }) => meetings.find(({ id }) => id === meetingId));

/** By the seat that this device had, or else as the host. Null with neither, and undefined until that is known. */
function useRecordAccess(meetingId: string, attended: Attended | undefined): MemberAccess | null | undefined {
  const session = useSession();
  const { data: token } = useQuery({
    // Each join brings a new token.
    queryKey: ['record token', meetingId, attended?.joinedAt],
    queryFn: async () => secureStorage.getItem(tokenKeyOf(meetingId)),
    enabled: attended !== undefined,
    gcTime: 0,
  });
  if (!attended) return session ? { meetingId, server: session.server, token: session.token } : null;
  return typeof token === 'string' ? { meetingId, server: attended.server, token } : token;
}

/** So that the device lets go of a meeting on time, even while offline. */
const noteEnd = (id: string, endedAt: string | null) =>
  changeAttended((meetings) => meetings.map((meeting) => (meeting.id === id ? { ...meeting, endedAt } : meeting)));

export type RecordState =
  | { name: 'gone' }
  | { name: 'asking'; query: UseQueryResult<MeetingRecord> }
  | { name: 'kept'; access: MemberAccess; meeting: MeetingRecord; keptUntil: string | undefined };

/** A meeting's record, checked with the server whenever its screen comes back into view. */
export function useRecord(meetingId: string): RecordState {
  const attended = useAttendedMeeting(meetingId);
  const access = useRecordAccess(meetingId, attended);
  const query = useQuery({ ...recordQuery(access ?? undefined), enabled: useIsFocused() && Boolean(access) });
  const meeting = query.data;
  const knownEnd = attended?.endedAt ?? null;
  const endedAt = meeting?.endedAt ?? knownEnd;
  const keptUntil = useKeptUntil({ endedAt });
  const gone = access === null || isGone(query.error) || (endedAt !== null && !keptUntil);

  const isListed = attended !== undefined;
  useEffect(() => {
    if (!isListed) return;
    if (gone) forgetAttended(meetingId);
    else if (endedAt !== knownEnd) noteEnd(meetingId, endedAt);
  }, [isListed, gone, endedAt, knownEnd, meetingId]);

  if (gone) return { name: 'gone' };
  return access && meeting ? { name: 'kept', access, meeting, keptUntil } : { name: 'asking', query };
}
