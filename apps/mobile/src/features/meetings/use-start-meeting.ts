import type { Meeting } from '@mvm/protocol';
import { useMutation } from '@tanstack/react-query';
import { usualName } from '@/features/accounts/display-name';
import { useEnterCall } from '@/features/joining/use-enter-call';
import { suggestCaptionLanguage } from '@/features/joining/caption-language';
import { ApiError } from '@/services/api';
import { useSession } from '@/state/session';
import { startMeeting } from './meetings';

/** Starts the meeting, even one that seems live, as it may have gone back to scheduled. Then takes the host to Pre-join. */
export function useStartMeeting(meeting: Meeting) {
  const session = useSession();
  const enterCall = useEnterCall();
  return useMutation({
    mutationFn: async () => {
      if (!session) throw new ApiError('unauthorized');
      const live = await startMeeting(meeting.id);
      enterCall({
        server: session.server,
        preview: live,
        displayName: usualName() ?? session.user.displayName,
        asksName: true,
        captionLanguage: suggestCaptionLanguage(live.languages),
      });
    },
  });
}
