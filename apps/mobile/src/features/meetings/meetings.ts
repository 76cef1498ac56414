import type { Meeting, RouteBody } from '@mvm/protocol';
import { useIsFocused } from '@react-navigation/native';
import { useQuery } from '@tanstack/react-query';
import { asHost } from '@/features/accounts';
import { useOnline } from '@/hooks';
import { failureCode, request } from '@/services/api';
import { queryClient } from '@/services/query-client';
import { useSession, useSessionStore } from '@/state/session';

/** A meeting can end, or change on another device, while the list is open. */
const REFRESH_MS = 30_000;

const listKey = (userId: string | undefined) => ['meetings', userId];

/** The host's meetings: the one source for Home, Meeting detail and Edit. Refreshed whenever a screen comes back. */
export function useMeetings() {
  const userId = useSession()?.user.id;
  const online = useOnline();
  const focused = useIsFocused();
  return useQuery({
    queryKey: listKey(userId),
    queryFn: ({ signal }) => asHost((access) => request('listMeetings', { ...access, signal })),
    enabled: userId !== undefined && online && focused,
    refetchInterval: REFRESH_MS,
    gcTime: Infinity,
    meta: { persist: true },
  });
}

async function replaceInList(id: string, replacement: Meeting[]): Promise<void> {
  const queryKey = listKey(useSessionStore.getState().session?.user.id);
  // A list already on its way is older than this change.
  await queryClient.cancelQueries({ queryKey });
  queryClient.setQueryData<Meeting[]>(queryKey, (list = []) => [
    ...list.filter((meeting) => meeting.id !== id),
    ...replacement,
  ]);
  // What Join last heard of the link is older too.
  queryClient.removeQueries({ queryKey: ['preview'], type: 'inactive' });
}

async function keep(meeting: Meeting): Promise<Meeting> {
  await replaceInList(meeting.id, [meeting]);
  return meeting;
}

export const createMeeting = (body: RouteBody<'createMeeting'>) =>
  asHost((access) => request('createMeeting', { ...access, body })).then(keep);

export const editMeeting = (id: string, body: RouteBody<'editMeeting'>) =>
  asHost((access) => request('editMeeting', { ...access, params: { id }, body })).then(keep);

export async function meetAgain(id: string, startAt: string | undefined): Promise<Meeting> {
  const next = await asHost((access) => request('meetAgain', { ...access, params: { id }, body: { startAt } })).then(
    keep,
  );
  // A try whose answer was lost has made it already, perhaps for another time.
  const hasOtherTime = startAt && next.state === 'scheduled' && Date.parse(next.startAt ?? '') !== Date.parse(startAt);
  return hasOtherTime ? editMeeting(next.id, { startAt }) : next;
}

export const startMeeting = (id: string) =>
  asHost((access) => request('startMeeting', { ...access, params: { id } })).then(keep);

export async function deleteMeeting(id: string): Promise<void> {
  await asHost((access) => request('deleteMeeting', { ...access, params: { id } })).catch((error: unknown) => {
    // Another device, or a try whose answer was lost, has done it already.
    if (failureCode(error) !== 'meeting_not_found') throw error;
  });
  await replaceInList(id, []);
}
