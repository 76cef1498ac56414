import { RETENTION_MS, type Meeting } from '@mvm/protocol';
import { useEffect, useState } from 'react';

/** Whether a moment is still ahead. It draws its screen again when the moment comes. */
export function useIsAhead(momentMs: number): boolean {
  const [nowMs, setNowMs] = useState(() => Date.now());
  const isAhead = momentMs > nowMs;
  useEffect(() => {
    if (!isAhead) return;
    const timer = setTimeout(() => setNowMs(momentMs), Math.min(momentMs - Date.now(), RETENTION_MS));
    return () => clearTimeout(timer);
  }, [isAhead, momentMs]);
  return isAhead;
}

/** When an ended meeting's records are deleted. Absent before its end, and from that moment on. */
export function useKeptUntil({ endedAt }: Pick<Meeting, 'endedAt'>): string | undefined {
  const deletionMs = endedAt ? Date.parse(endedAt) + RETENTION_MS : 0;
  return useIsAhead(deletionMs) ? new Date(deletionMs).toISOString() : undefined;
}
