import { useQuery } from '@tanstack/react-query';
import { useCallSession } from '@/features/call/hooks/use-call';
import { WHILE_TRANSCRIBING } from '@/features/records/records';

/** After the end: fetches the last lines as they are written down, and says whether more are to come. */
export function useStillTranscribing(meetingId: string): boolean {
  const { call } = useCallSession();
  const { data } = useQuery({
    queryKey: ['last lines', meetingId],
    queryFn: () => call.completeTranscript(),
    ...WHILE_TRANSCRIBING,
  });
  return data?.transcribing ?? false;
}
