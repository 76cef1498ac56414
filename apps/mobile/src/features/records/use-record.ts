import type { MeetingRecord } from '@mvm/protocol/transcript';
import { useIsFocused } from '@react-navigation/native';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useEffect } from 'react';
import type { MemberAccess } from '@/features/meetings/member-access';
import { secureStorage } from '@/services/storage';
import { useSession } from '@/state/session';
import { forgetAttended, tokenKeyOf, useAttended } from './attended';
import { isGone, recordQuery } from './records';
import { useKeptUntil } from './use-kept-until';

/** By the seat that this device had, or else as the host. Null with neither, and undefined until that is known. */
function useRecordAccess(meetingId: string): MemberAccess | null | undefined {
  const session = useSession();
  const attended = useAttended(({ meetings }) => meetings.find(({ id }) => id === meetingId));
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

/** Keeps the device's list true, so that it lets go of a meeting on time even while offline. */
function noteEnd({ id, endedAt }: MeetingRecord): void {
  const { meetings } = useAttended.getState();
  if (!meetings.some((meeting) => meeting.id === id && meeting.endedAt !== endedAt)) return;
  useAttended.setState({
    meetings: meetings.map((meeting) => (meeting.id === id ? { ...meeting, endedAt } : meeting)),
  });
}

export type RecordState =
  | { name: 'gone' }
  | { name: 'asking'; query: UseQueryResult<MeetingRecord> }
  | { name: 'kept'; access: MemberAccess; meeting: MeetingRecord; keptUntil: string | undefined };

/** A meeting's record, checked with the server whenever its screen comes back into view. */
export function useRecord(meetingId: string): RecordState {
  const access = useRecordAccess(meetingId);
  const query = useQuery({ ...recordQuery(access ?? undefined), enabled: useIsFocused() && Boolean(access) });
  const meeting = query.data;
  const knownEnd = useAttended(({ meetings }) => meetings.find(({ id }) => id === meetingId)?.endedAt);
  const endedAt = meeting?.endedAt ?? knownEnd ?? null;
  const keptUntil = useKeptUntil({ endedAt });
  const gone = access === null || isGone(query.error) || (endedAt !== null && !keptUntil);

  useEffect(() => {
    if (gone) forgetAttended(meetingId);
    else if (meeting) noteEnd(meeting);
  }, [gone, meeting, meetingId]);

  if (gone) return { name: 'gone' };
  return access && meeting ? { name: 'kept', access, meeting, keptUntil } : { name: 'asking', query };
}
