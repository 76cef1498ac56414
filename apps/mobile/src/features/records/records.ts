import type { CaptionLine } from '@mvm/protocol';
import { asSpoken } from '@mvm/protocol/transcript';
import { queryOptions, skipToken, useQuery } from '@tanstack/react-query';
import type { MemberAccess } from '@/features/meetings/member-access';
import { failureCode, request, type FailureCode } from '@/services/api';

/** Fetched for each visit and forgotten after it, so that nothing said in a meeting stays on the device. */
const FOR_ONE_VISIT = { staleTime: Infinity, gcTime: 0 };

const ASK_AGAIN_MS = 2000;

/** For a query that fills in by itself for as long as the server is still writing lines down. */
export const WHILE_TRANSCRIBING = {
  ...FOR_ONE_VISIT,
  refetchInterval: ({ state }: { state: { data?: { transcribing: boolean } } }) =>
    state.data?.transcribing ? ASK_AGAIN_MS : false,
};

const FINAL_REFUSALS: FailureCode[] = ['unauthorized', 'removed', 'meeting_not_found'];

/** Whether a failure means that the record was deleted, or is no longer this person's. */
export const isGone = (error: unknown): boolean => FINAL_REFUSALS.includes(failureCode(error));

export const asMember = ({ server, token, meetingId: id }: MemberAccess) => ({ server, token, params: { id } });

export const recordQuery = (access: MemberAccess | undefined) =>
  queryOptions({
    queryKey: ['record', access],
    queryFn: access ? ({ signal }) => request('getRecord', { ...asMember(access), signal }) : skipToken,
    gcTime: 0,
  });

export const useKeptParticipants = (access: MemberAccess) =>
  useQuery({
    queryKey: ['kept participants', access],
    queryFn: ({ signal }) => request('listParticipants', { ...asMember(access), signal }),
    ...FOR_ONE_VISIT,
  });

async function fetchLines(access: MemberAccess, signal: AbortSignal) {
  // A line that changes between two pages comes twice.
  const lines = new Map<string, CaptionLine>();
  let transcribing = false;
  for (let after = 0, more = true; more;) {
    const page = await request('captionHistory', { ...asMember(access), query: { after }, signal });
    for (const line of page.lines) lines.set(line.id, line);
    ({ cursor: after, more, transcribing = false } = page);
  }
  return { lines: asSpoken(lines.values()), transcribing };
}

/** The whole transcript, in the order in which it was spoken. */
export const useKeptLines = (access: MemberAccess) =>
  useQuery({
    queryKey: ['kept lines', access],
    queryFn: ({ signal }) => fetchLines(access, signal),
    ...WHILE_TRANSCRIBING,
  });
