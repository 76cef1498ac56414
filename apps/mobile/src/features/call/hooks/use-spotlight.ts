import { useEffect } from 'react';
import { useStore } from 'zustand';
import type { Spotlight } from '../stage-cast';
import { useCallSession, useMedia } from './use-call';

/** Longer than a cough or a "yes". */
const TAKES_THE_FLOOR_MS = 800;

/** Who is pinned, and who has the floor. Someone keeps it for as long as they go on speaking. */
export function useSpotlight(selfId: string): Spotlight {
  const { spotlight } = useCallSession();
  const spot = useStore(spotlight);
  // LiveKit lists the loudest first.
  const heardId = useMedia(
    ({ speakerIds }) => speakerIds.find((id) => id === spot.speakerId) ?? speakerIds.find((id) => id !== selfId),
  );
  useEffect(() => {
    if (!heardId || heardId === spot.speakerId) return;
    const timer = setTimeout(() => spotlight.setState({ speakerId: heardId }), TAKES_THE_FLOOR_MS);
    return () => clearTimeout(timer);
  }, [heardId, spot.speakerId, spotlight]);
  return spot;
}

export function usePin(participantId: string): { isPinned: boolean; toggle: () => void } {
  const { spotlight } = useCallSession();
  const isPinned = useStore(spotlight, ({ pinnedId }) => pinnedId === participantId);
  return { isPinned, toggle: () => spotlight.setState({ pinnedId: isPinned ? undefined : participantId }) };
}
