import { useEffect } from 'react';
import { AppState, type AppStateStatus } from 'react-native';
import { useCallSession } from '@/features/call/hooks/use-call';
import { useIsFloating } from '@/features/float/use-float';

/** Has the first line marked that is said while the captions are out of sight. */
export function useAbsence(selfId: string): void {
  const { captions } = useCallSession().call;
  const isFloating = useIsFloating();
  useEffect(() => {
    const follow = (state: AppStateStatus) => {
      if (isFloating || state === 'active') captions.lookBack();
      else if (state === 'background') captions.lookAway(selfId);
    };
    // The floating window may open or close while the meeting is behind another app.
    follow(AppState.currentState);
    const listening = AppState.addEventListener('change', follow);
    return () => listening.remove();
  }, [captions, isFloating, selfId]);
}
