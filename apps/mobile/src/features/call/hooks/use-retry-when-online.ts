import { useEffect } from 'react';
import { AppState } from 'react-native';
import { useOnline } from '@/hooks';
import type { Call } from '../state/call';

/** A network that comes back, or a person who comes back to the app, is worth a try at once. */
export function useRetryWhenOnline(call: Call): void {
  const online = useOnline();
  useEffect(() => {
    if (online) call.retry();
  }, [call, online]);
  useEffect(() => {
    const returning = AppState.addEventListener('change', (state) => state === 'active' && call.retry());
    return () => returning.remove();
  }, [call]);
}
