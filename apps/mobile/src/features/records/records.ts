import type { CaptionLine } from '@mvm/protocol';
import { useQuery } from '@tanstack/react-query';
import { asHost } from '@/features/accounts';
import { request } from '@/services/api';

/** Fetched for each visit and forgotten after it, so that nothing of a meeting stays on the device. */
const FOR_ONE_VISIT = { staleTime: Infinity, gcTime: 0 };

const ASK_AGAIN_MS = 2000;

/** For a query that fills in by itself for as long as the server is still writing lines down. */
export const WHILE_TRANSCRIBING = {
  ...FOR_ONE_VISIT,
  refetchInterval: ({ state }: { state: { data?: { transcribing: boolean } } }) =>
    state.data?.transcribing ? ASK_AGAIN_MS : false,
};

export const useKeptParticipants = (id: string) =>
  useQuery({
    queryKey: ['kept participants', id],
    queryFn: ({ signal }) => asHost((access) => request('listParticipants', { ...access, params: { id }, signal })),
    ...FOR_ONE_VISIT,
  });

async function fetchLines(id: string, signal: AbortSignal): Promise<{ lines: CaptionLine[]; transcribing: boolean }> {
  // A line that changes between two pages comes twice.
  const lines = new Map<string, CaptionLine>();
  let transcribing = false;
  for (let after = 0, more = true; more;) {
    const query = { after };
    const page = await asHost((access) => request('captionHistory', { ...access, params: { id }, query, signal }));
    for (const line of page.lines) lines.set(line.id, line);
    ({ cursor: after, more, transcribing = false } = page);
  }
  const kept = [...lines.values()].filter(({ withdrawn }) => !withdrawn);
  return { lines: kept.sort((a, b) => a.offsetMs - b.offsetMs), transcribing };
}

/** The whole transcript, in the order in which it was spoken. */
export const useKeptLines = (id: string) =>
  useQuery({ queryKey: ['kept lines', id], queryFn: ({ signal }) => fetchLines(id, signal), ...WHILE_TRANSCRIBING });
