import { useEffect } from 'react';
import { AppState } from 'react-native';
import { useCallSession } from '@/features/call/hooks/use-call';

/** Has the first line marked that is said while the app or its tab is out of sight. */
export function useAbsence(selfId: string): void {
  const { captions } = useCallSession().call;
  useEffect(() => {
    const listening = AppState.addEventListener('change', (state) => {
      if (state === 'background') captions.lookAway(selfId);
      else if (state === 'active') captions.lookBack();
    });
    return () => listening.remove();
  }, [captions, selfId]);
}
