import { useEffect } from 'react';
import { useOnline } from '@/hooks';
import type { Call } from '../state/call';

/** A network that comes back is worth a try at once. */
export function useRetryWhenOnline(call: Call): void {
  const online = useOnline();
  useEffect(() => {
    if (online) call.retry();
  }, [call, online]);
}
