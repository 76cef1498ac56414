import { useCallback, useSyncExternalStore } from 'react';

/** Whether a moment lies less than `forMs` back. It renders again when that ceases to be so. */
export function useIsRecent(atMs: number | undefined, forMs: number): boolean {
  const untilMs = atMs === undefined ? 0 : atMs + forMs;
  const subscribe = useCallback(
    (onChange: () => void) => {
      // A little late, since a timer may fire before the clock agrees.
      const timer = setTimeout(onChange, Math.max(0, untilMs - Date.now()) + 50);
      return () => clearTimeout(timer);
    },
    [untilMs],
  );
  return useSyncExternalStore(subscribe, () => Date.now() < untilMs);
}
